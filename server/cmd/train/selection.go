package main

import (
	"flag"
	"os"
	"path/filepath"

	"mitthu/server/internal/grammar"
	"mitthu/server/internal/training"
)

// runSelection trains the grammar's selection model. It needs no public corpus.
func runSelection(arguments []string) error {
	flags := flag.NewFlagSet("selection", flag.ExitOnError)
	dataDirectory := flags.String("data", "data", "the server's data `directory`")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	rules, err := grammar.Load()
	if err != nil {
		return err
	}
	weights, err := training.TrainSelection(*dataDirectory, rules)
	if err != nil {
		return err
	}
	file, err := weights.Encode()
	if err != nil {
		return err
	}
	return os.WriteFile(filepath.Join(*dataDirectory, grammar.SelectionFile), file, 0o644)
}
