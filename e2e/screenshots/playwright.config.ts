import { defineConfig } from '@playwright/test';

import { getChromiumPath } from '../../scripts/lib/environment.mjs';
import { configurePreviewServer } from '../support/previewServer';
import type { DisplayOptions } from './fixtures';

const PREVIEW_URL = new URL('http://127.0.0.1:8110');

const STANDARD_PHONE = { viewport: { width: 390, height: 844 }, safeArea: { top: 47, bottom: 20 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, safeArea: { top: 20, bottom: 0 } };

export default defineConfig<DisplayOptions>({
  outputDir: '../../test-results/screenshots',
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: PREVIEW_URL.origin,
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: getChromiumPath() },
  },
  // Each project writes to screenshots/<name>/.
  projects: [
    { name: 'default', use: STANDARD_PHONE },
    { name: 'dark', use: { ...STANDARD_PHONE, theme: 'dark' } },
    { name: 'small', use: SMALL_PHONE },
    { name: 'small-large-text', use: { ...SMALL_PHONE, fontScale: 1.5 } },
  ],
  webServer: configurePreviewServer(PREVIEW_URL),
});
