package builtin

import (
	"slices"
	"strings"

	"mitthu/server/internal/glossary"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/vocabulary"
)

// sourceSentence is one sentence as words, for the glossary and grammar, and as morphs, for the
// statistical models. Here a word is any token except whitespace.
type sourceSentence struct {
	words       []indic.Token
	foldedWords []string
	// spaces[i] is the whitespace before words[i]. The last element follows the last word.
	spaces []string
	morphs []vocabulary.Morph
	ids    []vocabulary.ID
	// The morphs of words[i] are morphs[morphOffsets[i]:morphOffsets[i+1]].
	morphOffsets    []int
	glossaryMatches []glossary.Match
	isGlossaryTerm  []bool // By word.
}

func (direction *direction) encodeSentence(tokens []indic.Token, terms *glossary.Index) *sourceSentence {
	sentence := &sourceSentence{spaces: []string{""}}
	for _, token := range tokens {
		if token.Kind == indic.Whitespace {
			sentence.spaces[len(sentence.words)] = cleanWhitespace(token.Text)
			continue
		}
		sentence.words = append(sentence.words, token)
		sentence.foldedWords = append(sentence.foldedWords, indic.FoldWord(token.Text))
		sentence.spaces = append(sentence.spaces, "")
	}
	sentence.morphs = direction.source.Vocabulary.EncodeTokens(tokens)
	sentence.glossaryMatches = terms.FindMatches(sentence.foldedWords, direction.from)
	sentence.isGlossaryTerm = make([]bool, len(sentence.words))
	for _, match := range sentence.glossaryMatches {
		for index := match.Start; index < match.End; index++ {
			sentence.isGlossaryTerm[index] = true
		}
		if match.Suffix != "" {
			sentence.forceSuffix(match.End-1, match.Suffix)
		}
	}
	for index, morph := range sentence.morphs {
		if morph.WordIndex == len(sentence.morphOffsets) {
			sentence.morphOffsets = append(sentence.morphOffsets, index)
		}
	}
	sentence.morphOffsets = append(sentence.morphOffsets, len(sentence.morphs))
	sentence.morphs = vocabulary.TerminateSentence(sentence.morphs)
	sentence.ids = vocabulary.ListIDs(sentence.morphs)
	return sentence
}

// forceSuffix makes suffix the second morph of a word, however the vocabulary divided it.
func (sentence *sourceSentence) forceSuffix(wordIndex int, suffix string) {
	suffixMorph := vocabulary.Morph{ID: vocabulary.FindSuffixID(suffix), Text: suffix, WordIndex: wordIndex}
	stemIndex, _ := slices.BinarySearchFunc(sentence.morphs, wordIndex, compareWordIndex)
	end, _ := slices.BinarySearchFunc(sentence.morphs, wordIndex+1, compareWordIndex)
	sentence.morphs = slices.Replace(sentence.morphs, stemIndex+1, end, suffixMorph)
}

func compareWordIndex(morph vocabulary.Morph, wordIndex int) int {
	return morph.WordIndex - wordIndex
}

// getFirstID returns the ID of a word's first morph.
func (sentence *sourceSentence) getFirstID(wordIndex int) vocabulary.ID {
	return sentence.ids[sentence.morphOffsets[wordIndex]]
}

func (sentence *sourceSentence) isPassThrough(wordIndex int) bool {
	return vocabulary.IsPlaceholder(sentence.getFirstID(wordIndex)) && !sentence.isGlossaryTerm[wordIndex]
}

// isNumberEnding reports whether a word other than a case suffix is attached to digits, as in 10મા,
// and so is not the independent word with the same spelling.
func (sentence *sourceSentence) isNumberEnding(wordIndex int) bool {
	return wordIndex > 0 && sentence.spaces[wordIndex] == "" && sentence.words[wordIndex-1].Kind == indic.Number &&
		!vocabulary.IsSuffix(sentence.getFirstID(wordIndex))
}

// cleanWhitespace removes invisible characters and replaces no-break spaces.
func cleanWhitespace(whitespace string) string {
	return strings.ReplaceAll(indic.FoldWord(whitespace), "\u00A0", " ")
}
