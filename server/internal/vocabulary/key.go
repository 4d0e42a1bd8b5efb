package vocabulary

import (
	"strings"

	"mitthu/server/internal/indic"
)

// spellingVariants maps letter sequences that writers interchange freely to one form.
var spellingVariants = [][2]string{
	// A nasal consonant before a stop of its class, or anusvara: हिन्दी, हिंदी.
	{"न्त", "ंत"}, {"न्थ", "ंथ"}, {"न्द", "ंद"}, {"न्ध", "ंध"}, {"ण्ट", "ंट"}, {"ण्ड", "ंड"},
	{"म्प", "ंप"}, {"म्ब", "ंब"}, {"म्भ", "ंभ"},
	// The optional glide between vowels: लिये, लिए.
	{"िये", "िए"}, {"ाये", "ाए"}, {"ायी", "ाई"}, {"आये", "आए"}, {"आयी", "आई"},
	{"गये", "गए"}, {"गयी", "गई"}, {"नये", "नए"}, {"नयी", "नई"}, {"ुये", "ुए"},
	// Gujarati open vowels in loanwords, and the length of the letter i: ડૉક્ટર, ડોક્ટર; કોઇ, કોઈ.
	{"ૅ", "ે"}, {"ૉ", "ો"}, {"ઍ", "એ"}, {"ઑ", "ઓ"}, {"ઇ", "ઈ"},
}

// MakeKey returns the form that all spelling variants of word share.
func MakeKey(word string) string {
	key := indic.FoldWord(word)
	for _, variant := range spellingVariants {
		if strings.Contains(key, variant[0]) {
			key = strings.ReplaceAll(key, variant[0], variant[1])
		}
	}
	return key
}
