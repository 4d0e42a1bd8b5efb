package evaluation

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"mitthu/server/internal/indic"
)

func TestGenerateMisspellingsIsRepeatable(t *testing.T) {
	const text = "તમે પાણી પીધું પછી શાળામાં ગયા"
	expected := GenerateMisspellings(text, indic.Gujarati, 4, 1)

	assert.Equal(t, expected, GenerateMisspellings(text, indic.Gujarati, 4, 1))
}

func TestGenerateMisspellingsSkipsWordsWithoutPossibleError(t *testing.T) {
	actual := GenerateMisspellings("આ કામ છે", indic.Gujarati, 10, 1)

	assert.Equal(t, []Misspelling{{Typed: "છૈ", Intended: "છે"}}, actual)
}

func TestCountCommonWordsCountsMatchesInOrder(t *testing.T) {
	assert.Equal(t, 2, countCommonWords(strings.Fields("a b c d"), strings.Fields("d a x c")))
}
