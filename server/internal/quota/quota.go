// Package quota limits the daily requests to a model that an API key pays for.
package quota

import (
	"context"
	"errors"
	"fmt"
	"hash/maphash"
	"sync"
	"time"
)

const (
	// clientShareDivisor makes one client's limit a tenth of the model's.
	clientShareDivisor = 10
	// storeTimeout bounds the delay that an unresponsive database adds to a request.
	storeTimeout = time.Second
)

var (
	// ErrExhausted means that the replicas together have used the model's daily limit.
	ErrExhausted = errors.New("MODEL_DAILY_REQUEST_LIMIT is reached")
	// ErrClientShareExhausted means that one client has used its share on this replica.
	ErrClientShareExhausted = errors.New("the client has used a tenth of MODEL_DAILY_REQUEST_LIMIT")
)

// Store counts requests across replicas.
type Store interface {
	// IncrementUsage atomically adds one request, unless the count has reached limit.
	IncrementUsage(ctx context.Context, model string, date time.Time, limit int) (isIncremented bool, err error)
}

type clientAddressKey struct{}

// WithClientAddress returns a context whose reservations count against address.
func WithClientAddress(ctx context.Context, address string) context.Context {
	return context.WithValue(ctx, clientAddressKey{}, address)
}

// Limiter enforces one model's limit per UTC date. It is safe for concurrent use.
type Limiter struct {
	store       Store
	model       string
	dailyLimit  int
	clientLimit int
	hashSeed    maphash.Seed

	mutex sync.Mutex
	date  time.Time
	// clientCounts is keyed by address hash, so that no address is retained. Refused
	// requests leave no key, so dailyLimit bounds its size.
	clientCounts map[uint64]int
}

// NewLimiter returns a Limiter that allows dailyLimit requests to model.
func NewLimiter(store Store, model string, dailyLimit int) *Limiter {
	return &Limiter{
		store:       store,
		model:       model,
		dailyLimit:  dailyLimit,
		clientLimit: max(1, dailyLimit/clientShareDivisor),
		hashSeed:    maphash.MakeSeed(),
	}
}

// ReserveRequest counts one request. After any error, the model must not be called.
func (l *Limiter) ReserveRequest(ctx context.Context) error {
	address, _ := ctx.Value(clientAddressKey{}).(string)
	client := maphash.String(l.hashSeed, address)

	date, err := l.reserveClientRequest(client)
	if err != nil {
		return err
	}
	if err := l.reserveSharedRequest(ctx, date); err != nil {
		l.releaseClientRequest(client, date)
		return err
	}
	return nil
}

func (l *Limiter) reserveSharedRequest(ctx context.Context, date time.Time) error {
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	isIncremented, err := l.store.IncrementUsage(ctx, l.model, date, l.dailyLimit)
	if err != nil {
		return fmt.Errorf("check quota: %w", err)
	}
	if !isIncremented {
		return ErrExhausted
	}
	return nil
}

func (l *Limiter) reserveClientRequest(client uint64) (date time.Time, err error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if today := time.Now().UTC().Truncate(24 * time.Hour); !today.Equal(l.date) {
		l.date, l.clientCounts = today, map[uint64]int{}
	}
	if l.clientCounts[client] >= l.clientLimit {
		return l.date, ErrClientShareExhausted
	}
	l.clientCounts[client]++
	return l.date, nil
}

func (l *Limiter) releaseClientRequest(client uint64, date time.Time) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if !date.Equal(l.date) {
		return
	}
	l.clientCounts[client]--
	if l.clientCounts[client] == 0 {
		delete(l.clientCounts, client)
	}
}
