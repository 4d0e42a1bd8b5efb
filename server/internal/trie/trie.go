// Package trie stores sequences of integer labels in a prefix tree made of two flat arrays.
// Callers keep the values of the nodes in their own arrays, indexed by Node.
package trie

import (
	"slices"

	"mitthu/server/internal/modelfile"
)

// Node is the index of a sequence.
type Node = uint32

// Root is the empty sequence. It is no node's child, so it also means "not found".
const Root Node = 0

// Trie is immutable and safe for concurrent use.
type Trie struct {
	// labels holds the last label of each node. Nodes are in breadth-first order, and siblings
	// are sorted by label.
	labels []uint32
	// The children of node n are the nodes from childOffsets[n] up to childOffsets[n+1].
	childOffsets []uint32
}

// CountNodes returns the number of nodes, including Root.
func (trie *Trie) CountNodes() int {
	return len(trie.labels)
}

// HasChildren reports whether any sequence extends node.
func (trie *Trie) HasChildren(node Node) bool {
	return trie.childOffsets[node] < trie.childOffsets[node+1]
}

// GetChildren returns the range [start, end) of the children of node, which are sorted by label.
func (trie *Trie) GetChildren(node Node) (start, end Node) {
	return trie.childOffsets[node], trie.childOffsets[node+1]
}

// GetLabel returns the last label of the sequence of node.
func (trie *Trie) GetLabel(node Node) uint32 {
	return trie.labels[node]
}

// FindChild returns the node that extends parent by label, or Root if there is none.
func (trie *Trie) FindChild(parent Node, label uint32) Node {
	start := trie.childOffsets[parent]
	siblings := trie.labels[start:trie.childOffsets[parent+1]]
	// Labels are distinct and sorted, so the index of label is at most label. This shortens the
	// search for frequent words, which have small labels.
	if int(label) < len(siblings) {
		if siblings[label] == label {
			return start + label
		}
		siblings = siblings[:label]
	}
	if index, isFound := slices.BinarySearch(siblings, label); isFound {
		return start + Node(index)
	}
	return Root
}

// Write appends the trie to writer. Each label is stored as its distance from the previous sibling.
func (trie *Trie) Write(writer *modelfile.Writer) {
	distances := slices.Clone(trie.labels)
	childCounts := make([]uint32, len(trie.labels))
	for parent := range childCounts {
		start, end := trie.childOffsets[parent], trie.childOffsets[parent+1]
		childCounts[parent] = end - start
		for child := start + 1; child < end; child++ {
			distances[child] -= trie.labels[child-1]
		}
	}
	writer.WriteIntegers(distances)
	writer.WriteIntegers(childCounts)
}

// Read returns the trie that Write stored. It is valid only if reader has no failure.
func Read(reader *modelfile.Reader) *Trie {
	trie := &Trie{labels: reader.ReadIntegers(), childOffsets: reader.ReadOffsets()}
	nodeCount := len(trie.labels)
	isConsistent := len(trie.childOffsets) == nodeCount+1 && int(trie.childOffsets[nodeCount]) == nodeCount-1
	if !reader.Require(isConsistent, "one parent per trie node") {
		return trie
	}
	for index := range trie.childOffsets {
		trie.childOffsets[index]++ // The first child follows Root.
	}
	for parent := range nodeCount {
		for child := trie.childOffsets[parent] + 1; child < trie.childOffsets[parent+1]; child++ {
			trie.labels[child] += trie.labels[child-1]
		}
	}
	return trie
}
