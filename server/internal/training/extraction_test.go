package training

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/vocabulary"
)

func TestPhrasePairsKeepCrossingLinksTogether(t *testing.T) {
	sentence := sentencePair{source: make([]vocabulary.ID, 3), target: make([]vocabulary.ID, 3), links: []link{{0, 0}, {1, 2}, {2, 1}}}
	var actual [][2]span
	for source, target := range sentence.listPhrasePairs() {
		actual = append(actual, [2]span{source, target})
	}
	assert.Equal(t, [][2]span{{{0, 1}, {0, 1}}, {{0, 3}, {0, 3}}, {{1, 2}, {2, 3}}, {{1, 3}, {1, 3}}, {{2, 3}, {1, 2}}}, actual)
}

func TestIsFaithful(t *testing.T) {
	hindi := vocabulary.New(indic.Hindi, []string{"नहीं", "है", "धीरे"})
	gujarati := vocabulary.New(indic.Gujarati, []string{"નથી", "છે", "ધીમે"})
	text := &bitext{source: newSide(indic.Hindi, hindi, isTestNegation), target: newSide(indic.Gujarati, gujarati, isTestNegation)}
	for name, testCase := range map[string]struct {
		source, target string
		expected       bool
	}{
		"negation kept":        {"नहीं है", "નથી", true},
		"negation lost":        {"नहीं है", "છે", false},
		"negation added":       {"है", "નથી", false},
		"number lost":          {"2 है", "છે", false},
		"punctuation added":    {"है", "છે,", false},
		"punctuation moved":    {"है,", ", છે", false},
		"repetition kept":      {"धीरे-धीरे", "ધીમે ધીમે", true},
		"repetition collapsed": {"धीरे धीरे", "ધીમે", false},
	} {
		t.Run(name, func(t *testing.T) {
			source, target := hindi.EncodeText(testCase.source), gujarati.EncodeText(testCase.target)
			assert.Equal(t, testCase.expected, text.isFaithful(vocabulary.ListIDs(source), vocabulary.ListIDs(target)))
		})
	}
}
