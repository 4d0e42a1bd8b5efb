package grammar

import (
	"cmp"
	"slices"
	"strings"
	"unicode/utf8"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/morphology"
)

// Gujarati has one negator before the verb and another after it: ન આવ્યો, આવ્યો જ નહીં.
const (
	gujaratiPreverbalNegator = "ન"
	gujaratiFinalNegator     = "નહીં"
)

// generateSentence returns the grammar's own translation, without the decoder.
func (parsed *sentence) generateSentence() []string {
	var words []string
	for index := range parsed.units {
		if current := &parsed.units[index]; current.hasTranslation() {
			words = append(words, parsed.generateWords(current)...)
		} else {
			words = append(words, parsed.fallback.TranslateWord(parsed.words[current.start]))
		}
	}
	return words
}

// generateWords returns the target words of a unit.
func (parsed *sentence) generateWords(current *unit) []string {
	words := parsed.inflectUnit(current)
	if current.questionParticle != nil {
		return slices.Insert(words, 0, current.questionParticle.Lemma)
	}
	return words
}

func (parsed *sentence) inflectUnit(current *unit) []string {
	form := cmp.Or(current.targetForm, parsed.mapAgreement(current.agreement))
	if current.tense != nil {
		return generateVerbGroup(current, form)
	}
	paradigm := current.Target.Paradigm
	if current.targetPostposition == nil || len(current.targetPostposition.words) == 0 {
		return strings.Fields(paradigm.Inflect(morphology.Base, form))
	}

	postpositionForm := cmp.Or(current.dependentForm, parsed.mapAgreement(current.getModifierAgreement()))
	text, remaining := parsed.fuseMarker(current, form, postpositionForm)
	for _, word := range remaining {
		inflected := word.Inflect(morphology.Base, postpositionForm)
		if suffix, isSuffix := strings.CutPrefix(inflected, suffixMark); isSuffix {
			_, firstSize := utf8.DecodeRuneInString(suffix)
			text = indic.JoinSuffix(text, suffix[:firstSize]) + suffix[firstSize:]
		} else {
			text += " " + inflected
		}
	}
	return strings.Fields(text)
}

// fuseMarker returns the host's form before its postposition, and the postposition's words that the
// form does not already include.
func (parsed *sentence) fuseMarker(host *unit, form, postpositionForm morphology.Agreement) (string, []morphology.Paradigm) {
	marked, paradigm := host.targetPostposition, host.Target.Paradigm
	markerForm := form
	if marked.marker == morphology.GenitiveCase {
		marker := marked.words[0].Inflect(morphology.Base, postpositionForm)
		markerForm = parsed.target.CaseMarkers.FindAgreement(marker, marked.marker)
	} else if host.is(morphology.Pronoun) {
		markerForm = morphology.AnyAgreement
	}
	if fused := paradigm.Inflect(marked.marker, markerForm); fused != "" {
		return fused, marked.words[1:]
	}
	stem := cmp.Or(paradigm.Inflect(morphology.ObliqueStem, morphology.AnyAgreement), paradigm.Inflect(morphology.Base, form))
	if marked.isMarkerOptional {
		return stem, marked.words[1:]
	}
	return stem, marked.words
}

func generateVerbGroup(verb *unit, form morphology.Agreement) []string {
	// In Hindi, only the last word of a finite group shows the feminine plural: जा रही थीं.
	innerForm := form
	if form.Requires(morphology.Feminine) {
		innerForm = morphology.Feminine & morphology.Singular & form.Project(morphology.Person)
	}
	if !verb.isFiniteVerb() {
		form = innerForm
	}

	words := strings.Fields(verb.Target.Complement.Inflect(morphology.Base, cmp.Or(verb.dependentForm, innerForm)))
	for _, infix := range verb.infixes {
		text := infix.Lemma
		if verb.Target.HasGender() {
			text = infix.Paradigm.Inflect(morphology.Base, resolve(verb.Target.Agreement))
		}
		words = append(words, strings.Fields(text)...)
	}
	// negatorIndex is where a negator that starts the tense pattern goes.
	openVerb, particle, negatorIndex := verb.Target.Paradigm, verb.particle, len(words)
	appendSlot := func(current slot, agreement morphology.Agreement) {
		words = append(words, current.generateWord(openVerb, agreement))
		if particle != nil {
			words, particle = append(words, particle.Lemma), nil
			negatorIndex = len(words)
		}
	}
	for _, auxiliary := range verb.auxiliaries {
		for _, current := range auxiliary.target.slots {
			appendSlot(current, innerForm)
		}
		if auxiliary.target.auxiliary != nil {
			openVerb = auxiliary.target.auxiliary
		}
		if auxiliary.tags&separableTag != 0 {
			negatorIndex = len(words)
		}
	}
	slots := verb.tense.target.slots
	for index, current := range slots {
		switch {
		case index == 0 && current.isNegator:
		case index == len(slots)-1:
			appendSlot(current, form)
		default:
			appendSlot(current, innerForm)
		}
	}
	if slots[0].isNegator {
		negator := slots[0].generateWord(nil, form)
		if negatorIndex == len(words) && negator == gujaratiPreverbalNegator {
			negator = gujaratiFinalNegator
		}
		words = slices.Insert(words, negatorIndex, negator)
	}
	return joinHyphens(words)
}

// joinHyphens makes one word of a reduplication such as चलते-चलते.
func joinHyphens(words []string) []string {
	if index := slices.Index(words, hyphen); index > 0 {
		return slices.Replace(words, index-1, index+2, strings.Join(words[index-1:index+2], ""))
	}
	return words
}

func (current slot) generateWord(openVerb morphology.Paradigm, agreement morphology.Agreement) string {
	if current.paradigm != nil {
		openVerb = current.paradigm
	}
	word := openVerb.Inflect(current.category, cmp.Or(current.agreement, agreement))
	if word == "" {
		// An imperative has no form for some persons.
		return openVerb.Inflect(current.category, morphology.Plural)
	}
	return word
}
