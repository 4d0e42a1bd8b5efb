import type { PlaywrightTestConfig } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../scripts/lib/environment.mjs';
import { API_URL } from './addresses';

/** Exports the development entry point for the web in production mode, and serves it at `url`. */
export function configurePreviewServer(url: URL): PlaywrightTestConfig['webServer'] {
  const exportDirectory = `../dist/preview-${url.port}`;
  return {
    command: [
      `npx expo export --platform web --output-dir ${exportDirectory}`,
      `npx expo serve ${exportDirectory} --port ${url.port}`,
    ].join(' && '),
    cwd: `${PROJECT_DIRECTORY}/dev`,
    env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: API_URL.origin },
    url: url.origin,
    timeout: 600_000,
  };
}
