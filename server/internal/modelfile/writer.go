// Package modelfile reads and writes the container format of the trained model files: a Zstandard
// frame that holds a signature and a sequence of length-prefixed arrays.
package modelfile

import (
	"encoding/binary"
	"fmt"
	"strings"

	"github.com/klauspost/compress/zstd"
)

// signature identifies the format. Change its version when the layout of any file changes.
const signature = "mitthu-model-1\n"

// Writer accumulates arrays. The zero value is ready to use.
type Writer struct {
	content []byte
}

// WriteBytes appends a byte array.
func (writer *Writer) WriteBytes(values []byte) {
	writer.content = binary.AppendUvarint(writer.content, uint64(len(values)))
	writer.content = append(writer.content, values...)
}

// WriteIntegers appends an integer array. Small values take fewer bytes.
func (writer *Writer) WriteIntegers(values []uint32) {
	writer.content = binary.AppendUvarint(writer.content, uint64(len(values)))
	for _, value := range values {
		writer.content = binary.AppendUvarint(writer.content, uint64(value))
	}
}

// WriteOffsets appends a non-decreasing array that starts with 0, as its differences.
func (writer *Writer) WriteOffsets(offsets []uint32) {
	lengths := make([]uint32, len(offsets)-1)
	for index := range lengths {
		lengths[index] = offsets[index+1] - offsets[index]
	}
	writer.WriteIntegers(lengths)
}

// WriteStrings appends an array of strings that contain no line feed.
func (writer *Writer) WriteStrings(values []string) {
	var lines strings.Builder
	for _, value := range values {
		lines.WriteString(value + "\n")
	}
	writer.WriteBytes([]byte(lines.String()))
}

// Compress returns the file's bytes. Equal arrays give equal bytes.
func (writer *Writer) Compress() ([]byte, error) {
	encoder, err := zstd.NewWriter(nil, zstd.WithEncoderLevel(zstd.SpeedBestCompression), zstd.WithEncoderConcurrency(1))
	if err != nil {
		return nil, fmt.Errorf("create Zstandard encoder: %w", err)
	}
	return encoder.EncodeAll(append([]byte(signature), writer.content...), nil), nil
}
