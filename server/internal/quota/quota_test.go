package quota_test

import (
	"context"
	"errors"
	"fmt"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/quota"
)

type fakeStore struct {
	counts         map[time.Time]int
	err            error
	isUnresponsive bool
}

func (s *fakeStore) IncrementUsage(ctx context.Context, _ string, date time.Time, limit int) (bool, error) {
	if s.isUnresponsive {
		<-ctx.Done()
		return false, ctx.Err()
	}
	if s.err != nil || s.counts[date] >= limit {
		return false, s.err
	}
	s.counts[date]++
	return true, nil
}

func newLimiter(dailyLimit int) (*quota.Limiter, *fakeStore) {
	store := &fakeStore{counts: map[time.Time]int{}}
	return quota.NewLimiter(store, "model", dailyLimit), store
}

func reserveRequest(t *testing.T, limiter *quota.Limiter, address string) error {
	return limiter.ReserveRequest(quota.WithClientAddress(t.Context(), address))
}

func TestOneClientReceivesTenthOfLimit(t *testing.T) {
	limiter, _ := newLimiter(20)
	require.NoError(t, reserveRequest(t, limiter, "a"))
	require.NoError(t, reserveRequest(t, limiter, "a"))

	assert.ErrorIs(t, reserveRequest(t, limiter, "a"), quota.ErrClientShareExhausted)
	assert.NoError(t, reserveRequest(t, limiter, "b"))
}

func TestClientsShareDailyLimit(t *testing.T) {
	limiter, _ := newLimiter(3)
	for index := range 3 {
		require.NoError(t, reserveRequest(t, limiter, fmt.Sprint(index)))
	}

	assert.ErrorIs(t, reserveRequest(t, limiter, "a"), quota.ErrExhausted)
}

func TestLimitsResetOnNextDate(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter, _ := newLimiter(1)
		require.NoError(t, reserveRequest(t, limiter, "a"))
		require.Error(t, reserveRequest(t, limiter, "a"))

		time.Sleep(24 * time.Hour)

		assert.NoError(t, reserveRequest(t, limiter, "a"))
	})
}

func TestStoreErrorDoesNotUseClientShare(t *testing.T) {
	limiter, store := newLimiter(10)
	store.err = errors.New("connection refused")
	require.ErrorIs(t, reserveRequest(t, limiter, "a"), store.err)

	store.err = nil

	assert.NoError(t, reserveRequest(t, limiter, "a"))
}

func TestUnresponsiveStoreRefusesRequest(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter, store := newLimiter(10)
		store.isUnresponsive = true

		assert.ErrorIs(t, reserveRequest(t, limiter, "a"), context.DeadlineExceeded)
	})
}
