package postgres

import (
	"context"
	"errors"
	"fmt"
	"net"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes.
const (
	invalidAuthorization  = "28000"
	invalidPassword       = "28P01"
	invalidCatalogName    = "3D000"
	insufficientPrivilege = "42501"
)

// explainOpenError replaces the driver's error, which has a line for each connection attempt,
// with one line that names the cause and the fix.
func explainOpenError(err error, connection *pgx.ConnConfig, schema string) error {
	_, address := pgconn.NetworkAddress(connection.Host, connection.Port)

	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		switch serverError.Code {
		case invalidAuthorization, invalidPassword:
			return fmt.Errorf("PostgreSQL at %s rejected the login of role %q: put a valid role and password in DATABASE_URL, "+
				"as in postgres://ROLE:PASSWORD@localhost:5432/postgres", address, connection.User)
		case invalidCatalogName:
			return fmt.Errorf("PostgreSQL at %s has no database %q: create it, or name an existing one in DATABASE_URL",
				address, connection.Database)
		case insufficientPrivilege:
			return fmt.Errorf("PostgreSQL role %q may not create or use schema %q (%s): grant it the privilege, "+
				"or put another role in DATABASE_URL", connection.User, schema, serverError.Message)
		default:
			return fmt.Errorf("PostgreSQL at %s (DATABASE_URL) reported: %w", address, serverError)
		}
	}
	if _, ok := errors.AsType[net.Error](err); ok || errors.Is(err, context.DeadlineExceeded) {
		return fmt.Errorf("cannot reach PostgreSQL at %s: start it, or set DATABASE_URL to the address of a running server", address)
	}
	return fmt.Errorf("cannot use PostgreSQL at %s: check DATABASE_URL: %w", address, err)
}
