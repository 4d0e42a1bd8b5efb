package transcription

import (
	"bytes"
	"context"
	"encoding/binary"
	"errors"
	"slices"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/audiotest"
	"mitthu/server/internal/indic"
)

var sampleSound = generateSquareWave(3000, time.Second)

func generateSquareWave(amplitude int16, duration time.Duration) PCM {
	period, _ := binary.Append(nil, binary.LittleEndian, []int16{amplitude, -amplitude})
	return bytes.Repeat(period, int(duration*SampleRate/time.Second/2))
}

// identityDecoder treats the recording as PCM.
type identityDecoder struct{}

func (identityDecoder) Decode(_ context.Context, recording []byte) (PCM, error) {
	return recording, nil
}

type fakeRecognizer struct {
	transcript     string
	err            error
	isUnresponsive bool
	callCount      atomic.Int32
}

func (f *fakeRecognizer) RecognizeSpeech(ctx context.Context, _ PCM, _ indic.Language) (string, error) {
	f.callCount.Add(1)
	if f.isUnresponsive {
		<-ctx.Done()
		return "", ctx.Err()
	}
	return f.transcript, f.err
}

func newService(decoder Decoder, recognizer Recognizer) *Service {
	return NewService(decoder, map[indic.Language]Recognizer{indic.Hindi: recognizer, indic.Gujarati: recognizer})
}

func TestTranscribeReturnsTextInRequestedScript(t *testing.T) {
	for name, testCase := range map[string]struct {
		language             indic.Language
		transcript, expected string
	}{
		"extra whitespace":        {indic.Hindi, " आप कैसे\n हैं?\n", "आप कैसे हैं?"},
		"Devanagari for Gujarati": {indic.Gujarati, "तमे केम छो।", "તમે કેમ છો."},
		"Gujarati for Hindi":      {indic.Hindi, "આપ કૈસે હૈં", "आप कैसे हैं"},
		"a Latin name":            {indic.Hindi, "WhatsApp खोलो", "WhatsApp खोलो"},
		"a number":                {indic.Hindi, "108", "108"},
		"invalid UTF-8":           {indic.Gujarati, "કેમ છો\uFFFD", "કેમ છો"},
		"annotations":             {indic.Hindi, "[unk] पानी <noise>", "पानी"},
		"only punctuation":        {indic.Hindi, "...", ""},
		"English":                 {indic.Hindi, "Thanks for watching!", ""},
		"Urdu":                    {indic.Hindi, "آپ کیسے ہیں", ""},
		"partly Bengali":          {indic.Gujarati, "તમે કેમ আছেন", ""},
	} {
		t.Run(name, func(t *testing.T) {
			service := newService(identityDecoder{}, &fakeRecognizer{transcript: testCase.transcript})

			actual, err := service.Transcribe(t.Context(), sampleSound, testCase.language)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestTranscribeCallsNoModelForSilence(t *testing.T) {
	silence := generateSquareWave(0, 2*time.Second)
	for name, audio := range map[string]PCM{
		"digital silence": silence,
		"quiet room":      generateSquareWave(40, 2*time.Second),
		"DC offset":       bytes.Repeat([]byte{0, 4}, SampleRate),
		"one tap":         slices.Concat(silence, generateSquareWave(9000, 40*time.Millisecond)),
	} {
		t.Run(name, func(t *testing.T) {
			recognizer := &fakeRecognizer{transcript: "धन्यवाद"}

			actual, err := newService(identityDecoder{}, recognizer).Transcribe(t.Context(), audio, indic.Hindi)

			require.NoError(t, err)
			assert.Empty(t, actual)
			assert.Zero(t, recognizer.callCount.Load())
		})
	}
}

func TestTranscribeDetectsOneQuietWordInLongSilence(t *testing.T) {
	audio := slices.Concat(generateSquareWave(0, 50*time.Second), generateSquareWave(200, 200*time.Millisecond))

	actual, err := newService(identityDecoder{}, &fakeRecognizer{transcript: "हाँ"}).Transcribe(t.Context(), audio, indic.Hindi)

	require.NoError(t, err)
	assert.Equal(t, "हाँ", actual)
}

func TestTranscribeEnforcesMaxDuration(t *testing.T) {
	t.Parallel()
	service := newService(newDecoder(t), &fakeRecognizer{})
	for duration, expected := range map[time.Duration]error{MaxDuration: nil, MaxDuration + time.Second: ErrAudioTooLong} {
		_, err := service.Transcribe(t.Context(), audiotest.GenerateRecording(t, audiotest.Tone, duration, audiotest.M4A), indic.Hindi)

		assert.ErrorIs(t, err, expected, duration)
	}
}

func TestTranscribeRejectsOversizedRecording(t *testing.T) {
	_, err := newService(identityDecoder{}, &fakeRecognizer{}).Transcribe(t.Context(), make([]byte, MaxRecordingSize+1), indic.Hindi)

	assert.ErrorIs(t, err, ErrAudioTooLarge)
}

func TestTranscribeRejectsLanguageWithoutRecognizer(t *testing.T) {
	service := NewService(identityDecoder{}, map[indic.Language]Recognizer{indic.Hindi: &fakeRecognizer{}})

	_, err := service.Transcribe(t.Context(), sampleSound, indic.Gujarati)

	assert.ErrorIs(t, err, ErrNotConfigured)
}

func TestTranscribeReportsModelFailure(t *testing.T) {
	service := newService(identityDecoder{}, &fakeRecognizer{err: errors.New("status 500")})

	_, err := service.Transcribe(t.Context(), sampleSound, indic.Hindi)

	assert.ErrorIs(t, err, ErrModelUnavailable)
}

func TestTranscribeTimesOutNineSecondsAfterRecordingDuration(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service := newService(identityDecoder{}, &fakeRecognizer{isUnresponsive: true})
		start := time.Now()

		_, err := service.Transcribe(t.Context(), generateSquareWave(3000, 20*time.Second), indic.Hindi)

		assert.ErrorIs(t, err, ErrModelUnavailable)
		assert.Equal(t, 29*time.Second, time.Since(start))
	})
}

func TestTranscribeBoundsModelConcurrency(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		recognizer := &fakeRecognizer{isUnresponsive: true}
		service := newService(identityDecoder{}, recognizer)

		for range maxModelConcurrency + 3 {
			go func() { _, _ = service.Transcribe(t.Context(), sampleSound, indic.Hindi) }()
		}
		synctest.Wait()

		assert.EqualValues(t, maxModelConcurrency, recognizer.callCount.Load())
	})
}
