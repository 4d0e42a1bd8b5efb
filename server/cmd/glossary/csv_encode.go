package main

import (
	"bytes"
	"encoding/csv"
	"strings"
	"unicode/utf8"

	"mitthu/server/internal/glossary"
	"mitthu/server/internal/indic"
)

const (
	// byteOrderMark makes Excel read the file as UTF-8.
	byteOrderMark = "\uFEFF"
	// textPrefix stops a spreadsheet from reading a cell as a formula, number, date or boolean.
	textPrefix = "'"
)

func encodeCSV(entries []glossary.Entry) ([]byte, error) {
	records := [][]string{allColumns}
	for _, entry := range entries {
		records = append(records, []string{string(entry.SourceLanguage), escapeCell(entry.SourceTerm), escapeCell(entry.TargetTerm)})
	}
	content := bytes.NewBufferString(byteOrderMark)
	err := csv.NewWriter(content).WriteAll(records)
	return content.Bytes(), err
}

func escapeCell(term string) string {
	if needsTextPrefix(term) {
		return textPrefix + term
	}
	return term
}

// unescapeCell is the inverse of escapeCell.
func unescapeCell(cell string) string {
	if term, hasPrefix := strings.CutPrefix(cell, textPrefix); hasPrefix && needsTextPrefix(term) {
		return term
	}
	return cell
}

// needsTextPrefix is false only for a term that starts with a Hindi or Gujarati letter.
func needsTextPrefix(term string) bool {
	first, _ := utf8.DecodeRuneInString(term)
	_, isNativeLetter := indic.DetectLetter(first)
	return !isNativeLetter
}
