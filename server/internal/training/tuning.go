package training

import (
	"math"

	"mitthu/server/internal/builtin"
	"mitthu/server/internal/corpus"
	"mitthu/server/internal/evaluation"
	"mitthu/server/internal/indic"
)

const (
	hypothesisCount = 60
	// chrF++ rewards long output, so a length ratio above maxOutputRatio costs lengthPenalty
	// times the square of the excess.
	maxOutputRatio = 1.003
	lengthPenalty  = 3000
)

// TuneWeights improves weights in place by maximizing the sum of the expected chrF++ of sets.
// Each iteration adds the decoder's best hypotheses to a pool and optimizes over that pool.
func TuneWeights(translator *builtin.Translator, weights builtin.Weights, sets [][]corpus.Pair, iterationCount int, reportIteration func()) {
	runPerLanguage(func(from indic.Language) {
		pools := make([][]*hypothesisPool, len(sets))
		for index, pairs := range sets {
			for _, pair := range pairs {
				pools[index] = append(pools[index], newHypothesisPool(pair, from))
			}
		}
		for range iterationCount {
			for _, set := range pools {
				for _, pool := range set {
					pool.addHypotheses(translator.ListHypotheses(pool.source, from, weights[from], hypothesisCount))
				}
			}
			optimizeWeights(weights[from], pools)
			reportIteration()
		}
	})
}

// hypothesisPool holds the distinct hypotheses of one source text.
type hypothesisPool struct {
	source     string
	reference  *evaluation.Reference
	isAdded    map[builtin.Vector]bool
	hypotheses []scoredHypothesis
}

type scoredHypothesis struct {
	features   builtin.Vector
	fixedScore float32
	statistics evaluation.Statistics
	// gain is the hypothesis's linearized contribution to the objective.
	gain        float64
	probability float64
}

func newHypothesisPool(pair corpus.Pair, from indic.Language) *hypothesisPool {
	return &hypothesisPool{source: pair.GetText(from), reference: evaluation.NewReference(pair.GetText(from.Other())), isAdded: map[builtin.Vector]bool{}}
}

func (pool *hypothesisPool) addHypotheses(hypotheses []builtin.Hypothesis) {
	for _, hypothesis := range hypotheses {
		if !pool.isAdded[hypothesis.Features] {
			pool.isAdded[hypothesis.Features] = true
			pool.hypotheses = append(pool.hypotheses, scoredHypothesis{
				features: hypothesis.Features, fixedScore: hypothesis.FixedScore, statistics: pool.reference.CompareHypothesis(hypothesis.Text),
			})
		}
	}
}

func computeObjective(statistics *evaluation.Statistics) float64 {
	return statistics.ComputeChrF() - lengthPenalty*math.Pow(max(0, statistics.ComputeLengthRatio()-maxOutputRatio), 2)
}
