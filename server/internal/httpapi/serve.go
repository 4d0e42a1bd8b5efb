package httpapi

import (
	"context"
	"errors"
	"net"
	"time"

	"github.com/gofiber/fiber/v3"
)

const (
	// keepAliveDrainTimeout is how long an open connection can still send a request at shutdown.
	keepAliveDrainTimeout  = time.Second
	connectionPollInterval = 10 * time.Millisecond
)

// Serve exposes services on listener until ctx is done, then completes the requests in flight.
//
// Fiber's own shutdown closes idle connections at once, which loses a request that a load
// balancer is just sending. Serve first closes only the listener, and lets each busy connection
// end with a "Connection: close" response.
func Serve(ctx context.Context, listener net.Listener, services Services, options Options) error {
	app := newApp(ctx, services, options)
	stop := context.AfterFunc(ctx, func() { listener.Close() })
	defer stop()
	if err := app.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}); err != nil {
		return err
	}

	drainDeadline := time.Now().Add(keepAliveDrainTimeout)
	for app.Server().GetCurrentConcurrency() > 0 && time.Now().Before(drainDeadline) {
		time.Sleep(connectionPollInterval)
	}
	if err := app.ShutdownWithTimeout(maxRequestTimeout); !errors.Is(err, net.ErrClosed) {
		return err
	}
	return nil
}

// disableKeepAliveAfter ends each connection with its current response once serverContext is done.
func disableKeepAliveAfter(serverContext context.Context) fiber.Handler {
	return func(c fiber.Ctx) error {
		err := c.Next()
		if serverContext.Err() != nil {
			c.Response().SetConnectionClose()
		}
		return err
	}
}
