// Package indic detects, normalizes, tokenizes and transliterates Hindi and Gujarati text.
package indic

import "unicode"

// Language is the ISO 639-1 code of a supported language.
type Language string

// The supported languages.
const (
	Hindi    Language = "hi"
	Gujarati Language = "gu"
)

// Languages lists the supported languages.
var Languages = [...]Language{Hindi, Gujarati}

// The two Unicode blocks have the same size and layout.
const (
	devanagariBlockStart = '\u0900'
	gujaratiBlockStart   = '\u0A80'
	blockSize            = 0x80
)

// Other returns Gujarati for Hindi, and Hindi for Gujarati.
func (language Language) Other() Language {
	if language == Hindi {
		return Gujarati
	}
	return Hindi
}

// DetectLetter returns the language whose script has character as a letter or combining mark.
// It returns false for digits, punctuation and other scripts.
func DetectLetter(character rune) (Language, bool) {
	switch offset := character % blockSize; {
	case offset >= offsetDanda && offset <= offsetLastSign:
		return "", false
	case character-offset == devanagariBlockStart:
		return Hindi, true
	case character-offset == gujaratiBlockStart:
		return Gujarati, true
	}
	return "", false
}

// LetterCounts holds the number of letters per script. The first two include combining marks.
type LetterCounts struct {
	Hindi, Gujarati, Latin, Other int
}

// CountLetters counts the letters of text by script.
func CountLetters(text string) LetterCounts {
	var counts LetterCounts
	for _, character := range text {
		switch language, _ := DetectLetter(character); {
		case language == Hindi:
			counts.Hindi++
		case language == Gujarati:
			counts.Gujarati++
		case unicode.Is(unicode.Latin, character):
			counts.Latin++
		case unicode.IsLetter(character):
			counts.Other++
		}
	}
	return counts
}

// DetectLanguage returns the language with more letters in text, or false if neither has any.
func DetectLanguage(text string) (Language, bool) {
	switch counts := CountLetters(text); {
	case counts.Gujarati > counts.Hindi:
		return Gujarati, true
	case counts.Hindi > 0:
		return Hindi, true
	}
	return "", false
}
