package grammar

import (
	"slices"
	"strings"

	"mitthu/server/internal/morphology"
)

// maxCueDistance is the largest distance, in units, at which a context cue counts.
const maxCueDistance = 8

// vetoMark negates a context cue.
const vetoMark = "!"

// vetoedProximity marks an option that a negated cue excludes.
const vetoedProximity = -1

// vetoPenalty keeps the selection model from returning to a construction that a cue excludes.
const vetoPenalty = 10

// selectSenses chooses each unit's construction and lexicon sense. By default, the nearest context cue decides.
func (parsed *sentence) selectSenses() {
	for index := range parsed.units {
		if parsed.units[index].tense != nil {
			parsed.selectConstruction(index)
		}
	}
	for index := range parsed.units {
		if headword := parsed.units[index].headword; headword != nil && len(headword.Senses) > 1 {
			parsed.selectSense(index)
		}
	}
}

func (parsed *sentence) selectSense(index int) {
	current := &parsed.units[index]
	// A pronoun keeps one translation throughout a sentence: તું and તારું, never તું and તમારું.
	for earlier := max(0, index-maxClauseUnitCount); earlier < index && current.hasTag(morphology.PersonalTag); earlier++ {
		if parsed.units[earlier].headword == current.headword {
			current.Sense = parsed.units[earlier].Sense
			return
		}
	}
	options, defaultIndex, bestProximity := parsed.options[:0], 0, 0
	senseIndexes := make([]int, 0, len(current.headword.Senses))
	for senseIndex, sense := range current.headword.Senses {
		proximity := parsed.measureCueProximity(index, sense.Context)
		if proximity == vetoedProximity && senseIndex > 0 {
			continue
		}
		if proximity > bestProximity {
			defaultIndex, bestProximity = len(options), proximity
		}
		options = append(options, option{label: sense.Source.ID.Combine(sense.Target.ID), end: current.end})
		senseIndexes = append(senseIndexes, senseIndex)
	}
	parsed.options = options
	current.Sense = current.headword.Senses[senseIndexes[parsed.chooseForUnit(index, options, defaultIndex)]]
	if current.isNoun() && !current.agreement.Allows(current.Source.Agreement) {
		current.agreement = current.Source.Agreement
	}
}

func (parsed *sentence) selectConstruction(index int) {
	current := &parsed.units[index]
	options := append(parsed.options[:0], option{label: current.getID(), end: current.end})
	alternativeIndexes, defaultIndex := []int{-1}, 0
	for alternativeIndex := range current.alternatives {
		alternative := &current.alternatives[alternativeIndex]
		if alternative.tense == nil || !alternative.isSameVerbGroup(current) && !alternative.hasConstruction(passiveTag) {
			continue
		}
		proximity := parsed.measureCueProximity(index, alternative.getContext())
		if proximity == vetoedProximity || current.hasConstruction(experiencerTag) && parsed.hasDisagreeingSubject(index, alternative) {
			continue
		}
		if defaultIndex == 0 && proximity > 0 {
			defaultIndex = len(options)
		}
		options = append(options, option{label: alternative.getID(), end: current.end})
		alternativeIndexes = append(alternativeIndexes, alternativeIndex)
	}
	if defaultIndex > 0 && parsed.measureCueProximity(index, current.getContext()) == vetoedProximity {
		options[0].penalty = vetoPenalty
	}
	parsed.options = options
	if chosen := parsed.chooseForUnit(index, options, defaultIndex); chosen > 0 {
		current.swapReading(alternativeIndexes[chosen])
	}
}

// hasDisagreeingSubject reports whether verb, a reading of the unit at index, needs a nominative
// subject and disagrees with the clause's pronoun: આપણે જવાનું છે is a duty and not a prospective.
func (parsed *sentence) hasDisagreeingSubject(index int, verb *unit) bool {
	start, _ := parsed.findCueRange(index)
	return !verb.hasMarkedSubject(verb.Source) && slices.ContainsFunc(parsed.units[start:index], func(candidate unit) bool {
		return candidate.isParticipant() && candidate.postpositions == nil && !verb.agreement.Allows(candidate.agreement)
	})
}

