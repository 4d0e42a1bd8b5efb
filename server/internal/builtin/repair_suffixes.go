package builtin

import (
	"math"
	"slices"

	"mitthu/server/internal/grammar"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/vocabulary"
)

const (
	// The agentive suffix is also the pronoun "that".
	agentiveSuffix = "એ"
	// maxClauseLength bounds, in words, the search for an agent's verb.
	maxClauseLength = 12
)

// detachedSuffixes maps each word that may be a case suffix typed after a space to that suffix.
var detachedSuffixes = map[string]string{"ના": "ના", "ને": "ને", "મા": "માં", "નુ": "નું", agentiveSuffix: agentiveSuffix}

// listSuffixRepairs proposes to attach the word at index to the previous one, as suffix.
func (direction *direction) listSuffixRepairs(sentence *sourceSentence, index int, suffix string) []repair {
	if index == 0 || !canTakeSuffix(sentence.ids[sentence.morphOffsets[index]-1]) || direction.mayNegate(sentence, index) {
		return nil
	}
	stem := sentence.words[index-1]
	if stem.Kind == indic.Address || suffix == agentiveSuffix && !direction.startsWithAgent(sentence.foldedWords[index-1:]) {
		return nil
	}
	proposal := repair{index - 1, index + 1, indic.JoinSuffix(stem.Text, suffix), minJoinGain}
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

// startsWithAgent reports whether words[0], joined with the agentive suffix in words[1], is the
// subject of a perfective verb, which Hindi marks with ने.
func (direction *direction) startsWithAgent(words []string) bool {
	clause := slices.Concat([]string{indic.JoinSuffix(words[0], words[1])}, words[2:min(len(words), maxClauseLength)])
	candidates := direction.grammar.Analyze(clause, direction.from, identityFallback{}).Candidates
	return len(candidates) > 0 && candidates[0].Start == 0 && slices.Contains(candidates[0].Words, "ने")
}

// identityFallback serves an analysis whose translations are not used.
type identityFallback struct{}

func (identityFallback) TranslateWord(word string) string { return word }

func (identityFallback) SplitSuffix(word string) (stem, suffix string) { return word, "" }
