package spelling

import "mitthu/server/internal/indic"

const (
	// borrowingCost is the cost of an English word that stays in Latin letters inside a sentence.
	borrowingCost = 11
	// randomLetterCost is the cost of a letter of text in no known language.
	randomLetterCost = 3.3

	// Every language quotes the names and rare words of others, but seldom their function words.
	// So a word's evidence is at most evidenceLimitBase minus its cost, or minEvidenceLimit.
	evidenceLimitBase = 15
	minEvidenceLimit  = 3
	// maxNameEvidence applies to a capitalized word inside a sentence.
	maxNameEvidence = 1

	// The total evidence that a sentence needs against each other explanation.
	minEvidenceAgainstForeign = 0.5
	minEvidenceAgainstOther   = -5
	// A user who types native script is likelier to mean a Latin word as such.
	minEvidenceInMixedText = 5
	// comparedWordCount is the number of final words, which include the verb, that tell Hindi
	// from Gujarati.
	comparedWordCount = 6
)

// wordAnalysis describes one word in Latin letters.
type wordAnalysis struct {
	latin string
	// candidates holds the readings in the source language, in order of cost.
	candidates []candidate
	// The word's cost in the source language, and as English or random letters.
	sourceCost, foreignCost float32
}

// analyzeWord takes a result of normalizeLatin.
func (speller *Speller) analyzeWord(latin string, language indic.Language) *wordAnalysis {
	analysis := &wordAnalysis{
		latin:       latin,
		candidates:  speller.models[language].listLatinCandidates(latin),
		foreignCost: min(speller.english.computeCost(latin), unknownWordCost+randomLetterCost*float32(len(latin))),
	}
	analysis.sourceCost = getMinCost(analysis.candidates)
	return analysis
}

func (analysis *wordAnalysis) isConfirmed() bool {
	return len(analysis.candidates) > 0 && analysis.candidates[0].isConfirmed
}

// isConvertible reports whether the word's best reading is likelier than leaving it unchanged.
func (analysis *wordAnalysis) isConvertible() bool {
	return analysis.sourceCost < analysis.foreignCost+borrowingCost
}

// isForeign reports whether the Latin words of a sentence score as English or another foreign
// language. It takes the sentence's result of selectReadings.
func isForeign(words []latinWord, readings []reading, isMixedText bool) bool {
	var totalEvidence float32
	unknownCount := 0
	for index, word := range words {
		costInContext := word.sourceCost
		if word.isConvertible() {
			costInContext = readings[word.tokenIndex].cost
		}
		evidence := computeEvidence(costInContext, word.foreignCost)
		if index > 0 && word.isCapitalized {
			evidence = max(-maxNameEvidence, min(maxNameEvidence, evidence))
		}
		totalEvidence += evidence
		if word.isConvertible() && !word.isConfirmed() {
			unknownCount++
		}
	}
	var minEvidence float32 = minEvidenceAgainstForeign
	if isMixedText {
		minEvidence = minEvidenceInMixedText
	}
	// Any language with simple syllables can be spelled in native script, but not with known words.
	hasKnownWords := unknownCount <= max(1, len(words)/2)
	return !hasKnownWords || totalEvidence <= minEvidence
}

// isLikelierLanguage reports whether a sentence's Latin words, which were analyzed as the other
// one of Hindi and Gujarati, score clearly better as the model's language.
func (model *loadedModel) isLikelierLanguage(words []latinWord) bool {
	var totalEvidence float32
	for _, word := range words[max(0, len(words)-comparedWordCount):] {
		cost := getMinCost(model.findKnownWords(word.latin, 1))
		if !word.isConfirmed() {
			cost = min(cost, word.sourceCost) // An unknown word could belong to either language.
		}
		totalEvidence += computeEvidence(word.sourceCost, cost)
	}
	return totalEvidence <= minEvidenceAgainstOther
}

// computeEvidence returns one word's limited log-likelihood ratio in favor of the source language.
func computeEvidence(sourceCost, alternativeCost float32) float32 {
	if sourceCost == alternativeCost {
		return 0 // Both may be infinite.
	}
	limit := max(minEvidenceLimit, evidenceLimitBase-min(sourceCost, alternativeCost))
	return max(-limit, min(limit, alternativeCost-sourceCost))
}
