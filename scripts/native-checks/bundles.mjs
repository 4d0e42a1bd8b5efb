import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { PROJECT_DIRECTORY } from '../lib/environment.mjs';
import { runExpo } from '../lib/expo.mjs';

const PLATFORMS = ['android', 'ios'];
/** The Hermes compiler has no build for Linux on Arm. */
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

describe('expo export', () => {
  let outputDirectory = '';

  /** @param {string} relativePath */
  const readJson = async (relativePath) =>
    JSON.parse(await readFile(path.join(outputDirectory, relativePath), 'utf8'));

  /**
   * @param {string} platform
   * @returns {Promise<string[]>} The path of each bundled module, from the project root.
   */
  async function listBundledModules(platform) {
    const { fileMetadata } = await readJson('metadata.json');
    const { sources } = await readJson(`${fileMetadata[platform].bundle}.map`);
    return sources;
  }

  before(async () => {
    outputDirectory = await mkdtemp(path.join(tmpdir(), 'mitthu-export-'));
    await runExpo(
      [
        'export',
        ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
        ...['--source-maps', 'external', '--output-dir', outputDirectory],
        ...(canCompileBytecode ? [] : ['--no-bytecode']),
      ],
      { cwd: PROJECT_DIRECTORY, env: { EXPO_PUBLIC_API_URL: 'https://api.example.org' } },
    );
  });

  after(() => rm(outputDirectory, { recursive: true, force: true }));

  for (const platform of PLATFORMS) {
    it(`bundles the production entry point for ${platform}`, async () => {
      assert.ok((await listBundledModules(platform)).includes('/index.ts'));
    });

    it(`bundles nothing from dev/ for ${platform}`, async () => {
      const modules = await listBundledModules(platform);

      const devModules = modules.filter((modulePath) => modulePath.startsWith('/dev/'));

      assert.deepEqual(devModules, []);
    });
  }
});
