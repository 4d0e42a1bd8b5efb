// Package openaicompat has clients for OpenAI-compatible chat and transcription servers.
package openaicompat

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/sashabaranov/go-openai"

	"mitthu/server/internal/config"
	"mitthu/server/internal/redact"
)

const (
	maxResponseSize        = 1 << 20
	maxIdleConnectionCount = 32
)

// Quota limits the requests to a model.
type Quota interface {
	// ReserveRequest returns an error if the model must not be called.
	ReserveRequest(ctx context.Context) error
}

// serverError is an error response. It omits the body, which can repeat the user's text or the key.
type serverError struct {
	statusCode int
}

func (e serverError) Error() string {
	return fmt.Sprintf("error response with HTTP status %d", e.statusCode)
}

func newAPIClient(model config.Model) *openai.Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnectionCount

	clientConfig := openai.DefaultConfig(string(model.APIKey))
	clientConfig.BaseURL = model.BaseURL
	clientConfig.HTTPClient = responseChecker{transport: transport}
	return openai.NewClientWithConfig(clientConfig)
}

// responseChecker sends requests without following redirects, limits the size of responses, and
// detects the errors that whisper-server sends with status 200.
type responseChecker struct {
	transport http.RoundTripper
}

// Do implements openai.HTTPDoer.
func (r responseChecker) Do(request *http.Request) (*http.Response, error) {
	response, err := r.transport.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, serverError{response.StatusCode}
	}

	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseSize))
	if err != nil {
		return nil, err
	}
	var envelope struct {
		Error any `json:"error"`
	}
	if err := json.Unmarshal(body, &envelope); err != nil {
		return nil, err
	}
	if envelope.Error != nil {
		return nil, serverError{response.StatusCode}
	}
	response.Body = io.NopCloser(bytes.NewReader(body))
	return response, nil
}

func redactError(err error) error {
	if cause, ok := errors.AsType[serverError](err); ok {
		return cause
	}
	return redact.Error(err)
}
