package builtin

import (
	"math"
	"slices"
	"strings"

	"mitthu/server/internal/grammar"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/ngram"
	"mitthu/server/internal/vocabulary"
)

// maxDerivationLength bounds, in morphs, the search for a candidate's corpus statistics.
const maxDerivationLength = 8

var hindiPostpositions = strings.Fields("ने का की के को से में पर")

func (lattice *lattice) addGrammarCandidates() {
	words, ordinalStems := lattice.expandOrdinals()
	lattice.analysis = lattice.grammar.Analyze(words, lattice.from, &latticeFallback{lattice: lattice})
	for _, proposal := range lattice.analysis.Candidates {
		if stem, isOrdinal := ordinalStems[proposal.Start]; isOrdinal {
			lattice.addOrdinalEnding(proposal, stem)
		} else if !lattice.sentence.isNumberEnding(proposal.Start) && !lattice.dropsNegation(proposal) {
			lattice.addGrammarCandidate(proposal)
		}
	}
	lattice.markSplitVerbs()
	for index := range lattice.candidates {
		characterCount := lattice.candidates[index].features[characterCountFeature]
		lattice.addFeature(index, confidentLengthFeature, characterCount*lattice.analysis.Confidence)
	}
}

// dropsNegation reports whether proposal reads the negator after a pass-through token ("call ના કર")
// as a genitive. The grammar sees no spaces, and repairSentence has already attached a real genitive.
func (lattice *lattice) dropsNegation(proposal grammar.Candidate) bool {
	sentence, start := lattice.sentence, proposal.Start
	isNegation := func(word string) bool { return lattice.grammar.IsNegation(indic.FoldWord(word)) }
	return start > 0 && sentence.isPassThrough(start-1) && sentence.spaces[start] != "" && proposal.Kind == grammar.FunctionCandidate &&
		lattice.mayNegate(sentence, start) && !slices.ContainsFunc(proposal.Words, isNegation)
}

// markSplitVerbs flags the options that end inside a verb group. A group that is translated in
// pieces tends to lose or repeat its auxiliary.
func (lattice *lattice) markSplitVerbs() {
	offsets := lattice.sentence.morphOffsets
	isInsideVerb := make([]bool, len(lattice.sentence.ids)+1)
	for _, proposal := range lattice.analysis.Candidates {
		for boundary := offsets[proposal.Start] + 1; boundary < offsets[proposal.End]; boundary++ {
			isInsideVerb[boundary] = proposal.Kind == grammar.VerbCandidate
		}
	}
	for index, option := range lattice.options {
		if isInsideVerb[option.End] {
			lattice.addFeature(index, splitVerbFeature, 1)
		}
	}
}

// addGrammarCandidate gives proposal a bonus on top of the statistics of the options that
// produce the same words, or a penalty if there are no such options.
func (lattice *lattice) addGrammarCandidate(proposal grammar.Candidate) {
	added := candidate{words: proposal.Words}
	if proposal.IsForced {
		added.priority = forcedPriority
	}
	wordCount := float32(proposal.End - proposal.Start)
	added.features[getGrammarFeature(proposal.Kind, proposal.IsPreferred)] = wordCount
	if proposal.IsPreferred {
		added.features[confidenceFeature] = wordCount * lattice.analysis.Confidence
	}

	start, end := lattice.sentence.morphOffsets[proposal.Start], lattice.sentence.morphOffsets[proposal.End]
	ids := lattice.encodeProposal(proposal)
	if features, isFound := lattice.findDerivation(start, end, ids); isFound {
		added.features.AddScaled(&features, 1)
		lattice.appendOption(start, end, ids, &added)
		return
	}
	added.features[unattestedFeature] = 1
	added.features[unattestedLengthFeature] = float32(len(ids))
	lattice.addCandidate(start, end, ids, &added)
}

// encodeProposal returns the target morphs of proposal. A postposition after a pass-through token
// is a proposal of its own, which can start with a case suffix.
func (lattice *lattice) encodeProposal(proposal grammar.Candidate) []vocabulary.ID {
	var ids []vocabulary.ID
	words := proposal.Words
	if len(words) > 0 && slices.Contains(indic.CaseSuffixes[:], words[0]) &&
		slices.Contains(hindiPostpositions, lattice.sentence.foldedWords[proposal.Start]) {
		ids, words = append(ids, vocabulary.FindSuffixID(words[0])), words[1:]
	}
	return append(ids, vocabulary.ListIDs(lattice.target.Vocabulary.EncodeText(strings.Join(words, " ")))...)
}

// findDerivation returns the summed features of the best statistical options that translate the
// morph range [start, end) as targetIDs.
func (lattice *lattice) findDerivation(start, end int, targetIDs []vocabulary.ID) (best Vector, isFound bool) {
	if start == end || end-start > maxDerivationLength {
		return best, start == end && len(targetIDs) == 0
	}
	for index := lattice.optionOffsets[start]; index < lattice.optionOffsets[start+1]; index++ {
		option := &lattice.options[index]
		if option.End > end || !slices.Equal(option.Words, targetIDs[:min(len(option.Words), len(targetIDs))]) {
			continue
		}
		if features, isComplete := lattice.findDerivation(option.End, end, targetIDs[len(option.Words):]); isComplete {
			features.AddScaled(&lattice.candidates[index].features, 1)
			if !isFound || lattice.weights.ComputeDotProduct(&features) > lattice.weights.ComputeDotProduct(&best) {
				best, isFound = features, true
			}
		}
	}
	return best, isFound
}

// latticeFallback implements grammar.Fallback with the statistical options of the sentence.
type latticeFallback struct {
	*lattice
	// ranges holds the morph range of each folded word and stem. It is built on first use.
	ranges map[string][2]int
}

func (fallback *latticeFallback) SplitSuffix(word string) (stem, suffix string) {
	return fallback.source.Vocabulary.SplitSuffix(word)
}

func (fallback *latticeFallback) TranslateWord(word string) string {
	start, end := fallback.findRange(word)
	bestIndex, bestScore := -1, float32(-math.MaxFloat32)
	for index := fallback.optionOffsets[start]; index < fallback.optionOffsets[start+1]; index++ {
		option := &fallback.options[index]
		// The grammar adds its own case suffix, and expects no punctuation.
		if option.End != end || slices.ContainsFunc(option.Words, vocabulary.IsSuffix) || slices.Contains(option.Words, vocabulary.Hyphen) {
			continue
		}
		if logProbability, _ := fallback.target.Ngrams.ScoreWords(ngram.State{}, option.Words); option.Score+logProbability > bestScore {
			bestIndex, bestScore = index, option.Score+logProbability
		}
	}
	if bestIndex < 0 {
		return indic.Transliterate(word, fallback.from.Other())
	}
	return strings.Join(fallback.appendWords(nil, bestIndex), " ")
}

// findRange returns an empty range if word is not in the sentence.
func (fallback *latticeFallback) findRange(word string) (start, end int) {
	if sentence := fallback.sentence; fallback.ranges == nil {
		fallback.ranges = make(map[string][2]int, len(sentence.morphs))
		for index, folded := range sentence.foldedWords {
			start, end := sentence.morphOffsets[index], sentence.morphOffsets[index+1]
			fallback.ranges[sentence.morphs[start].Text] = [2]int{start, start + 1}
			fallback.ranges[folded] = [2]int{start, end}
		}
	}
	return fallback.ranges[word][0], fallback.ranges[word][1]
}
