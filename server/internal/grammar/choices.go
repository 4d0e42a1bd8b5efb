package grammar

import (
	"slices"

	"mitthu/server/internal/selection"
)

// option is one alternative of a choice, as the selection model sees it.
type option struct {
	// label identifies the option itself, and class the group of options that behave alike.
	label, class selection.Feature
	// penalty is subtracted from the score of an option that the rules rank far below the default.
	penalty float32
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
	previousClauseFeature
	subjectClassFeature
	verbFeature
	verbClassFeature
)

// chooseOption returns the index of the best option for the span that starts at the word start. The rules
// propose defaultIndex, and the selection model can overrule them. parsed.context must hold any
// context features beyond the neighboring words.
func (parsed *sentence) chooseOption(start int, options []option, defaultIndex int) int {
	const longSentenceWordCount = 16
	if len(options) < 2 {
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

		prior := -candidate.penalty
		if index == defaultIndex {
			prior = selection.DefaultBonus
		}
		score := prior + parsed.weights.Score(features)
		if bestIndex < 0 || score > bestScore {
			bestIndex, bestScore = index, score
		}
		if parsed.observe != nil {
			decision.Options = append(decision.Options, selection.Option{Features: slices.Clone(features), Prior: prior})
		}
	}
	if parsed.observe != nil {
		return parsed.observe(decision)
	}
	if parsed.isSingleWord() {
		return defaultIndex // A single word gets its dictionary translation.
	}
	return bestIndex
}

// chooseForUnit is chooseOption for a unit of the segmented sentence, with its clause as context.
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
	if start > 0 {
		parsed.context = append(parsed.context, previousClauseFeature.Combine(parsed.units[start-1].getClass()))
	}
	hasVerb, subjectClass := false, selection.Feature(0)
	for otherIndex := start; otherIndex < end; otherIndex++ {
		other := &parsed.units[otherIndex]
		if subjectClass == 0 && otherIndex != index && other.isAnimate() && !other.isGenitive() {
			subjectClass = other.getClass()
		}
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
	parsed.context = append(parsed.context, subjectClassFeature.Combine(subjectClass))
	return parsed.chooseOption(current.start, options, defaultIndex)
}

// The labels of the yes-or-no choices.
var (
	determinerLabel    = selection.NewFeature("determiner")
	pluralReadingLabel = selection.NewFeature("plural reading")
	firstPersonLabel   = selection.NewFeature("first person")
	ellipsisLabel      = selection.NewFeature("ellipsis")
	barePluralLabel    = selection.NewFeature("bare plural")
)

// chooseBoolean makes a yes-or-no choice about the unit at index.
func (parsed *sentence) chooseBoolean(index int, label selection.Feature, defaultAnswer bool) bool {
	end, defaultIndex := parsed.units[index].end, 0
	if defaultAnswer {
		defaultIndex = 1
	}
	label = label.Combine(parsed.id)
	parsed.options = append(parsed.options[:0], option{label: label.Combine(0), end: end}, option{label: label.Combine(1), end: end})
	return parsed.chooseForUnit(index, parsed.options, defaultIndex) == 1
}

// getID identifies the group's auxiliaries and tense.
func (group *verbGroup) getID() selection.Feature {
	id := group.tense.id
	for _, auxiliary := range group.auxiliaries {
		id = id.Combine(auxiliary.id)
	}
	return id
}

// getClass identifies the unit's syntax, without its lemma.
func (current *unit) getClass() selection.Feature {
	class := current.Source.Class
	if current.tense != nil {
		return class.Combine(current.getID())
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
