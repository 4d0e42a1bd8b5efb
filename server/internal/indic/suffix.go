package indic

import (
	"iter"
	"strings"
	"unicode/utf8"
)

// The agentive and locative suffix is a letter after a vowel and a sign after a consonant.
const (
	agentiveLetter = "એ"
	agentiveSign   = "ે"
)

// CaseSuffixes lists the Gujarati case suffixes that correspond to Hindi postpositions.
// A suffix precedes the shorter suffixes that it ends with.
var CaseSuffixes = [...]string{"માંથી", "માં", "થી", "ને", "નો", "ની", "નું", "ના", "નાં", agentiveLetter, agentiveSign}

// ListSuffixSplits yields each division of a folded Gujarati word into a stem and a case suffix,
// longest suffix first. The sign ે is yielded as the letter એ. The stem may not be a real word.
func ListSuffixSplits(word string) iter.Seq2[string, string] {
	return func(yield func(stem, suffix string) bool) {
		for _, suffix := range CaseSuffixes {
			stem, hasSuffix := strings.CutSuffix(word, suffix)
			if suffix == agentiveSign {
				suffix = agentiveLetter
			}
			if hasSuffix && stem != "" && !yield(stem, suffix) {
				return
			}
		}
	}
}

// JoinSuffix attaches a Gujarati case suffix to stem. It reverses ListSuffixSplits.
func JoinSuffix(stem, suffix string) string {
	if last, _ := utf8.DecodeLastRuneInString(stem); suffix == agentiveLetter && IsConsonant(last) {
		return stem + agentiveSign
	}
	return stem + suffix
}
