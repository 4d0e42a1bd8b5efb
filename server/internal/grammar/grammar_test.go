package grammar

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/corpus"
	"mitthu/server/internal/indic"
)

const evaluationFile = "../../data/evaluation/everyday-sentences.tsv"

func analyzeText(t testing.TB, text string, from indic.Language) *Analysis {
	return getGrammar(t).Analyze(indic.FoldText(text), from, transliteratingFallback{from.Other()})
}

// applyAgreement corrects output, whose words translate the words of source one to one.
func applyAgreement(t *testing.T, source, output string) string {
	parsed, _ := parseWithRules(t, source, noChange)
	var segments []Segment
	for index, word := range strings.Fields(output) {
		segments = append(segments, Segment{Start: index, End: index + 1, Words: []string{word}})
	}
	(&Analysis{sentence: parsed}).ApplyAgreement(segments)
	var words []string
	for _, segment := range segments {
		words = append(words, segment.Words...)
	}
	return strings.Join(words, " ")
}

func TestApplyAgreementCorrectsTheDecodersInflection(t *testing.T) {
	assert.Equal(t, "મારું પુસ્તક નવું હતું", applyAgreement(t, "मेरी किताब नई थी", "મારી પુસ્તક નવી હતી"))
}

func TestApplyAgreementFollowsTheNounThatTheDecoderChose(t *testing.T) {
	assert.Equal(t, "મારી ચોપડી નવી હતી", applyAgreement(t, "मेरी किताब नई थी", "મારું ચોપડી નવું હતું"))
}

func TestApplyAgreementKeepsModifiersOfAnUnknownNoun(t *testing.T) {
	assert.Equal(t, "મારો ઝપકલુ", applyAgreement(t, "मेरी झपकलु", "મારો ઝપકલુ"))
}

func TestSingleWordIsForcedToItsDefaultSenseInTheMatchingForm(t *testing.T) {
	expected := []Candidate{{End: 1, Words: []string{"પુસ્તકો"}, Kind: NounCandidate, IsPreferred: true, IsForced: true}}
	assert.Equal(t, expected, analyzeText(t, "किताबें", indic.Hindi).Candidates)
}

func TestFinalPunctuationDoesNotChangeTheTranslationOfASingleWord(t *testing.T) {
	pairs, err := corpus.ReadPairs("../../data/evaluation/everyday-words.tsv")
	require.NoError(t, err)
	for _, pair := range pairs {
		for _, from := range indic.Languages {
			word := pair.GetText(from)
			assert.Equal(t, analyzeText(t, word, from).Candidates[0].Words, analyzeText(t, word+".", from).Candidates[0].Words, word)
		}
	}
}

func TestUnknownWordLowersConfidence(t *testing.T) {
	assert.Less(t, analyzeText(t, "मेरी झपकलु नई है", indic.Hindi).Confidence, analyzeText(t, "मेरी किताब नई है", indic.Hindi).Confidence)
}

func TestEveryTenseHasTheSamePolarityOnBothSides(t *testing.T) {
	for from, rules := range getGrammar(t).directions {
		for _, tenses := range rules.tenses {
			for _, tense := range tenses {
				assert.Equal(t, tense.source.negator == "", tense.target.negator == "", "from %s, rank %d", from, tense.rank)
			}
		}
	}
}

func TestIsNegation(t *testing.T) {
	words := []string{"नहीं", "मत", "નથી", "નહોતી", "है", "છે", "ને"}
	actual := slices.DeleteFunc(words, func(word string) bool { return !getGrammar(t).IsNegation(word) })
	assert.Equal(t, []string{"नहीं", "मत", "નથી", "નહોતી"}, actual)
}

func FuzzCandidatesLieInsideTheSentence(f *testing.F) {
	for _, seed := range []string{"", "-", "बिना", "बिना - के", "नहीं", "और और", "यह है", "નથી જ નથી", "તે અને તે ને", "5 का 5 से"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		for _, from := range indic.Languages {
			for _, candidate := range analyzeText(t, text, from).Candidates {
				require.Less(t, candidate.Start, candidate.End)
				require.LessOrEqual(t, candidate.End, len(indic.FoldText(text)))
			}
		}
	})
}

func BenchmarkAnalyze(b *testing.B) {
	pairs, err := corpus.ReadPairs(evaluationFile)
	require.NoError(b, err)
	for _, from := range indic.Languages {
		b.Run(string(from), func(b *testing.B) {
			getGrammar(b)
			for index := 0; b.Loop(); index++ {
				analyzeText(b, pairs[index%len(pairs)].GetText(from), from)
			}
		})
	}
}
