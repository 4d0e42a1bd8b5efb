package indic

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

// TokenKind classifies a token. Every kind except the source language's words passes through
// translation.
type TokenKind uint8

// The token kinds.
const (
	Whitespace   TokenKind = iota // Spaces, line breaks, and invisible characters outside words.
	HindiWord                     // Devanagari letters.
	GujaratiWord                  // Gujarati letters.
	LatinWord                     // Latin letters, with inner digits and apostrophes.
	OtherWord                     // Letters of any other script.
	Number                        // Digits of any script, with inner separators.
	Address                       // A URL, domain name, e-mail address or @handle.
	FullStop                      // A danda, period or vertical bar that ends a sentence.
	Punctuation                   // Any other punctuation mark, or a run of one mark.
	Symbol                        // Emoji sequences, currency signs and everything else.
)

// Token is a substring of the tokenized text.
type Token struct {
	Kind TokenKind
	Text string
}

// IsWordOf reports whether the token is a word in the script of language.
func (token Token) IsWordOf(language Language) bool {
	return token.Kind == HindiWord && language == Hindi || token.Kind == GujaratiWord && language == Gujarati
}

// urlTail matches up to the next whitespace, without trailing punctuation.
const urlTail = `[^\s\pZ<>"।]*[^\s\pZ<>"।.,;:!?'’”)\]|]`

var addressPattern = regexp.MustCompile(
	`(?i:https?://|www\.)` + urlTail +
		`|[\w.+%-]*@\w[\w-]*(?:\.\w[\w-]*)*` +
		`|(?:\w[\w-]*\.)+(?:com|org|net|edu|gov|info|app|dev|in|io|co|ly|be|gl)\b(?:/` + urlTail + `)?`)

// Tokenize splits text into tokens whose texts concatenate to text, in linear time.
func Tokenize(text string) []Token {
	tokens := make([]Token, 0, 2*strings.Count(text, " ")+4)
	position := 0
	for _, span := range findAddresses(text) {
		tokens = appendTokens(tokens, text[position:span[0]])
		tokens = append(tokens, Token{Address, text[span[0]:span[1]]})
		position = span[1]
	}
	tokens = appendTokens(tokens, text[position:])
	markFullStops(tokens)
	return tokens
}

// findAddresses skips the regular expression for the usual text with no ASCII letter.
func findAddresses(text string) [][]int {
	isASCIILetter := func(character rune) bool { return character <= unicode.MaxASCII && unicode.IsLetter(character) }
	if !strings.ContainsFunc(text, isASCIILetter) {
		return nil
	}
	return addressPattern.FindAllStringIndex(text, -1)
}

func appendTokens(tokens []Token, text string) []Token {
	for text != "" {
		token := readToken(text)
		tokens = append(tokens, token)
		text = text[len(token.Text):]
	}
	return tokens
}

// readToken returns the token at the start of text, which must not be empty.
func readToken(text string) Token {
	previous, end := utf8.DecodeRuneInString(text)
	kind := classifyCharacter(previous)
	for end < len(text) {
		character, size := utf8.DecodeRuneInString(text[end:])
		if !continuesToken(kind, previous, character, text[end+size:]) {
			break
		}
		previous = character
		end += size
	}
	return Token{kind, text[:end]}
}

func classifyCharacter(character rune) TokenKind {
	switch language, _ := DetectLetter(character); {
	case language == Hindi:
		return HindiWord
	case language == Gujarati:
		return GujaratiWord
	case unicode.IsSpace(character) || isInvisible(character):
		return Whitespace
	case unicode.Is(unicode.Latin, character):
		return LatinWord
	case unicode.IsLetter(character):
		return OtherWord
	case unicode.IsDigit(character):
		return Number
	case unicode.IsPunct(character) || character == '|':
		return Punctuation
	}
	return Symbol
}

// continuesToken reports whether character, which stands between previous and remainder,
// extends a token of the given kind.
func continuesToken(kind TokenKind, previous, character rune, remainder string) bool {
	characterKind := classifyCharacter(character)
	isInnerSeparator := func(separators string) bool {
		next, _ := utf8.DecodeRuneInString(remainder)
		return strings.ContainsRune(separators, character) && classifyCharacter(next) == kind
	}
	isModifier := characterKind == Symbol && unicode.In(character, unicode.M, unicode.Sk)
	switch kind {
	case HindiWord, GujaratiWord:
		return characterKind == kind || isInvisible(character)
	case LatinWord, OtherWord:
		return characterKind == kind || '0' <= character && character <= '9' || isModifier || isInnerSeparator("'’")
	case Number:
		return characterKind == kind || isModifier || isInnerSeparator(".,:/")
	case Punctuation:
		return character == previous || isModifier
	case Symbol:
		return characterKind == kind || isInvisible(character)
	default:
		return characterKind == kind
	}
}

// ListWords returns the words of text that are in the script of language.
func ListWords(text string, language Language) []string {
	var words []string
	for _, token := range Tokenize(text) {
		if token.IsWordOf(language) {
			words = append(words, token.Text)
		}
	}
	return words
}
