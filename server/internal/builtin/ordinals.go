package builtin

import (
	"slices"
	"strings"

	"mitthu/server/internal/grammar"
	"mitthu/server/internal/indic"
)

// ordinalStem is, in each language, the part of an ordinal that digits replace: तीस in तीसरा, 3रा.
type ordinalStem map[indic.Language]string

// regularOrdinalStem is that of "fifth", whose endings every number without an irregular stem has.
var regularOrdinalStem = ordinalStem{indic.Hindi: "पाँच", indic.Gujarati: "પાંચ"}

var irregularOrdinalStems = map[string]ordinalStem{
	"1": {indic.Hindi: "पह", indic.Gujarati: "પહે"},
	"2": {indic.Hindi: "दूस", indic.Gujarati: "બી"},
	"3": {indic.Hindi: "तीस", indic.Gujarati: "ત્રી"},
	"4": {indic.Hindi: "चौ", indic.Gujarati: "ચો"},
	"6": {indic.Hindi: "छ", indic.Gujarati: "છ"},
}

// expandOrdinals returns the sentence's folded words with each ordinal ending after digits (the वीं
// of 10वीं) replaced by a whole ordinal, which the grammar can inflect. targetStems has the
// target-language stem of each, by word index.
func (lattice *lattice) expandOrdinals() (words []string, targetStems map[int]string) {
	sentence := lattice.sentence
	words, targetStems = slices.Clone(sentence.foldedWords), map[int]string{}
	for index, ending := range words {
		if !sentence.isNumberEnding(index) {
			continue
		}
		stem, isIrregular := irregularOrdinalStems[indic.ConvertDigitsToASCII(words[index-1])]
		if !isIrregular {
			stem = regularOrdinalStem
		}
		if ordinal := indic.FoldWord(stem[lattice.from] + ending); lattice.grammar.HasWord(ordinal, lattice.from) {
			words[index], targetStems[index] = ordinal, stem[lattice.from.Other()]
			words[index-1] = "1" // A larger number would make the noun plural.
		}
	}
	return words, targetStems
}

// addOrdinalEnding adds proposal, which translates a result of expandOrdinals, without targetStem.
// It is forced, because the phrase table takes some endings for words, such as the honorific જી.
func (lattice *lattice) addOrdinalEnding(proposal grammar.Candidate, targetStem string) {
	if ending, hasStem := strings.CutPrefix(strings.Join(proposal.Words, " "), targetStem); hasStem {
		proposal.Words, proposal.IsForced = strings.Fields(ending), true
		lattice.addGrammarCandidate(proposal)
	}
}
