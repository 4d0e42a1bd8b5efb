// Package translation validates text and translates it with a primary and a fallback translator.
package translation

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"golang.org/x/sync/semaphore"

	"mitthu/server/internal/glossary"
	"mitthu/server/internal/indic"
)

const (
	// MaxTextLength is the limit of a request's text, in code points.
	MaxTextLength = 5000

	// primaryTimeout leaves the fallback enough of the request's deadline.
	primaryTimeout        = 6 * time.Second
	maxPrimaryConcurrency = 32
	// builtinConcurrencyPerCPU exceeds 1 so that a sentence does not queue behind one long text.
	builtinConcurrencyPerCPU = 4
)

// The errors of Service.Translate. Their messages are safe to return to a client.
var (
	ErrEmptyText           = errors.New("text must not be empty")
	ErrTextTooLong         = fmt.Errorf("text must have at most %d characters", MaxTextLength)
	ErrUnsupportedLanguage = errors.New("text is not in the source language")
	ErrModelUnavailable    = errors.New("no translation model is available")
)

// Translator is a translation model. Its errors are logged, so they must not contain text.
type Translator interface {
	Translate(ctx context.Context, text string, from indic.Language, terms *glossary.Index) (string, error)
}

// RomanizedConverter converts Hindi or Gujarati typed in Latin letters to its native script.
type RomanizedConverter interface {
	// ConvertRomanized fails only for Latin text that is not in language.
	ConvertRomanized(text string, language indic.Language) (string, error)
}

// Glossary supplies the current forced translations.
type Glossary interface {
	GetIndex() *glossary.Index
}

// Dependencies are the collaborators of a Service. Only Primary is optional.
type Dependencies struct {
	// Primary is a remote model that is tried before Builtin.
	Primary   Translator
	Builtin   Translator
	Romanized RomanizedConverter
	Glossary  Glossary
	Logger    *slog.Logger
}

// Service translates text. It is safe for concurrent use.
type Service struct {
	dependencies     Dependencies
	primarySemaphore *semaphore.Weighted
	builtinSemaphore *semaphore.Weighted
}

// NewService returns a Service that uses dependencies.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		dependencies:     dependencies,
		primarySemaphore: semaphore.NewWeighted(maxPrimaryConcurrency),
		builtinSemaphore: semaphore.NewWeighted(int64(builtinConcurrencyPerCPU * runtime.GOMAXPROCS(0))),
	}
}

// Translate translates text from one language to the other.
func (s *Service) Translate(ctx context.Context, text string, from indic.Language) (string, error) {
	text = strings.TrimSpace(text)
	if err := validateText(text); err != nil {
		return "", err
	}
	text, err := s.convertRomanized(ctx, text, from)
	if err != nil {
		return "", err
	}
	source := newSourceText(text, from, s.dependencies.Glossary.GetIndex())

	if s.dependencies.Primary != nil && source.needsTranslation() {
		output, err := s.translateWithPrimary(ctx, source)
		if err == nil {
			return output, nil
		}
		s.dependencies.Logger.WarnContext(ctx, "primary translator failed; using the built-in model", "cause", err)
	}
	output, err := s.translateWithBuiltin(ctx, source)
	if err != nil {
		return "", fmt.Errorf("%w: %w", ErrModelUnavailable, err)
	}
	return output, nil
}

func (s *Service) convertRomanized(ctx context.Context, text string, from indic.Language) (string, error) {
	if err := s.builtinSemaphore.Acquire(ctx, 1); err != nil {
		return "", fmt.Errorf("%w: %w", ErrModelUnavailable, err)
	}
	defer s.builtinSemaphore.Release(1)

	converted, err := s.dependencies.Romanized.ConvertRomanized(text, from)
	if err != nil {
		return "", ErrUnsupportedLanguage
	}
	return converted, nil
}

func (s *Service) translateWithPrimary(ctx context.Context, source sourceText) (string, error) {
	// The fallback answers sooner than a queue for a saturated model would.
	if !s.primarySemaphore.TryAcquire(1) {
		return "", fmt.Errorf("%d requests are already in flight", maxPrimaryConcurrency)
	}
	defer s.primarySemaphore.Release(1)

	ctx, cancel := context.WithTimeout(ctx, primaryTimeout)
	defer cancel()
	output, err := s.dependencies.Primary.Translate(ctx, source.text, source.language, source.terms)
	if err != nil {
		return "", err
	}
	tokens := indic.Tokenize(output)
	return output, errors.Join(source.checkScript(tokens), source.checkLiterals(tokens))
}

func (s *Service) translateWithBuiltin(ctx context.Context, source sourceText) (string, error) {
	if err := s.builtinSemaphore.Acquire(ctx, 1); err != nil {
		return "", err
	}
	defer s.builtinSemaphore.Release(1)

	output, err := s.dependencies.Builtin.Translate(ctx, source.text, source.language, source.terms)
	if err != nil {
		return "", err
	}
	return output, source.checkScript(indic.Tokenize(output))
}

func validateText(text string) error {
	isContent := func(character rune) bool {
		return !unicode.In(character, unicode.White_Space, unicode.Cc) && indic.FoldWord(string(character)) != ""
	}
	if !strings.ContainsFunc(text, isContent) {
		return ErrEmptyText
	}
	if utf8.RuneCountInString(text) > MaxTextLength {
		return ErrTextTooLong
	}
	return nil
}
