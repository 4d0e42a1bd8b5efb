package selection

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestWeightsSurviveEncoding(t *testing.T) {
	expected := Weights{0: 0.5, NewFeature("word"): -1.25, math.MaxUint32: 3}
	file, err := expected.Encode()
	require.NoError(t, err)

	actual, err := DecodeWeights(file)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestCombineDependsOnOrder(t *testing.T) {
	first, second := NewFeature("first"), NewFeature("second")
	assert.NotEqual(t, first.Combine(second), second.Combine(first))
}
