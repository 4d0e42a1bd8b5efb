package spelling

import (
	"io/fs"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/table"
	"mitthu/server/internal/vocabulary"
)

const (
	// spareCandidateCount makes up for the candidates that ListAlternatives excludes.
	spareCandidateCount = 4
	// maxAlternativeEditCost allows one keystroke error and two common confusions.
	maxAlternativeEditCost = keystrokeErrorCost + 3
	alternativeCostMargin  = 13
	unconfirmedCostMargin  = 2
)

// ListAlternatives returns up to maxCount distinct words of language that the user may have meant
// by word, best first: corrections and completions of a word in native script, or native
// spellings of a word in Latin letters. It never returns word itself or an obscenity.
// Punctuation around word is ignored.
func (speller *Speller) ListAlternatives(word string, language indic.Language, maxCount int) []string {
	model, alternatives := speller.models[language], []string{}
	words := slices.DeleteFunc(model.joinDigitSpellings(indic.Tokenize(word)), func(token indic.Token) bool {
		return !isWord(token) && token.Kind != indic.Number
	})
	if len(words) != 1 || maxCount < 1 {
		return alternatives
	}
	typed := norm.NFC.String(words[0].Text)
	for _, candidate := range removeImplausible(model.findAlternatives(words[0], maxCount+spareCandidateCount)) {
		spelling := model.restoreSpelling(candidate.key)
		if spelling != typed && !slices.Contains(alternatives, spelling) && !speller.obscenities.MatchString(candidate.key) {
			alternatives = append(alternatives, spelling)
		}
	}
	return alternatives[:min(maxCount, len(alternatives))]
}

func (model *loadedModel) findAlternatives(word indic.Token, maxCount int) []candidate {
	var lattice editLattice
	switch {
	case utf8.RuneCountInString(word.Text) > maxWordLength || word.Kind == indic.OtherWord || word.Kind == indic.Number:
		return nil
	case word.Kind == indic.LatinWord:
		lattice = model.buildRomanizationLattice(normalizeLatin(word.Text))
	default:
		lattice = buildCorrectionLattice(vocabulary.MakeKey(indic.Transliterate(word.Text, model.language)), model.confusions)
	}
	return model.Words.findCandidates(lattice.addCompletions(), searchLimits{maxCount, maxAlternativeEditCost, alternativeCostMargin})
}

// removeImplausible keeps an unconfirmed candidate, which may not be a real word, only if its
// cost is close to the best one.
func removeImplausible(candidates []candidate) []candidate {
	maxCost := getMinCost(candidates) + unconfirmedCostMargin
	return slices.DeleteFunc(candidates, func(item candidate) bool { return !item.isConfirmed && item.cost > maxCost })
}

// ReadObscenities returns a pattern that matches the vocabulary key of every obscene word.
func ReadObscenities(files fs.FS) (*regexp.Regexp, error) {
	var patterns []string
	err := table.ReadRows(files, "spelling/obscenities.tsv", func(row table.Row) error {
		patterns = append(patterns, row.Get("pattern"))
		return nil
	})
	if err != nil {
		return nil, err
	}
	return regexp.Compile("^(?:" + strings.Join(patterns, "|") + ")$")
}
