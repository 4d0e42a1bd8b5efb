package modelfile

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func openWritten(t *testing.T, writer *Writer) *Reader {
	t.Helper()
	file, err := writer.Compress()
	require.NoError(t, err)
	reader, err := NewReader(file)
	require.NoError(t, err)
	return reader
}

func TestReaderReturnsWrittenArrays(t *testing.T) {
	var writer Writer
	writer.WriteBytes([]byte{0, 255})
	writer.WriteIntegers([]uint32{300, math.MaxUint32})
	writer.WriteOffsets([]uint32{0, 2, 2, 7})
	writer.WriteStrings([]string{"", "પાણી"})

	reader := openWritten(t, &writer)

	assert.Equal(t, []byte{0, 255}, reader.ReadBytes())
	assert.Equal(t, []uint32{300, math.MaxUint32}, reader.ReadIntegers())
	assert.Equal(t, []uint32{0, 2, 2, 7}, reader.ReadOffsets())
	assert.Equal(t, []string{"", "પાણી"}, reader.ReadStrings())
	assert.NoError(t, reader.Finish())
}

func TestReaderRejectsMalformedContent(t *testing.T) {
	for name, content := range map[string][]byte{
		"missing array":          {},
		"length beyond the file": {0xFF, 0xFF, 0xFF, 0x7F},
		"integer above 32 bits":  {1, 0xFF, 0xFF, 0xFF, 0xFF, 0x7F},
		"offset overflow":        {2, 0xFF, 0xFF, 0xFF, 0xFF, 0x0F, 1},
		"unread content":         {0, 0},
	} {
		t.Run(name, func(t *testing.T) {
			reader := openWritten(t, &Writer{content: content})
			reader.ReadOffsets()
			assert.ErrorIs(t, reader.Finish(), ErrCorrupt)
		})
	}
}

func TestNewReaderRejectsTruncatedFile(t *testing.T) {
	file, err := new(Writer).Compress()
	require.NoError(t, err)
	for size := range file {
		_, err = NewReader(file[:size])
		assert.ErrorIs(t, err, ErrCorrupt)
	}
}
