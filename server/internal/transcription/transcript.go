package transcription

import (
	"regexp"
	"strings"

	"mitthu/server/internal/indic"
)

// nonSpeechPattern matches annotations such as [unk] and <noise>, and the replacement
// character that JSON decoding substitutes for invalid UTF-8.
var nonSpeechPattern = regexp.MustCompile(`\[[^\]]*\]|<[^>]*>|\x{FFFD}`)

// cleanTranscript returns transcript in the script of language, or "" if it is in a script other
// than Devanagari or Gujarati. Latin words, such as brand names, may be up to half of the words.
func cleanTranscript(transcript string, language indic.Language) string {
	transcript = strings.Join(strings.Fields(nonSpeechPattern.ReplaceAllString(transcript, "")), " ")

	tokenCounts := map[indic.TokenKind]int{}
	for _, token := range indic.Tokenize(transcript) {
		tokenCounts[token.Kind]++
	}
	nativeCount := tokenCounts[indic.HindiWord] + tokenCounts[indic.GujaratiWord]
	isForeign := tokenCounts[indic.OtherWord] > 0 || tokenCounts[indic.LatinWord] > nativeCount
	if isForeign || nativeCount+tokenCounts[indic.Number] == 0 {
		return ""
	}
	return indic.Transliterate(transcript, language)
}
