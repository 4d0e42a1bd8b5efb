package indic

import "unicode"

// Offsets of characters from the start of either Unicode block.
const (
	offsetChandrabindu   = 0x01
	offsetAnusvara       = 0x02
	offsetFirstConsonant = 0x15
	offsetLastConsonant  = 0x39
	offsetNukta          = 0x3C
	offsetFirstVowelSign = 0x3E
	offsetLastVowelSign  = 0x4C
	offsetVirama         = 0x4D
	offsetDanda          = 0x64
	offsetDigitZero      = 0x66
	offsetLastSign       = 0x71 // Dandas, digits and abbreviation signs end here.
)

// getOffset returns the offset of character in its block, or -1 outside the two blocks.
func getOffset(character rune) rune {
	offset := character % blockSize
	if start := character - offset; start != devanagariBlockStart && start != gujaratiBlockStart {
		return -1
	}
	return offset
}

// IsConsonant reports whether character is a Devanagari or Gujarati consonant.
func IsConsonant(character rune) bool {
	offset := getOffset(character)
	return offset >= offsetFirstConsonant && offset <= offsetLastConsonant
}

func isVowelSign(character rune) bool {
	offset := getOffset(character)
	return offset >= offsetFirstVowelSign && offset <= offsetLastVowelSign
}

// isInvisible reports whether character is a format character: a joiner, byte order mark,
// soft hyphen or direction mark.
func isInvisible(character rune) bool {
	return character > unicode.MaxASCII && getOffset(character) < 0 && unicode.Is(unicode.Cf, character)
}

// hasNukta reports whether character is a nukta or a letter precomposed with one.
func hasNukta(character rune) bool {
	return getOffset(character) == offsetNukta || character >= '\u0958' && character <= '\u095F' ||
		character == '\u0929' || character == '\u0931' || character == '\u0934'
}
