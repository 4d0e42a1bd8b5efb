package postgrestest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"mitthu/server/internal/config"
)

// Proxy is a loopback TCP proxy that simulates an outage without stopping PostgreSQL.
type Proxy struct {
	// Settings reaches the same schema through the proxy.
	Settings config.Database

	upstreamNetwork string
	upstreamAddress string

	mutex       sync.Mutex
	isInOutage  bool
	connections []net.Conn
}

// StartProxy forwards connections to the server in settings until the test ends.
func StartProxy(t testing.TB, settings config.Database) *Proxy {
	t.Helper()
	upstream, err := pgconn.ParseConfig(string(settings.URL))
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	proxyURL := url.URL{
		Scheme: "postgres",
		User:   url.UserPassword(upstream.User, upstream.Password),
		Host:   listener.Addr().String(),
		Path:   upstream.Database,
	}
	proxy := &Proxy{Settings: config.Database{URL: config.Secret(proxyURL.String()), Schema: settings.Schema}}
	proxy.upstreamNetwork, proxy.upstreamAddress = pgconn.NetworkAddress(upstream.Host, upstream.Port)

	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forwardConnection(client)
		}
	}()
	t.Cleanup(func() {
		listener.Close()
		proxy.StartOutage()
	})
	return proxy
}

// StartOutage closes the open connections, and every new one until EndOutage.
func (p *Proxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isInOutage = true
	for _, connection := range p.connections {
		connection.Close()
	}
	p.connections = nil
}

// EndOutage resumes forwarding.
func (p *Proxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isInOutage = false
}

func (p *Proxy) forwardConnection(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isInOutage {
		client.Close()
		return
	}
	server, err := net.Dial(p.upstreamNetwork, p.upstreamAddress)
	if err != nil {
		client.Close()
		return
	}
	p.connections = append(p.connections, client, server)
	go copyStream(server, client)
	go copyStream(client, server)
}

func copyStream(destination, source net.Conn) {
	defer destination.Close()
	_, _ = io.Copy(destination, source)
}
