package vosk_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/modeltest"
	"mitthu/server/internal/transcription"
	"mitthu/server/internal/vosk"
)

func recognizeSpeech(ctx context.Context, url string, durationSeconds int) (string, error) {
	audio := make(transcription.PCM, durationSeconds*transcription.SampleRate*2)
	return vosk.NewClient(url).RecognizeSpeech(ctx, audio, indic.Hindi)
}

func TestRecognizeSpeechReturnsFinalResults(t *testing.T) {
	for name, testCase := range map[string]struct {
		durationSeconds int
		utterances      []string
		expected        string
	}{
		"one utterance":             {2, []string{"आप कैसे हैं"}, "आप कैसे हैं"},
		"three utterances in 60 s":  {60, []string{"एक", "दो", "तीन"}, "एक दो तीन"},
		"an empty middle utterance": {60, []string{"एक", "", "तीन"}, "एक तीन"},
		"no speech":                 {2, nil, ""},
	} {
		t.Run(name, func(t *testing.T) {
			url := modeltest.StartWebSocketServer(t, modeltest.ServeVosk(testCase.utterances...))

			actual, err := recognizeSpeech(t.Context(), url, testCase.durationSeconds)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestRecognizeSpeechReportsCloseStatusWithoutReason(t *testing.T) {
	for status, expected := range map[websocket.StatusCode]string{
		websocket.StatusNormalClosure: "vosk: connection closed with status 1000",
		websocket.StatusMessageTooBig: "vosk: connection closed with status 1009",
		websocket.StatusInternalError: "vosk: connection closed with status 1011",
	} {
		url := modeltest.StartWebSocketServer(t, modeltest.CloseWithStatus(status, "आप कैसे हैं"))

		_, err := recognizeSpeech(t.Context(), url, 1)

		assert.EqualError(t, err, expected)
	}
}

func TestRecognizeSpeechRejectsReplyThatIsNotJSON(t *testing.T) {
	url := modeltest.StartWebSocketServer(t, func(ctx context.Context, connection *websocket.Conn) error {
		_ = connection.Write(ctx, websocket.MessageText, []byte("Traceback"))
		return connection.Close(websocket.StatusNormalClosure, "")
	})

	_, err := recognizeSpeech(t.Context(), url, 1)

	assert.ErrorContains(t, err, "invalid response")
}

func TestRecognizeSpeechStopsAtDeadline(t *testing.T) {
	url := modeltest.StartWebSocketServer(t, func(context.Context, *websocket.Conn) error {
		<-t.Context().Done()
		return nil
	})
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	_, err := recognizeSpeech(ctx, url, 1)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestRecognizeSpeechReportsRefusedConnection(t *testing.T) {
	_, err := recognizeSpeech(t.Context(), "ws://"+modeltest.GetClosedAddress(), 1)

	assert.ErrorContains(t, err, "connection refused")
}

func TestRecognizeSpeechFollowsNoRedirect(t *testing.T) {
	target := modeltest.StartWebSocketServer(t, modeltest.ServeVosk("एक"))
	server := modeltest.StartOpenAIServer(t, http.RedirectHandler(target, http.StatusTemporaryRedirect).ServeHTTP)

	_, err := recognizeSpeech(t.Context(), strings.Replace(server.BaseURL, "http", "ws", 1), 1)

	assert.EqualError(t, err, "vosk: WebSocket handshake failed with HTTP status 307")
}
