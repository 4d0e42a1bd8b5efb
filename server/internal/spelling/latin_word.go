package spelling

import (
	"iter"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"mitthu/server/internal/decoder"
	"mitthu/server/internal/ngram"
	"mitthu/server/internal/vocabulary"
)

// MaxGraphoneLength is the largest number of Latin letters in one of Model.Graphones.
const MaxGraphoneLength = 5

const (
	// usualMatchCount is the capacity to allocate for the graphones of one lattice position.
	usualMatchCount = 12
	// minIrregularStemLength is the number of letters that an irregular word needs to match the
	// start of a longer word, as in "officema".
	minIrregularStemLength = 4

	// graphoneCostWeight is above 1 because a graphone's cost ignores the rest of the word, and so
	// underrates how unlikely an unusual romanization is.
	graphoneCostWeight  = 1.15
	latinCandidateCount = 6
	maxLatinEditCost    = 7
	latinCostMargin     = 7

	// A word with a candidate below this cost needs no search for a spelling outside the index.
	maxCommonWordCost = 14
	// A word that the index lacks costs unknownWordCost plus its graphone n-gram cost.
	unknownWordCost       = 4
	graphoneBeamWidth     = 4
	graphoneBeamThreshold = 6
)

// normalizeLatin returns word in lowercase, without diacritics, with plain apostrophes, and with
// each run of three or more equal letters ("haaaan") reduced to one.
func normalizeLatin(word string) string {
	remainder := strings.Map(simplifyCharacter, norm.NFD.String(word))
	normalized := make([]byte, 0, len(remainder))
	for remainder != "" {
		runLength := 1
		for runLength < len(remainder) && remainder[runLength] == remainder[0] {
			runLength++
		}
		normalized = append(normalized, remainder[0])
		if runLength == 2 {
			normalized = append(normalized, remainder[0])
		}
		remainder = remainder[runLength:]
	}
	return string(normalized)
}

func simplifyCharacter(character rune) rune {
	switch {
	case character == '’':
		return '\''
	case unicode.IsMark(character):
		return -1
	}
	return unicode.ToLower(character)
}

// getPosition returns the lattice position after letterCount Latin letters. Each letter has two
// positions, so that a vowel sign follows exactly the graphones that expect one.
func getPosition(letterCount int, isBeforeVowelSign bool) int {
	if isBeforeVowelSign {
		return 2*letterCount - 1
	}
	return 2 * letterCount
}

// graphoneMatch is a graphone between two lattice positions.
type graphoneMatch struct {
	id         ngram.WordID
	start, end int
}

// matchGraphones yields each graphone that matches a part of latin.
func (model *loadedModel) matchGraphones(latin string) iter.Seq[graphoneMatch] {
	return func(yield func(graphoneMatch) bool) {
		for start := range len(latin) {
			for end := min(start+MaxGraphoneLength, len(latin)); end > start; end-- {
				for _, id := range model.graphoneIDs[latin[start:end]] {
					graphone := &model.Graphones[id]
					if (graphone.Follower == BeforeEnd) != (end == len(latin)) {
						continue
					}
					match := graphoneMatch{id, getPosition(start, StartsWithVowelSign(graphone.Native)), getPosition(end, graphone.Follower == BeforeVowelSign)}
					if match.start >= 0 && !yield(match) {
						return
					}
				}
			}
		}
	}
}

// buildRomanizationLattice returns the edits of the irregular words that latin starts with, and
// those of its graphones.
func (model *loadedModel) buildRomanizationLattice(latin string) editLattice {
	lattice := make(editLattice, getPosition(len(latin), false)+1)
	for position := range lattice {
		lattice[position] = make([]edit, 0, usualMatchCount)
	}
	for end := len(latin); end >= min(minIrregularStemLength, len(latin)); end-- {
		for _, id := range model.irregularWordIDs[latin[:end]] {
			word := &model.IrregularWords[id]
			lattice[0] = append(lattice[0], edit{getPosition(end, false), word.Native, word.Cost})
		}
	}
	for match := range model.matchGraphones(latin) {
		graphone := &model.Graphones[match.id]
		lattice[match.start] = append(lattice[match.start], edit{match.end, graphone.Native, graphoneCostWeight * graphone.Cost})
	}
	return lattice
}

// listLatinCandidates returns the words that latin may stand for, in order of cost.
func (model *loadedModel) listLatinCandidates(latin string) []candidate {
	candidates := model.findKnownWords(latin, latinCandidateCount)
	if getMinCost(candidates) > maxCommonWordCost && len(latin) <= maxWordLength {
		if word, isFound := model.spellUnknownWord(latin); isFound {
			candidates = insertCandidate(candidates, word)
		}
	}
	return candidates
}

// findKnownWords returns the words of the index that latin may stand for, in order of cost.
func (model *loadedModel) findKnownWords(latin string, maxCount int) []candidate {
	if len(latin) > maxWordLength {
		return nil
	}
	lattice := model.buildRomanizationLattice(latin)
	return model.Words.findCandidates(lattice, searchLimits{maxCount, maxLatinEditCost, latinCostMargin})
}

// spellUnknownWord returns the likeliest native spelling of latin, regardless of the index.
func (model *loadedModel) spellUnknownWord(latin string) (word candidate, isFound bool) {
	options := make([]decoder.Option, 0, usualMatchCount*getPosition(len(latin), false))
	for match := range model.matchGraphones(latin) {
		options = append(options, decoder.Option{Start: match.start, End: match.end, Words: []ngram.WordID{match.id}})
	}
	search := decoder.Decoder{Model: model.GraphoneNgrams, BeamWidth: graphoneBeamWidth, BeamThreshold: graphoneBeamThreshold}
	paths := search.FindPaths(options, getPosition(len(latin), false), 1)
	if len(paths) == 0 {
		return candidate{}, false
	}
	var text strings.Builder
	for _, index := range paths[0].OptionIndexes {
		text.WriteString(model.Graphones[options[index].Words[0]].Native)
	}
	return candidate{key: vocabulary.MakeKey(text.String()), cost: unknownWordCost - paths[0].Score}, true
}
