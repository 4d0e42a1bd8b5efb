// Package vosk is a client of the Vosk speech server's WebSocket protocol.
package vosk

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/redact"
	"mitthu/server/internal/transcription"
)

const (
	// frameSize is 250 ms of audio. The server closes the connection after a frame over 1 MiB.
	frameSize = 8000
	// endOfStreamMessage needs exactly these spaces, because the server compares it as a string.
	endOfStreamMessage = `{"eof" : 1}`
)

var configMessage = fmt.Sprintf(`{"config":{"sample_rate":%d}}`, transcription.SampleRate)

// httpClient follows no redirect, which would send audio to a host that the operator did not name.
var httpClient = &http.Client{
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Client uses one Vosk server, which serves one language. It is safe for concurrent use.
type Client struct {
	url string
}

// NewClient returns a Client for the ws:// or wss:// address url.
func NewClient(url string) *Client {
	return &Client{url: url}
}

// RecognizeSpeech implements transcription.Recognizer, with one connection per recording.
func (c *Client) RecognizeSpeech(ctx context.Context, audio transcription.PCM, _ indic.Language) (string, error) {
	//nolint:bodyclose // Dial closes the response body.
	connection, response, err := websocket.Dial(ctx, c.url, &websocket.DialOptions{HTTPClient: httpClient})
	if err != nil && response != nil {
		return "", fmt.Errorf("vosk: WebSocket handshake failed with HTTP status %d", response.StatusCode)
	}
	if err != nil {
		return "", fmt.Errorf("vosk: %w", redact.Error(err))
	}
	defer connection.CloseNow() //nolint:errcheck // It fails only if the connection is already closed.

	transcript, err := streamAudio(ctx, connection, audio)
	if status := websocket.CloseStatus(err); status != -1 {
		return "", fmt.Errorf("vosk: connection closed with status %d", status)
	}
	if err != nil {
		return "", fmt.Errorf("vosk: %w", redact.Error(err))
	}
	_ = connection.Close(websocket.StatusNormalClosure, "") // The transcript is complete either way.
	return transcript, nil
}

func streamAudio(ctx context.Context, connection *websocket.Conn, audio transcription.PCM) (string, error) {
	if err := connection.Write(ctx, websocket.MessageText, []byte(configMessage)); err != nil {
		return "", err
	}

	var utterances []string
	// Every later message has one reply, with "text" at the end of an utterance and "partial" before it.
	exchangeMessage := func(messageType websocket.MessageType, message []byte) error {
		if err := connection.Write(ctx, messageType, message); err != nil {
			return err
		}
		var reply struct {
			Text string `json:"text"`
		}
		if err := wsjson.Read(ctx, connection, &reply); err != nil {
			return err
		}
		if reply.Text != "" {
			utterances = append(utterances, reply.Text)
		}
		return nil
	}

	for frame := range slices.Chunk(audio, frameSize) {
		if err := exchangeMessage(websocket.MessageBinary, frame); err != nil {
			return "", err
		}
	}
	if err := exchangeMessage(websocket.MessageText, []byte(endOfStreamMessage)); err != nil {
		return "", err
	}
	return strings.Join(utterances, " "), nil
}
