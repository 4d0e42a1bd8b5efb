import { screen } from '@testing-library/react-native';

import { REQUEST_ERROR_MESSAGES } from '@/constants/errorMessages';
import { errorCodeValues } from '@/services/api/schema.gen';
import { readRecords } from '@/services/storage';

import type { FakeBehavior } from '../../dev/fakeApi';
import {
  advanceTime,
  createDeferredReply,
  getButton,
  getInput,
  GUJARATI_GREETING,
  HINDI_GREETING,
  launchApp,
  launchWithResult,
  openTab,
  pressButton,
  queryOutput,
  restartApp,
  translateText,
  typeText,
} from '../support/app';
import { createRecord } from '../support/records';

async function launchWithPendingRequest(storedData?: Parameters<typeof launchApp>[0]) {
  const api = await launchApp(storedData);
  const reply = createDeferredReply<string>();
  api.translateText.mockReturnValueOnce(reply.promise);
  await translateText();
  return { reply, signal: api.translateText.mock.lastCall?.[1] };
}

async function launchWithBehavior(behavior: FakeBehavior) {
  const api = await launchApp();
  api.setBehavior(behavior);
  await translateText();
  return api;
}

describe('status', () => {
  test('Translate is busy until the result arrives', async () => {
    const { reply } = await launchWithPendingRequest();
    expect(getButton('Translating…')).toBeBusy();

    await reply.resolve(GUJARATI_GREETING);

    expect(getButton('Translate')).not.toBeBusy();
    expect(queryOutput()).toHaveTextContent(GUJARATI_GREETING);
  });

  test('a request times out after 10 seconds', async () => {
    const { signal } = await launchWithPendingRequest();
    await advanceTime(9_500);
    expect(screen.queryByRole('alert')).toBeNull();

    await advanceTime(500);

    expect(screen.getByRole('alert')).toHaveTextContent('Translation timed out, retry');
    expect(signal?.aborted).toBe(true);
  });

  test.each(errorCodeValues)('the error %s shows its message', async (errorCode) => {
    await launchWithBehavior({ errorCode });
    expect(screen.getByRole('alert')).toHaveTextContent(REQUEST_ERROR_MESSAGES[errorCode]);
  });

  test('unsupported text shows a message and no translation', async () => {
    await launchWithBehavior({ errorCode: 'unsupported_language' });
    expect(screen.getByText("This doesn't look like Hindi or Gujarati")).toBeOnTheScreen();
    expect(queryOutput()).toBeNull();
  });

  test('unsupported Latin text can be sent as the other language in one tap', async () => {
    const api = await launchApp();
    api.setBehavior({ errorCode: 'unsupported_language' });
    await translateText('tame kem cho');
    await pressButton('Translate from Gujarati');
    expect(api.translateText.mock.lastCall?.[0]).toEqual({
      text: 'tame kem cho',
      from: 'gu',
      to: 'hi',
    });
  });

  test('an unreachable server shows a connection error', async () => {
    const api = await launchApp();
    api.translateText.mockRejectedValueOnce(new Error('fetch failed'));
    await translateText();
    expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
  });

  test('Retry replaces the error with the result', async () => {
    const api = await launchWithBehavior({ errorCode: 'model_unavailable' });
    api.setBehavior({});
    await pressButton('Retry');
    expect(queryOutput()).toHaveTextContent(GUJARATI_GREETING);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a failed translation is not saved', async () => {
    await launchWithBehavior({ errorCode: 'internal_error' });
    expect(await readRecords()).toEqual([]);
  });
});

describe('stale output', () => {
  test('a new request aborts the one in flight and ignores its reply', async () => {
    const { reply, signal } = await launchWithPendingRequest();
    await pressButton('Translating…');
    await reply.resolve('જૂનો જવાબ');
    expect(signal?.aborted).toBe(true);
    expect(queryOutput()).toHaveTextContent(GUJARATI_GREETING);
  });

  test.each([
    ['Swap', () => pressButton('Swap languages')],
    ['Clear', () => pressButton('Clear text')],
    ['typing', () => typeText('!')],
  ])('after %s, a late reply reaches neither the screen nor History', async (_, interrupt) => {
    const { reply, signal } = await launchWithPendingRequest();
    await interrupt();
    await reply.resolve(GUJARATI_GREETING);
    expect(signal?.aborted).toBe(true);
    expect(queryOutput()).toBeNull();
    expect(await readRecords()).toEqual([]);
  });

  test('a late reply does not replace a loaded history item', async () => {
    const { reply } = await launchWithPendingRequest({ records: [createRecord()] });
    await openTab('History');
    await pressButton(/दूध/);
    await reply.resolve(GUJARATI_GREETING);
    expect(queryOutput()).toHaveTextContent('દૂધ');
  });

  test('editing the input removes the result', async () => {
    await launchWithResult();
    await typeText('!');
    expect(queryOutput()).toBeNull();
  });
});

describe('swap', () => {
  test('after an error, it keeps the input', async () => {
    await launchWithBehavior({ errorCode: 'internal_error' });
    await pressButton('Swap languages');
    expect(getInput()).toHaveDisplayValue(HINDI_GREETING);
  });

  test('an output over the limit is trimmed, with the notice', async () => {
    const { reply } = await launchWithPendingRequest();
    await reply.resolve('ક'.repeat(5200));
    await pressButton('Swap languages');
    expect(getInput()).toHaveDisplayValue('ક'.repeat(5000));
    expect(screen.getByText('Trimmed to 5000 characters')).toBeOnTheScreen();
  });

  test('the direction persists after a restart', async () => {
    await launchApp();
    await pressButton('Swap languages');
    await restartApp();
    expect(screen.getByLabelText('From Gujarati')).toBeOnTheScreen();
  });
});
