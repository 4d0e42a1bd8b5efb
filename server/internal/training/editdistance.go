package training

import (
	"mitthu/server/internal/indic"
)

// maxComparedLength is the number of leading characters of a word that are compared.
const maxComparedLength = 20

// editCosts[i][j] is the cost of editing the first i source characters into the first j target characters.
type editCosts [maxComparedLength + 1][maxComparedLength + 1]uint8

// Consonants identify a cognate, so editing one costs more than editing a vowel or a mark.
const (
	consonantCost = 4
	vowelCost     = 2
)

func getInsertionCost(character rune) uint8 {
	if indic.IsConsonant(character) {
		return consonantCost
	}
	return vowelCost
}

func getSubstitutionCost(source, target rune) uint8 {
	switch sourceCost := getInsertionCost(source); {
	case source == target:
		return 0
	case sourceCost == getInsertionCost(target):
		return sourceCost
	}
	return consonantCost + 1
}

// listComparedCharacters returns the characters of word, folded and in Devanagari.
func listComparedCharacters(word string) []rune {
	characters := []rune(indic.Transliterate(indic.FoldWord(word), indic.Hindi))
	return characters[:min(len(characters), maxComparedLength)]
}

func computeEditCosts(source, target []rune) (costs editCosts) {
	for column, character := range target {
		costs[0][column+1] = costs[0][column] + getInsertionCost(character)
	}
	for row, sourceCharacter := range source {
		deletionCost := getInsertionCost(sourceCharacter)
		costs[row+1][0] = costs[row][0] + deletionCost
		for column, targetCharacter := range target {
			costs[row+1][column+1] = min(
				costs[row][column]+getSubstitutionCost(sourceCharacter, targetCharacter),
				costs[row][column+1]+deletionCost,
				costs[row+1][column]+getInsertionCost(targetCharacter))
		}
	}
	return costs
}

// computeSimilarity returns 1 for equal words and 0 for unrelated or empty ones.
func computeSimilarity(source, target []rune) float32 {
	if len(source) == 0 || len(target) == 0 {
		return 0
	}
	costs := computeEditCosts(source, target)
	maxCost := max(costs[len(source)][0], costs[0][len(target)])
	return max(0, 1-float32(costs[len(source)][len(target)])/float32(maxCost))
}

// alignCharacters returns offsets such that source[i] corresponds to target[offsets[i]:offsets[i+1]].
// An inserted character belongs to the source character before it, or else to the first.
func alignCharacters(source, target []rune) []int {
	costs := computeEditCosts(source, target)
	offsets := make([]int, len(source)+1)
	column := len(target)
	for row := len(source); row > 0; row-- {
		offsets[row] = column
		for column > 0 && costs[row][column] == costs[row][column-1]+getInsertionCost(target[column-1]) {
			column--
		}
		if costs[row][column] != costs[row-1][column]+getInsertionCost(source[row-1]) {
			column--
		}
	}
	return offsets
}
