import { API_URL, PREVIEW_URL } from './support/addresses';
import { expect, test } from './support/fixtures';

test('contacts only its server and the host of its bundle', async ({
  app,
  page,
  requestedOrigins,
}) => {
  await page.clock.install();
  await app.launchApp();

  await app.translateText('पानी');
  for (const tabName of ['History', 'Favorites', 'Settings'] as const) await app.openTab(tabName);
  // Triggers periodic requests, such as a reachability probe.
  await page.clock.fastForward('05:00');
  await app.openTab('Translate');

  expect([...requestedOrigins]).toEqual([PREVIEW_URL.origin, API_URL.origin]);
});

test.describe('offline', () => {
  test.beforeEach(async ({ app, context, page }) => {
    await app.translateText('पानी');
    await context.setOffline(true);
    await expect(page.getByRole('alert')).toContainText('No connection');
  });

  test('acceptance check 9: disables Translate and still opens History', async ({ app }) => {
    await expect(app.getButton('Translate')).toBeDisabled();

    await app.openTab('History');

    await expect(app.listRows).toHaveText([/पानी/]);
  });

  test('disables voice input', async ({ app }) => {
    await expect(app.getButton('Voice input')).toBeDisabled();
  });

  test('translates again when the connection returns', async ({ app, context, page }) => {
    await context.setOffline(false);

    await app.submitText('लड़का');

    await expect(app.output).toHaveText('છોકરો');
    await expect(page.getByText('No connection')).toBeHidden();
  });
});
