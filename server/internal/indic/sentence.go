package indic

import (
	"slices"
	"strings"
	"unicode/utf8"
)

// abbreviations lists, folded and in Devanagari, the words of either language that take a period
// without ending a sentence: titles, units, and the Latin letter names that serve as initials.
var abbreviations = strings.Fields(`
	डॉ डा डो प्रो श्री श्रीमती सौ कु पं स्व मि रु रू नं ता किमी मिमी सेमी कि मी ग्रा ई इ पू सं वि प्रा लि उदा दा
	ए बी सी डी एफ एच जे के एल एम एन पी क्यू आर एस टी यू यु वी डब्ल्यू एक्स वाई वाय जेड`)

var latinAbbreviations = strings.Fields("dr mr mrs ms prof st no rs pvt ltd vs")

// SplitSentences groups tokens into sentences that concatenate to tokens. A sentence ends at a
// line break, or at a full stop, question mark or exclamation mark; it includes the closing
// punctuation and whitespace that follow.
func SplitSentences(tokens []Token) [][]Token {
	var sentences [][]Token
	start, isTerminated := 0, false
	for index, token := range tokens {
		isTerminated = isTerminated || isTerminator(token)
		end := index + 1
		if end == len(tokens) || isLineBreak(token) ||
			isTerminated && (token.Kind == Whitespace || !canCloseSentence(tokens[end])) {
			sentences = append(sentences, tokens[start:end:end])
			start, isTerminated = end, false
		}
	}
	return sentences
}

func isTerminator(token Token) bool {
	return token.Kind == FullStop || token.Kind == Punctuation && strings.ContainsAny(token.Text, "?!।॥")
}

func isLineBreak(token Token) bool {
	return token.Kind == Whitespace && strings.ContainsAny(token.Text, "\t\n\v\f\r\u0085\u2028\u2029")
}

func canCloseSentence(token Token) bool {
	return token.Kind == Whitespace || token.Kind == Punctuation || token.Kind == FullStop
}

// markFullStops changes the kind of each danda, period and vertical bar that ends a sentence.
func markFullStops(tokens []Token) {
	for index, token := range tokens {
		if token.Text == "।" || token.Text == "|" || token.Text == "." && !isAbbreviationPeriod(tokens, index) {
			tokens[index].Kind = FullStop
		}
	}
}

// isAbbreviationPeriod reports whether the period at tokens[index] belongs to an abbreviation
// that more text follows on the same line.
func isAbbreviationPeriod(tokens []Token, index int) bool {
	if index == 0 || index+1 == len(tokens) {
		return false
	}
	previous, next := tokens[index-1], tokens[index+1]
	if isLineBreak(next) || next.Kind == Whitespace && index+2 == len(tokens) {
		return false
	}
	letterCount := utf8.RuneCountInString(previous.Text)
	switch previous.Kind {
	case LatinWord:
		return letterCount == 1 || next.Kind == LatinWord || slices.Contains(latinAbbreviations, strings.ToLower(previous.Text))
	case HindiWord, GujaratiWord:
		followsPeriod := index >= 2 && tokens[index-2] == Token{Punctuation, "."}
		return followsPeriod && letterCount <= 2 ||
			slices.Contains(abbreviations, Transliterate(FoldWord(previous.Text), Hindi))
	default:
		return false
	}
}
