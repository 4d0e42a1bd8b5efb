package evaluation

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/corpus"
	"mitthu/server/internal/glossary"
	"mitthu/server/internal/indic"
)

// The expected scores come from sacreBLEU 2.6.0 with word_order=2.
func TestChrFMatchesSacreBLEU(t *testing.T) {
	for name, testCase := range map[string]struct {
		hypothesis, reference string
		expected              float64
	}{
		"partial match":   {"હું કાલે બજારે જઈશ.", "હું આવતીકાલે બજારમાં જવાનો છું.", 26.6639},
		"punctuation":     {"“हाँ”, (वह) आया।", `हाँ, वह "आया" था!`, 16.8506},
		"short reference": {"हाँ जी बिलकुल", "हाँ", 59.7998},
		"no match":        {"घर", "ઘર", 0},
	} {
		t.Run(name, func(t *testing.T) {
			statistics := NewReference(testCase.reference).CompareHypothesis(testCase.hypothesis)
			assert.InDelta(t, testCase.expected, statistics.ComputeChrF(), 1e-4)
		})
	}
}

type transliterator struct{}

func (transliterator) Translate(_ context.Context, text string, from indic.Language, _ *glossary.Index) (string, error) {
	return indic.Transliterate(text, from.Other()), nil
}

func TestScorePairsCountsExactMatches(t *testing.T) {
	pairs := []corpus.Pair{{Hindi: "घर", Gujarati: "ઘર"}, {Hindi: "पानी", Gujarati: "પાણી"}}
	scores, err := ScorePairs(t.Context(), transliterator{}, pairs, indic.Hindi)
	require.NoError(t, err)
	assert.Equal(t, 50.0, scores.ExactPercentage)
}
