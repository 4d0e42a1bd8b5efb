import { defineConfig } from '@playwright/test';

import { PREVIEW_URL } from './e2e/support/addresses';
import { configurePreviewServer } from './e2e/support/previewServer';
import { getChromiumPath, PROJECT_DIRECTORY } from './scripts/lib/environment.mjs';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: ['benchmarks/**', 'screenshots/**'],
  outputDir: 'test-results/e2e',
  globalSetup: `${PROJECT_DIRECTORY}/e2e/support/globalSetup.ts`,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL.origin,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    trace: 'retain-on-failure',
    launchOptions: {
      executablePath: getChromiumPath(),
      args: [
        '--use-fake-device-for-media-stream',
        // The fixtures record a request to another host, and this rule prevents its delivery.
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${PREVIEW_URL.hostname}`,
      ],
    },
  },
  webServer: configurePreviewServer(PREVIEW_URL),
});
