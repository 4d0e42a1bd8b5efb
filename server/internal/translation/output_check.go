package translation

import (
	"errors"
	"slices"
	"strings"

	"mitthu/server/internal/glossary"
	"mitthu/server/internal/indic"
)

var (
	errWrongScript     = errors.New("output is empty or not in the target script")
	errChangedLiterals = errors.New("output has different numbers or addresses from the input")
)

// sourceText is a translator's input, against which its output is checked.
type sourceText struct {
	text     string
	tokens   []indic.Token
	language indic.Language
	terms    *glossary.Index
}

func newSourceText(text string, language indic.Language, terms *glossary.Index) sourceText {
	return sourceText{text: text, tokens: indic.Tokenize(text), language: language, terms: terms}
}

// needsTranslation is false if every token passes through.
func (s sourceText) needsTranslation() bool {
	return slices.ContainsFunc(s.tokens, s.isTranslatable)
}

// isTranslatable excludes a lone nukta, and letters such as ऴ that the target script lacks.
func (s sourceText) isTranslatable(token indic.Token) bool {
	changesScript := func(word string) bool { return indic.Transliterate(word, s.language.Other()) != word }
	return token.IsWordOf(s.language) && changesScript(token.Text) && changesScript(indic.FoldWord(token.Text))
}

// checkScript requires each output word to be in the target script, or to come from the input
// or the glossary.
func (s sourceText) checkScript(output []indic.Token) error {
	var passThroughWords map[string]bool
	if slices.ContainsFunc(output, isForeignWord) {
		passThroughWords = s.collectPassThroughWords()
	}
	hasTargetWord := false
	for _, token := range output {
		if s.isTranslatable(token) || isForeignWord(token) && !passThroughWords[foldCase(token.Text)] {
			return errWrongScript
		}
		hasTargetWord = hasTargetWord || token.IsWordOf(s.language.Other())
	}
	// A glossary entry can replace the whole input with a term in another script.
	if !hasTargetWord && s.needsTranslation() && !s.containsTargetTerm(output) {
		return errWrongScript
	}
	return nil
}

func (s sourceText) collectPassThroughWords() map[string]bool {
	words := map[string]bool{}
	// A translator may drop an invisible character, such as a soft hyphen, and so join two tokens.
	foldedTokens := indic.Tokenize(indic.FoldWord(s.text))
	for _, token := range slices.Concat(s.tokens, foldedTokens, s.listTargetTermTokens()) {
		if isForeignWord(token) {
			words[foldCase(token.Text)] = true
		}
	}
	return words
}

func (s sourceText) containsTargetTerm(output []indic.Token) bool {
	return slices.ContainsFunc(s.listTargetTermTokens(), func(token indic.Token) bool {
		return token.Kind != indic.Whitespace && slices.Contains(output, token)
	})
}

func (s sourceText) listTargetTermTokens() []indic.Token {
	var tokens []indic.Token
	for _, entry := range s.terms.FindEntries(s.text, s.language) {
		tokens = append(tokens, indic.Tokenize(entry.TargetTerm)...)
	}
	return tokens
}

// checkLiterals requires the output to have the input's numbers and addresses, in any order.
func (s sourceText) checkLiterals(output []indic.Token) error {
	if !slices.Equal(listLiterals(s.tokens), listLiterals(output)) {
		return errChangedLiterals
	}
	return nil
}

// listLiterals returns the numbers and addresses in tokens, sorted and with ASCII digits.
func listLiterals(tokens []indic.Token) []string {
	var literals []string
	for _, token := range tokens {
		if token.Kind == indic.Number || token.Kind == indic.Address {
			literals = append(literals, indic.ConvertDigitsToASCII(token.Text))
		}
	}
	slices.Sort(literals)
	return literals
}

func isForeignWord(token indic.Token) bool {
	return token.Kind == indic.LatinWord || token.Kind == indic.OtherWord
}

func foldCase(word string) string {
	return strings.ToLower(indic.FoldWord(word))
}
