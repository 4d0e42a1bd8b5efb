package cognate

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"mitthu/server/internal/ngram"
)

// newTestModel knows that ल is લ at the start of a word and ળ after म.
func newTestModel() *Model {
	graphones := []string{"", "", "", "कક", "मમ", "लલ", "लળ"}
	estimator := ngram.NewEstimator(3, len(graphones))
	estimator.AddSentence([]ngram.WordID{3, 4, 6}, 1)
	estimator.AddSentence([]ngram.WordID{5, 3}, 1)
	return New(graphones, estimator.Estimate(0))
}

func TestBestSpellingDependsOnContext(t *testing.T) {
	assert.Equal(t, []Spelling{{Text: "લકમળ"}}, newTestModel().ListSpellings("लकमल", 1))
}

func TestUnknownCharacterGivesNoSpelling(t *testing.T) {
	assert.Empty(t, newTestModel().ListSpellings("कमर", 1))
}

func TestOverlongWordGivesNoSpelling(t *testing.T) {
	assert.Empty(t, newTestModel().ListSpellings(strings.Repeat("क", maxWordLength+1), 1))
}
