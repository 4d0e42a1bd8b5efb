package main

import (
	"cmp"
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"mitthu/server/internal/glossary"
	"mitthu/server/internal/indic"
)

const (
	maxTermLength  = 200
	encodingAdvice = `save the file as "CSV UTF-8"`
)

// row is an entry with its position in a CSV file.
type row struct {
	glossary.Entry
	lineNumber int
}

// entryKey is equal for source terms that match the same text, such as लड़का and लडका.
type entryKey struct {
	language   indic.Language
	foldedTerm string
}

func getEntryKey(entry glossary.Entry) entryKey {
	return entryKey{entry.SourceLanguage, strings.Join(indic.FoldText(entry.SourceTerm), " ")}
}

type entrySet map[entryKey]glossary.Entry

func newEntrySet(entries []glossary.Entry) entrySet {
	set := entrySet{}
	for _, entry := range entries {
		set[getEntryKey(entry)] = entry
	}
	return set
}

func (s entrySet) listEntries() []glossary.Entry {
	return slices.Collect(maps.Values(s))
}

func (s entrySet) putRows(rows []row) (replacedCount int) {
	previousCount := len(s)
	for _, row := range rows {
		s[getEntryKey(row.Entry)] = row.Entry
	}
	return previousCount + len(rows) - len(s)
}

// deleteRows fails for a row with no entry, which is probably a misspelling of another one.
func (s entrySet) deleteRows(rows []row) error {
	var errs []error
	original := maps.Clone(s)
	for _, row := range rows {
		key := getEntryKey(row.Entry)
		if _, exists := original[key]; !exists {
			errs = append(errs, fmt.Errorf("line %d: the glossary has no %s term %q", row.lineNumber, row.SourceLanguage, row.SourceTerm))
		}
		delete(s, key)
	}
	return errors.Join(errs...)
}

// validateRows returns an error with one line for each invalid or conflicting row.
func validateRows(rows []row) error {
	var errs []error
	previousRows := map[entryKey]row{}
	for _, row := range rows {
		key := getEntryKey(row.Entry)
		previous, isRepeated := previousRows[key]
		previousRows[key] = row

		if err := validateEntry(row.Entry); err != nil {
			errs = append(errs, fmt.Errorf("line %d: %w", row.lineNumber, err))
		} else if isRepeated && previous.TargetTerm != row.TargetTerm {
			errs = append(errs, fmt.Errorf("line %d: %q has a different %s on line %d: keep one of the rows",
				row.lineNumber, row.SourceTerm, targetTermColumn, previous.lineNumber))
		}
	}
	return errors.Join(errs...)
}

// validateEntry allows a target term in a third script, for a brand name such as WhatsApp.
func validateEntry(entry glossary.Entry) error {
	if err := cmp.Or(validateTerm(sourceTermColumn, entry.SourceTerm), validateTerm(targetTermColumn, entry.TargetTerm)); err != nil {
		return err
	}
	if len(indic.ListWords(entry.SourceTerm, entry.SourceLanguage)) == 0 {
		return fmt.Errorf("%s %q is not in the script of %s %s: correct one of them",
			sourceTermColumn, entry.SourceTerm, sourceLanguageColumn, entry.SourceLanguage)
	}
	if len(indic.ListWords(entry.TargetTerm, entry.SourceLanguage)) > 0 {
		return fmt.Errorf("%s %q is in the script of %s, expected %s",
			targetTermColumn, entry.TargetTerm, entry.SourceLanguage, entry.SourceLanguage.Other())
	}
	return nil
}

func validateTerm(column, term string) error {
	switch {
	case term == "":
		return fmt.Errorf("%s is empty", column)
	case utf8.RuneCountInString(term) > maxTermLength:
		return fmt.Errorf("%s has more than %d characters", column, maxTermLength)
	// A legacy encoding replaces each Hindi or Gujarati letter with a question mark.
	case strings.ContainsRune(term, utf8.RuneError) || strings.Contains(term, "??"):
		return fmt.Errorf("%s %q is not valid UTF-8 text: %s", column, term, encodingAdvice)
	case strings.ContainsFunc(term, unicode.IsControl):
		return fmt.Errorf("%s %q contains a control character", column, term)
	case indic.CountLetters(term) == indic.LetterCounts{}:
		return fmt.Errorf("%s %q has no letter", column, term)
	}
	return nil
}
