package postgres_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/postgres/postgrestest"
)

var sampleDate = time.Date(2027, time.March, 1, 0, 0, 0, 0, time.UTC)

func TestIncrementUsageStopsAtLimitUnderConcurrency(t *testing.T) {
	database := postgrestest.OpenDatabase(t, postgrestest.NewSettings(t))
	var incrementCount atomic.Int32

	var requests sync.WaitGroup
	for range 100 {
		requests.Go(func() {
			isIncremented, err := database.IncrementUsage(t.Context(), "chat", sampleDate, 37)
			if assert.NoError(t, err) && isIncremented {
				incrementCount.Add(1)
			}
		})
	}
	requests.Wait()

	assert.EqualValues(t, 37, incrementCount.Load())
}

func TestIncrementUsageCountsPerModelAndDate(t *testing.T) {
	settings := postgrestest.NewSettings(t)
	database := postgrestest.OpenDatabase(t, settings)
	incrementUsage := func(model string, date time.Time) {
		_, err := database.IncrementUsage(t.Context(), model, date, 10)
		require.NoError(t, err)
	}

	incrementUsage("chat", sampleDate)
	incrementUsage("chat", sampleDate)
	incrementUsage("chat", sampleDate.AddDate(0, 0, 1))
	incrementUsage("speech", sampleDate)

	expected := []string{"(chat,2027-03-01,2)", "(chat,2027-03-02,1)", "(speech,2027-03-01,1)"}
	assert.ElementsMatch(t, expected, postgrestest.Query(t, settings, "SELECT model_usage::text FROM model_usage"))
}
