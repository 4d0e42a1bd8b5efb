package grammar

import (
	"slices"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/morphology"
)

// parseNounPhrases links the clause's modifiers to their head nouns.
func (parsed *sentence) parseNounPhrases(current *clause) {
	for index := range current.units {
		if current.units[index].isNominal() {
			parsed.widenPersonAgreement(&current.units[index])
			parsed.markVocative(current, index)
			current.markConjoined(index)
			if noun := &current.units[index]; current.verb != nil && !current.verb.agreement.Allows(noun.agreement&morphology.Direct) && current.isAdverbialNoun(noun) {
				noun.agreement &= morphology.Singular
			}
		}
	}
	for index := range current.units {
		parsed.resolveDemonstrative(current, index)
	}
	for index := range current.units {
		modifier := &current.units[index]
		if !modifier.isModifier() || modifier.controller != nil || modifier.hasTag(morphology.AdverbialTag) {
			continue
		}
		head := current.findHead(index, modifier)
		if modifier.controller = head; head == nil || head.tense != nil {
			continue
		}
		isCardinal := modifier.is(morphology.Numeral) && !modifier.isGenitive() && modifier.agreement.Allows(morphology.Plural)
		head.agreement = head.agreement.Narrow(modifier.getModifierAgreement())
		if (isCardinal || modifier.hasTag(morphology.QuantifierTag)) && !head.hasTag(morphology.MassTag) && head.agreement.Allows(morphology.Plural) {
			head.isQuantified = true
			head.agreement &= morphology.Plural
		}
		if modifier.hasTag(morphology.UnitTag) && modifier.is(morphology.Determiner) {
			head.isQuantified = true
		}
		if current.isAdverbialNoun(head) {
			head.agreement &= morphology.Singular
		}
	}
}

// isAdverbialNoun reports whether noun is a destination in the oblique singular,
// which looks like the plural: अपने घर जाओ.
func (current *clause) isAdverbialNoun(noun *unit) bool {
	singular := noun.agreement & morphology.Singular
	return noun.hasTag(morphology.PlaceTag) && singular != 0 && singular.Requires(morphology.Oblique) &&
		current.findFirst(func(candidate *unit) bool { return candidate.hasTag(morphology.MotionTag) }) != nil
}

// widenPersonAgreement lets an epicene noun be feminine, and lets any person take the honorific
// plural, which for a woman is the neuter plural in Gujarati.
func (parsed *sentence) widenPersonAgreement(noun *unit) {
	if !noun.isNoun() || !noun.hasTag(morphology.PersonTag) {
		return
	}
	if noun.hasTag(morphology.EpiceneTag) {
		noun.agreement |= morphology.Feminine & morphology.ThirdPerson & noun.agreement.Project(morphology.Number) & noun.agreement.Project(morphology.Case)
	}
	gender := noun.agreement.Project(morphology.Gender)
	if parsed.from == indic.Gujarati {
		gender |= morphology.Neuter
	}
	noun.agreement |= gender & morphology.Plural & morphology.ThirdPerson & noun.agreement.Project(morphology.Case)
}

// markVocative marks a person who is addressed at the start of a clause.
func (parsed *sentence) markVocative(current *clause, index int) {
	noun := &current.units[index]
	end := noun.end
	if parsed.findReading(end, morphology.Particle) != nil && !parsed.hasReadingTag(end, morphology.EmphaticTag) {
		end++
	}
	noun.isVocative = (noun.headword == nil || noun.isNoun() && noun.hasTag(morphology.PersonTag)) &&
		(parsed.getWord(end) == "," || noun.start == 0 && parsed.startsWithAddress(current)) && current.findFirst((*unit).isNominal) == noun
}

// startsWithAddress reports whether the clause is an intransitive question that has a subject
// without its first noun: ભાઈ આ બસ જશે?
func (parsed *sentence) startsWithAddress(current *clause) bool {
	first, verb := &current.units[0], current.verb
	if verb == nil || parsed.getWord(verb.end) != "?" || verb.hasTag(morphology.ErgativeTag) || first.postpositions != nil || !first.is(morphology.Noun) {
		return false
	}
	second := &current.units[1]
	isDefinite := second.is(morphology.Pronoun) || parsed.findReading(second.start, morphology.Pronoun) != nil
	return isDefinite && current.findFirst(func(candidate *unit) bool {
		return candidate != first && candidate.isNoun() && candidate.isUnmarkedArgument() && !candidate.hasTag(morphology.PlaceTag|morphology.TimeTag|morphology.UnitTag)
	}) != nil
}

// markConjoined marks both nominals of "A and B".
func (current *clause) markConjoined(index int) {
	first := &current.units[index]
	if first.postpositions != nil || index+2 >= len(current.units) || !current.units[index+1].hasTag(morphology.CoordinatingTag) {
		return
	}
	for next := index + 2; next < len(current.units); next++ {
		if second := &current.units[next]; !second.isModifier() {
			if second.isNominal() {
				first.isConjoined, second.isConjoined = true, true
				first.controller = second
				first.agreement = first.agreement.Narrow(second.agreement.Project(morphology.Case))
			}
			return
		}
	}
}

