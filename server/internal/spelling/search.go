package spelling

import (
	"slices"

	"mitthu/server/internal/trie"
)

const (
	// minStemLength is the number of characters that a word needs to take a suffix.
	minStemLength = 3
	// minStemCost applies to the stem of a word that the index lacks: such a word is rare even if
	// its stem is frequent.
	minStemCost = 11
)

// candidate is a word that the input may stand for.
type candidate struct {
	// key is the word in the form of vocabulary.MakeKey.
	key string
	// cost is the sum of the word's own cost and the costs of the edits.
	cost float32
	// isConfirmed is false for a word that the corpus has only once, and for one that was composed
	// from a stem and a suffix or from graphones.
	isConfirmed bool
}

// searchLimits bounds the results of a search, and with them its time.
type searchLimits struct {
	maxCount int
	// maxEditCost is relative to the lattice's cheapest path.
	maxEditCost float32
	// maxCostMargin is the largest cost difference from the best candidate.
	maxCostMargin float32
}

// wordSearch is a depth-first, branch-and-bound intersection of a lattice and a word index.
type wordSearch struct {
	searchLimits
	index          *WordIndex
	lattice        editLattice
	remainingCosts []float32
	candidates     []candidate
	// costBound is the cost that a further candidate must be below.
	costBound float32
}

// searchState is a prefix of a candidate.
type searchState struct {
	node     trie.Node
	position int
	editCost float32
	// stemCost is zero unless node belongs to a suffix.
	stemCost float32
}

// findCandidates returns the indexed words, and the stems with a suffix, that lattice spells,
// in order of cost.
func (index *WordIndex) findCandidates(lattice editLattice, limits searchLimits) []candidate {
	search := wordSearch{searchLimits: limits, index: index, lattice: lattice, costBound: infiniteCost}
	search.remainingCosts = lattice.computeRemainingCosts()
	search.visitState(searchState{}, make([]rune, 0, 2*maxWordLength))
	return search.candidates
}

// exceedsLimits reports whether every candidate that extends state would cost too much.
func (search *wordSearch) exceedsLimits(state searchState) bool {
	minEditCost := state.editCost + search.remainingCosts[state.position]
	minWordCost := state.stemCost + decodeCost(search.index.minCosts[state.node])
	return minEditCost-search.remainingCosts[0] > search.maxEditCost || minEditCost+minWordCost >= search.costBound
}

func (search *wordSearch) visitState(state searchState, prefix []rune) {
	if search.exceedsLimits(state) {
		return
	}
	cost, wordCost := state.editCost+state.stemCost, decodeCost(search.index.costs[state.node])
	isAtEnd := state.position == len(search.lattice)-1
	if isAtEnd && cost+wordCost < search.costBound {
		search.addCandidate(candidate{string(prefix), cost + wordCost, state.stemCost == 0 && wordCost < UnconfirmedWordCost})
	}
	for _, edit := range search.lattice[state.position] {
		search.applyEdit(state, edit, prefix)
	}
	if !isAtEnd && wordCost < infiniteCost && state.stemCost == 0 && len(prefix) >= minStemLength {
		marker := GetSuffixMarker(prefix[len(prefix)-1])
		if state.node = search.index.words.FindChild(trie.Root, uint32(marker)); state.node != trie.Root {
			state.stemCost = max(wordCost, minStemCost)
			search.visitState(state, prefix)
		}
	}
}

func (search *wordSearch) applyEdit(state searchState, edit edit, prefix []rune) {
	state.position, state.editCost = edit.end, state.editCost+edit.cost
	if search.exceedsLimits(state) {
		return
	}
	if edit.output == anyCharacter {
		start, end := search.index.words.GetChildren(state.node)
		for state.node = start; state.node < end; state.node++ {
			if character := rune(search.index.words.GetLabel(state.node)); character != consonantSuffixMarker && character != vowelSuffixMarker {
				search.visitState(state, append(prefix, character))
			}
		}
		return
	}
	var isFound bool
	if state.node, isFound = search.index.findDescendant(state.node, edit.output); isFound {
		search.visitState(state, append(prefix, []rune(edit.output)...))
	}
}

func (search *wordSearch) addCandidate(item candidate) {
	candidates := insertCandidate(search.candidates, item)
	search.costBound = candidates[0].cost + search.maxCostMargin
	candidates = slices.DeleteFunc(candidates, func(other candidate) bool { return other.cost > search.costBound })
	if len(candidates) >= search.maxCount {
		candidates = candidates[:search.maxCount]
		search.costBound = candidates[search.maxCount-1].cost
	}
	search.candidates = candidates
}

// insertCandidate keeps candidates in order of cost, with the lowest cost of each key.
func insertCandidate(candidates []candidate, item candidate) []candidate {
	position := 0
	for ; position < len(candidates) && candidates[position].cost <= item.cost; position++ {
		if candidates[position].key == item.key {
			return candidates
		}
	}
	candidates = slices.DeleteFunc(candidates, func(other candidate) bool { return other.key == item.key })
	return slices.Insert(candidates, position, item)
}

// getMinCost takes candidates in order of cost.
func getMinCost(candidates []candidate) float32 {
	if len(candidates) == 0 {
		return infiniteCost
	}
	return candidates[0].cost
}
