package builtin

import (
	"context"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/glossary"
	"mitthu/server/internal/indic"
)

var loadTranslatorOnce = sync.OnceValues(LoadTranslator)

func getTranslator(t testing.TB) *Translator {
	t.Helper()
	translator, err := loadTranslatorOnce()
	require.NoError(t, err)
	return translator
}

// translateText translates from the language of text, or from Hindi if it has none.
func translateText(t testing.TB, text string, entries ...glossary.Entry) string {
	t.Helper()
	from, isDetected := indic.DetectLanguage(text)
	if !isDetected {
		from = indic.Hindi
	}
	output, err := getTranslator(t).Translate(t.Context(), text, from, glossary.NewIndex(entries))
	require.NoError(t, err)
	return output
}

func TestOutputHasProperty(t *testing.T) {
	// In a pattern, GU and HI stand for one or more words of that language.
	expander := strings.NewReplacer("GU", `\p{Gujarati}+(?: \p{Gujarati}+)*`, "HI", `\p{Devanagari}+(?: \p{Devanagari}+)*`)
	for name, testCase := range map[string]struct{ text, pattern string }{
		"number keeps its separators":          {"किराया ₹1,25,500.50 है।", `GU ₹1,25,500\.50 GU\.`},
		"native digits change script":          {"मुझे १२ केले और 3 आम चाहिए।", `GU ૧૨ GU 3 GU\.`},
		"no sentence is dropped":               {"દુકાન બંધ છે. કાલે આવો. આભાર.", `HI। HI। HI।`},
		"line breaks and indentation stay":     {"दूध\r\n  चावल\n\nचीनी\n", `GU\r\n  GU\n\nGU\n`},
		"emoji stay whole":                     {"मैं ठीक हूँ। 🙏🏽 आप 👨\u200D👩\u200D👧 कैसे हैं?", "GU\\. 🙏🏽 GU 👨\u200D👩\u200D👧 GU\\?"},
		"URL stays":                            {"यहाँ देखिए: https://example.org/a?b=1", `GU: https://example\.org/a\?b=1`},
		"e-mail address stays":                 {"મને a.b@example.org પર લખો.", `HI a\.b@example\.org HI।`},
		"Latin words keep their case":          {"मुझे WhatsApp पर PDF भेजो।", `GU WhatsApp GU PDF GU\.`},
		"abbreviation keeps its period":        {"ડૉ. શાહ ઘરે છે. તમે આવો.", `डॉ\. HI। HI।`},
		"vertical bar ends a sentence":         {"वह घर पर है | आप आइए |", `GU\. GU\.`},
		"only a Gujarati sentence has a danda": {"ભાવ 2.5 છે. See you.", `HI 2\.5 HI। See you\.`},
		"Roman numeral is not a danda":         {"भाग I पढ़ो", `GU I GU`},
		"punctuation is not added":             {"मेरे घर में,", `GU,`},
		"full stop is not added":               {"હું ઘરે જાઉં છું", `HI`},
		"quotes and brackets keep spacing":     {`उसने कहा, "पानी (ठंडा) लाओ!"`, `GU, "GU \(GU\) GU!"`},
		"digits and emoji alone are unchanged": {"123. 🙂 | 4", `123\. 🙂 \| 4`},
		"empty text is unchanged":              {"", ``},
		"target-script word passes through":    {"मुझे આજે बाज़ार जाना है", `GU આજે GU`},
		"suffix attaches to a number":          {"वह 2020 में आया।", `GU 2020માં GU\.`},
		"suffix attaches to a symbol":          {"50% की छूट है", `50%ની GU`},
		"suffix detaches from a number":        {"તે 2020માં આવ્યો.", `HI 2020 में HI।`},
		"suffix of a Latin word is no pronoun": {"Googleએ નવો ફોન બનાવ્યો", `Google ने HI`},
		"mother is not a detached locative":    {"રમેશની મા બીમાર છે", `HI माँ HI`},
		"name ending is not a genitive":        {"મારું નામ ફ્લોરેન્ટિના છે", `मेरा नाम \S+ना है`},
		"introduced name is not a genitive":    {"મારું નામ ઈશાની છે", `मेरा नाम ईशानी है`},
		"initials are not words":               {"એમ. કે. ગાંધી આવ્યા", `एम\. के\. HI`},
		"dotted abbreviation is not words":     {"તે બી.એ. પાસ છે", `HI बी\.ए\. HI`},
		"rupee abbreviation is not cotton":     {"રૂ. 500 આપો", `रु\. 500 HI`},
		"list number keeps its period":         {"યાદી: 1. દૂધ 2. ચોખા", `HI: 1\. HI 2\. HI`},
		"suffix does not extend a URL":         {"https://example.org/a में देखो", `https://example\.org/a GU`},
		"ordinal agrees with its noun":         {"मैं 5वीं कक्षा में पढ़ता हूँ", `GU 5મા ધોરણમાં GU`},
		"irregular ordinal changes its ending": {"તે ૩જા માળે રહે છે", `HI ३री HI`},
		"detached suffix does not join a URL":  {"https://example.org/a ને ખોલો", `https://example\.org/a HI`},
		"pronoun is not a detached agentive":   {"કાલ એ આવ્યો", `कल वह आया`},
		"unknown name is respelled":            {"ज़ोरावरसिंह", `[ઝજ]ોરાવરસિંહ`},
		"output has standard spelling":         {"પાંચ છોકરીઓ", "पाँच लड\u093Cकियाँ"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Regexp(t, "^"+expander.Replace(testCase.pattern)+"$", translateText(t, testCase.text))
		})
	}
}

