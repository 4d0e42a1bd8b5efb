import { screen } from '@testing-library/react-native';

import { REQUEST_ERROR_MESSAGES } from '@/constants/errorMessages';
import { errorCodeValues } from '@/services/api/schema.gen';
import { readRecords } from '@/services/storage';

import type { FakeBehavior } from '../../dev/fakeApi';
import {
  advanceTime,
  createDeferredResponse,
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
  setInput,
  translateText,
  typeText,
} from '../support/app';
import { device } from '../support/device';
import { createRecord } from '../support/records';

async function launchWithPendingRequest(storedData?: Parameters<typeof launchApp>[0]) {
  const api = await launchApp(storedData);
  const response = createDeferredResponse<string>();
  api.translateText.mockReturnValueOnce(response.promise);
  await translateText();
  return { response, signal: api.translateText.mock.lastCall?.[1] };
}

async function launchWithBehavior(behavior: FakeBehavior) {
  const api = await launchApp();
  api.setBehavior(behavior);
  await translateText();
  return api;
}

describe('status', () => {
  test('Translate is busy until the result arrives', async () => {
    const { response } = await launchWithPendingRequest();
    expect(getButton('Translating…')).toBeBusy();

    await response.resolve(GUJARATI_GREETING);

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
  test('a new request aborts the one in flight and ignores its response', async () => {
    const { response, signal } = await launchWithPendingRequest();
    await pressButton('Translating…');
    await response.resolve('જૂનો જવાબ');
    expect(signal?.aborted).toBe(true);
    expect(queryOutput()).toHaveTextContent(GUJARATI_GREETING);
  });

  test.each([
    ['Swap', () => pressButton('Swap languages')],
    ['Clear', () => pressButton('Clear text')],
    ['typing', () => typeText('!')],
  ])('after %s, a late response reaches neither the screen nor History', async (_, interrupt) => {
    const { response, signal } = await launchWithPendingRequest();
    await interrupt();
    await response.resolve(GUJARATI_GREETING);
    expect(signal?.aborted).toBe(true);
    expect(queryOutput()).toBeNull();
    expect(await readRecords()).toEqual([]);
  });

  test('a late response does not replace a loaded history item', async () => {
    const { response } = await launchWithPendingRequest({ records: [createRecord()] });
    await openTab('History');
    await pressButton(/दूध/);
    await response.resolve(GUJARATI_GREETING);
    expect(queryOutput()).toHaveTextContent('દૂધ');
  });

  test('editing the input removes the result', async () => {
    await launchWithResult();
    await typeText('!');
    expect(queryOutput()).toBeNull();
  });
});

describe('a word that the keyboard commits on blur', () => {
  test('is translated if Translate caused the blur', async () => {
    const api = await launchApp();
    api.translateText.mockReturnValueOnce(new Promise(() => {}));
    await translateText('dhanyavad');
    device.isInputFocused = false;

    await setInput('धन्यवाद');

    expect(queryOutput()).toHaveTextContent('આભાર');
  });

  test('is not sent without a tap on Translate', async () => {
    const api = await launchApp();
    device.isInputFocused = false;
    await setInput('धन्यवाद');
    expect(api.translateText).not.toHaveBeenCalled();
  });
});

describe('swap', () => {
  test('after an error, it keeps the input', async () => {
    await launchWithBehavior({ errorCode: 'internal_error' });
    await pressButton('Swap languages');
    expect(getInput()).toHaveDisplayValue(HINDI_GREETING);
  });

  test('an output over the limit is trimmed, with the notice', async () => {
    const { response } = await launchWithPendingRequest();
    await response.resolve('ક'.repeat(5200));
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
