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
	// sharedObject is the marked object of the previous clause, if this clause is a conjoined verb.
	sharedObject *unit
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
			current.assignRoles(cmp.Or(parsed.findCommandAddressee(&current), previousSubject))
			previousSubject = current.subject
			parsed.linkCorrelative(&current)
			parsed.linkObjectPronoun(&current)
			parsed.inheritPronounGender(current.subject)
			current.object = cmp.Or(current.object, parsed.findOmittedObject(&current))
			current.sharedObject = parsed.findSharedObject(&current)
		}
		if current.verb == nil && len(parsed.clauses) > 0 && !current.units[0].isConnective() {
			parsed.clauses[len(parsed.clauses)-1].adoptPostverbalArguments(current)
		}
		current.linkPredicates(previousSubject)
		parsed.linkEllipticalModifiers(&current)
		parsed.clauses = append(parsed.clauses, current)
		start = index + 1
	}
}

// assignRoles finds the subject and object, and narrows the one that the source verb agrees with.
func (current *clause) assignRoles(previousSubject *unit) {
	verb := current.verb
	current.subject = current.findMarkedSubject()
	agreesWithObject := current.subject != nil || verb.hasMarkedSubject(verb.Source)
	isComplementSubject := verb.Source.HasGender() && verb.agreement.Allows(verb.Source.Agreement) &&
		!verb.Source.HasTag(morphology.ErgativeTag) && !verb.Target.HasTag(morphology.ErgativeTag)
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
		controller.agreement = controller.agreement.Narrow(morphology.Direct).Narrow(verb.agreement).Narrow((verb.agreement & morphology.Direct).Project(morphology.Number))
	}
}

// adoptPostverbalArguments fills the clause's missing roles from remainder, the verbless rest of the
// sentence: कब खुलती है यह दुकान?
func (current *clause) adoptPostverbalArguments(remainder clause) {
	verb := current.verb
	if verb == nil || verb.hasConstruction(imperativeTag) {
		return
	}
	remainder.verb = verb
	subject, argument := remainder.findMarkedSubject(), remainder.findFirst(func(candidate *unit) bool {
		return candidate.isUnmarkedArgument() && !candidate.hasTag(morphology.TimeTag|morphology.UnitTag) && verb.agreement.Allows(candidate.agreement)
	})
	if verb.hasMarkedSubject(verb.Source) {
		current.object = cmp.Or(current.object, argument)
	} else if subject == nil && argument != nil {
		subject, argument.agreement = argument, argument.agreement&verb.agreement
	}
	current.subject = cmp.Or(current.subject, subject)
	current.isSubjectInherited = current.isSubjectInherited && current.subject != subject
	current.linkPredicates(nil)
}

// findObject returns the unmarked object of the verb at verbIndex, or nil.
func (current *clause) findObject(verbIndex int) *unit {
	verb := &current.units[verbIndex]
	// A verb that shows agreement can share the object of a participle: किताब खरीदकर पढ़ी.
	sharesObject := verb.Source.HasTag(morphology.ErgativeTag) && (verb.Target.HasTag(morphology.AdjectiveTag) ||
		verb.hasConstruction(perfectiveTag) && (verb.agreement.Requires(morphology.Feminine) || verb.agreement.Requires(morphology.Plural)))
	var measure *unit
	for index := range slices.Backward(current.units[:verbIndex]) {
		candidate := &current.units[index]
		switch {
		case candidate.tense != nil && !candidate.hasConstruction(attributiveTag) && !sharesObject:
			return measure
		case candidate == current.subject || !candidate.isUnmarkedArgument():
		case candidate.hasTag(morphology.PlaceTag) && (verb.hasTag(morphology.MotionTag) || verb == current.verb && current.findMarkedDirectObject() != nil):
		case isSubjectComplement(candidate, verb):
		case candidate.isNoun() && current.units[index+1].isNoun() && verb == current.verb && current.findMarkedDirectObject() != nil:
			// बेटी को डांस क्लास में डाला
		case !candidate.hasTag(morphology.TimeTag | morphology.UnitTag):
			return candidate
		case measure == nil && !isDuration(candidate, verb) && verb.agreement.Allows(candidate.agreement&morphology.Direct):
			measure = candidate
		}
	}
	return measure
}

// isSubjectComplement reports whether candidate is a person that the subject is to become: मुझे डॉक्टर बनना है.
func isSubjectComplement(candidate, verb *unit) bool {
	return candidate.hasTag(morphology.PersonTag) && verb.hasConstruction(obligationTag|experiencerTag) &&
		verb.headword != nil && !verb.Target.HasTag(morphology.ErgativeTag|morphology.MotionTag)
}

// isDuration reports whether candidate is a noun of time with an intransitive verb: आधा घंटा रुकना है.
func isDuration(candidate, verb *unit) bool {
	return candidate.hasTag(morphology.TimeTag) && verb.headword != nil && !verb.Target.HasTag(morphology.ErgativeTag)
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
