package builtin

import (
	"strings"

	"mitthu/server/internal/grammar"
	"mitthu/server/internal/indic"
	"mitthu/server/internal/vocabulary"
)

var fullStops = map[indic.Language]string{indic.Hindi: "।", indic.Gujarati: "."}

// renderer joins target words into text. Pass-through tokens keep their source text and spacing.
type renderer struct {
	sentence *sourceSentence
	to       indic.Language
	text     strings.Builder
	// separator is written before the next translated word.
	separator string
}

func renderSegments(sentence *sourceSentence, segments []grammar.Segment, to indic.Language) string {
	renderer := &renderer{sentence: sentence, to: to}
	pending := listPassThroughIndexes(sentence)
	for _, segment := range segments {
		hasPending := func() bool { return len(pending) > 0 && pending[0] < segment.End }
		for _, word := range segment.Words {
			if hasPending() && strings.HasPrefix(word, sentence.foldedWords[pending[0]]) {
				renderer.writePassThrough(pending[0], word[len(sentence.foldedWords[pending[0]]):])
				pending = pending[1:]
			} else {
				renderer.writeWord(word)
			}
		}
		// A pass-through token is never lost, whatever the candidate that covers it.
		for ; hasPending(); pending = pending[1:] {
			renderer.writePassThrough(pending[0], "")
		}
	}
	return sentence.spaces[0] + renderer.text.String() + sentence.spaces[len(sentence.words)]
}

func listPassThroughIndexes(sentence *sourceSentence) []int {
	var indexes []int
	for index := range sentence.words {
		if sentence.isPassThrough(index) {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

func (renderer *renderer) writeWord(word string) {
	if word == "-" {
		renderer.text.WriteString(word)
		renderer.separator = ""
		return
	}
	renderer.text.WriteString(renderer.separator)
	renderer.text.WriteString(word)
	renderer.separator = " "
}

// writePassThrough writes the source word at wordIndex, followed by a case suffix or "".
func (renderer *renderer) writePassThrough(wordIndex int, suffix string) {
	sentence := renderer.sentence
	if renderer.text.Len() > 0 {
		space := sentence.spaces[wordIndex]
		if wordIndex == 0 {
			space = " "
		} else if sentence.words[wordIndex].Kind == indic.FullStop {
			space = ""
		}
		renderer.text.WriteString(space)
	}
	renderer.text.WriteString(renderer.convertToken(wordIndex))
	if suffix != "" && sentence.words[wordIndex].Kind == indic.Address {
		renderer.text.WriteString(" ") // An attached suffix would become part of the link.
	}
	renderer.text.WriteString(suffix)

	renderer.separator = sentence.spaces[wordIndex+1]
	isLast := wordIndex+1 == len(sentence.words)
	if suffix != "" || isLast || vocabulary.IsSuffix(sentence.getFirstID(wordIndex+1)) {
		renderer.separator = " "
	}
}

func (renderer *renderer) convertToken(wordIndex int) string {
	switch token := renderer.sentence.words[wordIndex]; token.Kind {
	case indic.Number, indic.Punctuation:
		return indic.Transliterate(token.Text, renderer.to)
	case indic.FullStop:
		if renderer.sentence.isListPeriod(wordIndex) {
			return token.Text
		}
		return fullStops[renderer.to]
	default:
		return token.Text
	}
}

// renderUntranslated returns a sentence that has nothing to translate, with only its digits
// and danda converted.
func renderUntranslated(tokens []indic.Token, to indic.Language) string {
	var text strings.Builder
	for _, token := range tokens {
		if token.Kind == indic.Number || token.Kind == indic.FullStop {
			token.Text = indic.Transliterate(token.Text, to)
		}
		text.WriteString(token.Text)
	}
	return text.String()
}
