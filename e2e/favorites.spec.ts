import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.translateText('चावल');
  await app.translateText('पानी');
  await app.tapButton('Add to favorites');
  await expect(app.getButton('Remove from favorites')).toBeVisible();
});

test('acceptance check 7: lists a starred result until it is un-starred', async ({ app, page }) => {
  await app.openTab('Favorites');
  await expect(app.listRows).toHaveText([/पानी/]);

  await app.tapButton('Remove from favorites');

  await expect(page.getByText('Star a translation to keep it here')).toBeVisible();
});

test('keeps a favorite after a restart', async ({ app }) => {
  await app.launchApp();
  await app.openTab('Favorites');

  await expect(app.listRows).toHaveText([/पानी/]);
});

test('keeps a favorite after Clear all', async ({ app }) => {
  await app.openTab('History');

  await app.tapButton('Clear all');
  await app.tapButton('Clear history');

  await app.openTab('Favorites');
  await expect(app.listRows).toHaveText([/पानी/]);
});
