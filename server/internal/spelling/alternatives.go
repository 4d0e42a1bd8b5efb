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
	// maxCorrectionCost allows one keystroke error and two common confusions.
	maxCorrectionCost     = keystrokeErrorCost + 3
	alternativeCostMargin = 13
)

// ListAlternatives returns up to maxCount distinct words of language that the user may have meant
// by word, best first: corrections and completions of a word in native script, or native
// spellings of a word in Latin letters. It never returns word itself or an obscenity.
// Punctuation around word is ignored.
func (speller *Speller) ListAlternatives(word string, language indic.Language, maxCount int) []string {
	alternatives := []string{}
	words := slices.DeleteFunc(indic.Tokenize(word), func(token indic.Token) bool { return !isWord(token) })
	if len(words) != 1 || maxCount < 1 {
		return alternatives
	}
	model, typed := speller.models[language], norm.NFC.String(words[0].Text)
	for rank, candidate := range model.findAlternatives(words[0], maxCount+spareCandidateCount) {
		spelling := model.restoreSpelling(candidate.key)
		// A stem with a suffix is not known to be a word, so it must beat every word that is.
		isPlausible := candidate.isIndexed || rank == 0
		if isPlausible && spelling != typed && !slices.Contains(alternatives, spelling) && !speller.obscenities.MatchString(candidate.key) {
			alternatives = append(alternatives, spelling)
		}
	}
	return alternatives[:min(maxCount, len(alternatives))]
}

func (model *languageModel) findAlternatives(word indic.Token, maxCount int) []candidate {
	switch {
	case utf8.RuneCountInString(word.Text) > maxWordLength || word.Kind == indic.OtherWord:
		return nil
	case word.Kind == indic.LatinWord:
		return model.findKnownWords(normalizeLatin(word.Text), maxCount, alternativeCostMargin)
	default:
		key := vocabulary.MakeKey(indic.Transliterate(word.Text, model.language))
		limits := searchLimits{maxCount: maxCount, maxEditCost: maxCorrectionCost, maxCostMargin: alternativeCostMargin}
		return model.Words.findCandidates(buildCorrectionLattice(key, model.confusions), limits)
	}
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
