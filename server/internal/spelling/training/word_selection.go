package training

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/spelling"
)

const (
	maxConfirmedWordCost = spelling.UnconfirmedWordCost - 0.5
	// A word is a misspelling if a word with the same phonetic key is this many times as frequent.
	misspellingRatio = 8
	// A typing error is typingErrorRatio times rarer than the intended word.
	typingErrorRatio    = 100
	maxTypingErrorCount = 10
	// unseenFormProbability is the probability that a stem occurs with a suffix in a form that
	// the vocabulary lacks.
	unseenFormProbability = 0.02
	minSuffixCount        = 50
)

// phoneticReplacer removes the distinctions that writers often get wrong: vowel length, anusvara,
// visarga, virama, and ૈ for ે.
var phoneticReplacer = strings.NewReplacer(
	"ी", "ि", "ू", "ु", "ई", "इ", "ऊ", "उ", "ं", "", "ः", "", "्", "",
	"ી", "િ", "ૂ", "ુ", "ઊ", "ઉ", "ં", "", "ઃ", "", "ૈ", "ે", "્", "",
)

// malformedPattern matches a leading mark, a vowel sign or virama that does not follow a
// consonant, a final virama, and a lone consonant.
var malformedPattern = regexp.MustCompile(`^\pM|[^क-हક-હ][ा-्ા-્]|[्્]$|^[क-हક-હ]$`)

// selectWords returns the cost of each word that is neither misspelled nor obscene.
func selectWords(words map[string]wordStatistics, obscenities *regexp.Regexp) map[string]float32 {
	maxProbabilities := map[string]float64{}
	for key, word := range words {
		phoneticKey := phoneticReplacer.Replace(key)
		maxProbabilities[phoneticKey] = max(maxProbabilities[phoneticKey], word.probability)
	}
	costs := map[string]float32{}
	for key, word := range words {
		isMisspelled := malformedPattern.MatchString(key) || maxProbabilities[phoneticReplacer.Replace(key)] >= misspellingRatio*word.probability
		switch {
		case isMisspelled && !word.isStandard || obscenities.MatchString(key):
		case word.isStandard || word.attestationCount > 1:
			costs[key] = min(computeCost(word.probability), maxConfirmedWordCost)
		default:
			costs[key] = spelling.UnconfirmedWordCost
		}
	}
	demoteTypingErrors(costs, words)
	return costs
}

// demoteTypingErrors makes a word unconfirmed if it has one character more or less than a far
// more frequent word.
func demoteTypingErrors(costs map[string]float32, words map[string]wordStatistics) {
	demoteIfRarer := func(key, neighbor string) {
		word := words[key]
		if costs[key] > 0 && !word.isStandard && word.attestationCount <= maxTypingErrorCount && words[neighbor].probability >= typingErrorRatio*word.probability {
			costs[key] = spelling.UnconfirmedWordCost
		}
	}
	for key := range words {
		for start, character := range key {
			shorter := key[:start] + key[start+utf8.RuneLen(character):]
			demoteIfRarer(key, shorter)
			demoteIfRarer(shorter, key)
		}
	}
}

// addSuffixCosts adds to costs each Gujarati suffix that many of its words have, and returns costs.
func addSuffixCosts(costs map[string]float32) map[string]float32 {
	suffixes := listSuffixes()
	counts, totalCount := map[string]int{}, 0
	for word := range costs {
		for _, suffix := range suffixes {
			if stem, hasSuffix := strings.CutSuffix(word, suffix); hasSuffix && costs[stem] > 0 {
				lastCharacter, _ := utf8.DecodeLastRuneInString(stem)
				counts[string(spelling.GetSuffixMarker(lastCharacter))+suffix]++
				totalCount++
			}
		}
	}
	for markedSuffix, count := range counts {
		if count >= minSuffixCount {
			costs[markedSuffix] = computeCost(unseenFormProbability * float64(count) / float64(totalCount))
		}
	}
	return costs
}

// listSuffixes returns the case suffixes, the plural suffixes, and their combinations.
func listSuffixes() []string {
	suffixes := []string{"ો", "ઓ"}
	for _, suffix := range indic.CaseSuffixes {
		suffixes = append(suffixes, suffix, "ો"+suffix, "ઓ"+suffix)
	}
	return suffixes
}
