package evaluation

import (
	"mitthu/server/internal/indic"
	"mitthu/server/internal/spelling"
)

// RomanizedScores describes the conversion of romanized sentences.
type RomanizedScores struct {
	// CorrectWords counts the native words of the references that the output has, in order. It
	// ignores nukta and chandrabindu. Every word of a refused row is wrong.
	CorrectWords Ratio
	CorrectRows  Ratio
	RefusedRows  Ratio
}

// ScoreRomanized takes rows of a native reference and its romanization.
func ScoreRomanized(speller *spelling.Speller, rows [][]string, language indic.Language) RomanizedScores {
	var scores RomanizedScores
	for _, row := range rows {
		output, err := speller.ConvertRomanized(row[1], language)
		expected := indic.ListWords(indic.FoldWord(row[0]), language)
		matchCount := countCommonWords(expected, indic.ListWords(indic.FoldWord(output), language))
		scores.CorrectWords.SuccessCount += matchCount
		scores.CorrectWords.CaseCount += len(expected)
		scores.CorrectRows.addCase(matchCount == len(expected))
		scores.RefusedRows.addCase(err != nil)
	}
	return scores
}

// ScoreRefusals returns how many of texts are refused as input in language.
func ScoreRefusals(speller *spelling.Speller, texts []string, language indic.Language) Ratio {
	var refused Ratio
	for _, text := range texts {
		_, err := speller.ConvertRomanized(text, language)
		refused.addCase(err != nil)
	}
	return refused
}

// countCommonWords returns the length of the longest common subsequence.
func countCommonWords(expected, actual []string) int {
	lengths := make([]int, len(actual)+1)
	for _, expectedWord := range expected {
		nextLengths := make([]int, len(lengths))
		for index, actualWord := range actual {
			nextLengths[index+1] = max(nextLengths[index], lengths[index+1])
			if expectedWord == actualWord {
				nextLengths[index+1] = lengths[index] + 1
			}
		}
		lengths = nextLengths
	}
	return lengths[len(actual)]
}
