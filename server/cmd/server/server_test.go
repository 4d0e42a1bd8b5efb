package main

import (
	"crypto/x509"
	"encoding/pem"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/apitest"
	"mitthu/server/internal/modeltest"
	"mitthu/server/internal/postgres/postgrestest"
)

func TestStartupFailureGivesOneMessageWithFix(t *testing.T) {
	occupant := httptest.NewServer(nil)
	defer occupant.Close()
	database := postgrestest.NewSettings(t)

	for expected, variables := range map[string][]string{
		"start it, or set DATABASE_URL":              {"DATABASE_URL=postgres://" + modeltest.GetClosedAddress() + "/postgres"},
		"or set LISTEN_ADDRESS to a free port":       {"LISTEN_ADDRESS=" + occupant.Listener.Addr().String()},
		"cannot load TLS_CERT_FILE and TLS_KEY_FILE": {"TLS_CERT_FILE=missing.pem", "TLS_KEY_FILE=missing.pem"},
	} {
		logs := &logBuffer{}

		err := runServer(t.Context(), newEnvironment(database, variables...), slog.New(slog.NewTextHandler(logs, nil)), loadFakeModels)

		require.ErrorContains(t, err, expected)
		assert.NotContains(t, err.Error(), "\n")
		assert.Empty(t, logs.String())
	}
}

func TestServerLogsEachRequestOnce(t *testing.T) {
	t.Parallel()
	server := startServer(t, postgrestest.NewSettings(t), loadFakeModels)

	server.Send(t, translateRequest)
	server.Send(t, translateRequest.WithHeader("Content-Type", "text/plain"))
	sendRawRequest(t, server.address, "POST /translate HTTP/1.1\r\nHost: a\r\nContent-Length: 99999999\r\n\r\n")

	actual := regexp.MustCompile(`status=\d+`).FindAllString(server.logs.String(), -1)
	assert.Equal(t, []string{"status=200", "status=415", "status=413"}, actual)
}

func TestShutdownCompletesRequestInFlight(t *testing.T) {
	t.Parallel()
	requestReceived, listenerClosed := make(chan struct{}), make(chan struct{})
	chat := modeltest.StartOpenAIServer(t, func(writer http.ResponseWriter, request *http.Request) {
		close(requestReceived)
		<-listenerClosed
		modeltest.ReplyWithCompletion(chatOutput, "stop")(writer, request)
	})
	server := startServer(t, postgrestest.NewSettings(t), loadFakeModels, listModelVariables("CHAT", chat)...)

	shutdownResult := make(chan error, 1)
	go func() {
		<-requestReceived
		shutdownResult <- server.shutDown()
	}()
	go func() {
		defer close(listenerClosed)
		apitest.WaitUntilRefused(server.address)
		assert.Empty(t, shutdownResult, "runServer returned before the request completed")
	}()

	assert.Equal(t, chatOutput, server.Send(t, translateRequest).Output)
	assert.NoError(t, <-shutdownResult)
}

func TestServerUsesTLSCertificate(t *testing.T) {
	t.Parallel()
	certificateSource := httptest.NewTLSServer(nil)
	defer certificateSource.Close()
	key, err := x509.MarshalPKCS8PrivateKey(certificateSource.TLS.Certificates[0].PrivateKey)
	require.NoError(t, err)

	server := startServer(t, postgrestest.NewSettings(t), loadFakeModels,
		"TLS_CERT_FILE="+writePEMFile(t, "CERTIFICATE", certificateSource.Certificate().Raw),
		"TLS_KEY_FILE="+writePEMFile(t, "PRIVATE KEY", key))
	server.BaseURL, server.HTTP = "https://"+server.address, certificateSource.Client()

	assert.Equal(t, builtinOutput, server.Send(t, translateRequest).Output)
}

func writePEMFile(t *testing.T, blockType string, content []byte) string {
	path := filepath.Join(t.TempDir(), "file.pem")
	require.NoError(t, os.WriteFile(path, pem.EncodeToMemory(&pem.Block{Type: blockType, Bytes: content}), 0o600))
	return path
}

func TestUnresponsiveChatModelFallsBackBeforeAppTimeout(t *testing.T) {
	t.Parallel()
	chat := modeltest.StartOpenAIServer(t, modeltest.WaitForDisconnect)
	server := startServer(t, postgrestest.NewSettings(t), loadFakeModels, listModelVariables("CHAT", chat)...)
	server.HTTP.Timeout = 10 * time.Second

	assert.Equal(t, builtinOutput, server.Send(t, translateRequest).Output)
	assert.Len(t, chat.ListRequests(), 1)
}