// measureCueProximity returns 0 if no cue occurs in the clause of the unit at index, and otherwise a
// number that is larger for a nearer cue. "<cue" and ">cue" match only the previous and the next
// unit, "=cue" matches the unit itself, and a match of "!cue" gives vetoedProximity.
func (parsed *sentence) measureCueProximity(index int, cues []string) int {
	if len(cues) == 0 {
		return 0
	}
	clauseStart, clauseEnd := parsed.findCueRange(index)
	proximity := 0
	for _, cue := range cues {
		cue, isVeto := strings.CutPrefix(cue, vetoMark)
		start, end, bonus := clauseStart, clauseEnd, 0
		if position := strings.IndexByte("<=>", cue[0]); position >= 0 {
			cue, start, end, bonus = cue[1:], max(0, index+position-1), min(len(parsed.units), index+position), 1
		}
		for other := start; other < end; other++ {
			if other == index && bonus == 0 || !parsed.matchesCue(&parsed.units[other], cue) {
				continue
			}
			if isVeto {
				return vetoedProximity
			}
			proximity = max(proximity, 1, maxCueDistance+bonus-max(other-index, index-other))
		}
	}
	return proximity
}

// findCueRange returns the range of units around index that lie in its clause, with the connective
// or question mark after the verb. A conjunction belongs to the clauses on both sides.
func (parsed *sentence) findCueRange(index int) (start, end int) {
	start, end = index, index+1
	if index > 0 && parsed.units[index].is(morphology.Conjunction) {
		start--
	}
	for start > max(0, index-maxCueDistance) && !parsed.units[start-1].isFiniteVerb() {
		start--
	}
	for end < min(len(parsed.units), index+1+maxCueDistance) && !parsed.units[end-1].isFiniteVerb() {
		end++
	}
	for limit := min(len(parsed.units), end+2); end < limit && parsed.units[end].isConnective(); {
		end++
	}
	return start, end
}

// matchesCue reports whether cue is the lemma or one of the words of candidate. A cue that starts
// with "#" names a part of speech, a lexical tag or a construction tag; "#nominative" is a person or
// animal with no postposition, and "#agentive" is one with the Gujarati suffix -એ. "#comparison"
// is the start of a gradable predicate.
func (parsed *sentence) matchesCue(candidate *unit, cue string) bool {
	switch cue {
	case "#nominative":
		return candidate.isUnmarkedArgument() && candidate.isAnimate()
	case "#comparison":
		return parsed.isGradablePredicate(candidate.start)
	case "#agentive":
		return candidate.getSourcePostposition().isCase(morphology.LocativeCase) && candidate.isAnimate()
	}
	if name, isProperty := strings.CutPrefix(cue, "#"); isProperty {
		return candidate.is(morphology.PartOfSpeech(name)) || candidate.hasTag(morphology.FindTag(name)) ||
			candidate.tense != nil && candidate.hasConstruction(constructionTagsByName[name])
	}
	return candidate.Source.Key == cue || slices.Contains(parsed.words[candidate.start:candidate.end], cue)
}

// isGradablePredicate reports whether the words from start are a gradable adjective, possibly with
// degree words and a head noun, before a verb that takes no source argument: बहुत अच्छा घर है.
func (parsed *sentence) isGradablePredicate(start int) bool {
	index, _ := slices.BinarySearchFunc(parsed.units, start, func(current unit, start int) int { return current.start - start })
	hasAdjective := false
	for end := min(len(parsed.units), index+maxCueDistance); index < end; index++ {
		switch current := &parsed.units[index]; {
		case current.tense != nil:
			return (hasAdjective || parsed.hasReadingTag(current.start, morphology.GradableTag)) &&
				!current.hasTag(morphology.ErgativeTag|morphology.MotionTag) && current.Source.ObjectMarker == ""
		case current.postpositions != nil, current.isNominal() && !hasAdjective && !current.hasTag(morphology.UnitTag|morphology.TimeTag):
			return false
		case parsed.hasReadingTag(current.start, morphology.GradableTag):
			hasAdjective = true
		case current.is(morphology.Adjective), current.is(morphology.Adverb):
			// In ज़्यादा दूर, the gradable word is only a degree word.
			hasAdjective = false
		}
	}
	return false
}
