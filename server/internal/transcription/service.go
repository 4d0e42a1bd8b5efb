// Package transcription decodes and checks a recording, and converts it to text with a speech model.
package transcription

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/sync/semaphore"

	"mitthu/server/internal/indic"
)

const (
	// MaxRecordingSize is the limit of an encoded recording, in bytes.
	MaxRecordingSize = 4 << 20
	// MaxDuration is the limit of a recording's length.
	MaxDuration = 65 * time.Second

	// encoderPadding is the most that a codec adds to a recording's duration.
	encoderPadding = 250 * time.Millisecond
	// baseTimeout plus the recording's duration is just below the app's timeout.
	baseTimeout         = 9 * time.Second
	maxModelConcurrency = 16
)

// The errors of Service.Transcribe. Their messages are safe to return to a client.
var (
	ErrNotConfigured    = errors.New("no speech server is configured for this language")
	ErrInvalidAudio     = errors.New("audio must be an m4a (AAC) or WebM (Opus) recording")
	ErrAudioTooLarge    = fmt.Errorf("audio must have at most %d bytes", MaxRecordingSize)
	ErrAudioTooLong     = fmt.Errorf("audio must last at most %.0f seconds", MaxDuration.Seconds())
	ErrModelUnavailable = errors.New("the speech model is unavailable")
)

// Decoder converts an encoded recording to PCM. It returns ErrInvalidAudio for anything else.
type Decoder interface {
	Decode(ctx context.Context, recording []byte) (PCM, error)
}

// Recognizer is a speech model. Its errors are logged, so they must not contain a transcript.
type Recognizer interface {
	RecognizeSpeech(ctx context.Context, audio PCM, language indic.Language) (string, error)
}

// Service transcribes recordings. It is safe for concurrent use.
type Service struct {
	decoder        Decoder
	recognizers    map[indic.Language]Recognizer
	modelSemaphore *semaphore.Weighted
}

// NewService returns a Service for the languages in recognizers. With none, decoder may be nil.
func NewService(decoder Decoder, recognizers map[indic.Language]Recognizer) *Service {
	return &Service{decoder: decoder, recognizers: recognizers, modelSemaphore: semaphore.NewWeighted(maxModelConcurrency)}
}

// Transcribe returns the speech in recording, in the script of language. The text is empty
// for silence and for speech that the model writes in an unrelated script.
func (s *Service) Transcribe(ctx context.Context, recording []byte, language indic.Language) (string, error) {
	if len(recording) > MaxRecordingSize {
		return "", ErrAudioTooLarge
	}
	recognizer, isConfigured := s.recognizers[language]
	if !isConfigured {
		return "", ErrNotConfigured
	}
	baseDeadline := time.Now().Add(baseTimeout)
	audio, err := s.decodeRecording(ctx, recording, baseDeadline)
	if err != nil {
		return "", err
	}
	if audio.isSilent() {
		return "", nil // Some models invent text for silence.
	}

	ctx, cancel := context.WithDeadline(ctx, baseDeadline.Add(audio.Duration()))
	defer cancel()
	transcript, err := s.recognizeSpeech(ctx, recognizer, audio, language)
	if err != nil {
		return "", fmt.Errorf("%w: %w", ErrModelUnavailable, err)
	}
	return cleanTranscript(transcript, language), nil
}

func (s *Service) decodeRecording(ctx context.Context, recording []byte, deadline time.Time) (PCM, error) {
	ctx, cancel := context.WithDeadline(ctx, deadline)
	defer cancel()
	audio, err := s.decoder.Decode(ctx, recording)
	switch {
	case errors.Is(err, context.DeadlineExceeded):
		return nil, fmt.Errorf("%w: %w", ErrModelUnavailable, err)
	case err != nil:
		return nil, err
	case audio.Duration() > MaxDuration+encoderPadding:
		return nil, ErrAudioTooLong
	}
	return audio, nil
}

func (s *Service) recognizeSpeech(ctx context.Context, recognizer Recognizer, audio PCM, language indic.Language) (string, error) {
	if err := s.modelSemaphore.Acquire(ctx, 1); err != nil {
		return "", err
	}
	defer s.modelSemaphore.Release(1)
	return recognizer.RecognizeSpeech(ctx, audio, language)
}
