package grammar

import (
	"cmp"
	"slices"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/morphology"
)

// The terms of a match's score. One more word outweighs any difference in part of speech.
const (
	wordScore = 10
	// suffixSplitScore makes a whole-word reading beat a stem with a case suffix.
	suffixSplitScore = -4
	// Both languages are verb-final, so a finite verb is likely only at the end of a clause.
	finalVerbScore  = 8
	medialVerbScore = -6
	// gerundWordScore favors सोने से पहले as a verb, but not सोने का.
	gerundWordScore = 2
	// preferenceScore lets the neighbors of a word override the order of partOfSpeechScores.
	preferenceScore = 3
	// unlikelyScore outweighs any number of words.
	unlikelyScore = -100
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
		if match.outranks(&parsed.matches[bestIndex]) {
			bestIndex = index
		}
	}
	bestIndex = parsed.chooseMatch(bestIndex)
	best := parsed.matches[bestIndex]
	for index := range parsed.matches {
		if index != bestIndex && parsed.matches[index].end == best.end {
			best.alternatives = append(best.alternatives, parsed.matches[index])
		}
	}
	return best
}

// chooseMatch lets the selection model choose among the matches. Of the verb groups that differ only
// in their translation, it sees the best one; selectSenses chooses among those later.
func (parsed *sentence) chooseMatch(bestIndex int) int {
	if len(parsed.matches) == 1 {
		return 0
	}
	options, matchIndexes := parsed.options[:0], make([]int, 0, len(parsed.matches))
	for index := range parsed.matches {
		match := &parsed.matches[index]
		isOutranked := false
		for otherIndex := range parsed.matches {
			other := &parsed.matches[otherIndex]
			isOutranked = isOutranked || other.isSameVerbGroup(match) && other.outranks(match)
		}
		if !isOutranked || index == bestIndex {
			options = append(options, option{label: match.Source.ID, class: match.getClass().Combine(parsed.id), end: match.end})
			matchIndexes = append(matchIndexes, index)
		}
	}
	parsed.options, parsed.context = options, parsed.context[:0]
	if previous := parsed.getLastUnit(); previous != nil {
		parsed.context = append(parsed.context, previousClassFeature.Combine(previous.getClass()))
	}
	return matchIndexes[parsed.choose(parsed.matches[0].start, options, slices.Index(matchIndexes, bestIndex))]
}

func (current *unit) isSameVerbGroup(other *unit) bool {
	return current.tense != nil && other.tense != nil && current.end == other.end &&
		(current.headword == other.headword || current.headword == nil || other.headword == nil)
}

// outranks breaks a tie between verb groups by fewer auxiliaries, and then by the order of the tense table.
func (current *unit) outranks(other *unit) bool {
	if current.score != other.score || current.tense == nil || other.tense == nil {
		return current.score > other.score
	}
	return cmp.Or(len(current.auxiliaries)-len(other.auxiliaries), current.tense.rank-other.tense.rank) < 0
}

func (parsed *sentence) scoreVerb(match *unit) int {
	score := 0
	switch {
	case len(match.tense.context) > 0:
		return contextualScore
	case !match.isFiniteVerb():
		score = gerundWordScore * (len(match.tense.source.slots) - 1)
	case match.hasConstruction(imperativeTag) && match.agreement.Requires(morphology.Singular) && match.end == match.start+1:
		// The bare stem is often spelled like a noun or particle.
		score = preferenceScore
	case parsed.isClauseBoundary(match.end), match.headword == nil && parsed.findReading(match.end, morphology.Verb) == nil:
		score = finalVerbScore
	default:
		score = medialVerbScore
	}
	// In मुझे जाना है, जाना cannot be the perfective of जानना, which needs an ergative subject.
	lacksErgative := parsed.from == indic.Hindi && match.hasConstruction(perfectiveTag) && match.isTransitive(match.Source) &&
		parsed.hasInOpenClause(isAgent) && !parsed.hasInOpenClause(isErgative)
	if lacksErgative || match.hasTag(morphology.DerivedTag) {
		score--
	}
	if match.Source.Complement == nil && parsed.isNominalHomograph(match) {
		score += unlikelyScore
	}
	return score
}

