package ngram

import (
	"math"
	"slices"

	"mitthu/server/internal/trie"
)

// listedShare is the share of a frequency list's count that stays with its n-gram. The rest goes
// to the lower order, in place of the rare n-grams that the list omits.
const listedShare = 0.7

// Estimator counts n-grams and builds a Model with interpolated, modified Kneser-Ney smoothing.
type Estimator struct {
	order          int
	vocabularySize int
	ngrams         *trie.Builder
	counts         []ngramCount // Indexed by node. A node follows its parent and its suffix.
}

type ngramCount struct {
	suffix trie.Node // The n-gram without its first word.
	length uint8
	// eventCount is the number of occurrences at the highest order, and otherwise the number of
	// distinct preceding words. eventWeight sums the sentence weights of those events.
	eventCount  uint32
	eventWeight float32
	listedCount float32
}

// NewEstimator returns an estimator of the given order, for word IDs below vocabularySize.
func NewEstimator(order, vocabularySize int) *Estimator {
	estimator := &Estimator{order: order, vocabularySize: vocabularySize, ngrams: trie.NewBuilder(), counts: []ngramCount{{}}}
	for word := range WordID(vocabularySize) {
		estimator.insertNgram(trie.Root, word)
	}
	return estimator
}

// insertNgram returns the node of context followed by word, shortened to the model's order.
func (estimator *Estimator) insertNgram(context trie.Node, word WordID) trie.Node {
	if int(estimator.counts[context].length) == estimator.order {
		context = estimator.counts[context].suffix
	}
	suffix := trie.Root
	if context != trie.Root {
		suffix = estimator.insertNgram(estimator.counts[context].suffix, word)
	}
	node := estimator.ngrams.Insert(context, word)
	if int(node) == len(estimator.counts) {
		estimator.counts = append(estimator.counts, ngramCount{suffix: suffix, length: estimator.counts[context].length + 1})
	}
	return node
}

// AddSentence counts the n-grams of words, between SentenceStart and SentenceEnd.
func (estimator *Estimator) AddSentence(words []WordID, weight float32) {
	context := estimator.insertNgram(trie.Root, SentenceStart)
	for _, word := range append(slices.Clip(words), SentenceEnd) {
		context = estimator.insertNgram(context, word)
		for node := context; node != trie.Root; node = estimator.counts[node].suffix {
			count := &estimator.counts[node]
			count.eventCount++
			count.eventWeight += weight
			if count.eventCount > 1 {
				break
			}
		}
	}
}

// AddListedNgram adds count to one n-gram from a frequency list, and nothing to its lower orders.
func (estimator *Estimator) AddListedNgram(words []WordID, count float32) {
	node := trie.Root
	for _, word := range words {
		node = estimator.insertNgram(node, word)
	}
	estimator.counts[node].listedCount += count
}

// Estimate builds the model. It drops each n-gram whose gain in training log-likelihood over
// backing off is below pruningThreshold.
func (estimator *Estimator) Estimate(pruningThreshold float64) *Model {
	discounted, totals, reserves := estimator.discountCounts()
	probabilities := make([]float64, len(estimator.counts))
	probabilities[trie.Root] = 1 / float64(estimator.vocabularySize)
	isKept := make([]bool, len(estimator.counts))
	for node := trie.Root + 1; int(node) < len(estimator.counts); node++ {
		count, context := estimator.counts[node], estimator.ngrams.GetParent(node)
		backoffMass := reserves[context] * probabilities[count.suffix]
		probabilities[node] = (discounted[node] + backoffMass) / totals[context]
		gain := discounted[node] * math.Log1p(discounted[node]/backoffMass)
		if context == trie.Root || gain > pruningThreshold {
			estimator.markKept(isKept, node)
		}
	}

	backoffWeights := estimator.computeBackoffWeights(probabilities, isKept)
	ngrams, nodes := estimator.ngrams.Build(func(node trie.Node) bool { return isKept[node] })
	model := &Model{ngrams: ngrams}
	for _, node := range nodes {
		model.costs = append(model.costs, quantizeCost(probabilities[node]))
		model.backoffCosts = append(model.backoffCosts, quantizeCost(backoffWeights[node]))
	}
	return model
}

// markKept marks node and the shorter n-grams that a query passes through to reach it.
func (estimator *Estimator) markKept(isKept []bool, node trie.Node) {
	if !isKept[node] {
		isKept[node] = true
		estimator.markKept(isKept, estimator.ngrams.GetParent(node))
		estimator.markKept(isKept, estimator.counts[node].suffix)
	}
}

// discountCounts returns each n-gram's discounted count and, for each context, the total count
// and the part of it that the discounts reserve for the lower order.
func (estimator *Estimator) discountCounts() (discounted, totals, reserves []float64) {
	const minReserve = 1e-3 // A context with no count backs off entirely.
	discounts := estimator.estimateDiscounts()
	discounted = make([]float64, len(estimator.counts))
	totals = slices.Repeat([]float64{minReserve}, len(estimator.counts))
	reserves = slices.Clone(totals)
	for node, count := range estimator.counts {
		discounted[node] = listedShare * float64(count.listedCount)
		if count.eventCount > 0 {
			discount := discounts[count.length][min(count.eventCount, 3)]
			discounted[node] += float64(count.eventWeight) * (1 - discount/float64(count.eventCount))
		}
		context, total := estimator.ngrams.GetParent(trie.Node(node)), float64(count.eventWeight+count.listedCount)
		totals[context] += total
		reserves[context] += total - discounted[node]
	}
	return discounted, totals, reserves
}

// estimateDiscounts returns, by n-gram length, Chen and Goodman's discounts for n-grams with
// 1, 2, and 3 or more events.
func (estimator *Estimator) estimateDiscounts() (discounts [MaxOrder + 1][4]float64) {
	const minDiscount = 0.1
	var histograms [MaxOrder + 1][6]float64
	for _, count := range estimator.counts {
		histograms[count.length][min(count.eventCount, 5)]++
	}
	for length, histogram := range histograms {
		base := (histogram[1] + 1) / (histogram[1] + 2*histogram[2] + 2)
		for events := 1; events <= 3; events++ {
			ratio := (histogram[events+1] + 1) / (histogram[events] + 1)
			discounts[length][events] = max(minDiscount, float64(events)-float64(events+1)*base*ratio)
		}
	}
	return discounts
}

// computeBackoffWeights returns the weight that normalizes each context's pruned distribution.
func (estimator *Estimator) computeBackoffWeights(probabilities []float64, isKept []bool) []float64 {
	const minMass = 1e-9
	weights := slices.Repeat([]float64{1}, len(estimator.counts))
	lowerOrderMasses := slices.Clone(weights)
	for node, count := range estimator.counts {
		if context := estimator.ngrams.GetParent(trie.Node(node)); isKept[node] && context != trie.Root {
			weights[context] -= probabilities[node]
			lowerOrderMasses[context] -= probabilities[count.suffix]
		}
	}
	for node := range weights {
		weights[node] = max(weights[node], minMass) / max(lowerOrderMasses[node], minMass)
	}
	return weights
}
