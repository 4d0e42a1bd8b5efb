package main

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"mitthu/server/internal/apitest"
	"mitthu/server/internal/audiotest"
	"mitthu/server/internal/modeltest"
	"mitthu/server/internal/postgres/postgrestest"
)

func TestTranscribeSendsWholeRecordingToVosk(t *testing.T) {
	for name, format := range map[string]audiotest.Format{"m4a": audiotest.M4A, "WebM": audiotest.WebM} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			voskURL := modeltest.StartWebSocketServer(t, modeltest.ServeVosk("एक", "दो", "तीन"))
			server := startServer(t, postgrestest.NewSettings(t), loadFakeModels, "VOSK_HI_URL="+voskURL)
			recording := audiotest.GenerateRecording(t, audiotest.Tone, time.Minute, format)

			assert.Equal(t, "एक दो तीन", server.Send(t, apitest.NewTranscribeRequest(recording, "hi")).Text)
		})
	}
}

func TestTranscribeSelectsVoskServerByLanguage(t *testing.T) {
	t.Parallel()
	server := startServer(t, postgrestest.NewSettings(t), loadFakeModels,
		"VOSK_HI_URL="+modeltest.StartWebSocketServer(t, modeltest.ServeVosk("कैसे हो")),
		"VOSK_GU_URL="+modeltest.StartWebSocketServer(t, modeltest.ServeVosk("કેમ છો")))

	assert.Equal(t, "कैसे हो", server.Send(t, newTranscribeRequest(t, audiotest.Tone, "hi")).Text)
	assert.Equal(t, "કેમ છો", server.Send(t, newTranscribeRequest(t, audiotest.Tone, "gu")).Text)
}

func TestTranscribeConvertsScriptOfOpenAICompatibleModel(t *testing.T) {
	variables := listModelVariables("TRANSCRIPTION", startTranscriptionServer(t))
	server := startServer(t, postgrestest.NewSettings(t), loadFakeModels, variables...)

	assert.Equal(t, "પાની", server.Send(t, newTranscribeRequest(t, audiotest.Tone, "gu")).Text)
}

func TestTranscribeReturnsEmptyTextForSilence(t *testing.T) {
	t.Parallel()
	speech := startTranscriptionServer(t)
	server := startServer(t, postgrestest.NewSettings(t), loadFakeModels, listModelVariables("TRANSCRIPTION", speech)...)

	assert.JSONEq(t, `{"text": ""}`, server.Send(t, newTranscribeRequest(t, audiotest.Silence, "hi")).Body)
	assert.Empty(t, speech.ListRequests())
}

func TestTranscribeRejectsOversizedRecording(t *testing.T) {
	t.Parallel()
	server := startServer(t, postgrestest.NewSettings(t), loadFakeModels)

	server.Send(t, apitest.NewTranscribeRequest(make([]byte, 5<<20), "hi")).AssertError(t, 413, "payload_too_large")
}

func TestTranscribeWithoutSpeechServerReturnsError(t *testing.T) {
	t.Parallel()
	server := startServer(t, postgrestest.NewSettings(t), loadFakeModels)

	server.Send(t, newTranscribeRequest(t, audiotest.Tone, "hi")).AssertError(t, 503, "transcriber_not_configured")
}

func TestStartupWithoutSpeechServerOrFFmpegLogsWhatToSet(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	server := startServer(t, postgrestest.NewSettings(t), loadFakeModels)

	assert.Equal(t, 1, strings.Count(server.logs.String(), "voice input is off: set VOSK_HI_URL and VOSK_GU_URL"))
}
