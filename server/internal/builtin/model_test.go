package builtin

import (
	"os"
	"path/filepath"
	"testing"
	"testing/fstest"

	"github.com/klauspost/compress/zstd"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/cognate"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/modelfile"
	"mitthu/server/internal/ngram"
	"mitthu/server/internal/phrasetable"
	"mitthu/server/internal/vocabulary"
)

func newSmallModel() Model {
	phrase := []vocabulary.ID{vocabulary.FirstWordID, vocabulary.FirstWordID + 1}
	model := Model{}
	for _, language := range indic.Languages {
		words := vocabulary.New(language, []string{indic.Transliterate("घर", language), indic.Transliterate("पर", language)})
		estimator := ngram.NewEstimator(3, words.CountIDs())
		estimator.AddSentence(phrase, 1)
		model[language] = &Statistics{
			Vocabulary: words,
			Ngrams:     estimator.Estimate(0),
			Phrases:    phrasetable.New([]phrasetable.Pair{{Source: phrase, Target: phrase, Scores: phrasetable.Scores{-1}}}),
			Cognates:   cognate.New([]string{"", "", "", "घઘ", "रર"}, estimator.Estimate(0)),
		}
	}
	return model
}

func TestReadModelReturnsWrittenModel(t *testing.T) {
	expected, directory := newSmallModel(), t.TempDir()
	require.NoError(t, expected.Write(directory))

	actual, err := ReadModel(os.DirFS(directory))

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestReadWeightsReturnsWrittenWeights(t *testing.T) {
	expected, directory := Weights{indic.Hindi: {cognateFeature: -1.5}, indic.Gujarati: {featureCount - 1: 0.25}}, t.TempDir()
	require.NoError(t, expected.Write(directory))

	actual, err := ReadWeights(os.DirFS(directory))

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestReadWeightsRejectsUnknownFeature(t *testing.T) {
	_, err := ReadWeights(fstest.MapFS{weightsFileName: {Data: []byte("feature\thi\tgu\nmisspelled\t1\t1\n")}})
	assert.EqualError(t, err, `weights.tsv:2: unknown feature "misspelled"`)
}

// FuzzReadModel mutates the content of a file before compression, so that the checksum does not
// reject it first. A file must be either rejected or safe to query.
func FuzzReadModel(f *testing.F) {
	encoder, err := zstd.NewWriter(nil, zstd.WithEncoderLevel(zstd.SpeedFastest))
	require.NoError(f, err)
	seed := readSmallModelContent(f)
	f.Add(seed)
	f.Add(seed[:len(seed)/2])
	f.Add([]byte{})
	f.Fuzz(func(t *testing.T, content []byte) {
		file := &fstest.MapFile{Data: encoder.EncodeAll(content, nil)}
		model, err := ReadModel(fstest.MapFS{getFileName(indic.Hindi): file, getFileName(indic.Gujarati): file})
		if err != nil {
			require.ErrorIs(t, err, modelfile.ErrCorrupt)
			return
		}
		statistics := model[indic.Hindi]
		ids := vocabulary.ListIDs(statistics.Vocabulary.EncodeText("घर पर 2 घर।"))
		logProbability, _ := statistics.Ngrams.ScoreWords(statistics.Ngrams.StartSentence(), ids)
		require.LessOrEqual(t, logProbability, float32(0))
		require.LessOrEqual(t, len(statistics.Cognates.ListSpellings("घर", 3)), 3)
		for _, pair := range statistics.Phrases.AppendPairs(nil, ids) {
			for _, id := range pair.Target {
				require.Less(t, int(id), model[indic.Gujarati].Vocabulary.CountIDs())
			}
		}
	})
}

func readSmallModelContent(f *testing.F) []byte {
	directory := f.TempDir()
	require.NoError(f, newSmallModel().Write(directory))
	file, err := os.ReadFile(filepath.Join(directory, getFileName(indic.Hindi)))
	require.NoError(f, err)
	decoder, err := zstd.NewReader(nil)
	require.NoError(f, err)
	defer decoder.Close()
	content, err := decoder.DecodeAll(file, nil)
	require.NoError(f, err)
	return content
}
