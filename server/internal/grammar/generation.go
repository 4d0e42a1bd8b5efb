package grammar

import (
	"cmp"
	"strings"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/morphology"
)

// generateWords returns the target words of a unit.
func (parsed *sentence) generateWords(current *unit) []string {
	form := cmp.Or(current.targetForm, parsed.mapAgreement(current.agreement))
	if current.tense != nil {
		return generateVerbGroup(current, form)
	}
	paradigm := current.Target.Paradigm
	if current.targetPostposition == nil || len(current.targetPostposition.words) == 0 {
		return strings.Fields(paradigm.Inflect(morphology.Base, form))
	}

	postpositionForm := cmp.Or(current.postpositionForm, parsed.mapAgreement(current.getModifierAgreement()))
	text, remaining := parsed.fuseMarker(current, form, postpositionForm)
	for _, word := range remaining {
		inflected := word.Inflect(morphology.Base, postpositionForm)
		if suffix, isSuffix := strings.CutPrefix(inflected, suffixMark); isSuffix {
			text = indic.JoinSuffix(text, suffix)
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
	// In Hindi, only the last word of a group shows the feminine plural: जा रही थीं.
	innerForm := form
	if form.Requires(morphology.Feminine) {
		innerForm = morphology.Feminine & morphology.Singular
	}
	if !verb.isFiniteVerb() {
		form = innerForm
	}

	words := strings.Fields(verb.Target.Complement.Inflect(morphology.Base, innerForm))
	for _, infix := range verb.infixes {
		words = append(words, strings.Fields(infix.Lemma)...)
	}
	tenseSlots := verb.tense.target.slots
	if tenseSlots[0].isNegator {
		words = append(words, tenseSlots[0].generateWord(nil, form))
		tenseSlots = tenseSlots[1:]
	}

	openVerb, particle := verb.Target.Paradigm, verb.particle
	appendSlot := func(current slot, agreement morphology.Agreement) {
		words = append(words, current.generateWord(openVerb, agreement))
		if particle != nil {
			words, particle = append(words, particle.Lemma), nil
		}
	}
	for _, auxiliary := range verb.auxiliaries {
		for _, current := range auxiliary.target.slots {
			appendSlot(current, innerForm)
		}
		if auxiliary.target.auxiliary != nil {
			openVerb = auxiliary.target.auxiliary
		}
	}
	for index, current := range tenseSlots {
		if index < len(tenseSlots)-1 && !tenseSlots[index+1].isNegator && current.category != "subjunctive" {
			appendSlot(current, innerForm)
		} else {
			appendSlot(current, form)
		}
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
