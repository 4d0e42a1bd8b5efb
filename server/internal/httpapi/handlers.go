package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"strings"
	"unicode/utf8"

	"mitthu/server/internal/indic"
)

const (
	maxWordLength       = 64
	maxAlternativeCount = 5
)

// Translator serves /translate.
type Translator interface {
	Translate(ctx context.Context, text string, from indic.Language) (string, error)
}

// Speller serves /alternatives.
type Speller interface {
	ListAlternatives(word string, language indic.Language, maxCount int) []string
}

// Transcriber serves /transcribe.
type Transcriber interface {
	Transcribe(ctx context.Context, recording []byte, language indic.Language) (string, error)
}

// Services do the work behind the routes.
type Services struct {
	Translator  Translator
	Speller     Speller
	Transcriber Transcriber
}

// handlers implements StrictServerInterface.
type handlers struct {
	services Services
}

func (handlers) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth200JSONResponse{Status: HealthResponseStatusOk}, nil
}

func (h handlers) TranslateText(ctx context.Context, request TranslateTextRequestObject) (TranslateTextResponseObject, error) {
	from, err := parseLanguage("from", request.Body.From)
	if err != nil {
		return nil, err
	}
	to, err := parseLanguage("to", request.Body.To)
	if err != nil {
		return nil, err
	}
	if from == to {
		return nil, newError(ErrorCodeInvalidRequest, "from and to must differ")
	}
	output, err := h.services.Translator.Translate(ctx, request.Body.Text, from)
	if err != nil {
		return nil, err
	}
	return TranslateText200JSONResponse{Output: output}, nil
}

func (h handlers) ListAlternatives(_ context.Context, request ListAlternativesRequestObject) (ListAlternativesResponseObject, error) {
	language, err := parseLanguage("lang", request.Body.Lang)
	if err != nil {
		return nil, err
	}
	word, maxCount := strings.TrimSpace(request.Body.Word), request.Body.Max
	switch {
	case word == "":
		return nil, newError(ErrorCodeInvalidRequest, "word must not be empty")
	case utf8.RuneCountInString(word) > maxWordLength:
		return nil, newError(ErrorCodeTextTooLong, "word must have at most %d characters", maxWordLength)
	case maxCount < 1 || maxCount > maxAlternativeCount:
		return nil, newError(ErrorCodeInvalidRequest, "max must be from 1 to %d", maxAlternativeCount)
	}
	items := h.services.Speller.ListAlternatives(word, language, maxCount)
	if items == nil {
		items = []string{} // A nil slice encodes as null.
	}
	return ListAlternatives200JSONResponse{Items: items}, nil
}

func (h handlers) TranscribeAudio(ctx context.Context, request TranscribeAudioRequestObject) (TranscribeAudioResponseObject, error) {
	recording, languageCode, err := readTranscribeForm(request.Body)
	if err != nil {
		return nil, newError(ErrorCodeInvalidRequest, "the multipart body is malformed")
	}
	if recording == nil {
		return nil, newError(ErrorCodeInvalidRequest, "audio is required")
	}
	language, err := parseLanguage("lang", Language(languageCode))
	if err != nil {
		return nil, err
	}
	text, err := h.services.Transcriber.Transcribe(ctx, recording, language)
	if err != nil {
		return nil, err
	}
	return TranscribeAudio200JSONResponse{Text: text}, nil
}

// readTranscribeForm returns nil for a missing part. It avoids ReadForm, which can write to disk.
func readTranscribeForm(form *multipart.Reader) (recording, languageCode []byte, err error) {
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return recording, languageCode, nil
		}
		if err != nil {
			return nil, nil, err
		}
		switch part.FormName() {
		case "audio":
			recording, err = io.ReadAll(part)
		case "lang":
			languageCode, err = io.ReadAll(part)
		}
		if err != nil {
			return nil, nil, err
		}
	}
}

func parseLanguage(fieldName string, code Language) (indic.Language, error) {
	if code == "" {
		return "", newError(ErrorCodeInvalidRequest, "%s is required", fieldName)
	}
	if !code.Valid() {
		return "", newError(ErrorCodeUnsupportedLanguage, "%s must be hi or gu", fieldName)
	}
	return indic.Language(code), nil
}
