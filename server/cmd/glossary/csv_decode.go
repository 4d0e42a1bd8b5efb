package main

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"mitthu/server/internal/glossary"
	"mitthu/server/internal/indic"
)

const (
	sourceLanguageColumn = "source_language"
	sourceTermColumn     = "source_term"
	targetTermColumn     = "target_term"

	// delimiters are those that spreadsheets use, depending on the locale and the format.
	delimiters = ",;\t"
)

var (
	keyColumns = []string{sourceLanguageColumn, sourceTermColumn}
	allColumns = []string{sourceLanguageColumn, sourceTermColumn, targetTermColumn}

	languagesByName = map[string]indic.Language{
		"hi": indic.Hindi, "hindi": indic.Hindi, "gu": indic.Gujarati, "gujarati": indic.Gujarati,
	}
	lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// decodeCSV reads the rows below the first line that names every column in requiredColumns.
// It skips blank rows and ignores other columns.
func decodeCSV(content []byte, requiredColumns []string) ([]row, error) {
	text, _, err := transform.String(unicode.BOMOverride(unicode.UTF8.NewDecoder()), string(content))
	if err != nil {
		return nil, err
	}
	text = lineEndingReplacer.Replace(text)

	for _, delimiter := range delimiters {
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma = delimiter
		reader.FieldsPerRecord = -1
		reader.TrimLeadingSpace = delimiter != '\t'
		if header := findHeader(reader, requiredColumns); header != nil {
			return readRows(reader, header)
		}
	}
	return nil, fmt.Errorf("line 1: expected the header %s: add it, and %s", strings.Join(requiredColumns, ","), encodingAdvice)
}

// findHeader advances reader past the header and returns its column names, or nil if it has none.
func findHeader(reader *csv.Reader, requiredColumns []string) []string {
	for {
		record, err := reader.Read() // A line that fails to parse is a title, not the header.
		if errors.Is(err, io.EOF) {
			return nil
		}
		for index, cell := range record {
			record[index] = strings.ReplaceAll(strings.ToLower(normalizeCell(cell)), " ", "_")
		}
		isMissing := func(column string) bool { return !slices.Contains(record, column) }
		if !slices.ContainsFunc(requiredColumns, isMissing) {
			return record
		}
	}
}

func readRows(reader *csv.Reader, header []string) ([]row, error) {
	var rows []row
	var errs []error
	for {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, errors.Join(errs...)
		}
		if err != nil {
			return nil, err
		}
		if normalizeCell(strings.Join(record, "")) == "" {
			continue
		}
		lineNumber, _ := reader.FieldPos(0)
		entry, err := parseRecord(record, header)
		if err != nil {
			errs = append(errs, fmt.Errorf("line %d: %w", lineNumber, err))
		}
		rows = append(rows, row{entry, lineNumber})
	}
}

func parseRecord(record, header []string) (glossary.Entry, error) {
	cells := map[string]string{}
	for index, cell := range record {
		switch cell = normalizeCell(cell); {
		case cell == "":
		case index >= len(header):
			return glossary.Entry{}, fmt.Errorf("%q is beyond the last column: put a term that contains the delimiter in double quotes", cell)
		case cells[header[index]] != "" && slices.Contains(allColumns, header[index]):
			return glossary.Entry{}, fmt.Errorf("two columns are named %s: remove one", header[index])
		default:
			cells[header[index]] = unescapeCell(cell)
		}
	}
	language, isKnown := languagesByName[strings.ToLower(cells[sourceLanguageColumn])]
	if !isKnown {
		return glossary.Entry{}, fmt.Errorf("%s is %q, expected hi or gu", sourceLanguageColumn, cells[sourceLanguageColumn])
	}
	return glossary.Entry{SourceLanguage: language, SourceTerm: cells[sourceTermColumn], TargetTerm: cells[targetTermColumn]}, nil
}

// normalizeCell returns cell in NFC, with single spaces between its words.
func normalizeCell(cell string) string {
	return strings.Join(strings.Fields(norm.NFC.String(cell)), " ")
}
