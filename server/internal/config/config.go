// Package config reads and validates the environment variables.
package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Secret is a value that formatting and logging redact. Convert it to a string to use it.
type Secret string

// String implements fmt.Stringer.
func (Secret) String() string { return "[redacted]" }

// MarshalText implements encoding.TextMarshaler, which slog and encoding/json use.
func (s Secret) MarshalText() ([]byte, error) { return []byte(s.String()), nil }

// List is a variable whose items are separated by commas or spaces.
type List []string

// UnmarshalText implements encoding.TextUnmarshaler.
func (l *List) UnmarshalText(text []byte) error {
	*l = strings.Fields(strings.ReplaceAll(string(text), ",", " "))
	return nil
}

// Database locates the tables.
type Database struct {
	URL    Secret `env:"DATABASE_URL"`
	Schema string `env:"DATABASE_SCHEMA" envDefault:"mitthu"`
}

// Model locates an OpenAI-compatible model.
type Model struct {
	BaseURL string `env:"BASE_URL"`
	Name    string `env:"MODEL"`
	APIKey  Secret `env:"API_KEY"`
}

// IsConfigured reports whether any of the model's variables is set.
func (m Model) IsConfigured() bool { return m != Model{} }

// Vosk locates one Vosk server per language.
type Vosk struct {
	HindiURL    string `env:"VOSK_HI_URL"`
	GujaratiURL string `env:"VOSK_GU_URL"`
}

// IsConfigured reports whether at least one language has a server.
func (v Vosk) IsConfigured() bool { return v != Vosk{} }

// Server is the configuration of cmd/server.
type Server struct {
	Database               Database
	ListenAddress          string `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	TLSCertFile            string `env:"TLS_CERT_FILE"`
	TLSKeyFile             string `env:"TLS_KEY_FILE"`
	TrustedProxies         List   `env:"TRUSTED_PROXIES"`
	AllowPlaintext         bool   `env:"ALLOW_PLAINTEXT"`
	RateLimitPerMinute     int    `env:"RATE_LIMIT_PER_MINUTE" envDefault:"600"`
	CORSAllowedOrigins     List   `env:"CORS_ALLOWED_ORIGINS"`
	Chat                   Model  `envPrefix:"CHAT_"`
	Transcription          Model  `envPrefix:"TRANSCRIPTION_"`
	Vosk                   Vosk
	ModelDailyRequestLimit int `env:"MODEL_DAILY_REQUEST_LIMIT" envDefault:"10000"`
}

// LoadServer parses environment, which has the format of os.Environ.
// The error has one line for each invalid variable.
func LoadServer(environment []string) (Server, error) {
	return loadVariables[Server](environment)
}

// LoadDatabase parses only the database variables of environment.
func LoadDatabase(environment []string) (Database, error) {
	return loadVariables[Database](environment)
}

func loadVariables[T interface{ validate() error }](environment []string) (T, error) {
	variables := env.ToMap(environment)
	for name, value := range variables {
		variables[name] = strings.TrimSpace(value)
	}
	configuration, err := env.ParseAsWithOptions[T](env.Options{Environment: variables})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		// The library's message names the struct field, not the variable.
		field, _ := reflect.TypeFor[T]().FieldByName(parseError.Name)
		return configuration, fmt.Errorf("%s must be of type %s: %w", field.Tag.Get("env"), parseError.Type, parseError.Err)
	}
	if err != nil {
		return configuration, err
	}
	return configuration, configuration.validate()
}
