package grammar

import (
	"slices"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/selection"
)

// option is one alternative of a choice, as the selection model sees it.
type option struct {
	// label identifies the option itself, and class the group of options that behave alike.
	label, class selection.Feature
	// end is the index of the first word after the option.
	end int
}

// The kinds of context feature.
const (
	biasFeature selection.Feature = iota
	lengthFeature
	ownWordFeature
	previousWordFeature
	nextWordFeature
	nextClassFeature
	nextPairFeature
	nearbyFeature
	hostFeature
	hostClassFeature
	previousClassFeature
	verbFeature
	verbClassFeature
)

// choose returns the index of the best option for the span that starts at the word start. The rules
// propose defaultIndex, and the selection model can overrule them. parsed.context must hold any
// context features beyond the neighboring words.
func (parsed *sentence) choose(start int, options []option, defaultIndex int) int {
	const longSentenceWordCount = 16
	if len(options) < 2 || len(parsed.words) == 1 {
		return defaultIndex
	}
	context := append(parsed.context,
		biasFeature,
		lengthFeature.Combine(selection.Feature(min(1, len(parsed.words)/longSentenceWordCount))),
		ownWordFeature.Combine(parsed.getWordFeatures(start).word),
		previousWordFeature.Combine(parsed.getWordFeatures(start-1).word),
	)
	decision := selection.Decision{DefaultIndex: defaultIndex}
	bestIndex, bestScore := -1, float32(0)
	for index, candidate := range options {
		next := parsed.getWordFeatures(candidate.end)
		features := parsed.features[:0]
		for _, feature := range append(context,
			nextWordFeature.Combine(next.word),
			nextClassFeature.Combine(next.class),
			nextPairFeature.Combine(next.class).Combine(parsed.getWordFeatures(candidate.end+1).word),
		) {
			features = append(features, candidate.label.Combine(feature))
			if candidate.class != 0 {
				features = append(features, candidate.class.Combine(feature))
			}
		}
		parsed.features = features

		score := parsed.weights.Score(features)
		if index == defaultIndex {
			score += selection.DefaultBonus
		}
		if bestIndex < 0 || score > bestScore {
			bestIndex, bestScore = index, score
		}
		if parsed.observe != nil {
			decision.Options = append(decision.Options, selection.Option{Features: slices.Clone(features)})
		}
	}
	if parsed.observe != nil {
		return parsed.observe(decision)
	}
	return bestIndex
}

// chooseForUnit is choose for a unit of the segmented sentence, with its clause as context.
func (parsed *sentence) chooseForUnit(index int, options []option, defaultIndex int) int {
	if len(options) < 2 {
		return defaultIndex
	}
	current := &parsed.units[index]
	parsed.context = append(parsed.context[:0], hostFeature.Combine(current.Source.ID), hostClassFeature.Combine(current.getClass()))
	if index > 0 {
		parsed.context = append(parsed.context, previousClassFeature.Combine(parsed.units[index-1].getClass()))
	}
	start, end := parsed.findCueRange(index)
	hasVerb := false
	for otherIndex := start; otherIndex < end; otherIndex++ {
		other := &parsed.units[otherIndex]
		switch {
		case otherIndex == index:
		case other.tense != nil && otherIndex > index && !hasVerb:
			hasVerb = true
			parsed.context = append(parsed.context, verbFeature.Combine(other.Source.ID), verbClassFeature.Combine(other.getClass()))
		case other.headword == nil:
			parsed.context = append(parsed.context, nearbyFeature.Combine(parsed.getWordFeatures(other.start).word))
		default:
			parsed.context = append(parsed.context, nearbyFeature.Combine(other.Source.ID))
		}
	}
	return parsed.choose(current.start, options, defaultIndex)
}

// getClass identifies the unit's syntax, without its lemma.
func (current *unit) getClass() selection.Feature {
	class := current.Source.Class
	for _, auxiliary := range current.auxiliaries {
		class = class.Combine(auxiliary.id)
	}
	if current.tense != nil {
		return class.Combine(current.tense.id)
	}
	if source := current.getSourcePostposition(); source != nil {
		return class.Combine(source.id)
	}
	return class
}

// wordFeatures identifies a word and the class of its first reading.
type wordFeatures struct {
	word, class selection.Feature
}

func (parsed *sentence) getWordFeatures(index int) wordFeatures {
	if index < 0 || index >= len(parsed.words) {
		return wordFeatures{}
	}
	return parsed.wordFeatures[index]
}

// ListDecisions returns the choices that analyzing words involves, for training the selection model.
// The reward of an option is measureReward of the translation with only that choice changed from
// the rules' default.
func (grammar *Grammar) ListDecisions(words []string, from indic.Language, measureReward func(translation []string) float32) []selection.Decision {
	translate := func(changedIndex, optionIndex int) (decisions []selection.Decision, reward float32) {
		parsed := newSentence(grammar.directions[from], words, transliteratingFallback{from.Other()})
		parsed.observe = func(decision selection.Decision) int {
			if decisions = append(decisions, decision); len(decisions)-1 == changedIndex {
				return optionIndex
			}
			return decision.DefaultIndex
		}
		parsed.analyze()
		return decisions, measureReward(parsed.generateSentence())
	}
	decisions, defaultReward := translate(-1, 0)
	for index, decision := range decisions {
		for optionIndex := range decision.Options {
			reward := defaultReward
			if optionIndex != decision.DefaultIndex {
				_, reward = translate(index, optionIndex)
			}
			decision.Options[optionIndex].Reward = reward
		}
	}
	return decisions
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
