package grammar

import (
	"cmp"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/morphology"
)

// linkCorrelative links a headless correlative determiner, or else a third-person pronoun, to
// the noun that the previous clause relativizes. It links a postposed relative pronoun likewise.
func (parsed *sentence) linkCorrelative(current *clause) {
	if len(parsed.clauses) == 0 {
		return
	}
	if current.isPostposedRelative(current.subject) {
		current.subject.antecedent = parsed.findPreviousTopic()
	}
	relative := parsed.clauses[len(parsed.clauses)-1].findFirst(isRelativeDeterminer)
	if relative == nil || relative.controller == nil {
		return
	}
	if correlative := current.findFirst(isRelativeDeterminer); correlative != nil {
		if correlative.controller == nil && correlative.agreement.Allows(relative.controller.agreement) {
			correlative.controller = relative.controller
		}
		return
	}
	pronoun := current.findFirst(func(candidate *unit) bool {
		return candidate.is(morphology.Pronoun) && candidate.isUnmarkedArgument() && !candidate.isParticipant()
	})
	if pronoun != nil && pronoun.agreement.Allows(relative.controller.agreement.Project(morphology.Gender)) {
		pronoun.antecedent = relative.controller
	}
}

// linkObjectPronoun links a third-person direct object pronoun to the thing that the previous clause
// is about, if that clause names no person: फ़ाइल यहाँ थी, उसे किसने उठाया?
func (parsed *sentence) linkObjectPronoun(current *clause) {
	pronoun := current.findMarkedDirectObject()
	if pronoun == nil || !pronoun.is(morphology.Pronoun) || pronoun.isParticipant() || len(parsed.clauses) == 0 {
		return
	}
	previous := &parsed.clauses[len(parsed.clauses)-1]
	hasPerson := previous.findFirst(func(candidate *unit) bool { return candidate.isAnimate() && !candidate.isParticipant() }) != nil
	if !hasPerson {
		pronoun.antecedent = parsed.findPreviousTopic()
	}
}

// linkEllipticalModifiers links an adjective whose head is omitted to the topic of the previous
// clause: यह नोट फटा है, दूसरा दीजिए.
func (parsed *sentence) linkEllipticalModifiers(current *clause) {
	topic, verb := parsed.findPreviousTopic(), current.verb
	if topic == nil || verb == nil || current.object != nil || !verb.hasTag(morphology.ErgativeTag) {
		return
	}
	for index := range current.units {
		modifier := &current.units[index]
		isHeadless := modifier.is(morphology.Adjective) && modifier.postpositions == nil && modifier.controller == nil && !modifier.hasTag(morphology.AdverbialTag)
		if isHeadless && modifier.agreement.Allows(topic.agreement) && parsed.chooseBoolean(current.offset+index, ellipsisLabel, !verb.hasConstruction(perfectiveTag) && !topic.isAnimate()) {
			modifier.controller = topic
		}
	}
}

// findPreviousTopic returns the noun that is the object, or else the subject, of the previous clause, or nil.
func (parsed *sentence) findPreviousTopic() *unit {
	if len(parsed.clauses) == 0 {
		return nil
	}
	previous := &parsed.clauses[len(parsed.clauses)-1]
	if topic := cmp.Or(previous.object, previous.subject); topic != nil && topic.is(morphology.Noun) {
		return topic
	}
	return nil
}

// isPostposedRelative reports whether candidate opens a relative clause directly after the main
// clause: एक दुकान है जो रात को खुलती है.
func (current *clause) isPostposedRelative(candidate *unit) bool {
	return current.offset > 0 && candidate == &current.units[0] && candidate.hasTag(morphology.RelativeTag)
}

func isRelativeDeterminer(candidate *unit) bool {
	return candidate.is(morphology.Determiner) && candidate.hasTag(morphology.RelativeTag)
}

