import path from 'node:path';

import { execa } from 'execa';
import which from 'which';

import { PROJECT_DIRECTORY } from './environment.mjs';

const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

/**
 * Runs `go` in server/. If it fails, this process exits too, and Go's output is the only message.
 *
 * @param {string[]} goArguments
 * @param {Record<string, string>} [extraVariables]
 * @returns {Promise<void>}
 */
export async function runGoOrExit(goArguments, extraVariables = {}) {
  if (!which.sync('go', { nothrow: true })) {
    console.error('Cannot find go on PATH: install the Go version that server/go.mod names.');
    process.exit(1);
  }
  const { failed, exitCode } = await execa('go', goArguments, {
    cwd: SERVER_DIRECTORY,
    env: extraVariables,
    stdio: 'inherit',
    reject: false,
  });
  if (failed) process.exit(exitCode ?? 1);
}

/**
 * Compiles cmd/server. Callers run the binary itself, because `go run` does not forward SIGTERM.
 *
 * @returns {Promise<string>} The absolute path of the binary.
 */
export async function buildServer() {
  await runGoOrExit(['build', '-o', 'bin/', './cmd/server']);
  return path.join(SERVER_DIRECTORY, 'bin', 'server');
}
