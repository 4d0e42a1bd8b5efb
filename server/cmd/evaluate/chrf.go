package main

import (
	"fmt"

	"mitthu/server/internal/evaluation"
)

// runChrF prints chrF++ for each file of sentence pairs.
func runChrF(paths []string) error {
	return printPairScores(paths, func(scores evaluation.Scores) string {
		return fmt.Sprintf("chrF++ %.2f\tlength ratio %.3f", scores.ChrF, scores.LengthRatio)
	})
}
