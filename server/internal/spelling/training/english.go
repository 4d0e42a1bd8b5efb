package training

import (
	"encoding/json"
	"fmt"
	"os"
	"strings"

	"mitthu/server/internal/ngram"
	"mitthu/server/internal/spelling"
)

const (
	minEnglishCount        = 3
	letterOrder            = 4
	letterPruningThreshold = 2
)

func trainEnglishModel(paths Paths) (*spelling.EnglishModel, error) {
	content, err := os.ReadFile(paths.EnglishFile)
	if err != nil {
		return nil, err
	}
	var entries []struct {
		Word  string
		Count float64
	}
	if err := json.Unmarshal(content, &entries); err != nil {
		return nil, fmt.Errorf("read %s: %w", paths.EnglishFile, err)
	}
	var totalCount float64
	for _, entry := range entries {
		totalCount += entry.Count
	}
	costs, letters := map[string]float32{}, ngram.NewEstimator(letterOrder, spelling.LetterIDCount)
	for _, entry := range entries {
		word := strings.ToLower(entry.Word)
		letters.AddSentence(spelling.EncodeLetters(word), 1)
		if entry.Count >= minEnglishCount {
			costs[word] = computeCost(entry.Count / totalCount)
		}
	}
	chatWords, err := readChatWords(paths, spelling.EnglishCode)
	for _, word := range chatWords {
		for _, text := range append(word.spellings, word.text) {
			if cost, isFound := costs[text]; !isFound || cost > computeCost(word.minProbability) {
				costs[text] = computeCost(word.minProbability)
			}
		}
	}
	return &spelling.EnglishModel{Words: spelling.NewWordIndex(costs), LetterNgrams: letters.Estimate(letterPruningThreshold)}, err
}
