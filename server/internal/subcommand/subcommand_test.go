package subcommand

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRunPassesRemainingArguments(t *testing.T) {
	var actual []string
	table := Table{"model": func(arguments []string) error {
		actual = arguments
		return nil
	}}
	assert.NoError(t, table.Run([]string{"model", "-corpus", "directory"}))
	assert.Equal(t, []string{"-corpus", "directory"}, actual)
}

func TestRunListsSubcommandsForUnknownName(t *testing.T) {
	assert.EqualError(t, Table{"weights": nil, "model": nil}.Run([]string{"other"}), "expected a subcommand: model, weights")
}
