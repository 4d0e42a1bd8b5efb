// Package glossary finds the operator's forced translations of names and terms in text.
package glossary

import (
	"slices"

	"mitthu/server/internal/indic"
)

// Entry forces SourceTerm to translate as TargetTerm. A term may have several words.
type Entry struct {
	SourceLanguage         indic.Language
	SourceTerm, TargetTerm string
}

// Match is an occurrence of an entry's source term in the word range [Start, End).
type Match struct {
	Entry      Entry
	Start, End int
	// Suffix is the Gujarati case suffix attached to the last word, or empty.
	Suffix string
}

// Index is an immutable set of entries, safe for concurrent use. A nil *Index is empty.
type Index struct {
	// root has one child per language code. Deeper levels are keyed by folded word.
	root trieNode
}

type trieNode struct {
	children map[string]*trieNode
	entry    *Entry
}

// NewIndex indexes entries by folded source term. Of two entries with the same key, the later wins.
func NewIndex(entries []Entry) *Index {
	index := &Index{}
	for _, entry := range entries {
		node := index.root.addChild(string(entry.SourceLanguage))
		for _, word := range indic.FoldText(entry.SourceTerm) {
			node = node.addChild(word)
		}
		node.entry = &entry
	}
	return index
}

func (node *trieNode) addChild(key string) *trieNode {
	if node.children == nil {
		node.children = map[string]*trieNode{}
	}
	if node.children[key] == nil {
		node.children[key] = &trieNode{}
	}
	return node.children[key]
}

// FindEntries returns the distinct entries whose source term occurs in text, in text order.
func (index *Index) FindEntries(text string, from indic.Language) []Entry {
	var entries []Entry
	for _, match := range index.FindMatches(indic.FoldText(text), from) {
		if !slices.Contains(entries, match.Entry) {
			entries = append(entries, match.Entry)
		}
	}
	return entries
}

// FindMatches returns the leftmost-longest, non-overlapping matches in words, which are folded
// tokens without whitespace. A Gujarati term also matches with a case suffix.
func (index *Index) FindMatches(words []string, from indic.Language) []Match {
	if index == nil {
		return nil
	}
	var matches []Match
	for start := 0; start < len(words); start++ {
		if match, isFound := index.findLongestMatch(words, start, from); isFound {
			matches = append(matches, match)
			start = match.End - 1
		}
	}
	return matches
}

func (index *Index) findLongestMatch(words []string, start int, from indic.Language) (match Match, isFound bool) {
	node := index.root.children[string(from)]
	for end := start; end < len(words) && node != nil; end++ {
		if entry, suffix := node.findLastWord(words[end]); entry != nil {
			match, isFound = Match{Entry: *entry, Start: start, End: end + 1, Suffix: suffix}, true
		}
		node = node.children[words[end]]
	}
	return match, isFound
}

// findLastWord returns the entry that word completes, with or without a case suffix, or nil.
func (node *trieNode) findLastWord(word string) (*Entry, string) {
	if child := node.children[word]; child != nil && child.entry != nil {
		return child.entry, ""
	}
	for stem, suffix := range indic.ListSuffixSplits(word) {
		if child := node.children[stem]; child != nil && child.entry != nil {
			return child.entry, suffix
		}
	}
	return nil, ""
}
