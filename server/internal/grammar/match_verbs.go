package grammar

import (
	"slices"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/morphology"
)

const (
	maxAuxiliaryCount = 3
	maxInfixCount     = 2
)

// auxiliaryLexeme stands for the main verb of a group that has none, such as the copula.
var auxiliaryLexeme = &morphology.Lexeme{PartOfSpeech: morphology.Verb, Agreement: morphology.AnyAgreement}

// verbCursor is a partly matched verb group. It is passed by value, so a failed branch leaves no trace.
type verbCursor struct {
	verbGroup
	start, end int
	headword   *morphology.Headword
	agreement  morphology.Agreement
	negator    morphology.Category
	// isProhibitive reports whether the negator requires an imperative.
	isProhibitive bool
}

func newVerbCursor(start, end int, headword *morphology.Headword) verbCursor {
	return verbCursor{start: start, end: end, headword: headword, agreement: morphology.AnyAgreement}
}

// matchSimpleVerbs adds a match for each verb group at start whose main verb is a single word.
func (parsed *sentence) matchSimpleVerbs(start int) {
	verbIndex := start
	if findNegator(parsed.getReadings(start)) != nil || parsed.findCircumpositions(start) != nil {
		verbIndex++
	}
	if verbIndex > start || parsed.fixedTenseWords[parsed.getWord(start)] {
		parsed.matchTenses(newVerbCursor(start, start, nil), nil, "")
	}
	for _, reading := range parsed.getReadings(verbIndex) {
		if reading.PartOfSpeech == morphology.Verb {
			parsed.matchConstructions(newVerbCursor(start, start, reading.Headword), reading.Paradigm, reading.Category)
		}
	}
}

// matchComplexVerbs adds a match for each multi-word verb whose complement starts at start.
func (parsed *sentence) matchComplexVerbs(start int) {
	node := parsed.source.ComplexVerbs.Child(parsed.words[start])
	for end := start + 1; node != nil; node, end = node.Child(parsed.getWord(end)), end+1 {
		for _, headword := range node.Values() {
			cursor := newVerbCursor(start, end, headword)
			for {
				if !parsed.hasReadingTag(cursor.end, morphology.EmphaticTag) {
					parsed.matchParadigm(cursor, headword.Paradigm)
				}
				infix := parsed.findReading(cursor.end, morphology.Particle, morphology.Adverb)
				if infix == nil && parsed.findReading(cursor.end, morphology.Pronoun) == nil {
					infix = parsed.findReading(cursor.end, morphology.Determiner)
				}
				isConjunction := parsed.findReading(start, morphology.Verb) != nil && parsed.findReading(cursor.end, morphology.Conjunction) != nil
				if infix == nil || infix.HasTag(morphology.NegationTag) || isConjunction || len(cursor.infixes) == maxInfixCount {
					break
				}
				if adjective := parsed.findReading(cursor.end, morphology.Adjective); adjective != nil && adjective.Senses[0].Target.Lemma == infix.Senses[0].Target.Lemma {
					infix = adjective
				}
				cursor.infixes = append(slices.Clip(cursor.infixes), infix.Senses[0].Target)
				cursor.end++
			}
		}
	}
}

// matchParadigm continues a group whose next verb must be a form of paradigm.
func (parsed *sentence) matchParadigm(cursor verbCursor, paradigm morphology.Paradigm) {
	for parsed.findReading(cursor.end, morphology.Conjunction) == nil && parsed.skipInterruption(&cursor) {
		continue
	}
	word := parsed.getWord(cursor.end)
	var previous morphology.Category
	for index := range paradigm {
		if form := &paradigm[index]; form.Key == word && form.Category != previous {
			previous = form.Category
			parsed.matchConstructions(cursor, paradigm, form.Category)
		}
	}
}

func (parsed *sentence) matchConstructions(cursor verbCursor, paradigm morphology.Paradigm, category morphology.Category) {
	parsed.matchTenses(cursor, paradigm, category)
	if len(cursor.auxiliaries) == maxAuxiliaryCount {
		return
	}
	for _, auxiliary := range parsed.auxiliaries[category] {
		if next := cursor; parsed.matchSlots(&next, auxiliary, paradigm) {
			next.auxiliaries = append(slices.Clip(next.auxiliaries), auxiliary)
			parsed.matchParadigm(next, auxiliary.source.auxiliary)
		}
	}
}

