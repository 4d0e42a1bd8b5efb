package trie

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

var sequences = [][]uint32{{7, 2}, {0}, {1, 900}, {1, 3, 5}, {1, 0}}

func newTestBuilder() *Builder {
	builder := NewBuilder()
	for _, sequence := range sequences {
		builder.Insert(Root, sequence...)
	}
	return builder
}

func TestBuiltTrieFindsEveryInsertedSequence(t *testing.T) {
	builder := newTestBuilder()
	trie, builderNodes := builder.Build(func(Node) bool { return true })
	for _, expected := range sequences {
		node := Root
		for _, label := range expected {
			node = trie.FindChild(node, label)
		}
		assert.Equal(t, expected, builder.GetSequence(builderNodes[node]))
	}
}

func TestFindChildReturnsRootForMissingLabel(t *testing.T) {
	trie, _ := newTestBuilder().Build(func(Node) bool { return true })
	for _, label := range []uint32{2, 6, 900} {
		assert.Equal(t, Root, trie.FindChild(Root, label))
	}
}

func TestBuildDropsDescendantsOfRejectedNode(t *testing.T) {
	builder := newTestBuilder()
	rejected := builder.Insert(Root, 1)
	trie, _ := builder.Build(func(node Node) bool { return node != rejected })
	assert.Equal(t, []uint32{0, 0, 7, 2}, trie.labels)
}
