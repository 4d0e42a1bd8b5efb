package transcription

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os/exec"
	"runtime"
	"time"

	"golang.org/x/sync/semaphore"
)

// webMSignature is the ID of the EBML header, which starts every WebM file.
var webMSignature = []byte{0x1A, 0x45, 0xDF, 0xA3}

func listFFmpegArguments(recording []byte) []string {
	// An m4a file has its index at the end. The async protocol buffers the pipe in memory, so that
	// ffmpeg can seek back to the samples. WebM needs no seek, and async intermittently loses parts of it.
	input := "async:pipe:0"
	if bytes.HasPrefix(recording, webMSignature) {
		input = "pipe:0"
	}
	return []string{
		"-loglevel", "quiet",
		// With these allowlists, an uploaded playlist can open no file or URL.
		"-protocol_whitelist", "async,pipe",
		"-format_whitelist", "mov,matroska",
		"-codec_whitelist", "aac,opus",
		"-i", input,
		// One second more than the limit shows that a recording exceeds it, and bounds the output.
		"-t", fmt.Sprint((MaxDuration + time.Second).Seconds()),
		"-ac", "1", "-ar", fmt.Sprint(SampleRate), "-f", "s16le",
		"-flush_packets", "0", // The default is one write for each packet.
		"pipe:1",
	}
}

// FFmpegDecoder decodes recordings through pipes, so that audio never reaches the disk.
// It is safe for concurrent use, and runs at most one process per CPU.
type FFmpegDecoder struct {
	executablePath string
	semaphore      *semaphore.Weighted
}

// NewFFmpegDecoder fails if ffmpeg is not on PATH.
func NewFFmpegDecoder() (*FFmpegDecoder, error) {
	executablePath, err := exec.LookPath("ffmpeg")
	if err != nil {
		return nil, errors.New("voice input needs ffmpeg on PATH: install it, or unset the VOSK_* and TRANSCRIPTION_* variables")
	}
	return &FFmpegDecoder{executablePath: executablePath, semaphore: semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))}, nil
}

// Decode converts an m4a or WebM recording to PCM, truncated one second after MaxDuration.
func (d *FFmpegDecoder) Decode(ctx context.Context, recording []byte) (PCM, error) {
	if err := d.semaphore.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for ffmpeg: %w", err)
	}
	defer d.semaphore.Release(1)

	var output bytes.Buffer
	command := exec.CommandContext(ctx, d.executablePath, listFFmpegArguments(recording)...)
	command.Stdin, command.Stdout = bytes.NewReader(recording), &output
	err := command.Run()

	_, isRejected := errors.AsType[*exec.ExitError](err)
	switch {
	case ctx.Err() != nil:
		return nil, fmt.Errorf("run ffmpeg: %w", ctx.Err())
	case err != nil && !isRejected:
		return nil, fmt.Errorf("run ffmpeg: %w", err)
	case isRejected || output.Len() == 0:
		return nil, ErrInvalidAudio
	}
	return output.Bytes(), nil
}
