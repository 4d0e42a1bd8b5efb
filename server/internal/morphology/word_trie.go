package morphology

// WordTrie indexes values by word sequence. The zero value is empty, and so is a nil *WordTrie.
type WordTrie[Value any] struct {
	children map[string]*WordTrie[Value]
	values   []Value
}

// Insert appends value to the values of the node at the path words.
func (node *WordTrie[Value]) Insert(words []string, value Value) {
	for _, word := range words {
		child := node.children[word]
		if child == nil {
			if node.children == nil {
				node.children = map[string]*WordTrie[Value]{}
			}
			child = &WordTrie[Value]{}
			node.children[word] = child
		}
		node = child
	}
	node.values = append(node.values, value)
}

// Child returns the node reached by word, or nil.
func (node *WordTrie[Value]) Child(word string) *WordTrie[Value] {
	if node == nil {
		return nil
	}
	return node.children[word]
}

// Values returns the node's values in insertion order.
func (node *WordTrie[Value]) Values() []Value {
	if node == nil {
		return nil
	}
	return node.values
}
