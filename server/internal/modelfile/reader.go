package modelfile

import (
	"bytes"
	"encoding/binary"
	"errors"
	"fmt"
	"math"
	"strings"

	"github.com/klauspost/compress/zstd"
)

// ErrCorrupt reports a file that is truncated, inconsistent or in another format.
var ErrCorrupt = errors.New("corrupt model file")

const maxContentSize = 128 << 20

// Reader returns the arrays of a file in the order of writing. After the first failure, every
// read returns an empty array and Finish returns the failure.
type Reader struct {
	content []byte
	err     error
}

// NewReader decompresses file and verifies its checksum and signature.
func NewReader(file []byte) (*Reader, error) {
	decoder, err := zstd.NewReader(nil, zstd.WithDecoderMaxMemory(maxContentSize), zstd.WithDecoderConcurrency(1))
	if err != nil {
		return nil, fmt.Errorf("create Zstandard decoder: %w", err)
	}
	defer decoder.Close()
	content, err := decoder.DecodeAll(file, nil)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrCorrupt, err)
	}
	content, hasSignature := bytes.CutPrefix(content, []byte(signature))
	if !hasSignature {
		return nil, fmt.Errorf("%w: expected signature %q", ErrCorrupt, signature)
	}
	return &Reader{content: content}, nil
}

// Require records a failure that names expectation unless condition is true.
// It reports whether the reader is still free of failures.
func (reader *Reader) Require(condition bool, expectation string) bool {
	if !condition && reader.err == nil {
		reader.err = fmt.Errorf("%w: expected %s", ErrCorrupt, expectation)
	}
	return reader.err == nil
}

// Finish returns the first failure. Unread content is a failure.
func (reader *Reader) Finish() error {
	reader.Require(len(reader.content) == 0, "end of file")
	return reader.err
}

func (reader *Reader) readInteger() uint32 {
	value, size := binary.Uvarint(reader.content)
	if !reader.Require(size > 0 && value <= math.MaxUint32, "a 32-bit integer") {
		return 0
	}
	reader.content = reader.content[size:]
	return uint32(value)
}

// readLength bounds allocations: every element occupies at least one byte.
func (reader *Reader) readLength() int {
	length := int(reader.readInteger())
	if !reader.Require(length <= len(reader.content), "an array length within the file") {
		return 0
	}
	return length
}

// ReadBytes returns an array written by WriteBytes.
func (reader *Reader) ReadBytes() []byte {
	values := make([]byte, reader.readLength())
	reader.content = reader.content[copy(values, reader.content):]
	return values
}

// ReadIntegers returns an array written by WriteIntegers.
func (reader *Reader) ReadIntegers() []uint32 {
	values := make([]uint32, reader.readLength())
	for index := range values {
		values[index] = reader.readInteger()
	}
	return values
}

// ReadOffsets returns an array written by WriteOffsets. It always starts with 0.
func (reader *Reader) ReadOffsets() []uint32 {
	offsets := make([]uint32, reader.readLength()+1)
	for index := 1; index < len(offsets); index++ {
		offsets[index] = offsets[index-1] + reader.readInteger()
		reader.Require(offsets[index] >= offsets[index-1], "32-bit offsets")
	}
	return offsets
}

// ReadStrings returns an array written by WriteStrings. The strings share one allocation.
func (reader *Reader) ReadStrings() []string {
	lines := strings.Split(string(reader.ReadBytes()), "\n")
	return lines[:len(lines)-1]
}