func TestTextAsTypedTranslatesLikeCleanText(t *testing.T) {
	for name, testCase := range map[string]struct{ typed, clean string }{
		"precomposed nukta":      {"ल\u095Cका", "लड\u093Cका"},
		"missing nukta":          {"लडका", "लड\u093Cका"},
		"anusvara":               {"पांच", "पाँच"},
		"joiner":                 {"क्\u200Dया हुआ?", "क्या हुआ?"},
		"byte order mark":        {"\uFEFFक्या हुआ?", "क्या हुआ?"},
		"no-break space":         {"मुझे\u00A02\u00A0टिकट\u00A0चाहिए", "मुझे 2 टिकट चाहिए"},
		"space before danda":     {"मैं ठीक हूँ ।", "मैं ठीक हूँ।"},
		"wrong vowel length":     {"मुझे पानि चाहिए", "मुझे पानी चाहिए"},
		"missing final anusvara": {"મારે દૂધ પીવુ છે", "મારે દૂધ પીવું છે"},
		"locative without nasal": {"ઘરમા કોણ છે?", "ઘરમાં કોણ છે?"},
		"detached locative":      {"તે ઘર મા છે", "તે ઘરમાં છે"},
		"detached genitive":      {"ભારત ના લોકો સારા છે", "ભારતના લોકો સારા છે"},
		"genitive after number":  {"તે 1947 ના રોજ આવ્યો", "તે 1947ના રોજ આવ્યો"},
		"genitive after Latin":   {"Google ના CEO કોણ છે?", "Googleના CEO કોણ છે?"},
		"letter for danda":       {"मैं ठीक हूँ l आप कैसे हैं I", "मैं ठीक हूँ। आप कैसे हैं।"},
		"detached agentive":      {"રમેશ એ કેરી ખાધી", "રમેશે કેરી ખાધી"},
		"attached particle":      {"તે આજેજ આવશે", "તે આજે જ આવશે"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, translateText(t, testCase.clean), translateText(t, testCase.typed))
		})
	}
}

func TestNegationIsNotMistakenForDetachedGenitive(t *testing.T) {
	for _, text := range []string{"રમેશ ના આવ્યો.", "ચિંતા ના કરો.", "આ પાણી ના પીશો.", "ભારત ના જીત્યું.", "મને ટિકિટ ના મળી.", "call ના કર.", "500 ના આપો."} {
		assert.Regexp(t, "नहीं|मत| न ", translateText(t, text))
	}
}

