package morphology

import (
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"mitthu/server/data"
	"mitthu/server/internal/indic"
)

var loadSharedLexicon = sync.OnceValues(func() (Lexicon, error) { return LoadLexicon(data.GrammarFiles) })

func getLexicon(t *testing.T) Lexicon {
	lexicon, err := loadSharedLexicon()
	require.NoError(t, err)
	return lexicon
}

func TestEachHeadwordHasExactlyOneDefaultSense(t *testing.T) {
	for _, dictionary := range getLexicon(t) {
		for _, headword := range dictionary.Headwords {
			defaults := slices.DeleteFunc(slices.Clone(headword.Senses), func(sense Sense) bool { return !sense.IsDefault })
			assert.Len(t, defaults, 1, "%s (%s)", headword.Lemma, headword.PartOfSpeech)
		}
	}
}

func TestEachLemmaIsInItsOwnScript(t *testing.T) {
	for language, dictionary := range getLexicon(t) {
		for _, headword := range dictionary.Headwords {
			assert.Equal(t, headword.Lemma, indic.Transliterate(headword.Lemma, language))
		}
	}
}

func TestLexiconFilesAreSortedAndNormalized(t *testing.T) {
	paths, err := fs.Glob(data.GrammarFiles, "lexicon/*.tsv")
	require.NoError(t, err)
	for _, path := range paths {
		content, err := fs.ReadFile(data.GrammarFiles, path)
		require.NoError(t, err)
		assert.True(t, slices.IsSorted(slices.Collect(strings.Lines(string(content)))[1:]), "%s is not sorted", path)
		assert.True(t, norm.NFC.IsNormal(content), "%s is not in NFC", path)
	}
}

func TestFindReadingsMergesTheCellsOfOneSpelling(t *testing.T) {
	readings := getLexicon(t)[indic.Hindi].FindReadings("कमरे")
	require.Len(t, readings, 1)
	assert.Equal(t, Singular&Oblique|Plural&Direct, readings[0].FormAgreement)
}

func TestGujaratiPassiveIsDerivedFromTheActiveVerb(t *testing.T) {
	passive := getLexicon(t)[indic.Gujarati].FindHeadword("દોડાવું", Verb)
	require.NotNil(t, passive)
	assert.Equal(t, "दौड़ा जाना", passive.Senses[0].Target.Lemma)
}

func TestInvalidRowIsReportedWithItsLineAndCause(t *testing.T) {
	for row, expected := range map[string]string{
		"घर\tઘર\tnoun\tm\t\t\t":      `noun "ઘર" has no gender tag`,
		"घर\tઘર\tnoun\tm big\tn\t\t": `lemma "घर" has the unknown or contradictory tag "big"`,
		"घर\tઘર\tthing\tm\tn\t\t":    `unknown part_of_speech "thing"`,
		"घर\tઘર\tnoun\tm\tn\tboth\t": `preferred_for is "both"`,
		"चल\tચાલવું\tverb\t\t\t\t":   `verb "चल" does not end in an infinitive`,
		"घर\tઘર":                     "expected 7 cells, found 2",
	} {
		t.Run(expected, func(t *testing.T) {
			directory := t.TempDir()
			require.NoError(t, os.CopyFS(directory, data.GrammarFiles))
			header := "hindi\tgujarati\tpart_of_speech\thindi_tags\tgujarati_tags\tpreferred_for\tcontext\n"
			require.NoError(t, os.WriteFile(filepath.Join(directory, "lexicon", "a.tsv"), []byte(header+row+"\n"), 0o600))

			_, err := LoadLexicon(os.DirFS(directory))

			assert.ErrorContains(t, err, "lexicon/a.tsv:2: "+expected)
		})
	}
}
