package grammar

import (
	"cmp"
	"slices"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/morphology"
)

// findVerbConcord returns the target agreement of the clause's finite verb.
func (parsed *sentence) findVerbConcord(current *clause) morphology.Agreement {
	verb, subject := current.verb, current.subject
	agreesWithObject, markedObject := verb.hasMarkedSubject(verb.Target), cmp.Or(current.findMarkedDirectObject(), current.sharedObject)
	if subject == nil && markedObject != nil && verb.hasConstruction(passiveTag) {
		agreesWithObject = true
	}
	// In मरीज़ को भर्ती करना पड़ा, the noun that keeps its dative is the object.
	if subject != nil && subject.isNoun() && subject.targetPostposition.isCase(morphology.DativeCase) && verb.Source.Complement != nil {
		markedObject = cmp.Or(markedObject, subject)
	}
	switch {
	case subject != nil && !agreesWithObject:
		return getSubjectConcord(subject, verb)
	case current.findInfinitiveObject() != nil:
		return ignoreCase(current.findInfinitiveObject().targetConcord) & morphology.Direct
	case verb.hasConstruction(imperativeTag) && parsed.hasIntimateAddressee(current):
		return parsed.mapImperative(morphology.Singular)
	case verb.hasConstruction(imperativeTag):
		return parsed.mapImperative(verb.agreement)
	case !agreesWithObject && !verb.agreement.Allows(morphology.ThirdPerson):
	case !agreesWithObject && verb.hasConstruction(futureTag) && verb.agreement.Requires(morphology.Plural) && parsed.getWord(verb.end) == "?":
		return parsed.mapImperative(morphology.Plural)
	case agreesWithObject && parsed.from == indic.Gujarati && verb.Source.Complement == nil && current.object != nil && verb.hasTag(morphology.ErgativeTag):
		// An unmarked object outranks the noun of a multi-word verb: गाड़ी इस्तेमाल की.
		return ignoreCase(current.object.targetConcord) & morphology.Direct
	case verb.Target.HasGender() && (agreesWithObject || !verb.Target.HasTag(morphology.ErgativeTag) || verb.hasConstruction(passiveTag)):
		return verb.targetConcord
	case current.object != nil && (agreesWithObject || verb.hasMarkedSubject(verb.Source)):
		return ignoreCase(current.object.targetConcord) & morphology.Direct
	case agreesWithObject && parsed.from == indic.Hindi && markedObject != nil && (verb.isTransitive(verb.Target) || verb.Target.HasTag(morphology.ErgativeTag)):
		concord := markedObject.targetConcord
		return concord.Project(morphology.Gender) & concord.Project(morphology.Number) & morphology.ThirdPerson & morphology.Direct
	case agreesWithObject && parsed.from == indic.Hindi && verb.hasConstruction(perfectiveTag):
	case agreesWithObject && (markedObject != nil || !verb.hasMarkedSubject(verb.Source) || verb.hasConstruction(obligationTag)):
		return parsed.mapAgreement(morphology.AnyAgreement)
	}
	if verb.Source.HasGender() && verb.agreement.Allows(verb.Source.Agreement&morphology.ThirdPerson) {
		return parsed.mapAgreement(morphology.AnyAgreement)
	}
	return parsed.mapAgreement(verb.agreement.Narrow(parsed.inferOmittedPerson(current)).Narrow(current.inferVerbAgreement()))
}

// inferOmittedPerson returns the likeliest person of an omitted subject. One Hindi plural form
// serves "we", "they" and the polite "you"; one Gujarati future serves "I" and "you".
func (parsed *sentence) inferOmittedPerson(current *clause) morphology.Agreement {
	verb := current.verb
	isAfterImperative := current.offset > 0 && parsed.units[current.offset-1].hasConstruction(imperativeTag)
	if parsed.isConditionOfCommand(verb) {
		return morphology.SecondPerson
	}
	if !verb.agreement.Allows(morphology.FirstPerson) || verb.agreement.Requires(morphology.FirstPerson) || current.hasIndefiniteSubject() {
		return morphology.AnyAgreement
	}
	if current.offset > 0 {
		// Consecutive verbs of the same form share their subject: મહેનત કરીશ તો સફળ થઈશ.
		if previous := &parsed.units[current.offset-1]; previous.agreement == verb.agreement && previous.targetForm != 0 {
			return previous.targetForm.Project(morphology.Person)
		}
	}
	isStatement := parsed.getWord(verb.end) != "?"
	isFirstPerson := verb.hasConstruction(futureTag) && isStatement ||
		verb.agreement.Requires(morphology.Plural) && (verb.hasConstruction(hortativeTag) || isAfterImperative)
	if parsed.chooseBoolean(current.offset+len(current.units)-1, firstPersonLabel, isFirstPerson) {
		return morphology.FirstPerson
	}
	return morphology.AnyAgreement
}

