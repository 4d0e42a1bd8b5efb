package main

import (
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"mitthu/server/internal/apitest"
	"mitthu/server/internal/postgres/postgrestest"
	"mitthu/server/internal/translation"
)

var loadRealModels = sync.OnceValues(loadBuiltinModels)

func TestBuiltinModelTranslates(t *testing.T) {
	t.Parallel()
	server := startServer(t, postgrestest.NewSettings(t), loadRealModels)
	for name, testCase := range map[string]struct{ text, from, expectedPart string }{
		"Hindi":                          {"दुकान बंद है।", "hi", "દુકાન બંધ છે."},
		"Gujarati":                       {"દુકાન બંધ છે.", "gu", "दुकान बंद है।"},
		"Latin name alone in a sentence": {"दुकान बंद है। Google", "hi", ". Google"},
		"romanized Hindi":                {"dukan band hai", "hi", "દુકાન બંધ છે"},
		"romanized Gujarati":             {"dukan bandh che", "gu", "दुकान बंद है"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Contains(t, server.Send(t, apitest.NewTranslateRequest(testCase.text, testCase.from)).Output, testCase.expectedPart)
		})
	}
}

func TestBuiltinOutputPassesScriptCheckForUnusualText(t *testing.T) {
	t.Parallel()
	server := startServer(t, postgrestest.NewSettings(t), loadRealModels)
	for _, text := range []string{
		"123 🙂", "કેમ છો", "ऴ", "ॐ", "ं", "ने", "क्\u200Dया हुआ?", "मुझे WhatsApp पर PDF भेजो।",
		"देखिए: https://example.org/पानी", "चीनी में 水 लिखो", strings.Repeat("क", translation.MaxTextLength),
		"मुझे Whats\u00ADApp पर भेजो", "\u093C\u0954",
	} {
		assert.Equal(t, 200, server.Send(t, apitest.NewTranslateRequest(text, "hi")).StatusCode, text)
	}
}

func TestEnglishTextReturnsUnsupportedLanguage(t *testing.T) {
	t.Parallel()
	server := startServer(t, postgrestest.NewSettings(t), loadRealModels)

	server.Send(t, apitest.NewTranslateRequest("Where is the nearest hospital?", "hi")).AssertError(t, 422, "unsupported_language")
}

func TestAlternativesCorrectAndCompleteWord(t *testing.T) {
	t.Parallel()
	server := startServer(t, postgrestest.NewSettings(t), loadRealModels)
	for word, expected := range map[string]string{"પાનિ": "પાણી", "નમસ": "નમસ્તે", "tame": "તમે"} {
		assert.Contains(t, server.Send(t, apitest.NewAlternativesRequest(word, "gu", 5)).Items, expected)
	}
}

func TestGlossaryRowForcesTranslation(t *testing.T) {
	t.Parallel()
	database := postgrestest.NewSettings(t)
	postgrestest.OpenDatabase(t, database)
	postgrestest.Query(t, database, "INSERT INTO glossary_entries VALUES ('hi', 'अहमदाबाद', 'કર્ણાવતી')")
	server := startServer(t, database, loadRealModels)

	assert.Contains(t, server.Send(t, apitest.NewTranslateRequest("मैं अहमदाबाद जा रहा हूँ।", "hi")).Output, "કર્ણાવતી")
}
