package spelling

import (
	"mitthu/server/internal/decoder"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/ngram"
	"mitthu/server/internal/vocabulary"
)

var (
	// contextWeight scales the effect of the neighboring words, relative to a candidate's cost.
	contextWeight float32 = 0.7
	// unigramCorrection is the share of the n-gram model's own word frequency that is removed,
	// because a candidate's cost already includes one.
	unigramCorrection float32 = 0.8

	sentenceBeamWidth             = 4
	sentenceBeamThreshold float32 = 10
)

// sentenceLattice has one position for each token that is not whitespace.
type sentenceLattice struct {
	options []decoder.Option
	// replacements holds the token that each option puts in the sentence.
	replacements []replacement
	length       int
}

type replacement struct {
	tokenIndex int
	token      indic.Token
}

// replaceWords replaces the token of each of words by the candidate that best fits the sentence.
func (model *languageModel) replaceWords(tokens []indic.Token, words []latinWord) {
	candidates := make([][]candidate, len(tokens))
	for _, word := range words {
		candidates[word.tokenIndex] = word.candidates
	}
	lattice := model.buildSentenceLattice(tokens, candidates)
	search := decoder.Decoder{Model: model.wordNgrams, BeamWidth: sentenceBeamWidth, BeamThreshold: sentenceBeamThreshold}
	for _, index := range search.FindPaths(lattice.options, lattice.length, 1)[0].OptionIndexes {
		if index < len(lattice.replacements) {
			tokens[lattice.replacements[index].tokenIndex] = lattice.replacements[index].token
		}
	}
}

// buildSentenceLattice takes the candidates of each token. A token with none stands for itself.
func (model *languageModel) buildSentenceLattice(tokens []indic.Token, candidates [][]candidate) *sentenceLattice {
	lattice := &sentenceLattice{}
	addReplacement := func(tokenIndex int, token indic.Token, cost float32) {
		lattice.options = append(lattice.options, model.makeWordOption(lattice.length, token, cost))
		lattice.replacements = append(lattice.replacements, replacement{tokenIndex, token})
	}
	isTerminated := false
	for index, token := range tokens {
		if token.Kind == indic.Whitespace {
			continue
		}
		if len(candidates[index]) == 0 {
			addReplacement(index, token, 0)
		}
		for _, candidate := range candidates[index] {
			addReplacement(index, indic.Tokenize(model.restoreSpelling(candidate.key))[0], candidate.cost)
		}
		lattice.length++
		isTerminated = token.Kind == indic.FullStop || token.Kind == indic.Punctuation
	}
	// Chat omits the final punctuation, which the n-gram model expects.
	if !isTerminated {
		for _, mark := range []string{"।", "?"} {
			ids := vocabulary.ListIDs(model.vocabulary.EncodeText(mark))
			lattice.options = append(lattice.options, decoder.Option{Start: lattice.length, End: lattice.length + 1, Words: ids})
		}
		lattice.length++
	}
	return lattice
}

func (model *languageModel) makeWordOption(position int, token indic.Token, cost float32) decoder.Option {
	ids := vocabulary.ListIDs(model.vocabulary.EncodeTokens([]indic.Token{token}))
	logProbability, _ := model.wordNgrams.ScoreWords(ngram.State{}, ids)
	return decoder.Option{Start: position, End: position + 1, Words: ids, Score: -cost/contextWeight - unigramCorrection*logProbability}
}