// inheritPronounGender gives a Gujarati subject pronoun the gender of its antecedent in the previous
// clause, because the present and future tenses show none: રીનાએ કહ્યું કે તે આવશે.
func (parsed *sentence) inheritPronounGender(pronoun *unit) {
	if parsed.from != indic.Gujarati || pronoun == nil || !pronoun.is(morphology.Pronoun) || len(parsed.clauses) == 0 {
		return
	}
	isAnaphoric := !pronoun.isParticipant() && pronoun.hasTag(morphology.PersonalTag|morphology.RelativeTag)
	antecedent := parsed.clauses[len(parsed.clauses)-1].findFirst(func(candidate *unit) bool {
		isPerson := candidate.isNoun() && candidate.hasTag(morphology.PersonTag) && !candidate.isVocative
		return !candidate.isGenitive() && (candidate.headword == pronoun.headword || isAnaphoric && isPerson)
	})
	if antecedent == nil {
		return
	}
	if antecedent.agreement.Requires(morphology.Feminine) || antecedent.Source.Agreement.Requires(morphology.Feminine) {
		if pronoun.agreement.Requires(morphology.Neuter & morphology.Plural) {
			pronoun.agreement = pronoun.Source.Agreement & morphology.Plural // The honorific form for a woman.
		}
		pronoun.agreement = pronoun.agreement.Narrow(morphology.Feminine)
	}
	if antecedent.hasTag(morphology.HonorificTag) {
		pronoun.agreement = pronoun.agreement.Narrow(morphology.Plural)
	}
}

// findCommandAddressee returns the person whom the previous clause names as the recipient of the
// reported command in current, or nil: पापा से कहो कि आ जाएँ.
func (parsed *sentence) findCommandAddressee(current *clause) *unit {
	if len(parsed.clauses) == 0 || !current.verb.hasConstruction(hortativeTag) || !current.units[0].is(morphology.Conjunction) {
		return nil
	}
	previous := &parsed.clauses[len(parsed.clauses)-1]
	if previous.verb == nil || !previous.verb.hasConstruction(imperativeTag) {
		return nil
	}
	return previous.findFirst(func(candidate *unit) bool {
		return candidate.isAnimate() && !candidate.isParticipant() && candidate.postpositions != nil && !candidate.isGenitive()
	})
}

// hasIntimateAddressee reports whether the translation addresses anyone as તું.
func (parsed *sentence) hasIntimateAddressee(current *clause) bool {
	end := min(len(parsed.units), current.offset+maxClauseUnitCount)
	for index := max(0, current.offset-maxClauseUnitCount); index < end; index++ {
		if parsed.units[index].Target.Lemma == gujaratiSecondSingular {
			return true
		}
	}
	return false
}

// findOmittedObject returns the topic of the previous clause if the sentence's last verb agrees with
// it: मैंने चाय बनाई पर उसने नहीं पी.
func (parsed *sentence) findOmittedObject(current *clause) *unit {
	verb := current.verb
	needsObject := verb.hasMarkedSubject(verb.Source) && (verb.isTransitive(verb.Source) || verb.hasTag(morphology.ErgativeTag)) && verb.Source.Complement == nil &&
		!verb.hasTag(morphology.DitransitiveTag) && current.findMarkedDirectObject() == nil
	// Indefinite objects such as कुछ and क्या are adverbs in the lexicon.
	hasAdverb := current.findFirst(func(candidate *unit) bool { return candidate.is(morphology.Adverb) }) != nil
	if !needsObject || hasAdverb || len(parsed.clauses) == 0 || verb.end <= parsed.findLastWordIndex() {
		return nil
	}
	previous := &parsed.clauses[len(parsed.clauses)-1]
	object := cmp.Or(previous.object, previous.verb)
	if topic := parsed.findPreviousTopic(); topic != nil && !topic.isAnimate() {
		object = topic
	}
	if object == nil || !object.Source.HasGender() || !verb.agreement.Allows(object.Source.Agreement) {
		return nil
	}
	return object
}

// findSharedObject returns the marked object of the previous clause if current is a perfective with
// no argument of its own: उसने मुझे देखा पर नहीं पहचाना.
func (parsed *sentence) findSharedObject(current *clause) *unit {
	if len(parsed.clauses) == 0 || !current.verb.hasConstruction(perfectiveTag) {
		return nil
	}
	previous := &parsed.clauses[len(parsed.clauses)-1]
	if previous.verb == nil || current.findFirst(func(candidate *unit) bool { return !candidate.isConnective() }) != current.verb {
		return nil
	}
	return previous.findMarkedDirectObject()
}
