package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"mitthu/server/internal/glossary"
	"mitthu/server/internal/indic"
)

const header = "source_language,source_term,target_term\n"

func TestDecodeCSVAcceptsSpreadsheetFormats(t *testing.T) {
	unicodeText, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().
		String("source_language\tsource_term\ttarget_term\r\nhi\tनई दिल्ली\tનવી દિલ્હી\r\n")
	require.NoError(t, err)
	expected := glossary.Entry{SourceLanguage: indic.Hindi, SourceTerm: "नई दिल्ली", TargetTerm: "નવી દિલ્હી"}

	for name, content := range map[string]string{
		"byte order mark and CRLF": "\uFEFFsource_language,source_term,target_term\r\nhi,नई दिल्ली,નવી દિલ્હી\r\n",
		"carriage returns":         "source_language,source_term,target_term\rhi,नई दिल्ली,નવી દિલ્હી",
		"semicolons":               "sep=;\nsource_language;source_term;target_term\nhi;नई दिल्ली;નવી દિલ્હી",
		"UTF-16 with tabs":         unicodeText,
		"title and blank rows":     "Our \"best\" names,,\n,,\n" + header + "\n,,\nhi,नई दिल्ली,નવી દિલ્હી\n , ,\n",
		"quotes and padding":       header + `"hi", " नई  दिल्ली ","નવી` + "\u00A0" + `દિલ્હી",,`,
		"other columns and order":  "Note,Target Term,Source Term,Source Language\ncapital,નવી દિલ્હી,नई दिल्ली,Hindi",
	} {
		t.Run(name, func(t *testing.T) {
			rows, err := decodeCSV([]byte(content), allColumns)

			require.NoError(t, err)
			require.Len(t, rows, 1)
			assert.Equal(t, expected, rows[0].Entry)
		})
	}
}

func TestDecodeCSVNamesLineAndCause(t *testing.T) {
	for expected, content := range map[string]string{
		"line 1: expected the header":               "hi,पानी,પાણી",
		`line 3: source_language is "en"`:           header + "\nen,पानी,પાણી",
		`line 2: "જળ" is beyond the last column`:    header + "hi,पानी,પાણી, જળ",
		"parse error on line 2":                     header + `hi,"पानी,પાણી`,
		"line 2: two columns are named target_term": "source_language,source_term,target_term,target_term\nhi,पानी,પાણી,જળ",
	} {
		_, err := decodeCSV([]byte(content), allColumns)

		assert.ErrorContains(t, err, expected)
	}
}

func TestValidateRowsNamesLineAndCause(t *testing.T) {
	for expected, content := range map[string]string{
		"line 2: target_term is empty":                         "hi,पानी",
		`line 2: source_term "????" is not valid UTF-8 text`:   "hi,????,????",
		"line 2: target_term \"caf\uFFFD\" is not valid UTF-8": "hi,कैफे,caf\xe9",
		`line 2: source_term "पानी\x00" contains a control`:    "hi,पानी\x00,પાણી",
		`line 2: target_term "12" has no letter`:               "hi,बारह,12",
		`line 2: source_term "પાણી" is not in the script`:      "hi,પાણી,पानी",
		`line 2: target_term "जल" is in the script of hi`:      "hi,पानी,जल",
		`line 3: "लडका" has a different target_term on line 2`: "hi,लड़का,છોકરો\nhi,लडका,દીકરો",
	} {
		rows, err := decodeCSV([]byte(header+content), allColumns)
		require.NoError(t, err)

		assert.ErrorContains(t, validateRows(rows), expected)
	}
}

func TestEncodeCSVKeepsCellsTextInSpreadsheet(t *testing.T) {
	for _, term := range []string{"=SUM(A1)", "+A1", "-A1", "@A1", "TRUE", "1e5", "Mar 1"} {
		content, err := encodeCSV([]glossary.Entry{{SourceLanguage: indic.Hindi, SourceTerm: "नाम", TargetTerm: term}})

		require.NoError(t, err)
		assert.Equal(t, "\uFEFF"+header+"hi,नाम,'"+term+"\n", string(content))
	}
}
