// Package corpus reads the text files that the trainer and the evaluator use.
package corpus

import (
	"bufio"
	"bytes"
	"compress/gzip"
	"fmt"
	"io"
	"os"
	"strconv"
	"strings"

	"mitthu/server/internal/indic"
)

// Pair is a text and its translation.
type Pair struct {
	Hindi, Gujarati string
}

// GetText returns the side of the pair that is in language.
func (pair Pair) GetText(language indic.Language) string {
	if language == indic.Hindi {
		return pair.Hindi
	}
	return pair.Gujarati
}

// Frequency is a row of a frequency list.
type Frequency struct {
	Text  string
	Count int
}

// ReadLines returns the lines of a UTF-8 file, which is gzip-compressed if path ends in ".gz".
func ReadLines(path string) ([]string, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var reader io.Reader = bytes.NewReader(content)
	if strings.HasSuffix(path, ".gz") {
		if reader, err = gzip.NewReader(reader); err != nil {
			return nil, fmt.Errorf("read %s: %w", path, err)
		}
	}
	var lines []string
	scanner := bufio.NewScanner(reader)
	for scanner.Scan() {
		lines = append(lines, scanner.Text())
	}
	if err := scanner.Err(); err != nil {
		return nil, fmt.Errorf("read %s: %w", path, err)
	}
	return lines, nil
}

// ReadRows returns the rows of a tab-separated file with no header and no quoting.
func ReadRows(path string, columnCount int) ([][]string, error) {
	lines, err := ReadLines(path)
	rows := make([][]string, len(lines))
	for index, line := range lines {
		if rows[index] = strings.Split(line, "\t"); len(rows[index]) != columnCount {
			return nil, fmt.Errorf("%s line %d: expected %d columns, found %d", path, index+1, columnCount, len(rows[index]))
		}
	}
	return rows, err
}

// ReadPairs reads a file of hindi<TAB>gujarati rows.
func ReadPairs(path string) ([]Pair, error) {
	rows, err := ReadRows(path, 2)
	pairs := make([]Pair, len(rows))
	for index, row := range rows {
		pairs[index] = Pair{Hindi: row[0], Gujarati: row[1]}
	}
	return pairs, err
}

// ReadFrequencies reads a file of text<TAB>count rows.
func ReadFrequencies(path string) ([]Frequency, error) {
	rows, err := ReadRows(path, 2)
	frequencies := make([]Frequency, len(rows))
	for index, row := range rows {
		frequencies[index].Text = row[0]
		if frequencies[index].Count, err = strconv.Atoi(row[1]); err != nil {
			return nil, fmt.Errorf("%s line %d: %w", path, index+1, err)
		}
	}
	return frequencies, err
}
