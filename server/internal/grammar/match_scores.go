package grammar

import (
	"slices"
	"strings"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/morphology"
)

// The terms of a match's score. One more word outweighs any difference in part of speech.
const (
	wordScore = 10
	// suffixSplitScore makes a whole-word reading beat a stem with a case suffix.
	suffixSplitScore = -4
	// Both languages are verb-final, so a finite verb is likely only at the end of a clause.
	finalVerbScore  = 8
	medialVerbScore = -6
	// rareWordScore favors the word that is the default in both directions.
	rareWordScore = -2
	// gerundWordScore favors सोने से पहले as a verb, but not सोने का.
	gerundWordScore = 2
	// purposiveScore favors सोने as a verb before a verb of motion.
	purposiveScore = 4
	// preferenceScore lets the neighbors of a word override the order of partOfSpeechScores.
	preferenceScore = 3
	// unlikelyScore outweighs any number of words.
	unlikelyScore = -100
	// contextualScore keeps a construction out until selectSenses finds its context cue.
	contextualScore = -1000
)

var partOfSpeechScores = map[morphology.PartOfSpeech]int{
	morphology.Pronoun: 7, morphology.Phrase: 7, morphology.Determiner: 6, morphology.Particle: 6,
	morphology.Numeral: 5, morphology.Conjunction: 5, morphology.Adverb: 4, morphology.Noun: 3,
	morphology.Adjective: 2, morphology.Name: 1,
}

// nameNouns are the words that introduce a personal name.
var nameNouns = []string{"नाम", "નામ"}

func (parsed *sentence) scoreVerb(match *unit) int {
	score := 0
	switch {
	case slices.ContainsFunc(match.getContext(), func(cue string) bool { return !strings.HasPrefix(cue, vetoMark) }):
		return contextualScore
	case match.hasConstruction(conjoinedTag):
		score = finalVerbScore + preferenceScore
	case !match.isFiniteVerb():
		score = gerundWordScore * (len(match.tense.source.slots) - 1)
		if match.hasConstruction(attributiveTag) {
			score = gerundWordScore
		}
		if match.hasConstruction(purposiveTag) && parsed.hasReadingTag(match.end, morphology.MotionTag) {
			score += purposiveScore
		}
	case match.isBareImperative() && parsed.isClauseBoundary(match.end):
		// The bare stem is often spelled like a noun or particle.
		score = preferenceScore
		if match.start == parsed.findLastWordIndex() && parsed.hasInOpenClause((*unit).isUnmarkedArgument) && !parsed.getLastUnit().isConnective() {
			score++
		}
	case parsed.isClauseBoundary(match.end), match.headword == nil && parsed.findReading(match.end, morphology.Verb) == nil:
		score = finalVerbScore
	case match.hasConstruction(perfectiveTag) && parsed.hasInOpenClause(isSubordinator) && parsed.hasInOpenClause(isAgent) && match.hasTag(morphology.MotionTag):
		// A subordinate clause often ends without a comma: जैसे ही मैं पहुँची ट्रेन छूट गई.
		score = finalVerbScore
	default:
		score = medialVerbScore
	}
	// In मुझे जाना है, जाना cannot be the perfective of जानना, which needs an ergative subject.
	lacksErgative := parsed.from == indic.Hindi && match.hasConstruction(perfectiveTag) && match.isTransitive(match.Source) &&
		parsed.hasInOpenClause(isAgent) && !parsed.hasInOpenClause(isErgative)
	if lacksErgative {
		score--
	}
	// In उसने इनाम जीता, जीता cannot be the imperfective of जीना.
	if parsed.from == indic.Hindi && match.isFiniteVerb() && !match.hasConstruction(perfectiveTag) && parsed.hasInOpenClause(isErgative) {
		score -= preferenceScore
	}
	if match.Source.Complement == nil && !parsed.hasReadingTag(match.start+1, morphology.AuxiliaryTag) && parsed.isNominalHomograph(match) {
		score += unlikelyScore
	}
	return score
}

