package main

import (
	"errors"
	"flag"

	"mitthu/server/internal/spelling/training"
)

// runSpelling trains the spelling model files.
func runSpelling(arguments []string) error {
	flags := flag.NewFlagSet("spelling", flag.ExitOnError)
	englishFile := flags.String("english", "", "JSON `file` of English word counts (required)")
	paths, err := parseDirectories(flags, arguments)
	if err != nil {
		return err
	}
	if *englishFile == "" {
		return errors.New("flag -english is required")
	}
	return training.WriteModels(training.Paths{CorpusDirectory: paths.corpus, DataDirectory: paths.data, EnglishFile: *englishFile})
}
