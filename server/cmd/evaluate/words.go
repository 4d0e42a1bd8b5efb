package main

import (
	"fmt"

	"mitthu/server/internal/evaluation"
)

// runWords prints the exact-match accuracy for each file of word pairs.
func runWords(paths []string) error {
	return printPairScores(paths, func(scores evaluation.Scores) string {
		return fmt.Sprintf("exact match %.1f%%", scores.ExactPercentage)
	})
}
