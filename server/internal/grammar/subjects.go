package grammar

import "mitthu/server/internal/morphology"

// hasMarkedSubject reports whether the group, with verb as its main verb, takes a subject that is
// not nominative. Such a group agrees with its object.
func (current *unit) hasMarkedSubject(verb *morphology.Lexeme) bool {
	return current.hasConstruction(obligationTag|experiencerTag) || current.hasConstruction(perfectiveTag) && current.isTransitive(verb)
}

// findMarkedSubject returns the ergative or dative subject, or nil. The Gujarati agentive suffix is
// also the locative, so it counts only on a word that can be an agent.
func (current *clause) findMarkedSubject() *unit {
	verb := current.verb
	hasDativeSubject := verb.hasConstruction(obligationTag | experiencerTag)
	agent := current.findFirst(func(candidate *unit) bool {
		if !candidate.getSourcePostposition().isCase(morphology.LocativeCase) {
			return isErgative(candidate)
		}
		if candidate.isAnimate() || candidate.is(morphology.Pronoun) {
			return hasDativeSubject || verb.hasConstruction(perfectiveTag) && (verb.isTransitive(verb.Source) || verb.isTransitive(verb.Target))
		}
		return false
	})
	switch {
	case agent != nil:
		return agent
	case hasDativeSubject:
		return current.findFirst(func(candidate *unit) bool {
			return candidate.isAnimate() && candidate.getSourcePostposition().isCase(morphology.DativeCase) && !isGovernedNoun(candidate, verb) ||
				candidate.isParticipant() && candidate.postpositions == nil
		})
	case verb.hasMarkedSubject(verb.Source):
		firstArgument := current.findFirst(func(candidate *unit) bool {
			return !candidate.hasTag(morphology.TimeTag) && (candidate.isUnmarkedArgument() || candidate.getSourcePostposition().isCase(morphology.LocativeCase))
		})
		return current.findFirst(func(candidate *unit) bool {
			isInstitution := candidate.is(morphology.Name) || candidate.is(morphology.Noun) && !candidate.hasTag(morphology.TimeTag|morphology.PlaceTag)
			return isInstitution && (candidate == firstArgument || candidate.is(morphology.Name)) && candidate.getSourcePostposition().isCase(morphology.LocativeCase) ||
				candidate.isParticipant() && candidate.postpositions == nil
		})
	}
	return nil
}

// isGovernedNoun reports whether candidate, which must have a postposition, is a noun with the marker
// that a transitive verb requires on its object: डॉक्टर को बुलाना होगा.
func isGovernedNoun(candidate, verb *unit) bool {
	return verb.Source.HasTag(morphology.ErgativeTag) && candidate.isNoun() && candidate.getSourcePostposition().name == verb.Source.ObjectMarker
}

// The terms of a subject candidate's score. The first of equal candidates wins.
const (
	participantScore       = 100
	animateScore           = 30
	pronounScore           = 25
	inheritedAgentScore    = 15
	compoundModifierScore  = -5
	inheritedThemeScore    = -7
	destinationScore       = -10
	inheritedSubjectScore  = -15
	measureScore           = -20
	inheritedThingScore    = -25
	disagreeingNounScore   = -30
	impossibleSubjectScore = -100
)

func (current *clause) findNominativeSubject(previousSubject *unit) {
	bestScore := current.scoreInheritedSubject(previousSubject)
	if bestScore > impossibleSubjectScore {
		current.subject = previousSubject
	}
	for index := range current.units {
		if score := current.scoreSubject(index); score > bestScore {
			current.subject, bestScore = &current.units[index], score
		}
	}
	current.isSubjectInherited = current.subject == previousSubject
}

// scoreInheritedSubject scores candidate, the subject of the previous clause, which can be nil.
func (current *clause) scoreInheritedSubject(candidate *unit) int {
	verb := current.verb
	switch {
	case candidate == nil, verb.hasConstruction(imperativeTag), current.hasIndefiniteSubject(),
		!verb.agreement.Allows(ignoreCase(candidate.agreement) & morphology.Direct),
		candidate.isParticipant() && (verb.agreement.Requires(morphology.Neuter&morphology.Singular) || verb.hasConstruction(passiveTag)),
		!candidate.isAnimate() && !current.inferVerbAgreement().Allows(ignoreCase(candidate.agreement)):
		return impossibleSubjectScore
	case !candidate.isAnimate():
		return inheritedThingScore
	case verb.hasTag(morphology.ErgativeTag), verb.hasTag(morphology.MotionTag) && (verb.Source.Complement != nil || verb.Target.Complement != nil):
		return inheritedAgentScore
	case verb.hasTag(morphology.MotionTag):
		return inheritedThemeScore
	}
	return inheritedSubjectScore
}

