// Package subcommand dispatches a command line by its first argument.
package subcommand

import (
	"fmt"
	"maps"
	"slices"
	"strings"
)

// Table maps each subcommand's name to a function that takes the remaining arguments.
type Table map[string]func(arguments []string) error

// Run calls the subcommand that arguments[0] names.
func (table Table) Run(arguments []string) error {
	if len(arguments) == 0 || table[arguments[0]] == nil {
		return fmt.Errorf("expected a subcommand: %s", strings.Join(slices.Sorted(maps.Keys(table)), ", "))
	}
	return table[arguments[0]](arguments[1:])
}
