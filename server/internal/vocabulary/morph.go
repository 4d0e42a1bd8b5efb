package vocabulary

import (
	"slices"
	"unicode/utf8"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/ngram"
)

// Minimum stem lengths, in code points.
const (
	// MinStemLength applies to a stem that is in the vocabulary.
	MinStemLength        = 2
	minUnknownStemLength = 4
)

// Morph is one unit of an encoded text.
type Morph struct {
	ID ID
	// Text is the token, or its stem or suffix, as written.
	Text string
	// WordIndex is the index of the morph's token among the tokens that are not whitespace.
	WordIndex int
}

var punctuationIDs = map[rune]ID{
	'?': questionMark, '!': exclamationMark, ',': comma, '.': period, '।': FullStop, '॥': FullStop,
	'"': quotationMark, '\'': quotationMark, '“': quotationMark, '”': quotationMark, '‘': quotationMark, '’': quotationMark,
	'(': openingBracket, '[': openingBracket, ')': closingBracket, ']': closingBracket,
}

// homographSuffixes are also words: "no", "and", and "that".
var homographSuffixes = []string{"ના", "ને", "એ"}

// EncodeText returns the morphs of text.
func (vocabulary *Vocabulary) EncodeText(text string) []Morph {
	return vocabulary.EncodeTokens(indic.Tokenize(text))
}

// EncodeTokens returns the morphs of tokens: one or two for each token that is not whitespace.
func (vocabulary *Vocabulary) EncodeTokens(tokens []indic.Token) []Morph {
	morphs := make([]Morph, 0, len(tokens)+1)
	wordIndex := 0
	for index, token := range tokens {
		switch {
		case token.Kind == indic.Whitespace:
			continue
		case vocabulary.isCompoundHyphen(tokens, index):
			morphs = append(morphs, Morph{Hyphen, token.Text, wordIndex})
		case !token.IsWordOf(vocabulary.language):
			morphs = append(morphs, Morph{findPlaceholder(token), token.Text, wordIndex})
		case isSuffixToken(tokens, index):
			morphs = append(morphs, Morph{FindSuffixID(token.Text), token.Text, wordIndex})
		default:
			stem, suffix := vocabulary.SplitSuffix(token.Text)
			morphs = append(morphs, Morph{vocabulary.FindID(stem), stem, wordIndex})
			if suffix != "" {
				morphs = append(morphs, Morph{FindSuffixID(suffix), suffix, wordIndex})
			}
		}
		wordIndex++
	}
	return morphs
}

// SplitSuffix divides a Gujarati word that is not itself in the vocabulary into a stem and a case
// suffix, preferring a stem that is in the vocabulary. For any other word the suffix is empty.
func (vocabulary *Vocabulary) SplitSuffix(word string) (stem, suffix string) {
	if vocabulary.language != indic.Gujarati || vocabulary.FindID(word) != ngram.Unknown {
		return word, ""
	}
	folded := indic.FoldWord(word)
	for stem, suffix := range indic.ListSuffixSplits(folded) {
		if utf8.RuneCountInString(stem) >= MinStemLength && vocabulary.FindID(stem) != ngram.Unknown {
			return stem, suffix
		}
	}
	for stem, suffix := range indic.ListSuffixSplits(folded) {
		if utf8.RuneCountInString(stem) >= minUnknownStemLength {
			return stem, suffix
		}
	}
	return word, ""
}

// FindSuffixID returns the ID of suffix, which must be one of indic.CaseSuffixes.
func FindSuffixID(suffix string) ID {
	return firstSuffixID + ID(slices.Index(indic.CaseSuffixes[:], suffix))
}

// TerminateSentence appends a full stop with empty text unless morphs end in punctuation, so that
// a sentence has the same statistics with and without its full stop.
func TerminateSentence(morphs []Morph) []Morph {
	if len(morphs) == 0 {
		return morphs
	}
	last := morphs[len(morphs)-1]
	if IsPunctuation(last.ID) {
		return morphs
	}
	return append(morphs, Morph{ID: FullStop, WordIndex: last.WordIndex + 1})
}

// ListIDs returns the ID of each morph.
func ListIDs(morphs []Morph) []ID {
	ids := make([]ID, len(morphs))
	for index, morph := range morphs {
		ids[index] = morph.ID
	}
	return ids
}

func (vocabulary *Vocabulary) isCompoundHyphen(tokens []indic.Token, index int) bool {
	return tokens[index].Text == "-" && index > 0 && index+1 < len(tokens) &&
		tokens[index-1].IsWordOf(vocabulary.language) && tokens[index+1].IsWordOf(vocabulary.language)
}

// isSuffixToken reports whether tokens[index] is a case suffix that is a token of its own: after
// a pass-through token (2020માં), or typed after a space (ઘર માં).
func isSuffixToken(tokens []indic.Token, index int) bool {
	if index == 0 || !slices.Contains(indic.CaseSuffixes[:], tokens[index].Text) {
		return false
	}
	isStem := func(token indic.Token) bool {
		return token.Kind != indic.Whitespace && token.Kind != indic.Punctuation && token.Kind != indic.FullStop
	}
	previous := tokens[index-1]
	if previous.Kind == indic.Whitespace && slices.Contains(homographSuffixes, tokens[index].Text) || previous.Text == "," {
		return false
	}
	return isStem(previous) || index >= 2 && isStem(tokens[index-2])
}

func findPlaceholder(token indic.Token) ID {
	switch token.Kind {
	case indic.FullStop:
		return FullStop
	case indic.Number:
		return number
	case indic.Symbol:
		return symbol
	case indic.Punctuation:
		mark, _ := utf8.DecodeRuneInString(token.Text)
		if id, isFound := punctuationIDs[mark]; isFound {
			return id
		}
		return otherPunctuation
	default:
		return foreignWord
	}
}
