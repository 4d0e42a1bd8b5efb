package grammar

import (
	"slices"
	"unicode"
	"unicode/utf8"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/morphology"
)

const hyphen = "-"

// The categories of the Gujarati negative auxiliaries નથી and નહોતું.
const (
	negativePresent morphology.Category = "negative-present"
	negativePast    morphology.Category = "negative-past"
)

// sentence is the state of the analysis of one sentence.
type sentence struct {
	*direction
	fallback Fallback
	words    []string
	readings [][]morphology.Reading
	units    []unit
	clauses  []clause
	// matches collects the readings that start at the word being segmented.
	matches []unit
}

func newSentence(rules *direction, words []string, fallback Fallback) *sentence {
	readings := make([][]morphology.Reading, len(words))
	for index, word := range words {
		readings[index] = rules.source.FindReadings(word)
	}
	return &sentence{direction: rules, fallback: fallback, words: words, readings: readings}
}

// getWord returns the word at index, or "" outside the sentence.
func (parsed *sentence) getWord(index int) string {
	if index < 0 || index >= len(parsed.words) {
		return ""
	}
	return parsed.words[index]
}

func (parsed *sentence) getReadings(index int) []morphology.Reading {
	if index < 0 || index >= len(parsed.words) {
		return nil
	}
	return parsed.readings[index]
}

// findReading returns the first reading of the word at index in one of partsOfSpeech, or nil.
func (parsed *sentence) findReading(index int, partsOfSpeech ...morphology.PartOfSpeech) *morphology.Reading {
	readings := parsed.getReadings(index)
	for readingIndex := range readings {
		if slices.Contains(partsOfSpeech, readings[readingIndex].PartOfSpeech) {
			return &readings[readingIndex]
		}
	}
	return nil
}

// isPunctuation reports whether the token at index is a symbol or lies outside the sentence.
func (parsed *sentence) isPunctuation(index int) bool {
	first, _ := utf8.DecodeRuneInString(parsed.getWord(index))
	return len(parsed.getReadings(index)) == 0 && !unicode.IsLetter(first) && !unicode.IsDigit(first) && !unicode.IsMark(first)
}

func (parsed *sentence) isSourceWord(index int) bool {
	first, _ := utf8.DecodeRuneInString(parsed.getWord(index))
	language, isLetter := indic.DetectLetter(first)
	return isLetter && language == parsed.from
}

// isClauseBoundary reports whether a clause can end before the token at index.
func (parsed *sentence) isClauseBoundary(index int) bool {
	if parsed.isPunctuation(index) {
		return parsed.getWord(index) != hyphen
	}
	isTagQuestion := parsed.findReading(index, morphology.Particle) != nil && parsed.isPunctuation(index+1)
	return isTagQuestion || parsed.findReading(index, morphology.Conjunction) != nil
}

// isNounPhraseStart reports whether a noun follows at index, possibly after adjectives.
func (parsed *sentence) isNounPhraseStart(index int) bool {
	const maxAdjectiveCount = 2
	for last := index + maxAdjectiveCount; index <= last; index++ {
		isUnknownWord := len(parsed.getReadings(index)) == 0 && !parsed.isPunctuation(index)
		if isUnknownWord || parsed.findReading(index, morphology.Noun, morphology.Name) != nil {
			return true
		}
		if parsed.findReading(index, morphology.Adjective, morphology.Determiner, morphology.Numeral) == nil {
			break
		}
	}
	return false
}

func findNegator(readings []morphology.Reading) *morphology.Reading {
	for index := range readings {
		reading := &readings[index]
		if reading.HasTag(morphology.NegationTag) || reading.Category == negativePresent || reading.Category == negativePast {
			return reading
		}
	}
	return nil
}
