package main

import (
	"context"
	"flag"
	"fmt"
	"io"
	"os"

	"mitthu/server/internal/builtin"
	"mitthu/server/internal/indic"
)

// runTranslate translates standard input to standard output with the built-in model.
func runTranslate(arguments []string) error {
	flags := flag.NewFlagSet("translate", flag.ExitOnError)
	from := flags.String("from", string(indic.Hindi), "source `language`: hi or gu")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	translator, err := builtin.LoadTranslator()
	if err != nil {
		return err
	}
	text, err := io.ReadAll(os.Stdin)
	if err != nil {
		return err
	}
	output, err := translator.Translate(context.Background(), string(text), indic.Language(*from), nil)
	if err != nil {
		return err
	}
	_, err = fmt.Print(output)
	return err
}
