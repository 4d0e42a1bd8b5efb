// Package vocabulary converts between text and the morphs that the statistical models count.
// A morph is a word, a Gujarati stem or case suffix, or a placeholder for a pass-through token.
package vocabulary

import (
	"slices"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/modelfile"
	"mitthu/server/internal/ngram"
)

// ID identifies a morph in one language's vocabulary.
type ID = ngram.WordID

// The morphs that have the same ID in both languages. Those before Hyphen are placeholders.
const (
	FullStop ID = ngram.FirstFreeID + iota
	questionMark
	exclamationMark
	comma
	period
	quotationMark
	openingBracket
	closingBracket
	otherPunctuation
	number
	foreignWord
	symbol
	// Hyphen joins the parts of a compound word. Unlike other punctuation, it is translated.
	Hyphen
	firstSuffixID
)

// FirstWordID is the ID of the most frequent word. The case suffixes precede it.
const FirstWordID = firstSuffixID + ID(len(indic.CaseSuffixes))

// IsPlaceholder reports whether id stands for a token that passes through translation.
func IsPlaceholder(id ID) bool {
	return id >= FullStop && id < Hyphen
}

// IsPunctuation reports whether id is a punctuation mark.
func IsPunctuation(id ID) bool {
	return id >= FullStop && id <= otherPunctuation || id == Hyphen
}

// IsSuffix reports whether id is a Gujarati case suffix.
func IsSuffix(id ID) bool {
	return id >= firstSuffixID && id < FirstWordID
}

// Vocabulary is immutable and safe for concurrent use.
type Vocabulary struct {
	language  indic.Language
	spellings []string      // The standard spelling of each ID.
	ids       map[string]ID // The ID of each word, by MakeKey.
}

// New returns the vocabulary of words, which are in standard spelling and most frequent first.
func New(language indic.Language, words []string) *Vocabulary {
	vocabulary := &Vocabulary{
		language:  language,
		spellings: slices.Concat(make([]string, Hyphen), []string{"-"}, indic.CaseSuffixes[:], words),
		ids:       make(map[string]ID, len(words)),
	}
	for index, word := range words {
		vocabulary.ids[MakeKey(word)] = FirstWordID + ID(index)
	}
	return vocabulary
}

// CountIDs returns the number of morphs.
func (vocabulary *Vocabulary) CountIDs() int {
	return len(vocabulary.spellings)
}

// FindID returns the ID of a word or stem in any spelling, or ngram.Unknown.
func (vocabulary *Vocabulary) FindID(word string) ID {
	if id, isFound := vocabulary.ids[word]; isFound {
		return id
	}
	return vocabulary.ids[MakeKey(word)]
}

// GetSpelling returns the standard spelling of id. It is empty for placeholders and ngram.Unknown.
func (vocabulary *Vocabulary) GetSpelling(id ID) string {
	return vocabulary.spellings[id]
}

// Write appends the vocabulary to writer.
func (vocabulary *Vocabulary) Write(writer *modelfile.Writer) {
	writer.WriteStrings(vocabulary.spellings[FirstWordID:])
}

// Read returns the vocabulary that Write stored.
func Read(reader *modelfile.Reader, language indic.Language) *Vocabulary {
	return New(language, reader.ReadStrings())
}
