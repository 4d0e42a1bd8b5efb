import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

import { getDatabaseUrl } from '../../scripts/lib/environment.mjs';
import { startServer } from '../../scripts/lib/server.mjs';
import { API_URL, PREVIEW_URL, SPEECH_SERVER_URL } from './addresses';

/** Locates ffmpeg and the database login. A developer's model keys must not reach the tests. */
const INHERITED_VARIABLE_PATTERN = /^(PATH|HOME|PG[A-Z]+)$/i;

async function dropSchema(schema: string): Promise<void> {
  // The Go driver has the same default for a URL without a role.
  pg.defaults.user = userInfo().username;
  const client = new pg.Client(getDatabaseUrl());
  await client.connect();
  try {
    await client.query(`DROP SCHEMA IF EXISTS ${pg.escapeIdentifier(schema)} CASCADE`);
  } finally {
    await client.end();
  }
}

/** Starts the real server on a new schema, and returns the teardown that removes both. */
export default async function setUpServer(): Promise<() => Promise<void>> {
  const schema = `mitthu_e2e_${randomBytes(8).toString('hex')}`;
  const logLines: string[] = [];
  const server = await startServer(
    {
      ...Object.fromEntries(
        Object.entries(process.env).filter(([name]) => INHERITED_VARIABLE_PATTERN.test(name)),
      ),
      DATABASE_URL: getDatabaseUrl(),
      DATABASE_SCHEMA: schema,
      LISTEN_ADDRESS: API_URL.host,
      CORS_ALLOWED_ORIGINS: PREVIEW_URL.origin,
      // Gujarati has no speech server, so that one run also covers unavailable voice input.
      VOSK_HI_URL: SPEECH_SERVER_URL.origin,
    },
    (line) => logLines.push(line),
  );
  if (!server) {
    // If the database is the cause, no schema exists and the server's message is the useful one.
    await dropSchema(schema).catch(() => undefined);
    throw new Error(`The server did not start: ${logLines.join('\n')}`);
  }

  return async () => {
    await server.stop();
    await dropSchema(schema);
  };
}
