package morphology

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/data"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/table"
)

func buildParadigm(t *testing.T, lemma string, partOfSpeech PartOfSpeech, inherent Agreement, tags Tags) Paradigm {
	language, _ := indic.DetectLanguage(lemma)
	inflector, err := LoadInflector(data.GrammarFiles, language)
	require.NoError(t, err)
	return inflector.BuildParadigm(lemma, partOfSpeech, inherent, tags)
}

func TestEachInflectionClassProducesItsExample(t *testing.T) {
	require.NoError(t, table.ReadRows(data.GrammarFiles, "grammar/inflection-classes.tsv", func(row table.Row) error {
		lemma, expected, _ := strings.Cut(row.Get("example"), " ")
		inherent := AnyAgreement.Narrow(agreementsByName[row.Get("inherent")])
		var actual []string
		for _, form := range buildParadigm(t, lemma, PartOfSpeech(row.Get("part_of_speech")), inherent, 0).FilterCategory(Category(row.Get("category"))) {
			actual = append(actual, form.Text)
		}
		assert.Contains(t, actual, expected)
		return nil
	}))
}

func TestIrregularVerbForms(t *testing.T) {
	for _, testCase := range []struct {
		lemma     string
		category  Category
		agreement Agreement
		expected  string
	}{
		{"जाना", "perfective", Feminine & Plural, "गईं"},
		{"करना", "imperative", ThirdPerson, "कीजिए"},
		{"देना", "future", Feminine & FirstPerson & Singular, "दूँगी"},
		{"होना", "future", Masculine & ThirdPerson & Plural, "होंगे"},
		{"पीना", "perfective", Masculine & Singular, "पिया"},
		{"ખાવું", "perfective", Neuter & Singular & Direct, "ખાધું"},
		{"જવું", "subjunctive", ThirdPerson, "જાય"},
		{"લેવું", "future", FirstPerson & Singular, "લઈશ"},
		{"બેસવું", "perfective", Feminine, "બેઠી"},
	} {
		t.Run(testCase.expected, func(t *testing.T) {
			assert.Equal(t, testCase.expected, buildParadigm(t, testCase.lemma, Verb, AnyAgreement, 0).Inflect(testCase.category, testCase.agreement))
		})
	}
}

func TestInvariableNounKeepsItsEnding(t *testing.T) {
	assert.Equal(t, "राजा", buildParadigm(t, "राजा", Noun, Masculine, InvariableTag).Inflect(Base, Plural&Direct))
}
