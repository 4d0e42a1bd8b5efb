package main

import (
	"log/slog"

	"mitthu/server/data"
	"mitthu/server/internal/builtin"
	"mitthu/server/internal/config"
	"mitthu/server/internal/httpapi"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/openaicompat"
	"mitthu/server/internal/quota"
	"mitthu/server/internal/spelling"
	"mitthu/server/internal/transcription"
	"mitthu/server/internal/translation"
	"mitthu/server/internal/vosk"
)

// builtinModels are the models embedded in the binary.
type builtinModels struct {
	translator translation.Translator
	speller    interface {
		httpapi.Speller
		translation.RomanizedConverter
	}
}

func loadBuiltinModels() (builtinModels, error) {
	translator, err := builtin.LoadTranslator()
	if err != nil {
		return builtinModels{}, err
	}
	speller, err := spelling.LoadSpeller(data.SpellingFiles, translator)
	return builtinModels{translator: translator, speller: speller}, err
}

func newTranslationService(
	settings config.Server, models builtinModels, usage quota.Store, terms translation.Glossary, logger *slog.Logger,
) *translation.Service {
	dependencies := translation.Dependencies{Builtin: models.translator, Romanized: models.speller, Glossary: terms, Logger: logger}
	if model := settings.Chat; model.IsConfigured() {
		dependencies.Primary = openaicompat.NewChatTranslator(model, quota.NewLimiter(usage, model.Name, settings.ModelDailyRequestLimit))
	}
	return translation.NewService(dependencies)
}

func newTranscriptionService(settings config.Server, usage quota.Store) (*transcription.Service, error) {
	recognizers := map[indic.Language]transcription.Recognizer{}
	if model := settings.Transcription; model.IsConfigured() {
		recognizer := openaicompat.NewSpeechRecognizer(model, quota.NewLimiter(usage, model.Name, settings.ModelDailyRequestLimit))
		recognizers[indic.Hindi], recognizers[indic.Gujarati] = recognizer, recognizer
	}
	if url := settings.Vosk.HindiURL; url != "" {
		recognizers[indic.Hindi] = vosk.NewClient(url)
	}
	if url := settings.Vosk.GujaratiURL; url != "" {
		recognizers[indic.Gujarati] = vosk.NewClient(url)
	}
	if len(recognizers) == 0 {
		return transcription.NewService(nil, nil), nil // Without voice input, ffmpeg is optional.
	}

	decoder, err := transcription.NewFFmpegDecoder()
	if err != nil {
		return nil, err
	}
	return transcription.NewService(decoder, recognizers), nil
}

func logMissingSpeechServers(settings config.Server, logger *slog.Logger) {
	switch {
	case settings.Transcription.IsConfigured():
	case !settings.Vosk.IsConfigured():
		logger.Warn("voice input is off: set VOSK_HI_URL and VOSK_GU_URL, or TRANSCRIPTION_BASE_URL and TRANSCRIPTION_MODEL")
	case settings.Vosk.HindiURL == "":
		logger.Warn("voice input is off for Hindi: set VOSK_HI_URL")
	case settings.Vosk.GujaratiURL == "":
		logger.Warn("voice input is off for Gujarati: set VOSK_GU_URL")
	}
}
