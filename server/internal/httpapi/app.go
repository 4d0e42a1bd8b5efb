// Package httpapi serves the routes of openapi.yaml.
package httpapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

import (
	"context"
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"
	recoverer "github.com/gofiber/fiber/v3/middleware/recover"

	"mitthu/server/internal/transcription"
)

const (
	// textRequestTimeout is just below the app's timeout of 10 s.
	textRequestTimeout = 9 * time.Second
	// maxRequestTimeout is the deadline of the longest recording. Shutdown must wait for it.
	maxRequestTimeout = textRequestTimeout + transcription.MaxDuration

	readTimeout  = 60 * time.Second
	writeTimeout = 10 * time.Second
	idleTimeout  = 120 * time.Second

	// maxJSONBodySize holds the longest text with every character escaped.
	maxJSONBodySize = 128 << 10
	// maxBodySize has a margin, so that an oversized recording is read and receives its 413.
	// Above it the connection closes at once, and a client that is still sending can see a reset.
	maxBodySize = 2 * transcription.MaxRecordingSize
	// maxHeaderSize leaves room for the headers that proxies add.
	maxHeaderSize = 8 << 10

	corsPreflightMaxAgeSeconds = 3600
)

// Options configures the HTTP layer.
type Options struct {
	Logger *slog.Logger
	// TrustedProxies has the addresses and CIDR ranges whose X-Forwarded-For header is used.
	TrustedProxies []string
	// AllowedOrigins enables CORS if it is not empty.
	AllowedOrigins []string
	// RateLimitPerMinute applies per client address and route. Zero disables it.
	RateLimitPerMinute int
}

func newApp(serverContext context.Context, services Services, options Options) *fiber.App {
	app := fiber.New(fiber.Config{
		ErrorHandler:   newErrorHandler(options.Logger),
		Immutable:      true,
		BodyLimit:      maxBodySize,
		ReadBufferSize: maxHeaderSize,
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		// Pre-parsing can write an upload to a temporary file.
		DisablePreParseMultipartForm: true,

		TrustProxy:       true,
		TrustProxyConfig: fiber.TrustProxyConfig{Proxies: options.TrustedProxies},
		ProxyHeader:      fiber.HeaderXForwardedFor,
		// Validation reads the header from the right, and so ignores entries that the client forged.
		EnableIPValidation: true,
	})
	app.Server().SecureErrorLogMessage = true

	app.Use(disableKeepAliveAfter(serverContext), logSuccess(options.Logger), recoverer.New(recoverer.Config{PanicHandler: describePanic}))
	if len(options.AllowedOrigins) > 0 {
		app.Use(cors.New(cors.Config{
			AllowOrigins:  options.AllowedOrigins,
			AllowMethods:  []string{fiber.MethodGet, fiber.MethodPost},
			AllowHeaders:  []string{fiber.HeaderContentType},
			ExposeHeaders: []string{fiber.HeaderRetryAfter},
			MaxAge:        corsPreflightMaxAgeSeconds,
		}))
	}

	// Each route has its own limiter, so that typing cannot use up the limit of /translate.
	rateLimit := options.RateLimitPerMinute
	app.Post("/translate", limitRate(rateLimit), requireJSONBody, setRequestContext(textRequestTimeout))
	app.Post("/alternatives", limitRate(rateLimit), requireJSONBody)
	app.Post("/transcribe", limitRate(rateLimit), requireMultipartBody, setRequestContext(maxRequestTimeout))
	RegisterHandlers(app, NewStrictHandler(handlers{services}, nil))
	return app
}
