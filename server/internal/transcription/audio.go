package transcription

import (
	"encoding/binary"
	"slices"
	"time"
)

// The format of PCM.
const (
	SampleRate     = 16000
	bytesPerSample = 2
	bytesPerSecond = SampleRate * bytesPerSample
)

const (
	// frameSize is 20 ms of audio.
	frameSize = bytesPerSecond / 50
	// minSoundAmplitude is an RMS level of -50 dBFS, below quiet speech.
	minSoundAmplitude = 104
	// minSoundFrameCount is 100 ms: longer than a tap on the screen, shorter than a syllable.
	minSoundFrameCount = 5
)

// PCM is mono, 16-bit little-endian audio at SampleRate.
type PCM []byte

// Duration returns the length of the audio.
func (p PCM) Duration() time.Duration {
	return time.Duration(len(p)) * time.Second / bytesPerSecond
}

// EncodeWAV returns the audio as a WAV file.
func (p PCM) EncodeWAV() []byte {
	const headerSize, formatChunkSize, integerPCMFormat, channelCount = 44, 16, 1, 1
	order := binary.LittleEndian

	file := make([]byte, 0, headerSize+len(p))
	file = order.AppendUint32(append(file, "RIFF"...), uint32(headerSize-8+len(p)))
	file = order.AppendUint32(append(file, "WAVEfmt "...), formatChunkSize)
	file = order.AppendUint16(file, integerPCMFormat)
	file = order.AppendUint16(file, channelCount)
	file = order.AppendUint32(file, SampleRate)
	file = order.AppendUint32(file, bytesPerSecond)
	file = order.AppendUint16(file, bytesPerSample)
	file = order.AppendUint16(file, 8*bytesPerSample)
	file = order.AppendUint32(append(file, "data"...), uint32(len(p)))
	return append(file, p...)
}

func (p PCM) isSilent() bool {
	soundFrameCount := 0
	for frame := range slices.Chunk(p, frameSize) {
		if frame.computeVariance() >= minSoundAmplitude*minSoundAmplitude {
			soundFrameCount++
		}
		if soundFrameCount == minSoundFrameCount {
			return false
		}
	}
	return true
}

// computeVariance returns the signal's power without the microphone's DC offset.
func (p PCM) computeVariance() float64 {
	var sum, sumOfSquares float64
	sampleCount := len(p) / bytesPerSample
	for index := range sampleCount {
		sample := float64(int16(binary.LittleEndian.Uint16(p[index*bytesPerSample:])))
		sum += sample
		sumOfSquares += sample * sample
	}
	mean := sum / float64(sampleCount)
	return sumOfSquares/float64(sampleCount) - mean*mean
}
