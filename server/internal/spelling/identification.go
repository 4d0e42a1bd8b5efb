package spelling

import "mitthu/server/internal/indic"

var (
	// A word with a candidate below this cost needs no search for a spelling outside the index.
	maxCommonWordCost float32 = 13
	// borrowingCost is the cost of an English word that stays in Latin letters inside a sentence.
	borrowingCost float32 = 14
	// randomLetterCost is the cost of a letter of text in no known language.
	randomLetterCost float32 = 3.3

	// One word's evidence is limited, because every language quotes names and foreign words.
	maxEvidence        float32 = 8
	maxCounterEvidence float32 = 5
	// maxUnknownWordEvidence applies to a word outside the index, which is often a name.
	maxUnknownWordEvidence float32 = 3
	// otherLanguageCost is the cost of the user having selected the wrong source language.
	otherLanguageCost float32 = 6
	minEvidence       float32 = 0
)

// wordAnalysis describes one word in Latin letters.
type wordAnalysis struct {
	// candidates is in order of cost. It is empty if the word is best left in Latin letters.
	candidates []candidate
	// Each evidence is a log-likelihood ratio in favor of the source language: against English or
	// random letters, and against the other one of Hindi and Gujarati.
	evidenceAgainstForeign, evidenceAgainstOther float32
}

// analyzeWord takes a result of normalizeLatin.
func (speller *Speller) analyzeWord(latin string, language indic.Language) *wordAnalysis {
	candidates := speller.models[language].listLatinCandidates(latin)
	if len(candidates) == 0 {
		return &wordAnalysis{evidenceAgainstForeign: -maxCounterEvidence}
	}
	best, englishCost := candidates[0], speller.english.computeCost(latin)
	foreignCost := min(englishCost, unknownWordCost+randomLetterCost*float32(len(latin)))
	analysis := &wordAnalysis{evidenceAgainstForeign: limitEvidence(foreignCost - best.cost)}
	if best.cost < englishCost+borrowingCost {
		analysis.candidates = candidates
	}
	otherCost := infiniteCost
	if others := speller.models[language.Other()].findKnownWords(latin, 1, 0); len(others) > 0 {
		otherCost = others[0].cost
	}
	analysis.evidenceAgainstOther = limitEvidence(otherCost - best.cost)
	if !best.isIndexed {
		analysis.evidenceAgainstForeign = min(analysis.evidenceAgainstForeign, maxUnknownWordEvidence)
	}
	return analysis
}

func (model *languageModel) listLatinCandidates(latin string) []candidate {
	if len(latin) > maxWordLength {
		return nil
	}
	candidates := model.findKnownWords(latin, latinCandidateCount, latinCostMargin)
	if len(candidates) == 0 || candidates[0].cost > maxCommonWordCost {
		if word, isFound := model.spellUnknownWord(latin); isFound {
			word.isIndexed = model.Words.findCost(word.key) < infiniteCost
			candidates = insertCandidate(candidates, word)
		}
	}
	return candidates
}

func limitEvidence(evidence float32) float32 {
	return max(-maxCounterEvidence, min(maxEvidence, evidence))
}

// isSourceLanguage reports whether the Latin words of a sentence score as the source language.
func isSourceLanguage(words []latinWord) bool {
	var againstForeign, againstOther float32
	for _, word := range words {
		againstForeign += word.evidenceAgainstForeign
		againstOther += word.evidenceAgainstOther
	}
	return againstForeign > minEvidence && againstOther > -otherLanguageCost
}
