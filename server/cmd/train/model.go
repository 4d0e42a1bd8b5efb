package main

import (
	"flag"

	"github.com/schollz/progressbar/v3"

	"mitthu/server/internal/grammar"
	"mitthu/server/internal/training"
)

// runModel trains the statistics files.
func runModel(arguments []string) error {
	paths, err := parseDirectories(flag.NewFlagSet("model", flag.ExitOnError), arguments)
	if err != nil {
		return err
	}
	progress := progressbar.Default(training.StageCount+1, "Reading the corpus")
	data, err := training.ReadCorpus(paths.corpus, paths.data)
	if err != nil {
		return err
	}
	rules, err := grammar.Load()
	if err != nil {
		return err
	}
	model := training.TrainModel(data, rules.IsNegation, func(stageName string) {
		progress.Describe(stageName)
		_ = progress.Add(1) // A display error does not affect training.
	})
	if err := model.Write(paths.model); err != nil {
		return err
	}
	return progress.Finish()
}
