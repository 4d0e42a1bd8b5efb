package grammar

import (
	"cmp"
	"slices"

	"mitthu/server/internal/morphology"
)

// maxClauseUnitCount bounds a clause, which keeps parsing linear on text with no verbs.
const maxClauseUnitCount = 40

// clause is a run of units that ends in a finite verb, or the verbless rest of a sentence.
type clause struct {
	// offset is the index of the clause's first unit in the sentence.
	offset int
	units  []unit
	// Any of these can be nil. subject can belong to an earlier clause.
	verb, subject, object *unit
	isSubjectInherited    bool
}

// parseClauses divides the units into clauses and finds what each unit agrees with.
func (parsed *sentence) parseClauses() {
	var previousSubject *unit
	start := 0
	for index := range parsed.units {
		last := &parsed.units[index]
		if !last.isFiniteVerb() && index < len(parsed.units)-1 && index-start < maxClauseUnitCount {
			continue
		}
		current := clause{offset: start, units: parsed.units[start : index+1]}
		if last.isFiniteVerb() {
			current.verb = last
		}
		parsed.parseNounPhrases(&current)
		if current.verb != nil {
			current.assignRoles(previousSubject)
			previousSubject = current.subject
			parsed.linkCorrelative(current.subject)
		}
		current.linkPredicates(previousSubject)
		parsed.clauses = append(parsed.clauses, current)
		start = index + 1
	}
}

// linkCorrelative links a third-person pronoun to the noun that the previous clause relativizes.
func (parsed *sentence) linkCorrelative(subject *unit) {
	if subject == nil || !subject.is(morphology.Pronoun) || subject.isParticipant() || len(parsed.clauses) == 0 {
		return
	}
	relative := parsed.clauses[len(parsed.clauses)-1].findFirst(func(candidate *unit) bool {
		return candidate.is(morphology.Determiner) && candidate.hasTag(morphology.RelativeTag)
	})
	if relative != nil {
		subject.antecedent = relative.controller
	}
}

// assignRoles finds the subject and object, and narrows the one that the source verb agrees with.
func (current *clause) assignRoles(previousSubject *unit) {
	verb := current.verb
	current.subject = current.findMarkedSubject()
	agreesWithObject := current.subject != nil || verb.hasMarkedSubject(verb.Source)
	isComplementSubject := verb.Source.HasGender() && !verb.Source.HasTag(morphology.ErgativeTag) && verb.agreement.Allows(verb.Source.Agreement)
	switch {
	case current.subject != nil:
	case agreesWithObject, isComplementSubject:
		current.subject = current.findFirst(func(candidate *unit) bool { return candidate.isUnmarkedArgument() && candidate.isParticipant() })
	default:
		current.findNominativeSubject(previousSubject)
	}
	current.object = current.findObject(len(current.units) - 1)

	controller := current.subject
	if agreesWithObject {
		controller = current.object
	}
	if controller != nil && !verb.hasConstruction(imperativeTag) && !controller.isConjoined {
		controller.agreement = controller.agreement.Narrow(morphology.Direct).Narrow(verb.agreement)
	}
}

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
			return candidate.isAnimate() && candidate.getSourcePostposition().isCase(morphology.DativeCase) ||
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

// The terms of a subject candidate's score. The first of equal candidates wins.
const (
	participantScore       = 100
	animateScore           = 30
	pronounScore           = 25
	inheritedAgentScore    = 15
	compoundModifierScore  = -5
	destinationScore       = -10
	inheritedSubjectScore  = -15
	measureScore           = -20
	disagreeingNounScore   = -30
	impossibleSubjectScore = -100
)

func (current *clause) findNominativeSubject(previousSubject *unit) {
	verb, bestScore := current.verb, impossibleSubjectScore
	if previousSubject != nil && !verb.hasConstruction(imperativeTag) && verb.agreement.Allows(ignoreCase(previousSubject.agreement)&morphology.Direct) {
		current.subject, bestScore = previousSubject, inheritedSubjectScore
		if verb.Source.HasTag(morphology.ErgativeTag|morphology.MotionTag) && previousSubject.isAnimate() {
			bestScore = inheritedAgentScore
		}
	}
	for index := range current.units {
		if score := current.scoreSubject(index); score > bestScore {
			current.subject, bestScore = &current.units[index], score
		}
	}
	current.isSubjectInherited = current.subject == previousSubject
}

