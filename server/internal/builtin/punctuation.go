package builtin

import (
	"slices"
	"strings"
	"unicode/utf8"

	"mitthu/server/internal/indic"
)

const maxListNumberLength = 2

var hindiAuxiliaries = strings.Fields("है हैं हूं हो था थी थे थीं")

// splitText returns the tokens of each sentence of text.
func splitText(text string, from indic.Language) [][]indic.Token {
	tokens := indic.Tokenize(text)
	for index := range tokens {
		if from == indic.Hindi && isDandaSubstitute(tokens, index) {
			tokens[index] = indic.Token{Kind: indic.FullStop, Text: fullStops[from]}
		}
	}
	return indic.SplitSentences(tokens)
}

// isDandaSubstitute reports whether tokens[index] is a Latin letter typed for a danda: l after a
// Hindi word, or I, which is also a numeral, after an auxiliary. No Latin word may follow it.
func isDandaSubstitute(tokens []indic.Token, index int) bool {
	letter := tokens[index].Text
	if letter != "l" && letter != "I" {
		return false
	}
	previous, next := findNeighbor(tokens, index, -1), findNeighbor(tokens, index, 1)
	return previous.Kind == indic.HindiWord && next.Kind != indic.LatinWord && next.Kind != indic.Punctuation &&
		(letter == "l" || slices.Contains(hindiAuxiliaries, indic.FoldWord(previous.Text)))
}

// findNeighbor returns the nearest token other than whitespace in the direction of step, which is
// 1 or -1, or the zero Token.
func findNeighbor(tokens []indic.Token, index, step int) indic.Token {
	for index += step; index >= 0 && index < len(tokens); index += step {
		if tokens[index].Kind != indic.Whitespace {
			return tokens[index]
		}
	}
	return indic.Token{}
}

// isListPeriod reports whether the full stop at wordIndex follows an item's number in a list that
// is written on one line: "1. દૂધ 2. ચોખા".
func (sentence *sourceSentence) isListPeriod(wordIndex int) bool {
	if wordIndex == 0 || sentence.words[wordIndex].Text != "." || sentence.spaces[wordIndex+1] != " " {
		return false
	}
	previous := sentence.words[wordIndex-1]
	return previous.Kind == indic.Number && utf8.RuneCountInString(previous.Text) <= maxListNumberLength
}
