// Package decoder finds the best sequences of translation options by monotone beam search.
package decoder

import (
	"cmp"
	"math"
	"slices"
	"sync"

	"mitthu/server/internal/ngram"
)

// Option translates the non-empty source range [Start, End) as Words.
type Option struct {
	Start, End int
	Words      []ngram.WordID
	// Score is the part of the option's score that is independent of the neighboring options.
	Score float32
}

// Path is a sequence of options that covers the source from left to right.
type Path struct {
	OptionIndexes []int
	// Score is the sum of the options' scores and the log-probability of their words.
	Score float32
}

// Decoder holds the search parameters. It is safe for concurrent use.
type Decoder struct {
	Model *ngram.Model
	// BeamWidth is the number of language model states kept per source position.
	BeamWidth int
	// BeamThreshold is the largest score difference from the best hypothesis that is kept.
	BeamThreshold float32
}

const noIndex = -1

// hypothesis is a translation of a source prefix. Hypotheses refer to each other by index.
type hypothesis struct {
	state    ngram.State
	score    float32
	option   int32
	previous int32
	// alternative is the next best hypothesis with the same position and state.
	alternative int32
}

// search is the working memory of one FindPaths call.
type search struct {
	Decoder
	hypotheses []hypothesis
	// beams[beamOffsets[p]:beamOffsets[p+1]] lists the hypotheses to extend from position p, best first.
	beams       []int32
	beamOffsets []int
	// pending holds the hypotheses of the current position, and minScore their pruning limit.
	pending  []hypothesis
	minScore float32
}

var searchPool = sync.Pool{New: func() any { return new(search) }}

// FindPaths returns up to pathCount paths over the source range [0, length), best first.
// It returns none if options do not cover the range. Time is linear in the number of options.
func (decoder Decoder) FindPaths(options []Option, length, pathCount int) []Path {
	search := searchPool.Get().(*search)
	defer searchPool.Put(search)
	search.reset(decoder)
	for _, optionIndexes := range groupByEnd(options, length)[1:] {
		for _, index := range optionIndexes {
			search.extendBeam(&options[index], index)
		}
		search.closeBeam()
	}
	// No n-gram extends SentenceEnd, so all complete hypotheses recombine into one.
	search.extendBeam(&Option{Start: length, Words: []ngram.WordID{ngram.SentenceEnd}}, noIndex)
	search.closeBeam()
	finalBeam := search.getBeam(length + 1)
	if len(finalBeam) == 0 {
		return nil
	}
	return listPaths(search.hypotheses, finalBeam[0], pathCount)
}

// groupByEnd returns the indexes of the options that end at each position.
func groupByEnd(options []Option, length int) [][]int32 {
	counts := make([]int, length+1)
	for index := range options {
		counts[options[index].End]++
	}
	groups, storage := make([][]int32, length+1), make([]int32, len(options))
	for end, count := range counts {
		groups[end], storage = storage[:0:count], storage[count:]
	}
	for index := range options {
		end := options[index].End
		groups[end] = append(groups[end], int32(index))
	}
	return groups
}

func (search *search) reset(decoder Decoder) {
	search.Decoder = decoder
	search.hypotheses, search.beams = search.hypotheses[:0], search.beams[:0]
	search.beamOffsets = append(search.beamOffsets[:0], 0)
	search.pending = append(search.pending[:0], hypothesis{state: decoder.Model.StartSentence(), option: noIndex, previous: noIndex})
	search.minScore = 0
	search.closeBeam()
}

func (search *search) getBeam(position int) []int32 {
	return search.beams[search.beamOffsets[position]:search.beamOffsets[position+1]]
}

// extendBeam appends option to each hypothesis of the beam at its start.
func (search *search) extendBeam(option *Option, optionIndex int32) {
	for _, previous := range search.getBeam(option.Start) {
		state, score := search.hypotheses[previous].state, search.hypotheses[previous].score+option.Score
		// Words only lower the score, so scoring stops as soon as it is below the limit.
		for index := 0; index < len(option.Words) && score >= search.minScore; index++ {
			var logProbability float32
			logProbability, state = search.Model.ScoreWord(state, option.Words[index])
			score += logProbability
		}
		if score >= search.minScore {
			search.pending = append(search.pending, hypothesis{state: state, score: score, option: optionIndex, previous: previous})
			search.minScore = max(search.minScore, score-search.BeamThreshold)
		}
	}
}

// closeBeam prunes and recombines the pending hypotheses into the beam of the next position.
func (search *search) closeBeam() {
	pending := slices.DeleteFunc(search.pending, func(candidate hypothesis) bool { return candidate.score < search.minScore })
	slices.SortFunc(pending, func(first, second hypothesis) int { return cmp.Compare(second.score, first.score) })
	worst := make([]int32, 0, 16) // The last hypothesis in each state's list of alternatives.
	for _, candidate := range pending {
		index := int32(len(search.hypotheses))
		slot := slices.IndexFunc(worst, func(kept int32) bool { return search.hypotheses[kept].state == candidate.state })
		switch {
		case slot >= 0:
			search.hypotheses[worst[slot]].alternative, worst[slot] = index, index
		case len(worst) < search.BeamWidth:
			search.beams, worst = append(search.beams, index), append(worst, index)
		default:
			continue
		}
		candidate.alternative = noIndex
		search.hypotheses = append(search.hypotheses, candidate)
	}
	search.beamOffsets = append(search.beamOffsets, len(search.beams))
	search.pending, search.minScore = pending[:0], -math.MaxFloat32
}
