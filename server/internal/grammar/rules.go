package grammar

import (
	"io/fs"
	"strings"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/morphology"
	"mitthu/server/internal/table"
)

// agreeingMark follows a word of a pattern that inflects like an adjective.
const agreeingMark = "~"

var patternColumns = map[indic.Language]string{indic.Hindi: "hindi", indic.Gujarati: "gujarati"}

// readRules calls addRule for each row of a transfer table that applies in this direction. A cell
// may list several patterns, separated by " / ": all are recognized and the first is generated.
func (rules *direction) readRules(files fs.FS, path string, addRule func(row table.Row, source, target string) error) error {
	return table.ReadRows(files, path, func(row table.Row) error {
		if row.Get("source") == string(rules.from.Other()) {
			return nil
		}
		target, _, _ := strings.Cut(row.Get(patternColumns[rules.from.Other()]), " / ")
		for source := range strings.SplitSeq(row.Get(patternColumns[rules.from]), " / ") {
			if err := addRule(row, source, target); err != nil {
				return err
			}
		}
		return nil
	})
}

func parseCues(cell string) []string {
	return strings.Fields(indic.FoldWord(cell))
}

// parseLiteral returns the forms of one word of a pattern.
func parseLiteral(word string, dictionary *morphology.Dictionary) morphology.Paradigm {
	if lemma, isAgreeing := strings.CutSuffix(word, agreeingMark); isAgreeing {
		return dictionary.BuildParadigm(lemma, morphology.Adjective, morphology.AnyAgreement, 0)
	}
	return morphology.NewInvariableParadigm(word)
}
