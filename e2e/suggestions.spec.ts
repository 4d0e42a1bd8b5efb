import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.tapButton('Swap languages'));

test('acceptance check 3: transliterates typed Devanagari and shows chips', async ({ app }) => {
  await app.input.pressSequentially('नमस ');

  await expect(app.input).toHaveValue('નમસ ');
  await expect(app.suggestionChips).toContainText(['નમસ્તે']);
});

test('a chip replaces only the last word', async ({ app }) => {
  await app.input.pressSequentially('मने पानि, ');

  await app.tapButton('પાણી');

  await expect(app.input).toHaveValue('મને પાણી, ');
});

test('suggests Gujarati spellings of a Latin word', async ({ app }) => {
  await app.input.pressSequentially('pani ');

  await expect(app.suggestionChips.first()).toHaveText('પાણી');
});
