package indic

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Transliterate converts the letters and digits of the other script to the script of the
// language to. A danda becomes a period in Gujarati. Characters with no counterpart are unchanged.
func Transliterate(text string, to Language) string {
	if to == Gujarati {
		return strings.Map(convertToGujarati, norm.NFC.String(text))
	}
	return strings.Map(convertToDevanagari, text)
}

const blockDistance = gujaratiBlockStart - devanagariBlockStart

func convertToGujarati(character rune) rune {
	if character == '।' {
		return '.'
	}
	if hasDevanagariCounterpart(character + blockDistance) {
		return character + blockDistance
	}
	return character
}

func convertToDevanagari(character rune) rune {
	if hasDevanagariCounterpart(character) {
		return character - blockDistance
	}
	return character
}

func hasDevanagariCounterpart(character rune) bool {
	return character < gujaratiBlockStart+offsetLastSign && unicode.Is(unicode.Gujarati, character)
}

// ConvertDigitsToASCII replaces the Devanagari and Gujarati digits of text.
func ConvertDigitsToASCII(text string) string {
	return strings.Map(func(character rune) rune {
		if value := getOffset(character) - offsetDigitZero; value >= 0 && value <= 9 {
			return '0' + value
		}
		return character
	}, text)
}
