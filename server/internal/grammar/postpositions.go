package grammar

import (
	"io/fs"
	"slices"
	"strings"

	"mitthu/server/internal/morphology"
	"mitthu/server/internal/selection"
	"mitthu/server/internal/table"
)

const (
	// suffixMark starts a word of a pattern that is written joined to its host.
	suffixMark = "-"
	// zeroPostposition is the pattern of a noun that is adverbial without any postposition.
	zeroPostposition = "∅"
	// hostMark stands for the noun in a pattern that has a word before it: "बिना … के".
	hostMark = "…"
)

// postposition is one language's side of a postpositionRule.
type postposition struct {
	id selection.Feature
	// name is the last word, by which the lexicon's object= tags refer to the postposition.
	name  string
	words []morphology.Paradigm
	// marker is the case of the first word if pronouns fuse with it, and otherwise "".
	marker morphology.Category
	// isMarkerOptional reports whether the first word is needed only after a pronoun.
	isMarkerOptional bool
	// isAgreeing reports whether the last word agrees with the following noun.
	isAgreeing bool
}

// postpositionRule is a row of the postposition table. The first rule whose conditions hold applies.
type postpositionRule struct {
	source, target *postposition
	host           []string // Cues of which the host word must match one.
	context        []string // Cues of which a nearby unit must match one.
}

type postpositionMatch struct {
	rule      *postpositionRule
	agreement morphology.Agreement
}

type postpositionTable struct {
	matches       *morphology.WordTrie[postpositionMatch]
	suffixes      []string // The source language's suffixes, with suffixMark.
	targetsByName map[string]*postposition
	targetsByCase map[morphology.Category]*postposition
}

func (rules *direction) loadPostpositions(files fs.FS) (postpositionTable, error) {
	loaded := postpositionTable{
		matches:       &morphology.WordTrie[postpositionMatch]{},
		targetsByName: map[string]*postposition{},
		targetsByCase: map[morphology.Category]*postposition{},
	}
	for _, marker := range rules.target.CaseMarkers {
		caseMarker := parsePostposition(marker.Text, rules.target)
		caseMarker.marker = marker.Category
		loaded.targetsByCase[marker.Category] = caseMarker
	}
	err := rules.readRules(files, "grammar/postpositions.tsv", func(row table.Row, source, target string) error {
		rule := &postpositionRule{
			source:  parsePostposition(source, rules.source),
			target:  parsePostposition(target, rules.target),
			host:    parseCues(row.Get("host")),
			context: parseCues(row.Get("context")),
		}
		if loaded.targetsByName[rule.target.name] == nil {
			loaded.targetsByName[rule.target.name] = rule.target
		}
		words := slices.Clone(rule.source.words)
		if rule.source.isMarkerOptional {
			loaded.insertVariants(rule, nil, words[1:], morphology.AnyAgreement)
			words[0] = rules.source.CaseMarkers.FilterCategory(rule.source.marker)
		}
		loaded.insertVariants(rule, nil, words, morphology.AnyAgreement)
		return nil
	})
	return loaded, err
}

// insertVariants indexes rule under keys followed by each combination of the forms of words.
func (loaded *postpositionTable) insertVariants(rule *postpositionRule, keys []string, words []morphology.Paradigm, agreement morphology.Agreement) {
	if len(words) == 0 {
		loaded.matches.Insert(keys, postpositionMatch{rule, agreement})
		return
	}
	for _, form := range words[0].MergeSyncreticForms() {
		if strings.HasPrefix(form.Key, suffixMark) && !slices.Contains(loaded.suffixes, form.Key) {
			loaded.suffixes = append(loaded.suffixes, form.Key)
		}
		loaded.insertVariants(rule, append(slices.Clip(keys), form.Key), words[1:], form.Agreement)
	}
}

// parsePostposition parses patterns such as "के पास", "का~" and "(-ની) પાસે".
func parsePostposition(notation string, dictionary *morphology.Dictionary) *postposition {
	parsed := &postposition{
		id:               selection.NewFeature(notation),
		isMarkerOptional: strings.HasPrefix(notation, "("),
		isAgreeing:       strings.HasSuffix(notation, agreeingMark),
	}
	if notation == zeroPostposition {
		return parsed
	}
	for word := range strings.FieldsSeq(notation) {
		parsed.words = append(parsed.words, parseLiteral(strings.Trim(word, "()"), dictionary))
		parsed.name = strings.Trim(word, suffixMark+agreeingMark)
	}
	for _, marker := range dictionary.CaseMarkers {
		if marker.Key == parsed.words[0][0].Key {
			parsed.marker = marker.Category
		}
	}
	return parsed
}

// isCase reports whether the postposition is a bare case marker of one of the categories.
func (marked *postposition) isCase(categories ...morphology.Category) bool {
	return marked != nil && len(marked.words) == 1 && slices.Contains(categories, marked.marker)
}
