package main

import (
	"context"
	"log/slog"
	"regexp"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/apitest"
	"mitthu/server/internal/audiotest"
	"mitthu/server/internal/config"
	"mitthu/server/internal/glossary"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/modeltest"
)

const (
	builtinOutput = "પાણી"
	chatOutput    = "જળ"
	apiKey        = "sk-test-key"
)

var (
	translateRequest     = apitest.NewTranslateRequest("पानी", "hi")
	listenAddressPattern = regexp.MustCompile(`msg=listening address=(\S+)`)
)

// fakeModel replaces the built-in models in tests of everything around them.
type fakeModel struct{}

func (fakeModel) Translate(context.Context, string, indic.Language, *glossary.Index) (string, error) {
	return builtinOutput, nil
}

func (fakeModel) ListAlternatives(string, indic.Language, int) []string { return nil }

func (fakeModel) ConvertRomanized(text string, _ indic.Language) (string, error) { return text, nil }

func loadFakeModels() (builtinModels, error) {
	return builtinModels{translator: fakeModel{}, speller: fakeModel{}}, nil
}

// logBuffer is a concurrency-safe io.Writer.
type logBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}

type testServer struct {
	apitest.Client
	address string
	logs    *logBuffer
	// shutDown has the effect of SIGTERM, and returns the result of runServer.
	shutDown func() error
}

func newEnvironment(database config.Database, variables ...string) []string {
	defaults := []string{"LISTEN_ADDRESS=127.0.0.1:0", "DATABASE_URL=" + string(database.URL), "DATABASE_SCHEMA=" + database.Schema}
	return append(defaults, variables...)
}

func startServer(t testing.TB, database config.Database, loadModels func() (builtinModels, error), variables ...string) testServer {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	t.Cleanup(cancel)
	logs, result := &logBuffer{}, make(chan error, 1)
	go func() {
		result <- runServer(ctx, newEnvironment(database, variables...), slog.New(slog.NewTextHandler(logs, nil)), loadModels)
	}()

	for !listenAddressPattern.MatchString(logs.String()) {
		select {
		case err := <-result:
			require.FailNow(t, "the server exited at startup", err)
		case <-time.After(5 * time.Millisecond):
		}
	}
	shutDown := sync.OnceValue(func() error {
		cancel()
		return <-result
	})
	t.Cleanup(func() { assert.NoError(t, shutDown()) })

	address := listenAddressPattern.FindStringSubmatch(logs.String())[1]
	return testServer{Client: apitest.NewClient("http://" + address), address: address, logs: logs, shutDown: shutDown}
}

// listModelVariables configures server as the model whose variables start with prefix.
func listModelVariables(prefix string, server *modeltest.OpenAIServer) []string {
	return []string{prefix + "_BASE_URL=" + server.BaseURL, prefix + "_MODEL=" + strings.ToLower(prefix), prefix + "_API_KEY=" + apiKey}
}

func startChatServer(t testing.TB) *modeltest.OpenAIServer {
	return modeltest.StartOpenAIServer(t, modeltest.ReplyWithCompletion(chatOutput, "stop"))
}

func startTranscriptionServer(t testing.TB) *modeltest.OpenAIServer {
	return modeltest.StartOpenAIServer(t, modeltest.ReplyWithBody(200, `{"text": "पानी"}`))
}

func newTranscribeRequest(t testing.TB, signal audiotest.Signal, language string) apitest.Request {
	return apitest.NewTranscribeRequest(audiotest.GenerateRecording(t, signal, time.Second, audiotest.M4A), language)
}
