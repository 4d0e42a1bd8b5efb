package grammar

import (
	"cmp"
	"slices"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/morphology"
)

// The lemmas that pronoun transfer generates. The genitive of खुद is अपना.
const (
	hindiReflexive         = "खुद"
	hindiThirdSingular     = "वह"
	hindiThirdPlural       = "वे"
	gujaratiSecondSingular = "તું"
	gujaratiSecondPlural   = "તમે"
	gujaratiThirdSingular  = "તે"
)

// hindiGenitive names the postposition that marks the agent of a participle.
const hindiGenitive = "का"

// transferCase sets the target postposition of every unit.
func (parsed *sentence) transferCase() {
	for clauseIndex := range parsed.clauses {
		current := &parsed.clauses[clauseIndex]
		for index := range current.units {
			parsed.selectPostposition(current, index)
			parsed.transferReflexive(current, &current.units[index])
			parsed.transferObjectMarker(current, index)
			if agent := &current.units[index]; current.isParticipleAgent(index) {
				agent.targetPostposition, agent.controller = parsed.postpositions.targetsByName[hindiGenitive], current.units[index+1].controller
			}
		}
	}
	for index := range parsed.clauses {
		parsed.transferSubjectCase(&parsed.clauses[index])
	}
}

// selectPostposition chooses among the rules that allow the host. The default is the first one whose
// context holds. A noun with no postposition gets one only if a context cue calls for it.
func (parsed *sentence) selectPostposition(current *clause, index int) {
	host := &current.units[index]
	matches, options, defaultIndex := host.postpositions, parsed.options[:0], -1
	var targets []*postposition
	if matches == nil {
		if !host.is(morphology.Noun) || host == current.subject || host.isQuantified || !host.hasTag(morphology.TimeTag|morphology.PlaceTag) {
			return
		}
		matches, options, targets = parsed.postpositions.matches.Values(), append(options, option{label: parsed.id, end: host.end}), append(targets, nil)
	}
	for _, match := range matches {
		rule := match.rule
		if rule.source != host.getSourcePostposition() && !parsed.allowsHost(rule, host) {
			continue
		}
		targetIndex := slices.IndexFunc(targets, func(target *postposition) bool { return target != nil && target.id == rule.target.id })
		if targetIndex < 0 {
			targetIndex, targets = len(targets), append(targets, rule.target)
			options = append(options, option{label: rule.source.id.Combine(rule.target.id), end: host.end})
		}
		isUnconditional := len(rule.context) == 0 && host.postpositions != nil
		if defaultIndex < 0 && (isUnconditional || parsed.measureCueProximity(current.offset+index, rule.context) > 0) {
			defaultIndex = targetIndex
		}
	}
	parsed.options = options
	host.targetPostposition = targets[parsed.chooseForUnit(current.offset+index, options, max(0, defaultIndex))]
	if host.targetPostposition != nil && host.targetPostposition.isAgreeing && host.controller == nil && !host.isGenitive() {
		host.controller = cmp.Or(current.subject, current.object)
	}
}

// transferSubjectCase gives the subject the case that the target verb requires.
func (parsed *sentence) transferSubjectCase(current *clause) {
	subject, verb := current.subject, current.verb
	if subject == nil || current.isSubjectInherited {
		return
	}
	hasObligative := subject.is(morphology.Pronoun) && subject.Target.Paradigm.Inflect(morphology.LocativeCase, morphology.AnyAgreement) != ""
	// In मरीज़ को ले जाना होगा, the dative marks the object.
	canBeObject := subject.isNoun() && current.object == nil && (verb.hasTag(morphology.ErgativeTag) || verb.hasTag(morphology.MotionTag) && verb.Source.Complement != nil) && !verb.Source.HasGender()
	var subjectCase morphology.Category
	switch {
	case verb.hasConstruction(obligationTag|experiencerTag) && hasObligative:
		subjectCase = morphology.LocativeCase
	case verb.hasConstruction(obligationTag) && parsed.from == indic.Hindi && !canBeObject:
		subjectCase = morphology.ErgativeCase
	case verb.hasConstruction(obligationTag | experiencerTag):
		subjectCase = morphology.DativeCase
	case verb.hasMarkedSubject(verb.Target), isErgative(subject) && !verb.hasConstruction(perfectiveTag):
		subjectCase = morphology.ErgativeCase
	}
	if subject.isConjoined && subject.controller != nil {
		subject = subject.controller
	}
	subject.targetPostposition = parsed.postpositions.targetsByCase[subjectCase]
}

