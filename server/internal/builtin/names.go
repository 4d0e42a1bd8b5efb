package builtin

import (
	"cmp"
	"slices"
	"strings"
	"unicode/utf8"

	"mitthu/server/internal/indic"
)

// maxInitialLength is the number of code points in a letter name such as બી or એમ.
const maxInitialLength = 2

// nameEndings are the case suffixes that many given names end in: ઝરીના, ઈશાની.
var nameEndings = []string{"ના", "ની"}

// translatedAbbreviations lists, in Devanagari, the abbreviations that the model translates as words.
var translatedAbbreviations = strings.Fields("डॉ डा डो श्री श्रीमती सौ कि रु")

// irregularAbbreviations maps the abbreviations whose letters differ between the languages.
var irregularAbbreviations = map[string]string{"રૂ": "रु", "દા.ત": "उदा", "उदा": "દા.ત"}

// findVerbatimName returns the conversion to the target script of the initials, abbreviation or
// given name that starts at index. The converted text passes through, so that એમ. કે. and ઈશાની are
// not translated as the words that they resemble.
func (direction *direction) findVerbatimName(sentence *sourceSentence, index int) (conversion repair, isFound bool) {
	end := direction.findAbbreviationEnd(sentence, index)
	if end == index && isIntroducedName(sentence, index) {
		end++
	}
	if end == index || slices.Contains(sentence.isGlossaryTerm[index:end], true) {
		return repair{}, false
	}
	text := strings.Join(sentence.foldedWords[index:end], "")
	converted := cmp.Or(irregularAbbreviations[text], indic.Transliterate(text, direction.from.Other()))
	return repair{start: index, end: end, text: converted}, !slices.Contains(translatedAbbreviations, indic.Transliterate(text, indic.Hindi))
}

// findAbbreviationEnd returns the index after the last letters of the abbreviation at start, which
// may have inner periods (બી.એ.), or start if there is none.
func (direction *direction) findAbbreviationEnd(sentence *sourceSentence, start int) int {
	words := sentence.words
	isPeriod := func(index int) bool {
		return index+1 < len(words) && words[index] == indic.Token{Kind: indic.Punctuation, Text: "."}
	}
	if !words[start].IsWordOf(direction.from) || !isPeriod(start+1) {
		return start
	}
	end := start + 1
	for isPeriod(end) && sentence.spaces[end+1] == "" && words[end+1].IsWordOf(direction.from) &&
		utf8.RuneCountInString(words[end+1].Text) <= maxInitialLength {
		end += 2
	}
	return end
}

// isIntroducedName reports whether the word at index has a name ending and stands in "નામ … છે".
// A genitive there would agree with the neuter નામ, and so end in નું.
func isIntroducedName(sentence *sourceSentence, index int) bool {
	words := sentence.foldedWords
	if index == 0 || words[index-1] != "નામ" {
		return false
	}
	endsPredicate := index+1 == len(words) || !sentence.words[index+1].IsWordOf(indic.Gujarati) ||
		words[index+1] == "છે" || words[index+1] == "હતું"
	return endsPredicate && slices.ContainsFunc(nameEndings, func(ending string) bool { return strings.HasSuffix(words[index], ending) })
}
