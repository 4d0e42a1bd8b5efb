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
		if predicate.controller != nil {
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
		controller := current.subject
		switch {
		case current.findResultObject(index) != nil:
			controller = current.findResultObject(index)
		case current.verb == nil:
			controller = cmp.Or(current.findFirst((*unit).isUnmarkedArgument), previousSubject)
		case current.findInfinitiveObject() != nil:
			predicate.controller = current.findInfinitiveObject()
			continue
		case controller == nil || controller.postpositions != nil || current.verb.hasTag(morphology.ErgativeTag) && !current.verb.hasConstruction(passiveTag):
			controller = current.object
		}
		if controller != nil && predicate.getModifierAgreement().Allows(controller.agreement) {
			predicate.controller = controller
			controller.agreement &= predicate.getModifierAgreement()
		}
	}
}

// findResultObject returns the object of a nonfinite transitive verb that follows the modifier at
// index, or nil: नल खुला छोड़कर.
func (current *clause) findResultObject(index int) *unit {
	next := index + 1
	if next == len(current.units) || !current.units[next].hasConstruction(nonfiniteTag) || !current.units[next].hasTag(morphology.ErgativeTag) {
		return nil
	}
	return current.findObject(next)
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