// isNominalHomograph reports whether the first word of a verb match is likelier to be another part
// of speech.
func (parsed *sentence) isNominalHomograph(match *unit) bool {
	if parsed.isSingleWord() {
		// In isolation, a finite verb loses if it is a bare stem or a derived passive, or has a dictionary homograph.
		hasDictionaryReading := slices.ContainsFunc(parsed.readings[0], func(reading morphology.Reading) bool {
			return reading.Key == parsed.words[0] || reading.PartOfSpeech != morphology.Verb && reading.Senses[0].IsReversible
		})
		return match.isFiniteVerb() && match.headword != nil && (hasDictionaryReading || match.isBareImperative() || match.hasTag(morphology.DerivedTag))
	}
	if previous := parsed.getLastUnit(); previous != nil && previous.is(morphology.Name) && match.end == match.start+1 && parsed.findReading(match.start, morphology.Particle) != nil {
		// सुनीता जी
		return true
	}
	if noun := parsed.findReading(match.start, morphology.Noun); noun != nil && parsed.isNounLikelier(noun, match) {
		return true
	}
	homograph := parsed.findReading(match.start, morphology.Adjective, morphology.Adverb, morphology.Pronoun)
	switch {
	case homograph == nil:
		return false
	case homograph.HasTag(morphology.UnitTag):
		// बस दो बजे है
		return match.end == match.start+1 || parsed.hasInOpenClause((*unit).isUnmarkedArgument)
	case parsed.isWordWithCopula(match), match.end == match.start+2 && parsed.hasReadingTag(match.start+1, morphology.NegationTag) && match.hasConstruction(futureTag):
		// દુકાન મારી છે, ભાડું વધારે છે, दरवाज़ा खुला है, હવે વધારે નહીં
		return !parsed.hasInOpenClause(isAgent) && (match.hasConstruction(perfectiveTag) || match.hasTag(morphology.ErgativeTag))
	}
	// दुकान खुली रहती है
	return homograph.PartOfSpeech == morphology.Adjective && match.hasConstruction(stativeTag)
}

func (parsed *sentence) isNounLikelier(noun *morphology.Reading, verb *unit) bool {
	previous, isLemma := parsed.getLastUnit(), noun.Key == parsed.words[verb.start]
	switch {
	case previous != nil && previous.isGenitive():
		// मेरा खाता है
		return previous.getModifierAgreement().Allows(noun.Agreement & noun.FormAgreement)
	case previous != nil && previous.is(morphology.Numeral) && verb.hasConstruction(imperativeTag) && noun.FormAgreement.Allows(morphology.Plural):
		// दो तौलिए
		return true
	case !isLemma || verb.headword == nil:
		return false
	case verb.particle != nil && verb.auxiliaries != nil:
		// रंग भी आते हैं
		return true
	case verb.agreement.Requires(morphology.Feminine) && verb.hasConstruction(obligationTag|experiencerTag):
		// मुझे पानी चाहिए
		return true
	case verb.hasConstruction(obligationTag) && verb.auxiliaries == nil && verb.hasTag(morphology.ErgativeTag):
		// मुझे खाना चाहिए
		return previous == nil || previous.getSourcePostposition().isCase(morphology.DativeCase)
	case verb.agreement.Requires(morphology.Feminine) && verb.auxiliaries == nil && (verb.end <= verb.start+2 || verb.hasConstruction(perfectiveTag)):
		// મારી પાસે ચોપડી છે, मेरे पास गाड़ी नहीं है
		return !parsed.hasInOpenClause(isAgent)
	}
	// बस आ गई, अच्छा गाना है
	canBeSubject := verb.auxiliaries != nil && !verb.hasConstruction(transitiveTag) || parsed.isWordWithCopula(verb)
	return canBeSubject && !parsed.hasInOpenClause(func(candidate *unit) bool {
		return isAgent(candidate) || candidate.is(morphology.Noun) && candidate.isUnmarkedArgument() && !candidate.hasTag(morphology.TimeTag)
	})
}

func (parsed *sentence) isWordWithCopula(match *unit) bool {
	return match.end == match.start+2 && parsed.isCopula(match.start+1)
}

// isAgent reports whether candidate can be the nominative, ergative or dative subject of an action.
func isAgent(candidate *unit) bool {
	hasSubjectCase := candidate.postpositions == nil || candidate.getSourcePostposition().isCase(morphology.DativeCase, morphology.LocativeCase)
	return candidate.isAnimate() && hasSubjectCase || isErgative(candidate)
}

