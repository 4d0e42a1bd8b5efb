package indic

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var fuzzSeeds = []string{
	"", "किराया ₹1,25,500.50 है।", "દુકાન બંધ છે. કાલે આવો. આભાર.", "दूध\r\nचावल\n\nचीनी",
	"डॉ. शाह घर पर हैं | आप आइए!?” ", "https://example.org/a?b=1, a.b@example.org", "👨‍👩‍👧 🙏🏽 1️⃣",
	"\uFEFFक्\u200Dया\u00A0हुआ?", "\xff\xe0\xa4.", "...--।।.",
}

func joinTokens(tokens []Token) string {
	var text strings.Builder
	for _, token := range tokens {
		text.WriteString(token.Text)
	}
	return text.String()
}

func TestTokenizeKeepsSpanWhole(t *testing.T) {
	for name, testCase := range map[string]struct {
		text     string
		expected Token
	}{
		"number with separators":   {"₹1,25,500.50.", Token{Number, "1,25,500.50"}},
		"number before suffix":     {"૨૦૨૦માં", Token{Number, "૨૦૨૦"}},
		"URL before danda":         {"देखिए: https://example.org/a?b=1।", Token{Address, "https://example.org/a?b=1"}},
		"URL with Devanagari path": {"(hi.example.org/wiki/भारत)", Token{Address, "hi.example.org/wiki/भारत"}},
		"e-mail address":           {"a.b+c@example.co.in.", Token{Address, "a.b+c@example.co.in"}},
		"emoji with modifier":      {"ठीक🙏🏽है", Token{Symbol, "🙏🏽"}},
		"emoji with joiners":       {"ठीक 👨\u200D👩\u200D👧 है", Token{Symbol, "👨\u200D👩\u200D👧"}},
		"word with joiner":         {"क्\u200Dया हुआ", Token{HindiWord, "क्\u200Dया"}},
		"Latin word before suffix": {"WhatsAppમાં", Token{LatinWord, "WhatsApp"}},
		"Latin contraction":        {"'don't'", Token{LatinWord, "don't"}},
		"word in another script":   {"घर বাংলা", Token{OtherWord, "বাংলা"}},
		"ellipsis":                 {"अच्छा... ठीक", Token{Punctuation, "..."}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Contains(t, Tokenize(testCase.text), testCase.expected)
		})
	}
}

func TestSplitSentences(t *testing.T) {
	for name, expected := range map[string][]string{
		"period":               {"દુકાન બંધ છે. ", "કાલે આવો."},
		"period without space": {"દુકાન બંધ છે.", "કાલે આવો"},
		"vertical bar":         {"ठीक है | ", "आइए।"},
		"line break":           {"दूध\n", "चावल\n\n", "चीनी"},
		"closing quote":        {"“कौन है?!” ", "मैं हूँ।"},
		"title":                {"डॉ. शाह घर पर हैं. ", "आप आइए।"},
		"Latin title":          {"આ Dr. Shah છે."},
		"initials":             {"બી. આર. આંબેડકર આવ્યા."},
		"dotted abbreviation":  {"ઈ.સ. 1960માં બન્યું."},
		"decimal point":        {"ભાવ 2.5 છે. ", "See you."},
	} {
		t.Run(name, func(t *testing.T) {
			var actual []string
			for _, sentence := range SplitSentences(Tokenize(strings.Join(expected, ""))) {
				actual = append(actual, joinTokens(sentence))
			}
			assert.Equal(t, expected, actual)
		})
	}
}

func FuzzTokenize(f *testing.F) {
	for _, seed := range fuzzSeeds {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		tokens := Tokenize(text)
		require.Equal(t, text, joinTokens(tokens))
		for _, token := range tokens {
			require.NotEmpty(t, token.Text)
		}
	})
}

func FuzzSplitSentences(f *testing.F) {
	for _, seed := range fuzzSeeds {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		sentences := SplitSentences(Tokenize(text))
		require.Equal(t, text, joinTokens(slices.Concat(sentences...)))
		for _, sentence := range sentences {
			require.NotEmpty(t, sentence)
			require.NotContains(t, joinTokens(sentence[:len(sentence)-1]), "\n")
		}
	})
}

func BenchmarkTokenize(b *testing.B) {
	text := strings.Repeat("डॉ. शाह ने WhatsApp पर ₹1,250 का बिल भेजा है। ", 100)
	b.SetBytes(int64(len(text)))
	for b.Loop() {
		SplitSentences(Tokenize(text))
	}
}
