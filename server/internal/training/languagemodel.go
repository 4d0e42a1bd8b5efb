package training

import (
	"mitthu/server/internal/indic"
	"mitthu/server/internal/ngram"
	"mitthu/server/internal/vocabulary"
)

const (
	languageModelOrder            = 3
	languageModelPruningThreshold = 0.8
)

func trainLanguageModel(data *Corpus, language indic.Language, words *vocabulary.Vocabulary) *ngram.Model {
	estimator := ngram.NewEstimator(languageModelOrder, words.CountIDs())
	isCounted := map[string]bool{}
	for _, file := range data.textFiles[language] {
		for _, text := range file.rows {
			if file.languageWeight == 0 || isCounted[text] {
				continue
			}
			isCounted[text] = true
			for _, sentence := range indic.SplitSentences(indic.Tokenize(text)) {
				morphs := vocabulary.TerminateSentence(words.EncodeTokens(sentence))
				estimator.AddSentence(vocabulary.ListIDs(morphs), file.languageWeight)
			}
		}
	}
	for _, file := range data.frequencyFiles[language] {
		for _, row := range file.rows {
			addListedWords(estimator, words.EncodeText(row.Text), file.languageWeight*float32(row.Count))
		}
	}
	return estimator.Estimate(languageModelPruningThreshold)
}

// addListedWords counts the morph n-grams that start in the first word and end in the last.
// The others belong to the lists of shorter word sequences.
func addListedWords(estimator *ngram.Estimator, morphs []vocabulary.Morph, count float32) {
	ids := vocabulary.ListIDs(morphs)
	for start := 0; start < len(morphs) && morphs[start].WordIndex == 0; start++ {
		for end := len(morphs); end > start && morphs[end-1].WordIndex == morphs[len(morphs)-1].WordIndex; end-- {
			if end-start <= languageModelOrder {
				estimator.AddListedNgram(ids[start:end], count)
			}
		}
	}
}
