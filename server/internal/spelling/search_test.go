package spelling

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

var looseLimits = searchLimits{maxCount: 10, maxEditCost: 8, maxCostMargin: 20}

func findKeys(costs map[string]float32, typed string, limits searchLimits) []string {
	lattice := buildCorrectionLattice(typed, []confusion{{typed: "લ", intended: "ળ", cost: 2}})
	var keys []string
	for _, candidate := range NewWordIndex(costs).findCandidates(lattice.addCompletions(), limits) {
		keys = append(keys, candidate.key)
	}
	return keys
}

func TestSearchOrdersBySumOfWordCostAndEditCost(t *testing.T) {
	actual := findKeys(map[string]float32{"કમલ": 12, "કમળ": 9, "કમલા": 8}, "કમલ", looseLimits)

	assert.Equal(t, []string{"કમળ", "કમલ", "કમલા"}, actual)
}

func TestSearchAppliesEachLimit(t *testing.T) {
	for name, limits := range map[string]searchLimits{
		"maxCount":      {maxCount: 1, maxEditCost: 8, maxCostMargin: 20},
		"maxEditCost":   {maxCount: 10, maxEditCost: 1, maxCostMargin: 20},
		"maxCostMargin": {maxCount: 10, maxEditCost: 8, maxCostMargin: 1},
	} {
		assert.Equal(t, []string{"કમલ"}, findKeys(map[string]float32{"કમલ": 9, "કમળ": 9}, "કમલ", limits), name)
	}
}

func TestSearchAttachesSuffixToStem(t *testing.T) {
	actual := findKeys(map[string]float32{"કમળ": 9, "-ો": 5}, "કમલો", looseLimits)

	assert.Equal(t, []string{"કમળો"}, actual)
}

func TestSearchRejectsConsonantSuffixAfterVowel(t *testing.T) {
	assert.Empty(t, findKeys(map[string]float32{"શાળા": 9, "-ની": 5}, "શાળાની", looseLimits))
}

func TestSearchNeverReturnsBareSuffix(t *testing.T) {
	assert.Empty(t, findKeys(map[string]float32{"-ની": 5}, "", looseLimits))
}
