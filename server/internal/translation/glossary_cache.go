package translation

import (
	"context"
	"log/slog"
	"sync/atomic"
	"time"

	"mitthu/server/internal/glossary"
)

const (
	glossaryRefreshInterval = 15 * time.Second
	glossaryQueryTimeout    = 10 * time.Second
)

// GlossaryStore is the persistent glossary.
type GlossaryStore interface {
	ListGlossaryEntries(ctx context.Context) ([]glossary.Entry, error)
}

// GlossaryCache holds the whole glossary in memory, so that user text is never a query parameter
// and translation continues during a database outage. It is safe for concurrent use.
type GlossaryCache struct {
	store GlossaryStore
	index atomic.Pointer[glossary.Index]
}

// LoadGlossaryCache returns a cache of the current entries in store.
func LoadGlossaryCache(ctx context.Context, store GlossaryStore) (*GlossaryCache, error) {
	cache := &GlossaryCache{store: store}
	if err := cache.Refresh(ctx); err != nil {
		return nil, err
	}
	return cache, nil
}

// GetIndex returns the entries of the last successful refresh.
func (c *GlossaryCache) GetIndex() *glossary.Index {
	return c.index.Load()
}

// Refresh reloads the entries. After an error, the previous ones stay in use.
func (c *GlossaryCache) Refresh(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, glossaryQueryTimeout)
	defer cancel()
	entries, err := c.store.ListGlossaryEntries(ctx)
	if err != nil {
		return err
	}
	c.index.Store(glossary.NewIndex(entries))
	return nil
}

// RunRefreshLoop refreshes the cache periodically until ctx is done.
func (c *GlossaryCache) RunRefreshLoop(ctx context.Context, logger *slog.Logger) {
	ticker := time.NewTicker(glossaryRefreshInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := c.Refresh(ctx); err != nil && ctx.Err() == nil {
				logger.WarnContext(ctx, "glossary refresh failed; using the cached entries", "cause", err)
			}
		}
	}
}
