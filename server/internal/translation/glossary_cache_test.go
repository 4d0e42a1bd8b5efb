package translation

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/glossary"
	"mitthu/server/internal/indic"
)

var (
	oldEntries = []glossary.Entry{{SourceLanguage: indic.Hindi, SourceTerm: "बड़ौदा", TargetTerm: "બરોડા"}}
	newEntries = []glossary.Entry{{SourceLanguage: indic.Hindi, SourceTerm: "बड़ौदा", TargetTerm: "વડોદરા"}}
	errOutage  = errors.New("connection refused")
)

type fakeGlossaryStore struct {
	mutex   sync.Mutex
	entries []glossary.Entry
	err     error
}

func (s *fakeGlossaryStore) ListGlossaryEntries(context.Context) ([]glossary.Entry, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.entries, s.err
}

func (s *fakeGlossaryStore) setResult(entries []glossary.Entry, err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.entries, s.err = entries, err
}

func startGlossaryCache(t *testing.T) (*GlossaryCache, *fakeGlossaryStore) {
	store := &fakeGlossaryStore{entries: oldEntries}
	cache, err := LoadGlossaryCache(t.Context(), store)
	require.NoError(t, err)
	go cache.RunRefreshLoop(t.Context(), slog.New(slog.DiscardHandler))
	return cache, store
}

func TestGlossaryCacheLoadsChangeWithinOneMinute(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		cache, store := startGlossaryCache(t)

		store.setResult(newEntries, nil)
		time.Sleep(time.Minute)

		assert.Equal(t, newEntries, cache.GetIndex().FindEntries("बड़ौदा", indic.Hindi))
	})
}

func TestGlossaryCacheKeepsEntriesDuringOutage(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		cache, store := startGlossaryCache(t)

		store.setResult(nil, errOutage)
		time.Sleep(time.Minute)

		assert.Equal(t, oldEntries, cache.GetIndex().FindEntries("बड़ौदा", indic.Hindi))
	})
}

func TestGlossaryCacheRefreshesAfterOutage(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		cache, store := startGlossaryCache(t)
		store.setResult(nil, errOutage)
		time.Sleep(time.Minute)

		store.setResult(newEntries, nil)
		time.Sleep(time.Minute)

		assert.Equal(t, newEntries, cache.GetIndex().FindEntries("बड़ौदा", indic.Hindi))
	})
}
