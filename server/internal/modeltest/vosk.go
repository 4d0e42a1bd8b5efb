package modeltest

import (
	"context"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
)

const (
	voskMaxFrameSize = 1 << 20
	// voskUtteranceSize is 20 s of audio, after which Vosk ends an utterance.
	voskUtteranceSize = 20 * 16000 * 2
)

// WebSocketHandler serves one connection.
type WebSocketHandler func(ctx context.Context, connection *websocket.Conn) error

// StartWebSocketServer returns the ws:// address of a server that runs until the test ends.
func StartWebSocketServer(t testing.TB, handler WebSocketHandler) string {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		connection, err := websocket.Accept(writer, request, nil)
		if err != nil {
			return
		}
		connection.SetReadLimit(voskMaxFrameSize)
		_ = handler(request.Context(), connection) // The client observes the failure.
		_ = connection.CloseNow()
	}))
	t.Cleanup(server.Close)
	return "ws://" + server.Listener.Addr().String()
}

// ServeVosk follows the Vosk protocol. It sends one utterance for each 20 s of audio, and the
// next one at the end of the stream.
func ServeVosk(utterances ...string) WebSocketHandler {
	getResult := func(index int) map[string]string {
		if index < len(utterances) {
			return map[string]string{"text": utterances[index]}
		}
		return map[string]string{"text": ""}
	}

	return func(ctx context.Context, connection *websocket.Conn) error {
		var settings map[string]map[string]int
		if err := wsjson.Read(ctx, connection, &settings); err != nil || settings["config"]["sample_rate"] != 16000 {
			return connection.Close(websocket.StatusInternalError, "")
		}
		for byteCount, utteranceIndex := 0, 0; ; {
			messageType, message, err := connection.Read(ctx)
			if err != nil {
				return err
			}
			if messageType == websocket.MessageText {
				return finishVoskStream(ctx, connection, string(message), getResult(utteranceIndex))
			}
			reply := map[string]string{"partial": "अधूरा"}
			if byteCount += len(message); byteCount > (utteranceIndex+1)*voskUtteranceSize {
				reply = getResult(utteranceIndex)
				utteranceIndex++
			}
			if err := wsjson.Write(ctx, connection, reply); err != nil {
				return err
			}
		}
	}
}

func finishVoskStream(ctx context.Context, connection *websocket.Conn, message string, result any) error {
	if message != `{"eof" : 1}` {
		return connection.Close(websocket.StatusInternalError, "")
	}
	if err := wsjson.Write(ctx, connection, result); err != nil {
		return err
	}
	return connection.Close(websocket.StatusNormalClosure, "")
}

// CloseWithStatus closes each connection without a result.
func CloseWithStatus(status websocket.StatusCode, reason string) WebSocketHandler {
	return func(_ context.Context, connection *websocket.Conn) error {
		return connection.Close(status, reason)
	}
}
