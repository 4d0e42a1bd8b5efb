package postgres

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"mitthu/server/internal/glossary"
)

const (
	glossaryTable = "glossary_entries"
	// insertBatchSize keeps a statement below PostgreSQL's limit of 65,535 parameters.
	insertBatchSize = 5000
)

// ListGlossaryEntries returns every entry, ordered by source language and source term.
func (d *Database) ListGlossaryEntries(ctx context.Context) ([]glossary.Entry, error) {
	return listGlossaryEntries(d.orm.WithContext(ctx))
}

// UpdateGlossary replaces the entries with the result of update, or changes nothing if any step
// fails. Other writers wait; readers see the previous entries until the commit.
func (d *Database) UpdateGlossary(ctx context.Context, update func(current []glossary.Entry) ([]glossary.Entry, error)) error {
	return d.orm.WithContext(ctx).Transaction(func(transaction *gorm.DB) error {
		if err := transaction.Exec("LOCK TABLE " + glossaryTable + " IN EXCLUSIVE MODE").Error; err != nil {
			return err
		}
		current, err := listGlossaryEntries(transaction)
		if err != nil {
			return err
		}
		updated, err := update(current)
		if err != nil {
			return err
		}
		if err := transaction.Exec("DELETE FROM " + glossaryTable).Error; err != nil {
			return err
		}
		return transaction.Table(glossaryTable).CreateInBatches(updated, insertBatchSize).Error
	})
}

func listGlossaryEntries(session *gorm.DB) ([]glossary.Entry, error) {
	var entries []glossary.Entry
	if err := session.Table(glossaryTable).Order(`source_language, source_term COLLATE "C"`).Find(&entries).Error; err != nil {
		return nil, fmt.Errorf("read %s: %w", glossaryTable, err)
	}
	return entries, nil
}
