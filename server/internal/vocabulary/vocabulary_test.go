package vocabulary

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/ngram"
)

const (
	houseID = FirstWordID + iota
	companyID
	negationID
)

var gujaratiVocabulary = New(indic.Gujarati, []string{"ઘર", "કંપની", "ના"})

func TestEncodeText(t *testing.T) {
	locativeID := FindSuffixID("માં")
	for name, testCase := range map[string]struct {
		text     string
		expected []ID
	}{
		"suffix after a known stem":     {"ઘરમાં", []ID{houseID, locativeID}},
		"suffix after an unknown stem":  {"ટોરન્ટોમાં", []ID{ngram.Unknown, locativeID}},
		"suffix after a number":         {"2020માં", []ID{number, locativeID}},
		"suffix after a space":          {"ઘર માં", []ID{houseID, locativeID}},
		"known word with a like ending": {"કંપની", []ID{companyID}},
		"homograph of a suffix":         {"ઘર ના", []ID{houseID, negationID}},
		"compound hyphen":               {"ઘર-ઘર", []ID{houseID, Hyphen, houseID}},
		"dash":                          {"ઘર - ઘર", []ID{houseID, otherPunctuation, houseID}},
		"pass-through tokens":           {"PDF, घर 🙂.", []ID{foreignWord, comma, foreignWord, symbol, FullStop}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, ListIDs(gujaratiVocabulary.EncodeText(testCase.text)))
		})
	}
}

func TestTerminateSentenceGivesOneFullStop(t *testing.T) {
	for _, text := range []string{"ઘર", "ઘર."} {
		assert.Equal(t, []ID{houseID, FullStop}, ListIDs(TerminateSentence(gujaratiVocabulary.EncodeText(text))))
	}
}

func TestSpellingVariantFindsStandardSpelling(t *testing.T) {
	words := New(indic.Hindi, []string{"हिंदी", "लिए", "पाँच"})
	for variant, expected := range map[string]string{"हिन्दी": "हिंदी", "लिये": "लिए", "पांच": "पाँच"} {
		assert.Equal(t, expected, words.GetSpelling(words.FindID(variant)))
	}
}
