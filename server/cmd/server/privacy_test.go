package main

import (
	"context"
	"fmt"
	"io"
	"net"
	"net/http"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/apitest"
	"mitthu/server/internal/audiotest"
	"mitthu/server/internal/glossary"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/modeltest"
	"mitthu/server/internal/postgres/postgrestest"
	"mitthu/server/internal/transcription"
)

const (
	latinMarker   = "ZQXMARKER"
	hindiMarker   = "गोपनीय"
	markerText    = hindiMarker + " संदेश " + latinMarker
	clientAddress = "192.0.2.77"
)

// defectiveTranslator panics with the Hindi text, and echoes the Gujarati text.
type defectiveTranslator struct{}

func (defectiveTranslator) Translate(_ context.Context, text string, from indic.Language, _ *glossary.Index) (string, error) {
	if from == indic.Hindi {
		panic(text)
	}
	return text, nil
}

func loadDefectiveModels() (builtinModels, error) {
	return builtinModels{translator: defectiveTranslator{}, speller: fakeModel{}}, nil
}

func listMarkerRequests(recording []byte) []apitest.Request {
	return []apitest.Request{
		apitest.NewTranslateRequest(markerText, "hi"),
		apitest.NewTranslateRequest("ગુપ્ત સંદેશ "+latinMarker, "gu"),
		apitest.NewTranslateRequest("this is the secret word "+latinMarker, "hi"),
		apitest.NewTranslateRequest(markerText, latinMarker),
		apitest.NewTranslateRequest(strings.Repeat(markerText, 500), "hi"),
		apitest.NewTranslateRequest(strings.Repeat(markerText, 5000), "hi"),
		apitest.NewTranslateRequest(markerText, "hi").WithHeader("Content-Type", "text/"+latinMarker),
		apitest.NewJSONRequest("/translate", `{"text": `+latinMarker),
		apitest.NewJSONRequest("/"+latinMarker+"?q="+latinMarker, "{}"),
		{Method: "GET", Path: "/translate?text=" + latinMarker},
		apitest.NewAlternativesRequest(hindiMarker, "hi", 5),
		apitest.NewAlternativesRequest(strings.Repeat(latinMarker, 10), "hi", 5),
		apitest.NewJSONRequest("/alternatives", `{"max": "`+latinMarker+`"}`),
		apitest.NewTranscribeRequest(recording, "hi"),
		apitest.NewTranscribeRequest(recording, latinMarker),
		apitest.NewTranscribeRequest([]byte(markerText), "hi"),
		apitest.NewTranslateRequest(markerText, "hi"), // The ninth request to the route is rate-limited.
	}
}

var malformedMarkerRequests = []string{
	latinMarker + " /" + latinMarker + " HTTP/1.1\r\n" + latinMarker + "\r\n\r\n",
	"POST /" + latinMarker + " HTTP/1.1\r\nHost: a\r\nContent-Length: " + latinMarker + "\r\n\r\n",
	"POST /transcribe?" + latinMarker + " HTTP/1.1\r\nHost: a\r\nContent-Length: 99999999\r\n\r\n",
}

func sendRawRequest(t *testing.T, address, request string) string {
	connection, err := net.Dial("tcp", address)
	require.NoError(t, err)
	defer connection.Close()
	_, err = io.WriteString(connection, request)
	require.NoError(t, err)
	response, err := io.ReadAll(connection)
	require.NoError(t, err)
	return string(response)
}

func replyWithMalformedHTTP(writer http.ResponseWriter, _ *http.Request) {
	if connection, _, err := http.NewResponseController(writer).Hijack(); err == nil {
		fmt.Fprintln(connection, latinMarker)
		connection.Close()
	}
}

