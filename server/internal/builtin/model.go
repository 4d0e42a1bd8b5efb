package builtin

import (
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"mitthu/server/internal/cognate"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/modelfile"
	"mitthu/server/internal/ngram"
	"mitthu/server/internal/phrasetable"
	"mitthu/server/internal/vocabulary"
)

// Model holds the trained statistics of both languages. It is stored as one file per language.
type Model map[indic.Language]*Statistics

// Statistics describes one language and the translation from it.
type Statistics struct {
	Vocabulary *vocabulary.Vocabulary
	Ngrams     *ngram.Model
	Phrases    *phrasetable.Table
	Cognates   *cognate.Model
}

func getFileName(language indic.Language) string {
	return "statistics." + string(language) + ".bin"
}

// ReadModel reads the model files in the root of directory.
func ReadModel(directory fs.FS) (Model, error) {
	model, readers := Model{}, map[indic.Language]*modelfile.Reader{}
	for _, language := range indic.Languages {
		file, err := fs.ReadFile(directory, getFileName(language))
		if err == nil {
			readers[language], err = modelfile.NewReader(file)
		}
		if err != nil {
			return nil, fmt.Errorf("read %s: %w", getFileName(language), err)
		}
		model[language] = &Statistics{Vocabulary: vocabulary.Read(readers[language], language)}
	}
	// A phrase table is validated against the other language's vocabulary.
	for _, language := range indic.Languages {
		reader, statistics := readers[language], model[language]
		statistics.Ngrams = ngram.Read(reader)
		statistics.Phrases = phrasetable.Read(reader, model[language.Other()].Vocabulary.CountIDs())
		statistics.Cognates = cognate.Read(reader)
		if err := reader.Finish(); err != nil {
			return nil, fmt.Errorf("read %s: %w", getFileName(language), err)
		}
	}
	return model, nil
}

// Write stores the model files in outputDirectory.
func (model Model) Write(outputDirectory string) error {
	for language, statistics := range model {
		var writer modelfile.Writer
		statistics.Vocabulary.Write(&writer)
		statistics.Ngrams.Write(&writer)
		statistics.Phrases.Write(&writer)
		statistics.Cognates.Write(&writer)
		file, err := writer.Compress()
		if err != nil {
			return err
		}
		if err := os.WriteFile(filepath.Join(outputDirectory, getFileName(language)), file, 0o644); err != nil {
			return err
		}
	}
	return nil
}
