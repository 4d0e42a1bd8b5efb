package httpapi

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/apitest"
	"mitthu/server/internal/transcription"
	"mitthu/server/internal/translation"
)

var (
	healthRequest       = apitest.Request{Method: "GET", Path: "/healthz"}
	translateRequest    = apitest.NewTranslateRequest("पानी", "hi")
	alternativesRequest = apitest.NewAlternativesRequest("પાનિ", "gu", 3)
	transcribeRequest   = apitest.NewTranscribeRequest([]byte("m4a"), "gu")
)

func replaceInBody(request apitest.Request, oldText, newText string) apitest.Request {
	request.Body = strings.Replace(request.Body, oldText, newText, 1)
	return request
}

func TestValidRequestReturnsServiceResult(t *testing.T) {
	client := startApp(t, fakeServices{}, Options{})
	for name, testCase := range map[string]struct {
		request  apitest.Request
		expected string
	}{
		"health":            {healthRequest, `{"status": "ok"}`},
		"translate":         {translateRequest, `{"output": "hi:पानी"}`},
		"charset parameter": {translateRequest.WithHeader("Content-Type", "Application/JSON; charset=UTF-8"), `{"output": "hi:पानी"}`},
		"alternatives":      {alternativesRequest, `{"items": ["gu:પાનિ:3"]}`},
		"no alternatives":   {apitest.NewAlternativesRequest("unknown", "hi", 5), `{"items": []}`},
		"transcribe":        {transcribeRequest, `{"text": "gu:3 bytes"}`},
		"largest recording": {
			apitest.NewTranscribeRequest(make([]byte, transcription.MaxRecordingSize), "hi"), `{"text": "hi:4194304 bytes"}`,
		},
		"longest text, escaped": {
			replaceInBody(translateRequest, "पानी", strings.Repeat(`\ud83d\ude42`, translation.MaxTextLength)),
			`{"output": "hi:` + strings.Repeat("🙂", translation.MaxTextLength) + `"}`,
		},
	} {
		t.Run(name, func(t *testing.T) {
			response := client.Send(t, testCase.request)

			assert.Equal(t, 200, response.StatusCode)
			assert.JSONEq(t, testCase.expected, response.Body)
		})
	}
}

func TestInvalidRequestReturnsErrorCode(t *testing.T) {
	truncatedUpload := transcribeRequest
	truncatedUpload.Body = truncatedUpload.Body[:len(truncatedUpload.Body)-20]

	client := startApp(t, fakeServices{}, Options{})
	for name, testCase := range map[string]struct {
		request        apitest.Request
		expectedStatus int
		expectedCode   string
	}{
		"empty body":         {apitest.NewJSONRequest("/translate", ""), 400, "invalid_request"},
		"null body":          {apitest.NewJSONRequest("/translate", "null"), 400, "invalid_request"},
		"malformed JSON":     {replaceInBody(translateRequest, "}", ""), 400, "invalid_request"},
		"wrong field type":   {replaceInBody(translateRequest, `"पानी"`, "5"), 400, "invalid_request"},
		"invalid UTF-8":      {replaceInBody(translateRequest, "पानी", "\xe0\xa4"), 400, "invalid_request"},
		"missing language":   {replaceInBody(translateRequest, `"to"`, `"target"`), 400, "invalid_request"},
		"equal languages":    {replaceInBody(translateRequest, `"gu"`, `"hi"`), 400, "invalid_request"},
		"blank word":         {apitest.NewAlternativesRequest(" ", "gu", 5), 400, "invalid_request"},
		"max of 0":           {apitest.NewAlternativesRequest("ક", "gu", 0), 400, "invalid_request"},
		"max of 6":           {apitest.NewAlternativesRequest("ક", "gu", 6), 400, "invalid_request"},
		"missing audio":      {replaceInBody(transcribeRequest, `"audio"`, `"file"`), 400, "invalid_request"},
		"missing lang":       {replaceInBody(transcribeRequest, `"lang"`, `"language"`), 400, "invalid_request"},
		"truncated upload":   {truncatedUpload, 400, "invalid_request"},
		"missing boundary":   {transcribeRequest.WithHeader("Content-Type", "multipart/form-data"), 400, "invalid_request"},
		"oversized header":   {translateRequest.WithHeader("Cookie", strings.Repeat("a", maxHeaderSize)), 400, "invalid_request"},
		"unknown path":       {apitest.NewJSONRequest("/detect", "{}"), 404, "not_found"},
		"wrong method":       {apitest.Request{Method: "GET", Path: "/translate"}, 405, "method_not_allowed"},
		"oversized JSON":     {apitest.NewTranslateRequest(strings.Repeat("a", maxJSONBodySize), "hi"), 413, "payload_too_large"},
		"form for JSON":      {translateRequest.WithHeader("Content-Type", "application/x-www-form-urlencoded"), 415, "unsupported_media_type"},
		"no media type":      {alternativesRequest.WithHeader("Content-Type", ""), 415, "unsupported_media_type"},
		"compressed body":    {translateRequest.WithHeader("Content-Encoding", "gzip"), 415, "unsupported_media_type"},
		"JSON for multipart": {apitest.NewJSONRequest("/transcribe", "{}"), 415, "unsupported_media_type"},
		"long word":          {apitest.NewAlternativesRequest(strings.Repeat("ક", maxWordLength+1), "gu", 5), 422, "text_too_long"},
		"English source":     {replaceInBody(translateRequest, `"hi"`, `"en"`), 422, "unsupported_language"},
		"English word":       {apitest.NewAlternativesRequest("a", "en", 5), 422, "unsupported_language"},
		"English recording":  {apitest.NewTranscribeRequest([]byte("m4a"), "en"), 422, "unsupported_language"},
	} {
		t.Run(name, func(t *testing.T) {
			client.Send(t, testCase.request).AssertError(t, testCase.expectedStatus, testCase.expectedCode)
		})
	}
}

