package grammar

import (
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/selection"
)

var loadSharedGrammar = sync.OnceValues(Load)

func getGrammar(t testing.TB) *Grammar {
	t.Helper()
	grammar, err := loadSharedGrammar()
	require.NoError(t, err)
	return grammar
}

// parseWithRules analyzes text without the selection model, so that retraining changes no test.
func parseWithRules(t testing.TB, text string, change choiceChange) (*sentence, []selection.Decision) {
	t.Helper()
	from, _ := indic.DetectLanguage(text)
	return getGrammar(t).analyzeWithDefaults(indic.FoldText(text), from, change)
}

func formatTranslation(parsed *sentence) string {
	return strings.NewReplacer(" ?", "?", " ,", ",").Replace(strings.Join(parsed.generateSentence(), " "))
}

func translateWithRules(t testing.TB, text string) string {
	t.Helper()
	parsed, _ := parseWithRules(t, text, noChange)
	return formatTranslation(parsed)
}
