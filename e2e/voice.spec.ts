import { expect, test } from './support/fixtures';

const TRANSCRIPT = 'आप कैसे हैं';

test('acceptance check 5: a transcript fills the input and is translated', async ({
  app,
  speechServer,
}) => {
  speechServer.transcript = TRANSCRIPT;

  await app.recordAudio();

  await expect(app.input).toHaveValue(TRANSCRIPT);
  await expect(app.output).toHaveText('તમે કેમ છો');
  expect(speechServer.receivedAudioSeconds).toBeGreaterThan(1);
});

test('reports an empty transcript', async ({ app, page, speechServer }) => {
  speechServer.transcript = '';

  await app.recordAudio();

  await expect(page.getByText("Didn't catch that")).toBeVisible();
  expect(speechServer.receivedAudioSeconds).toBeGreaterThan(1);
});

test('reports that voice input is unavailable for a language with no speech server', async ({
  app,
  page,
}) => {
  await app.tapButton('Swap languages');

  await app.recordAudio();

  await expect(page.getByText("Voice input isn't available")).toBeVisible();
});
