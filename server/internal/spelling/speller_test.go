package spelling_test

import (
	"io/fs"
	"sync"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/data"
	"mitthu/server/internal/builtin"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/modelfile"
	"mitthu/server/internal/spelling"
)

var (
	loadTranslator = sync.OnceValues(builtin.LoadTranslator)
	loadSpeller    = sync.OnceValues(func() (*spelling.Speller, error) { return loadSpellerFrom(data.SpellingFiles) })
)

func loadSpellerFrom(files fs.FS) (*spelling.Speller, error) {
	translator, err := loadTranslator()
	if err != nil {
		return nil, err
	}
	return spelling.LoadSpeller(files, translator)
}

func getSpeller(t testing.TB) *spelling.Speller {
	t.Helper()
	speller, err := loadSpeller()
	require.NoError(t, err)
	return speller
}

func TestLoadSpellerReportsMissingFile(t *testing.T) {
	_, err := loadSpellerFrom(fstest.MapFS{})

	assert.ErrorIs(t, err, fs.ErrNotExist)
}

func TestLoadSpellerNamesTruncatedFile(t *testing.T) {
	path := spelling.GetModelPath("hi")
	content, err := fs.ReadFile(data.SpellingFiles, path)
	require.NoError(t, err)

	_, err = loadSpellerFrom(fstest.MapFS{path: {Data: content[:len(content)/2]}})

	assert.ErrorIs(t, err, modelfile.ErrCorrupt)
	assert.ErrorContains(t, err, path)
}

func TestSpellerIsSafeForConcurrentUse(t *testing.T) {
	speller := getSpeller(t)
	var group sync.WaitGroup
	for range 8 {
		group.Go(func() {
			actual, err := speller.ConvertRomanized("tame kya jao cho", indic.Gujarati)
			assert.NoError(t, err)
			assert.Equal(t, "તમે ક્યાં જાઓ છો", actual)
			assert.Equal(t, []string{"પાણી"}, speller.ListAlternatives("પાનિ", indic.Gujarati, 1))
		})
	}
	group.Wait()
}
