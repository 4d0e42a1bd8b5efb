package openaicompat_test

import (
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/modeltest"
	"mitthu/server/internal/openaicompat"
	"mitthu/server/internal/transcription"
)

var sampleAudio = transcription.PCM{1, 2, 3, 4}

func recognizeSpeech(t *testing.T, server *modeltest.OpenAIServer, quota fakeQuota) (string, error) {
	return openaicompat.NewSpeechRecognizer(newModel(server.BaseURL), quota).RecognizeSpeech(t.Context(), sampleAudio, indic.Gujarati)
}

func TestRecognizeSpeechReturnsText(t *testing.T) {
	server := modeltest.StartOpenAIServer(t, modeltest.ReplyWithBody(200, `{"text": "કેમ છો"}`))

	actual, err := recognizeSpeech(t, server, fakeQuota{})

	require.NoError(t, err)
	assert.Equal(t, "કેમ છો", actual)
}

func TestRecognizeSpeechSendsWAVForm(t *testing.T) {
	server := modeltest.StartOpenAIServer(t, modeltest.ReplyWithBody(200, `{"text": ""}`))

	_, err := recognizeSpeech(t, server, fakeQuota{})

	require.NoError(t, err)
	request := server.ListRequests()[0]
	file, _, err := request.FormFile("file")
	require.NoError(t, err)
	content, err := io.ReadAll(file)
	require.NoError(t, err)
	assert.Equal(t, "/v1/audio/transcriptions", request.URL.Path)
	assert.Equal(t, sampleAudio.EncodeWAV(), content)
	assert.Equal(t, map[string][]string{"model": {"test-model"}, "language": {"gu"}, "response_format": {"json"}}, request.MultipartForm.Value)
}

func TestRecognizeSpeechReportsErrorResponseWithoutBody(t *testing.T) {
	for expected, reply := range map[string]http.HandlerFunc{
		"transcription: error response with HTTP status 200": modeltest.ReplyWithBody(200, `{"error":"failed to read audio data"}`),
		"transcription: error response with HTTP status 404": modeltest.ReplyWithBody(404, "File Not Found"),
		"transcription: error response with HTTP status 500": modeltest.ReplyWithBody(500, "500 Internal Server Error"),
	} {
		_, err := recognizeSpeech(t, modeltest.StartOpenAIServer(t, reply), fakeQuota{})

		assert.EqualError(t, err, expected)
	}
}

func TestRecognizeSpeechSendsNothingWithoutQuota(t *testing.T) {
	server := modeltest.StartOpenAIServer(t, modeltest.ReplyWithBody(200, `{"text": "કેમ છો"}`))

	_, err := recognizeSpeech(t, server, fakeQuota{errQuota})

	assert.ErrorIs(t, err, errQuota)
	assert.Empty(t, server.ListRequests())
}
