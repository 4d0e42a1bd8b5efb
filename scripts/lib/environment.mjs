import { fileURLToPath } from 'node:url';

import { config } from 'dotenv';
import which from 'which';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/postgres';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/**
 * Returns the variables of `.env`, overridden by those of `process.env`, which stays unchanged.
 *
 * @returns {Record<string, string | undefined>}
 */
export function readEnvironment() {
  const environment = { ...process.env };
  config({ path: new URL('../../.env', import.meta.url), processEnv: environment, quiet: true });
  return environment;
}

/** @returns {string} */
export function getDatabaseUrl() {
  return readEnvironment().DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** @returns {string} The absolute path of the browser that Playwright drives. */
export function getChromiumPath() {
  const configuredPath = readEnvironment().CHROMIUM_PATH;
  const commands = configuredPath ? [configuredPath] : CHROMIUM_COMMANDS;
  const path = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error(
      `Cannot find ${commands.join(' or ')}: install Chromium, or set CHROMIUM_PATH to its executable`,
    );
  }
  return path;
}
