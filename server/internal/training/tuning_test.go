package training

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"mitthu/server/internal/builtin"
	"mitthu/server/internal/corpus"
	"mitthu/server/internal/indic"
)

// optimizeFirstWeight returns the weight learned for a feature that only textWithFeature has.
func optimizeFirstWeight(reference, textWithFeature, otherText string) float32 {
	pool := newHypothesisPool(corpus.Pair{Gujarati: reference}, indic.Hindi)
	pool.addHypotheses([]builtin.Hypothesis{{Text: textWithFeature, Features: builtin.Vector{1}}, {Text: otherText}})
	var weights builtin.Vector
	optimizeWeights(&weights, [][]*hypothesisPool{{pool}})
	return weights[0]
}

func TestTuningFavorsHypothesisCloserToReference(t *testing.T) {
	assert.Positive(t, optimizeFirstWeight("પાણી લાવો", "પાણી લાવો", "પાણી પીઓ"))
}

func TestTuningPenalizesOverlongHypothesisDespiteItsRecall(t *testing.T) {
	assert.Negative(t, optimizeFirstWeight("પાણી લાવો", "પાણી લાવો અને આપો", "પાણી પીઓ"))
}
