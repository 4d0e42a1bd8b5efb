// Command train builds the embedded model files. See docs/training.md.
package main

import (
	"fmt"
	"os"

	"mitthu/server/internal/subcommand"
)

var subcommands = subcommand.Table{
	"model":     runModel,
	"selection": runSelection,
	"spelling":  runSpelling,
	"weights":   runWeights,
}

func main() {
	if err := subcommands.Run(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "train:", err)
		os.Exit(1)
	}
}
