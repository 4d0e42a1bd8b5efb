// Command server runs the Mitthu HTTP API. docs/configuration.md lists its environment variables.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"
)

// gcPercent is the default of GOGC. The models are most of the heap and never become garbage, so
// Go's default of 100 would double the resident memory under load.
const gcPercent = 35

func main() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(gcPercent)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, os.Environ(), slog.New(slog.NewTextHandler(os.Stderr, nil)), loadBuiltinModels)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}
