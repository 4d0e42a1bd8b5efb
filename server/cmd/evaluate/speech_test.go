package main

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// Each recording's content is the text that the test server recognizes in it.
var speechDirectory = fstest.MapFS{
	"transcripts.tsv": {Data: []byte("file\tlang\ttranscript\n1.m4a\thi\tआप कैसे हैं?\n2.m4a\thi\tपानी दो\n3.m4a\tgu\tકેમ છો\n")},
	"1.m4a":           {Data: []byte("आप कैसी हैं")},
	"2.m4a":           {Data: []byte("पानी")},
	"3.m4a":           {Data: []byte("કેમ છો")},
}

func TestCountWordErrors(t *testing.T) {
	reference := listSpokenWords("लड़का पाँच आम लाया।")
	for hypothesis, expected := range map[string]int{
		"लडका, पांच आम लाया":    0,
		"लड़का सात आम लाया":     1,
		"पाँच आम लाया":          1,
		"एक लड़का पाँच आम लाया": 1,
		"": 4,
	} {
		assert.Equal(t, expected, countWordErrors(reference, listSpokenWords(hypothesis)), hypothesis)
	}
}

func TestScoreRecordingsSumsPerLanguage(t *testing.T) {
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		fmt.Fprintf(writer, `{"text": "%s"}`, request.FormValue("audio"))
	}))
	defer server.Close()

	actual, err := scoreRecordings(speechDirectory, server.URL)

	require.NoError(t, err)
	assert.Equal(t, map[string]wordErrors{
		"hi": {recordingCount: 2, wordCount: 5, errorCount: 2},
		"gu": {recordingCount: 1, wordCount: 2, errorCount: 0},
	}, actual)
}

func TestScoreRecordingsStopsAtServerError(t *testing.T) {
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		http.Error(writer, `{"message": "no speech server"}`, http.StatusServiceUnavailable)
	}))
	defer server.Close()

	_, err := scoreRecordings(speechDirectory, server.URL)

	assert.EqualError(t, err, "transcripts.tsv:2: /transcribe returned status 503 and no transcript: no speech server")
}
