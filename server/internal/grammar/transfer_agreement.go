package grammar

import (
	"mitthu/server/internal/indic"
	"mitthu/server/internal/morphology"
)

// transferAgreement sets the target form of every unit.
func (parsed *sentence) transferAgreement() {
	for index := range parsed.clauses {
		parsed.transferControllers(&parsed.clauses[index])
		parsed.transferDependents(&parsed.clauses[index])
	}
}

func (parsed *sentence) transferControllers(current *clause) {
	for index := range current.units {
		switch head := &current.units[index]; {
		case head.is(morphology.Pronoun):
			parsed.transferPronoun(head)
		case head.isNoun():
			parsed.transferNoun(current.offset + index)
		case head.tense != nil && head.Target.HasGender():
			head.targetConcord = resolve(head.Target.Agreement)
		case head.tense != nil:
			head.targetConcord = parsed.mapAgreement(morphology.AnyAgreement)
		}
	}
}

func (parsed *sentence) transferDependents(current *clause) {
	for index := range current.units {
		dependent := &current.units[index]
		concord := parsed.mapAgreement(dependent.getModifierAgreement())
		if dependent.controller != nil {
			concord = dependent.controller.targetConcord
		}
		dependent.dependentForm = concord
		switch {
		case dependent == current.verb:
			dependent.targetForm = parsed.findVerbConcord(current)
			if dependent.Target.HasTag(morphology.AdjectiveTag) {
				dependent.dependentForm = parsed.findComplementConcord(current)
			}
		case dependent.hasTag(morphology.AdverbialTag) && dependent.controller == nil && current.verb != nil:
			dependent.targetForm = parsed.findComplementConcord(current)
		case dependent.isNominal():
		case dependent.postpositions != nil && (!dependent.isGenitive() || len(dependent.targetPostposition.words) > 0):
			dependent.targetForm = ignoreCase(parsed.mapAgreement(dependent.agreement)) & morphology.Oblique
		default:
			dependent.targetForm = concord
		}
	}
}

func (parsed *sentence) transferPronoun(pronoun *unit) {
	agreement := pronoun.Target.Agreement.Narrow(pronoun.agreement.Resolve(morphology.Number))
	gender := pronoun.agreement.Resolve(morphology.Gender)
	switch {
	case parsed.from == indic.Gujarati && gender == morphology.Neuter:
		gender = morphology.Masculine
	case parsed.from == indic.Hindi && gender == morphology.Feminine && agreement.Requires(morphology.Plural),
		parsed.from == indic.Hindi && gender == morphology.Masculine && agreement.Requires(morphology.Singular) && !pronoun.hasTag(morphology.PersonalTag):
		gender = morphology.Neuter
	}
	pronoun.targetForm = resolve(agreement & gender)
	pronoun.targetConcord = pronoun.targetForm
	if pronoun.antecedent != nil {
		pronoun.targetConcord = ignoreCase(pronoun.antecedent.targetConcord) & morphology.Direct
	}
}

