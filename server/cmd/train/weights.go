package main

import (
	"flag"
	"os"
	"path/filepath"

	"github.com/schollz/progressbar/v3"

	"mitthu/server/internal/builtin"
	"mitthu/server/internal/corpus"
	"mitthu/server/internal/training"
)

// runWeights tunes the weights file, starting from its current values.
func runWeights(arguments []string) error {
	flags := flag.NewFlagSet("weights", flag.ExitOnError)
	iterationCount := flags.Int("iterations", 6, "number of decoding passes")
	paths, err := parseDirectories(flags, arguments)
	if err != nil {
		return err
	}
	sets, err := readTuningSets(paths)
	if err != nil {
		return err
	}
	translator, err := builtin.ReadTranslator(os.DirFS(paths.model))
	if err != nil {
		return err
	}
	weights, err := builtin.ReadWeights(os.DirFS(paths.model))
	if err != nil {
		return err
	}
	progress := progressbar.Default(int64(*iterationCount*len(weights)), "Tuning weights")
	training.TuneWeights(translator, weights, sets, *iterationCount, func() {
		_ = progress.Add(1) // A display error does not affect tuning.
	})
	return weights.Write(paths.model)
}

func readTuningSets(paths directories) ([][]corpus.Pair, error) {
	var sets [][]corpus.Pair
	for _, path := range []string{
		filepath.Join(paths.corpus, "evaluation", "flores200-dev.tsv"),
		filepath.Join(paths.corpus, "evaluation", "in22-conv-dev.tsv"),
		filepath.Join(paths.data, training.EverydayEvaluationFile),
	} {
		pairs, err := corpus.ReadPairs(path)
		if err != nil {
			return nil, err
		}
		sets = append(sets, pairs)
	}
	return sets, nil
}
