package spelling

import (
	"errors"
	"slices"
	"strings"
	"unicode"

	"mitthu/server/internal/indic"
)

// ErrUnsupportedLanguage reports text that has words, but none in Hindi or Gujarati.
var ErrUnsupportedLanguage = errors.New("text is not in the source language")

// numberSuffixes stay in Latin letters after a number.
var numberSuffixes = strings.Fields("am pm st nd rd th k g gm kg mg l ml m cm mm km ft kb mb gb x")

// latinWord is a token that may be romanized Hindi or Gujarati.
type latinWord struct {
	*wordAnalysis
	tokenIndex    int
	isCapitalized bool
}

// conversion is the state of one ConvertRomanized call.
type conversion struct {
	speller  *Speller
	model    *loadedModel
	analyses map[string]*wordAnalysis
	// isMixed is true if the text also has native script.
	isMixed bool
}

// ConvertRomanized converts to native script the Latin words of each sentence in which they are
// at least half of the words and score as language. The rest of text is unchanged. It returns
// ErrUnsupportedLanguage if text has words and the result has none in Hindi or Gujarati script.
func (speller *Speller) ConvertRomanized(text string, language indic.Language) (string, error) {
	counts := indic.CountLetters(text)
	if counts.Latin+counts.Other == 0 {
		return text, nil
	}
	conversion := conversion{speller, speller.models[language], map[string]*wordAnalysis{}, counts.Hindi+counts.Gujarati > 0}
	var output strings.Builder
	var hasWord, hasNativeWord bool
	for _, sentence := range indic.SplitSentences(indic.Tokenize(text)) {
		for _, token := range conversion.convertSentence(sentence) {
			output.WriteString(token.Text)
			hasWord = hasWord || isWord(token)
			hasNativeWord = hasNativeWord || isNativeWord(token)
		}
	}
	if hasWord && !hasNativeWord {
		return "", ErrUnsupportedLanguage
	}
	return output.String(), nil
}

func (conversion *conversion) convertSentence(tokens []indic.Token) []indic.Token {
	if !isMostlyLatin(tokens) {
		return tokens
	}
	tokens = conversion.model.joinDigitSpellings(tokens)
	words, candidates := conversion.analyzeWords(tokens), map[int][]candidate{}
	for _, word := range words {
		if word.isConvertible() {
			candidates[word.tokenIndex] = word.candidates
		}
	}
	readings := conversion.model.selectReadings(tokens, candidates)
	otherModel := conversion.speller.models[conversion.model.language.Other()]
	if !isForeign(words, readings, conversion.isMixed) && !otherModel.isLikelierLanguage(words) {
		for index := range candidates {
			tokens[index] = readings[index].token
			tokens[index].Text = conversion.model.restoreSpelling(tokens[index].Text)
		}
	}
	return tokens
}

func isMostlyLatin(tokens []indic.Token) bool {
	var wordCount, latinCount int
	for _, token := range tokens {
		if isWord(token) {
			wordCount++
		}
		if token.Kind == indic.LatinWord {
			latinCount++
		}
	}
	return latinCount > 0 && 2*latinCount >= wordCount
}

// joinDigitSpellings makes one token of each chat spelling that starts with a digit: "6e" for છે.
func (model *loadedModel) joinDigitSpellings(tokens []indic.Token) []indic.Token {
	joined := make([]indic.Token, 0, len(tokens))
	for index, token := range tokens {
		if index > 0 && tokens[index-1].Kind == indic.Number && token.Kind == indic.LatinWord {
			if text := tokens[index-1].Text + token.Text; model.irregularWordIDs[strings.ToLower(text)] != nil {
				joined, token.Text = joined[:len(joined)-1], text
			}
		}
		joined = append(joined, token)
	}
	return joined
}

// analyzeWords returns the Latin words of a sentence, without acronyms, brand names and units.
func (conversion *conversion) analyzeWords(tokens []indic.Token) []latinWord {
	hasLowercase := slices.ContainsFunc(tokens, func(token indic.Token) bool {
		return isWord(token) && strings.ContainsFunc(token.Text, isNonUppercaseLetter)
	})
	var words []latinWord
	for index, token := range tokens {
		if token.Kind != indic.LatinWord || isNumberSuffix(tokens, index) || hasLowercase && hasInnerUppercase(token.Text) {
			continue
		}
		latin := normalizeLatin(token.Text)
		if conversion.analyses[latin] == nil {
			conversion.analyses[latin] = conversion.speller.analyzeWord(latin, conversion.model.language)
		}
		words = append(words, latinWord{conversion.analyses[latin], index, strings.ContainsFunc(token.Text, unicode.IsUpper) && !hasInnerUppercase(token.Text)})
	}
	return words
}

func isNonUppercaseLetter(character rune) bool {
	return unicode.IsLetter(character) && !unicode.IsUpper(character)
}

func hasInnerUppercase(word string) bool {
	return strings.LastIndexFunc(word, unicode.IsUpper) > 0
}

func isNumberSuffix(tokens []indic.Token, index int) bool {
	previous := index - 1
	if previous > 0 && tokens[previous].Kind == indic.Whitespace && len(tokens[index].Text) > 1 {
		previous--
	}
	return previous >= 0 && tokens[previous].Kind == indic.Number && slices.Contains(numberSuffixes, strings.ToLower(tokens[index].Text))
}
