// Package postgrestest gives each test its own schema on the PostgreSQL server at DATABASE_URL.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/config"
	"mitthu/server/internal/postgres"
)

const defaultURL = "postgres://localhost:5432/postgres"

// NewSettings returns the settings of a schema that does not exist yet.
// The schema is dropped when the test ends.
func NewSettings(t testing.TB) config.Database {
	t.Helper()
	settings := config.Database{
		URL:    config.Secret(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)),
		Schema: "mitthu_test_" + strings.ToLower(rand.Text()),
	}
	Query(t, settings, "SELECT 'reachable'")
	t.Cleanup(func() { Query(t, settings, "DROP SCHEMA IF EXISTS "+settings.Schema+" CASCADE") })
	return settings
}

// OpenDatabase opens and migrates the schema in settings, and closes it when the test ends.
func OpenDatabase(t testing.TB, settings config.Database) *postgres.Database {
	t.Helper()
	database, err := postgres.Open(t.Context(), settings)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close()) })
	return database
}

// Query runs statement in the schema of settings and returns its single text column.
func Query(t testing.TB, settings config.Database, statement string) []string {
	t.Helper()
	ctx := context.WithoutCancel(t.Context()) // Cleanup functions run after the cancellation.
	connection, err := pgx.Connect(ctx, string(settings.URL))
	require.NoError(t, err, "the tests need PostgreSQL: start it, and set DATABASE_URL to postgres://ROLE:PASSWORD@HOST:5432/DATABASE")
	defer connection.Close(ctx)

	_, err = connection.Exec(ctx, "SET search_path TO "+settings.Schema)
	require.NoError(t, err)
	rows, err := connection.Query(ctx, statement)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return values
}
