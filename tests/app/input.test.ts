import { fireEvent, screen } from '@testing-library/react-native';

import { readRecords } from '@/services/storage';

import {
  getButton,
  getInput,
  GUJARATI_GREETING,
  HINDI_GREETING,
  launchApp,
  launchWithResult,
  pressButton,
  queryOutput,
  setInput,
  translateText,
  typeText,
} from '../support/app';
import { device } from '../support/device';
import { clipboard } from '../support/nativeModules';

describe('validation', () => {
  test.each([
    ['empty', ''],
    ['only whitespace', ' \n\u00A0'],
    ['only invisible characters', '\u200B\u200D\uFEFF'],
  ])('Translate is disabled when the input is %s', async (_, text) => {
    await launchApp();
    await setInput(text);
    expect(getButton('Translate')).toBeDisabled();
  });

  test('the input is trimmed before it is sent', async () => {
    const api = await launchApp();
    await translateText('  दूध\nचावल \n');
    expect(api.translateText.mock.lastCall?.[0]).toEqual({
      text: 'दूध\nचावल',
      from: 'hi',
      to: 'gu',
    });
  });

  test('the counter counts code points', async () => {
    await launchApp();
    await setInput('नमस्ते🙂');
    expect(screen.getByText('7/5000')).toBeOnTheScreen();
  });

  test('typing at the start of a full input keeps the existing text', async () => {
    const fullText = `${'क'.repeat(4999)}ख`;
    await launchApp();
    await setInput(fullText);
    await setInput(`ग${fullText}`);
    expect(getInput()).toHaveDisplayValue(fullText);
  });

  test.each([
    ['hi-gu', 'Type in Hindi. English letters work too: “aap kaise hain”'],
    ['gu-hi', 'Type in Gujarati. English letters work too: “tame kem cho”'],
  ] as const)('the %s placeholder says that Latin letters work', async (direction, expected) => {
    await launchApp({ settings: { direction } });
    expect(getInput()).toHaveProp('placeholder', expected);
  });
});

describe('clipboard', () => {
  async function selectInputRange(start: number, end: number) {
    await fireEvent(getInput(), 'selectionChange', { nativeEvent: { selection: { start, end } } });
  }

  test('Paste appends to an input without focus', async () => {
    device.clipboardText = 'चावल';
    await launchApp();
    await setInput('दूध ');
    await selectInputRange(0, 0);
    device.isInputFocused = false;
    await pressButton('Paste');
    expect(getInput()).toHaveDisplayValue('दूध चावल');
  });

  test('Paste replaces the selection of a focused input', async () => {
    device.clipboardText = 'दो';
    await launchApp();
    await setInput('एक चाय');
    await selectInputRange(0, 2);
    await pressButton('Paste');
    expect(getInput()).toHaveDisplayValue('दो चाय');
  });

  test('an empty or denied clipboard leaves the input and result unchanged', async () => {
    await launchWithResult();
    await pressButton('Paste');
    expect(screen.getByText('Nothing to paste')).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue(HINDI_GREETING);
    expect(queryOutput()).toBeOnTheScreen();
  });

  test("an overlong paste from the system's menu shows the notice", async () => {
    await launchApp();
    await setInput('दो '.repeat(2000));
    expect(screen.getByText('5000/5000')).toBeOnTheScreen();
    expect(screen.getByText('Trimmed to 5000 characters')).toBeOnTheScreen();
  });

  test('a pasted translation is stored with the paste input mode', async () => {
    device.clipboardText = 'दूध';
    await launchApp();
    await pressButton('Paste');
    await pressButton('Translate');
    expect(await readRecords()).toMatchObject([{ inputMode: 'paste' }]);
  });

  test('Copy puts the input on the clipboard', async () => {
    await launchWithResult();
    await pressButton('Copy text');
    expect(device.clipboardText).toBe(HINDI_GREETING);
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  test('a failed copy shows a notice', async () => {
    clipboard.setStringAsync.mockRejectedValueOnce(new Error('Clipboard is unavailable'));
    await launchWithResult();
    await pressButton('Copy text');
    expect(screen.getByText("Couldn't copy that, try again")).toBeOnTheScreen();
  });
});

describe('transliteration', () => {
  const settings = { direction: 'gu-hi' } as const;

  test('typing stays in Devanagari when the source is Hindi', async () => {
    await launchApp();
    await typeText('नमस');
    expect(getInput()).toHaveDisplayValue('नमस');
  });

  test('a character without a Gujarati counterpart passes through', async () => {
    await launchApp({ settings });
    await typeText('कऴ।');
    expect(getInput()).toHaveDisplayValue('કऴ।');
  });

  test("several words from the system's paste menu keep their script", async () => {
    await launchApp({ settings });
    await setInput(HINDI_GREETING);
    expect(getInput()).toHaveDisplayValue(HINDI_GREETING);
  });

  test('typing after a paste converts only the typed characters', async () => {
    device.clipboardText = 'दूध ';
    await launchApp({ settings });
    await pressButton('Paste');
    await typeText('छे');
    expect(getInput()).toHaveDisplayValue('दूध છે');
  });

  test('a keyboard that rewrites its composing word duplicates nothing', async () => {
    await launchApp({ settings });
    await typeText('मने पा');
    await setInput('મને पानि');
    expect(getInput()).toHaveDisplayValue('મને પાનિ');
  });
});

describe('shortcuts', () => {
  test('a phrase chip fills the input and translates it', async () => {
    await launchApp();
    await pressButton('यह कितने का है?');
    expect(queryOutput()).toHaveTextContent('આ કેટલાનું છે?');
  });

  test('input in the target script translates from that language in one tap', async () => {
    await launchApp();
    await setInput(GUJARATI_GREETING);
    await pressButton('Translate from Gujarati');
    expect(screen.getByLabelText('From Gujarati')).toBeOnTheScreen();
    expect(queryOutput()).toHaveTextContent(HINDI_GREETING);
  });

  test('input that is mostly in the source script shows no hint', async () => {
    await launchApp();
    await setInput('मुझे થેપલા चाहिए');
    expect(screen.queryByText('Translate from Gujarati')).toBeNull();
  });

  test('Clear removes the input and the result', async () => {
    await launchWithResult();
    await pressButton('Clear text');
    expect(getInput()).toHaveDisplayValue('');
    expect(screen.getByText('What shall we say?')).toBeOnTheScreen();
  });
});
