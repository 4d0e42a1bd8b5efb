// Package spelling suggests alternatives for a word, and converts Hindi or Gujarati that is typed
// in Latin letters to native script. Both search one index of the vocabulary for the words with
// the lowest sum of frequency cost and edit cost.
package spelling

import (
	"io/fs"
	"regexp"
	"strings"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/ngram"
	"mitthu/server/internal/vocabulary"
)

// maxWordLength is the number of code points above which a word has no candidates.
const maxWordLength = 32

// LanguageModelProvider supplies the word n-gram model of each language.
type LanguageModelProvider interface {
	GetLanguageModel(language indic.Language) (*vocabulary.Vocabulary, *ngram.Model)
}

// Speller is immutable and safe for concurrent use. Its methods require a valid language.
type Speller struct {
	models      map[indic.Language]*loadedModel
	english     *EnglishModel
	obscenities *regexp.Regexp
}

// loadedModel is all that the speller knows about one language.
type loadedModel struct {
	*Model
	language   indic.Language
	vocabulary *vocabulary.Vocabulary
	wordNgrams *ngram.Model
	confusions []confusion
	// graphoneIDs and irregularWordIDs index Graphones and IrregularWords by their Latin text.
	graphoneIDs, irregularWordIDs map[string][]ngram.WordID
}

// LoadSpeller reads the directory "spelling" of files.
func LoadSpeller(files fs.FS, provider LanguageModelProvider) (*Speller, error) {
	speller := &Speller{models: map[indic.Language]*loadedModel{}}
	var err error
	for _, language := range indic.Languages {
		if speller.models[language], err = loadModel(files, provider, language); err != nil {
			return nil, err
		}
	}
	if speller.english, err = readModelFile(files, EnglishCode, readEnglishModel); err != nil {
		return nil, err
	}
	if speller.obscenities, err = ReadObscenities(files); err != nil {
		return nil, err
	}
	return speller, nil
}

func loadModel(files fs.FS, provider LanguageModelProvider, language indic.Language) (*loadedModel, error) {
	model := &loadedModel{language: language}
	var err error
	if model.Model, err = readModelFile(files, string(language), readModel); err != nil {
		return nil, err
	}
	if model.confusions, err = readConfusions(files, language); err != nil {
		return nil, err
	}
	model.vocabulary, model.wordNgrams = provider.GetLanguageModel(language)
	model.graphoneIDs, model.irregularWordIDs = indexByLatin(model.Graphones), indexByLatin(model.IrregularWords)
	return model, nil
}

func indexByLatin(graphones []Graphone) map[string][]ngram.WordID {
	ids := map[string][]ngram.WordID{}
	for id, graphone := range graphones {
		ids[graphone.Latin] = append(ids[graphone.Latin], ngram.WordID(id))
	}
	return ids
}

// restoreSpelling returns the standard spelling of a vocabulary key, or key if none is known.
func (model *loadedModel) restoreSpelling(key string) string {
	stem, _ := model.vocabulary.SplitSuffix(key)
	if id := model.vocabulary.FindID(stem); id != ngram.Unknown {
		return strings.Replace(key, stem, model.vocabulary.GetSpelling(id), 1)
	}
	return key
}

func isNativeWord(token indic.Token) bool {
	return token.Kind == indic.HindiWord || token.Kind == indic.GujaratiWord
}

func isWord(token indic.Token) bool {
	return isNativeWord(token) || token.Kind == indic.LatinWord || token.Kind == indic.OtherWord
}
