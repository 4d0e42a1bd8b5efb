package spelling

import (
	"cmp"
	"io/fs"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/table"
)

// keystrokeErrorCost applies to any wrong, missing, extra or transposed character.
const keystrokeErrorCost = 10

// confusion is a phonetic typing error. Either text may be empty.
type confusion struct {
	typed, intended string
	cost            float32
}

// readConfusions returns the confusions in the script of language, in order of cost.
func readConfusions(files fs.FS, language indic.Language) ([]confusion, error) {
	var confusions []confusion
	err := table.ReadRows(files, "spelling/confusions.tsv", func(row table.Row) error {
		cost, err := strconv.ParseFloat(row.Get("cost"), 32)
		typed, intended := indic.Transliterate(row.Get("typed"), language), indic.Transliterate(row.Get("intended"), language)
		confusions = append(confusions, confusion{typed, intended, float32(cost)})
		return err
	})
	slices.SortStableFunc(confusions, func(first, second confusion) int { return cmp.Compare(first.cost, second.cost) })
	return confusions, err
}

// buildCorrectionLattice returns the corrections of a word in native script. Its positions are
// the byte offsets of word.
func buildCorrectionLattice(word string, confusions []confusion) editLattice {
	lattice := make(editLattice, len(word)+1)
	for start, character := range word {
		end := start + utf8.RuneLen(character)
		lattice[start] = slices.Concat(
			[]edit{{end, word[start:end], 0}},
			listConfusionEdits(word, start, confusions),
			listKeystrokeEdits(word, start, end),
		)
	}
	lattice[len(word)] = listConfusionEdits(word, len(word), confusions)
	return lattice
}

func listConfusionEdits(word string, start int, confusions []confusion) []edit {
	var edits []edit
	for _, confusion := range confusions {
		if strings.HasPrefix(word[start:], confusion.typed) {
			edits = append(edits, edit{start + len(confusion.typed), confusion.intended, confusion.cost})
		}
	}
	return edits
}

// listKeystrokeEdits returns the deletion, substitution and transposition of the character
// word[start:end], and the insertion before it.
func listKeystrokeEdits(word string, start, end int) []edit {
	_, nextSize := utf8.DecodeRuneInString(word[end:])
	return []edit{
		{end, "", keystrokeErrorCost},
		{end, anyCharacter, keystrokeErrorCost},
		{end + nextSize, word[end:end+nextSize] + word[start:end], keystrokeErrorCost},
		{start, anyCharacter, keystrokeErrorCost},
	}
}
