package builtin

import (
	"slices"
	"strings"
	"unicode/utf8"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/ngram"
	"mitthu/server/internal/vocabulary"
)

const (
	// A repair must raise the log-probability of its context by at least its minimum gain.
	minVariantGain = 2
	minJoinGain    = 3
	// unknownWordCost converts the probability of any unknown word to that of one particular word.
	unknownWordCost = 7
	// repairContextLength is the number of morphs that are scored on each side of a repair.
	repairContextLength = 2
	maxRepairedWordSize = 90 // In bytes.
	emphaticParticle    = "જ"
)

var anusvaras = map[indic.Language]string{indic.Hindi: "ं", indic.Gujarati: "ં"}

var otherVowelLengths = map[rune]rune{
	'ि': 'ी', 'ी': 'ि', 'ु': 'ू', 'ू': 'ु', 'इ': 'ई', 'ई': 'इ', 'उ': 'ऊ', 'ऊ': 'उ',
	'િ': 'ી', 'ી': 'િ', 'ુ': 'ૂ', 'ૂ': 'ુ', 'ઇ': 'ઈ', 'ઈ': 'ઇ', 'ઉ': 'ઊ', 'ઊ': 'ઉ',
}

// repair replaces the words in [start, end) by text.
type repair struct {
	start, end int
	text       string
	minGain    float32
}

// repairSentence returns the sentence's text with informal spellings corrected and verbatim names
// converted, and whether it has any.
func (direction *direction) repairSentence(sentence *sourceSentence) (string, bool) {
	var accepted []repair
	for index := 0; index < len(sentence.words); index++ {
		best, isFound := direction.findVerbatimName(sentence, index)
		if !isFound {
			best, isFound = direction.findBestRepair(sentence, index)
		}
		if isFound && (len(accepted) == 0 || accepted[len(accepted)-1].end <= best.start) {
			accepted, index = append(accepted, best), best.end-1
		}
	}
	if len(accepted) == 0 {
		return "", false
	}
	return applyRepairs(sentence, accepted), true
}

func (direction *direction) findBestRepair(sentence *sourceSentence, index int) (best repair, isFound bool) {
	var bestGain float32
	for _, proposal := range direction.listRepairs(sentence, index) {
		if gain := direction.measureGain(sentence, proposal) - proposal.minGain; gain >= bestGain {
			best, bestGain, isFound = proposal, gain, true
		}
	}
	return best, isFound
}

func applyRepairs(sentence *sourceSentence, repairs []repair) string {
	var text strings.Builder
	for index := 0; index < len(sentence.words); index++ {
		text.WriteString(sentence.spaces[index])
		if len(repairs) > 0 && repairs[0].start == index {
			text.WriteString(repairs[0].text)
			index, repairs = repairs[0].end-1, repairs[1:]
		} else {
			text.WriteString(sentence.words[index].Text)
		}
	}
	return text.String() + sentence.spaces[len(sentence.words)]
}

// listRepairs proposes to attach a detached suffix, or to replace a word that the lexicon lacks by
// a variant that it has.
func (direction *direction) listRepairs(sentence *sourceSentence, index int) []repair {
	word := sentence.foldedWords[index]
	if !sentence.words[index].IsWordOf(direction.from) || sentence.isGlossaryTerm[index] || len(word) > maxRepairedWordSize {
		return nil
	}
	if suffix, isSuffix := detachedSuffixes[word]; isSuffix {
		return direction.listSuffixRepairs(sentence, index, suffix)
	}
	if direction.grammar.HasWord(word, direction.from) {
		return nil
	}
	var repairs []repair
	for _, variant := range listVariants(word, direction.from) {
		if !direction.grammar.HasWord(variant, direction.from) {
			continue
		}
		if vocabulary.MakeKey(variant) == vocabulary.MakeKey(word) {
			return []repair{{start: index, end: index + 1, text: variant}}
		}
		repairs = append(repairs, repair{index, index + 1, variant, minVariantGain})
	}
	if host, hasParticle := strings.CutSuffix(word, emphaticParticle); hasParticle && direction.grammar.HasWord(host, direction.from) {
		repairs = append(repairs, repair{index, index + 1, host + " " + emphaticParticle, minVariantGain})
	}
	return repairs
}

// listVariants returns word with the length of at most one vowel changed, with and without an
// added final anusvara.
func listVariants(word string, language indic.Language) []string {
	variants := []string{word + anusvaras[language]}
	for offset, character := range word {
		if other, isVowel := otherVowelLengths[character]; isVowel {
			variant := word[:offset] + string(other) + word[offset+utf8.RuneLen(character):]
			variants = append(variants, variant, variant+anusvaras[language])
		}
	}
	return variants
}

// measureGain returns the change that proposal makes to the source language model's log-probability.
func (direction *direction) measureGain(sentence *sourceSentence, proposal repair) float32 {
	ids, model := sentence.ids, direction.source.Ngrams
	start, end := sentence.morphOffsets[proposal.start], sentence.morphOffsets[proposal.end]
	before, after := ids[max(0, start-repairContextLength):start], ids[end:min(len(ids), end+repairContextLength)]
	scoreInContext := func(middle []vocabulary.ID) float32 {
		score, _ := model.ScoreWords(model.StartSentence(), slices.Concat(before, middle, after))
		if slices.Contains(middle, ngram.Unknown) {
			score -= unknownWordCost
		}
		return score
	}
	return scoreInContext(vocabulary.ListIDs(direction.source.Vocabulary.EncodeText(proposal.text))) - scoreInContext(ids[start:end])
}
