package config

import (
	"errors"
	"fmt"
	"net"
	"net/netip"
	"net/url"
	"regexp"
	"strings"
)

var schemaNamePattern = regexp.MustCompile(`^[a-z_][a-z0-9_]{0,62}$`)

func (d Database) validate() error {
	if d.URL == "" {
		return errors.New("DATABASE_URL is not set: set it to your PostgreSQL address, such as postgres://ROLE:PASSWORD@localhost:5432/postgres")
	}
	if !schemaNamePattern.MatchString(d.Schema) {
		return fmt.Errorf("DATABASE_SCHEMA %q must match %s", d.Schema, schemaNamePattern)
	}
	return nil
}

func (s Server) validate() error {
	errs := []error{
		s.Database.validate(),
		s.validateListener(),
		s.validateModel("CHAT", s.Chat),
		s.validateModel("TRANSCRIPTION", s.Transcription),
		s.validateModelURL("VOSK_HI_URL", s.Vosk.HindiURL, "ws", "wss"),
		s.validateModelURL("VOSK_GU_URL", s.Vosk.GujaratiURL, "ws", "wss"),
	}
	if s.Vosk.IsConfigured() && s.Transcription.IsConfigured() {
		errs = append(errs, errors.New("both VOSK_* and TRANSCRIPTION_* variables are set: keep one kind of speech server"))
	}
	if s.RateLimitPerMinute < 0 {
		errs = append(errs, fmt.Errorf("RATE_LIMIT_PER_MINUTE is %d: use a positive number, or 0 to disable the limit", s.RateLimitPerMinute))
	}
	if s.ModelDailyRequestLimit < 1 {
		errs = append(errs, fmt.Errorf("MODEL_DAILY_REQUEST_LIMIT is %d: use a positive number", s.ModelDailyRequestLimit))
	}
	for _, proxy := range s.TrustedProxies {
		errs = append(errs, validateProxy(proxy))
	}
	for _, origin := range s.CORSAllowedOrigins {
		errs = append(errs, validateOrigin(origin))
	}
	return errors.Join(errs...)
}

func (s Server) validateListener() error {
	host, _, err := net.SplitHostPort(s.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS %q must be HOST:PORT, such as 127.0.0.1:8080", s.ListenAddress)
	}
	if (s.TLSCertFile == "") != (s.TLSKeyFile == "") {
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together")
	}
	isEncrypted := s.TLSCertFile != "" || len(s.TrustedProxies) > 0
	if !isEncrypted && !s.allowsPlaintext(host) {
		return fmt.Errorf("LISTEN_ADDRESS %q is not a loopback address: set TLS_CERT_FILE and TLS_KEY_FILE, "+
			"or TRUSTED_PROXIES behind an HTTPS proxy, or ALLOW_PLAINTEXT=true on a private network", s.ListenAddress)
	}
	return nil
}

func (s Server) validateModel(prefix string, model Model) error {
	if model.IsConfigured() && (model.BaseURL == "" || model.Name == "") {
		return fmt.Errorf("%[1]s_BASE_URL and %[1]s_MODEL are both required when any %[1]s_* variable is set", prefix)
	}
	return s.validateModelURL(prefix+"_BASE_URL", model.BaseURL, "http", "https")
}

// validateModelURL never quotes rawURL, because an invalid one can contain a key.
func (s Server) validateModelURL(variable, rawURL, plaintextScheme, encryptedScheme string) error {
	if rawURL == "" {
		return nil
	}
	parsed, err := url.Parse(rawURL)
	if err != nil || parsed.Hostname() == "" || (parsed.Scheme != plaintextScheme && parsed.Scheme != encryptedScheme) {
		return fmt.Errorf("%s must be a URL that starts with %s:// or %s://", variable, encryptedScheme, plaintextScheme)
	}
	if parsed.Scheme == plaintextScheme && !s.allowsPlaintext(parsed.Hostname()) {
		return fmt.Errorf("%s is unencrypted and not a loopback address: use %s://, or set ALLOW_PLAINTEXT=true on a private network",
			variable, encryptedScheme)
	}
	return nil
}

func (s Server) allowsPlaintext(host string) bool {
	return s.AllowPlaintext || strings.EqualFold(host, "localhost") || net.ParseIP(host).IsLoopback()
}

func validateProxy(proxy string) error {
	if _, err := netip.ParsePrefix(proxy); err != nil && net.ParseIP(proxy) == nil {
		return fmt.Errorf("TRUSTED_PROXIES item %q must be an IP address or a CIDR range, such as 10.0.0.0/8", proxy)
	}
	return nil
}

func validateOrigin(origin string) error {
	parsed, err := url.Parse(origin)
	isOrigin := err == nil && parsed.Host != "" && (origin == "http://"+parsed.Host || origin == "https://"+parsed.Host)
	if !isOrigin || strings.Contains(origin, "*") {
		return fmt.Errorf("CORS_ALLOWED_ORIGINS item %q must be an origin with no path or wildcard, such as http://localhost:8081", origin)
	}
	return nil
}
