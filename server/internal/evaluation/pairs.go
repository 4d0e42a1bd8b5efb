package evaluation

import (
	"context"

	"mitthu/server/internal/corpus"
	"mitthu/server/internal/glossary"
	"mitthu/server/internal/indic"
)

// Translator is the system under evaluation.
type Translator interface {
	Translate(ctx context.Context, text string, from indic.Language, terms *glossary.Index) (string, error)
}

// Scores summarizes the translations of a set of pairs in one direction.
type Scores struct {
	ChrF        float64
	LengthRatio float64
	// ExactPercentage is the share of translations that equal their reference.
	ExactPercentage float64
}

// ScorePairs translates one side of pairs and compares the output with the other side.
func ScorePairs(ctx context.Context, translator Translator, pairs []corpus.Pair, from indic.Language) (Scores, error) {
	var total Statistics
	exactCount := 0
	for _, pair := range pairs {
		output, err := translator.Translate(ctx, pair.GetText(from), from, nil)
		if err != nil {
			return Scores{}, err
		}
		reference := pair.GetText(from.Other())
		statistics := NewReference(reference).CompareHypothesis(output)
		total.AddScaled(&statistics, 1)
		if output == reference {
			exactCount++
		}
	}
	return Scores{total.ComputeChrF(), total.ComputeLengthRatio(), 100 * float64(exactCount) / float64(len(pairs))}, nil
}
