// Package builtin is the translation pipeline of the embedded statistical model.
package builtin

import (
	"context"
	"fmt"
	"io/fs"
	"slices"
	"strings"

	"mitthu/server/data"
	"mitthu/server/internal/decoder"
	"mitthu/server/internal/glossary"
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
	translator := &Translator{directions: map[indic.Language]*direction{}}
	for _, from := range indic.Languages {
		translator.directions[from] = &direction{from: from, source: model[from], target: model[from.Other()], weights: weights[from]}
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
	for _, tokens := range indic.SplitSentences(indic.Tokenize(text)) {
		if err := ctx.Err(); err != nil {
			return "", err
		}
		if lattice := direction.analyzeSentence(tokens, terms); lattice != nil {
			output.WriteString(lattice.renderPath(lattice.findPaths(direction.weights, 1)[0]))
		} else {
			output.WriteString(renderUntranslated(tokens, from.Other()))
		}
	}
	return output.String(), nil
}

// analyzeSentence collects the candidates of a sentence. It returns nil if there is nothing to translate.
func (direction *direction) analyzeSentence(tokens []indic.Token, terms *glossary.Index) *lattice {
	sentence := direction.encodeSentence(tokens, terms)
	hasSourceWord := slices.ContainsFunc(tokens, func(token indic.Token) bool { return token.IsWordOf(direction.from) })
	if !hasSourceWord && len(sentence.glossaryMatches) == 0 {
		return nil
	}
	return direction.buildLattice(sentence)
}

func (lattice *lattice) renderPath(path decoder.Path) string {
	return renderSegments(lattice.sentence, lattice.listSegments(path), lattice.from.Other())
}
