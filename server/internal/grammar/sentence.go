package grammar

import (
	"slices"
	"unicode"
	"unicode/utf8"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/morphology"
	"mitthu/server/internal/selection"
)

const hyphen = "-"

// The categories of the Gujarati negative auxiliaries નથી and નહોતું.
const (
	negativePresent morphology.Category = "negative-present"
	negativePast    morphology.Category = "negative-past"
)

var (
	copulaCategories     = []morphology.Category{"present", "past", negativePresent, negativePast}
	imperativeCategories = []morphology.Category{"imperative", "future-imperative"}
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

	wordFeatures []wordFeatures
	// options, context and features are buffers that each choice reuses.
	options           []option
	context, features []selection.Feature
	// observe, which is set only in training, sees each choice and returns the option to take.
	observe func(decision selection.Decision) int
}

func newSentence(rules *direction, words []string, fallback Fallback) *sentence {
	const contextCapacity = 32
	parsed := &sentence{
		direction:    rules,
		fallback:     fallback,
		words:        words,
		readings:     make([][]morphology.Reading, len(words)),
		wordFeatures: make([]wordFeatures, len(words)),
		context:      make([]selection.Feature, 0, contextCapacity),
	}
	for index, word := range words {
		parsed.readings[index] = rules.source.FindReadings(word)
		features := wordFeatures{word: selection.NewFeature(word)}
		if len(parsed.readings[index]) > 0 {
			features.class = parsed.readings[index][0].Class
		} else if !parsed.isPunctuation(index) {
			features.class = unknownLexeme.Class
		}
		parsed.wordFeatures[index] = features
	}
	return parsed
}

func (parsed *sentence) analyze() {
	parsed.segment()
	parsed.selectSenses()
	parsed.parseClauses()
	parsed.transferCase()
	parsed.transferAgreement()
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

// hasReadingTag reports whether a reading of the word at index has any of tags.
func (parsed *sentence) hasReadingTag(index int, tags morphology.Tags) bool {
	return slices.ContainsFunc(parsed.getReadings(index), func(reading morphology.Reading) bool { return reading.HasTag(tags) })
}

// isPunctuation reports whether the token at index is a symbol or lies outside the sentence.
func (parsed *sentence) isPunctuation(index int) bool {
	first, _ := utf8.DecodeRuneInString(parsed.getWord(index))
	return len(parsed.getReadings(index)) == 0 && !unicode.IsLetter(first) && !unicode.IsDigit(first) && !unicode.IsMark(first)
}

// isDelimited reports whether match has punctuation or a sentence boundary on both sides.
func (parsed *sentence) isDelimited(match *unit) bool {
	return parsed.isPunctuation(match.start-1) && parsed.isPunctuation(match.end)
}

// isSingleWord reports whether the sentence is one word, with or without final punctuation.
func (parsed *sentence) isSingleWord() bool {
	return parsed.findLastWordIndex() == 0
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
	return isTagQuestion || parsed.isTwoWordConjunction(index) || slices.ContainsFunc(parsed.readings[index], func(reading morphology.Reading) bool {
		return reading.PartOfSpeech == morphology.Conjunction || reading.HasTag(morphology.RelativeTag) ||
			reading.HasTag(morphology.PersonalTag) && reading.Category == morphology.Base && reading.Agreement.Requires(morphology.ThirdPerson)
	})
}

// isTwoWordConjunction reports whether a conjunction such as फिर भी starts at index. One that starts
// with a negator counts only after a command (करो नहीं तो), because it can negate any other verb.
func (parsed *sentence) isTwoWordConjunction(index int) bool {
	readings := parsed.source.Readings.Child(parsed.getWord(index)).Child(parsed.getWord(index + 1)).Values()
	if len(readings) == 0 || readings[0].PartOfSpeech != morphology.Conjunction {
		return false
	}
	return findNegator(parsed.readings[index]) == nil || parsed.hasCategory(index-1, imperativeCategories)
}

// isNounPhraseStart reports whether a noun that allows agreement follows at index, possibly after
// adjectives. An unknown word counts as a noun.
func (parsed *sentence) isNounPhraseStart(index int, agreement morphology.Agreement) bool {
	const maxAdjectiveCount = 2
	for last := index + maxAdjectiveCount; index <= last && !parsed.isPunctuation(index); index++ {
		noun := parsed.findReading(index, morphology.Noun, morphology.Name)
		if len(parsed.readings[index]) == 0 || noun != nil && agreement.Allows(noun.Agreement) {
			return true
		}
		modifier := parsed.findReading(index, morphology.Adjective, morphology.Determiner, morphology.Numeral)
		if modifier == nil || parsed.hasReadingTag(index, morphology.CoordinatingTag) || !agreement.Allows(modifier.FormAgreement) {
			break
		}
	}
	return false
}

func (parsed *sentence) isCopula(index int) bool {
	return parsed.hasCategory(index, copulaCategories)
}

// hasCategory reports whether a reading of the word at index is in one of categories.
func (parsed *sentence) hasCategory(index int, categories []morphology.Category) bool {
	return slices.ContainsFunc(parsed.getReadings(index), func(reading morphology.Reading) bool {
		return slices.Contains(categories, reading.Category)
	})
}

// hasLaterVerb reports whether a word from start on, within one clause's length, can be a verb. An
// unknown word can.
func (parsed *sentence) hasLaterVerb(start int) bool {
	for index := start; index < min(len(parsed.words), start+maxClauseUnitCount); index++ {
		if parsed.findReading(index, morphology.Verb) != nil || len(parsed.readings[index]) == 0 && parsed.isSourceWord(index) {
			return true
		}
	}
	return false
}

func (parsed *sentence) endsInCopula() bool {
	return parsed.isCopula(parsed.findLastWordIndex())
}

// findLastWordIndex returns the index of the last token that is not the sentence's final punctuation.
func (parsed *sentence) findLastWordIndex() int {
	last := len(parsed.words) - 1
	if parsed.isPunctuation(last) {
		return last - 1
	}
	return last
}

// isTimeNoun reports whether the word at index, with or without a case suffix, is a noun of time.
func (parsed *sentence) isTimeNoun(index int) bool {
	return slices.ContainsFunc(findStemReadings(parsed.source, parsed.getWord(index)), func(reading morphology.Reading) bool {
		return reading.HasTag(morphology.TimeTag)
	})
}

// findStemReadings returns the readings of word, and those of its stem if it ends in a case suffix.
func findStemReadings(dictionary *morphology.Dictionary, word string) []morphology.Reading {
	readings := dictionary.FindReadings(word)
	for stem := range indic.ListSuffixSplits(word) {
		readings = append(slices.Clip(readings), dictionary.FindReadings(stem)...)
	}
	return readings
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
