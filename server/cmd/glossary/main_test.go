package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/config"
	"mitthu/server/internal/postgres/postgrestest"
)

var initialRows = []string{"gu|કેરી|आम", "hi|बड़ौदा|બરોડા"}

type fixture struct {
	t        *testing.T
	settings config.Database
	path     string
}

// newFixture returns a database that holds initialRows.
func newFixture(t *testing.T) fixture {
	f := fixture{t: t, settings: postgrestest.NewSettings(t), path: filepath.Join(t.TempDir(), "glossary.csv")}
	_, err := f.runWithFile("import", header+"hi,बड़ौदा,બરોડા\ngu,કેરી,आम")
	require.NoError(t, err)
	return f
}

func (f fixture) runSubcommand(name string) (string, error) {
	var output strings.Builder
	environment := []string{"DATABASE_URL=" + string(f.settings.URL), "DATABASE_SCHEMA=" + f.settings.Schema}
	err := runCommand(f.t.Context(), []string{name, f.path}, environment, &output)
	return output.String(), err
}

func (f fixture) runWithFile(name, content string) (string, error) {
	require.NoError(f.t, os.WriteFile(f.path, []byte(content), 0o600))
	return f.runSubcommand(name)
}

func (f fixture) listRows() []string {
	return postgrestest.Query(f.t, f.settings, "SELECT concat_ws('|', source_language, source_term, target_term) FROM glossary_entries")
}

func TestImportAddsToExistingEntries(t *testing.T) {
	f := newFixture(t)

	output, err := f.runWithFile("import", header+"hi,बंबई,મુંબઈ")

	require.NoError(t, err)
	assert.Equal(t, "rows imported: 1 (0 replaced an entry)\n", output)
	assert.ElementsMatch(t, []string{"gu|કેરી|आम", "hi|बड़ौदा|બરોડા", "hi|बंबई|મુંબઈ"}, f.listRows())
}

func TestImportReplacesEntryWithEquivalentSpelling(t *testing.T) {
	f := newFixture(t)

	output, err := f.runWithFile("import", header+"hi,बडौदा,વડોદરા")

	require.NoError(t, err)
	assert.Equal(t, "rows imported: 1 (1 replaced an entry)\n", output)
	assert.ElementsMatch(t, []string{"gu|કેરી|आम", "hi|बडौदा|વડોદરા"}, f.listRows())
}

func TestImportWithInvalidRowChangesNothing(t *testing.T) {
	f := newFixture(t)

	_, err := f.runWithFile("import", header+"hi,बंबई,મુંબઈ\nhi,पानी,")

	assert.ErrorContains(t, err, "line 3: target_term is empty")
	assert.ElementsMatch(t, initialRows, f.listRows())
}

func TestExportThenImportChangesNothing(t *testing.T) {
	f := newFixture(t)
	_, err := f.runWithFile("import", header+`hi,'नाम',=A1`+"\n"+`hi,"क, ""ख""; ग",''tis`+"\n"+`gu,-વાળા,WhatsApp`)
	require.NoError(t, err)
	expected := f.listRows()

	_, err = f.runSubcommand("export")
	require.NoError(t, err)
	output, err := f.runSubcommand("import")

	require.NoError(t, err)
	assert.Equal(t, "rows imported: 5 (5 replaced an entry)\n", output)
	assert.ElementsMatch(t, expected, f.listRows())
}

func TestDeleteRemovesListedEntries(t *testing.T) {
	f := newFixture(t)

	output, err := f.runWithFile("delete", "source_language,source_term\nhi,बडौदा")

	require.NoError(t, err)
	assert.Equal(t, "entries deleted: 1\n", output)
	assert.Equal(t, []string{"gu|કેરી|आम"}, f.listRows())
}

func TestDeleteOfExportedFileEmptiesGlossary(t *testing.T) {
	f := newFixture(t)
	_, err := f.runSubcommand("export")
	require.NoError(t, err)

	_, err = f.runSubcommand("delete")

	require.NoError(t, err)
	assert.Empty(t, f.listRows())
}

func TestDeleteWithUnknownTermChangesNothing(t *testing.T) {
	f := newFixture(t)

	_, err := f.runWithFile("delete", "source_language,source_term\nhi,बड़ौदा\nhi,बंबई")

	assert.ErrorContains(t, err, `line 3: the glossary has no hi term "बंबई"`)
	assert.ElementsMatch(t, initialRows, f.listRows())
}

func TestUnknownSubcommandPrintsUsage(t *testing.T) {
	assert.ErrorContains(t, runCommand(t.Context(), []string{"list", "glossary.csv"}, nil, nil), "usage:")
}
