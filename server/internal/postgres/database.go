// Package postgres stores the operator's data: the glossary and the model usage counts.
// No user text reaches it.
package postgres

import (
	"context"
	"database/sql"
	"errors"
	"hash/crc32"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	gormpostgres "gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"mitthu/server/internal/config"
	"mitthu/server/migrations"
)

const (
	defaultConnectTimeout = 5 * time.Second
	maxConnectionCount    = 10

	migrationLockIntervalSeconds = 1
	migrationLockAttemptCount    = 60
)

// Database is a connection pool that reconnects after an outage. It is safe for concurrent use.
type Database struct {
	orm  *gorm.DB
	pool *sql.DB
}

// Open connects, creates the schema if it is missing and applies pending migrations.
// Its errors name the variable to correct.
func Open(ctx context.Context, settings config.Database) (*Database, error) {
	connection, err := pgx.ParseConfig(string(settings.URL))
	if err != nil {
		// The parser's message can quote the password.
		return nil, errors.New("DATABASE_URL is malformed: use postgres://ROLE:PASSWORD@HOST:5432/DATABASE, " +
			"with special characters in the password percent-encoded")
	}
	connection.RuntimeParams["search_path"] = pgx.Identifier{settings.Schema}.Sanitize()
	if connection.ConnectTimeout == 0 {
		connection.ConnectTimeout = defaultConnectTimeout
	}

	database := &Database{pool: stdlib.OpenDB(*connection)}
	database.pool.SetMaxOpenConns(maxConnectionCount)
	database.pool.SetMaxIdleConns(maxConnectionCount)
	if err := database.initialize(ctx, settings.Schema); err != nil {
		return nil, errors.Join(explainOpenError(err, connection, settings.Schema), database.Close())
	}
	return database, nil
}

// Close closes every connection.
func (d *Database) Close() error {
	return d.pool.Close()
}

func (d *Database) initialize(ctx context.Context, schema string) (err error) {
	d.orm, err = gorm.Open(gormpostgres.New(gormpostgres.Config{Conn: d.pool}), &gorm.Config{
		Logger:                 logger.Discard, // The default logger prints bound values.
		DisableAutomaticPing:   true,           // The ping takes no context.
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return err
	}
	// Replicas that start together serialize on this advisory lock.
	lockID := int64(crc32.ChecksumIEEE([]byte(schema)))
	if err := d.createSchema(ctx, schema, lockID); err != nil {
		return err
	}
	return d.applyMigrations(ctx, lockID)
}

// createSchema avoids CREATE SCHEMA IF NOT EXISTS, which requires the CREATE privilege even
// when the schema exists.
func (d *Database) createSchema(ctx context.Context, schema string, lockID int64) error {
	return d.orm.WithContext(ctx).Transaction(func(transaction *gorm.DB) error {
		if err := transaction.Exec("SELECT pg_advisory_xact_lock(?)", lockID).Error; err != nil {
			return err
		}
		var schemaCount int64
		err := transaction.Table("pg_namespace").Where("nspname = ?", schema).Count(&schemaCount).Error
		if err != nil || schemaCount > 0 {
			return err
		}
		return transaction.Exec("CREATE SCHEMA ?", clause.Table{Name: schema}).Error
	})
}

func (d *Database) applyMigrations(ctx context.Context, lockID int64) error {
	locker, err := lock.NewPostgresSessionLocker(
		lock.WithLockID(lockID),
		lock.WithLockTimeout(migrationLockIntervalSeconds, migrationLockAttemptCount),
	)
	if err != nil {
		return err
	}
	// The provider stays open, because closing it closes the shared pool.
	provider, err := goose.NewProvider(goose.DialectPostgres, d.pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}
