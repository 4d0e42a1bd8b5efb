package main

import (
	"context"
	"errors"
	"fmt"
	"path/filepath"

	"mitthu/server/internal/builtin"
	"mitthu/server/internal/corpus"
	"mitthu/server/internal/evaluation"
	"mitthu/server/internal/indic"
)

// printPairScores scores the built-in model on each pair file, and prints one line per direction.
func printPairScores(paths []string, formatScores func(evaluation.Scores) string) error {
	if len(paths) == 0 {
		return errors.New("expected the paths of files of hindi<TAB>gujarati rows")
	}
	translator, err := builtin.LoadTranslator()
	if err != nil {
		return err
	}
	for _, path := range paths {
		pairs, err := corpus.ReadPairs(path)
		if err != nil {
			return err
		}
		if len(pairs) == 0 {
			return fmt.Errorf("%s has no rows", path)
		}
		for _, from := range indic.Languages {
			scores, err := evaluation.ScorePairs(context.Background(), translator, pairs, from)
			if err != nil {
				return err
			}
			fmt.Printf("%s\t%s→%s\t%s\n", filepath.Base(path), from, from.Other(), formatScores(scores))
		}
	}
	return nil
}