func TestServiceErrorReturnsErrorCodeWithoutCause(t *testing.T) {
	for serviceError, testCase := range map[error]struct {
		request        apitest.Request
		expectedStatus int
		expectedCode   string
	}{
		translation.ErrEmptyText:           {translateRequest, 400, "invalid_request"},
		translation.ErrTextTooLong:         {translateRequest, 422, "text_too_long"},
		translation.ErrUnsupportedLanguage: {translateRequest, 422, "unsupported_language"},
		translation.ErrModelUnavailable:    {translateRequest, 503, "model_unavailable"},
		transcription.ErrAudioTooLarge:     {transcribeRequest, 413, "payload_too_large"},
		transcription.ErrInvalidAudio:      {transcribeRequest, 422, "invalid_audio"},
		transcription.ErrAudioTooLong:      {transcribeRequest, 422, "audio_too_long"},
		transcription.ErrModelUnavailable:  {transcribeRequest, 503, "model_unavailable"},
		transcription.ErrNotConfigured:     {transcribeRequest, 503, "transcriber_not_configured"},
		errors.New("unexpected"):           {transcribeRequest, 500, "internal_error"},
	} {
		t.Run(serviceError.Error(), func(t *testing.T) {
			client := startApp(t, fakeServices{err: fmt.Errorf("%w: internal cause", serviceError)}, Options{})

			response := client.Send(t, testCase.request)

			response.AssertError(t, testCase.expectedStatus, testCase.expectedCode)
			assert.NotContains(t, response.Body, "internal cause")
		})
	}
}

func TestPanicReturnsInternalError(t *testing.T) {
	client := startApp(t, fakeServices{onTranslate: func(context.Context) { panic("defect") }}, Options{})

	client.Send(t, translateRequest).AssertError(t, 500, "internal_error")
}

func TestLimitsMatchSpecification(t *testing.T) {
	specification, err := apitest.LoadSpecification()
	require.NoError(t, err)
	schemas := specification.Components.Schemas

	assert.EqualValues(t, translation.MaxTextLength, *schemas["TranslateRequest"].Value.Properties["text"].Value.MaxLength)
	assert.EqualValues(t, maxWordLength, *schemas["AlternativesRequest"].Value.Properties["word"].Value.MaxLength)
	assert.EqualValues(t, maxAlternativeCount, *schemas["AlternativesRequest"].Value.Properties["max"].Value.Max)
	assert.Contains(t, schemas["TranscribeRequest"].Value.Properties["audio"].Value.Description,
		fmt.Sprintf("%d MiB and %.0f seconds", transcription.MaxRecordingSize>>20, transcription.MaxDuration.Seconds()))
}

func TestEveryErrorCodeHasStatus(t *testing.T) {
	specification, err := apitest.LoadSpecification()
	require.NoError(t, err)

	for _, code := range specification.Components.Schemas["ErrorCode"].Value.Enum {
		assert.Contains(t, statusByCode, ErrorCode(code.(string)))
	}
}
