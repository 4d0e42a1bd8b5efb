package postgres_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"mitthu/server/internal/config"
	"mitthu/server/internal/modeltest"
	"mitthu/server/internal/postgres"
	"mitthu/server/internal/postgres/postgrestest"
)

func TestOpenCreatesTablesInOwnSchema(t *testing.T) {
	settings := postgrestest.NewSettings(t)

	postgrestest.OpenDatabase(t, settings)

	actual := postgrestest.Query(t, settings, "SELECT tablename::text FROM pg_tables WHERE schemaname = current_schema()")
	assert.ElementsMatch(t, []string{"glossary_entries", "model_usage", "goose_db_version"}, actual)
}

func TestConcurrentReplicasMigrateOnce(t *testing.T) {
	t.Parallel()
	settings := postgrestest.NewSettings(t)

	var replicas errgroup.Group
	for range 3 {
		replicas.Go(func() error {
			database, err := postgres.Open(t.Context(), settings)
			if err != nil {
				return err
			}
			return database.Close()
		})
	}

	require.NoError(t, replicas.Wait())
	assert.Equal(t, []string{"1"}, postgrestest.Query(t, settings, "SELECT count(*)::text FROM goose_db_version WHERE version_id = 1"))
}

func TestOpenExplainsFailureInOneLine(t *testing.T) {
	for expected, modifyURL := range map[string]func(*url.URL){
		`^cannot reach PostgreSQL at .*: start it, or set DATABASE_URL .*$`: func(address *url.URL) {
			address.Host = modeltest.GetClosedAddress()
		},
		`^PostgreSQL at .* rejected the login of role "mitthu_missing": .* DATABASE_URL, .*$`: func(address *url.URL) {
			address.User = url.UserPassword("mitthu_missing", "password")
		},
		`^PostgreSQL at .* has no database "mitthu_missing": .* DATABASE_URL$`: func(address *url.URL) {
			address.Path = "mitthu_missing"
		},
	} {
		settings := postgrestest.StartProxy(t, postgrestest.NewSettings(t)).Settings
		address, err := url.Parse(string(settings.URL))
		require.NoError(t, err)
		modifyURL(address)
		settings.URL = config.Secret(address.String())

		_, err = postgres.Open(t.Context(), settings)

		require.Error(t, err)
		assert.Regexp(t, expected, err.Error())
	}
}

func TestOpenOmitsPasswordOfMalformedURL(t *testing.T) {
	_, err := postgres.Open(t.Context(), config.Database{URL: "postgres://mitthu:secret%zz@localhost:port/postgres", Schema: "mitthu"})

	require.ErrorContains(t, err, "DATABASE_URL is malformed")
	assert.NotContains(t, err.Error(), "secret")
}
