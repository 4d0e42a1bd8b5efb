package builtin

import (
	"sync"
	"unicode/utf8"

	"mitthu/server/internal/decoder"
	"mitthu/server/internal/grammar"
	"mitthu/server/internal/ngram"
	"mitthu/server/internal/phrasetable"
	"mitthu/server/internal/vocabulary"
)

const (
	beamWidth     = 6
	beamThreshold = 8
)

// priority ranks the origins of candidates. A morph takes a candidate of the highest priority that covers it.
type priority uint8

const (
	normalPriority priority = iota
	forcedPriority
	glossaryPriority
)

// overridePenalties holds, by a morph's priority, the cost of a candidate with a lower priority.
// A cost rather than a ban guarantees a path when forced candidates overlap.
var overridePenalties = [...]float32{normalPriority: 0, forcedPriority: 100, glossaryPriority: 1000}

// lattice holds the candidate translations of the morph ranges of one sentence.
type lattice struct {
	*direction
	sentence *sourceSentence
	analysis *grammar.Analysis
	// options and candidates are parallel. The statistical options that start at morph i are
	// options[optionOffsets[i]:optionOffsets[i+1]]; the grammar's and the glossary's follow them all.
	options       []decoder.Option
	candidates    []candidate
	optionOffsets []int
	pairBuffer    []phrasetable.Pair
}

// candidate is the part of a translation option that the decoder does not need.
type candidate struct {
	features Vector
	priority priority
	// words holds the output. If it is nil, the output is the vocabulary's spelling of the option.
	words []string
}

var latticePool = sync.Pool{New: func() any { return new(lattice) }}

// buildLattice collects the candidates of sentence. The caller must release the result.
func (direction *direction) buildLattice(sentence *sourceSentence) *lattice {
	lattice := latticePool.Get().(*lattice)
	lattice.direction, lattice.sentence = direction, sentence
	lattice.addStatisticalCandidates()
	lattice.addGrammarCandidates()
	lattice.addGlossaryCandidates()
	lattice.applyPriorities()
	return lattice
}

// release returns the lattice's buffers to the pool, without references to the sentence's text.
func (lattice *lattice) release() {
	clear(lattice.candidates)
	lattice.sentence, lattice.analysis = nil, nil
	lattice.options, lattice.candidates, lattice.optionOffsets = lattice.options[:0], lattice.candidates[:0], lattice.optionOffsets[:0]
	latticePool.Put(lattice)
}

// addCandidate adds a translation of the morph range [start, end), and sets its length features.
func (lattice *lattice) addCandidate(start, end int, targetIDs []vocabulary.ID, added *candidate) {
	features := &added.features
	features[candidateCountFeature]++
	for _, id := range targetIDs {
		switch {
		case id == ngram.Unknown:
			features[unknownTargetFeature]++
		case vocabulary.IsSuffix(id):
			features[suffixCountFeature]++
		default:
			features[wordCountFeature]++
		}
		if added.words == nil {
			features[characterCountFeature] += countCharacters(lattice.target.Vocabulary.GetSpelling(id))
		}
	}
	for _, word := range added.words {
		features[characterCountFeature] += countCharacters(word)
	}
	lattice.appendOption(start, end, targetIDs, added)
}

func (lattice *lattice) appendOption(start, end int, targetIDs []vocabulary.ID, added *candidate) {
	score := lattice.weights.ComputeDotProduct(&added.features)
	lattice.options = append(lattice.options, decoder.Option{Start: start, End: end, Words: targetIDs, Score: score})
	lattice.candidates = append(lattice.candidates, *added)
}

func (lattice *lattice) addFeature(optionIndex, feature int, value float32) {
	lattice.candidates[optionIndex].features[feature] += value
	lattice.options[optionIndex].Score += lattice.weights[feature] * value
}

// countCharacters relies on all Devanagari and Gujarati characters having the same encoded size.
func countCharacters(word string) float32 {
	return float32(len(word) / utf8.RuneLen('क'))
}

func (lattice *lattice) applyPriorities() {
	priorities := make([]priority, len(lattice.sentence.ids))
	for index, option := range lattice.options {
		for position := option.Start; position < option.End; position++ {
			priorities[position] = max(priorities[position], lattice.candidates[index].priority)
		}
	}
	for index, option := range lattice.options {
		for _, required := range priorities[option.Start:option.End] {
			if lattice.candidates[index].priority < required {
				lattice.options[index].Score -= overridePenalties[required]
			}
		}
	}
}

func (lattice *lattice) findPaths(pathCount int) []decoder.Path {
	search := decoder.Decoder{Model: lattice.target.Ngrams, BeamWidth: beamWidth, BeamThreshold: beamThreshold}
	return search.FindPaths(lattice.options, len(lattice.sentence.ids), pathCount)
}