func (parsed *sentence) transferNoun(index int) {
	noun := &parsed.units[index]
	target := noun.Target
	agreement, formAgreement, grammaticalCase := noun.agreement, noun.formAgreement, morphology.Oblique
	sharesPostposition := noun.isConjoined && noun.controller != nil && noun.controller.postpositions != nil
	if noun.targetPostposition == nil && !sharesPostposition {
		grammaticalCase = morphology.Direct
	}
	if noun.postpositions == nil {
		sourceCase := morphology.Direct
		if noun.targetPostposition.isCase(morphology.LocativeCase) {
			sourceCase = morphology.Oblique
		}
		agreement = agreement.Narrow(sourceCase)
		formAgreement = formAgreement.Narrow(agreement.Project(morphology.Case))
	}

	gender, concordNumber := target.Agreement.Resolve(morphology.Gender), agreement.Resolve(morphology.Number)
	if noun.hasTag(morphology.EpiceneTag) && agreement.Requires(morphology.Feminine) {
		gender = morphology.Feminine
	}
	if agreement.Project(morphology.Number) == morphology.AnyAgreement && noun.is(morphology.Noun) && parsed.decide(index, pluralReadingLabel, false) {
		concordNumber = morphology.Plural
	}
	formNumber := concordNumber
	switch {
	case target.HasTag(morphology.PluralTag):
		formNumber, concordNumber = morphology.Plural, morphology.Plural
	case noun.hasTag(morphology.PersonTag) && !noun.isQuantified && formAgreement.Allows(morphology.Singular):
		if concordNumber == morphology.Plural && parsed.decide(index, barePluralLabel, true) {
			formNumber = morphology.Singular
		}
		isGujaratiFeminine := parsed.from == indic.Hindi && gender == morphology.Feminine
		if noun.hasTag(morphology.HonorificTag) && agreement.Allows(morphology.Plural) && !isGujaratiFeminine {
			concordNumber = morphology.Plural
		}
		if isGujaratiFeminine && concordNumber == morphology.Plural {
			gender = morphology.Neuter
		}
	case target.HasTag(morphology.MassTag), noun.hasTag(morphology.PluralTag) && !noun.isAnimate() && !noun.isQuantified:
		formNumber, concordNumber = morphology.Singular, morphology.Singular
	case parsed.from == indic.Hindi && target.HasTag(morphology.InvariableTag),
		concordNumber == morphology.Plural && parsed.decide(index, barePluralLabel, parsed.omitsPluralEnding(noun, formAgreement, grammaticalCase)):
		formNumber = morphology.Singular
	}

	noun.targetForm = formNumber & grammaticalCase
	noun.targetConcord = 0
	if target.HasGender() {
		noun.targetConcord = gender & concordNumber & morphology.ThirdPerson & grammaticalCase
	}
}

// omitsPluralEnding reports whether a plural noun keeps its singular form. Hindi omits the ending on
// a counted measure (दो दिन से). Gujarati omits it wherever it is optional and the source does not
// rely on it (બે ટિકિટ).
func (parsed *sentence) omitsPluralEnding(noun *unit, formAgreement, grammaticalCase morphology.Agreement) bool {
	if parsed.from == indic.Gujarati {
		return noun.isQuantified && noun.hasTag(morphology.UnitTag) &&
			(grammaticalCase == morphology.Oblique || noun.Target.Agreement.Requires(morphology.Feminine))
	}
	if noun.hasTag(morphology.PersonTag) || !noun.isQuantified && !formAgreement.Allows(morphology.Singular) {
		return false
	}
	paradigm := noun.Target.Paradigm
	singular := indic.FoldWord(paradigm.Inflect(morphology.Base, morphology.Singular&grammaticalCase))
	return paradigm.FindAgreement(singular, morphology.Base).Allows(morphology.Plural)
}

// findVerbConcord returns the target agreement of the clause's finite verb.
func (parsed *sentence) findVerbConcord(current *clause) morphology.Agreement {
	verb, subject := current.verb, current.subject
	agreesWithObject := verb.hasMarkedSubject(verb.Target)
	switch {
	case subject != nil && !agreesWithObject:
		return getSubjectConcord(subject, verb)
	case verb.hasConstruction(imperativeTag):
		return parsed.mapImperative(verb.agreement)
	case !agreesWithObject && !verb.agreement.Allows(morphology.ThirdPerson):
	case !agreesWithObject && verb.hasConstruction(futureTag) && verb.agreement.Requires(morphology.Plural) && parsed.getWord(verb.end) == "?":
		return parsed.mapImperative(morphology.Plural)
	case verb.Target.HasGender() && (agreesWithObject || !verb.Target.HasTag(morphology.ErgativeTag) || verb.auxiliaries != nil):
		return verb.targetConcord
	case current.object != nil && (agreesWithObject || verb.hasMarkedSubject(verb.Source)):
		return ignoreCase(current.object.targetConcord) & morphology.Direct
	case agreesWithObject && parsed.from == indic.Hindi && verb.hasConstruction(perfectiveTag):
		if object := current.findMarkedDirectObject(); object != nil {
			return ignoreCase(object.targetConcord).Project(morphology.Gender) & object.targetConcord.Project(morphology.Number) & morphology.ThirdPerson & morphology.Direct
		}
	case agreesWithObject && (current.findMarkedDirectObject() != nil || !verb.hasMarkedSubject(verb.Source) || verb.hasConstruction(obligationTag)):
		return parsed.mapAgreement(morphology.AnyAgreement)
	}
	if verb.Source.HasGender() && verb.agreement.Allows(verb.Source.Agreement&morphology.ThirdPerson) {
		return parsed.mapAgreement(morphology.AnyAgreement)
	}
	return parsed.mapAgreement(verb.agreement.Narrow(parsed.inferOmittedPerson(current)))
}

