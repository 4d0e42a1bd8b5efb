package training

import (
	"math"
	"slices"
	"sync"

	"mitthu/server/internal/vocabulary"
)

const (
	alignmentIterationCount = 5
	// stemLength is the number of leading characters that the inflections of a word share.
	stemLength = 4
	// A pair's count is smoothed by baseCount, plus up to cognateCount if the words are similar.
	baseCount    = 0.0005
	cognateCount = 1.0
	// smoothingTotal is added to the total count of each word.
	smoothingTotal   = 3.0
	minLinkPosterior = 0.35
)

// alignWords sets the links of every sentence. It averages a model of whole morphs, which is
// precise for frequent words, and a model of stems, which has more evidence for rare ones.
func alignWords(text *bitext) {
	var aligners [2]*aligner
	var group sync.WaitGroup
	for index, prefixLength := range []int{maxComparedLength, stemLength} {
		group.Go(func() {
			aligners[index] = newAligner(text, prefixLength)
			for range alignmentIterationCount {
				aligners[index].reestimateCounts()
			}
		})
	}
	group.Wait()
	for index := range text.sentences {
		sentence := &text.sentences[index]
		wordForward, wordBackward := aligners[0].computePosteriors(index)
		stemForward, stemBackward := aligners[1].computePosteriors(index)
		for source := range sentence.source {
			for target := range sentence.target {
				sum := wordForward[target][source] + wordBackward[source][target] + stemForward[target][source] + stemBackward[source][target]
				if sum/4 >= minLinkPosterior {
					sentence.links = append(sentence.links, link{source, target})
				}
			}
		}
	}
}

// aligner trains hidden Markov models of both directions by agreement (Liang, Taskar and Klein):
// they share one table of link counts, which sums the products of their posteriors.
type aligner struct {
	sentences      []sentencePair
	source, target *alignerSide
	// pairIndexes[s][i*len(target)+j] identifies the class pair at positions i and j of sentence s.
	pairIndexes [][]int32
	priorCounts []float32
	linkCounts  []float32
}

// alignerSide groups the morphs of one language into classes with a common prefix.
type alignerSide struct {
	classes            []vocabulary.ID // For each ID, the first ID with the same prefix.
	counts, nullCounts []float64       // By class.
	nullTotal          float64
}

func newAlignerSide(language *side, prefixLength int) *alignerSide {
	size := len(language.characters)
	result := &alignerSide{classes: make([]vocabulary.ID, size), counts: make([]float64, size)}
	classes := map[string]vocabulary.ID{}
	for id, characters := range language.characters {
		prefix := string(characters[:min(len(characters), prefixLength)])
		if classes[prefix] < vocabulary.FirstWordID {
			classes[prefix] = vocabulary.ID(id)
		}
		result.classes[id] = classes[prefix]
	}
	return result
}

func (side *alignerSide) setNullCounts(counts []float64) {
	side.nullCounts, side.nullTotal = counts, smoothingTotal
	for _, count := range counts {
		side.nullTotal += count
	}
}

func (side *alignerSide) listNullEmissions(ids []vocabulary.ID) []float64 {
	emissions := make([]float64, len(ids))
	for position, id := range ids {
		emissions[position] = (side.nullCounts[side.classes[id]] + 1) / side.nullTotal
	}
	return emissions
}

// newAligner starts from counts in which all links of a sentence are equally probable.
func newAligner(text *bitext, prefixLength int) *aligner {
	result := &aligner{sentences: text.sentences, source: newAlignerSide(text.source, prefixLength), target: newAlignerSide(text.target, prefixLength)}
	indexes := map[[2]vocabulary.ID]int32{}
	for _, sentence := range text.sentences {
		pairIndexes := make([]int32, 0, len(sentence.source)*len(sentence.target))
		for _, source := range sentence.source {
			result.source.counts[result.source.classes[source]]++
			for _, target := range sentence.target {
				pair := [2]vocabulary.ID{result.source.classes[source], result.target.classes[target]}
				index, exists := indexes[pair]
				if !exists {
					index = int32(len(indexes))
					indexes[pair] = index
					priorCount := computePriorCount(text, pair[0], pair[1])
					result.priorCounts, result.linkCounts = append(result.priorCounts, priorCount), append(result.linkCounts, priorCount)
				}
				result.linkCounts[index] += 1 / float32(max(len(sentence.source), len(sentence.target)))
				pairIndexes = append(pairIndexes, index)
			}
		}
		for _, target := range sentence.target {
			result.target.counts[result.target.classes[target]]++
		}
		result.pairIndexes = append(result.pairIndexes, pairIndexes)
	}
	result.source.setNullCounts(result.source.counts)
	result.target.setNullCounts(result.target.counts)
	return result
}

func computePriorCount(text *bitext, source, target vocabulary.ID) float32 {
	if source == target && vocabulary.IsPlaceholder(source) {
		return baseCount + cognateCount
	}
	const chanceSimilarity = 0.4
	return baseCount + cognateCount*max(0, text.computeSimilarity(source, target)-chanceSimilarity)/(1-chanceSimilarity)
}

// computePosteriors returns the link probabilities of the two models, as forward[target][source]
// and backward[source][target].
func (aligner *aligner) computePosteriors(sentenceIndex int) (forward, backward [][]float64) {
	sentence := aligner.sentences[sentenceIndex]
	forward, backward = makeMatrix(len(sentence.target), len(sentence.source)), makeMatrix(len(sentence.source), len(sentence.target))
	for source, sourceID := range sentence.source {
		sourceCount := aligner.source.counts[aligner.source.classes[sourceID]] + smoothingTotal
		for target, targetID := range sentence.target {
			count := float64(aligner.linkCounts[aligner.pairIndexes[sentenceIndex][source*len(sentence.target)+target]])
			forward[target][source] = count / sourceCount
			backward[source][target] = count / (aligner.target.counts[aligner.target.classes[targetID]] + smoothingTotal)
		}
	}
	computeLinkPosteriors(forward, aligner.target.listNullEmissions(sentence.target))
	computeLinkPosteriors(backward, aligner.source.listNullEmissions(sentence.source))
	return forward, backward
}

// reestimateCounts runs one iteration of expectation-maximization.
func (aligner *aligner) reestimateCounts() {
	linkCounts := slices.Clone(aligner.priorCounts)
	sourceNullCounts := slices.Clone(aligner.source.counts)
	targetNullCounts := slices.Clone(aligner.target.counts)
	for index, sentence := range aligner.sentences {
		forward, backward := aligner.computePosteriors(index)
		for source, sourceID := range sentence.source {
			for target, targetID := range sentence.target {
				linkCounts[aligner.pairIndexes[index][source*len(sentence.target)+target]] += float32(math.Sqrt(forward[target][source] * backward[source][target]))
				sourceNullCounts[aligner.source.classes[sourceID]] -= backward[source][target]
				targetNullCounts[aligner.target.classes[targetID]] -= forward[target][source]
			}
		}
	}
	aligner.linkCounts = linkCounts
	aligner.source.setNullCounts(sourceNullCounts)
	aligner.target.setNullCounts(targetNullCounts)
}
