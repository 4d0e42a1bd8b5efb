package training

import (
	"math"

	"mitthu/server/internal/vocabulary"
)

// nullWord stands for the missing source of an unlinked target morph.
const nullWord vocabulary.ID = math.MaxUint32

// lexicalTable estimates p(target morph | source morph) from the links of a bitext.
type lexicalTable struct {
	linkCounts   map[[2]vocabulary.ID]float32
	sourceCounts map[vocabulary.ID]float32
}

func newLexicalTable(text *bitext) *lexicalTable {
	table := &lexicalTable{linkCounts: map[[2]vocabulary.ID]float32{}, sourceCounts: map[vocabulary.ID]float32{}}
	for _, sentence := range text.sentences {
		addLink := func(source, target vocabulary.ID) {
			table.linkCounts[[2]vocabulary.ID{source, target}] += sentence.rule.translationWeight
			table.sourceCounts[source] += sentence.rule.translationWeight
		}
		for _, link := range sentence.links {
			addLink(sentence.source[link.source], sentence.target[link.target])
		}
		sourceProjections, targetProjections := sentence.projectLinks()
		for position, projection := range sourceProjections {
			if projection.isEmpty() {
				addLink(sentence.source[position], nullWord)
			}
		}
		for position, projection := range targetProjections {
			if projection.isEmpty() {
				addLink(nullWord, sentence.target[position])
			}
		}
	}
	return table
}

// computeProbability multiplies, over the target morphs, the probability given the best source morph.
func (table *lexicalTable) computeProbability(source, target []vocabulary.ID) float32 {
	const minProbability = 1e-5
	product := float32(1)
	for _, targetID := range target {
		best := max(minProbability, table.getProbability(nullWord, targetID))
		for _, sourceID := range source {
			best = max(best, table.getProbability(sourceID, targetID))
		}
		product *= best
	}
	return product
}

func (table *lexicalTable) getProbability(source, target vocabulary.ID) float32 {
	return table.linkCounts[[2]vocabulary.ID{source, target}] / (table.sourceCounts[source] + 1)
}
