package training

import (
	"cmp"
	"maps"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/vocabulary"
)

const (
	// minWordCount applies to words outside the pair files.
	minWordCount = 2
	// A Gujarati word is split if its stem is at least this frequent, relative to the word.
	minStemRatio = 0.1
	// A spelling with nukta or chandrabindu gets this many votes per occurrence in Hindi,
	// because writers often omit those marks.
	markedSpellingVotes = 4
	// standardSpellingVotes exceeds any corpus count.
	standardSpellingVotes = 1e7
)

// wordStatistics describes the spelling variants that share a vocabulary key.
type wordStatistics struct {
	count         float64
	spelling      string
	spellingVotes float64
}

func buildVocabulary(data *Corpus, language indic.Language) *vocabulary.Vocabulary {
	statistics := countWords(data, language)
	var words []wordStatistics
	for key, word := range statistics {
		if word.count >= minWordCount && !hasFrequentStem(key, statistics) {
			words = append(words, word)
		}
	}
	slices.SortFunc(words, func(first, second wordStatistics) int {
		return cmp.Or(cmp.Compare(int(second.count), int(first.count)), cmp.Compare(first.spelling, second.spelling))
	})
	spellings := make([]string, len(words))
	for index, word := range words {
		spellings[index] = word.spelling
	}
	return vocabulary.New(language, spellings)
}

// hasFrequentStem reports whether key is a case suffix attached to a word of the vocabulary.
func hasFrequentStem(key string, statistics map[string]wordStatistics) bool {
	for stem := range indic.ListSuffixSplits(key) {
		isFrequent := statistics[stem].count >= max(minWordCount, minStemRatio*statistics[key].count)
		isWord := utf8.RuneCountInString(stem) >= vocabulary.MinStemLength && !slices.Contains(indic.CaseSuffixes[:], stem)
		if isFrequent && isWord && !hasFrequentStem(stem, statistics) {
			return true
		}
	}
	return false
}

// countWords returns the statistics of each vocabulary key.
func countWords(data *Corpus, language indic.Language) map[string]wordStatistics {
	counts, votes := map[string]float64{}, map[string]float64{}
	addText := func(text string, count, voteCount float64) {
		for _, word := range indic.ListWords(text, language) {
			counts[word] += count
			votes[word] += voteCount
		}
	}
	for _, file := range data.textFiles[language] {
		count, voteCount := 1.0, 1.0
		if file.translationWeight > 0 {
			count = minWordCount
		}
		if file.hasStandardSpelling {
			voteCount = standardSpellingVotes
		}
		for _, text := range file.rows {
			addText(text, count, voteCount)
		}
	}
	for _, file := range data.frequencyFiles[language] {
		for _, row := range file.rows {
			count := float64(file.languageWeight) * float64(row.Count)
			addText(row.Text, 1+count, count)
		}
	}

	statistics := map[string]wordStatistics{}
	for _, spelling := range slices.Sorted(maps.Keys(counts)) {
		key := vocabulary.MakeKey(spelling)
		word := statistics[key]
		word.count += counts[spelling]
		cleaned, voteCount := cleanSpelling(spelling), votes[spelling]
		if cleaned != indic.FoldWord(cleaned) {
			voteCount *= markedSpellingVotes
		}
		if voteCount > word.spellingVotes {
			word.spelling, word.spellingVotes = cleaned, voteCount
		}
		statistics[key] = word
	}
	delete(statistics, "")
	return statistics
}

var (
	hindiMarkRemover = strings.NewReplacer("\u093C", "", "\u0901", "\u0902")
	// Current Hindi print omits the nukta of these three letters.
	optionalNuktaRemover = strings.NewReplacer("क\u093C", "क", "ख\u093C", "ख", "ग\u093C", "ग")
)

// cleanSpelling folds word unless a Hindi nukta or chandrabindu is all that folding would change.
func cleanSpelling(word string) string {
	word = norm.NFC.String(word)
	if folded := indic.FoldWord(word); folded != hindiMarkRemover.Replace(word) {
		return folded
	}
	return optionalNuktaRemover.Replace(word)
}