func (parsed *sentence) scoreWord(match *unit) int {
	score := partOfSpeechScores[match.Source.PartOfSpeech]
	previous := parsed.getLastUnit()
	isAttributive := match.postpositions == nil && parsed.isNounPhraseStart(match.end, match.agreement)
	switch match.Source.PartOfSpeech {
	case morphology.Particle:
		if previous == nil || previous.is(punctuation) || previous.is(morphology.Conjunction) || previous.isFiniteVerb() && !parsed.isPunctuation(match.end) {
			score -= preferenceScore
		}
	case morphology.Pronoun:
		if match.hasTag(morphology.ReflexiveTag) && match.postpositions == nil {
			score += unlikelyScore
		}
	case morphology.Conjunction:
		// और also means "more": थोड़ा और, मुझे और चाहिए.
		if previous != nil && match.hasTag(morphology.CoordinatingTag) && !previous.isFiniteVerb() && parsed.lacksConjunct(previous, match.end) {
			score -= wordScore
		}
	case morphology.Determiner:
		if match.hasTag(morphology.TimeTag) && !parsed.isTimeNoun(match.end) {
			score += unlikelyScore
		} else if !isAttributive {
			score -= preferenceScore
		}
	case morphology.Adjective:
		isPredicative := parsed.isCopula(match.end) || previous != nil && previous.is(morphology.Noun) && previous.isUnmarkedArgument() &&
			!previous.isAnimate() && match.agreement.Allows(previous.agreement)
		if isAttributive || match.postpositions == nil && isPredicative {
			score += preferenceScore
		} else if previous != nil && previous.is(morphology.Numeral) {
			// दो पूरी दीजिए
			score -= preferenceScore
		}
	case morphology.Name:
		if match.hasTag(morphology.PersonTag) && parsed.isNamePosition(match) {
			score += 2 * preferenceScore
		}
	case morphology.Numeral:
		score += parsed.scoreNumeral(match)
	case morphology.Adverb:
		if match.postpositions != nil {
			score -= preferenceScore
		}
	case morphology.Noun:
		if previous != nil && previous.isModifier() && previous.getModifierAgreement().Allows(match.agreement) {
			score += preferenceScore
		}
		// After a modifier in the direct case, સાથે is an adverb: મારો ભાઈ સાથે આવશે.
		if match.postpositions != nil && previous != nil && previous.isGenitive() && previous.getModifierAgreement().Requires(morphology.Direct) &&
			previous.getModifierAgreement().Allows(match.Source.Agreement) {
			score -= wordScore
		}
		if match.postpositions == nil && !match.agreement.Allows(morphology.Singular) {
			score -= preferenceScore - 1
		}
	}
	return score
}

// isNamePosition reports whether match stands where a personal name is likelier than the common noun
// of the same spelling: दीपक ने कहा, आशा कल आई, but not आशा है.
func (parsed *sentence) isNamePosition(match *unit) bool {
	isInitialAgent := match.start == 0 && isAgent(match) && !parsed.isPunctuation(match.end)
	return isErgative(match) || slices.Contains(nameNouns, parsed.getWord(match.start-1)) || isInitialAgent && parsed.findReading(match.end, morphology.Verb) == nil
}

func (parsed *sentence) scoreNumeral(match *unit) int {
	previous := parsed.getLastUnit()
	isInSequence := parsed.findReading(match.end, morphology.Numeral) != nil || previous != nil && previous.is(morphology.Numeral)
	isUnhyphenatedRange := strings.Contains(match.Source.Lemma, hyphen) && !slices.Contains(parsed.words[match.start:match.end], hyphen)
	switch {
	case isInSequence && isUnhyphenatedRange:
		// एक दो तीन
		return unlikelyScore
	case !isInSequence && parsed.isModifiedNoun(match.start) && !parsed.isNounPhraseStart(match.end, match.agreement):
		// ઘણી બસો છે
		return -preferenceScore
	}
	return 0
}

// isModifiedNoun reports whether the word at index can be a noun that the last unit modifies.
func (parsed *sentence) isModifiedNoun(index int) bool {
	previous, noun := parsed.getLastUnit(), parsed.findReading(index, morphology.Noun)
	return noun != nil && previous != nil && previous.isModifier() && previous.getModifierAgreement().Allows(noun.Agreement)
}

// lacksConjunct reports whether previous and the word at next cannot be the two sides of "and".
func (parsed *sentence) lacksConjunct(previous *unit, next int) bool {
	isBeforeVerb := parsed.findReading(next, morphology.Verb) != nil && !parsed.isNounPhraseStart(next, morphology.AnyAgreement) && previous.tense == nil
	return isBeforeVerb || parsed.hasReadingTag(next, morphology.NegationTag) && previous.is(morphology.Adverb) ||
		parsed.findReading(previous.start, morphology.Determiner) != nil && !previous.is(morphology.Pronoun) ||
		previous.is(morphology.Pronoun) && previous.getSourcePostposition().isCase(morphology.DativeCase) && parsed.findReading(next, morphology.Pronoun) == nil
}
