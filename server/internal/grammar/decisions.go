package grammar

import (
	"mitthu/server/internal/indic"
	"mitthu/server/internal/selection"
)

// choiceChange replaces the default option of one choice.
type choiceChange struct {
	decisionIndex, optionIndex int
}

var noChange = choiceChange{decisionIndex: -1}

// ListDecisions returns the choices that analyzing words involves, for training the selection model.
// The reward of an option is measureReward of the translation with only that choice changed from
// the rules' default.
func (grammar *Grammar) ListDecisions(words []string, from indic.Language, measureReward func(translation []string) float32) []selection.Decision {
	parsed, decisions := grammar.analyzeWithDefaults(words, from, noChange)
	defaultReward := measureReward(parsed.generateSentence())
	for decisionIndex, decision := range decisions {
		for optionIndex := range decision.Options {
			reward := defaultReward
			if optionIndex != decision.DefaultIndex {
				changed, _ := grammar.analyzeWithDefaults(words, from, choiceChange{decisionIndex, optionIndex})
				reward = measureReward(changed.generateSentence())
			}
			decision.Options[optionIndex].Reward = reward
		}
	}
	return decisions
}

// analyzeWithDefaults takes the rules' default at every choice except the changed one.
func (grammar *Grammar) analyzeWithDefaults(words []string, from indic.Language, change choiceChange) (*sentence, []selection.Decision) {
	var decisions []selection.Decision
	parsed := newSentence(grammar.directions[from], words, transliteratingFallback{from.Other()})
	parsed.observe = func(decision selection.Decision) int {
		decisions = append(decisions, decision)
		if len(decisions)-1 == change.decisionIndex {
			return change.optionIndex
		}
		return decision.DefaultIndex
	}
	parsed.analyze()
	return parsed, decisions
}

// transliteratingFallback lets the grammar run without the statistical model.
type transliteratingFallback struct {
	to indic.Language
}

func (fallback transliteratingFallback) TranslateWord(word string) string {
	return indic.Transliterate(word, fallback.to)
}

func (transliteratingFallback) SplitSuffix(word string) (stem, suffix string) {
	for stem, suffix := range indic.ListSuffixSplits(word) {
		return stem, suffix
	}
	return word, ""
}
