// Command glossary imports, exports and deletes the forced translations in PostgreSQL.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"

	"mitthu/server/internal/config"
	"mitthu/server/internal/glossary"
	"mitthu/server/internal/postgres"
)

const usage = `usage:
  glossary import FILE   add the rows of a CSV file, replacing entries with the same source term
  glossary delete FILE   remove the entries whose source terms are in a CSV file
  glossary export FILE   write every entry to a CSV file
columns: source_language (hi or gu), source_term, target_term
environment: DATABASE_URL, and optionally DATABASE_SCHEMA`

type subcommand func(ctx context.Context, database *postgres.Database, path string) (summary string, err error)

var subcommands = map[string]subcommand{"import": importFile, "delete": deleteFileEntries, "export": exportFile}

func main() {
	if err := runCommand(context.Background(), os.Args[1:], os.Environ(), os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments, environment []string, output io.Writer) error {
	if len(arguments) != 2 || subcommands[arguments[0]] == nil {
		return errors.New(usage)
	}
	name, path := arguments[0], arguments[1]

	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	database, err := postgres.Open(ctx, settings)
	if err != nil {
		return err
	}
	defer database.Close()

	summary, err := subcommands[name](ctx, database, path)
	if err != nil {
		return fmt.Errorf("%s of %s failed, and the glossary is unchanged:\n%w", name, path, err)
	}
	_, err = fmt.Fprintln(output, summary)
	return err
}

func importFile(ctx context.Context, database *postgres.Database, path string) (string, error) {
	rows, err := readFile(path, allColumns)
	if err != nil {
		return "", err
	}
	if err := validateRows(rows); err != nil {
		return "", err
	}
	var replacedCount int
	err = database.UpdateGlossary(ctx, func(current []glossary.Entry) ([]glossary.Entry, error) {
		entries := newEntrySet(current)
		replacedCount = entries.putRows(rows)
		return entries.listEntries(), nil
	})
	return fmt.Sprintf("rows imported: %d (%d replaced an entry)", len(rows), replacedCount), err
}

func deleteFileEntries(ctx context.Context, database *postgres.Database, path string) (string, error) {
	rows, err := readFile(path, keyColumns)
	if err != nil {
		return "", err
	}
	var deletedCount int
	err = database.UpdateGlossary(ctx, func(current []glossary.Entry) ([]glossary.Entry, error) {
		entries := newEntrySet(current)
		err := entries.deleteRows(rows)
		deletedCount = len(current) - len(entries)
		return entries.listEntries(), err
	})
	return fmt.Sprintf("entries deleted: %d", deletedCount), err
}

func exportFile(ctx context.Context, database *postgres.Database, path string) (string, error) {
	entries, err := database.ListGlossaryEntries(ctx)
	if err != nil {
		return "", err
	}
	content, err := encodeCSV(entries)
	if err != nil {
		return "", err
	}
	return fmt.Sprintf("entries exported: %d", len(entries)), os.WriteFile(path, content, 0o644)
}

func readFile(path string, columns []string) ([]row, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	return decodeCSV(content, columns)
}
