// Package data embeds the files that the built-in model loads at startup.
package data

import "embed"

// ModelFiles holds the directory "model", which cmd/train writes.
//
//go:embed model
var ModelFiles embed.FS
