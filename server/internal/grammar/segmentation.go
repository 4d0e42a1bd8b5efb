package grammar

import (
	"slices"

	"mitthu/server/internal/morphology"
)

// The terms of a match's score. One more word outweighs any difference in part of speech.
const (
	wordScore = 10
	// suffixSplitScore makes a whole-word reading beat a stem with a case suffix.
	suffixSplitScore = -3
	// Both languages are verb-final, so a finite verb is likely only at the end of a clause.
	finalVerbScore  = 8
	medialVerbScore = -6
	// unlikelyScore outweighs one word.
	unlikelyScore = -18
	// contextualScore keeps a construction out until selectSenses finds its context cue.
	contextualScore = -1000
)

var partOfSpeechScores = map[morphology.PartOfSpeech]int{
	morphology.Pronoun: 7, morphology.Phrase: 7, morphology.Determiner: 6, morphology.Particle: 6,
	morphology.Numeral: 5, morphology.Conjunction: 5, morphology.Adverb: 4, morphology.Noun: 3,
	morphology.Adjective: 2, morphology.Name: 1,
}

// segment divides the sentence into units, taking the best match at each position from left to right.
func (parsed *sentence) segment() {
	parsed.units = make([]unit, 0, len(parsed.words))
	for start := 0; start < len(parsed.words); start = parsed.units[len(parsed.units)-1].end {
		parsed.matches = parsed.matches[:0]
		parsed.matchWords(start)
		parsed.matchComplexVerbs(start)
		parsed.matchSimpleVerbs(start)
		if len(parsed.matches) == 0 {
			parsed.matchUnknownToken(start)
		}
		parsed.units = append(parsed.units, parsed.selectBestMatch())
	}
}

func (parsed *sentence) selectBestMatch() unit {
	bestIndex := 0
	for index := range parsed.matches {
		match := &parsed.matches[index]
		match.score += wordScore * (match.end - match.start)
		if match.tense != nil {
			match.score += parsed.scoreVerb(match)
		} else {
			match.score += parsed.scoreWord(match)
		}
		if match.score > parsed.matches[bestIndex].score {
			bestIndex = index
		}
	}
	best := parsed.matches[bestIndex]
	for index := range parsed.matches {
		if index != bestIndex && parsed.matches[index].end == best.end {
			best.alternatives = append(best.alternatives, parsed.matches[index])
		}
	}
	return best
}

func (parsed *sentence) scoreVerb(match *unit) int {
	score := 0
	switch {
	case len(match.tense.context) > 0:
		return contextualScore
	case !match.isFiniteVerb():
	case parsed.isClauseBoundary(match.end):
		score = finalVerbScore
	default:
		score = medialVerbScore
	}
	if match.Source.Complement == nil && parsed.isNominalHomograph(match) {
		score += unlikelyScore
	}
	return score
}

// isNominalHomograph reports whether the first word of a verb match has a likelier reading: a noun
// after a genitive (मेरा खाता है), any other word in isolation, or an hour after a subject (बस दो बजे है).
func (parsed *sentence) isNominalHomograph(match *unit) bool {
	previous := parsed.getLastUnit()
	if previous == nil {
		return len(parsed.words) == 1 && !match.hasConstruction(nonfiniteTag)
	}
	if reading := parsed.findReading(match.start, morphology.Adverb); reading != nil && reading.HasTag(morphology.UnitTag) {
		return parsed.hasInOpenClause((*unit).isUnmarkedArgument)
	}
	noun := parsed.findReading(match.start, morphology.Noun)
	return noun != nil && previous.isGenitive() && previous.getModifierAgreement().Allows(noun.Agreement&noun.FormAgreement)
}

func (parsed *sentence) scoreWord(match *unit) int {
	const preferenceScore = 3
	score := partOfSpeechScores[match.Source.PartOfSpeech]
	previous := parsed.getLastUnit()
	isClauseStart := previous == nil || previous.is(punctuation) || previous.tense != nil || previous.is(morphology.Conjunction)
	switch {
	case match.is(morphology.Particle) && isClauseStart,
		match.is(morphology.Determiner) && match.postpositions == nil && !parsed.isNounPhraseStart(match.end):
		score -= preferenceScore
	case match.is(morphology.Adjective) && match.postpositions == nil && parsed.isNounPhraseStart(match.end),
		match.is(morphology.Noun) && previous != nil && previous.isModifier():
		score += preferenceScore
	}
	return score
}

func (parsed *sentence) getLastUnit() *unit {
	if len(parsed.units) == 0 {
		return nil
	}
	return &parsed.units[len(parsed.units)-1]
}

// hasInOpenClause reports whether a unit after the last finite verb satisfies predicate.
func (parsed *sentence) hasInOpenClause(predicate func(*unit) bool) bool {
	recent := parsed.units[max(0, len(parsed.units)-maxClauseUnitCount):]
	for index := range slices.Backward(recent) {
		if recent[index].isFiniteVerb() {
			break
		}
		if predicate(&recent[index]) {
			return true
		}
	}
	return false
}
