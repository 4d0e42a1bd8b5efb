package main

import (
	"errors"
	"flag"
	"path/filepath"
)

// directories holds the locations that every subcommand needs.
type directories struct {
	corpus, data, model string
}

// parseDirectories adds the directory flags to flags and parses arguments.
func parseDirectories(flags *flag.FlagSet, arguments []string) (directories, error) {
	corpusDirectory := flags.String("corpus", "", "corpus `directory` (required)")
	dataDirectory := flags.String("data", "data", "the server's data `directory`")
	if err := flags.Parse(arguments); err != nil {
		return directories{}, err
	}
	if *corpusDirectory == "" {
		return directories{}, errors.New("flag -corpus is required")
	}
	return directories{corpus: *corpusDirectory, data: *dataDirectory, model: filepath.Join(*dataDirectory, "model")}, nil
}
