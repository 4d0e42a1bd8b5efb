package builtin

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/corpus"
	"mitthu/server/internal/evaluation"
	"mitthu/server/internal/indic"
)

// These limits are just below the current scores, by source language. Raise them as the scores rise.
var (
	minEverydayChrF = map[indic.Language]float64{indic.Hindi: 91, indic.Gujarati: 92}
	minWordAccuracy = map[indic.Language]float64{indic.Hindi: 95, indic.Gujarati: 95}
)

func readEvaluationPairs(t testing.TB, fileName string) []corpus.Pair {
	t.Helper()
	pairs, err := corpus.ReadPairs(filepath.Join("..", "..", "data", "evaluation", fileName))
	require.NoError(t, err)
	return pairs
}

func scoreFile(t *testing.T, fileName string, from indic.Language) evaluation.Scores {
	t.Helper()
	scores, err := evaluation.ScorePairs(t.Context(), getTranslator(t), readEvaluationPairs(t, fileName), from)
	require.NoError(t, err)
	return scores
}

func TestEverydayChrFDoesNotFall(t *testing.T) {
	for from, minimum := range minEverydayChrF {
		assert.GreaterOrEqual(t, scoreFile(t, "everyday-sentences.tsv", from).ChrF, minimum, "from %s", from)
	}
}

func TestWordAccuracyDoesNotFall(t *testing.T) {
	for from, minimum := range minWordAccuracy {
		assert.GreaterOrEqual(t, scoreFile(t, "everyday-words.tsv", from).ExactPercentage, minimum, "from %s", from)
	}
}
