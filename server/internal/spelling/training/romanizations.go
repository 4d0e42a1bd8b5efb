package training

import (
	"cmp"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"strings"

	"mitthu/server/internal/corpus"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/table"
	"mitthu/server/internal/vocabulary"
)

const (
	// unseenSpellingCount is the count that each word reserves for romanizations not in the corpus.
	unseenSpellingCount = 1
	// maxWordWeight keeps a few frequent words from deciding how their letters are romanized.
	maxWordWeight = 20
	// chatWordWeight is the total weight of the chat spellings of one word.
	chatWordWeight = 60
)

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
func readRomanizations(paths Paths, language indic.Language) ([]romanization, error) {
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
		addPair(pair, float64(count)/wordCount, min(wordCount, maxWordWeight))
	}
	err = readChatSpellings(paths, string(language), func(word string, spellings []string) {
		for rank, latin := range spellings {
			// The spellings are listed by frequency, which is taken to follow Zipf's law.
			addPair(wordPair{vocabulary.MakeKey(word), latin}, 0.6/float64(rank+1), chatWordWeight)
		}
	})
	return slices.SortedFunc(maps.Values(romanizations), func(first, second romanization) int {
		return cmp.Or(cmp.Compare(first.native, second.native), cmp.Compare(first.latin, second.latin))
	}), err
}

func readChatSpellings(paths Paths, languageCode string, handleWord func(word string, spellings []string)) error {
	return table.ReadRows(os.DirFS(paths.DataDirectory), "spelling/chat."+languageCode+".tsv", func(row table.Row) error {
		handleWord(row.Get("word"), strings.Fields(row.Get("spellings")))
		return nil
	})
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