func TestRepeatedWordsKeepTheirCount(t *testing.T) {
	for _, count := range []int{2, 3, 7} {
		assert.Equal(t, count, strings.Count(translateText(t, strings.Repeat("पानी ", count)), "પાણી"))
	}
}

func TestLongInputIsTranslatedCompletely(t *testing.T) {
	for unit, expected := range map[string]string{"-": "-", "क": "ક", "पानी ": "પાણી "} {
		assert.Equal(t, strings.Repeat(expected, 5000), translateText(t, strings.Repeat(unit, 5000)))
	}
}

func TestGlossaryForcesTranslation(t *testing.T) {
	for name, testCase := range map[string]struct{ text, sourceTerm, targetTerm, expected string }{
		"lexicon word":           {"मुझे पानी चाहिए।", "पानी", "જળ", " જળ "},
		"single word":            {"पानी", "पानी", "જળ", "જળ"},
		"several words":          {"लाल किला कहाँ है?", "लाल किला", "રેડ ફોર્ટ", "રેડ ફોર્ટ "},
		"before a postposition":  {"मैं बड़ौदा में रहता हूँ।", "बड़ौदा", "બરોડા", " બરોડામાં "},
		"with a case suffix":     {"હું વડોદરામાં રહું છું.", "વડોદરા", "बरोडा", " बरोडा में "},
		"term with initials":     {"એમ.જી. રોડ ક્યાં છે?", "એમ.જી. રોડ", "गांधी मार्ग", "गांधी मार्ग "},
		"Latin source term":      {"मुझे ATM दिखाओ।", "ATM", "એ.ટી.એમ.", " એ.ટી.એમ. "},
		"Latin target term":      {"बैंक बंद है।", "बैंक", "B&B", "B&B "},
		"term against agreement": {"यह अच्छी लड़की है।", "अच्छी", "સારો", " સારો "},
	} {
		t.Run(name, func(t *testing.T) {
			from, _ := indic.DetectLanguage(testCase.text)
			actual := translateText(t, testCase.text, glossary.Entry{SourceLanguage: from, SourceTerm: testCase.sourceTerm, TargetTerm: testCase.targetTerm})
			assert.Contains(t, actual, testCase.expected)
			assert.NotContains(t, actual, testCase.sourceTerm)
		})
	}
}

func TestTranslateStopsWhenContextIsCanceled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	_, err := getTranslator(t).Translate(ctx, "पानी", indic.Hindi, nil)
	assert.ErrorIs(t, err, context.Canceled)
}

func TestTranslateRejectsUnsupportedLanguage(t *testing.T) {
	_, err := getTranslator(t).Translate(t.Context(), "water", "en", nil)
	assert.EqualError(t, err, `unsupported source language "en"`)
}

func TestConcurrentTranslationsMatchSequentialOnes(t *testing.T) {
	var group sync.WaitGroup
	for _, pair := range readEvaluationPairs(t, "everyday-sentences.tsv")[:40] {
		expected := translateText(t, pair.Hindi)
		group.Go(func() { assert.Equal(t, expected, translateText(t, pair.Hindi)) })
	}
	group.Wait()
}

func FuzzTranslate(f *testing.F) {
	for _, seed := range []string{"डॉ. शाह ने 2020 में WhatsApp-ग्रुप बनाया।", "ઘર ના 5મા માળે \"PDF\"માં 🙂 છે. a@b.in", "में -\u200Dं ે"} {
		f.Add(seed)
	}
	getTranslator(f)
	f.Fuzz(func(t *testing.T, text string) {
		remainder := translateText(t, text)
		for _, token := range indic.Tokenize(text) {
			if token.Kind == indic.LatinWord || token.Kind == indic.Address || token.Kind == indic.Symbol {
				var isFound bool
				_, remainder, isFound = strings.Cut(remainder, token.Text)
				require.True(t, isFound, "pass-through token %q is missing or out of order", token.Text)
			}
		}
	})
}
