package indic

import (
	"slices"

	"golang.org/x/text/unicode/norm"
)

// FoldWord returns the lookup key of word: NFC, without nukta or invisible format characters,
// with anusvara for chandrabindu, and with mistyped mark sequences that render like the correct
// ones repaired. It does not allocate if word is already folded.
func FoldWord(word string) string {
	if isFolded(word) {
		return word
	}
	var folded []rune
	for _, character := range norm.NFD.String(word) {
		switch offset := getOffset(character); {
		case offset == offsetNukta || isInvisible(character):
		case offset == offsetChandrabindu:
			folded = appendRepaired(folded, character-offsetChandrabindu+offsetAnusvara)
		default:
			folded = appendRepaired(folded, character)
		}
	}
	return norm.NFC.String(string(folded))
}

func isFolded(word string) bool {
	var previous rune
	hasOtherScript := false
	for _, character := range word {
		offset := getOffset(character)
		if hasNukta(character) || offset == offsetChandrabindu || isInvisible(character) ||
			mergeCharacters(previous, character) != 0 || isTransposed(previous, character) {
			return false
		}
		hasOtherScript = hasOtherScript || offset < 0
		previous = character
	}
	return !hasOtherScript || norm.NFC.QuickSpanString(word) == len(word)
}

func appendRepaired(characters []rune, character rune) []rune {
	last := len(characters) - 1
	if last < 0 {
		return append(characters, character)
	}
	if merged := mergeCharacters(characters[last], character); merged != 0 {
		return appendRepaired(characters[:last], merged)
	}
	if isTransposed(characters[last], character) {
		return slices.Insert(characters, last, character)
	}
	return append(characters, character)
}

// isTransposed reports whether an anusvara was typed before its vowel sign.
func isTransposed(first, second rune) bool {
	return getOffset(first) == offsetAnusvara && isVowelSign(second)
}

// composedVowels maps a vowel typed as two keys to the single character that it looks like.
var composedVowels = map[[2]rune]rune{
	{'अ', 'ा'}: 'आ', {'अ', 'ो'}: 'ओ', {'अ', 'ौ'}: 'औ', {'अ', 'ॉ'}: 'ऑ',
	{'आ', 'े'}: 'ओ', {'आ', 'ै'}: 'औ', {'आ', 'ॅ'}: 'ऑ', {'ए', 'े'}: 'ऐ',
	{'ा', 'े'}: 'ो', {'ा', 'ै'}: 'ौ', {'ा', 'ॅ'}: 'ॉ',
	{'અ', 'ા'}: 'આ', {'અ', 'ો'}: 'ઓ', {'અ', 'ૌ'}: 'ઔ', {'અ', 'ૉ'}: 'ઑ',
	{'આ', 'ે'}: 'ઓ', {'આ', 'ૈ'}: 'ઔ', {'આ', 'ૅ'}: 'ઑ', {'અ', 'ે'}: 'એ', {'અ', 'ૈ'}: 'ઐ',
	{'ા', 'ે'}: 'ો', {'ા', 'ૈ'}: 'ૌ', {'ા', 'ૅ'}: 'ૉ',
}

// mergeCharacters returns the character that replaces a doubled mark or a two-key vowel, or 0.
func mergeCharacters(first, second rune) rune {
	offset := getOffset(second)
	isMark := isVowelSign(second) || offset == offsetAnusvara || offset == offsetVirama
	switch {
	case !isMark || IsConsonant(first):
		return 0
	case first == second:
		return first
	}
	return composedVowels[[2]rune{first, second}]
}

// FoldText returns the lookup key of each token of text, except whitespace.
func FoldText(text string) []string {
	var words []string
	for _, token := range Tokenize(text) {
		if token.Kind != Whitespace {
			words = append(words, FoldWord(token.Text))
		}
	}
	return words
}
