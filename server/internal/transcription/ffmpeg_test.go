package transcription

import (
	"bytes"
	"context"
	"encoding/binary"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"runtime"
	"slices"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/audiotest"
	"mitthu/server/internal/modeltest"
)

func newDecoder(t testing.TB) *FFmpegDecoder {
	decoder, err := NewFFmpegDecoder()
	require.NoError(t, err)
	return decoder
}

func TestDecodeReturnsWholeRecording(t *testing.T) {
	for name, format := range map[string]audiotest.Format{
		"m4a":                 audiotest.M4A,
		"m4a stereo 44.1 kHz": audiotest.M4A + " -ac 2 -ar 44100 -b:a 128k",
		"WebM":                audiotest.WebM,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			audio, err := newDecoder(t).Decode(t.Context(), audiotest.GenerateRecording(t, audiotest.Tone, time.Minute, format))

			require.NoError(t, err)
			assert.InDelta(t, time.Minute, audio.Duration(), float64(encoderPadding))
		})
	}
}

func TestWebMIsReadWithoutAsyncProtocol(t *testing.T) {
	recording := audiotest.GenerateRecording(t, audiotest.Tone, time.Second, audiotest.WebM)

	assert.Contains(t, listFFmpegArguments(recording), "pipe:0")
}

func TestDecodeReturnsWholeM4AOfMaximumSize(t *testing.T) {
	t.Parallel()
	recording := audiotest.GenerateRecording(t, audiotest.Tone, time.Minute, audiotest.M4A)
	// A "free" box between the samples and the index makes ffmpeg seek back over the whole limit.
	freeBox := make([]byte, MaxRecordingSize-len(recording))
	binary.BigEndian.PutUint32(freeBox, uint32(len(freeBox)))
	copy(freeBox[4:], "free")
	recording = slices.Insert(recording, bytes.LastIndex(recording, []byte("moov"))-4, freeBox...)

	audio, err := newDecoder(t).Decode(t.Context(), recording)

	require.NoError(t, err)
	assert.InDelta(t, time.Minute, audio.Duration(), float64(encoderPadding))
}

func TestDecodeRejectsInvalidRecording(t *testing.T) {
	m4a := audiotest.GenerateRecording(t, audiotest.Tone, 5*time.Second, audiotest.M4A)
	for name, recording := range map[string][]byte{
		"empty":         {},
		"text":          []byte("नमस्ते"),
		"truncated m4a": m4a[:len(m4a)/2],
		"WAV":           audiotest.GenerateRecording(t, audiotest.Tone, time.Second, "-f wav"),
	} {
		_, err := newDecoder(t).Decode(t.Context(), recording)

		assert.ErrorIs(t, err, ErrInvalidAudio, name)
	}
}

func TestDecodeOpensNothingInPlaylist(t *testing.T) {
	recording := audiotest.GenerateRecording(t, audiotest.Tone, time.Second, audiotest.M4A)
	server := modeltest.StartOpenAIServer(t, modeltest.ReplyWithBody(200, string(recording)))
	path := filepath.Join(t.TempDir(), "private.m4a")
	require.NoError(t, os.WriteFile(path, recording, 0o600))

	for _, playlist := range []string{
		fmt.Sprintf("#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n%s/a.m4a\n#EXT-X-ENDLIST\n", server.BaseURL),
		fmt.Sprintf("ffconcat version 1.0\nfile 'file:%s'\n", path),
	} {
		_, err := newDecoder(t).Decode(t.Context(), []byte(playlist))

		assert.ErrorIs(t, err, ErrInvalidAudio)
	}
	assert.Empty(t, server.ListRequests())
}

func TestDecodeWaitsWhileEveryCPURunsFFmpeg(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		decoder := newDecoder(t)
		require.True(t, decoder.semaphore.TryAcquire(int64(runtime.GOMAXPROCS(0))))
		ctx, cancel := context.WithTimeout(t.Context(), time.Second)
		defer cancel()

		_, err := decoder.Decode(ctx, nil)

		assert.ErrorIs(t, err, context.DeadlineExceeded)
	})
}

func TestNewFFmpegDecoderExplainsMissingExecutable(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	_, err := NewFFmpegDecoder()

	assert.ErrorContains(t, err, "needs ffmpeg on PATH")
}

func TestEncodeWAVMatchesFFmpeg(t *testing.T) {
	audio := generateSquareWave(1000, time.Second)
	path := filepath.Join(t.TempDir(), "expected.wav")
	command := exec.Command("ffmpeg", "-f", "s16le", "-ar", "16000", "-i", "pipe:0", "-bitexact", path)
	command.Stdin = bytes.NewReader(audio)
	require.NoError(t, command.Run())
	expected, err := os.ReadFile(path)
	require.NoError(t, err)

	assert.Equal(t, expected, audio.EncodeWAV())
}
