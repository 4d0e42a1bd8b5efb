package main

import (
	"bytes"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"io/fs"
	"maps"
	"mime/multipart"
	"net/http"
	"os"
	"slices"
	"strings"

	"github.com/agnivade/levenshtein"

	"mitthu/server/internal/indic"
	"mitthu/server/internal/table"
)

// wordErrors is the total of one or more recordings.
type wordErrors struct {
	recordingCount, wordCount, errorCount int
}

// runSpeech prints the word error rate of a running server's /transcribe, per language.
func runSpeech(arguments []string) error {
	flags := flag.NewFlagSet("speech", flag.ExitOnError)
	serverURL := flags.String("server", "http://127.0.0.1:8080", "address of a Mitthu server that has a speech server")
	if err := flags.Parse(arguments); err != nil || flags.NArg() != 1 {
		return errors.New("usage: speech [-server URL] DIRECTORY, where DIRECTORY/transcripts.tsv has the columns file, lang and transcript")
	}
	totals, err := scoreRecordings(os.DirFS(flags.Arg(0)), *serverURL)
	if err != nil {
		return err
	}
	for _, language := range slices.Sorted(maps.Keys(totals)) {
		total := totals[language]
		fmt.Printf("%s\tword error rate %.1f%% (%d errors, %d words, %d recordings)\n",
			language, 100*float64(total.errorCount)/float64(total.wordCount), total.errorCount, total.wordCount, total.recordingCount)
	}
	return nil
}

func scoreRecordings(directory fs.FS, serverURL string) (map[string]wordErrors, error) {
	totals := map[string]wordErrors{}
	err := table.ReadRows(directory, "transcripts.tsv", func(row table.Row) error {
		language, reference := row.Get("lang"), listSpokenWords(row.Get("transcript"))
		if row.Get("file") == "" || len(reference) == 0 {
			return errors.New("expected values in the columns file, lang and transcript")
		}
		recording, err := fs.ReadFile(directory, row.Get("file"))
		if err != nil {
			return err
		}
		transcript, err := requestTranscript(serverURL, recording, language)
		if err != nil {
			return err
		}
		total := totals[language]
		total.recordingCount++
		total.wordCount += len(reference)
		total.errorCount += countWordErrors(reference, listSpokenWords(transcript))
		totals[language] = total
		return nil
	})
	return totals, err
}

func requestTranscript(serverURL string, recording []byte, language string) (string, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	if err := errors.Join(form.WriteField("lang", language), form.WriteField("audio", string(recording)), form.Close()); err != nil {
		return "", err
	}
	response, err := http.Post(strings.TrimSuffix(serverURL, "/")+"/transcribe", form.FormDataContentType(), &body)
	if err != nil {
		return "", fmt.Errorf("start the server, or pass its address as -server: %w", err)
	}
	defer response.Body.Close()

	var result struct{ Text, Message string }
	if err := json.NewDecoder(response.Body).Decode(&result); err != nil || response.StatusCode != http.StatusOK {
		return "", fmt.Errorf("/transcribe returned status %d and no transcript: %s", response.StatusCode, result.Message)
	}
	return result.Text, nil
}

// listSpokenWords drops punctuation, and the spelling differences that translation ignores.
func listSpokenWords(text string) []string {
	var words []string
	for _, token := range indic.Tokenize(text) {
		if token.Kind != indic.Whitespace && token.Kind != indic.FullStop && token.Kind != indic.Punctuation {
			words = append(words, strings.ToLower(indic.FoldWord(token.Text)))
		}
	}
	return words
}

// countWordErrors returns the number of substitutions, deletions and insertions. The library
// compares characters, so each distinct word is encoded as one.
func countWordErrors(reference, hypothesis []string) int {
	allWords := slices.Concat(reference, hypothesis)
	encodeWords := func(words []string) string {
		var encoded strings.Builder
		for _, word := range words {
			encoded.WriteRune(rune(slices.Index(allWords, word)))
		}
		return encoded.String()
	}
	return levenshtein.ComputeDistance(encodeWords(reference), encodeWords(hypothesis))
}
