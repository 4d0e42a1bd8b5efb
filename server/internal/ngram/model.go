// Package ngram estimates and queries back-off n-gram language models.
package ngram

import (
	"math"

	"mitthu/server/internal/modelfile"
	"mitthu/server/internal/trie"
)

// WordID identifies a word of a model's vocabulary.
type WordID = uint32

// The words that every model has.
const (
	Unknown WordID = iota
	SentenceStart
	SentenceEnd
	FirstFreeID
)

// MaxOrder is the length of the longest supported n-gram.
const MaxOrder = 5

// State is the history that determines the probability of the next word: element i is the node
// of the last i+1 words, or trie.Root if no n-gram extends them. The zero value has no history.
type State [MaxOrder - 1]trie.Node

// Model is immutable and safe for concurrent use.
type Model struct {
	ngrams *trie.Trie
	// costs and backoffCosts hold each node's negative logarithms, in units of costUnit.
	costs, backoffCosts []byte
}

const costUnit = 0.1

func quantizeCost(probability float64) byte {
	return byte(max(0, min(math.MaxUint8, math.Round(-math.Log(probability)/costUnit))))
}

// StartSentence returns the state before the first word of a sentence.
func (model *Model) StartSentence() State {
	return State{model.ngrams.FindChild(trie.Root, SentenceStart)}
}

// ScoreWord returns the natural logarithm of the probability of word after state, and the next state.
func (model *Model) ScoreWord(state State, word WordID) (float32, State) {
	var next State
	longest := model.ngrams.FindChild(trie.Root, word)
	length := 0
	for ; length < len(state); length++ {
		if model.ngrams.HasChildren(longest) {
			next[length] = longest
		}
		if state[length] == trie.Root {
			break
		}
		longer := model.ngrams.FindChild(state[length], word)
		if longer == trie.Root {
			break
		}
		longest = longer
	}
	cost := int(model.costs[longest])
	for ; length < len(state) && state[length] != trie.Root; length++ {
		cost += int(model.backoffCosts[state[length]])
	}
	return -costUnit * float32(cost), next
}

// ScoreWords returns the sum of ScoreWord over words, and the state after the last one.
func (model *Model) ScoreWords(state State, words []WordID) (float32, State) {
	var total, logProbability float32
	for _, word := range words {
		logProbability, state = model.ScoreWord(state, word)
		total += logProbability
	}
	return total, state
}

// Write appends the model to writer.
func (model *Model) Write(writer *modelfile.Writer) {
	model.ngrams.Write(writer)
	writer.WriteBytes(model.costs)
	writer.WriteBytes(model.backoffCosts)
}

// Read returns the model that Write stored. It is valid only if reader has no failure.
func Read(reader *modelfile.Reader) *Model {
	model := &Model{ngrams: trie.Read(reader), costs: reader.ReadBytes(), backoffCosts: reader.ReadBytes()}
	nodeCount := model.ngrams.CountNodes()
	reader.Require(len(model.costs) == nodeCount && len(model.backoffCosts) == nodeCount, "two costs per n-gram")
	return model
}
