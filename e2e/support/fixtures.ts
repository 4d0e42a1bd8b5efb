import { test as base, expect } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './addresses';
import { AppPage } from './appPage';
import { type SpeechServer, startSpeechServer } from './speechServer';

const ALLOWED_ORIGINS = [PREVIEW_URL.origin, API_URL.origin];

interface Fixtures {
  /** The origin of each HTTP request and WebSocket that the app has attempted. */
  requestedOrigins: Set<string>;
  /** A fresh install. An uncaught exception or a request to another host fails the test. */
  app: AppPage;
  /** It has a fixed port, so only one test file may use it. */
  speechServer: SpeechServer;
}

export const test = base.extend<Fixtures>({
  async requestedOrigins({ page }, provideFixture) {
    const origins = new Set<string>();
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    page.on('websocket', (socket) => origins.add(new URL(socket.url()).origin));
    await provideFixture(origins);
  },

  async app({ page, requestedOrigins }, provideFixture) {
    const app = new AppPage(page);
    await app.launchApp();
    await provideFixture(app);

    expect(await page.pageErrors()).toEqual([]);
    expect(ALLOWED_ORIGINS).toEqual(expect.arrayContaining([...requestedOrigins]));
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async speechServer({}, provideFixture) {
    const speechServer = await startSpeechServer();
    await provideFixture(speechServer);
    await speechServer.close();
  },
});

export { expect };
