// Package evaluation scores translations against references.
package evaluation

import (
	"iter"
	"strings"
)

// The parameters of chrF++, as in sacreBLEU with --chrf-word-order 2.
const (
	characterOrder = 6
	wordOrder      = 2
	orderCount     = characterOrder + wordOrder
	recallWeight   = 4 // The square of beta.
)

// The offsets of the three groups of counts in Statistics.
const (
	hypothesisOffset = iota * orderCount
	referenceOffset
	matchOffset
	statisticCount
)

const asciiPunctuation = "!\"#$%&'()*+,-./:;<=>?@[\\]^_`{|}~"

// Statistics holds the hypothesis, reference and matching n-gram counts of each order.
// The statistics of a corpus are the sum of those of its sentences.
type Statistics [statisticCount]float64

// AddScaled adds other multiplied by factor.
func (statistics *Statistics) AddScaled(other *Statistics, factor float64) {
	for index := range statistics {
		statistics[index] += factor * other[index]
	}
}

// ComputeChrF returns chrF++, from 0 to 100.
func (statistics *Statistics) ComputeChrF() float64 {
	var precision, recall, effectiveOrderCount float64
	for order := range orderCount {
		hypothesisCount, referenceCount := statistics[hypothesisOffset+order], statistics[referenceOffset+order]
		if hypothesisCount > 0 && referenceCount > 0 {
			precision += statistics[matchOffset+order] / hypothesisCount
			recall += statistics[matchOffset+order] / referenceCount
			effectiveOrderCount++
		}
	}
	if precision+recall == 0 {
		return 0
	}
	return 100 * (1 + recallWeight) * precision * recall / (recallWeight*precision + recall) / effectiveOrderCount
}

// ComputeLengthRatio returns hypothesis characters per reference character, without whitespace.
func (statistics *Statistics) ComputeLengthRatio() float64 {
	return statistics[hypothesisOffset] / statistics[referenceOffset]
}

// Reference holds the n-grams of a reference translation.
type Reference struct {
	indexes [orderCount]map[string]int // The index in counts of each n-gram.
	counts  []int
	totals  Statistics
}

// NewReference counts the n-grams of text.
func NewReference(text string) *Reference {
	reference := &Reference{}
	for order := range reference.indexes {
		reference.indexes[order] = map[string]int{}
	}
	for order, ngram := range listNgrams(text) {
		if _, exists := reference.indexes[order][ngram]; !exists {
			reference.indexes[order][ngram] = len(reference.counts)
			reference.counts = append(reference.counts, 0)
		}
		reference.counts[reference.indexes[order][ngram]]++
		reference.totals[referenceOffset+order]++
	}
	return reference
}

// CompareHypothesis returns the statistics of hypothesis against the reference.
func (reference *Reference) CompareHypothesis(hypothesis string) Statistics {
	statistics := reference.totals
	matchCounts := make([]int, len(reference.counts))
	for order, ngram := range listNgrams(hypothesis) {
		// sacreBLEU ignores the orders for which the reference is too short.
		if len(reference.indexes[order]) > 0 {
			statistics[hypothesisOffset+order]++
		}
		if index, exists := reference.indexes[order][ngram]; exists && matchCounts[index] < reference.counts[index] {
			matchCounts[index]++
			statistics[matchOffset+order]++
		}
	}
	return statistics
}

// listNgrams yields each character and word n-gram of text with the index of its order.
func listNgrams(text string) iter.Seq2[int, string] {
	return func(yield func(int, string) bool) {
		words := splitWords(text)
		characters := strings.Join(words, "")
		offsets := make([]int, 0, len(characters)+1)
		for offset := range characters {
			offsets = append(offsets, offset)
		}
		offsets = append(offsets, len(characters))
		for order := range characterOrder {
			for start := 0; start+order+1 < len(offsets); start++ {
				if !yield(order, characters[offsets[start]:offsets[start+order+1]]) {
					return
				}
			}
		}
		for order := range wordOrder {
			for start := 0; start+order < len(words); start++ {
				if !yield(characterOrder+order, strings.Join(words[start:start+order+1], " ")) {
					return
				}
			}
		}
	}
}

// splitWords splits at whitespace, and detaches one trailing or else one leading ASCII punctuation mark.
func splitWords(text string) []string {
	var words []string
	for word := range strings.FieldsSeq(text) {
		switch last := len(word) - 1; {
		case last > 0 && strings.IndexByte(asciiPunctuation, word[last]) >= 0:
			words = append(words, word[:last], word[last:])
		case last > 0 && strings.IndexByte(asciiPunctuation, word[0]) >= 0:
			words = append(words, word[:1], word[1:])
		default:
			words = append(words, word)
		}
	}
	return words
}