// isNominalHomograph reports whether the first word of a verb match is likelier to be another part
// of speech.
func (parsed *sentence) isNominalHomograph(match *unit) bool {
	if len(parsed.words) == 1 {
		return match.isFiniteVerb()
	}
	homograph := parsed.findReading(match.start, morphology.Noun, morphology.Adjective, morphology.Adverb, morphology.Pronoun)
	if homograph == nil {
		return false
	}
	previous, next := parsed.getLastUnit(), match.start+1
	switch {
	case homograph.PartOfSpeech == morphology.Noun && previous != nil && previous.isGenitive():
		// मेरा खाता है
		return previous.getModifierAgreement().Allows(homograph.Agreement & homograph.FormAgreement)
	case homograph.HasTag(morphology.UnitTag) && homograph.PartOfSpeech == morphology.Adverb:
		// बस दो बजे है
		return match.end == next || parsed.hasInOpenClause((*unit).isUnmarkedArgument)
	case homograph.PartOfSpeech == morphology.Adjective && match.hasConstruction(stativeTag):
		// दुकान खुली रहती है
		return true
	case match.end == next+1 && parsed.isCopula(next):
		// દુકાન મારી છે, ભાડું વધારે છે, दरवाज़ा खुला है
		if match.hasConstruction(perfectiveTag) {
			return homograph.PartOfSpeech != morphology.Noun && !parsed.hasInOpenClause(isAgent)
		}
		return (match.hasTag(morphology.ErgativeTag|morphology.DerivedTag) || match.hasConstruction(experiencerTag)) && !parsed.hasInOpenClause(isAgent)
	}
	// રંગ પણ આવે છે
	isBeforeConnective := parsed.findReading(next, morphology.Particle, morphology.Conjunction) != nil && findNegator(parsed.getReadings(next)) == nil
	return homograph.PartOfSpeech == morphology.Noun && homograph.Key == parsed.words[match.start] && isBeforeConnective &&
		(match.particle != nil || match.hasConstruction(imperativeTag|finalTag))
}

func isAgent(candidate *unit) bool {
	return candidate.isAnimate() && !candidate.isGenitive() || isErgative(candidate)
}

func (parsed *sentence) scoreWord(match *unit) int {
	score := partOfSpeechScores[match.Source.PartOfSpeech]
	previous := parsed.getLastUnit()
	isAttributive := match.postpositions == nil && parsed.isNounPhraseStart(match.end, match.agreement)
	switch match.Source.PartOfSpeech {
	case morphology.Particle:
		if previous == nil || previous.is(punctuation) || previous.isFiniteVerb() || previous.is(morphology.Conjunction) {
			score -= preferenceScore
		}
	case morphology.Pronoun:
		if match.hasTag(morphology.ReflexiveTag) && match.postpositions == nil {
			score += unlikelyScore
		}
	case morphology.Conjunction:
		// और also means "more": थोड़ा और, मुझे और चाहिए.
		if previous != nil && match.hasTag(morphology.CoordinatingTag) && !previous.isFiniteVerb() && parsed.lacksConjunct(previous, match.end) {
			score -= preferenceScore
		}
	case morphology.Determiner:
		if match.hasTag(morphology.TimeTag) && !parsed.isTimeNoun(match.end) {
			score += unlikelyScore
		} else if !isAttributive {
			score -= preferenceScore
		}
	case morphology.Adjective:
		isPredicative := parsed.isCopula(match.end) || previous != nil && previous.is(morphology.Noun) && previous.isUnmarkedArgument() &&
			!previous.isAnimate() && match.agreement.Allows(previous.agreement)
		if isAttributive || match.postpositions == nil && isPredicative {
			score += preferenceScore
		}
	case morphology.Adverb:
		if match.postpositions != nil {
			score -= preferenceScore
		}
	case morphology.Noun:
		if previous != nil && previous.isModifier() && previous.getModifierAgreement().Allows(match.agreement) {
			score += preferenceScore
		}
		if match.postpositions == nil && !match.agreement.Allows(morphology.Singular) {
			score -= preferenceScore - 1
		}
	}
	return score
}

// lacksConjunct reports whether previous and the word at next cannot be the two sides of "and".
func (parsed *sentence) lacksConjunct(previous *unit, next int) bool {
	isBeforeVerb := parsed.findReading(next, morphology.Verb) != nil && !parsed.isNounPhraseStart(next, morphology.AnyAgreement) && previous.tense == nil
	return isBeforeVerb || parsed.findReading(previous.start, morphology.Determiner) != nil && !previous.is(morphology.Pronoun) ||
		previous.is(morphology.Pronoun) && previous.getSourcePostposition().isCase(morphology.DativeCase) && parsed.findReading(next, morphology.Pronoun) == nil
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