// hasIndefiniteSubject reports whether a word such as कुछ or क्या directly precedes an
// intransitive verb that can agree with it.
func (current *clause) hasIndefiniteSubject() bool {
	verb, count := current.verb, len(current.units)
	return count > 1 && current.units[count-2].hasTag(morphology.QuantifierTag) &&
		!verb.hasTag(morphology.ErgativeTag|morphology.MotionTag|morphology.DitransitiveTag) && !verb.Target.HasTag(morphology.ErgativeTag) &&
		verb.agreement.Allows(morphology.ThirdPerson&morphology.Singular) && !verb.agreement.Requires(morphology.Feminine)
}

func (current *clause) scoreSubject(index int) int {
	candidate, verb := &current.units[index], current.verb
	switch {
	case !candidate.isUnmarkedArgument(), current.isParticipleAgent(index):
		return impossibleSubjectScore
	case candidate.isParticipant():
		return participantScore
	case !candidate.isAnimate() && candidate.isNoun() && current.isNonfiniteArgument(index):
		return impossibleSubjectScore
	case verb.hasConstruction(imperativeTag), !verb.agreement.Allows(morphology.ThirdPerson) && !candidate.isAnimate():
		return impossibleSubjectScore
	case !candidate.isConjoined && !verb.agreement.Allows(candidate.agreement&morphology.Direct):
		return scoreDisagreeingSubject(candidate, verb)
	case candidate.hasTag(morphology.TimeTag | morphology.UnitTag):
		return measureScore
	}
	score := 0
	switch {
	case candidate.isAnimate():
		score = animateScore
	case candidate.is(morphology.Pronoun):
		score = pronounScore
	case candidate.hasTag(morphology.PlaceTag) && verb.hasTag(morphology.MotionTag):
		// In घर चलते हैं, nothing but the verb would make the noun plural.
		if verb.hasTag(morphology.DerivedTag) || candidate.agreement.Allows(morphology.Singular&morphology.Direct) && !verb.agreement.Allows(morphology.Singular&morphology.Direct) {
			return impossibleSubjectScore
		}
		score = destinationScore
	}
	next := &current.units[index+1]
	hasTitle := candidate.isAnimate() && next.hasTag(morphology.HonorificTag)
	if candidate.isNoun() && next.is(morphology.Noun) && (hasTitle || !candidate.isAnimate() && !next.isAnimate()) {
		score += compoundModifierScore
	}
	return score
}

// scoreDisagreeingSubject allows for nouns whose gender varies among writers (હિન્દી આવડતું નથી), if
// candidate cannot be the object, destination or measure of verb.
func scoreDisagreeingSubject(candidate, verb *unit) int {
	const complementTags = morphology.ErgativeTag | morphology.MotionTag
	takesComplement := verb.Source.HasTag(complementTags) || verb.Target.HasTag(complementTags) || verb.Source.HasGender()
	if takesComplement || !verb.agreement.Allows(morphology.ThirdPerson&candidate.agreement.Project(morphology.Number)) ||
		!candidate.is(morphology.Noun) || candidate.hasTag(morphology.TimeTag|morphology.UnitTag|morphology.PlaceTag) {
		return impossibleSubjectScore
	}
	return disagreeingNounScore
}

// isNonfiniteArgument reports whether the noun at index belongs to a nonfinite verb that follows it.
func (current *clause) isNonfiniteArgument(index int) bool {
	next := &current.units[index+1]
	if next == current.verb || next.tense == nil {
		return false
	}
	hasLaterMeasure := current.findFirst(func(candidate *unit) bool {
		return candidate.start > next.start && candidate.isQuantified && candidate.isUnmarkedArgument() && current.verb.agreement.Allows(candidate.agreement)
	}) != nil
	return hasLaterMeasure || next.hasTag(morphology.ErgativeTag|morphology.MotionTag) || current.findObject(len(current.units)-1) != nil
}

// isParticipleAgent reports whether the pronoun at index is the agent of the participle after it,
// because the finite verb cannot agree with it: તમે આપેલી કેરી ખાટી છે.
func (current *clause) isParticipleAgent(index int) bool {
	pronoun, verb := &current.units[index], current.verb
	if verb == nil || !pronoun.isParticipant() || pronoun.postpositions != nil || verb.hasMarkedSubject(verb.Source) {
		return false
	}
	agreement, participle := pronoun.agreement, &current.units[index+1]
	if agreement.Requires(morphology.Plural) {
		agreement &^= morphology.Feminine // A plural pronoun takes neuter agreement for women.
	}
	return participle.hasConstruction(attributiveTag) && participle.hasConstruction(stativeTag) && !verb.agreement.Allows(agreement)
}
