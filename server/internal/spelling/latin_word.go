package spelling

import (
	"strings"

	"mitthu/server/internal/decoder"
	"mitthu/server/internal/vocabulary"
)

// MaxGraphoneLength is the largest number of Latin letters in one of Model.Graphones.
const MaxGraphoneLength = 5

var (
	// minIrregularStemLength is the number of letters that an irregular word needs to match the
	// start of a longer word, as in "officema".
	minIrregularStemLength = 4

	latinCandidateCount         = 6
	latinCostMargin     float32 = 7

	// A word that the index lacks costs unknownWordCost plus its weighted graphone n-gram cost.
	unknownWordCost       float32 = 4
	graphoneWeight        float32 = 1
	graphoneBeamWidth             = 4
	graphoneBeamThreshold float32 = 6
)

// normalizeLatin returns word in lowercase, with plain apostrophes, and with each run of three
// or more equal letters ("haaaan") reduced to one.
func normalizeLatin(word string) string {
	remainder := strings.ReplaceAll(strings.ToLower(word), "’", "'")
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

func getMaxRomanizationCost(latin string) float32 {
	const baseCost, letterCost = 7, 1
	return float32(baseCost + letterCost*len(latin))
}

// getPosition returns the lattice position after letterCount Latin letters. Each letter has two
// positions, so that a vowel sign follows exactly the graphones that expect one.
func getPosition(letterCount int, isBeforeVowelSign bool) int {
	if isBeforeVowelSign {
		return 2*letterCount - 1
	}
	return 2 * letterCount
}

// listGraphoneOptions returns an option for each graphone that matches a part of latin.
func (model *languageModel) listGraphoneOptions(latin string) []decoder.Option {
	const usualOptionsPerLetter = 24
	options := make([]decoder.Option, 0, usualOptionsPerLetter*len(latin))
	for start := range len(latin) {
		for end := min(start+MaxGraphoneLength, len(latin)); end > start; end-- {
			ids := model.graphoneIDs[latin[start:end]]
			for index, id := range ids {
				graphone := &model.Graphones[id]
				startPosition := getPosition(start, StartsWithVowelSign(graphone.Native))
				if startPosition >= 0 && (graphone.Follower == BeforeEnd) == (end == len(latin)) {
					endPosition := getPosition(end, graphone.Follower == BeforeVowelSign)
					options = append(options, decoder.Option{Start: startPosition, End: endPosition, Words: ids[index : index+1]})
				}
			}
		}
	}
	return options
}

// buildRomanizationLattice returns the edits of the irregular words that latin starts with, and
// those of its graphone options.
func (model *languageModel) buildRomanizationLattice(latin string, options []decoder.Option) editLattice {
	lattice := make(editLattice, getPosition(len(latin), false)+1)
	for end := len(latin); end >= min(minIrregularStemLength, len(latin)); end-- {
		for _, id := range model.irregularWordIDs[latin[:end]] {
			word := &model.IrregularWords[id]
			lattice[0] = append(lattice[0], edit{getPosition(end, false), word.Native, word.Cost})
		}
	}
	for _, option := range options {
		graphone := &model.Graphones[option.Words[0]]
		lattice[option.Start] = append(lattice[option.Start], edit{option.End, graphone.Native, graphone.Cost})
	}
	return lattice
}

// findKnownWords returns the words of the index that latin may stand for, in order of cost.
func (model *languageModel) findKnownWords(latin string, maxCount int, maxCostMargin float32) []candidate {
	lattice := model.buildRomanizationLattice(latin, model.listGraphoneOptions(latin))
	return model.Words.findCandidates(lattice, searchLimits{maxCount, getMaxRomanizationCost(latin), maxCostMargin})
}

// spellUnknownWord returns the likeliest native spelling of latin, regardless of the index.
func (model *languageModel) spellUnknownWord(latin string) (word candidate, isFound bool) {
	options := model.listGraphoneOptions(latin)
	search := decoder.Decoder{Model: model.GraphoneNgrams, BeamWidth: graphoneBeamWidth, BeamThreshold: graphoneBeamThreshold}
	paths := search.FindPaths(options, getPosition(len(latin), false), 1)
	if len(paths) == 0 {
		return candidate{}, false
	}
	var text strings.Builder
	for _, index := range paths[0].OptionIndexes {
		text.WriteString(model.Graphones[options[index].Words[0]].Native)
	}
	return candidate{key: vocabulary.MakeKey(text.String()), cost: unknownWordCost - graphoneWeight*paths[0].Score}, true
}
