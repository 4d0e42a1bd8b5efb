package training

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"mitthu/server/internal/selection"
)

// trainAgainstDefault returns the learned advantage of an option that beats the default exampleCount times.
func trainAgainstDefault(exampleCount int) float32 {
	decision := selection.Decision{Options: []selection.Option{
		{Features: []selection.Feature{1, 2}, Prior: selection.DefaultBonus},
		{Features: []selection.Feature{3, 4}, Reward: 1},
	}}
	weights := fitSelectionWeights(slices.Repeat([]selection.Decision{decision}, exampleCount))
	return weights.Score(decision.Options[1].Features) - weights.Score(decision.Options[0].Features)
}

func TestManyExamplesOverruleTheDefaultOption(t *testing.T) {
	assert.Greater(t, trainAgainstDefault(50), float32(selection.DefaultBonus))
}

func TestOneExampleDoesNotOverruleTheDefaultOption(t *testing.T) {
	assert.Less(t, trainAgainstDefault(1), float32(selection.DefaultBonus))
}
