package main

import (
	"errors"
	"flag"
	"fmt"
	"path/filepath"
	"strings"

	"mitthu/server/data"
	"mitthu/server/internal/builtin"
	"mitthu/server/internal/corpus"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/spelling"
	"mitthu/server/internal/spelling/evaluation"
)

const misspellingCount = 1000

// spellingReport prints the figures of one language.
type spellingReport struct {
	speller  *spelling.Speller
	language indic.Language
}

// runSpelling prints the accuracy of word alternatives and of romanized input.
func runSpelling(arguments []string) error {
	flags := flag.NewFlagSet("spelling", flag.ExitOnError)
	corpusDirectory := flags.String("corpus", "", "corpus `directory` (required)")
	dataDirectory := flags.String("data", "data", "the server's data `directory`")
	split := flags.String("split", "test", "the `part` of the project's evaluation files to score: dev or test")
	seed := flags.Uint64("seed", 1, "seed of the typing error generator")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	if *corpusDirectory == "" {
		return errors.New("flag -corpus is required")
	}
	translator, err := builtin.LoadTranslator()
	if err != nil {
		return err
	}
	speller, err := spelling.LoadSpeller(data.SpellingFiles, translator)
	if err != nil {
		return err
	}
	getCorpusPath := func(name string) string { return filepath.Join(*corpusDirectory, "evaluation", name) }
	getDataPath := func(name string) string { return filepath.Join(*dataDirectory, "evaluation", name) }
	for _, language := range indic.Languages {
		report, extension := spellingReport{speller, language}, "."+string(language)+".tsv"
		if err := errors.Join(
			report.printAlternativeScores(*seed, getCorpusPath("flores200-dev.tsv"), getCorpusPath("in22-conv-dev.tsv")),
			report.printRomanizedScores(getCorpusPath("romanized-dev"+extension)),
			report.printRomanizedScores(getDataPath("chat-"+*split+extension)),
			report.printRefusals(getDataPath("english-"+*split+".txt")),
		); err != nil {
			return err
		}
	}
	return nil
}

func (report spellingReport) printAlternativeScores(seed uint64, paths ...string) error {
	var allLines []string
	for _, path := range paths {
		lines, err := corpus.ReadLines(path)
		if err != nil {
			return err
		}
		allLines = append(allLines, lines...)
	}
	misspellings := evaluation.GenerateMisspellings(strings.Join(allLines, "\n"), report.language, misspellingCount, seed)
	first, listed := evaluation.ScoreAlternatives(report.speller, misspellings, report.language)
	report.printRatio("alternatives", "intended word first", first)
	report.printRatio("alternatives", "intended word among five", listed)
	return nil
}

func (report spellingReport) printRomanizedScores(path string) error {
	rows, err := corpus.ReadRows(path, 2)
	if err != nil {
		return err
	}
	scores, name := evaluation.ScoreRomanized(report.speller, rows, report.language), filepath.Base(path)
	report.printRatio(name, "correct words", scores.CorrectWords)
	report.printRatio(name, "correct rows", scores.CorrectRows)
	report.printRatio(name, "refused", scores.RefusedRows)
	other := report.language.Other()
	report.printRatio(name, "refused as "+string(other), evaluation.ScoreRomanized(report.speller, rows, other).RefusedRows)
	return nil
}

func (report spellingReport) printRefusals(path string) error {
	lines, err := corpus.ReadLines(path)
	if err != nil {
		return err
	}
	report.printRatio(filepath.Base(path), "refused", evaluation.ScoreRefusals(report.speller, lines, report.language))
	return nil
}

func (report spellingReport) printRatio(dataSet, measure string, ratio evaluation.Ratio) {
	fmt.Printf("%s  %-22s%-26s%5.1f%% of %d\n", report.language, dataSet, measure, ratio.GetPercentage(), ratio.CaseCount)
}
