package training

import (
	"math"

	"mitthu/server/internal/builtin"
	"mitthu/server/internal/evaluation"
)

const (
	// sharpness scales scores before the softmax, so that the expectation is close to the best hypothesis.
	sharpness = 1.5
	// Few small steps keep the weights in the region where the pools are representative.
	stepCount = 25
	stepSize  = 0.02
	// Hypotheses below minProbability are skipped for speed.
	minProbability = 1e-4
)

// optimizeWeights takes gradient steps with Adam.
func optimizeWeights(weights *builtin.Vector, sets [][]*hypothesisPool) {
	// The large epsilon slows the features that too few sentences have.
	const meanDecay, epsilon = 0.7, 0.01
	var means, squareSums builtin.Vector
	for step := range stepCount {
		var gradient builtin.Vector
		for _, set := range sets {
			addGradient(&gradient, weights, set)
		}
		for feature, value := range gradient {
			means[feature] = meanDecay*means[feature] + (1-meanDecay)*value
			squareSums[feature] += value * value
			weights[feature] += stepSize * means[feature] / float32(math.Sqrt(float64(squareSums[feature])/float64(step+1))+epsilon)
		}
	}
}

// addGradient adds the gradient of the objective of the expected statistics of set.
func addGradient(gradient, weights *builtin.Vector, set []*hypothesisPool) {
	var expected evaluation.Statistics
	probableHypotheses := make([][]*scoredHypothesis, len(set))
	for index, pool := range set {
		probableHypotheses[index] = pool.listProbableHypotheses(weights)
		for _, hypothesis := range probableHypotheses[index] {
			expected.AddScaled(&hypothesis.statistics, hypothesis.probability)
		}
	}
	slopes := differentiateObjective(expected)
	for _, hypotheses := range probableHypotheses {
		var expectedGain float64
		for _, hypothesis := range hypotheses {
			hypothesis.gain = 0
			for index, slope := range slopes {
				hypothesis.gain += slope * hypothesis.statistics[index]
			}
			expectedGain += hypothesis.probability * hypothesis.gain
		}
		for _, hypothesis := range hypotheses {
			gradient.AddScaled(&hypothesis.features, float32(sharpness*hypothesis.probability*(hypothesis.gain-expectedGain)))
		}
	}
}

// differentiateObjective returns the partial derivative by each statistic, as a finite difference.
func differentiateObjective(statistics evaluation.Statistics) (slopes evaluation.Statistics) {
	const delta = 0.01
	for index := range slopes {
		changed := statistics
		changed[index] += delta
		slopes[index] = (computeObjective(&changed) - computeObjective(&statistics)) / delta
	}
	return slopes
}

// listProbableHypotheses sets the softmax probabilities, and returns the hypotheses that matter.
func (pool *hypothesisPool) listProbableHypotheses(weights *builtin.Vector) []*scoredHypothesis {
	scores, bestScore := make([]float64, len(pool.hypotheses)), math.Inf(-1)
	for index := range pool.hypotheses {
		hypothesis := &pool.hypotheses[index]
		scores[index] = sharpness * float64(hypothesis.fixedScore+weights.ComputeDotProduct(&hypothesis.features))
		bestScore = max(bestScore, scores[index])
	}
	var probable []*scoredHypothesis
	var total float64
	minScore := bestScore + math.Log(minProbability)
	for index, score := range scores {
		if hypothesis := &pool.hypotheses[index]; score >= minScore {
			hypothesis.probability = math.Exp(score - bestScore)
			total += hypothesis.probability
			probable = append(probable, hypothesis)
		}
	}
	for _, hypothesis := range probable {
		hypothesis.probability /= total
	}
	return probable
}
