package openaicompat

import (
	"bytes"
	"context"
	"fmt"

	"github.com/sashabaranov/go-openai"

	"mitthu/server/internal/config"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/transcription"
)

// SpeechRecognizer transcribes with a speech model. It is safe for concurrent use.
type SpeechRecognizer struct {
	client    *openai.Client
	modelName string
	quota     Quota
}

// NewSpeechRecognizer returns a SpeechRecognizer that calls model within quota.
func NewSpeechRecognizer(model config.Model, quota Quota) *SpeechRecognizer {
	return &SpeechRecognizer{client: newAPIClient(model), modelName: model.Name, quota: quota}
}

// RecognizeSpeech implements transcription.Recognizer. It sends WAV, the one format that every
// compatible server accepts.
func (r *SpeechRecognizer) RecognizeSpeech(ctx context.Context, audio transcription.PCM, language indic.Language) (string, error) {
	if err := r.quota.ReserveRequest(ctx); err != nil {
		return "", err
	}
	response, err := r.client.CreateTranscription(ctx, openai.AudioRequest{
		Model:    r.modelName,
		Reader:   bytes.NewReader(audio.EncodeWAV()),
		FilePath: "audio.wav", // With Reader set, this is only the multipart file name.
		Language: string(language),
		Format:   openai.AudioResponseFormatJSON,
	})
	if err != nil {
		return "", fmt.Errorf("transcription: %w", redactError(err))
	}
	return response.Text, nil
}
