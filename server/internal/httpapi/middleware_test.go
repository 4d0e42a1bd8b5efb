package httpapi

import (
	"context"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/apitest"
)

const previewOrigin = "http://localhost:8081"

func TestRateLimitReturnsRetryAfter(t *testing.T) {
	client := startApp(t, fakeServices{}, Options{RateLimitPerMinute: 1})
	for _, request := range []apitest.Request{translateRequest, alternativesRequest, transcribeRequest} {
		client.Send(t, request)

		response := client.Send(t, request)

		response.AssertError(t, 429, "rate_limited")
		delaySeconds, err := strconv.Atoi(response.Header.Get("Retry-After"))
		require.NoError(t, err)
		assert.Positive(t, delaySeconds)
		assert.LessOrEqual(t, delaySeconds, 60)
	}
}

func TestRateLimitOfAlternativesDoesNotBlockTranslate(t *testing.T) {
	client := startApp(t, fakeServices{}, Options{RateLimitPerMinute: 1})
	client.Send(t, alternativesRequest)
	require.Equal(t, 429, client.Send(t, alternativesRequest).StatusCode)

	assert.Equal(t, 200, client.Send(t, translateRequest).StatusCode)
}

func TestHealthHasNoRateLimit(t *testing.T) {
	client := startApp(t, fakeServices{}, Options{RateLimitPerMinute: 1})
	client.Send(t, healthRequest)

	assert.Equal(t, 200, client.Send(t, healthRequest).StatusCode)
}

func TestRateLimitIdentifiesClient(t *testing.T) {
	loopback := []string{"127.0.0.0/8"}
	for name, testCase := range map[string]struct {
		trustedProxies            []string
		firstHeader, secondHeader string
		expectedStatus            int
	}{
		"two clients behind the proxy": {loopback, "192.0.2.1", "192.0.2.2", 200},
		"forged first entry":           {loopback, "192.0.2.1", "192.0.2.2, 192.0.2.1", 429},
		"untrusted peer":               {[]string{"192.0.2.9"}, "192.0.2.1", "192.0.2.2", 429},
		"no trusted proxy":             {nil, "192.0.2.1", "192.0.2.2", 429},
		"one IPv6 network":             {loopback, "2001:db8::1", "2001:db8::2", 429},
		"two IPv6 networks":            {loopback, "2001:db8::1", "2001:db8:0:1::1", 200},
	} {
		t.Run(name, func(t *testing.T) {
			client := startApp(t, fakeServices{}, Options{RateLimitPerMinute: 1, TrustedProxies: testCase.trustedProxies})
			client.Send(t, translateRequest.WithHeader("X-Forwarded-For", testCase.firstHeader))

			response := client.Send(t, translateRequest.WithHeader("X-Forwarded-For", testCase.secondHeader))

			assert.Equal(t, testCase.expectedStatus, response.StatusCode)
		})
	}
}

func TestCORSAllowsOnlyConfiguredOrigin(t *testing.T) {
	preflightRequest := apitest.Request{Method: "OPTIONS", Path: "/translate"}.WithHeader("Access-Control-Request-Method", "POST")
	for name, testCase := range map[string]struct {
		allowedOrigins []string
		request        apitest.Request
		expected       string
	}{
		"default":        {nil, translateRequest, ""},
		"other origin":   {[]string{"https://preview.example"}, translateRequest, ""},
		"success":        {[]string{previewOrigin}, translateRequest, previewOrigin},
		"preflight":      {[]string{previewOrigin}, preflightRequest, previewOrigin},
		"error response": {[]string{previewOrigin}, apitest.NewJSONRequest("/translate", "{"), previewOrigin},
	} {
		t.Run(name, func(t *testing.T) {
			client := startApp(t, fakeServices{}, Options{AllowedOrigins: testCase.allowedOrigins})

			response := client.SendWithoutValidation(t, testCase.request.WithHeader("Origin", previewOrigin))

			assert.Equal(t, testCase.expected, response.Header.Get("Access-Control-Allow-Origin"))
		})
	}
}

func TestTranslateDeadlinePrecedesAppTimeout(t *testing.T) {
	deadlines := make(chan time.Time, 1)
	recordDeadline := func(ctx context.Context) {
		deadline, _ := ctx.Deadline()
		deadlines <- deadline
	}
	start := time.Now()

	startApp(t, fakeServices{onTranslate: recordDeadline}, Options{}).Send(t, translateRequest)

	assert.WithinRange(t, <-deadlines, start.Add(9*time.Second), time.Now().Add(9*time.Second))
}
