import { expect, test } from './support/fixtures';

const GREETING = 'नमस्ते, आप कैसे हैं?';

test('acceptance check 1: translates Hindi to Gujarati and saves one item', async ({ app }) => {
  await app.input.pressSequentially(GREETING);
  await app.tapButton('Translate');

  await expect(app.output).toHaveText(/^\p{Script=Gujarati}+, તમે કેમ છો\?$/u);
  await app.openTab('History');
  await expect(app.listRows).toHaveCount(1);
});

test('acceptance check 2: swap moves the Gujarati output into the input', async ({ app, page }) => {
  const outputText = await app.translateText(GREETING);

  await app.tapButton('Swap languages');

  await expect(page.getByRole('heading', { name: 'From Gujarati' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'To Hindi' })).toBeVisible();
  await expect(app.input).toHaveValue(outputText);
});

test('translates Gujarati to Hindi', async ({ app }) => {
  await app.tapButton('Swap languages');

  await app.submitText('દુકાન બંધ છે.');

  await expect(app.output).toHaveText('दुकान बंद है।');
});

test('keeps numbers, emoji, URLs and line breaks', async ({ app }) => {
  const unchangedLines = '\n\n₹1,25,500.50 🙏🏽\nhttps://example.org/a?b=1';

  const outputText = await app.translateText(`पानी${unchangedLines}`);

  expect(outputText).toBe(`પાણી${unchangedLines}`);
});

test('the server accepts a paste that the app trimmed to 5000 characters', async ({
  app,
  page,
}) => {
  // An emoji is one code point and two UTF-16 code units, so both sides must count alike.
  const clipboardText = 'घर 🙂\n'.repeat(1200);
  await page.evaluate((text) => navigator.clipboard.writeText(text), clipboardText);

  await app.tapButton('Paste');
  await expect(page.getByText('Trimmed to 5000 characters')).toBeVisible();
  await app.tapButton('Translate');

  await expect(app.output).toHaveText('ઘર 🙂\n'.repeat(1000));
});

test.describe('romanized input', () => {
  test('translates Hindi in Latin letters', async ({ app }) => {
    await app.submitText('aap kaise hain');

    await expect(app.output).toHaveText('તમે કેમ છો');
  });

  test('translates Gujarati in Latin letters', async ({ app }) => {
    await app.tapButton('Swap languages');

    await app.submitText('dukan bandh che');

    await expect(app.output).toHaveText('दुकान बंद है');
  });

  test('refuses English and keeps the input', async ({ app, page }) => {
    const englishText = 'Where is the nearest railway station?';

    await app.submitText(englishText);

    await expect(page.getByRole('alert')).toHaveText("This doesn't look like Hindi or Gujarati");
    await expect(app.output).toBeHidden();
    await expect(app.input).toHaveValue(englishText);
  });
});
