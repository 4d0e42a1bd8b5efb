package grammar

import (
	"mitthu/server/internal/indic"
	"mitthu/server/internal/morphology"
)

// transferAgreement sets the target form of every unit.
func (parsed *sentence) transferAgreement() {
	for index := range parsed.clauses {
		parsed.transferControllers(&parsed.clauses[index])
		parsed.clauses[index].transferPredicateNumber()
	}
	for index := range parsed.clauses {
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

// transferPredicateNumber gives a masculine predicate noun the number of a pronoun subject whose number
// changes in translation: તું મારો મિત્ર છે, तुम मेरे दोस्त हो.
func (current *clause) transferPredicateNumber() {
	subject, predicate := current.subject, current.object
	if subject == nil || predicate == nil || !subject.isParticipant() || !current.verb.hasConstruction(copulaTag) {
		return
	}
	number := subject.targetConcord.Project(morphology.Number)
	if !subject.Source.Agreement.Allows(number) && predicate.is(morphology.Noun) && predicate.isAnimate() && predicate.targetConcord.Requires(morphology.Masculine) {
		predicate.targetForm = number & morphology.Direct
		predicate.targetConcord = predicate.targetForm & morphology.Masculine & morphology.ThirdPerson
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
		case dependent.hasTag(morphology.AdverbialTag) && current.verb != nil && current.units[index+1].isIntransitiveGerund():
			dependent.targetForm = current.findAgentConcord()
		case dependent.hasTag(morphology.AdverbialTag) && dependent.controller == nil && current.verb != nil:
			dependent.targetForm = parsed.findComplementConcord(current)
		case dependent.isIntransitiveGerund() && dependent.hasTag(morphology.MotionTag) && dependent.controller == nil:
			dependent.targetForm, dependent.dependentForm = concord, current.findAgentConcord()
		case dependent.isNominal():
		case dependent.postpositions != nil && (!dependent.isGenitive() || len(dependent.targetPostposition.words) > 0):
			dependent.targetForm = ignoreCase(parsed.mapAgreement(dependent.agreement)) & morphology.Oblique
		default:
			dependent.targetForm = concord
		}
	}
}

func (parsed *sentence) transferPronoun(pronoun *unit) {
	parsed.selectThirdPersonPronoun(pronoun)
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

// selectThirdPersonPronoun chooses the target lemma by number. Hindi वे serves every plural, and
// Gujarati તેઓ only people.
func (parsed *sentence) selectThirdPersonPronoun(pronoun *unit) {
	antecedent := pronoun.antecedent
	isPlural := pronoun.agreement.Requires(morphology.Plural)
	if antecedent != nil && antecedent.targetConcord != 0 {
		isPlural = antecedent.targetConcord.Requires(morphology.Plural)
	}
	switch {
	case pronoun.Target.Lemma == hindiThirdSingular && isPlural:
		pronoun.Target = parsed.target.FindHeadword(hindiThirdPlural, morphology.Pronoun).Lexeme
	case pronoun.Source.Lemma == hindiThirdPlural && antecedent != nil && !antecedent.isAnimate():
		pronoun.Target = parsed.target.FindHeadword(gujaratiThirdSingular, morphology.Pronoun).Lexeme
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
	if agreement.Project(morphology.Number) == morphology.AnyAgreement && noun.is(morphology.Noun) && parsed.chooseBoolean(index, pluralReadingLabel, false) {
		concordNumber = morphology.Plural
	}
	formNumber := concordNumber
	switch {
	case target.HasTag(morphology.PluralTag):
		formNumber, concordNumber = morphology.Plural, morphology.Plural
	case noun.hasTag(morphology.PersonTag) && !noun.isQuantified && formAgreement.Allows(morphology.Singular):
		if concordNumber == morphology.Plural && parsed.chooseBoolean(index, barePluralLabel, true) {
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
		concordNumber == morphology.Plural && parsed.chooseBoolean(index, barePluralLabel, parsed.omitsPluralEnding(noun, formAgreement, grammaticalCase)):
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

// mapAgreement converts the agreement of a source word that has no controller. The Hindi default,
// masculine singular, corresponds to the Gujarati neuter.
func (parsed *sentence) mapAgreement(source morphology.Agreement) morphology.Agreement {
	resolved := resolve(source)
	gender, rest := resolved.Project(morphology.Gender), resolved.Project(morphology.Number)&resolved.Project(morphology.Person)
	switch {
	case parsed.from == indic.Hindi && resolved.Requires(morphology.Masculine&morphology.Singular&morphology.ThirdPerson),
		parsed.from == indic.Hindi && resolved.Requires(morphology.Feminine&morphology.Plural) && !resolved.Allows(morphology.ThirdPerson):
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
	isPolite := source.Requires(morphology.Plural) || source.Allows(morphology.Plural) && !source.Requires(morphology.Feminine)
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
