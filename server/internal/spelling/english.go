package spelling

import (
	"strings"

	"mitthu/server/internal/modelfile"
	"mitthu/server/internal/ngram"
)

const (
	// EnglishCode is the language code of the English model file.
	EnglishCode = "en"
	// LetterIDCount is the vocabulary size of EnglishModel.LetterNgrams.
	LetterIDCount = int(ngram.FirstFreeID + 'z' - 'a' + 1)

	unknownEnglishWordCost = 4
)

// EnglishModel holds the trained statistics by which English is told from romanized text.
type EnglishModel struct {
	Words *WordIndex
	// LetterNgrams scores the words that Words lacks, in the IDs of EncodeLetters.
	LetterNgrams *ngram.Model
}

// EncodeLetters returns an ID for each character of word: ngram.Unknown unless it is from a to z.
func EncodeLetters(word string) []ngram.WordID {
	ids := make([]ngram.WordID, 0, len(word)+1)
	for _, character := range word {
		id := ngram.Unknown
		if 'a' <= character && character <= 'z' {
			id = ngram.FirstFreeID + ngram.WordID(character-'a')
		}
		ids = append(ids, id)
	}
	return ids
}

// computeCost returns the cost of a lowercase word. The parts of a contraction count as words.
func (model *EnglishModel) computeCost(word string) float32 {
	var total float32
	for part := range strings.SplitSeq(word, "'") {
		cost := model.Words.findCost(part)
		if cost == infiniteCost {
			logProbability, _ := model.LetterNgrams.ScoreWords(model.LetterNgrams.StartSentence(), append(EncodeLetters(part), ngram.SentenceEnd))
			cost = unknownEnglishWordCost - logProbability
		}
		total += cost
	}
	return total
}

// Write appends the model to writer.
func (model *EnglishModel) Write(writer *modelfile.Writer) {
	model.Words.write(writer)
	model.LetterNgrams.Write(writer)
}

func readEnglishModel(reader *modelfile.Reader) *EnglishModel {
	return &EnglishModel{Words: readWordIndex(reader), LetterNgrams: ngram.Read(reader)}
}
