package corpus

import (
	"bytes"
	"compress/gzip"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func writeFile(t *testing.T, name string, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

func TestReadPairsDecompressesGzip(t *testing.T) {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := writer.Write([]byte("पानी\tપાણી\n"))
	require.NoError(t, err)
	require.NoError(t, writer.Close())

	actual, err := ReadPairs(writeFile(t, "pairs.tsv.gz", compressed.Bytes()))

	require.NoError(t, err)
	assert.Equal(t, []Pair{{Hindi: "पानी", Gujarati: "પાણી"}}, actual)
}

func TestReadPairsNamesLineWithWrongColumnCount(t *testing.T) {
	_, err := ReadPairs(writeFile(t, "pairs.tsv", []byte("पानी\tપાણી\nघर\n")))
	assert.ErrorContains(t, err, "pairs.tsv line 2: expected 2 columns, found 1")
}

func TestReadFrequenciesNamesLineWithInvalidCount(t *testing.T) {
	_, err := ReadFrequencies(writeFile(t, "words.tsv", []byte("पानी\tmany\n")))
	assert.ErrorContains(t, err, "words.tsv line 1")
}
