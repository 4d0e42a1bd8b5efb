package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/apitest"
	"mitthu/server/internal/indic"
)

// fakeServices echoes its arguments, or returns err.
type fakeServices struct {
	err error
	// onTranslate runs first, if it is set.
	onTranslate func(ctx context.Context)
}

func (f fakeServices) Translate(ctx context.Context, text string, from indic.Language) (string, error) {
	if f.onTranslate != nil {
		f.onTranslate(ctx)
	}
	return string(from) + ":" + text, f.err
}

func (f fakeServices) ListAlternatives(word string, language indic.Language, maxCount int) []string {
	if word == "unknown" {
		return nil
	}
	return []string{fmt.Sprintf("%s:%s:%d", language, word, maxCount)}
}

func (f fakeServices) Transcribe(_ context.Context, recording []byte, language indic.Language) (string, error) {
	return fmt.Sprintf("%s:%d bytes", language, len(recording)), f.err
}

// startApp serves on loopback, because app.Test bypasses the handling of oversized requests.
func startApp(t *testing.T, services fakeServices, options Options) apitest.Client {
	t.Helper()
	options.Logger = slog.New(slog.DiscardHandler)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	result := make(chan error)
	go func() {
		result <- Serve(t.Context(), listener, Services{Translator: services, Speller: services, Transcriber: services}, options)
	}()
	t.Cleanup(func() { assert.NoError(t, <-result) })
	return apitest.NewClient("http://" + listener.Addr().String())
}
