package training

import (
	"sync"

	"mitthu/server/internal/builtin"
	"mitthu/server/internal/indic"
)

// StageCount is the number of times that TrainModel calls reportStage.
const StageCount = 4

// TrainModel builds the model. isNegation takes a folded word of either language, and reportStage
// receives the name of each stage as it starts.
func TrainModel(data *Corpus, isNegation func(word string) bool, reportStage func(name string)) builtin.Model {
	model := builtin.Model{indic.Hindi: {}, indic.Gujarati: {}}
	reportStage("Building vocabularies")
	runPerLanguage(func(language indic.Language) {
		model[language].Vocabulary = buildVocabulary(data, language)
	})

	reportStage("Estimating language models")
	runPerLanguage(func(language indic.Language) {
		model[language].Ngrams = trainLanguageModel(data, language, model[language].Vocabulary)
	})

	reportStage("Aligning words")
	text := encodeBitext(data,
		newSide(indic.Hindi, model[indic.Hindi].Vocabulary, isNegation),
		newSide(indic.Gujarati, model[indic.Gujarati].Vocabulary, isNegation))
	alignWords(text)
	texts := map[indic.Language]*bitext{indic.Hindi: text, indic.Gujarati: text.reverse()}

	reportStage("Extracting phrases and cognates")
	runPerLanguage(func(language indic.Language) {
		model[language].Phrases = trainPhraseTable(texts[language])
		model[language].Cognates = trainCognateModel(texts[language])
	})
	return model
}

// runPerLanguage calls task for both languages concurrently, and waits.
func runPerLanguage(task func(indic.Language)) {
	var group sync.WaitGroup
	for _, language := range indic.Languages {
		group.Go(func() { task(language) })
	}
	group.Wait()
}