func (parsed *sentence) matchTenses(cursor verbCursor, paradigm morphology.Paradigm, category morphology.Category) {
	for _, tense := range parsed.tenses[category] {
		next := cursor
		if !parsed.matchSlots(&next, tense, paradigm) {
			continue
		}
		if tense.source.negator != "" {
			parsed.consumeTrailingNegator(&next)
		}
		isNegatorValid := next.negator == tense.source.negator && (!next.isProhibitive || tense.tags&imperativeTag != 0)
		if !isNegatorValid || !parsed.allowsPosition(tense, next.end, next.agreement) {
			continue
		}
		next.tense = tense
		match := unit{start: next.start, end: next.end, headword: next.headword, verbGroup: next.verbGroup, formAgreement: next.agreement}
		match.Sense = morphology.Sense{Source: auxiliaryLexeme, Target: auxiliaryLexeme}
		if next.headword != nil {
			match.Sense = next.headword.Senses[0]
		}
		// In પાછી આવીશ, only the complement shows the subject's gender and number.
		if match.hasTag(morphology.AdjectiveTag) && !match.hasTag(morphology.ErgativeTag) {
			complement := match.Source.Complement.FindAgreement(parsed.words[match.start], morphology.Base)
			if match.isFiniteVerb() && !match.hasMarkedSubject(match.Source) {
				match.formAgreement = match.formAgreement.Narrow(complement & morphology.Direct)
			}
		}
		// Inside a clause, a bare stem is a participle and not a command.
		if !match.isBareImperative() || parsed.isClauseBoundary(match.end) || match.start == 0 {
			parsed.addMatch(match)
		}
	}
}

// matchSlots consumes the source words of rule. Its negator may stand anywhere in the group.
func (parsed *sentence) matchSlots(cursor *verbCursor, rule *construction, openVerb morphology.Paradigm) bool {
	for _, slot := range rule.source.slots {
		if slot.isNegator {
			continue
		}
		if slot.paradigm == nil {
			slot.paradigm = openVerb
		}
		agreement := slot.paradigm.FindAgreement(parsed.getWord(cursor.end), slot.category)
		for agreement == 0 && parsed.skipInterruption(cursor) {
			agreement = slot.paradigm.FindAgreement(parsed.getWord(cursor.end), slot.category)
		}
		if slot.agreement != 0 && !agreement.Allows(slot.agreement) {
			return false
		}
		if slot.agreement == 0 || rule.source.auxiliary == nil && rule.tags&nonfiniteTag == 0 {
			cursor.agreement &= agreement
		}
		if cursor.agreement == 0 {
			return false
		}
		cursor.end++
	}
	return true
}

// skipInterruption consumes a negator or an emphatic particle, if the group has none yet.
func (parsed *sentence) skipInterruption(cursor *verbCursor) bool {
	negator := findNegator(parsed.getReadings(cursor.end))
	particle := parsed.findReading(cursor.end, morphology.Particle)
	switch {
	case negator != nil && cursor.negator == "":
		cursor.negator, cursor.isProhibitive = negator.Category, negator.HasTag(morphology.ProhibitiveTag)
		cursor.agreement = cursor.agreement.Narrow(negator.FormAgreement)
	case negator == nil && particle != nil && particle.HasTag(morphology.EmphaticTag) && cursor.particle == nil && cursor.end > cursor.start:
		cursor.particle = particle.Senses[0].Target
	default:
		return false
	}
	cursor.end++
	return true
}

// consumeTrailingNegator takes a negator after the verb, unless it belongs to a following verb or
// conjunction, or is a question tag.
func (parsed *sentence) consumeTrailingNegator(cursor *verbCursor) {
	next := *cursor
	for next.negator == "" && parsed.skipInterruption(&next) {
		negator := findNegator(parsed.getReadings(next.end - 1))
		isBeforeVerb := !parsed.isClauseBoundary(next.end) && parsed.findReading(next.end, morphology.Verb) != nil
		if negator != nil && !negator.HasTag(morphology.PreverbalTag) && !isBeforeVerb && !parsed.isTwoWordConjunction(next.end-1) {
			*cursor = next
		}
	}
}

func (parsed *sentence) allowsPosition(tense *construction, end int, agreement morphology.Agreement) bool {
	isConjoined := parsed.hasReadingTag(end, morphology.CoordinatingTag)
	switch {
	case tense.tags&finalTag != 0:
		// In पढ़ना और घूमना पसंद है, पढ़ना is a gerund and not a command.
		return parsed.isClauseBoundary(end) && (!isConjoined || !parsed.endsInCopula())
	case tense.tags&attributiveTag != 0 && isConjoined && parsed.from == indic.Gujarati:
		// વાંચવાનો અને ફરવાનો શોખ
		return parsed.findReading(end+1, morphology.Verb) != nil && parsed.isNounPhraseStart(end+2, agreement)
	case tense.tags&conjoinedTag != 0:
		isStem := func(reading morphology.Reading) bool { return reading.Category == tense.source.getOpenCategory() }
		return isConjoined && slices.ContainsFunc(parsed.getReadings(end+1), isStem) && parsed.hasReadingTag(end+2, morphology.ModalTag)
	case tense.tags&medialTag != 0:
		return !parsed.isClauseBoundary(end) && parsed.hasLaterVerb(end)
	case tense.tags&attributiveTag != 0:
		// Before a noun, की is the genitive and not a participle of करना.
		isGenitive := len(tense.source.slots) == 1 && parsed.source.CaseMarkers.FindAgreement(parsed.words[end-1], morphology.GenitiveCase) != 0
		// In લેતા જજો, the last word is a command and not a plural noun.
		precedesCommand := end == parsed.findLastWordIndex() && parsed.hasCategory(end, imperativeCategories) && parsed.from == indic.Gujarati
		return !isGenitive && !precedesCommand && parsed.isNounPhraseStart(end, agreement)
	}
	return true
}
