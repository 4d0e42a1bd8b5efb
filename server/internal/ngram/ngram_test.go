package ngram

import (
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
)

const vocabularySize = 20

func scoreAfter(model *Model, history []WordID, word WordID) float32 {
	_, state := model.ScoreWords(model.StartSentence(), history)
	score, _ := model.ScoreWord(state, word)
	return score
}

func newRandomEstimator() *Estimator {
	distribution := rand.NewZipf(rand.New(rand.NewPCG(1, 2)), 1.2, 1, uint64(vocabularySize-FirstFreeID-1))
	estimator := NewEstimator(3, vocabularySize)
	for range 200 {
		sentence := make([]WordID, 6)
		for index := range sentence {
			sentence[index] = FirstFreeID + WordID(distribution.Uint64())
		}
		estimator.AddSentence(sentence, 1)
	}
	return estimator
}

func TestProbabilitiesSumToOne(t *testing.T) {
	for _, pruningThreshold := range []float64{0, 2} {
		model := newRandomEstimator().Estimate(pruningThreshold)
		for _, history := range [][]WordID{{}, {3}, {3, 4}, {19, 18}, {Unknown}} {
			var total float64
			for word := range WordID(vocabularySize) {
				total += math.Exp(float64(scoreAfter(model, history, word)))
			}
			assert.InDelta(t, 1, total, costUnit, "threshold %v, history %v", pruningThreshold, history)
		}
	}
}

func TestPruningRemovesNgrams(t *testing.T) {
	estimator := newRandomEstimator()
	assert.Less(t, estimator.Estimate(2).ngrams.CountNodes(), estimator.Estimate(0).ngrams.CountNodes())
}

func TestTrigramUsesTwoWordsOfHistory(t *testing.T) {
	estimator := NewEstimator(3, vocabularySize)
	estimator.AddSentence([]WordID{3, 5, 6}, 1)
	estimator.AddSentence([]WordID{4, 5, 7}, 1)
	model := estimator.Estimate(0)
	assert.Greater(t, scoreAfter(model, []WordID{3, 5}, 6), scoreAfter(model, []WordID{3, 5}, 7))
}

func TestSentenceWeightRaisesProbability(t *testing.T) {
	estimator := NewEstimator(3, vocabularySize)
	estimator.AddSentence([]WordID{3, 4}, 1)
	estimator.AddSentence([]WordID{3, 5}, 4)
	model := estimator.Estimate(0)
	assert.Greater(t, scoreAfter(model, []WordID{3}, 5), scoreAfter(model, []WordID{3}, 4))
}

func TestListedNgramRaisesProbability(t *testing.T) {
	estimator := NewEstimator(3, vocabularySize)
	estimator.AddListedNgram([]WordID{3, 5}, 10)
	model := estimator.Estimate(0)
	assert.Greater(t, scoreAfter(model, []WordID{3}, 5), scoreAfter(model, []WordID{3}, 4))
}
