import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { PROJECT_DIRECTORY } from '../lib/environment.mjs';
import { runExpo } from '../lib/expo.mjs';

// Node and TypeScript disagree on the shape of these CommonJS packages under `import`.
const require = createRequire(import.meta.url);
const { default: plist } = require('@expo/plist');
const { AndroidConfig } = require('expo/config-plugins');

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

describe('expo prebuild', () => {
  /** Prebuild edits package.json and creates android/ and ios/, so it runs on a copy. */
  let copyDirectory = '';

  /** @param {string} relativePath */
  const resolveOutput = (relativePath) => path.join(copyDirectory, relativePath);
  /** @param {string} relativePath */
  const readOutput = (relativePath) => readFile(resolveOutput(relativePath), 'utf8');

  before(async () => {
    copyDirectory = await mkdtemp(path.join(tmpdir(), 'mitthu-prebuild-'));
    for (const name of PREBUILD_INPUTS) {
      await cp(path.join(PROJECT_DIRECTORY, name), resolveOutput(name), { recursive: true });
    }
    const modulesDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
    await symlink(modulesDirectory, resolveOutput('node_modules'), 'junction');
    await runExpo(['prebuild', '--no-install'], { cwd: copyDirectory });
  });

  after(() => rm(copyDirectory, { recursive: true, force: true }));

  describe('Android', () => {
    const readManifest = () =>
      AndroidConfig.Manifest.readAndroidManifestAsync(
        resolveOutput('android/app/src/main/AndroidManifest.xml'),
      );
    const readApplication = async () =>
      AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());

    it('requests only the network, audio and vibration permissions', async () => {
      const { manifest } = await readManifest();

      const permissions = manifest['uses-permission']
        ?.filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name']);

      assert.deepEqual(permissions?.sort(), [
        'android.permission.INTERNET',
        'android.permission.MODIFY_AUDIO_SETTINGS',
        'android.permission.RECORD_AUDIO',
        'android.permission.VIBRATE',
      ]);
    });

    it('can query the whatsapp: scheme', async () => {
      const { manifest } = await readManifest();

      const schemes = manifest.queries
        .flatMap((query) => query.intent ?? [])
        .flatMap((intent) => intent.data ?? [])
        .map(({ $ }) => $['android:scheme']);

      assert.deepEqual(schemes, ['https', 'whatsapp']);
    });

    it('disables backup', async () => {
      assert.equal((await readApplication()).$['android:allowBackup'], 'false');
    });

    for (const section of ['cloud-backup', 'device-transfer']) {
      it(`excludes the database from ${section}`, async () => {
        const resource = (await readApplication()).$['android:dataExtractionRules'];

        const rules = await readOutput(`android/app/src/main/res/${resource?.slice(1)}.xml`);

        const exclusion = '<exclude domain="database" path="\\."/>';
        assert.match(rules, new RegExp(`<${section}>.*${exclusion}.*</${section}>`, 's'));
      });
    }

    it('declares no background service', async () => {
      assert.equal((await readApplication()).service, undefined);
    });

    it('does not enable cleartext traffic', async () => {
      assert.equal((await readApplication()).$['android:usesCleartextTraffic'], undefined);
    });

    it('raises the AsyncStorage limit to 50 MB', async () => {
      const properties = await readOutput('android/gradle.properties');

      assert.match(properties, /^AsyncStorage_db_size_in_MB=50$/m);
    });
  });

  describe('iOS', () => {
    const readInfoPlist = async () => plist.parse(await readOutput('ios/Mitthu/Info.plist'));

    it('requests only the microphone permission', async () => {
      const keys = Object.keys(await readInfoPlist());

      const permissionKeys = keys.filter((key) => key.endsWith('UsageDescription'));

      assert.deepEqual(permissionKeys, ['NSMicrophoneUsageDescription']);
    });

    it('can query the whatsapp: scheme', async () => {
      assert.deepEqual((await readInfoPlist()).LSApplicationQueriesSchemes, ['whatsapp']);
    });

    it('declares no background mode', async () => {
      assert.equal((await readInfoPlist()).UIBackgroundModes, undefined);
    });

    it('keeps App Transport Security on', async () => {
      assert.equal((await readInfoPlist()).NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
    });
  });
});
