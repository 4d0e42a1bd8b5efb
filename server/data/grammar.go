package data

import "embed"

// GrammarFiles holds the lexicon, the inflection and transfer tables, and the selection model.
//
//go:embed lexicon grammar
var GrammarFiles embed.FS
