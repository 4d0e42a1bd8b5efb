// Package evaluation measures the accuracy of word alternatives and romanized input.
package evaluation

import (
	"math/rand/v2"
	"slices"
	"strings"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/spelling"
	"mitthu/server/internal/vocabulary"
)

const (
	alternativeCount = 5
	// furtherErrorProbability applies to each possible error of a word, after the one that it always gets.
	furtherErrorProbability = 0.25
)

// keyboardErrors maps a Gujarati character to what a user of a Hindi keyboard types for it.
var keyboardErrors = map[rune]string{
	'ળ': "લ", 'ણ': "ન", 'ે': "ૈ", 'ં': "", '્': "",
	'િ': "ી", 'ી': "િ", 'ુ': "ૂ", 'ૂ': "ુ", 'ઇ': "ઈ", 'ઈ': "ઇ", 'ઉ': "ઊ", 'ઊ': "ઉ",
}

// Ratio counts successes among cases.
type Ratio struct {
	SuccessCount, CaseCount int
}

// GetPercentage returns the share of successes.
func (ratio Ratio) GetPercentage() float64 {
	return 100 * float64(ratio.SuccessCount) / float64(ratio.CaseCount)
}

func (ratio *Ratio) addCase(isSuccess bool) {
	ratio.CaseCount++
	if isSuccess {
		ratio.SuccessCount++
	}
}

// Misspelling is a word with generated typing errors.
type Misspelling struct {
	Typed, Intended string
}

// GenerateMisspellings samples up to maxCount running words of text, and gives each at least one
// error. Equal arguments give equal results.
func GenerateMisspellings(text string, language indic.Language, maxCount int, seed uint64) []Misspelling {
	random, tokens := rand.New(rand.NewPCG(seed, seed)), indic.Tokenize(text)
	var misspellings []Misspelling
	for _, index := range random.Perm(len(tokens)) {
		if token := tokens[index]; token.IsWordOf(language) && len(misspellings) < maxCount {
			word := indic.FoldWord(token.Text)
			typed := indic.Transliterate(addErrors(indic.Transliterate(word, indic.Gujarati), random), language)
			if typed != word {
				misspellings = append(misspellings, Misspelling{typed, word})
			}
		}
	}
	return misspellings
}

// addErrors returns a Gujarati word unchanged only if no error applies to it.
func addErrors(word string, random *rand.Rand) string {
	type typingError struct {
		index int
		typed string
	}
	var possibleErrors []typingError
	characters := []rune(word)
	for index, character := range characters {
		if typed, isConfusable := keyboardErrors[character]; isConfusable {
			possibleErrors = append(possibleErrors, typingError{index, typed})
		} else if index+1 < len(characters) && indic.IsConsonant(character) && indic.IsConsonant(characters[index+1]) {
			possibleErrors = append(possibleErrors, typingError{index, string(character) + "્"})
		}
	}
	typed := strings.Split(word, "")
	for rank, index := range random.Perm(len(possibleErrors)) {
		if rank == 0 || random.Float64() < furtherErrorProbability {
			typed[possibleErrors[index].index] = possibleErrors[index].typed
		}
	}
	return strings.Join(typed, "")
}

// ScoreAlternatives returns how often the intended word is the first alternative, and how often
// it is among five. Spelling variants that share a vocabulary key count as the same word.
func ScoreAlternatives(speller *spelling.Speller, misspellings []Misspelling, language indic.Language) (first, listed Ratio) {
	for _, word := range misspellings {
		rank := slices.IndexFunc(speller.ListAlternatives(word.Typed, language, alternativeCount), func(alternative string) bool {
			return vocabulary.MakeKey(alternative) == vocabulary.MakeKey(word.Intended)
		})
		first.addCase(rank == 0)
		listed.addCase(rank >= 0)
	}
	return first, listed
}