// isConditionOfCommand reports whether verb is a Gujarati verb of motion in a sentence that ends in a
// singular imperative: પહોંચે એટલે કહેજે.
func (parsed *sentence) isConditionOfCommand(verb *unit) bool {
	if parsed.from != indic.Gujarati || !verb.hasTag(morphology.MotionTag) || verb.hasConstruction(perfectiveTag) {
		return false
	}
	for _, later := range slices.Backward(parsed.clauses) {
		if later.verb != nil {
			return later.verb.hasConstruction(imperativeTag) && later.verb.agreement.Requires(morphology.Singular)
		}
	}
	return false
}

// findComplementConcord returns the agreement of an adjective that forms part of the predicate. It
// describes the object of a transitive verb (કામ પૂરું કરો), and otherwise the subject (પાછા આવો).
func (parsed *sentence) findComplementConcord(current *clause) morphology.Agreement {
	verb := current.verb
	switch isTransitive := verb.Target.HasTag(morphology.ErgativeTag); {
	case isTransitive && current.object != nil:
		return ignoreCase(current.object.targetConcord) & morphology.Direct
	case isTransitive && verb.Target.HasGender():
		return verb.targetConcord
	case isTransitive && !verb.hasConstruction(passiveTag) && !verb.hasMarkedSubject(verb.Target):
		return parsed.mapAgreement(morphology.AnyAgreement)
	case !isTransitive && verb.hasMarkedSubject(verb.Target) && current.object == nil && parsed.from == indic.Hindi:
		return morphology.Masculine & morphology.Plural
	}
	return parsed.findVerbConcord(current)
}

// findAgentConcord returns the agreement of an adverb that describes the implied subject of a gerund:
// મોડા આવવા બદલ.
func (current *clause) findAgentConcord() morphology.Agreement {
	if subject := current.subject; subject != nil && subject.isAnimate() && subject.postpositions == nil {
		return subject.targetConcord
	}
	return morphology.Masculine & morphology.Plural
}

// getSubjectConcord makes a conjoined subject plural. Things may instead agree with the nearest one.
func getSubjectConcord(subject, verb *unit) morphology.Agreement {
	concord := ignoreCase(subject.targetConcord) & morphology.Direct
	second := subject.controller
	if !subject.isConjoined || second == nil {
		return concord
	}
	if !subject.isAnimate() && !second.isAnimate() && (verb.agreement.Allows(morphology.Singular) || second.targetConcord.Requires(morphology.Plural)) {
		return ignoreCase(second.targetConcord) & morphology.Direct
	}
	gender := morphology.Masculine
	if (concord | second.targetConcord).Requires(morphology.Feminine) {
		gender = morphology.Feminine
	}
	return gender & morphology.Plural & concord.Resolve(morphology.Person) & morphology.Direct
}

// findMarkedDirectObject returns a direct object with the dative marker. A Gujarati perfective
// agrees with it, and a Hindi one does not: તેણે સીતાને જોઈ, उसने सीता को देखा.
func (current *clause) findMarkedDirectObject() *unit {
	if current.verb.hasTag(morphology.DitransitiveTag) {
		return nil
	}
	return current.findFirst(func(candidate *unit) bool {
		return candidate != current.subject && candidate.isNominal() && !candidate.hasTag(morphology.TimeTag) &&
			candidate.getSourcePostposition().isCase(morphology.DativeCase)
	})
}