func (current *clause) scoreSubject(index int) int {
	candidate, verb := &current.units[index], current.verb
	switch {
	case !candidate.isUnmarkedArgument():
		return impossibleSubjectScore
	case candidate.isParticipant():
		return participantScore
	case !candidate.isAnimate() && candidate.isNoun() && current.isNonfiniteArgument(index):
		return impossibleSubjectScore
	case verb.hasConstruction(imperativeTag):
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
		if verb.hasTag(morphology.DerivedTag) {
			return impossibleSubjectScore
		}
		score = destinationScore
	}
	if next := &current.units[index+1]; candidate.isNoun() && next.is(morphology.Noun) && !candidate.isAnimate() && !next.isAnimate() {
		score += compoundModifierScore
	}
	return score
}

// scoreDisagreeingSubject allows for nouns whose gender varies among writers (હિન્દી આવડતું નથી), if
// candidate cannot be the object, destination or measure of verb.
func scoreDisagreeingSubject(candidate, verb *unit) int {
	const complementTags = morphology.ErgativeTag | morphology.MotionTag
	takesComplement := verb.Source.HasTag(complementTags) || verb.Target.HasTag(complementTags) || verb.Source.HasGender()
	if takesComplement || !verb.agreement.Allows(morphology.ThirdPerson) || !candidate.is(morphology.Noun) ||
		candidate.hasTag(morphology.TimeTag|morphology.UnitTag|morphology.PlaceTag) {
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
	return next.hasTag(morphology.ErgativeTag|morphology.MotionTag) || current.findObject(len(current.units)-1) != nil
}

// findObject returns the unmarked object of the verb at verbIndex, or nil.
func (current *clause) findObject(verbIndex int) *unit {
	verb := &current.units[verbIndex]
	var measure *unit
	for index := range slices.Backward(current.units[:verbIndex]) {
		candidate := &current.units[index]
		switch {
		case candidate.tense != nil && !candidate.hasConstruction(attributiveTag):
			return measure
		case candidate == current.subject || !candidate.isUnmarkedArgument():
		case candidate.hasTag(morphology.PlaceTag) && verb.hasTag(morphology.MotionTag):
		case !candidate.hasTag(morphology.TimeTag | morphology.UnitTag):
			return candidate
		case measure == nil && verb.agreement.Allows(candidate.agreement&morphology.Direct):
			measure = candidate
		}
	}
	return measure
}

// linkPredicates links each modifier that has no head noun, and each infinitive, to the argument
// that it agrees with in the source.
func (current *clause) linkPredicates(previousSubject *unit) {
	for index := range current.units {
		predicate := &current.units[index]
		if predicate.controller != nil {
			continue
		}
		if predicate.tense != nil && predicate != current.verb {
			predicate.controller = current.findObject(index)
			continue
		}
		if !predicate.isModifier() {
			continue
		}
		controller := current.subject
		switch {
		case current.verb == nil:
			controller = cmp.Or(current.findFirst((*unit).isUnmarkedArgument), previousSubject)
		case controller == nil || controller.postpositions != nil || current.verb.Source.HasTag(morphology.ErgativeTag):
			controller = current.object
		}
		if controller != nil && predicate.getModifierAgreement().Allows(controller.agreement) {
			predicate.controller = controller
			controller.agreement &= predicate.getModifierAgreement()
		}
	}
}

func (current *clause) findFirst(predicate func(*unit) bool) *unit {
	for index := range current.units {
		if predicate(&current.units[index]) {
			return &current.units[index]
		}
	}
	return nil
}

func ignoreCase(agreement morphology.Agreement) morphology.Agreement {
	return agreement.Project(morphology.Gender) & agreement.Project(morphology.Number) & agreement.Project(morphology.Person)
}
