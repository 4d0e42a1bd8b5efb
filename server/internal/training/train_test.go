package training

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/builtin"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/ngram"
	"mitthu/server/internal/vocabulary"
)

func isTestNegation(word string) bool {
	return word == "नहीं" || word == "નથી"
}

func trainSampleModel(t *testing.T) builtin.Model {
	t.Helper()
	data, err := ReadCorpus("testdata/corpus", "testdata/data")
	require.NoError(t, err)
	return TrainModel(data, isTestNegation, func(string) {})
}

func TestTrainingIsDeterministic(t *testing.T) {
	assert.Equal(t, trainSampleModel(t), trainSampleModel(t))
}

func TestTrainingLearnsTranslations(t *testing.T) {
	model := trainSampleModel(t)
	for word, expected := range map[string]string{"किताब": "ચોપડી", "है": "છે", "में": "માં"} {
		pairs := model[indic.Hindi].Phrases.AppendPairs(nil, []vocabulary.ID{model[indic.Hindi].Vocabulary.FindID(word)})
		require.NotEmpty(t, pairs, word)
		assert.Equal(t, expected, model[indic.Gujarati].Vocabulary.GetSpelling(pairs[0].Target[0]))
	}
}

func TestPairSharingASideWithEvaluationSentenceIsDropped(t *testing.T) {
	assert.Equal(t, ngram.Unknown, trainSampleModel(t)[indic.Gujarati].Vocabulary.FindID("છત્રી"))
}

func TestLexiconSpellingOutranksCorpusMajority(t *testing.T) {
	words := trainSampleModel(t)[indic.Hindi].Vocabulary
	assert.Equal(t, "पाँच", words.GetSpelling(words.FindID("पांच")))
}

func TestReadCorpusRejectsDirectoryWithoutPairs(t *testing.T) {
	_, err := ReadCorpus(t.TempDir(), "testdata/data")
	assert.ErrorContains(t, err, "has no pair files")
}
