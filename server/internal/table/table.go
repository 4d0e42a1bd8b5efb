// Package table reads tab-separated files that have a header row.
package table

import (
	"fmt"
	"io/fs"
	"slices"
	"strings"
)

// Row is one data row of a table.
type Row struct {
	columns []string
	cells   []string
}

// Get returns the row's cell in the named column, or "" if the table has no such column.
func (row Row) Get(column string) string {
	if index := slices.Index(row.columns, column); index >= 0 {
		return row.cells[index]
	}
	return ""
}

// ReadRows calls handleRow for each row of the file at path. Errors name the file and line.
func ReadRows(files fs.FS, path string, handleRow func(Row) error) error {
	content, err := fs.ReadFile(files, path)
	if err != nil {
		return err
	}
	lines := strings.Split(strings.TrimRight(string(content), "\n"), "\n")
	columns := strings.Split(lines[0], "\t")
	for index, line := range lines[1:] {
		lineNumber := index + 2
		cells := strings.Split(line, "\t")
		if len(cells) != len(columns) {
			return fmt.Errorf("%s:%d: expected %d cells, found %d", path, lineNumber, len(columns), len(cells))
		}
		if err := handleRow(Row{columns, cells}); err != nil {
			return fmt.Errorf("%s:%d: %w", path, lineNumber, err)
		}
	}
	return nil
}
