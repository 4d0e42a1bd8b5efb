package main

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"syscall"

	"mitthu/server/internal/config"
	"mitthu/server/internal/httpapi"
	"mitthu/server/internal/postgres"
	"mitthu/server/internal/translation"
)

// runServer serves until ctx is done, then waits for the requests in flight.
func runServer(ctx context.Context, environment []string, logger *slog.Logger, loadModels func() (builtinModels, error)) error {
	settings, err := config.LoadServer(environment)
	if err != nil {
		return err
	}
	database, err := postgres.Open(ctx, settings.Database)
	if err != nil {
		return err
	}
	defer database.Close()

	glossaryCache, err := translation.LoadGlossaryCache(ctx, database)
	if err != nil {
		return err
	}
	transcriber, err := newTranscriptionService(settings, database)
	if err != nil {
		return err
	}
	models, err := loadModels()
	if err != nil {
		return fmt.Errorf("load the built-in model: %w", err)
	}
	listener, err := openListener(settings)
	if err != nil {
		return err
	}
	logMissingSpeechServers(settings, logger)
	logger.Info("listening", "address", listener.Addr().String(), "tls", settings.TLSCertFile != "")
	go glossaryCache.RunRefreshLoop(ctx, logger)

	return httpapi.Serve(ctx, listener, httpapi.Services{
		Translator:  newTranslationService(settings, models, database, glossaryCache, logger),
		Speller:     models.speller,
		Transcriber: transcriber,
	}, httpapi.Options{
		Logger:             logger,
		TrustedProxies:     settings.TrustedProxies,
		AllowedOrigins:     settings.CORSAllowedOrigins,
		RateLimitPerMinute: settings.RateLimitPerMinute,
	})
}

func openListener(settings config.Server) (net.Listener, error) {
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if errors.Is(err, syscall.EADDRINUSE) {
		return nil, fmt.Errorf("address %s is already in use: stop the program that listens there, "+
			"or set LISTEN_ADDRESS to a free port", settings.ListenAddress)
	}
	if err != nil {
		return nil, fmt.Errorf("cannot listen on LISTEN_ADDRESS: %w", err)
	}
	if settings.TLSCertFile == "" {
		return listener, nil
	}

	certificate, err := tls.LoadX509KeyPair(settings.TLSCertFile, settings.TLSKeyFile)
	if err != nil {
		listener.Close()
		return nil, fmt.Errorf("cannot load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
	}
	return tls.NewListener(listener, &tls.Config{Certificates: []tls.Certificate{certificate}}), nil
}
