package training

import (
	"mitthu/server/internal/corpus"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/vocabulary"
)

// Limits on a sentence pair, in morphs.
const (
	maxSentenceLength = 100
	maxLengthRatio    = 2
	lengthRatioSlack  = 3
)

// bitext is the encoded parallel text in one direction.
type bitext struct {
	source, target *side
	sentences      []sentencePair
}

// side describes the morphs of one language.
type side struct {
	language   indic.Language
	vocabulary *vocabulary.Vocabulary
	characters [][]rune // The compared characters of each ID.
	isNegation []bool
}

type sentencePair struct {
	source, target []vocabulary.ID
	links          []link
	rule           *sourceRule
}

// link aligns a source position with a target position.
type link struct {
	source, target int
}

func newSide(language indic.Language, words *vocabulary.Vocabulary, isNegation func(word string) bool) *side {
	result := &side{language: language, vocabulary: words}
	for id := range vocabulary.ID(words.CountIDs()) {
		result.characters = append(result.characters, listComparedCharacters(words.GetSpelling(id)))
		result.isNegation = append(result.isNegation, id >= vocabulary.FirstWordID && isNegation(indic.FoldWord(words.GetSpelling(id))))
	}
	return result
}

func (side *side) encodePair(pair corpus.Pair, rule *sourceRule) []vocabulary.ID {
	morphs := side.vocabulary.EncodeText(pair.GetText(side.language))
	if !rule.isWordList {
		morphs = vocabulary.TerminateSentence(morphs)
	}
	return vocabulary.ListIDs(morphs)
}

// encodeBitext drops repeated pairs within a file, and pairs whose lengths suggest a mismatch.
func encodeBitext(data *Corpus, source, target *side) *bitext {
	text := &bitext{source: source, target: target}
	for _, file := range data.pairFiles {
		isSeen := map[corpus.Pair]bool{}
		for _, pair := range file.rows {
			rule := &file.sourceRule
			sentence := sentencePair{source: source.encodePair(pair, rule), target: target.encodePair(pair, rule), rule: rule}
			shorter, longer := min(len(sentence.source), len(sentence.target)), max(len(sentence.source), len(sentence.target))
			if !isSeen[pair] && shorter > 0 && longer <= min(maxSentenceLength, maxLengthRatio*shorter+lengthRatioSlack) {
				text.sentences = append(text.sentences, sentence)
			}
			isSeen[pair] = true
		}
	}
	return text
}

// reverse returns the bitext of the opposite direction.
func (text *bitext) reverse() *bitext {
	reversed := &bitext{source: text.target, target: text.source}
	for _, sentence := range text.sentences {
		links := make([]link, len(sentence.links))
		for index, original := range sentence.links {
			links[index] = link{source: original.target, target: original.source}
		}
		reversed.sentences = append(reversed.sentences, sentencePair{sentence.target, sentence.source, links, sentence.rule})
	}
	return reversed
}

func (text *bitext) computeSimilarity(source, target vocabulary.ID) float32 {
	return computeSimilarity(text.source.characters[source], text.target.characters[target])
}
