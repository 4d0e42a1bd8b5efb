package builtin

import (
	"slices"

	"mitthu/server/internal/cognate"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/ngram"
	"mitthu/server/internal/phrasetable"
	"mitthu/server/internal/vocabulary"
)

const (
	// A morph whose translations all have at least this phrasetable.InverseCount is also respelled.
	rareInverseCount = 0.45
	spellingCount    = 8
)

// addStatisticalCandidates adds phrase pairs and cognates. Every morph gets a candidate of its own,
// so the lattice always has a path.
func (lattice *lattice) addStatisticalCandidates() {
	lattice.optionOffsets = append(lattice.optionOffsets, 0)
	for start := range lattice.sentence.ids {
		lattice.pairBuffer = lattice.source.Phrases.AppendPairs(lattice.pairBuffer[:0], lattice.sentence.ids[start:])
		isRare := true
		for index := range lattice.pairBuffer {
			pair := &lattice.pairBuffer[index]
			var phrase candidate
			copy(phrase.features[:], pair.Scores[:])
			lattice.addCandidate(start, start+len(pair.Source), pair.Target, &phrase)
			isRare = isRare && (len(pair.Source) > 1 || pair.Scores[phrasetable.InverseCount] >= rareInverseCount)
		}
		if isRare {
			lattice.addRareMorph(start)
		}
		lattice.optionOffsets = append(lattice.optionOffsets, len(lattice.options))
	}
}

func (lattice *lattice) addRareMorph(start int) {
	sentence := lattice.sentence
	morph := sentence.morphs[start]
	if vocabulary.IsPlaceholder(morph.ID) {
		lattice.addCandidate(start, start+1, sentence.ids[start:start+1], &candidate{})
		return
	}
	lattice.addCognates(start, start+1, indic.FoldWord(morph.Text), cognateFeature)
	// The ending of a rare word may only look like a case suffix.
	if end := sentence.morphOffsets[morph.WordIndex+1]; end > start+1 {
		feature := unsplitCognateFeature
		if slices.Contains(nameEndings, sentence.morphs[start+1].Text) {
			feature = cognateFeature
		}
		lattice.addCognates(start, end, sentence.foldedWords[morph.WordIndex], feature)
	}
}

// addCognates adds the best respelling of word, and the other respellings that are target words.
func (lattice *lattice) addCognates(start, end int, word string, feature int) {
	spellings := lattice.source.Cognates.ListSpellings(word, spellingCount)
	if len(spellings) == 0 {
		spellings = []cognate.Spelling{{Text: indic.Transliterate(word, lattice.from.Other())}}
	}
	for rank, spelling := range spellings {
		respelled := candidate{features: Vector{cognateProbabilityFeature: spelling.LogProbability}}
		respelled.features[feature] = 1
		id := lattice.target.Vocabulary.FindID(spelling.Text)
		if id == ngram.Unknown {
			respelled.words = []string{spelling.Text}
		}
		if id != ngram.Unknown || rank == 0 {
			lattice.addCandidate(start, end, []vocabulary.ID{id}, &respelled)
		}
	}
}
