package spelling

import (
	"slices"

	"mitthu/server/internal/decoder"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/ngram"
	"mitthu/server/internal/vocabulary"
)

const (
	// contextWeight scales the effect of the neighboring words, relative to a candidate's cost.
	contextWeight = 0.6

	sentenceBeamWidth     = 4
	sentenceBeamThreshold = 10
)

// reading is one interpretation of a token.
type reading struct {
	tokenIndex int
	token      indic.Token
	cost       float32
}

// sentenceLattice has one position for each token that is not whitespace.
type sentenceLattice struct {
	// options[i] stands for readings[i].
	options  []decoder.Option
	readings []reading
	length   int
}

// selectReadings returns, at the index of each token except whitespace, the reading that best
// fits the sentence, with its cost in that context.
// A token with no candidates stands for itself.
func (model *loadedModel) selectReadings(tokens []indic.Token, candidates map[int][]candidate) []reading {
	lattice := model.buildSentenceLattice(tokens, candidates)
	search := decoder.Decoder{Model: model.wordNgrams, BeamWidth: sentenceBeamWidth, BeamThreshold: sentenceBeamThreshold}
	readings, state := make([]reading, len(tokens)+1), model.wordNgrams.StartSentence()
	for _, index := range search.FindPaths(lattice.options, lattice.length, 1)[0].OptionIndexes {
		option, selected := lattice.options[index], lattice.readings[index]
		var logProbability float32
		logProbability, state = model.wordNgrams.ScoreWords(state, option.Words)
		selected.cost = -contextWeight * (option.Score + logProbability)
		readings[selected.tokenIndex] = selected
	}
	return readings[:len(tokens)]
}

func (model *loadedModel) buildSentenceLattice(tokens []indic.Token, candidates map[int][]candidate) *sentenceLattice {
	lattice := &sentenceLattice{}
	addReading := func(tokenIndex int, token indic.Token, cost float32) {
		ids := model.encodeToken(tokens[:tokenIndex], token)
		// The word's frequency is already in cost, so it is taken out of the n-gram model's score.
		logProbability, _ := model.wordNgrams.ScoreWords(ngram.State{}, ids)
		option := decoder.Option{Start: lattice.length, End: lattice.length + 1, Words: ids, Score: -cost/contextWeight - logProbability}
		lattice.options, lattice.readings = append(lattice.options, option), append(lattice.readings, reading{tokenIndex, token, cost})
	}
	isTerminated := false
	for index, token := range tokens {
		if token.Kind == indic.Whitespace {
			continue
		}
		if len(candidates[index]) == 0 {
			addReading(index, token, 0)
		}
		for _, candidate := range candidates[index] {
			addReading(index, indic.Tokenize(candidate.key)[0], candidate.cost)
		}
		lattice.length++
		isTerminated = token.Kind == indic.FullStop || token.Kind == indic.Punctuation
	}
	// Chat omits the final punctuation, which the n-gram model expects.
	if !isTerminated {
		for _, mark := range indic.Tokenize("।?") {
			addReading(len(tokens), mark, 0)
		}
		lattice.length++
	}
	return lattice
}

// encodeToken returns the n-gram model's IDs for token. The two tokens before it decide whether it
// is a Gujarati suffix that was typed after a space.
func (model *loadedModel) encodeToken(precedingTokens []indic.Token, token indic.Token) []vocabulary.ID {
	window := slices.Concat(precedingTokens[max(0, len(precedingTokens)-2):], []indic.Token{token})
	morphs := model.vocabulary.EncodeTokens(window)
	wordIndex := morphs[len(morphs)-1].WordIndex
	return vocabulary.ListIDs(slices.DeleteFunc(morphs, func(morph vocabulary.Morph) bool { return morph.WordIndex < wordIndex }))
}
