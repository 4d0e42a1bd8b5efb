package main

import (
	"fmt"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/audiotest"
	"mitthu/server/internal/postgres/postgrestest"
)

func TestTwoReplicasShareDailyQuota(t *testing.T) {
	chat, database := startChatServer(t), postgrestest.NewSettings(t)
	variables := append(listModelVariables("CHAT", chat), "MODEL_DAILY_REQUEST_LIMIT=25", "TRUSTED_PROXIES=127.0.0.1")
	replicas := []testServer{
		startServer(t, database, loadFakeModels, variables...),
		startServer(t, database, loadFakeModels, variables...),
	}

	var workers sync.WaitGroup
	for workerIndex := range 6 {
		workers.Go(func() {
			for requestIndex := range 10 {
				request := translateRequest.WithHeader("X-Forwarded-For", fmt.Sprint("192.0.2.", 10*workerIndex+requestIndex))
				assert.Equal(t, 200, replicas[workerIndex%2].Send(t, request).StatusCode)
			}
		})
	}
	workers.Wait()

	assert.Len(t, chat.ListRequests(), 25)
	assert.Equal(t, []string{"25"}, postgrestest.Query(t, database, "SELECT request_count::text FROM model_usage"))
}

func TestOneAddressReceivesTenthOfDailyQuota(t *testing.T) {
	variables := append(listModelVariables("CHAT", startChatServer(t)), "MODEL_DAILY_REQUEST_LIMIT=10", "TRUSTED_PROXIES=127.0.0.1")
	server := startServer(t, postgrestest.NewSettings(t), loadFakeModels, variables...)

	var actual []string
	for _, address := range []string{"192.0.2.1", "192.0.2.1", "192.0.2.2"} {
		actual = append(actual, server.Send(t, translateRequest.WithHeader("X-Forwarded-For", address)).Output)
	}

	assert.Equal(t, []string{chatOutput, builtinOutput, chatOutput}, actual)
}

func TestExhaustedQuotaMakesSpeechModelUnavailable(t *testing.T) {
	speech := startTranscriptionServer(t)
	variables := append(listModelVariables("TRANSCRIPTION", speech), "MODEL_DAILY_REQUEST_LIMIT=1")
	server := startServer(t, postgrestest.NewSettings(t), loadFakeModels, variables...)
	request := newTranscribeRequest(t, audiotest.Tone, "hi")
	server.Send(t, request)

	server.Send(t, request).AssertError(t, 503, "model_unavailable")
	assert.Len(t, speech.ListRequests(), 1)
}

func TestDatabaseOutageMakesSpeechModelUnavailable(t *testing.T) {
	speech, proxy := startTranscriptionServer(t), postgrestest.StartProxy(t, postgrestest.NewSettings(t))
	server := startServer(t, proxy.Settings, loadFakeModels, listModelVariables("TRANSCRIPTION", speech)...)

	proxy.StartOutage()

	server.Send(t, newTranscribeRequest(t, audiotest.Tone, "hi")).AssertError(t, 503, "model_unavailable")
	assert.Empty(t, speech.ListRequests())
}

func TestDatabaseOutageUsesBuiltinModel(t *testing.T) {
	chat, proxy := startChatServer(t), postgrestest.StartProxy(t, postgrestest.NewSettings(t))
	server := startServer(t, proxy.Settings, loadFakeModels, listModelVariables("CHAT", chat)...)

	proxy.StartOutage()

	assert.Equal(t, builtinOutput, server.Send(t, translateRequest).Output)
	assert.Empty(t, chat.ListRequests())
}

func TestChatModelResumesAfterDatabaseOutage(t *testing.T) {
	proxy := postgrestest.StartProxy(t, postgrestest.NewSettings(t))
	server := startServer(t, proxy.Settings, loadFakeModels, listModelVariables("CHAT", startChatServer(t))...)
	proxy.StartOutage()
	require.Equal(t, builtinOutput, server.Send(t, translateRequest).Output)

	proxy.EndOutage()

	assert.Equal(t, chatOutput, server.Send(t, translateRequest).Output)
}
