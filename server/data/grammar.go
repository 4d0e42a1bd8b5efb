package data

import "embed"

// GrammarFiles holds the lexicon and the inflection and transfer tables.
//
//go:embed lexicon/*.tsv grammar/*.tsv
var GrammarFiles embed.FS
