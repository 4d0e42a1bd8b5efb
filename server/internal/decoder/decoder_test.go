package decoder

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"mitthu/server/internal/ngram"
)

func newTestDecoder() Decoder {
	estimator := ngram.NewEstimator(3, 8)
	estimator.AddSentence([]ngram.WordID{3, 5}, 1)
	estimator.AddSentence([]ngram.WordID{4, 6, 7}, 1)
	return Decoder{Model: estimator.Estimate(0), BeamWidth: 100, BeamThreshold: 100}
}

func TestLanguageModelOverridesLocallyBetterOption(t *testing.T) {
	options := []Option{
		{Start: 0, End: 1, Words: []ngram.WordID{4}, Score: 0.3},
		{Start: 0, End: 1, Words: []ngram.WordID{3}},
		{Start: 1, End: 2, Words: []ngram.WordID{5}},
	}
	assert.Equal(t, []int{1, 2}, newTestDecoder().FindPaths(options, 2, 1)[0].OptionIndexes)
}

func TestUncoveredPositionGivesNoPath(t *testing.T) {
	assert.Empty(t, newTestDecoder().FindPaths([]Option{{Start: 0, End: 1}, {Start: 2, End: 3}}, 3, 1))
}

func TestPathScoresMatchExhaustiveSearch(t *testing.T) {
	const length, pathCount = 5, 30
	decoder, options := newTestDecoder(), makeRandomOptions(length)
	var expected, actual []float32
	var visitPaths func(position int, words []ngram.WordID, score float32)
	visitPaths = func(position int, words []ngram.WordID, score float32) {
		if position == length {
			logProbability, _ := decoder.Model.ScoreWords(decoder.Model.StartSentence(), append(words, ngram.SentenceEnd))
			expected = append(expected, score+logProbability)
		}
		for _, option := range options {
			if option.Start == position {
				visitPaths(option.End, slices.Concat(words, option.Words), score+option.Score)
			}
		}
	}
	visitPaths(0, nil, 0)
	slices.Sort(expected)
	slices.Reverse(expected)

	for _, path := range decoder.FindPaths(options, length, pathCount) {
		actual = append(actual, path.Score)
	}

	assert.InDeltaSlice(t, expected[:pathCount], actual[:pathCount], 1e-3)
}

// makeRandomOptions returns two options for every range of one or two positions.
func makeRandomOptions(length int) []Option {
	random := rand.New(rand.NewPCG(1, 2))
	var options []Option
	for start := range length {
		for end := start + 1; end <= min(start+2, length); end++ {
			words := []ngram.WordID{3 + random.Uint32N(5), 3 + random.Uint32N(5)}
			options = append(options, Option{start, end, words, random.Float32()}, Option{start, end, words[1:], random.Float32()})
		}
	}
	return options
}
