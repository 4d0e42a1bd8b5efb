import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  for (const sourceText of ['पानी', 'लड़का', 'चावल']) await app.translateText(sourceText);
  await app.openTab('History');
  await expect(app.listRows).toHaveCount(3);
});

test('keeps its items after a restart, newest first', async ({ app }) => {
  await app.launchApp();
  await app.openTab('History');

  await expect(app.listRows).toHaveText([/चावल/, /लड़का/, /पानी/]);
});

test('search filters by output text', async ({ app }) => {
  await app.searchBox.fill('છોકરો');

  await expect(app.listRows).toHaveText([/लड़का/]);
});

test('tapping an item loads it into Translate', async ({ app }) => {
  await app.listRows.filter({ hasText: 'पानी' }).tap();

  await expect(app.input).toHaveValue('पानी');
  await expect(app.output).toHaveText('પાણી');
});

test('acceptance check 8: Clear all shows the empty state', async ({ app, page }) => {
  await app.tapButton('Clear all');
  await app.tapButton('Clear history');

  await expect(page.getByText('No translations yet')).toBeVisible();
});

test.describe('after a swipe and Delete', () => {
  test.beforeEach(async ({ app }) => {
    await app.swipeRow(app.listRows.filter({ hasText: 'लड़का' }));
    await app.tapButton('Delete');
    await expect(app.listRows).toHaveCount(2);
  });

  test('the item stays deleted after a restart', async ({ app }) => {
    await app.launchApp();
    await app.openTab('History');

    await expect(app.listRows).toHaveText([/चावल/, /पानी/]);
  });

  test('Undo restores the item', async ({ app }) => {
    await app.tapButton('Undo');

    await expect(app.listRows.filter({ hasText: 'लड़का' })).toBeVisible();
  });
});
