// Starts the Go server, then Expo on the entry point in dev/. When either exits, the other stops.
// Command-line arguments go to `expo start`.
import { parseArgs } from 'node:util';

import { execa } from 'execa';
import getPort, { portNumbers } from 'get-port';

import { getDatabaseUrl, PROJECT_DIRECTORY, readEnvironment } from './lib/environment.mjs';
import { startServer } from './lib/server.mjs';

/** All interfaces, so that a phone on the same network can connect. */
const DEFAULT_LISTEN_ADDRESS = '0.0.0.0:8080';
const EXPO_PORTS = portNumbers(8081, 8099);

/**
 * Returns the value of `--port`, or else the first free port. Expo cannot choose for itself,
 * because the server needs the preview's origin before Expo starts.
 *
 * @param {string} listenAddress The server's HOST:PORT, whose port is not yet bound.
 * @returns {Promise<string>}
 */
async function selectExpoPort(listenAddress) {
  const { values } = parseArgs({
    options: { port: { type: 'string', short: 'p' } },
    strict: false,
  });
  const serverPort = Number(listenAddress.split(':').at(-1));
  const candidates = [...EXPO_PORTS].filter((port) => port !== serverPort);
  return String(values.port ?? (await getPort({ port: candidates })));
}

const environment = readEnvironment();
const listenAddress = environment.LISTEN_ADDRESS || DEFAULT_LISTEN_ADDRESS;
const expoPort = await selectExpoPort(listenAddress);
const allowedOrigins = [
  `http://localhost:${expoPort}`,
  `http://127.0.0.1:${expoPort}`,
  environment.CORS_ALLOWED_ORIGINS,
];

console.log('Building the server…');
const server = await startServer(
  {
    ALLOW_PLAINTEXT: 'true',
    ...environment,
    DATABASE_URL: getDatabaseUrl(),
    LISTEN_ADDRESS: listenAddress,
    CORS_ALLOWED_ORIGINS: allowedOrigins.filter(Boolean).join(','),
  },
  console.error,
);
if (!server) process.exit(1);

// Expo inherits the terminal, which its QR code and keyboard shortcuts require.
const expo = execa('expo', ['start', 'dev', '--port', expoPort, ...process.argv.slice(2)], {
  cwd: PROJECT_DIRECTORY,
  env: { EXPO_OFFLINE: '1', ...environment, EXPO_PUBLIC_API_PORT: String(server.port) },
  preferLocal: true,
  stdio: 'inherit',
  reject: false,
});
const stopExpo = () => expo.kill();
process.on('SIGINT', stopExpo).on('SIGTERM', stopExpo);
void server.exitCode.then(stopExpo);

const { exitCode: expoExitCode } = await expo;
const serverExitCode = await server.stop();
process.exitCode = expoExitCode || serverExitCode;