// findHead returns the noun, or the multi-word verb's noun, that the modifier at index modifies.
func (current *clause) findHead(index int, modifier *unit) *unit {
	// Writers vary in the gender of a noun, so only an adjective must agree with its head.
	var disagreeingNoun *unit
	agreement := modifier.getModifierAgreement()
	for next := index + 1; next < len(current.units); next++ {
		candidate := &current.units[next]
		switch {
		case modifier.is(morphology.Numeral) && !candidate.isNoun() && (candidate.hasTag(morphology.UnitTag) || candidate.is(morphology.Numeral) && candidate.isGenitive()):
			// સાત વાગ્યાની બસ
			return nil
		case candidate.isNoun() && current.isCompoundModifier(next, modifier):
		case candidate.isNoun() && agreement.Allows(candidate.agreement),
			candidate.tense != nil && candidate.Source.HasGender() && agreement.Allows(candidate.Source.Agreement):
			return candidate
		case candidate.isNoun():
			if disagreeingNoun == nil && !modifier.is(morphology.Adjective) {
				disagreeingNoun = candidate
			}
			if candidate.postpositions == nil || !candidate.isGenitive() && !modifier.isGenitive() {
				return disagreeingNoun
			}
		case candidate.isModifier(), current.isInsideNounPhrase(next), modifier.isGenitive() && candidate.is(morphology.Adverb):
		default:
			return disagreeingNoun
		}
	}
	return disagreeingNoun
}

// isCompoundModifier reports whether the noun at index is the first part of a compound, such as
// फ़ोन नंबर, whose last part is the head of modifier.
func (current *clause) isCompoundModifier(index int, modifier *unit) bool {
	noun := &current.units[index]
	if noun.postpositions != nil || index+1 == len(current.units) || modifier.is(morphology.Numeral) {
		return false
	}
	next, agreement := &current.units[index+1], modifier.getModifierAgreement()
	if !next.is(morphology.Noun) || !agreement.Allows(next.agreement) {
		return false
	}
	if !agreement.Allows(noun.agreement&morphology.Direct) && !noun.hasTag(morphology.TimeTag|morphology.PlaceTag) {
		return true
	}
	isIndependent := noun.isAnimate() || noun.hasTag(morphology.TimeTag|morphology.UnitTag|morphology.PlaceTag) ||
		next.isAnimate() || next.hasTag(morphology.TimeTag|morphology.PlaceTag)
	return !isIndependent && next.postpositions == nil && next.hasTag(morphology.HeadTag)
}

// isInsideNounPhrase reports whether the unit at index can stand between a modifier and its head.
func (current *clause) isInsideNounPhrase(index int) bool {
	candidate := &current.units[index]
	if candidate.hasTag(morphology.EmphaticTag) {
		return true
	}
	isConnector := candidate.is(morphology.Adverb) && candidate.postpositions == nil ||
		candidate.is(punctuation) || candidate.hasTag(morphology.CoordinatingTag)
	return isConnector && index+1 < len(current.units) && current.units[index+1].is(morphology.Adjective)
}

// resolveDemonstrative rereads the pronoun at index as a determiner if it belongs to a following
// noun: "that shop" rather than "he" and "shop".
func (parsed *sentence) resolveDemonstrative(current *clause, index int) {
	pronoun := &current.units[index]
	if !pronoun.is(morphology.Pronoun) || pronoun.postpositions != nil || current.isPostposedRelative(pronoun) {
		return
	}
	determinerIndex := slices.IndexFunc(pronoun.alternatives, func(alternative unit) bool { return alternative.is(morphology.Determiner) })
	if determinerIndex < 0 {
		return
	}
	determiner := &pronoun.alternatives[determinerIndex]
	head := current.findHead(index, determiner)
	if predicate := current.findPredicateNoun(index); predicate != nil && (head == nil || head.isGenitive() && !current.hasAdjunct() || pronoun.isAnimate() && predicate.isAnimate()) {
		head = predicate
	} else if head == nil || !head.is(morphology.Noun) || current.units[index+1].is(morphology.Pronoun) ||
		current.units[index+1].hasTag(morphology.QuestionTag) ||
		!parsed.chooseBoolean(current.offset+index, determinerLabel, !pronoun.isAnimate() || current.hasOtherSubject(pronoun, head)) {
		return
	}
	if determiner.agreement.Allows(head.agreement) {
		pronoun.swapReading(determinerIndex)
		pronoun.controller = head
		head.agreement &= pronoun.agreement
	}
}

// hasAdjunct reports whether a word of the clause has a postposition other than the genitive.
func (current *clause) hasAdjunct() bool {
	return current.findFirst(func(candidate *unit) bool { return candidate.postpositions != nil && !candidate.isGenitive() }) != nil
}

// findPredicateNoun returns the noun before the copula if it is the only unmarked noun after index.
func (current *clause) findPredicateNoun(index int) *unit {
	if current.verb == nil || !current.verb.hasConstruction(copulaTag) {
		return nil
	}
	last := &current.units[len(current.units)-2]
	first := current.findFirst(func(candidate *unit) bool {
		return candidate.start > current.units[index].start && candidate.isUnmarkedArgument()
	})
	if first != last || !last.is(morphology.Noun) {
		return nil
	}
	return last
}

// hasOtherSubject reports whether the clause has a subject even if pronoun modifies head.
func (current *clause) hasOtherSubject(pronoun, head *unit) bool {
	verb := current.verb
	if verb == nil || verb.hasConstruction(imperativeTag) || verb.hasMarkedSubject(verb.Source) || head.isAnimate() && head.postpositions == nil {
		return true
	}
	isIntransitive := !verb.Source.HasTag(morphology.ErgativeTag|morphology.MotionTag) && !verb.Target.HasTag(morphology.ErgativeTag)
	return current.findFirst(func(candidate *unit) bool {
		isPossibleSubject := candidate.isAnimate() || isIntransitive && !candidate.hasTag(morphology.TimeTag|morphology.UnitTag)
		return candidate != pronoun && candidate.isUnmarkedArgument() && isPossibleSubject && verb.agreement.Allows(candidate.agreement)
	}) != nil
}
