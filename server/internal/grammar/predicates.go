package grammar

import (
	"cmp"

	"mitthu/server/internal/morphology"
)

// linkPredicates links each modifier that has no head noun, and each infinitive, to the argument
// that it agrees with in the source.
func (current *clause) linkPredicates(previousSubject *unit) {
	for index := range current.units {
		predicate := &current.units[index]
		if predicate.controller != nil || predicate.hasConstruction(attributiveTag) {
			continue
		}
		if predicate.tense != nil && predicate != current.verb && !predicate.hasConstruction(genitiveTag) {
			predicate.controller = current.findObject(index)
			continue
		}
		isGerundSubject := predicate.isGenitive() && index+1 < len(current.units) && current.units[index+1].isIntransitiveGerund()
		if !predicate.isModifier() || isGerundSubject {
			continue
		}
		if index > 0 && current.precedesTransitiveParticiple(index) && current.units[index-1].getSourcePostposition().isCase(morphology.DativeCase) && predicate.is(morphology.Adjective) {
			// बच्चों को अकेला छोड़कर
			predicate.controller = &current.units[index-1]
			continue
		}
		controller := current.subject
		switch {
		case current.precedesTransitiveParticiple(index) && current.findObject(index+1) != nil:
			controller = current.findObject(index + 1)
		case current.verb == nil:
			controller = cmp.Or(current.findFirst((*unit).isUnmarkedArgument), previousSubject)
		case current.findInfinitiveObject() != nil:
			predicate.controller = current.findInfinitiveObject()
			continue
		case controller == nil || controller.postpositions != nil || current.verb.hasTag(morphology.ErgativeTag|morphology.DitransitiveTag) && !current.verb.hasConstruction(passiveTag):
			controller = current.object
		}
		if controller != nil && predicate.getModifierAgreement().Allows(controller.agreement) {
			predicate.controller = controller
			controller.agreement &= predicate.getModifierAgreement()
		}
	}
}

// precedesTransitiveParticiple reports whether the modifier at index can describe the object of a
// nonfinite verb that follows it: नल खुला छोड़कर.
func (current *clause) precedesTransitiveParticiple(index int) bool {
	if index+1 == len(current.units) {
		return false
	}
	verb := &current.units[index+1]
	return verb.hasConstruction(nonfiniteTag) && verb.hasTag(morphology.ErgativeTag) && !verb.hasTag(morphology.DitransitiveTag)
}

// findInfinitiveObject returns the object of an infinitive that is the clause's subject, or nil. A
// Gujarati predicate agrees with that object: ભાષા શીખવી સહેલી હતી.
func (current *clause) findInfinitiveObject() *unit {
	if current.subject != nil || !current.verb.hasConstruction(copulaTag) {
		return nil
	}
	infinitive := current.findFirst(func(candidate *unit) bool { return candidate.hasConstruction(nominalTag) })
	if infinitive == nil {
		return nil
	}
	return infinitive.controller
}

// inferVerbAgreement returns the agreement of the finite verb, narrowed by a headless modifier before
// it. In કેટલા થશે, only the modifier shows the agreement of the omitted subject.
func (current *clause) inferVerbAgreement() morphology.Agreement {
	if count := len(current.units); count > 1 {
		if modifier := &current.units[count-2]; modifier.isModifier() && modifier.controller == nil {
			return current.verb.agreement.Narrow(modifier.getModifierAgreement() & morphology.Direct)
		}
	}
	return current.verb.agreement
}
