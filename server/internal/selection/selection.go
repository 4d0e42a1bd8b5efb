// Package selection holds the linear model that chooses among the grammar's options for a word.
package selection

import (
	"hash/fnv"
	"maps"
	"math"
	"slices"

	"mitthu/server/internal/modelfile"
)

// DefaultBonus is added to the score of the option that the grammar's own rules choose, so a
// lexicon correction takes effect without retraining.
const DefaultBonus = 2

// weightScale converts weights to the integers that the file stores.
const weightScale = 256

// Feature is the hash of a property of an option, of its context, or of both.
type Feature uint32

// NewFeature returns the feature named by texts.
func NewFeature(texts ...string) Feature {
	hash := fnv.New32a()
	for _, text := range texts {
		hash.Write([]byte(text))
		hash.Write([]byte{0})
	}
	return Feature(hash.Sum32())
}

// Combine returns the feature for the ordered pair of feature and other.
func (feature Feature) Combine(other Feature) Feature {
	const goldenRatio = 0x9E3779B97F4A7C15 // The multiplier of Fibonacci hashing.
	pair := uint64(feature)<<32 | uint64(other)
	return Feature((pair ^ pair>>29) * goldenRatio >> 32)
}

// Weights maps each feature to its weight. A missing feature has weight 0.
type Weights map[Feature]float32

// Score returns the sum of the weights of features.
func (weights Weights) Score(features []Feature) float32 {
	var score float32
	for _, feature := range features {
		score += weights[feature]
	}
	return score
}

// Decision is a training example: the options that the grammar had at one point of a sentence.
type Decision struct {
	Options      []Option
	DefaultIndex int
}

// Option is one choice of a Decision.
type Option struct {
	Features []Feature
	// Prior is the score that the grammar's rules give the option.
	Prior float32
	// Reward measures the translation that the option leads to.
	Reward float32
}

// Encode returns the weights as a model file.
func (weights Weights) Encode() ([]byte, error) {
	features := []uint32{0}
	var quantized []uint32
	for _, feature := range slices.Sorted(maps.Keys(weights)) {
		features = append(features, uint32(feature))
		quantized = append(quantized, uint32(uint16(int16(math.Round(float64(weights[feature])*weightScale)))))
	}
	var writer modelfile.Writer
	writer.WriteOffsets(features)
	writer.WriteIntegers(quantized)
	return writer.Compress()
}

// DecodeWeights reverses Encode.
func DecodeWeights(file []byte) (Weights, error) {
	reader, err := modelfile.NewReader(file)
	if err != nil {
		return nil, err
	}
	features, quantized := reader.ReadOffsets(), reader.ReadIntegers()
	weights := make(Weights, len(quantized))
	if reader.Require(len(features) == len(quantized)+1, "one weight per feature") {
		for index, value := range quantized {
			weights[Feature(features[index+1])] = float32(int16(value)) / weightScale
		}
	}
	return weights, reader.Finish()
}
