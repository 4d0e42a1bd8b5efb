package glossary

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"mitthu/server/internal/indic"
)

var (
	bankEntry      = Entry{indic.Hindi, "बैंक", "બૅન્ક"}
	stateBankEntry = Entry{indic.Hindi, "बैंक ऑफ़ बड़ौदा", "બૅન્ક ઑફ બરોડા"}
	cityEntry      = Entry{indic.Gujarati, "અમદાવાદ", "अहमदाबाद"}
	testIndex      = NewIndex([]Entry{bankEntry, stateBankEntry, cityEntry})
)

func TestFindEntries(t *testing.T) {
	for name, testCase := range map[string]struct {
		text     string
		from     indic.Language
		expected []Entry
	}{
		"longest term wins":          {"बैंक ऑफ़ बड़ौदा कहाँ है?", indic.Hindi, []Entry{stateBankEntry}},
		"nukta is ignored":           {"बैंक ऑफ बडौदा", indic.Hindi, []Entry{stateBankEntry}},
		"repeated term appears once": {"बैंक, बैंक", indic.Hindi, []Entry{bankEntry}},
		"case suffix is ignored":     {"હું અમદાવાદથી આવું છું", indic.Gujarati, []Entry{cityEntry}},
		"word prefix does not match": {"बैंकर", indic.Hindi, nil},
		"other direction is ignored": {"बैंक", indic.Gujarati, nil},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, testIndex.FindEntries(testCase.text, testCase.from))
		})
	}
}

func TestFindMatchesReturnsRangeAndSuffix(t *testing.T) {
	actual := testIndex.FindMatches([]string{"હું", "અમદાવાદમાં", "છું"}, indic.Gujarati)
	assert.Equal(t, []Match{{Entry: cityEntry, Start: 1, End: 2, Suffix: "માં"}}, actual)
}

func TestNilIndexIsEmpty(t *testing.T) {
	var index *Index
	assert.Empty(t, index.FindEntries("बैंक", indic.Hindi))
}
