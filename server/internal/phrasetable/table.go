// Package phrasetable stores the translations of source phrases with their corpus statistics.
package phrasetable

import (
	"math"
	"slices"

	"mitthu/server/internal/modelfile"
	"mitthu/server/internal/ngram"
	"mitthu/server/internal/trie"
)

// The indexes of a phrase pair's Scores.
const (
	ForwardProbability      = iota // log p(target | source)
	BackwardProbability            // log p(source | target)
	ForwardLexicalWeight           // log p(target | source), word by word
	BackwardLexicalWeight          // log p(source | target), word by word
	ConversationProbability        // log p(target | source) in conversational text, less ForwardProbability
	InverseCount                   // 1 / number of occurrences
	CognateOverlap                 // Character n-grams that the two sides share
	ExpectedOverlap                // Character n-grams shared with the source's translations in the corpus
	UnalignedSourceCount           // Source morphs with no link
	UnalignedTargetCount           // Target morphs with no link
	ScoreCount
)

// Scores holds the statistics of a phrase pair.
type Scores [ScoreCount]float32

// scoreUnits holds the precision with which each score is stored in a signed byte.
var scoreUnits = Scores{0.2, 0.25, 0.5, 0.5, 0.25, 0.1, 0.5, 0.25, 0.5, 0.5}

// Pair is a source phrase and one of its translations.
type Pair struct {
	Source, Target []ngram.WordID
	Scores         Scores
}

// Table is immutable and safe for concurrent use.
type Table struct {
	sources       *trie.Trie
	pairOffsets   []uint32 // The range of pair indexes of each source node.
	targetOffsets []uint32 // The range of targetWords of each pair.
	targetWords   []ngram.WordID
	scores        [ScoreCount][]byte // One column per score, indexed by pair.
}

// New returns a table of pairs. The translations of a source phrase keep their order.
func New(pairs []Pair) *Table {
	builder := trie.NewBuilder()
	pairsBySource := map[trie.Node][]*Pair{}
	for index := range pairs {
		node := builder.Insert(trie.Root, pairs[index].Source...)
		pairsBySource[node] = append(pairsBySource[node], &pairs[index])
	}
	sources, nodes := builder.Build(func(trie.Node) bool { return true })
	table := &Table{sources: sources, pairOffsets: []uint32{0}, targetOffsets: []uint32{0}}
	for _, node := range nodes {
		for _, pair := range pairsBySource[node] {
			table.appendPair(pair)
		}
		table.pairOffsets = append(table.pairOffsets, uint32(len(table.targetOffsets)-1))
	}
	return table
}

func (table *Table) appendPair(pair *Pair) {
	table.targetWords = append(table.targetWords, pair.Target...)
	table.targetOffsets = append(table.targetOffsets, uint32(len(table.targetWords)))
	for column, score := range pair.Scores {
		units := max(math.MinInt8, min(math.MaxInt8, math.Round(float64(score/scoreUnits[column]))))
		table.scores[column] = append(table.scores[column], byte(int8(units)))
	}
}

// AppendPairs appends to pairs each pair whose source is a prefix of words, shortest source first.
// The results share memory with words and the table, and must not be modified.
func (table *Table) AppendPairs(pairs []Pair, words []ngram.WordID) []Pair {
	node := trie.Root
	for last, word := range words {
		if node = table.sources.FindChild(node, word); node == trie.Root {
			break
		}
		for index := table.pairOffsets[node]; index < table.pairOffsets[node+1]; index++ {
			pair := Pair{Source: words[:last+1], Target: table.targetWords[table.targetOffsets[index]:table.targetOffsets[index+1]]}
			for column := range pair.Scores {
				pair.Scores[column] = float32(int8(table.scores[column][index])) * scoreUnits[column]
			}
			pairs = append(pairs, pair)
		}
	}
	return pairs
}

// Write appends the table to writer.
func (table *Table) Write(writer *modelfile.Writer) {
	table.sources.Write(writer)
	writer.WriteOffsets(table.pairOffsets)
	writer.WriteOffsets(table.targetOffsets)
	writer.WriteIntegers(table.targetWords)
	for _, column := range table.scores {
		writer.WriteBytes(column)
	}
}

// Read returns the table that Write stored. It is valid only if reader has no failure.
func Read(reader *modelfile.Reader, targetVocabularySize int) *Table {
	table := &Table{
		sources:       trie.Read(reader),
		pairOffsets:   reader.ReadOffsets(),
		targetOffsets: reader.ReadOffsets(),
		targetWords:   reader.ReadIntegers(),
	}
	sourceCount, pairCount := len(table.pairOffsets)-1, len(table.targetOffsets)-1
	reader.Require(sourceCount == table.sources.CountNodes() && int(table.pairOffsets[sourceCount]) == pairCount, "one source per phrase pair")
	reader.Require(int(table.targetOffsets[pairCount]) == len(table.targetWords), "one phrase pair per target word")
	reader.Require(len(table.targetWords) == 0 || int(slices.Max(table.targetWords)) < targetVocabularySize, "target words within the vocabulary")
	for column := range table.scores {
		table.scores[column] = reader.ReadBytes()
		reader.Require(len(table.scores[column]) == pairCount, "one score per phrase pair")
	}
	return table
}
