import { createInterface } from 'node:readline';

import { execa } from 'execa';

import { buildServer } from './go.mjs';

/** Matches the record that cmd/server logs once it accepts connections, and captures the port. */
const LISTENING_RECORD_PATTERN = /\blistening\b.*address\S*:(\d+)/;

/**
 * @typedef {object} RunningServer
 * @property {number} port
 * @property {Promise<number>} exitCode Resolves when the process exits.
 * @property {() => Promise<number>} stop Sends SIGTERM and resolves to the exit code.
 */

/**
 * Builds and starts cmd/server.
 *
 * @param {Record<string, string | undefined>} environment The complete process environment.
 * @param {(line: string) => void} onLogLine
 * @returns {Promise<RunningServer | undefined>} Undefined if the server exits during startup. The
 *   cause is then the last line passed to `onLogLine`.
 */
export async function startServer(environment, onLogLine) {
  const subprocess = execa(await buildServer(), {
    env: environment,
    extendEnv: false,
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
  });
  const exitCode = subprocess.then((result) => result.exitCode ?? 1);
  const stop = () => {
    subprocess.kill();
    return exitCode;
  };

  // Polling /healthz instead would mistake another server on the same port for this one.
  return new Promise((resolve) => {
    createInterface({ input: subprocess.all })
      .on('line', (line) => {
        onLogLine(line);
        const port = LISTENING_RECORD_PATTERN.exec(line)?.[1];
        if (port) resolve({ port: Number(port), exitCode, stop });
      })
      .on('close', () => resolve(undefined));
  });
}
