package trie

import (
	"cmp"
	"slices"
)

// Builder is a mutable trie. It numbers its nodes in order of insertion.
type Builder struct {
	edges []edge
	nodes map[edge]Node
}

type edge struct {
	parent Node
	label  uint32
}

// NewBuilder returns a builder that holds only Root.
func NewBuilder() *Builder {
	return &Builder{edges: []edge{{}}, nodes: map[edge]Node{}}
}

// CountNodes returns the number of nodes, including Root.
func (builder *Builder) CountNodes() int {
	return len(builder.edges)
}

// Insert returns the node that extends parent by labels, and creates the nodes that are missing.
func (builder *Builder) Insert(parent Node, labels ...uint32) Node {
	for _, label := range labels {
		key := edge{parent, label}
		child, exists := builder.nodes[key]
		if !exists {
			child = Node(len(builder.edges))
			builder.nodes[key] = child
			builder.edges = append(builder.edges, key)
		}
		parent = child
	}
	return parent
}

// GetParent returns the node of the sequence without its last label.
func (builder *Builder) GetParent(node Node) Node {
	return builder.edges[node].parent
}

// GetSequence returns the labels from Root to node.
func (builder *Builder) GetSequence(node Node) []uint32 {
	var labels []uint32
	for ; node != Root; node = builder.GetParent(node) {
		labels = append(labels, builder.edges[node].label)
	}
	slices.Reverse(labels)
	return labels
}

// Build returns a Trie of the nodes that satisfy isKept along with all their ancestors, and for
// each node of that Trie the corresponding node of the builder.
func (builder *Builder) Build(isKept func(Node) bool) (*Trie, []Node) {
	children := make([][]Node, len(builder.edges))
	for node := Root + 1; int(node) < len(builder.edges); node++ {
		if parent := builder.GetParent(node); isKept(node) {
			children[parent] = append(children[parent], node)
		}
	}
	trie := &Trie{childOffsets: []uint32{1}}
	queue := []Node{Root}
	for index := 0; index < len(queue); index++ {
		node := queue[index]
		slices.SortFunc(children[node], func(first, second Node) int {
			return cmp.Compare(builder.edges[first].label, builder.edges[second].label)
		})
		queue = append(queue, children[node]...)
		trie.labels = append(trie.labels, builder.edges[node].label)
		trie.childOffsets = append(trie.childOffsets, uint32(len(queue)))
	}
	return trie, queue
}