// transferObjectMarker replaces the postposition that the verb at verbIndex governs: उससे पूछो, તેને પૂછો.
func (parsed *sentence) transferObjectMarker(current *clause, verbIndex int) {
	verb := &current.units[verbIndex]
	target := parsed.postpositions.targetsByName[verb.Target.ObjectMarker]
	if verb.Source.ObjectMarker == "" || verb.Target.ObjectMarker == "" || target == nil {
		return
	}
	// With no agent, the dative of an intransitive verb is a recipient: મને પૈસા મળ્યા.
	hasAgent := verb != current.verb || verb.hasTag(morphology.ErgativeTag) || verb.hasConstruction(imperativeTag|obligationTag|experiencerTag) ||
		current.subject != nil && current.subject.isAnimate() && !current.isSubjectInherited || !verb.agreement.Allows(morphology.ThirdPerson)
	if !hasAgent {
		return
	}
	for index := range slices.Backward(current.units[:verbIndex]) {
		object := &current.units[index]
		if object.tense != nil {
			return
		}
		source := object.getSourcePostposition()
		if source == nil || source.name != verb.Source.ObjectMarker || object == current.subject || !object.isNominal() || object.hasTag(morphology.TimeTag) {
			continue
		}
		if source.isAgreeing && object.controller != verb || len(source.words) > 1 && !source.isMarkerOptional {
			continue
		}
		object.targetPostposition, object.controller = target, verb
		return
	}
}

// transferReflexive converts between the Hindi reflexive possessive अपना, which serves every person,
// and the ordinary possessive that Gujarati uses in the first and second person.
func (parsed *sentence) transferReflexive(current *clause, possessor *unit) {
	source := possessor.getSourcePostposition()
	if !possessor.is(morphology.Pronoun) || source == nil || source.marker != morphology.GenitiveCase || current.verb == nil {
		return
	}
	antecedent := parsed.findAntecedent(current)
	switch {
	case antecedent == nil, current.subject != nil && current.subject.isAnimate() && (current.subject.start > possessor.start || possessor.controller != nil && possessor.controller == current.subject.controller):
	case parsed.from == indic.Hindi && possessor.hasTag(morphology.ReflexiveTag) && !antecedent.Agreement.Allows(morphology.ThirdPerson):
		possessor.Target = antecedent
	case parsed.from == indic.Gujarati && possessor.Source.Agreement == antecedent.Agreement && possessor.hasTag(morphology.PersonalTag) && !current.verb.hasConstruction(copulaTag):
		possessor.Target = parsed.target.FindHeadword(hindiReflexive, morphology.Pronoun).Lexeme
	}
}

// findAntecedent returns the Gujarati pronoun for the clause's subject, or nil if it is unknown.
func (parsed *sentence) findAntecedent(current *clause) *morphology.Lexeme {
	gujarati := parsed.source
	if parsed.from == indic.Hindi {
		gujarati = parsed.target
	}
	subject := current.subject
	if subject == nil || !subject.isAnimate() && subject.Source != unknownLexeme {
		subject = current.findFirst(func(candidate *unit) bool {
			return candidate.isParticipant() && candidate.getSourcePostposition().isCase(morphology.DativeCase)
		})
	}
	switch {
	case current.subject == nil && current.verb.hasConstruction(imperativeTag) && (current.verb.agreement.Requires(morphology.Singular) || parsed.hasIntimateAddressee(current)):
		return gujarati.FindHeadword(gujaratiSecondSingular, morphology.Pronoun).Lexeme
	case current.subject == nil && current.verb.hasConstruction(imperativeTag):
		return gujarati.FindHeadword(gujaratiSecondPlural, morphology.Pronoun).Lexeme
	case subject == nil:
		return nil
	case subject.isNoun() && subject.agreement.Allows(morphology.Singular):
		return gujarati.FindHeadword(gujaratiThirdSingular, morphology.Pronoun).Lexeme
	case subject.isNoun():
		return nil
	case parsed.from == indic.Hindi:
		return subject.Target
	default:
		return subject.Source
	}
}
