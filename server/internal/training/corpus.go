package training

import (
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"mitthu/server/internal/corpus"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/table"
	"mitthu/server/internal/vocabulary"
)

// EverydayEvaluationFile is the path of the everyday evaluation sentences in the data directory.
const EverydayEvaluationFile = "evaluation/everyday-sentences.tsv"

// Corpus holds all training data.
type Corpus struct {
	pairFiles []sourceFile[corpus.Pair]
	// textFiles holds the monolingual files and each side of pairFiles.
	textFiles      map[indic.Language][]sourceFile[string]
	frequencyFiles map[indic.Language][]sourceFile[corpus.Frequency]
}

type sourceFile[Row any] struct {
	sourceRule
	rows []Row
}

// ReadCorpus reads the public corpus and the project's own data. It drops each pair that shares a
// side with an everyday evaluation sentence.
func ReadCorpus(corpusDirectory, dataDirectory string) (*Corpus, error) {
	pairFiles, err := readPairFiles(corpusDirectory, dataDirectory)
	if err != nil {
		return nil, err
	}
	heldOutPairs, err := corpus.ReadPairs(filepath.Join(dataDirectory, EverydayEvaluationFile))
	if err != nil {
		return nil, err
	}
	removeHeldOutPairs(pairFiles, heldOutPairs)

	result := &Corpus{
		pairFiles:      pairFiles,
		textFiles:      map[indic.Language][]sourceFile[string]{},
		frequencyFiles: map[indic.Language][]sourceFile[corpus.Frequency]{},
	}
	for _, language := range indic.Languages {
		infix := "." + string(language) + "."
		if result.textFiles[language], err = readFiles(corpusDirectory, monolingualRules, infix, corpus.ReadLines); err != nil {
			return nil, err
		}
		if result.frequencyFiles[language], err = readFiles(corpusDirectory, frequencyRules, infix, corpus.ReadFrequencies); err != nil {
			return nil, err
		}
		for _, file := range pairFiles {
			side := sourceFile[string]{sourceRule: file.sourceRule}
			for _, pair := range file.rows {
				side.rows = append(side.rows, pair.GetText(language))
			}
			result.textFiles[language] = append(result.textFiles[language], side)
		}
	}
	return result, nil
}

func readPairFiles(corpusDirectory, dataDirectory string) ([]sourceFile[corpus.Pair], error) {
	publicFiles, err := readFiles(corpusDirectory, pairRules, "", corpus.ReadPairs)
	if err != nil {
		return nil, err
	}
	if len(publicFiles) == 0 {
		return nil, fmt.Errorf("corpus directory %q has no pair files", corpusDirectory)
	}
	everydayFiles, err := readFiles(dataDirectory, []sourceRule{everydayRule}, "", corpus.ReadPairs)
	if err != nil {
		return nil, err
	}
	lexiconFiles, err := readFiles(dataDirectory, []sourceRule{lexiconRule}, "", readLemmaPairs)
	return slices.Concat(publicFiles, everydayFiles, lexiconFiles), err
}

// readFiles reads each file of directory that matches a rule and has infix in its name.
func readFiles[Row any](directory string, rules []sourceRule, infix string, readRows func(path string) ([]Row, error)) ([]sourceFile[Row], error) {
	var files []sourceFile[Row]
	isRead := map[string]bool{}
	for _, rule := range rules {
		paths, err := filepath.Glob(filepath.Join(directory, rule.pattern))
		if err != nil {
			return nil, err
		}
		for _, path := range paths {
			if isRead[path] || !strings.Contains(filepath.Base(path), infix) {
				continue
			}
			isRead[path] = true
			rows, err := readRows(path)
			if err != nil {
				return nil, err
			}
			files = append(files, sourceFile[Row]{rule, rows})
		}
	}
	return files, nil
}

func readLemmaPairs(path string) ([]corpus.Pair, error) {
	var pairs []corpus.Pair
	err := table.ReadRows(os.DirFS(filepath.Dir(path)), filepath.Base(path), func(row table.Row) error {
		pairs = append(pairs, corpus.Pair{Hindi: row.Get("hindi"), Gujarati: row.Get("gujarati")})
		return nil
	})
	return pairs, err
}

func removeHeldOutPairs(files []sourceFile[corpus.Pair], heldOutPairs []corpus.Pair) {
	isHeldOut := map[string]bool{}
	for _, pair := range heldOutPairs {
		isHeldOut[makeSentenceKey(pair.Hindi)] = true
		isHeldOut[makeSentenceKey(pair.Gujarati)] = true
	}
	for index := range files {
		files[index].rows = slices.DeleteFunc(files[index].rows, func(pair corpus.Pair) bool {
			return isHeldOut[makeSentenceKey(pair.Hindi)] || isHeldOut[makeSentenceKey(pair.Gujarati)]
		})
	}
}

// makeSentenceKey ignores spacing, punctuation and spelling variants.
func makeSentenceKey(text string) string {
	return vocabulary.MakeKey(strings.Map(func(character rune) rune {
		if _, isLetter := indic.DetectLetter(character); !isLetter {
			return -1
		}
		return character
	}, text))
}
