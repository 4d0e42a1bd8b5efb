// Package cognate respells a name, loanword or cognate in the other language, with an n-gram
// model over graphones: pairs of one source character and the target characters that replace it.
package cognate

import (
	"slices"
	"strings"
	"unicode/utf8"

	"mitthu/server/internal/decoder"
	"mitthu/server/internal/modelfile"
	"mitthu/server/internal/ngram"
)

const (
	maxWordLength = 30 // In code points.
	beamWidth     = 5
	beamThreshold = 5.5
)

// Spelling is a target-language spelling of a source word.
type Spelling struct {
	Text string
	// LogProbability is relative to the best spelling of the same word.
	LogProbability float32
}

// Model is immutable and safe for concurrent use.
type Model struct {
	// graphones[id] is the source character followed by the target characters.
	graphones   []string
	idsBySource map[rune][]ngram.WordID
	ngrams      *ngram.Model
}

// New returns a model in which the word ID i of ngrams stands for graphones[i]. Each graphone is
// a source character followed by its target characters; the reserved IDs have empty strings.
func New(graphones []string, ngrams *ngram.Model) *Model {
	model := &Model{graphones: graphones, idsBySource: map[rune][]ngram.WordID{}, ngrams: ngrams}
	for id, graphone := range graphones {
		if source, size := utf8.DecodeRuneInString(graphone); size > 0 {
			model.idsBySource[source] = append(model.idsBySource[source], ngram.WordID(id))
		}
	}
	return model
}

// ListSpellings returns up to maxCount distinct spellings of word, best first. It returns none
// if word is too long to be a word or has a character that the model lacks.
func (model *Model) ListSpellings(word string, maxCount int) []Spelling {
	characters := []rune(word)
	if len(characters) > maxWordLength {
		return nil
	}
	options := model.listOptions(characters)
	search := decoder.Decoder{Model: model.ngrams, BeamWidth: beamWidth, BeamThreshold: beamThreshold}
	paths := search.FindPaths(options, len(characters), maxCount)
	spellings := make([]Spelling, 0, len(paths))
	for _, path := range paths {
		var text strings.Builder
		text.Grow(2 * len(word))
		for position, index := range path.OptionIndexes {
			text.WriteString(model.graphones[options[index].Words[0]][utf8.RuneLen(characters[position]):])
		}
		isDuplicate := slices.ContainsFunc(spellings, func(spelling Spelling) bool { return spelling.Text == text.String() })
		if text.Len() > 0 && !isDuplicate {
			spellings = append(spellings, Spelling{text.String(), path.Score - paths[0].Score})
		}
	}
	return spellings
}

func (model *Model) listOptions(characters []rune) []decoder.Option {
	const typicalGraphoneCount = 16 // Per character.
	options := make([]decoder.Option, 0, typicalGraphoneCount*len(characters))
	for position, character := range characters {
		ids := model.idsBySource[character]
		for index := range ids {
			options = append(options, decoder.Option{Start: position, End: position + 1, Words: ids[index : index+1]})
		}
	}
	return options
}

// Write appends the model to writer.
func (model *Model) Write(writer *modelfile.Writer) {
	writer.WriteStrings(model.graphones)
	model.ngrams.Write(writer)
}

// Read returns the model that Write stored. It is valid only if reader has no failure.
func Read(reader *modelfile.Reader) *Model {
	return New(reader.ReadStrings(), ngram.Read(reader))
}
