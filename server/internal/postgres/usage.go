package postgres

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

type usageRow struct {
	Model        string    `gorm:"primaryKey"`
	UsageDate    time.Time `gorm:"primaryKey"`
	RequestCount int64
}

func (usageRow) TableName() string { return "model_usage" }

// IncrementUsage adds one request to the count of model on date, unless the count has reached
// limit, which must be positive. It is one statement, so it is atomic across replicas.
func (d *Database) IncrementUsage(ctx context.Context, model string, date time.Time, limit int) (isIncremented bool, err error) {
	result := d.orm.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "model"}, {Name: "usage_date"}},
		DoUpdates: clause.Assignments(map[string]any{"request_count": gorm.Expr("model_usage.request_count + 1")}),
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("model_usage.request_count < ?", limit)}},
	}).Create(&usageRow{Model: model, UsageDate: date, RequestCount: 1})
	if result.Error != nil {
		return false, fmt.Errorf("update model_usage: %w", result.Error)
	}
	return result.RowsAffected == 1, nil
}
