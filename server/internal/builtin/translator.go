// Package builtin is the translation pipeline of the embedded statistical model.
package builtin

import (
	"context"
	"fmt"
	"io/fs"
	"slices"
	"strings"

	"mitthu/server/data"
	"mitthu/server/internal/glossary"
	"mitthu/server/internal/grammar"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/ngram"
	"mitthu/server/internal/vocabulary"
)

// Translator translates between Hindi and Gujarati. It is safe for concurrent use.
type Translator struct {
	directions map[indic.Language]*direction
}

// direction holds what translation from one language needs.
type direction struct {
	from           indic.Language
	source, target *Statistics
	weights        *Vector
	grammar        *grammar.Grammar
}

// LoadTranslator loads the embedded model.
func LoadTranslator() (*Translator, error) {
	directory, err := fs.Sub(data.ModelFiles, "model")
	if err != nil {
		return nil, err
	}
	return ReadTranslator(directory)
}

// ReadTranslator loads the model and weights files in the root of directory.
func ReadTranslator(directory fs.FS) (*Translator, error) {
	model, err := ReadModel(directory)
	if err != nil {
		return nil, err
	}
	weights, err := ReadWeights(directory)
	if err != nil {
		return nil, err
	}
	rules, err := grammar.Load()
	if err != nil {
		return nil, err
	}
	translator := &Translator{directions: map[indic.Language]*direction{}}
	for _, from := range indic.Languages {
		translator.directions[from] = &direction{from: from, source: model[from], target: model[from.Other()], weights: weights[from], grammar: rules}
	}
	return translator, nil
}

// GetLanguageModel returns the loaded vocabulary and n-gram model of language.
func (translator *Translator) GetLanguageModel(language indic.Language) (*vocabulary.Vocabulary, *ngram.Model) {
	statistics := translator.directions[language].source
	return statistics.Vocabulary, statistics.Ngrams
}

// Translate translates text from one language to the other, in time linear in its length.
// The entries of terms, which may be nil, override the model.
func (translator *Translator) Translate(ctx context.Context, text string, from indic.Language, terms *glossary.Index) (string, error) {
	direction, isSupported := translator.directions[from]
	if !isSupported {
		return "", fmt.Errorf("unsupported source language %q", from)
	}
	var output strings.Builder
	for _, tokens := range splitText(text, from) {
		if err := ctx.Err(); err != nil {
			return "", err
		}
		output.WriteString(direction.translateSentence(tokens, terms, 1)[0].Text)
	}
	return output.String(), nil
}

// translateSentence returns between 1 and maxCount translations, best first.
func (direction *direction) translateSentence(tokens []indic.Token, terms *glossary.Index, maxCount int) []Hypothesis {
	to := direction.from.Other()
	sentence := direction.encodeSentence(tokens, terms)
	hasSourceWord := slices.ContainsFunc(tokens, func(token indic.Token) bool { return token.IsWordOf(direction.from) })
	if !hasSourceWord && len(sentence.glossaryMatches) == 0 {
		return []Hypothesis{{Text: renderUntranslated(tokens, to)}}
	}
	if text, isRepaired := direction.repairSentence(sentence); isRepaired {
		sentence = direction.encodeSentence(indic.Tokenize(text), terms)
	}

	lattice := direction.buildLattice(sentence)
	defer lattice.release()
	var hypotheses []Hypothesis
	for _, path := range lattice.findPaths(maxCount) {
		segments := lattice.listSegments(path)
		lattice.applyAgreement(segments)
		hypotheses = append(hypotheses, lattice.makeHypothesis(path, renderSegments(sentence, segments, to)))
	}
	return hypotheses
}
