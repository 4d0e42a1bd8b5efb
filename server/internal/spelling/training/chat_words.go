package training

import (
	"os"
	"strconv"
	"strings"

	"mitthu/server/internal/table"
)

// chatWord is a row of spelling/chat.*.tsv.
type chatWord struct {
	text string
	// spellings lists the ways to type the word in Latin letters, most usual first.
	spellings []string
	// minProbability corrects the corpus, which has little chat.
	minProbability float64
}

func readChatWords(paths Paths, languageCode string) ([]chatWord, error) {
	var words []chatWord
	err := table.ReadRows(os.DirFS(paths.DataDirectory), "spelling/chat."+languageCode+".tsv", func(row table.Row) error {
		count, err := strconv.Atoi(row.Get("min_per_million"))
		words = append(words, chatWord{row.Get("word"), strings.Fields(row.Get("spellings")), float64(count) / 1e6})
		return err
	})
	return words, err
}
