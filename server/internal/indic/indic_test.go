package indic

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFoldWord(t *testing.T) {
	for name, testCase := range map[string]struct{ word, expected string }{
		"precomposed nukta":          {"ल\u095Cका", "लडका"},
		"combining nukta":            {"लड\u093Cका", "लडका"},
		"composed nukta letter":      {"\u0931", "र"},
		"chandrabindu":               {"पाँच", "पांच"},
		"joiner":                     {"क्\u200Dया", "क्या"},
		"byte order mark":            {"પાણી\uFEFF", "પાણી"},
		"two-key vowel":              {"અ\u0ABEજે", "આજે"},
		"three-key vowel":            {"અ\u0ABE\u0AC7છું", "ઓછું"},
		"doubled vowel sign":         {"ह\u0948\u0948", "है"},
		"anusvara before vowel sign": {"म\u0902\u0947", "में"},
		"decomposed Latin letter":    {"cafe\u0301", "caf\u00E9"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, FoldWord(testCase.word))
		})
	}
}

func TestFoldWordDoesNotAllocateForFoldedWord(t *testing.T) {
	assert.Zero(t, testing.AllocsPerRun(10, func() { FoldWord("नमस्ते") }))
}

func TestTransliterate(t *testing.T) {
	for name, testCase := range map[string]struct {
		text     string
		to       Language
		expected string
	}{
		"to Gujarati":    {"नमस्ते १२ ok 3।", Gujarati, "નમસ્તે ૧૨ ok 3."},
		"to Devanagari":  {"કમળ ૧૨ ok", Hindi, "कमळ १२ ok"},
		"no counterpart": {"ऴ", Gujarati, "ऴ"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, Transliterate(testCase.text, testCase.to))
		})
	}
}

func TestCountLettersIgnoresDigitsAndPunctuation(t *testing.T) {
	assert.Equal(t, LetterCounts{Hindi: 2, Gujarati: 4, Latin: 2, Other: 1}, CountLetters("घर। પાણી ok я १૨3"))
}

func TestDetectLanguageReturnsMajorityScript(t *testing.T) {
	for text, expected := range map[string]Language{"घर પાણી": Gujarati, "पानी ઘર": Hindi, "hello १२।": ""} {
		actual, isDetected := DetectLanguage(text)
		assert.Equal(t, expected, actual)
		assert.Equal(t, expected != "", isDetected)
	}
}

func TestListSuffixSplitsYieldsEveryDivision(t *testing.T) {
	assert.Equal(t, map[string]string{"ઘર": "માંથી", "ઘરમાં": "થી"}, maps.Collect(ListSuffixSplits("ઘરમાંથી")))
}

func TestJoinSuffixUsesVowelSignOnlyAfterConsonant(t *testing.T) {
	assert.Equal(t, "સરકારે", JoinSuffix("સરકાર", "એ"))
	assert.Equal(t, "રાજાએ", JoinSuffix("રાજા", "એ"))
}