func TestMarkerReachesNoLogErrorBodyOrDatabaseRow(t *testing.T) {
	t.Parallel()
	useOpenAIServer := func(reply http.HandlerFunc) []string {
		server := modeltest.StartOpenAIServer(t, reply)
		return slices.Concat(listModelVariables("CHAT", server), listModelVariables("TRANSCRIPTION", server))
	}
	useVoskServer := func(handler modeltest.WebSocketHandler) []string {
		return []string{"VOSK_HI_URL=" + modeltest.StartWebSocketServer(t, handler) + "?key=" + apiKey}
	}
	errorBody := fmt.Sprintf(`{"error": {"message": "%s %s"}}`, markerText, apiKey)
	requests := listMarkerRequests(audiotest.GenerateRecording(t, audiotest.Tone, time.Second, audiotest.M4A+" -metadata title="+latinMarker))

	for name, testCase := range map[string]struct {
		loadModels  func() (builtinModels, error)
		variables   []string
		expectedLog string
	}{
		"built-in models":   {loadRealModels, useVoskServer(modeltest.ServeVosk(markerText)), "status=200 method=POST route=/transcribe"},
		"panic":             {loadDefectiveModels, nil, "panic of type string"},
		"Vosk close reason": {loadFakeModels, useVoskServer(modeltest.CloseWithStatus(websocket.StatusInternalError, markerText)), "1011"},
		"Vosk unreachable":  {loadFakeModels, []string{"VOSK_HI_URL=ws://" + modeltest.GetClosedAddress() + "?key=" + apiKey}, "refused"},
		"error status":      {loadFakeModels, useOpenAIServer(modeltest.ReplyWithBody(401, errorBody)), "HTTP status 401"},
		"error in 200":      {loadFakeModels, useOpenAIServer(modeltest.ReplyWithBody(200, errorBody)), "HTTP status 200"},
		"malformed HTTP":    {loadFakeModels, useOpenAIServer(replyWithMalformedHTTP), "invalid response"},
		"wrong script":      {loadFakeModels, useOpenAIServer(modeltest.ReplyWithCompletion(markerText, "stop")), "target script"},
		"finish_reason":     {loadFakeModels, useOpenAIServer(modeltest.ReplyWithCompletion(markerText, latinMarker)), "finish_reason"},
	} {
		t.Run(name, func(t *testing.T) {
			database := postgrestest.NewSettings(t)
			variables := append(testCase.variables, "TRUSTED_PROXIES=127.0.0.1", "RATE_LIMIT_PER_MINUTE=8")
			server := startServer(t, database, testCase.loadModels, variables...)

			var outputs []string
			for _, request := range requests {
				if response := server.Send(t, request.WithHeader("X-Forwarded-For", clientAddress)); response.StatusCode != 200 {
					outputs = append(outputs, response.Body)
				}
			}
			for _, request := range malformedMarkerRequests {
				outputs = append(outputs, sendRawRequest(t, server.address, request))
			}
			outputs = append(outputs, server.logs.String())
			outputs = append(outputs, postgrestest.Query(t, database, "SELECT schema_to_xml(current_schema(), false, false, '')::text")...)

			require.Contains(t, server.logs.String(), testCase.expectedLog)
			require.Contains(t, server.logs.String(), "rate_limited")
			for _, secret := range []string{latinMarker, hindiMarker, clientAddress, apiKey} {
				assert.NotContains(t, strings.Join(outputs, "\n"), secret)
			}
		})
	}
}

// A temporary file can be deleted before the response, so the test makes its creation fail instead.
func TestLargestRequestsNeedNoTemporaryFile(t *testing.T) {
	recording := make([]byte, transcription.MaxRecordingSize)
	copy(recording, audiotest.GenerateRecording(t, audiotest.Tone, 20*time.Second, audiotest.M4A))
	variables := listModelVariables("TRANSCRIPTION", startTranscriptionServer(t))
	server := startServer(t, postgrestest.NewSettings(t), loadFakeModels, variables...)

	t.Setenv("TMPDIR", filepath.Join(t.TempDir(), "nonexistent"))

	assert.Equal(t, "पानी", server.Send(t, apitest.NewTranscribeRequest(recording, "hi")).Text)
	assert.Equal(t, builtinOutput, server.Send(t, apitest.NewTranslateRequest(strings.Repeat(markerText, 200), "hi")).Output)
}
