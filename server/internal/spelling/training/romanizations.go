package training

import (
	"cmp"
	"maps"
	"path/filepath"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"mitthu/server/internal/corpus"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/spelling"
	"mitthu/server/internal/vocabulary"
)

const (
	// unseenSpellingCount is the count that each word reserves for romanizations not in the corpus.
	unseenSpellingCount = 1
	// pairCountDiscount mostly affects a pair that occurs once, which may be a typing error
	// unless it is an English word.
	pairCountDiscount = 0.65
	// loanwordFactor scales the weight of a pair in English spelling, which is not phonetic.
	loanwordFactor = 0.25
	// maxWordWeight keeps a few frequent words from deciding how their letters are romanized.
	maxWordWeight = 20
	// chatWordWeight is the total weight of the chat spellings of one word.
	chatWordWeight               = 60
	firstChatSpellingProbability = 0.6
	// silentVowelFactor scales a pair that writes the silent final vowel ("naama" for નામ), which
	// the corpus often does and chat does not.
	silentVowelFactor = 0.15
)

// silentVowelPattern matches a final consonant that is not part of a conjunct.
var silentVowelPattern = regexp.MustCompile(`[^्્][क-हક-હ]$`)

// wordPair is a vocabulary key and one way to type it in lowercase Latin letters.
type wordPair struct {
	native, latin string
}

type romanization struct {
	wordPair
	// probability is that of latin, given native.
	probability float64
	// weight is the pair's count in graphone training.
	weight float64
}

// readRomanizations returns the distinct pairs of the corpus and the chat spellings, sorted.
func readRomanizations(paths Paths, language indic.Language, englishWords *spelling.WordIndex) ([]romanization, error) {
	pairCounts, err := countCorpusPairs(paths.CorpusDirectory, language)
	if err != nil {
		return nil, err
	}
	wordCounts := map[string]int{}
	for pair, count := range pairCounts {
		wordCounts[pair.native] += count
	}
	romanizations := map[wordPair]romanization{}
	addPair := func(pair wordPair, probability, wordWeight float64) {
		previous := romanizations[pair]
		romanizations[pair] = romanization{pair, max(previous.probability, probability), previous.weight + probability*wordWeight}
	}
	for pair, count := range pairCounts {
		wordCount := float64(wordCounts[pair.native] + unseenSpellingCount)
		probability, wordWeight := (float64(count)-pairCountDiscount)/wordCount, min(wordCount, maxWordWeight)
		if englishWords.HasWord(pair.latin) {
			probability, wordWeight = float64(count)/wordCount, loanwordFactor*wordWeight
		}
		if strings.HasSuffix(pair.latin, "a") && silentVowelPattern.MatchString(pair.native) {
			probability *= silentVowelFactor
		}
		addPair(pair, probability, wordWeight)
	}
	chatWords, err := readChatWords(paths, string(language))
	for _, word := range chatWords {
		for rank, latin := range word.spellings {
			// The frequencies of the spellings are taken to follow Zipf's law.
			probability := max(minIrregularProbability, firstChatSpellingProbability/float64(rank+1))
			addPair(wordPair{vocabulary.MakeKey(word.text), latin}, probability, chatWordWeight)
		}
	}
	return slices.SortedFunc(maps.Values(romanizations), func(first, second romanization) int {
		return cmp.Or(cmp.Compare(first.native, second.native), cmp.Compare(first.latin, second.latin))
	}), err
}

func countCorpusPairs(corpusDirectory string, language indic.Language) (map[wordPair]int, error) {
	getPath := func(name string) string {
		return filepath.Join(corpusDirectory, "romanization", name+"."+string(language)+".tsv.gz")
	}
	wordRows, err := corpus.ReadRows(getPath("dakshina-words"), 3)
	if err != nil {
		return nil, err
	}
	sentenceRows, err := corpus.ReadRows(getPath("dakshina-sentences"), 2)
	if err != nil {
		return nil, err
	}
	counts := map[wordPair]int{}
	for _, row := range slices.Concat(wordRows, sentenceRows) {
		count := 1
		if len(row) == 3 {
			if count, err = strconv.Atoi(row[2]); err != nil {
				return nil, err
			}
		}
		for _, pair := range listWordPairs(row[0], row[1], language) {
			counts[pair] += count
		}
	}
	return counts, nil
}

// listWordPairs pairs the tokens of a text and its romanization by index. It returns none if
// their numbers differ.
func listWordPairs(nativeText, latinText string, language indic.Language) []wordPair {
	nativeTokens, latinTokens := indic.Tokenize(nativeText), indic.Tokenize(strings.ToLower(latinText))
	if len(nativeTokens) != len(latinTokens) {
		return nil
	}
	var pairs []wordPair
	for index, token := range nativeTokens {
		if latin := latinTokens[index].Text; token.IsWordOf(language) && hasOnlyPlainLetters(latin) {
			pairs = append(pairs, wordPair{vocabulary.MakeKey(token.Text), latin})
		}
	}
	return pairs
}

func hasOnlyPlainLetters(latin string) bool {
	return !strings.ContainsFunc(latin, func(character rune) bool { return character < 'a' || character > 'z' })
}
