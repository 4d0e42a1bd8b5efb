package grammar

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/data"
	"mitthu/server/internal/selection"
	"mitthu/server/internal/table"
)

// ruleDetector reports whether a unit was translated by the rule with the given row and patterns.
type ruleDetector func(current unit, row table.Row, source, target string) bool

func usesConstruction(current unit, row table.Row, source, target string) bool {
	id := selection.NewFeature(source, target, row.Get("tags"))
	return current.tense != nil && slices.ContainsFunc(append(current.auxiliaries, current.tense), func(rule *construction) bool { return rule.id == id })
}

func usesPostposition(current unit, _ table.Row, source, target string) bool {
	hasSource := source == zeroPostposition || slices.ContainsFunc(current.postpositions, func(match postpositionMatch) bool {
		return match.rule.source.id == selection.NewFeature(source)
	})
	return hasSource && current.targetPostposition != nil && current.targetPostposition.id == selection.NewFeature(target)
}

func TestEachTenseTranslatesItsExample(t *testing.T) {
	checkExamples(t, "grammar/tenses.tsv", usesConstruction)
}

func TestEachAuxiliaryTranslatesItsExample(t *testing.T) {
	checkExamples(t, "grammar/auxiliaries.tsv", usesConstruction)
}

func TestEachPostpositionTranslatesItsExample(t *testing.T) {
	checkExamples(t, "grammar/postpositions.tsv", usesPostposition)
}

func checkExamples(t *testing.T, path string, usesRule ruleDetector) {
	for from, rules := range getGrammar(t).directions {
		previousExample := ""
		require.NoError(t, rules.readRules(data.GrammarFiles, path, func(row table.Row, source, target string) error {
			example := row.Get(patternColumns[from] + "_example")
			if example == previousExample {
				return nil // The example shows the first of the row's patterns.
			}
			previousExample = example
			t.Run(row.Get("term")+"/"+example, func(t *testing.T) {
				var actual []string
				for _, parsed := range listAnalyses(t, example, row.Get("context") == "#learned") {
					if slices.ContainsFunc(parsed.units, func(current unit) bool { return usesRule(current, row, source, target) }) {
						actual = append(actual, formatTranslation(parsed))
					}
				}
				assert.Contains(t, actual, row.Get(patternColumns[from.Other()]+"_example"), "default: %s", translateWithRules(t, example))
			})
			return nil
		}))
	}
}

// listAnalyses returns the default analysis and, optionally, each one that differs in one choice.
func listAnalyses(t *testing.T, text string, includesAlternatives bool) []*sentence {
	parsed, decisions := parseWithRules(t, text, noChange)
	analyses := []*sentence{parsed}
	if !includesAlternatives {
		return analyses
	}
	for decisionIndex, decision := range decisions {
		for optionIndex := range decision.Options {
			alternative, _ := parseWithRules(t, text, choiceChange{decisionIndex, optionIndex})
			analyses = append(analyses, alternative)
		}
	}
	return analyses
}
