import { expect, test } from './support/fixtures';

const DEFAULT_BACKGROUND = 'rgb(248, 249, 250)';
const DARK_BACKGROUND = 'rgb(21, 23, 24)';

test('acceptance check 11: every screen stays dark after a restart', async ({ app, page }) => {
  await app.selectTheme('Dark');

  await app.launchApp();

  for (const tabName of ['Translate', 'History', 'Favorites', 'Settings'] as const) {
    await app.openTab(tabName);
    await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_BACKGROUND);
  }
});

test('the System theme follows the color scheme of the device', async ({ app, page }) => {
  await app.selectTheme('System');
  await expect(page.getByRole('main')).toHaveCSS('background-color', DEFAULT_BACKGROUND);

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_BACKGROUND);
});

test('keeps the direction after a restart', async ({ app, page }) => {
  await app.tapButton('Swap languages');

  await app.launchApp();

  await expect(page.getByRole('heading', { name: 'From Gujarati' })).toBeVisible();
});

for (const name of ['Pitch', 'Speed']) {
  test(`keeps the ${name} slider's value after a restart`, async ({ app, page }) => {
    const slider = page.getByRole('slider', { name });
    await app.openTab('Settings');
    await slider.tap({ position: { x: 1, y: 24 } });

    await app.launchApp();
    await app.openTab('Settings');

    await expect(slider).toHaveAttribute('aria-valuetext', /^0\.5/);
  });
}

for (const { name, isOnByDefault } of [
  { name: 'Auto-speak', isOnByDefault: false },
  { name: 'Save history', isOnByDefault: true },
]) {
  test(`keeps the ${name} switch's state after a restart`, async ({ app, page }) => {
    const toggle = page.getByRole('switch', { name });
    await app.openTab('Settings');
    await toggle.tap();

    await app.launchApp();
    await app.openTab('Settings');

    await expect(toggle).toBeChecked({ checked: !isOnByDefault });
  });
}
