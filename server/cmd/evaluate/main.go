// Command evaluate measures the quality of the models.
package main

import (
	"fmt"
	"os"

	"mitthu/server/internal/subcommand"
)

var subcommands = subcommand.Table{
	"chrf":      runChrF,
	"speech":    runSpeech,
	"spelling":  runSpelling,
	"translate": runTranslate,
	"words":     runWords,
}

func main() {
	if err := subcommands.Run(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "evaluate:", err)
		os.Exit(1)
	}
}
