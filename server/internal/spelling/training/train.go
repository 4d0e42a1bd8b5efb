// Package training builds the spelling model files from a corpus. It is deterministic: equal
// inputs give equal files.
package training

import (
	"math"
	"os"
	"path/filepath"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/modelfile"
	"mitthu/server/internal/spelling"
)

// Paths locates the training data.
type Paths struct {
	CorpusDirectory string
	// DataDirectory has the project's own data, and receives the model files.
	DataDirectory string
	// EnglishFile is a JSON array of objects with the fields "word" and "count".
	EnglishFile string
}

// WriteModels trains the Hindi, Gujarati and English models and writes their files.
func WriteModels(paths Paths) error {
	english, err := trainEnglishModel(paths)
	if err != nil {
		return err
	}
	if err := writeModelFile(paths, spelling.EnglishCode, english.Write); err != nil {
		return err
	}
	for _, language := range indic.Languages {
		model, err := trainModel(paths, language, english.Words)
		if err != nil {
			return err
		}
		if err := writeModelFile(paths, string(language), model.Write); err != nil {
			return err
		}
	}
	return nil
}

func trainModel(paths Paths, language indic.Language, englishWords *spelling.WordIndex) (*spelling.Model, error) {
	romanizations, err := readRomanizations(paths, language, englishWords)
	if err != nil {
		return nil, err
	}
	words, err := readWordStatistics(paths, language)
	if err != nil {
		return nil, err
	}
	obscenities, err := spelling.ReadObscenities(os.DirFS(paths.DataDirectory))
	if err != nil {
		return nil, err
	}
	model := trainGraphones(romanizations)
	model.Words = spelling.NewWordIndex(addSuffixCosts(selectWords(words, obscenities)))
	return model, nil
}

func writeModelFile(paths Paths, languageCode string, writeContent func(*modelfile.Writer)) error {
	var writer modelfile.Writer
	writeContent(&writer)
	file, err := writer.Compress()
	if err != nil {
		return err
	}
	return os.WriteFile(filepath.Join(paths.DataDirectory, spelling.GetModelPath(languageCode)), file, 0o644)
}

func computeCost(probability float64) float32 {
	return float32(-math.Log(probability))
}
