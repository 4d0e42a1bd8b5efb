package spelling_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/spelling"
)

type conversionCase struct {
	name           string
	language       indic.Language
	text, expected string
}

func assertConversions(t *testing.T, testCases []conversionCase) {
	t.Helper()
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actual, err := getSpeller(t).ConvertRomanized(testCase.text, testCase.language)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestRomanizedTextIsConverted(t *testing.T) {
	assertConversions(t, []conversionCase{
		{"Gujarati sentence", indic.Gujarati, "tame kya jao cho", "તમે ક્યાં જાઓ છો"},
		{"Hindi sentence", indic.Hindi, "aap kaise hain", "आप कैसे हैं"},
		{"single word", indic.Hindi, "paani", "पानी"},
		{"loanword in English spelling", indic.Hindi, "mera phone do", "मेरा फ़ोन दो"},
		{"word outside the vocabulary", indic.Gujarati, "maru naam zumbalika che", "મારું નામ ઝુંબાલિકા છે"},
		{"suffix after a space", indic.Gujarati, "hu surat thi chu", "હું સુરત થી છું"},
		{"Latin words among native words", indic.Hindi, "मुझे paani chahiye", "मुझे पानी चाहिए"},
		{"word that resembles an obscenity", indic.Hindi, "use chod do", "उसे छोड़ दो"},
	})
}

func TestChatSpellingsGiveStandardSpelling(t *testing.T) {
	assertConversions(t, []conversionCase{
		{"che", indic.Gujarati, "aa saru che", "આ સારું છે"},
		{"chhe", indic.Gujarati, "aa saaru chhe", "આ સારું છે"},
		{"digit as a letter", indic.Gujarati, "aa saru 6e", "આ સારું છે"},
		{"omitted vowels", indic.Hindi, "mujhe bhuk nhi lagi h", "मुझे भूख नहीं लगी है"},
		{"repeated letters", indic.Hindi, "nahiiii", "नहीं"},
		{"diacritics", indic.Hindi, "pānī", "पानी"},
		{"uppercase", indic.Gujarati, "KEM CHO", "કેમ છો"},
	})
}

func TestContextSelectsReading(t *testing.T) {
	assertConversions(t, []conversionCase{
		{"adverb", indic.Hindi, "wo kaha hai", "वो कहाँ है"},
		{"verb", indic.Hindi, "usne kya kaha", "उसने क्या कहा"},
	})
}

func TestConversionKeepsOtherText(t *testing.T) {
	assertConversions(t, []conversionCase{
		{"URL", indic.Hindi, "ye dekho https://example.org/ghar?b=1", "ये देखो https://example.org/ghar?b=1"},
		{"e-mail address", indic.Hindi, "naam@example.org par bhejo", "naam@example.org पर भेजो"},
		{"acronym and brand name", indic.Hindi, "mujhe WhatsApp par PDF bhejo", "मुझे WhatsApp पर PDF भेजो"},
		{"number with a unit", indic.Hindi, "kal 10:30 am tak aao", "कल 10:30 am तक आओ"},
		{"emoji and whitespace", indic.Gujarati, " kem  cho? 🙏🏽\n\naabhar", " કેમ  છો? 🙏🏽\n\nઆભાર"},
		{"English sentence", indic.Hindi, "kaise ho? See you later.", "कैसे हो? See you later."},
	})
}

func TestTextWithoutRomanizedSentenceIsUnchanged(t *testing.T) {
	for name, text := range map[string]string{
		"empty":                        "",
		"native script":                "તમે કેમ છો?",
		"script of the other language": "आप कैसे हैं?",
		"digits, symbols and emoji":    "123 ₹ 🙂",
		"URL":                          "https://example.org/pani",
		"name beside one native word":  "Google ખોલો",
		"minority of Latin words":      "મને થોડું pani આપો",
		"English beside native script": "ભાવ 2.5 છે. See you.",
	} {
		assertConversions(t, []conversionCase{{name, indic.Gujarati, text, text}})
	}
}

func TestForeignTextIsRefused(t *testing.T) {
	for name, text := range map[string]string{
		"English question":   "where is the station",
		"English word":       "hello",
		"English greeting":   "hi",
		"English phrase":     "thank you",
		"English with names": "my name is Jignesh Patel",
		"Spanish":            "donde esta la estacion",
		"random letters":     "asdfgh",
		"Cyrillic":           "привет",
		"Tamil":              "வணக்கம்",
		"overlong word":      strings.Repeat("kara", 1250),
	} {
		t.Run(name, func(t *testing.T) {
			for _, language := range indic.Languages {
				_, err := getSpeller(t).ConvertRomanized(text, language)

				assert.ErrorIs(t, err, spelling.ErrUnsupportedLanguage)
			}
		})
	}
}

func TestRomanizedHindiIsRefusedAsGujarati(t *testing.T) {
	_, err := getSpeller(t).ConvertRomanized("mujhe bahut bhuk lagi hai", indic.Gujarati)

	assert.ErrorIs(t, err, spelling.ErrUnsupportedLanguage)
}

func FuzzConvertRomanizedKeepsLineBreaks(f *testing.F) {
	for _, text := range []string{"kem cho\n6e", "PDF\n", "5 kg", "a'a é\nઘર", "che\xff"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		actual, err := getSpeller(t).ConvertRomanized(text, indic.Gujarati)
		if err != nil {
			assert.ErrorIs(t, err, spelling.ErrUnsupportedLanguage)
			return
		}
		assert.Equal(t, strings.Count(text, "\n"), strings.Count(actual, "\n"))
	})
}
