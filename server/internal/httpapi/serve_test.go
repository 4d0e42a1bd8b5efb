package httpapi

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/apitest"
)

func TestShutdownAnswersLastRequestOnOpenConnection(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, startShutdown := context.WithCancel(t.Context())
	result := make(chan error, 1)
	go func() { result <- Serve(ctx, listener, Services{}, Options{Logger: slog.New(slog.DiscardHandler)}) }()

	client := &http.Client{Transport: &http.Transport{}}
	requestHealth := func() (isConnectionClosed bool) {
		response, err := client.Head("http://" + listener.Addr().String() + "/healthz")
		require.NoError(t, err)
		defer response.Body.Close()
		require.Equal(t, 200, response.StatusCode)
		return response.Close
	}
	require.False(t, requestHealth())

	startShutdown()
	apitest.WaitUntilRefused(listener.Addr().String())

	assert.True(t, requestHealth())
	assert.NoError(t, <-result)
}
