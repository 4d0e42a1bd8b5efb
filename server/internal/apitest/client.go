// Package apitest is an HTTP client for tests. It validates every response against openapi.yaml.
package apitest

import (
	"context"
	"encoding/json"
	"io"
	"mime/multipart"
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// LoadSpecification returns openapi.yaml to a test in a package under cmd or internal.
var LoadSpecification = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
})

// Request is an HTTP request that can be sent many times.
type Request struct {
	Method, Path, Body string
	Header             http.Header
}

// NewJSONRequest returns a POST request with body.
func NewJSONRequest(path, body string) Request {
	return Request{Method: http.MethodPost, Path: path, Body: body}.WithHeader("Content-Type", "application/json")
}

// NewTranslateRequest returns a request to translate text from one language to the other.
func NewTranslateRequest(text, from string) Request {
	to := map[string]string{"hi": "gu", "gu": "hi"}[from]
	body, _ := json.Marshal(map[string]string{"text": text, "from": from, "to": to})
	return NewJSONRequest("/translate", string(body))
}

// NewAlternativesRequest returns a request for at most maxCount alternatives of word.
func NewAlternativesRequest(word, language string, maxCount int) Request {
	body, _ := json.Marshal(map[string]any{"word": word, "lang": language, "max": maxCount})
	return NewJSONRequest("/alternatives", string(body))
}

// NewTranscribeRequest returns an upload of recording.
func NewTranscribeRequest(recording []byte, language string) Request {
	var body strings.Builder // Its writes never fail.
	form := multipart.NewWriter(&body)
	file, _ := form.CreateFormFile("audio", "recording.m4a")
	_, _ = file.Write(recording)
	_ = form.WriteField("lang", language)
	_ = form.Close()
	return Request{Method: http.MethodPost, Path: "/transcribe", Body: body.String()}.WithHeader("Content-Type", form.FormDataContentType())
}

// WithHeader returns a copy of the request with one header set.
func (r Request) WithHeader(name, value string) Request {
	if r.Header = r.Header.Clone(); r.Header == nil {
		r.Header = http.Header{}
	}
	r.Header.Set(name, value)
	return r
}

// Response has the fields of every response schema.
type Response struct {
	StatusCode int         `json:"-"`
	Header     http.Header `json:"-"`
	Body       string      `json:"-"`

	Output, Text, Code, Message string
	Items                       []string
}

// AssertError checks the status and the error code.
func (r Response) AssertError(t testing.TB, expectedStatus int, expectedCode string) {
	t.Helper()
	assert.Equal(t, expectedStatus, r.StatusCode, r.Body)
	assert.Equal(t, expectedCode, r.Code)
}

// Client calls one server. It is safe for concurrent use.
type Client struct {
	BaseURL string
	HTTP    *http.Client
}

// NewClient returns a Client for the server at baseURL.
func NewClient(baseURL string) Client {
	// A connection that is dialed and never used would delay the server's shutdown.
	return Client{BaseURL: baseURL, HTTP: &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}}
}

// Send returns the response to request, and fails the test if it violates openapi.yaml.
func (c Client) Send(t testing.TB, request Request) Response {
	t.Helper()
	response := c.SendWithoutValidation(t, request)
	require.NoError(t, validateResponse(t.Context(), request, response))
	require.NoError(t, json.Unmarshal([]byte(response.Body), &response))
	return response
}

// SendWithoutValidation returns the response to request, with its body not decoded.
func (c Client) SendWithoutValidation(t testing.TB, request Request) Response {
	t.Helper()
	httpRequest, err := http.NewRequestWithContext(t.Context(), request.Method, c.BaseURL+request.Path, strings.NewReader(request.Body))
	require.NoError(t, err)
	httpRequest.Header = request.Header

	response, err := c.HTTP.Do(httpRequest)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{StatusCode: response.StatusCode, Header: response.Header, Body: string(body)}
}

func validateResponse(ctx context.Context, request Request, response Response) error {
	specification, err := LoadSpecification()
	if err != nil {
		return err
	}
	// A request outside the specification must still receive its error schema.
	operation := &openapi3.Operation{
		Responses: openapi3.NewResponses(openapi3.WithName("default", specification.Components.Responses["Error"].Value)),
	}
	if path := specification.Paths.Value(request.Path); path != nil && path.GetOperation(request.Method) != nil {
		operation = path.GetOperation(request.Method)
	}
	return openapi3filter.ValidateResponse(ctx, &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: &http.Request{Method: request.Method},
			Route:   &routers.Route{Spec: specification, Operation: operation},
		},
		Status:  response.StatusCode,
		Header:  response.Header,
		Body:    io.NopCloser(strings.NewReader(response.Body)),
		Options: &openapi3filter.Options{IncludeResponseStatus: true},
	})
}

// WaitUntilRefused returns once the listener at address is closed.
func WaitUntilRefused(address string) {
	for {
		connection, err := net.Dial("tcp", address)
		if err != nil {
			return
		}
		connection.Close()
		time.Sleep(10 * time.Millisecond)
	}
}
