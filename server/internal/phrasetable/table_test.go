package phrasetable

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"mitthu/server/internal/ngram"
)

func TestAppendPairsReturnsEachPrefixShortestFirst(t *testing.T) {
	long := Pair{Source: []ngram.WordID{3, 4, 5}, Target: []ngram.WordID{8, 9}}
	short := Pair{Source: []ngram.WordID{3}, Target: []ngram.WordID{7}}
	unrelated := Pair{Source: []ngram.WordID{4}, Target: []ngram.WordID{6}}

	actual := New([]Pair{long, unrelated, short}).AppendPairs(nil, []ngram.WordID{3, 4, 5, 6})

	assert.Equal(t, []Pair{short, long}, actual)
}

func TestScoresAreRoundedAndClamped(t *testing.T) {
	pair := Pair{Source: []ngram.WordID{3}, Scores: Scores{BackwardProbability: -1.3, ForwardLexicalWeight: -1000}}

	actual := New([]Pair{pair}).AppendPairs(nil, pair.Source)

	assert.Equal(t, Scores{BackwardProbability: -1.25, ForwardLexicalWeight: -64}, actual[0].Scores)
}
