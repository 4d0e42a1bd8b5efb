package config_test

import (
	"bytes"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/config"
)

const databaseURL = "postgres://mitthu:secret-password@localhost:5432/postgres"

func loadServer(variables ...string) (config.Server, error) {
	return config.LoadServer(append([]string{"DATABASE_URL=" + databaseURL}, variables...))
}

func TestLoadServerAppliesDefaultsToUnsetAndEmptyVariables(t *testing.T) {
	actual, err := loadServer("LISTEN_ADDRESS=", "RATE_LIMIT_PER_MINUTE=", "CHAT_BASE_URL=", "CORS_ALLOWED_ORIGINS=")

	require.NoError(t, err)
	assert.Equal(t, config.Server{
		Database:               config.Database{URL: databaseURL, Schema: "mitthu"},
		ListenAddress:          "127.0.0.1:8080",
		RateLimitPerMinute:     600,
		ModelDailyRequestLimit: 10000,
	}, actual)
}

func TestLoadServerSplitsLists(t *testing.T) {
	actual, err := loadServer("TRUSTED_PROXIES=10.0.0.0/8, ::1,")

	require.NoError(t, err)
	assert.Equal(t, config.List{"10.0.0.0/8", "::1"}, actual.TrustedProxies)
}

func TestLoadServerTrimsValues(t *testing.T) {
	actual, err := loadServer("CHAT_BASE_URL= https://models.example/v1", "CHAT_MODEL=small\r", "CHAT_API_KEY=key\n")

	require.NoError(t, err)
	assert.Equal(t, config.Model{BaseURL: "https://models.example/v1", Name: "small", APIKey: "key"}, actual.Chat)
}

func TestLoadServerAcceptsValidVariables(t *testing.T) {
	for name, variables := range map[string][]string{
		"IPv6 loopback":           {"LISTEN_ADDRESS=[::1]:8080"},
		"public with TLS":         {"LISTEN_ADDRESS=:443", "TLS_CERT_FILE=cert.pem", "TLS_KEY_FILE=key.pem"},
		"public behind a proxy":   {"LISTEN_ADDRESS=0.0.0.0:8080", "TRUSTED_PROXIES=10.0.0.1"},
		"public with plaintext":   {"LISTEN_ADDRESS=0.0.0.0:8080", "ALLOW_PLAINTEXT=true"},
		"loopback Vosk":           {"VOSK_HI_URL=ws://localhost:2700"},
		"Vosk on private network": {"VOSK_GU_URL=ws://vosk:2700", "ALLOW_PLAINTEXT=1"},
		"disabled rate limit":     {"RATE_LIMIT_PER_MINUTE=0"},
		"two origins":             {"CORS_ALLOWED_ORIGINS=http://localhost:8081,https://preview.example"},
	} {
		_, err := loadServer(variables...)

		assert.NoError(t, err, name)
	}
}

func TestLoadServerNamesInvalidVariable(t *testing.T) {
	for expected, variables := range map[string][]string{
		"DATABASE_URL is not set":                   {"DATABASE_URL="},
		`DATABASE_SCHEMA "a;b"`:                     {"DATABASE_SCHEMA=a;b"},
		`LISTEN_ADDRESS "8080" must be HOST:PORT`:   {"LISTEN_ADDRESS=8080"},
		`LISTEN_ADDRESS ":8080" is not a loopback`:  {"LISTEN_ADDRESS=:8080"},
		"TLS_CERT_FILE and TLS_KEY_FILE":            {"TLS_CERT_FILE=cert.pem"},
		`TRUSTED_PROXIES item "proxy"`:              {"TRUSTED_PROXIES=proxy"},
		"ALLOW_PLAINTEXT must be of type bool":      {"ALLOW_PLAINTEXT=maybe"},
		"RATE_LIMIT_PER_MINUTE must be of type int": {"RATE_LIMIT_PER_MINUTE=many"},
		"RATE_LIMIT_PER_MINUTE is -1":               {"RATE_LIMIT_PER_MINUTE=-1"},
		"MODEL_DAILY_REQUEST_LIMIT is 0":            {"MODEL_DAILY_REQUEST_LIMIT=0"},
		`CORS_ALLOWED_ORIGINS item "*"`:             {"CORS_ALLOWED_ORIGINS=*"},
		`CORS_ALLOWED_ORIGINS item "http://a/b"`:    {"CORS_ALLOWED_ORIGINS=http://a/b"},
		"CHAT_BASE_URL and CHAT_MODEL":              {"CHAT_API_KEY=key", "CHAT_MODEL=small"},
		"CHAT_BASE_URL is unencrypted":              {"CHAT_BASE_URL=http://models.example/v1", "CHAT_MODEL=small"},
		"TRANSCRIPTION_BASE_URL must be a URL":      {"TRANSCRIPTION_BASE_URL=localhost:9000", "TRANSCRIPTION_MODEL=small"},
		"VOSK_HI_URL must be a URL":                 {"VOSK_HI_URL=http://localhost:2700"},
		"VOSK_GU_URL is unencrypted":                {"VOSK_GU_URL=ws://vosk.example"},
		"both VOSK_* and TRANSCRIPTION_*": {
			"VOSK_HI_URL=ws://localhost:2700", "TRANSCRIPTION_BASE_URL=http://localhost:9000", "TRANSCRIPTION_MODEL=small",
		},
	} {
		_, err := loadServer(variables...)

		assert.ErrorContains(t, err, expected)
	}
}

func TestLoadDatabaseIgnoresServerVariables(t *testing.T) {
	actual, err := config.LoadDatabase([]string{"DATABASE_URL=" + databaseURL, "LISTEN_ADDRESS=invalid"})

	require.NoError(t, err)
	assert.Equal(t, config.Database{URL: databaseURL, Schema: "mitthu"}, actual)
}

func TestLoggingRedactsSecrets(t *testing.T) {
	settings, err := loadServer("CHAT_BASE_URL=https://models.example/v1", "CHAT_MODEL=small", "CHAT_API_KEY=secret-key")
	require.NoError(t, err)
	var output bytes.Buffer

	slog.New(slog.NewTextHandler(&output, nil)).Info("", "settings", settings, "key", settings.Chat.APIKey)
	slog.New(slog.NewJSONHandler(&output, nil)).Info("", "settings", settings, "key", settings.Chat.APIKey)

	assert.Contains(t, output.String(), "[redacted]")
	assert.NotContains(t, output.String(), "secret-")
}
