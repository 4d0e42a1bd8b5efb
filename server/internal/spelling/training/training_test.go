package training

import (
	"maps"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/spelling"
)

// listRegularRomanizations returns every word of two syllables over a small alphabet.
func listRegularRomanizations() []romanization {
	syllables := []wordPair{{"का", "ka"}, {"की", "ki"}, {"खा", "kha"}, {"खी", "khi"}, {"मा", "ma"}, {"मी", "mi"}}
	var romanizations []romanization
	for _, first := range syllables {
		for _, second := range syllables {
			romanizations = append(romanizations, romanization{wordPair{first.native + second.native, first.latin + second.latin}, 1, 1})
		}
	}
	return romanizations
}

func TestSplitSegmentsKeepsMarksAndGeminatesTogether(t *testing.T) {
	expected := []segment{{"ब", spelling.BeforeLetter}, {"च्च", spelling.BeforeVowelSign}, {"ों", spelling.BeforeEnd}}

	assert.Equal(t, expected, splitSegments("बच्चों"))
}

func TestAlignerLearnsDigraph(t *testing.T) {
	var actual []string
	for _, item := range trainAligner(listRegularRomanizations()).alignPair(wordPair{"खाकी", "khaki"}) {
		actual = append(actual, item.latin)
	}

	assert.Equal(t, []string{"kh", "a", "k", "i"}, actual)
}

func TestSilentSegmentMergesWithNextLink(t *testing.T) {
	actual := mergeSilentSegments([]link{{segment{"क्", spelling.BeforeLetter}, ""}, {segment{"स", spelling.BeforeEnd}, "x"}})

	assert.Equal(t, []link{{segment{"क्स", spelling.BeforeEnd}, "x"}}, actual)
}

func TestOnlyUnexplainedPairIsIrregular(t *testing.T) {
	model := trainGraphones(append(listRegularRomanizations(), romanization{wordPair{"क्यों", "q"}, 1, 1}))

	assert.Equal(t, []spelling.Graphone{{Native: "क्यों", Latin: "q", Follower: spelling.BeforeEnd}}, model.IrregularWords)
}

func TestGraphoneTrainingIsDeterministic(t *testing.T) {
	expected := trainGraphones(listRegularRomanizations())

	assert.Equal(t, expected, trainGraphones(listRegularRomanizations()))
}

func TestListWordPairsSkipsNumbersAndPunctuation(t *testing.T) {
	assert.Equal(t, []wordPair{{"घर", "ghar"}}, listWordPairs("२ घर।", "2 Ghar.", indic.Hindi))
}

func TestListWordPairsSkipsSentenceWithDifferentTokenCount(t *testing.T) {
	assert.Empty(t, listWordPairs("घर में", "gharme", indic.Hindi))
}

// selectBesideFrequentWord returns the cost that selectWords gives key, or 0 if it drops key.
func selectBesideFrequentWord(key string, word wordStatistics) float32 {
	words := map[string]wordStatistics{"નથી": {probability: 1e-2, attestationCount: 5000}, key: word}
	return selectWords(words, regexp.MustCompile("^ગાળ$"))[key]
}

func TestSelectWordsDropsUnfitWord(t *testing.T) {
	for name, key := range map[string]string{"misspelled": "નથિ", "malformed": "ાઘર", "obscene": "ગાળ"} {
		assert.Zero(t, selectBesideFrequentWord(key, wordStatistics{probability: 1e-5, attestationCount: 50}), name)
	}
}

func TestSelectWordsKeepsRareStandardWord(t *testing.T) {
	assert.Equal(t, computeCost(1e-5), selectBesideFrequentWord("નથિ", wordStatistics{probability: 1e-5, isStandard: true}))
}

func TestWordThatOccursOnceIsUnconfirmed(t *testing.T) {
	assert.EqualValues(t, spelling.UnconfirmedWordCost, selectBesideFrequentWord("ઘર", wordStatistics{probability: 1e-5, attestationCount: 1}))
}

func TestRareNeighborOfFrequentWordIsUnconfirmed(t *testing.T) {
	assert.EqualValues(t, spelling.UnconfirmedWordCost, selectBesideFrequentWord("નથથી", wordStatistics{probability: 1e-5, attestationCount: 3}))
}

func TestAddSuffixCostsAddsOnlyFrequentSuffix(t *testing.T) {
	costs := map[string]float32{"ઘર": 9, "ઘરથી": 9}
	for length := range minSuffixCount {
		stem := strings.Repeat("ક", length+1)
		costs[stem], costs[stem+"માં"] = 9, 9
	}
	expected := append(slices.Collect(maps.Keys(costs)), "-માં")

	assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(addSuffixCosts(costs))))
}
