import { execa } from 'execa';

import { PROJECT_DIRECTORY } from './environment.mjs';

/**
 * Runs a non-interactive Expo CLI command offline. It rejects with the command's output on failure.
 *
 * @param {string[]} expoArguments
 * @param {{ cwd: string, env?: Record<string, string> }} options
 * @returns {Promise<void>}
 */
export async function runExpo(expoArguments, { cwd, env }) {
  await execa('expo', expoArguments, {
    cwd,
    env: { EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...env },
    preferLocal: true,
    localDir: PROJECT_DIRECTORY,
    stdin: 'ignore',
  });
}