// inferOmittedPerson returns the likeliest person of an omitted subject. One Hindi plural form
// serves "we", "they" and the polite "you"; one Gujarati future serves "I" and "you".
func (parsed *sentence) inferOmittedPerson(current *clause) morphology.Agreement {
	verb := current.verb
	isAfterImperative := current.offset > 0 && parsed.units[current.offset-1].hasConstruction(imperativeTag)
	if !verb.agreement.Allows(morphology.FirstPerson) || verb.agreement.Requires(morphology.FirstPerson) {
		return morphology.AnyAgreement
	}
	isStatement := parsed.getWord(verb.end) != "?"
	isFirstPerson := verb.hasConstruction(futureTag) && isStatement ||
		verb.agreement.Requires(morphology.Plural) && (verb.hasConstruction(hortativeTag) || isAfterImperative)
	if parsed.decide(current.offset+len(current.units)-1, firstPersonLabel, isFirstPerson) {
		return morphology.FirstPerson
	}
	return morphology.AnyAgreement
}

// findComplementConcord returns the agreement of an adjective that forms part of the predicate. It
// describes the object of a transitive verb (કામ પૂરું કરો), and otherwise the subject (પાછા આવો).
func (parsed *sentence) findComplementConcord(current *clause) morphology.Agreement {
	verb := current.verb
	switch isTransitive := verb.Target.HasTag(morphology.ErgativeTag); {
	case isTransitive && current.object != nil:
		return ignoreCase(current.object.targetConcord) & morphology.Direct
	case isTransitive && !verb.hasConstruction(passiveTag) && !verb.hasMarkedSubject(verb.Target):
		return parsed.mapAgreement(morphology.AnyAgreement)
	case !isTransitive && verb.hasMarkedSubject(verb.Target) && current.object == nil && parsed.from == indic.Hindi:
		return morphology.Masculine & morphology.Plural
	}
	return parsed.findVerbConcord(current)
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

// mapAgreement converts the agreement of a source word that has no controller. The Hindi default,
// masculine singular, corresponds to the Gujarati neuter.
func (parsed *sentence) mapAgreement(source morphology.Agreement) morphology.Agreement {
	resolved := resolve(source)
	gender, rest := resolved.Project(morphology.Gender), resolved.Project(morphology.Number)&resolved.Project(morphology.Person)
	switch {
	case parsed.from == indic.Hindi && resolved.Requires(morphology.Masculine&morphology.Singular&morphology.ThirdPerson):
		gender = morphology.Neuter
	case parsed.from == indic.Gujarati && gender == morphology.Neuter:
		gender = morphology.Masculine
	}
	if parsed.from == indic.Gujarati && resolved.Requires(morphology.SecondPerson) {
		rest = parsed.mapImperative(resolved)
	}
	return gender & rest & morphology.Direct
}

// mapImperative carries politeness over: Hindi has three grades of address, and Gujarati has two.
func (parsed *sentence) mapImperative(source morphology.Agreement) morphology.Agreement {
	isPolite := source.Allows(morphology.Plural)
	switch {
	case parsed.from == indic.Hindi && !isPolite:
		return morphology.SecondPerson & morphology.Singular
	case parsed.from == indic.Gujarati && isPolite:
		return morphology.ThirdPerson & morphology.Plural
	}
	return morphology.SecondPerson & morphology.Plural
}

// resolve returns the least marked combination in agreement.
func resolve(agreement morphology.Agreement) morphology.Agreement {
	for _, feature := range []morphology.Feature{morphology.Case, morphology.Person, morphology.Number, morphology.Gender} {
		agreement &= agreement.Resolve(feature)
	}
	return agreement
}
