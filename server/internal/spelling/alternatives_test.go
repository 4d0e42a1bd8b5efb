package spelling_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/data"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/spelling"
)

func TestFirstAlternativeIsIntendedWord(t *testing.T) {
	for _, testCase := range []struct {
		name            string
		language        indic.Language
		typed, expected string
	}{
		{"લ for ળ", indic.Gujarati, "કમલ", "કમળ"},
		{"ન for ણ with a short vowel", indic.Gujarati, "પાનિ", "પાણી"},
		{"missing anusvara", indic.Gujarati, "ઘરમા", "ઘરમાં"},
		{"ૈ for ે", indic.Gujarati, "છૈ", "છે"},
		{"missing virama", indic.Gujarati, "પુસતક", "પુસ્તક"},
		{"extra virama", indic.Gujarati, "સર્કાર", "સરકાર"},
		{"wrong character", indic.Gujarati, "ગુજરાકી", "ગુજરાતી"},
		{"missing character", indic.Gujarati, "અદાવાદ", "અમદાવાદ"},
		{"transposed characters", indic.Gujarati, "ગુજારતી", "ગુજરાતી"},
		{"missing nukta", indic.Hindi, "लडका", "लड़का"},
		{"script of the other language", indic.Gujarati, "पानी", "પાણી"},
		{"surrounding punctuation", indic.Gujarati, "“પાનિ,”", "પાણી"},
		{"inner joiner", indic.Gujarati, "પા\u200dનિ", "પાણી"},
		{"romanized Gujarati", indic.Gujarati, "Paani", "પાણી"},
		{"romanized Hindi", indic.Hindi, "ladki", "लड़की"},
		{"chat abbreviation", indic.Hindi, "nhi", "नहीं"},
		{"digit as a letter", indic.Gujarati, "6e", "છે"},
		{"loanword with a suffix", indic.Gujarati, "officema", "ઓફિસમાં"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			actual := getSpeller(t).ListAlternatives(testCase.typed, testCase.language, 1)

			assert.Equal(t, []string{testCase.expected}, actual)
		})
	}
}

func TestAlternativesIncludeCompletions(t *testing.T) {
	for _, typed := range []string{"નમસ", "namas"} {
		assert.Subset(t, getSpeller(t).ListAlternatives(typed, indic.Gujarati, 5), []string{"નમસ્તે", "નમસ્કાર"})
	}
}

func TestAlternativesExcludeTypedWordInEitherEncoding(t *testing.T) {
	for _, typed := range []string{"ल\u0921\u093Cका", "ल\u095Cका"} {
		assert.NotContains(t, getSpeller(t).ListAlternatives(typed, indic.Hindi, 5), "ल\u0921\u093Cका")
	}
}

func TestAlternativesAreLimitedToMaxCount(t *testing.T) {
	for maxCount := range 6 {
		assert.Len(t, getSpeller(t).ListAlternatives("પાણી", indic.Gujarati, maxCount), maxCount)
	}
}

func TestAlternativesAreDistinct(t *testing.T) {
	actual := getSpeller(t).ListAlternatives("maru", indic.Gujarati, 5)

	assert.Len(t, slices.Compact(slices.Sorted(slices.Values(actual))), 5)
}

func TestAlternativesAreEmptyWithoutOneRecognizableWord(t *testing.T) {
	for _, typed := range []string{"", "123", "🙂", "привет", "બે શબ્દ", "ઝઝઝઝઝઝ", "a@example.org", "10kg", strings.Repeat("ક", 64)} {
		assert.Equal(t, []string{}, getSpeller(t).ListAlternatives(typed, indic.Gujarati, 5), typed)
	}
}

func TestAlternativesExcludeObscenities(t *testing.T) {
	for typed, obscenity := range map[string]string{"ચુત": "ચૂત", "લોડૌ": "લોડો", "gandu": "ગાંડુ", "ભોસડિ": "ભોસડી", "chutiya": "चूतिया", "रंडि": "रंडी"} {
		language, _ := indic.DetectLanguage(obscenity)

		assert.NotContains(t, getSpeller(t).ListAlternatives(typed, language, 5), obscenity)
	}
}

func TestObscenityPatternsDoNotMatchSimilarWords(t *testing.T) {
	obscenities, err := spelling.ReadObscenities(data.SpellingFiles)
	require.NoError(t, err)

	for _, word := range []string{"લંડન", "ગાંડો", "ભોસલે", "ભડવીર", "ચૌદ", "गांडीव", "चौदह", "टट्टू"} {
		assert.NotRegexp(t, obscenities, word)
	}
}

func FuzzListAlternatives(f *testing.F) {
	for _, typed := range []string{"ચો", "્", "ં", "a", "*", "\u093c", "ક\xff"} {
		f.Add(typed)
	}
	f.Fuzz(func(t *testing.T, typed string) {
		for _, alternative := range getSpeller(t).ListAlternatives(typed, indic.Gujarati, 5) {
			assert.Regexp(t, `^[અ-હૐ]\p{Gujarati}*$`, alternative)
		}
	})
}
