package data

import "embed"

// SpellingFiles holds the directory "spelling": the model files that cmd/train writes, and the
// tables of typing errors and obscenities.
//
//go:embed spelling
var SpellingFiles embed.FS
