// Package modeltest has loopback servers that reproduce the replies and failures of model servers.
package modeltest

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"
)

// OpenAIServer is an OpenAI-compatible server that records its requests.
type OpenAIServer struct {
	// BaseURL ends in /v1.
	BaseURL string

	mutex    sync.Mutex
	requests []*http.Request
}

// StartOpenAIServer answers every request with reply, until the test ends.
func StartOpenAIServer(t testing.TB, reply http.HandlerFunc) *OpenAIServer {
	t.Helper()
	server := &OpenAIServer{}
	httpServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		server.recordRequest(request)
		reply(writer, request)
	}))
	t.Cleanup(httpServer.Close)
	server.BaseURL = httpServer.URL + "/v1"
	return server
}

// ListRequests returns the requests so far, with readable bodies.
func (s *OpenAIServer) ListRequests() []*http.Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.requests)
}

func (s *OpenAIServer) recordRequest(request *http.Request) {
	body, _ := io.ReadAll(request.Body)
	recorded := request.Clone(context.Background())
	request.Body, recorded.Body = io.NopCloser(bytes.NewReader(body)), io.NopCloser(bytes.NewReader(body))

	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requests = append(s.requests, recorded)
}

// ReplyWithBody sends a fixed response.
func ReplyWithBody(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

// ReplyWithCompletion sends a chat completion.
func ReplyWithCompletion(content, finishReason string) http.HandlerFunc {
	choice := map[string]any{"finish_reason": finishReason, "message": map[string]any{"role": "assistant", "content": content}}
	body, _ := json.Marshal(map[string]any{"choices": []any{choice}})
	return ReplyWithBody(http.StatusOK, string(body))
}

// WaitForDisconnect never replies.
func WaitForDisconnect(_ http.ResponseWriter, request *http.Request) {
	<-request.Context().Done()
}

// GetClosedAddress returns a loopback HOST:PORT that refuses connections.
func GetClosedAddress() string {
	server := httptest.NewServer(nil)
	server.Close()
	return server.Listener.Addr().String()
}
