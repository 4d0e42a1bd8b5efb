package grammar

import "mitthu/server/internal/morphology"

// punctuation is the part of speech of every token that is neither a word nor a number.
const punctuation morphology.PartOfSpeech = "punctuation"

// unit is a span of source words that is translated as a whole: a word with its postposition, or a
// verb group.
type unit struct {
	start, end int
	// headword is nil for a word that is not in the lexicon and for a group with no main verb.
	headword *morphology.Headword
	morphology.Sense
	verbGroup

	// formAgreement holds what the source form expresses. For a noun or pronoun, agreement holds
	// what its modifiers and verb add to that; for any other unit, the two are equal.
	formAgreement, agreement morphology.Agreement
	// postpositions lists the rules for the source postposition, if the unit has one.
	postpositions []postpositionMatch
	// score ranks the readings of a span; alternatives holds those that lost.
	score        int
	alternatives []unit

	// controller is the unit that this one, or its postposition, agrees with.
	controller *unit
	// antecedent is the relativized noun that a correlative pronoun stands for: जो पता … वह.
	antecedent                            *unit
	isQuantified, isConjoined, isVocative bool

	// targetForm is the form of the unit's own word, and targetConcord is what it imposes on the
	// units that it controls. Zero means unknown.
	targetForm, targetConcord morphology.Agreement
	targetPostposition        *postposition
	// dependentForm is the form of an agreeing postposition or of a verb's adjective complement.
	dependentForm morphology.Agreement
	// questionParticle is generated before the unit's own words.
	questionParticle *morphology.Lexeme
}

// verbGroup describes a main verb with its auxiliaries.
type verbGroup struct {
	auxiliaries []*construction
	tense       *construction
	// infixes are the words between a multi-word verb's complement and its verb.
	infixes []*morphology.Lexeme
	// particle is an emphatic particle that follows the main verb.
	particle *morphology.Lexeme
}

func (group *verbGroup) hasConstruction(tags constructionTags) bool {
	for _, auxiliary := range group.auxiliaries {
		if auxiliary.tags&tags != 0 {
			return true
		}
	}
	return group.tense != nil && group.tense.tags&tags != 0
}

// getContext returns the cues without which the group does not apply.
func (group *verbGroup) getContext() []string {
	if len(group.tense.context) == 0 && len(group.auxiliaries) > 0 {
		return group.auxiliaries[0].context
	}
	return group.tense.context
}

func (current *unit) is(partOfSpeech morphology.PartOfSpeech) bool {
	return current.Source.PartOfSpeech == partOfSpeech
}

func (current *unit) hasTag(tags morphology.Tags) bool {
	return current.Source.HasTag(tags)
}

func (current *unit) isNoun() bool {
	return current.is(morphology.Noun) || current.is(morphology.Name)
}

func (current *unit) isNominal() bool {
	return current.isNoun() || current.is(morphology.Pronoun)
}

func (current *unit) isAnimate() bool {
	return current.hasTag(morphology.PersonTag | morphology.AnimalTag)
}

// isParticipant reports whether the unit is a first- or second-person pronoun.
func (current *unit) isParticipant() bool {
	return current.is(morphology.Pronoun) &&
		(!current.Source.Agreement.Allows(morphology.ThirdPerson) || !current.Target.Agreement.Allows(morphology.ThirdPerson))
}

// isUnmarkedArgument reports whether the unit can be a nominative subject or direct object.
func (current *unit) isUnmarkedArgument() bool {
	return current.isNominal() && current.postpositions == nil && !current.isVocative &&
		!current.hasTag(morphology.ReflexiveTag) && current.agreement.Allows(morphology.Direct)
}

func (current *unit) isConnective() bool {
	return current.is(punctuation) || current.is(morphology.Conjunction) || current.hasTag(morphology.RelativeTag)
}

func (current *unit) isFiniteVerb() bool {
	return current.tense != nil && current.tense.tags&nonfiniteTag == 0
}

func (current *unit) isBareImperative() bool {
	return current.hasConstruction(imperativeTag) && current.agreement.Requires(morphology.Singular) && current.end == current.start+1
}

func (current *unit) isIntransitiveGerund() bool {
	return current.hasConstruction(nonfiniteTag) && !current.Target.HasTag(morphology.ErgativeTag)
}

// isTransitive reports whether the verb group, with verb as its main verb, takes an ergative subject
// in the perfective. The last auxiliary decides.
func (current *unit) isTransitive(verb *morphology.Lexeme) bool {
	if count := len(current.auxiliaries); count > 0 {
		return current.auxiliaries[count-1].tags&transitiveTag != 0
	}
	return verb.HasTag(morphology.ErgativeTag)
}

func (current *unit) getSourcePostposition() *postposition {
	if current.postpositions == nil {
		return nil
	}
	return current.postpositions[0].rule.source
}

// isGenitive reports whether the unit's source postposition agrees with a following noun.
func (current *unit) isGenitive() bool {
	return current.postpositions != nil && current.getSourcePostposition().isAgreeing
}

// isModifier reports whether the unit can modify a following noun.
func (current *unit) isModifier() bool {
	if current.postpositions != nil {
		return current.isGenitive()
	}
	return current.is(morphology.Adjective) || current.is(morphology.Determiner) ||
		current.is(morphology.Numeral) || current.hasConstruction(attributiveTag|genitiveTag)
}

// getModifierAgreement returns what a modifier's source form requires of its head.
func (current *unit) getModifierAgreement() morphology.Agreement {
	if current.isGenitive() {
		return current.postpositions[0].agreement
	}
	return current.agreement
}

// swapReading makes the alternative at index the unit's reading.
func (current *unit) swapReading(index int) {
	alternatives := current.alternatives
	current.alternatives = nil
	*current, alternatives[index] = alternatives[index], *current
	current.alternatives, current.questionParticle = alternatives, alternatives[index].questionParticle
}
