// Package audiotest generates recordings for tests, with ffmpeg.
package audiotest

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// Signal is an ffmpeg audio source.
type Signal string

// The signals.
const (
	Tone Signal = "sine=frequency=440"
	// Silence is a quiet room: noise at about -60 dBFS.
	Silence Signal = "anoisesrc=amplitude=0.002:seed=1"
)

// Format is a list of ffmpeg output options.
type Format string

// The formats of the phones and of the browser preview.
const (
	// M4A has its index after the samples.
	M4A Format = "-ac 1 -ar 16000 -c:a aac -aac_coder fast -b:a 32k -f ipod"
	// WebM has no duration or index, like the output of MediaRecorder.
	WebM Format = "-ac 1 -ar 48000 -c:a libopus -compression_level 0 -b:a 32k -live 1 -f webm"
)

// GenerateRecording returns signal, encoded in format.
func GenerateRecording(t testing.TB, signal Signal, duration time.Duration, format Format) []byte {
	t.Helper()
	path := filepath.Join(t.TempDir(), "recording")
	arguments := strings.Fields(fmt.Sprintf("-loglevel error -f lavfi -i %s -t %g %s", signal, duration.Seconds(), format))
	output, err := exec.CommandContext(t.Context(), "ffmpeg", append(arguments, path)...).CombinedOutput()
	require.NoError(t, err, "the tests need ffmpeg on PATH: %s", output)

	recording, err := os.ReadFile(path)
	require.NoError(t, err)
	return recording
}
