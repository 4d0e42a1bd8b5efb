package builtin

import (
	"math"
	"slices"
	"strings"
	"unicode/utf8"

	"mitthu/server/internal/grammar"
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

// detachedSuffixes maps each word that may be a case suffix typed after a space to that suffix.
var detachedSuffixes = map[string]string{"ના": "ના", "ને": "ને", "મા": "માં", "નુ": "નું"}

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

// listSuffixRepairs proposes to attach the word at index to the previous one, as suffix.
func (direction *direction) listSuffixRepairs(sentence *sourceSentence, index int, suffix string) []repair {
	if index == 0 || !canTakeSuffix(sentence.ids[sentence.morphOffsets[index]-1]) || direction.mayNegate(sentence, index) {
		return nil
	}
	stem := sentence.words[index-1]
	proposal := repair{index - 1, index + 1, stem.Text + suffix, minJoinGain}
	// The corpus itself often has "1947 ના રોજ", so the language model would keep the negator.
	if (stem.Kind == indic.Number || stem.Kind == indic.LatinWord) && direction.grammar.IsNegation(suffix) {
		proposal.minGain = float32(math.Inf(-1))
	}
	return []repair{proposal}
}

func canTakeSuffix(id vocabulary.ID) bool {
	return !vocabulary.IsPunctuation(id) && !vocabulary.IsSuffix(id)
}

// mayNegate reports whether the word at index, which must be positive, is a negator, unless a known
// word other than a verb follows it. Between two pass-through tokens it never is: "Google ના CEO".
func (direction *direction) mayNegate(sentence *sourceSentence, index int) bool {
	words := sentence.foldedWords[index:]
	if !direction.grammar.IsNegation(words[0]) {
		return false
	}
	if len(words) > 1 && sentence.isPassThrough(index-1) && sentence.isPassThrough(index+1) && canTakeSuffix(sentence.getFirstID(index+1)) {
		return false
	}
	if len(words) < 2 || !direction.grammar.HasWord(words[1], direction.from) {
		return true
	}
	candidates := direction.grammar.Analyze(words[:2], direction.from, identityFallback{}).Candidates
	return slices.ContainsFunc(candidates, func(candidate grammar.Candidate) bool { return candidate.Kind == grammar.VerbCandidate })
}

// identityFallback serves an analysis whose translations are not used.
type identityFallback struct{}

func (identityFallback) TranslateWord(word string) string { return word }

func (identityFallback) SplitSuffix(word string) (stem, suffix string) { return word, "" }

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
