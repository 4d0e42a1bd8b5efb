// Package grammar analyzes a sentence with the lexicon, proposes inflected translations of its parts
// to the decoder, and corrects agreement in the decoder's output.
//
// Analysis has four stages: segmentation into units, selection of each unit's sense, parsing of each
// clause, and transfer of case and agreement to the target language.
package grammar

import (
	"io/fs"

	"mitthu/server/data"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/morphology"
	"mitthu/server/internal/selection"
)

// SelectionFile is the path of the trained selection model in the data directory.
const SelectionFile = "grammar/selection.bin"

// Grammar holds the lexicon and the transfer rules. It is safe for concurrent use.
type Grammar struct {
	directions map[indic.Language]*direction
}

// direction holds the data for one source language.
type direction struct {
	id             selection.Feature
	from           indic.Language
	source, target *morphology.Dictionary
	postpositions  postpositionTable
	auxiliaries    constructionTable
	tenses         constructionTable
	// fixedTenseWords holds the folded words of the tenses that have no open verb, such as the copula.
	fixedTenseWords map[string]bool
	weights         selection.Weights
}

// Load reads the embedded lexicon and grammar tables.
func Load() (*Grammar, error) {
	files := data.GrammarFiles
	lexicon, err := morphology.LoadLexicon(files)
	if err != nil {
		return nil, err
	}
	file, err := fs.ReadFile(files, SelectionFile)
	if err != nil {
		return nil, err
	}
	weights, err := selection.DecodeWeights(file)
	if err != nil {
		return nil, err
	}
	grammar := &Grammar{directions: map[indic.Language]*direction{}}
	for from, source := range lexicon {
		rules := &direction{id: selection.NewFeature(string(from)), from: from, source: source, target: lexicon[from.Other()], weights: weights}
		if rules.postpositions, err = rules.loadPostpositions(files); err != nil {
			return nil, err
		}
		if rules.auxiliaries, err = rules.loadConstructions(files, "grammar/auxiliaries.tsv"); err != nil {
			return nil, err
		}
		if rules.tenses, err = rules.loadConstructions(files, "grammar/tenses.tsv"); err != nil {
			return nil, err
		}
		rules.fixedTenseWords = collectSourceWords(rules.tenses[""])
		grammar.directions[from] = rules
	}
	return grammar, nil
}

// IsNegation reports whether the folded word, in either language, negates its clause.
func (grammar *Grammar) IsNegation(word string) bool {
	for _, rules := range grammar.directions {
		if findNegator(rules.source.FindReadings(word)) != nil {
			return true
		}
	}
	return false
}

// HasWord reports whether the folded word is a form of a lexicon word, with or without a case
// suffix, or starts a multi-word entry or postposition.
func (grammar *Grammar) HasWord(word string, language indic.Language) bool {
	rules := grammar.directions[language]
	return rules.source.Readings.Child(word) != nil || rules.source.ComplexVerbs.Child(word) != nil ||
		rules.postpositions.matches.Child(word) != nil || len(findStemReadings(rules.source, word)) > 0
}

// Fallback handles the words that the lexicon lacks.
type Fallback interface {
	// TranslateWord returns the best translation of one folded word, in standard spelling.
	TranslateWord(word string) string
	// SplitSuffix separates a Gujarati case suffix; suffix is "" if the word has none.
	SplitSuffix(word string) (stem, suffix string)
}

// Analyze parses one sentence. words holds its folded tokens, without whitespace.
func (grammar *Grammar) Analyze(words []string, from indic.Language, fallback Fallback) *Analysis {
	parsed := newSentence(grammar.directions[from], words, fallback)
	parsed.analyze()
	confidence := parsed.computeConfidence()
	return &Analysis{Candidates: parsed.listCandidates(confidence), Confidence: confidence, sentence: parsed}
}
