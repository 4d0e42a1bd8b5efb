package grammar

import (
	"slices"
	"strings"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/morphology"
)

// Segment is the decoder's translation of the source words in [Start, End), as whole target words.
type Segment struct {
	Start, End int
	Words      []string
}

// ApplyAgreement corrects the inflection of the decoder's output in place. segments must cover the
// sentence in order. The decoder may have chosen a noun of another gender than the grammar did, so
// agreement is first computed again for the chosen words.
func (analysis *Analysis) ApplyAgreement(segments []Segment) {
	parsed := analysis.sentence
	hasChanged := false
	parsed.visitUnits(segments, func(current *unit, output []Segment) {
		hasChanged = parsed.adoptChosenNoun(current, output) || hasChanged
	})
	if hasChanged {
		parsed.transferAgreement()
	}
	parsed.visitUnits(segments, parsed.correctInflection)
}

// visitUnits calls visit with each unit and the segments that overlap it.
func (parsed *sentence) visitUnits(segments []Segment, visit func(*unit, []Segment)) {
	for index := range parsed.units {
		current := &parsed.units[index]
		for len(segments) > 0 && segments[0].End <= current.start {
			segments = segments[1:]
		}
		count := 0
		for count < len(segments) && segments[count].Start < current.end {
			count++
		}
		visit(current, segments[:count])
	}
}

// adoptChosenNoun makes the noun in output the unit's target, and reports whether that changed it.
func (parsed *sentence) adoptChosenNoun(noun *unit, output []Segment) bool {
	if !noun.isNoun() {
		return false
	}
	var chosen *morphology.Lexeme
	nounCount := 0
	for _, segment := range output {
		for _, word := range segment.Words {
			if lexeme := parsed.findTargetNoun(indic.FoldWord(word), noun.Target); lexeme == noun.Target {
				return false
			} else if lexeme != nil {
				chosen = lexeme
				nounCount++
			}
		}
	}
	if nounCount == 1 {
		noun.Target = chosen
	}
	return nounCount == 1
}

// findTargetNoun returns the noun that word is a form of, with or without a case suffix, or nil.
// It returns expected if that is among the possibilities.
func (parsed *sentence) findTargetNoun(word string, expected *morphology.Lexeme) *morphology.Lexeme {
	var found *morphology.Lexeme
	for _, reading := range findStemReadings(parsed.target, word) {
		if reading.Key == expected.Key {
			return expected
		}
		if found == nil && (reading.PartOfSpeech == morphology.Noun || reading.PartOfSpeech == morphology.Name) {
			found = reading.Lexeme
		}
	}
	return found
}

// correctInflection replaces each output word that differs from the grammar's word only in agreement.
func (parsed *sentence) correctInflection(current *unit, output []Segment) {
	form := current.targetForm
	if current.isNominal() || current.postpositions != nil {
		if form = current.dependentForm; current.targetPostposition == nil || !current.targetPostposition.isAgreeing {
			return
		}
	}
	if form == 0 || !current.hasTranslation() || current.controller == nil && !current.isFiniteVerb() {
		return
	}
	for _, expected := range parsed.generateWords(current) {
		if !slices.ContainsFunc(output, func(segment Segment) bool { return slices.Contains(segment.Words, expected) }) {
			parsed.replaceVariant(output, expected)
		}
	}
}

func (parsed *sentence) replaceVariant(output []Segment, expected string) {
	for index := range output {
		segment := &output[index]
		if wordIndex := slices.IndexFunc(segment.Words, func(word string) bool { return parsed.isAgreementVariant(word, expected) }); wordIndex >= 0 {
			segment.Words = slices.Clone(segment.Words)
			segment.Words[wordIndex] = expected
			return
		}
	}
}

// isAgreementVariant reports whether two target words are forms of one lemma in one category, or
// the same stem with two forms of the genitive marker.
func (parsed *sentence) isAgreementVariant(first, second string) bool {
	first, second = indic.FoldWord(first), indic.FoldWord(second)
	for _, firstReading := range parsed.target.FindReadings(first) {
		for _, secondReading := range parsed.target.FindReadings(second) {
			if firstReading.Headword == secondReading.Headword && firstReading.Category == secondReading.Category && firstReading.PartOfSpeech != morphology.Noun {
				return true
			}
		}
	}
	firstStem, isFirstGenitive := parsed.trimGenitive(first)
	secondStem, isSecondGenitive := parsed.trimGenitive(second)
	return isFirstGenitive && isSecondGenitive && firstStem == secondStem
}

func (parsed *sentence) trimGenitive(word string) (stem string, isGenitive bool) {
	for _, marker := range parsed.target.CaseMarkers {
		suffix, isSuffix := strings.CutPrefix(marker.Key, suffixMark)
		if stem, hasMarker := strings.CutSuffix(word, suffix); hasMarker && marker.Category == morphology.GenitiveCase && (isSuffix || stem == "") {
			return stem, true
		}
	}
	return word, false
}
