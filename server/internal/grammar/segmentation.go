package grammar

import (
	"cmp"
	"slices"

	"mitthu/server/internal/morphology"
)

// maxMatchPenalty lets enough evidence overrule even a very unlikely score.
const maxMatchPenalty = 2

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
		parsed.frontQuestionParticle()
	}
}

// frontQuestionParticle extends the last unit, if it is a finite verb, over a sentence-final question
// particle. The particle's translation precedes the first unit after the previous punctuation.
func (parsed *sentence) frontQuestionParticle() {
	verb := parsed.getLastUnit()
	particle := parsed.findReading(verb.end, morphology.Particle)
	if !verb.isFiniteVerb() || particle == nil || !particle.HasTag(morphology.QuestionTag) {
		return
	}
	if next := parsed.getWord(verb.end + 1); next != "?" && next != "" {
		return
	}
	first := len(parsed.units) - 1
	for first > 0 && (!parsed.units[first-1].is(punctuation) || parsed.words[parsed.units[first-1].start] == hyphen) {
		first--
	}
	verb.end++
	for index := range verb.alternatives {
		verb.alternatives[index].end = verb.end
	}
	parsed.units[first].questionParticle = particle.Senses[0].Target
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
		if match.headword != nil && !match.IsReversible {
			match.score += rareWordScore
		}
		if parsed.hidesConjunction(match) || parsed.hidesMeasure(match) {
			match.score += unlikelyScore
		}
		if parsed.isLexicalized(match) {
			match.score += rareWordScore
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
	if best := &parsed.matches[bestIndex]; len(parsed.matches) == 1 || best.is(morphology.Phrase) && parsed.isDelimited(best) {
		return bestIndex
	}
	options, matchIndexes := parsed.options[:0], make([]int, 0, len(parsed.matches))
	for index := range parsed.matches {
		match := &parsed.matches[index]
		isOutranked := false
		for otherIndex := range parsed.matches {
			other := &parsed.matches[otherIndex]
			isOutranked = isOutranked || other.isSameVerbGroup(match) && other.outranks(match)
		}
		if index == bestIndex || !isOutranked && parsed.isPlausible(match) {
			penalty := min(maxMatchPenalty, float32(parsed.matches[bestIndex].score-match.score)/wordScore)
			options = append(options, option{label: match.Source.ID, class: match.getClass().Combine(parsed.id), penalty: penalty, end: match.end})
			matchIndexes = append(matchIndexes, index)
		}
	}
	parsed.options, parsed.context = options, parsed.context[:0]
	if previous := parsed.getLastUnit(); previous != nil {
		parsed.context = append(parsed.context, previousClassFeature.Combine(previous.getClass()))
	}
	return matchIndexes[parsed.chooseOption(parsed.matches[0].start, options, slices.Index(matchIndexes, bestIndex))]
}

// isPlausible reports whether the selection model may prefer match to the best match.
func (parsed *sentence) isPlausible(match *unit) bool {
	isMedialStem := match.isBareImperative() && !parsed.isClauseBoundary(match.end)
	// In कई सालों से, the modifier needs the noun inside the listed adverb.
	previous := parsed.getLastUnit()
	hidesHead := match.hasTag(morphology.AdverbialTag) && previous != nil && previous.isModifier() &&
		parsed.findReading(match.start, morphology.Noun) != nil
	return !isMedialStem && !hidesHead && !parsed.isFragment(match) && !parsed.isLexicalized(match) && !parsed.isModifierHomograph(match) &&
		!parsed.hidesConjunction(match) && !parsed.hidesMeasure(match)
}

// hidesMeasure reports whether match is a multi-word verb whose first word is the measure of the
// previous numeral: બે વાર લગાડો.
func (parsed *sentence) hidesMeasure(match *unit) bool {
	previous := parsed.getLastUnit()
	return match.Source.Complement != nil && previous != nil && previous.is(morphology.Numeral) && previous.postpositions == nil &&
		parsed.hasReadingTag(match.start, morphology.UnitTag)
}

// hidesConjunction reports whether the first word of match joins two clauses here, although match
// reads it as a particle (પણ) or as part of a multi-word entry (और कुछ).
func (parsed *sentence) hidesConjunction(match *unit) bool {
	previous := parsed.getLastUnit()
	if previous == nil || !previous.isFiniteVerb() || match.is(morphology.Conjunction) || parsed.findReading(match.start, morphology.Conjunction) == nil {
		return false
	}
	return match.hasTag(morphology.EmphaticTag) && parsed.hasLaterVerb(match.end) ||
		match.end > match.start+1 && parsed.hasReadingTag(match.start, morphology.CoordinatingTag)
}

// isFragment reports whether match is only the beginning of a longer match: a negator or the same
// verb without its auxiliaries, or a word before another that cannot stand on its own.
func (parsed *sentence) isFragment(match *unit) bool {
	needsMoreWords := len(parsed.getReadings(match.end)) == 0 || findNegator(parsed.readings[match.start]) != nil ||
		parsed.hasReadingTag(match.end, morphology.AuxiliaryTag)
	if previous := parsed.getLastUnit(); previous != nil && previous.isFiniteVerb() && match.is(morphology.Adverb) {
		needsMoreWords = needsMoreWords || parsed.isTwoWordConjunction(match.start)
	}
	for index := range parsed.matches {
		other := &parsed.matches[index]
		isSameVerb := match.tense != nil && other.headword == match.headword && len(other.auxiliaries) == len(match.auxiliaries)
		// तुम लोग
		isSamePronoun := match.isParticipant() && other.isParticipant() && other.headword != match.headword &&
			(other.postpositions != nil || parsed.findReading(match.end, morphology.Noun) != nil)
		if other.end > match.end && (needsMoreWords || isSameVerb || isSamePronoun) {
			return true
		}
	}
	return false
}

// isLexicalized reports whether the lexicon lists match, a verb with an auxiliary, as one multi-word
// verb: જતું રહેવું.
func (parsed *sentence) isLexicalized(match *unit) bool {
	for index := range parsed.matches {
		other := &parsed.matches[index]
		if other.end == match.end && other.Source.Complement != nil && match.Source.Complement == nil && len(other.auxiliaries) < len(match.auxiliaries) {
			return true
		}
	}
	return false
}

// isModifierHomograph reports whether match is a one-word verb that stands where only a modifier of
// the following noun can: मेरे दो भाई, મારી બહેન.
func (parsed *sentence) isModifierHomograph(match *unit) bool {
	if match.tense == nil || match.end > match.start+1 || !parsed.isNounPhraseStart(match.end, morphology.AnyAgreement) {
		return false
	}
	previous := parsed.getLastUnit()
	return parsed.hasReadingTag(match.start, morphology.PersonalTag) && !match.isFiniteVerb() ||
		previous != nil && previous.isGenitive() && match.hasConstruction(imperativeTag)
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
