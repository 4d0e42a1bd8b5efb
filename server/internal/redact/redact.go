// Package redact makes the errors of model clients safe to log.
package redact

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
)

// Error reduces err to a cause that cannot quote a URL or bytes from the peer: a URL can
// contain a key, and a model server's reply can repeat the user's text.
func Error(err error) error {
	for _, cause := range []error{context.DeadlineExceeded, context.Canceled, io.ErrUnexpectedEOF, io.EOF} {
		if errors.Is(err, cause) {
			return cause
		}
	}
	if cause, ok := errors.AsType[*net.OpError](err); ok {
		return cause
	}
	if cause, ok := errors.AsType[*tls.CertificateVerificationError](err); ok {
		return cause
	}
	return fmt.Errorf("invalid response (%T)", err)
}
