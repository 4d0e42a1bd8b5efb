package training

import (
	"fmt"
	"math"
	"math/rand/v2"
	"runtime"
	"slices"
	"strings"

	"golang.org/x/sync/errgroup"

	"mitthu/server/internal/corpus"
	"mitthu/server/internal/grammar"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/selection"
)

const (
	selectionEpochCount   = 5
	selectionLearningRate = 0.07
	// minSelectionWeight removes the features that few examples support.
	minSelectionWeight = 0.05
)

// TrainSelection learns from the everyday sentence pairs when to overrule the grammar's default
// choices. The public corpus is left out, because its formal style lowers everyday accuracy.
func TrainSelection(dataDirectory string, rules *grammar.Grammar) (selection.Weights, error) {
	files, err := readFiles(dataDirectory, []sourceRule{everydayRule}, "", corpus.ReadPairs)
	if err != nil {
		return nil, err
	}
	var decisions []selection.Decision
	for _, from := range indic.Languages {
		for _, file := range files {
			decisions = append(decisions, collectDecisions(rules, file.rows, from)...)
		}
	}
	if len(decisions) == 0 {
		return nil, fmt.Errorf("data directory %q has no everyday sentence pairs", dataDirectory)
	}
	return fitSelectionWeights(decisions), nil
}

// collectDecisions returns the decisions whose options differ in reward.
func collectDecisions(rules *grammar.Grammar, pairs []corpus.Pair, from indic.Language) []selection.Decision {
	examples := make([][]selection.Decision, len(pairs))
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, pair := range pairs {
		words, reference := indic.FoldText(pair.GetText(from)), listWordNgrams(indic.FoldText(pair.GetText(from.Other())))
		group.Go(func() error {
			measureReward := func(translation []string) float32 {
				return countOverlap(listWordNgrams(indic.FoldText(strings.Join(translation, " "))), reference)
			}
			for _, decision := range rules.ListDecisions(words, from, measureReward) {
				differs := func(option selection.Option) bool { return option.Reward != decision.Options[0].Reward }
				if slices.ContainsFunc(decision.Options, differs) {
					examples[index] = append(examples[index], decision)
				}
			}
			return nil
		})
	}
	_ = group.Wait() // No task returns an error.
	return slices.Concat(examples...)
}

// listWordNgrams returns the hashes of the words and word pairs of a sentence, sorted.
func listWordNgrams(words []string) []uint64 {
	var ngrams []uint64
	previous := ""
	for _, word := range words {
		ngrams = append(ngrams, uint64(selection.NewFeature(word)), uint64(selection.NewFeature(previous, word)))
		previous = word
	}
	slices.Sort(ngrams)
	return ngrams
}

// fitSelectionWeights maximizes the softmax probability of the best-rewarded options with AdaGrad.
func fitSelectionWeights(examples []selection.Decision) selection.Weights {
	weights, squaredGradients := selection.Weights{}, selection.Weights{}
	random := rand.New(rand.NewPCG(1, 1))
	for range selectionEpochCount {
		for _, index := range random.Perm(len(examples)) {
			example := examples[index]
			for optionIndex, gradient := range computeSelectionGradients(example, weights) {
				for _, feature := range example.Options[optionIndex].Features {
					squaredGradients[feature] += gradient * gradient
					weights[feature] += selectionLearningRate * gradient / float32(math.Sqrt(float64(1+squaredGradients[feature])))
				}
			}
		}
	}
	for feature, weight := range weights {
		if max(weight, -weight) < minSelectionWeight {
			delete(weights, feature)
		}
	}
	return weights
}

// computeSelectionGradients returns, per option, its probability among the best-rewarded options
// minus its probability among all.
func computeSelectionGradients(decision selection.Decision, weights selection.Weights) []float32 {
	var bestReward float32
	for _, option := range decision.Options {
		bestReward = max(bestReward, option.Reward)
	}
	masses := make([]float64, len(decision.Options))
	var totalMass, bestMass float64
	for index, option := range decision.Options {
		masses[index] = math.Exp(float64(option.Prior + weights.Score(option.Features)))
		totalMass += masses[index]
		if option.Reward == bestReward {
			bestMass += masses[index]
		}
	}
	gradients := make([]float32, len(masses))
	for index, mass := range masses {
		gradients[index] = float32(-mass / totalMass)
		if decision.Options[index].Reward == bestReward {
			gradients[index] += float32(mass / bestMass)
		}
	}
	return gradients
}
