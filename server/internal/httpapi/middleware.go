package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"mime"
	"net/netip"
	"runtime/debug"
	"time"
	"unicode/utf8"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/limiter"

	"mitthu/server/internal/quota"
)

// ipv6SubscriberPrefixLength is the size of the network that one subscriber controls.
const ipv6SubscriberPrefixLength = 64

// logSuccess logs the requests that the error handler does not.
func logSuccess(logger *slog.Logger) fiber.Handler {
	return func(c fiber.Ctx) error {
		err := c.Next()
		// Fiber also runs middleware, with only the status set, for a request that it failed to read.
		if err == nil && c.Response().StatusCode() < fiber.StatusBadRequest {
			logRequest(c, logger, slog.LevelInfo)
		}
		return err
	}
}

// logRequest writes no client address. It omits the method and route of a request that matched
// no route, because Fiber then reports the client's own text for them.
func logRequest(c fiber.Ctx, logger *slog.Logger, level slog.Level, extraAttributes ...slog.Attr) {
	attributes := []slog.Attr{slog.Int("status", c.Response().StatusCode())}
	if c.Matched() {
		attributes = append(attributes,
			slog.String("method", c.Method()),
			slog.String("route", c.Route().Path),
			slog.Duration("duration", time.Since(c.RequestCtx().Time())))
	}
	logger.LogAttrs(c.Context(), level, "request", append(attributes, extraAttributes...)...)
}

// describePanic reports a panic's type and stack, but not its value, which can contain user text.
func describePanic(_ fiber.Ctx, value any) error {
	return fmt.Errorf("panic of type %T: %s", value, debug.Stack())
}

// limitRate counts in memory, so that no client address is stored.
func limitRate(requestsPerMinute int) fiber.Handler {
	if requestsPerMinute == 0 {
		return fiber.Ctx.Next
	}
	return limiter.New(limiter.Config{
		Max:          requestsPerMinute,
		Expiration:   time.Minute,
		KeyGenerator: getClientAddress,
		LimitReached: func(fiber.Ctx) error {
			return newError(ErrorCodeRateLimited, "the route allows %d requests per minute", requestsPerMinute)
		},
	})
}

// setRequestContext sets the only bound on a request's work: Fiber does not cancel a context
// when the client disconnects.
func setRequestContext(timeout time.Duration) fiber.Handler {
	return func(c fiber.Ctx) error {
		ctx, cancel := context.WithTimeout(c.Context(), timeout)
		defer cancel()
		c.SetContext(quota.WithClientAddress(ctx, getClientAddress(c)))
		return c.Next()
	}
}

// getClientAddress returns the client's IPv4 address or IPv6 network.
func getClientAddress(c fiber.Ctx) string {
	address, _ := netip.ParseAddr(c.IP()) // EnableIPValidation guarantees the syntax.
	if address = address.Unmap(); address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberPrefixLength).Masked().String()
	}
	return address.String()
}

func requireJSONBody(c fiber.Ctx) error {
	if err := checkMediaType(c, fiber.MIMEApplicationJSON); err != nil {
		return err
	}
	body := c.Request().Body()
	if len(body) > maxJSONBodySize {
		return fiber.ErrRequestEntityTooLarge
	}
	if !utf8.Valid(body) {
		return newError(ErrorCodeInvalidRequest, "the body must be valid UTF-8")
	}
	return c.Next()
}

func requireMultipartBody(c fiber.Ctx) error {
	if err := checkMediaType(c, fiber.MIMEMultipartForm); err != nil {
		return err
	}
	return c.Next()
}

// checkMediaType also refuses compressed bodies, which would bypass the size limits.
func checkMediaType(c fiber.Ctx, expected string) error {
	actual, _, _ := mime.ParseMediaType(c.Get(fiber.HeaderContentType))
	if actual != expected || c.Get(fiber.HeaderContentEncoding) != "" {
		return newError(ErrorCodeUnsupportedMediaType, "Content-Type must be %s, with no Content-Encoding", expected)
	}
	return nil
}
