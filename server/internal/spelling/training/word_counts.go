package training

import (
	"fmt"
	"os"
	"path/filepath"

	"mitthu/server/internal/corpus"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/morphology"
	"mitthu/server/internal/vocabulary"
)

// Lowest probabilities of the words of the lexicon.
const (
	minLemmaProbability = 2e-6
	minFormProbability  = 3e-8
	// minFormShare is the lowest probability of an inflected form, relative to its lemma's.
	minFormShare = 0.01
)

// reliability says what a word's presence in a source shows.
type reliability int

const (
	// The counts of a noisy source are not occurrences, so it attests a word only once.
	noisy reliability = iota
	ordinary
	// Every word of a standard source is correctly spelled.
	standard
)

// wordSource is a group of files whose words are counted together.
type wordSource struct {
	pattern string
	// share is the source's weight in a word's probability.
	share       float64
	reliability reliability
	readRows    func(path string) ([]corpus.Frequency, error)
}

// listWordSources weights conversational text far above its share of the corpus.
func listWordSources(paths Paths, language indic.Language) []wordSource {
	inCorpus := func(pattern string) string { return filepath.Join(paths.CorpusDirectory, pattern) }
	code := string(language)
	informalList := map[indic.Language]string{indic.Hindi: "opensubtitles.hi", indic.Gujarati: "tesseract-zipf.gu"}[language]
	return []wordSource{
		{filepath.Join(paths.DataDirectory, "everyday/*.tsv"), 0.3, standard, readTextRows},
		{inCorpus("parallel/*.tsv.gz"), 0.15, ordinary, readTextRows},
		{inCorpus("monolingual/*." + code + ".txt.gz"), 0.2, ordinary, readTextRows},
		{inCorpus("romanization/*." + code + ".tsv.gz"), 0.03, noisy, readTextRows},
		{inCorpus("frequency/leipzig." + code + ".tsv.gz"), 0.2, ordinary, corpus.ReadFrequencies},
		{inCorpus("frequency/" + informalList + ".tsv.gz"), 0.115, noisy, corpus.ReadFrequencies},
		{inCorpus("lexicon/wiktionary-*.tsv.gz"), 0.005, standard, readTextRows},
	}
}

func readTextRows(path string) ([]corpus.Frequency, error) {
	lines, err := corpus.ReadLines(path)
	rows := make([]corpus.Frequency, len(lines))
	for index, line := range lines {
		rows[index] = corpus.Frequency{Text: line, Count: 1}
	}
	return rows, err
}

// wordStatistics describes one vocabulary key.
type wordStatistics struct {
	probability      float64
	attestationCount int
	isStandard       bool
}

func readWordStatistics(paths Paths, language indic.Language) (map[string]wordStatistics, error) {
	words := map[string]wordStatistics{}
	for _, source := range listWordSources(paths, language) {
		counts, totalCount, err := countWords(source, language)
		if err != nil {
			return nil, err
		}
		for key, count := range counts {
			word := words[key]
			word.probability += source.share * float64(count) / float64(totalCount)
			if source.reliability == noisy {
				count = 1
			}
			word.attestationCount += count
			word.isStandard = word.isStandard || source.reliability == standard
			words[key] = word
		}
	}
	return words, addListedWords(words, paths, language)
}

func countWords(source wordSource, language indic.Language) (counts map[string]int, totalCount int, err error) {
	filePaths, err := filepath.Glob(source.pattern)
	if err != nil || len(filePaths) == 0 {
		return nil, 0, fmt.Errorf("no file matches %s", source.pattern)
	}
	counts = map[string]int{}
	for _, path := range filePaths {
		rows, err := source.readRows(path)
		if err != nil {
			return nil, 0, err
		}
		for _, row := range rows {
			for _, key := range listKeys(row.Text, language) {
				counts[key] += row.Count
				totalCount += row.Count
			}
		}
	}
	return counts, totalCount, nil
}

func listKeys(text string, language indic.Language) []string {
	keys := indic.ListWords(text, language)
	for index, word := range keys {
		keys[index] = vocabulary.MakeKey(word)
	}
	return keys
}

// addListedWords adds every form of the lexicon, and the words that have chat spellings.
func addListedWords(words map[string]wordStatistics, paths Paths, language indic.Language) error {
	addText := func(text string, minProbability float64) {
		for _, key := range listKeys(text, language) {
			words[key] = wordStatistics{probability: max(words[key].probability, minProbability), isStandard: true}
		}
	}
	lexicon, err := morphology.LoadLexicon(os.DirFS(paths.DataDirectory))
	if err != nil {
		return err
	}
	for _, headword := range lexicon[language].Headwords {
		addText(headword.Lemma, minLemmaProbability)
		lemmaProbability := words[vocabulary.MakeKey(headword.Lemma)].probability
		for _, form := range headword.Paradigm {
			// Inflect replaces a variant spelling by the standard one.
			addText(headword.Paradigm.Inflect(form.Category, form.Agreement), max(minFormProbability, minFormShare*lemmaProbability))
		}
	}
	chatWords, err := readChatWords(paths, string(language))
	for _, word := range chatWords {
		addText(word.text, word.minProbability)
	}
	return err
}
