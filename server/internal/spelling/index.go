package spelling

import (
	"maps"
	"math"
	"slices"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/modelfile"
	"mitthu/server/internal/trie"
)

// A cost is a negative natural logarithm of a probability. Files store it in units of costUnit.
const (
	costUnit = 0.1
	// notAWord is the stored cost of a node that is only a prefix.
	notAWord = math.MaxUint8
	// UnconfirmedWordCost is the cost of a word that the corpus has only once. Other words cost less.
	UnconfirmedWordCost = 18
)

var infiniteCost = float32(math.Inf(1))

func encodeCost(cost float32) byte {
	return byte(min(notAWord-1, max(0, cost/costUnit+0.5)))
}

func decodeCost(encoded byte) float32 {
	if encoded == notAWord {
		return infiniteCost
	}
	return costUnit * float32(encoded)
}

// WordIndex is a character trie of words and their costs. It is safe for concurrent use.
type WordIndex struct {
	words *trie.Trie
	// costs holds the cost of each node's word, and minCosts the lowest cost in each node's subtree.
	costs, minCosts []byte
}

// The prefixes under which a WordIndex lists the suffixes that follow a consonant or a vowel.
const (
	consonantSuffixMarker = '-'
	vowelSuffixMarker     = '+'
)

// GetSuffixMarker returns the prefix of the suffixes for a stem that ends in lastCharacter.
func GetSuffixMarker(lastCharacter rune) rune {
	if indic.IsConsonant(lastCharacter) {
		return consonantSuffixMarker
	}
	return vowelSuffixMarker
}

// NewWordIndex indexes the keys of costs, which are words or suffixes after their GetSuffixMarker.
func NewWordIndex(costs map[string]float32) *WordIndex {
	builder, costsByNode := trie.NewBuilder(), map[trie.Node]byte{}
	for _, word := range slices.Sorted(maps.Keys(costs)) {
		node := trie.Root
		for _, character := range word {
			node = builder.Insert(node, uint32(character))
		}
		costsByNode[node] = encodeCost(costs[word])
	}
	words, builderNodes := builder.Build(func(trie.Node) bool { return true })
	index := &WordIndex{words: words, costs: slices.Repeat([]byte{notAWord}, len(builderNodes))}
	for node, builderNode := range builderNodes {
		if cost, isWord := costsByNode[builderNode]; isWord {
			index.costs[node] = cost
		}
	}
	index.computeMinCosts()
	return index
}

// computeMinCosts relies on children following their parent in the trie's node order.
func (index *WordIndex) computeMinCosts() {
	index.minCosts = slices.Clone(index.costs)
	for node := range slices.Backward(index.minCosts) {
		if start, end := index.words.GetChildren(trie.Node(node)); start < end {
			index.minCosts[node] = min(index.minCosts[node], slices.Min(index.minCosts[start:end]))
		}
	}
}

// findDescendant returns the node that extends node by the characters of text.
func (index *WordIndex) findDescendant(node trie.Node, text string) (descendant trie.Node, isFound bool) {
	for _, character := range text {
		if node = index.words.FindChild(node, uint32(character)); node == trie.Root {
			return trie.Root, false
		}
	}
	return node, true
}

// findCost returns the cost of word, or infiniteCost if the index lacks it.
func (index *WordIndex) findCost(word string) float32 {
	node, _ := index.findDescendant(trie.Root, word)
	return decodeCost(index.costs[node])
}

// HasWord reports whether word is in the index.
func (index *WordIndex) HasWord(word string) bool {
	return index.findCost(word) < infiniteCost
}

func (index *WordIndex) write(writer *modelfile.Writer) {
	index.words.Write(writer)
	writer.WriteBytes(index.costs)
}

func readWordIndex(reader *modelfile.Reader) *WordIndex {
	index := &WordIndex{words: trie.Read(reader), costs: reader.ReadBytes()}
	if reader.Require(len(index.costs) == index.words.CountNodes(), "one cost per word index node") {
		index.computeMinCosts()
	}
	return index
}
