package builtin

import (
	"strings"
	"unicode/utf8"

	"mitthu/server/internal/decoder"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/ngram"
	"mitthu/server/internal/phrasetable"
	"mitthu/server/internal/vocabulary"
)

const (
	beamWidth     = 6
	beamThreshold = 8
	// A morph whose translations all have at least this phrasetable.InverseCount is also respelled.
	rareInverseCount = 0.45
	spellingCount    = 20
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
var overridePenalties = [...]float32{forcedPriority: 100, glossaryPriority: 1000}

// lattice holds the candidate translations of the morph ranges of one sentence.
type lattice struct {
	*direction
	sentence *sourceSentence
	// options and candidates are parallel.
	options    []decoder.Option
	candidates []candidate
}

// candidate is the part of a translation option that the decoder does not need.
type candidate struct {
	features Vector
	priority priority
	// words holds the output. If it is nil, the output is the vocabulary's spelling of the option.
	words []string
}

func (direction *direction) buildLattice(sentence *sourceSentence) *lattice {
	lattice := &lattice{direction: direction, sentence: sentence}
	var pairs []phrasetable.Pair
	for start := range sentence.ids {
		pairs = direction.source.Phrases.AppendPairs(pairs[:0], sentence.ids[start:])
		isRare := true
		for index := range pairs {
			pair := &pairs[index]
			var phrase candidate
			copy(phrase.features[:], pair.Scores[:])
			lattice.addCandidate(start, start+len(pair.Source), pair.Target, phrase)
			isRare = isRare && (len(pair.Source) > 1 || pair.Scores[phrasetable.InverseCount] >= rareInverseCount)
		}
		if isRare {
			lattice.addRareMorph(start)
		}
	}
	lattice.addGlossaryCandidates()
	return lattice
}

func (lattice *lattice) addRareMorph(start int) {
	sentence := lattice.sentence
	morph := sentence.morphs[start]
	if vocabulary.IsPlaceholder(morph.ID) {
		lattice.addCandidate(start, start+1, sentence.ids[start:start+1], candidate{})
		return
	}
	lattice.addCognates(start, start+1, indic.FoldWord(morph.Text))
	// The ending of a rare word may only look like a case suffix.
	if end := sentence.morphOffsets[morph.WordIndex+1]; end > start+1 {
		lattice.addCognates(start, end, sentence.foldedWords[morph.WordIndex])
	}
}

// addCognates adds the best respelling of word, and the other respellings that are target words.
func (lattice *lattice) addCognates(start, end int, word string) {
	spellings := lattice.source.Cognates.ListSpellings(word, spellingCount)
	if len(spellings) == 0 {
		words := []string{indic.Transliterate(word, lattice.from.Other())}
		lattice.addCandidate(start, end, []vocabulary.ID{ngram.Unknown}, candidate{features: Vector{cognateFeature: 1}, words: words})
	}
	for rank, spelling := range spellings {
		cognate := candidate{features: Vector{cognateFeature: 1, cognateProbabilityFeature: spelling.LogProbability}}
		id := lattice.target.Vocabulary.FindID(spelling.Text)
		if id == ngram.Unknown {
			cognate.words = []string{spelling.Text}
		}
		if id != ngram.Unknown || rank == 0 {
			lattice.addCandidate(start, end, []vocabulary.ID{id}, cognate)
		}
	}
}

func (lattice *lattice) addGlossaryCandidates() {
	for _, match := range lattice.sentence.glossaryMatches {
		start, end := lattice.sentence.morphOffsets[match.Start], lattice.sentence.morphOffsets[match.End]
		if match.Suffix != "" {
			end--
		}
		ids := vocabulary.ListIDs(lattice.target.Vocabulary.EncodeText(match.Entry.TargetTerm))
		lattice.addCandidate(start, end, ids, candidate{priority: glossaryPriority, words: strings.Fields(match.Entry.TargetTerm)})
	}
}

// addCandidate adds a translation of the morph range [start, end), and sets its length features.
func (lattice *lattice) addCandidate(start, end int, targetIDs []vocabulary.ID, added candidate) {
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
	lattice.options = append(lattice.options, decoder.Option{Start: start, End: end, Words: targetIDs})
	lattice.candidates = append(lattice.candidates, added)
}

// countCharacters relies on all Devanagari and Gujarati characters having the same encoded size.
func countCharacters(word string) float32 {
	return float32(len(word) / utf8.RuneLen('क'))
}

// findPaths scores the options with weights and returns the pathCount best paths.
func (lattice *lattice) findPaths(weights *Vector, pathCount int) []decoder.Path {
	priorities := make([]priority, len(lattice.sentence.ids))
	for index, option := range lattice.options {
		for position := option.Start; position < option.End; position++ {
			priorities[position] = max(priorities[position], lattice.candidates[index].priority)
		}
	}
	for index := range lattice.options {
		option, candidate := &lattice.options[index], &lattice.candidates[index]
		option.Score = weights.ComputeDotProduct(&candidate.features)
		for _, required := range priorities[option.Start:option.End] {
			if candidate.priority < required {
				option.Score -= overridePenalties[required]
			}
		}
	}
	search := decoder.Decoder{Model: lattice.target.Ngrams, BeamWidth: beamWidth, BeamThreshold: beamThreshold}
	return search.FindPaths(lattice.options, len(lattice.sentence.ids), pathCount)
}
