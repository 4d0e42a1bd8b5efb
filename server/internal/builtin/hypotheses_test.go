package builtin

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/indic"
)

const formalText = "वैश्वीकरण तथा उदारीकरण की अवधारणाओं ने नवोन्मेष को बढ़ाया। अभिलेखागार में पांडुलिपियाँ संरक्षित हैं।"

func listFormalHypotheses(t *testing.T) ([]Hypothesis, *Vector) {
	t.Helper()
	translator := getTranslator(t)
	weights := translator.directions[indic.Hindi].weights
	hypotheses := translator.ListHypotheses(formalText, indic.Hindi, weights, 10)
	require.Greater(t, len(hypotheses), 1)
	return hypotheses, weights
}

func TestFirstHypothesisEqualsTranslation(t *testing.T) {
	hypotheses, _ := listFormalHypotheses(t)
	assert.Equal(t, translateText(t, formalText), hypotheses[0].Text)
}

func TestFirstHypothesisHasHighestScore(t *testing.T) {
	const roundingError = 1e-3
	hypotheses, weights := listFormalHypotheses(t)
	bestScore := hypotheses[0].FixedScore + weights.ComputeDotProduct(&hypotheses[0].Features)
	for _, hypothesis := range hypotheses {
		assert.LessOrEqual(t, hypothesis.FixedScore+weights.ComputeDotProduct(&hypothesis.Features), bestScore+roundingError)
	}
}
