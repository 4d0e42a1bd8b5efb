package training

import (
	"slices"

	"mitthu/server/internal/vocabulary"
)

// overlapOrder is the length of the character n-grams by which phrases are compared.
const overlapOrder = 4

// listCharacterNgrams returns one n-gram for each character of phrase and one for its end, sorted.
// An n-gram packs the low byte of each character, which is unique within a script.
func (side *side) listCharacterNgrams(phrase []vocabulary.ID) []uint64 {
	const mask = 1<<(8*overlapOrder) - 1
	var ngrams []uint64
	var window uint64
	for _, id := range phrase {
		for _, character := range side.characters[id] {
			window = (window<<8 | uint64(byte(character))) & mask
			ngrams = append(ngrams, window)
		}
	}
	ngrams = append(ngrams, window<<8&mask)
	slices.Sort(ngrams)
	return ngrams
}

// countOverlap returns the size of the intersection of two sorted multisets.
func countOverlap(first, second []uint64) float32 {
	var count float32
	for len(first) > 0 && len(second) > 0 {
		switch {
		case first[0] < second[0]:
			first = first[1:]
		case first[0] > second[0]:
			second = second[1:]
		default:
			first, second = first[1:], second[1:]
			count++
		}
	}
	return count
}
