package training

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestLinkPosteriorsFollowWordOrderWhenEmissionsAreEqual(t *testing.T) {
	posteriors := [][]float64{{1, 1}, {1, 1}}
	computeLinkPosteriors(posteriors, []float64{0, 0})
	assert.InDeltaSlice(t, []float64{1, 0, 0, 1}, append(posteriors[0], posteriors[1]...), 0.05)
}

func TestLinkPosteriorsCrossWhenEmissionsRequireIt(t *testing.T) {
	posteriors := [][]float64{{1e-6, 1}, {1, 1e-6}}
	computeLinkPosteriors(posteriors, []float64{0, 0})
	assert.InDeltaSlice(t, []float64{0, 1, 1, 0}, append(posteriors[0], posteriors[1]...), 0.001)
}

func TestAlignCharactersAssignsInsertionToPrecedingCharacter(t *testing.T) {
	assert.Equal(t, []int{0, 1, 3, 4}, alignCharacters([]rune("गरम"), []rune("गर्म")))
}

func TestVowelChangeCostsLessThanConsonantChange(t *testing.T) {
	assert.Greater(t, computeSimilarity([]rune("काला"), []rune("कालो")), computeSimilarity([]rune("काला"), []rune("माला")))
}
