package postgres_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"mitthu/server/internal/glossary"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/postgres"
	"mitthu/server/internal/postgres/postgrestest"
)

func newEntry(index int) glossary.Entry {
	return glossary.Entry{SourceLanguage: indic.Hindi, SourceTerm: fmt.Sprint("सेक्टर ", index), TargetTerm: fmt.Sprint("સેક્ટર ", index)}
}

func appendEntries(t *testing.T, database *postgres.Database, entries ...glossary.Entry) error {
	return database.UpdateGlossary(t.Context(), func(current []glossary.Entry) ([]glossary.Entry, error) {
		return append(current, entries...), nil
	})
}

func listEntries(t *testing.T, database *postgres.Database) []glossary.Entry {
	entries, err := database.ListGlossaryEntries(t.Context())
	require.NoError(t, err)
	return entries
}

func TestUpdateGlossaryRollsBackAfterInvalidRow(t *testing.T) {
	database := postgrestest.OpenDatabase(t, postgrestest.NewSettings(t))
	require.NoError(t, appendEntries(t, database, newEntry(1)))

	err := appendEntries(t, database, newEntry(2), glossary.Entry{SourceLanguage: "en", SourceTerm: "a", TargetTerm: "b"})

	assert.ErrorContains(t, err, "check constraint")
	assert.Equal(t, []glossary.Entry{newEntry(1)}, listEntries(t, database))
}

func TestConcurrentGlossaryUpdatesLoseNoEntry(t *testing.T) {
	database := postgrestest.OpenDatabase(t, postgrestest.NewSettings(t))

	var writers errgroup.Group
	for index := range 8 {
		writers.Go(func() error { return appendEntries(t, database, newEntry(index)) })
	}

	require.NoError(t, writers.Wait())
	assert.Len(t, listEntries(t, database), 8)
}

func TestUpdateGlossaryExceedsStatementParameterLimit(t *testing.T) {
	t.Parallel()
	database := postgrestest.OpenDatabase(t, postgrestest.NewSettings(t))
	entries := make([]glossary.Entry, 22000)
	for index := range entries {
		entries[index] = newEntry(index)
	}

	require.NoError(t, appendEntries(t, database, entries...))

	assert.Len(t, listEntries(t, database), len(entries))
}
