import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  advanceTime,
  createDeferredResponse,
  getButton,
  GUJARATI_GREETING,
  launchApp,
  launchWithResult,
  pressButton,
  translateText,
} from '../support/app';
import { device, GUJARATI_VOICE, HINDI_VOICE } from '../support/device';
import { audio, speech } from '../support/nativeModules';

async function launchAndListen(storedData?: Parameters<typeof launchApp>[0]) {
  await launchWithResult(storedData);
  await pressButton('Listen');
}

async function emitSpeechEvent(callbackName: 'onDone' | 'onError') {
  const [, options] = speech.speak.mock.lastCall;
  await act(() => options[callbackName]());
}

describe('playback', () => {
  test('Listen uses the target-language voice and a bare language code', async () => {
    await launchAndListen();
    expect(speech.speak.mock.lastCall).toMatchObject([
      GUJARATI_GREETING,
      { language: 'gu', voice: GUJARATI_VOICE.identifier, pitch: 1, rate: 1 },
    ]);
  });

  test('Listen plays in silent mode', async () => {
    await launchAndListen();
    expect(audio.setAudioModeAsync).toHaveBeenCalledWith({
      allowsRecording: false,
      playsInSilentMode: true,
    });
  });

  test('a second tap stops playback', async () => {
    await launchAndListen();
    await pressButton('Stop');
    expect(speech.stop).toHaveBeenCalledTimes(1);
    expect(getButton('Listen')).toBeOnTheScreen();
  });

  test('Stop before the speech engine is ready plays nothing', async () => {
    const voices = createDeferredResponse<typeof device.voices>();
    speech.getAvailableVoicesAsync.mockReturnValueOnce(voices.promise);
    await launchAndListen();
    await pressButton('Stop');
    await voices.resolve(device.voices);
    expect(speech.speak).not.toHaveBeenCalled();
  });

  test('the button returns to Listen when playback ends', async () => {
    await launchAndListen();
    await emitSpeechEvent('onDone');
    expect(getButton('Listen')).toBeOnTheScreen();
  });

  test.each(['Clear text', 'Voice input'])('%s stops playback', async (buttonName) => {
    await launchAndListen();
    await pressButton(buttonName);
    expect(speech.stop).toHaveBeenCalled();
  });

  test("long text is spoken whole, in chunks under the platform's limit", async () => {
    await launchApp();
    await translateText('दूध लो। '.repeat(625));
    await pressButton('Listen');
    await emitSpeechEvent('onDone');

    const chunks = speech.speak.mock.calls.map(([chunk]) => chunk);
    expect(chunks.join('')).toBe('દૂધ લો। '.repeat(625).trim());
    expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThan(
      speech.maxSpeechInputLength,
    );
  });

  test('a playback error shows a notice', async () => {
    await launchAndListen();
    await emitSpeechEvent('onError');
    expect(screen.getByText("Couldn't read that aloud, try again")).toBeOnTheScreen();
  });

  test('a speech engine that never starts shows a notice', async () => {
    speech.getAvailableVoicesAsync.mockReturnValueOnce(new Promise(() => {}));
    await launchAndListen();
    await advanceTime(5000);
    expect(screen.getByText("Couldn't read that aloud, try again")).toBeOnTheScreen();
  });
});

describe('missing voice', () => {
  beforeEach(() => {
    device.voices = [HINDI_VOICE];
  });

  test('the app suggests installing one from the speech settings', async () => {
    await launchAndListen();
    expect(screen.getByText('No Gujarati voice')).toBeOnTheScreen();
    expect(screen.getByText(/^Install .* speech settings/)).toBeOnTheScreen();
    expect(speech.speak).not.toHaveBeenCalled();
  });

  test('only Android has a link to the speech settings', async () => {
    await launchAndListen();
    expect(screen.queryAllByText('Open speech settings')).toHaveLength(
      Platform.OS === 'android' ? 1 : 0,
    );
  });

  test('the Hindi voice can read the pronunciation line', async () => {
    await launchAndListen();
    await pressButton('Use Hindi voice');
    expect(speech.speak.mock.lastCall).toMatchObject(['नमस्ते, तमे केम छो?', { language: 'hi' }]);
  });

  test('an accepted Hindi voice is used again without the dialog', async () => {
    await launchAndListen();
    await pressButton('Use Hindi voice');
    await pressButton('Stop');
    await pressButton('Listen');
    expect(speech.speak).toHaveBeenCalledTimes(2);
  });

  test('the Hindi voice is not offered if it is missing too', async () => {
    device.voices = [];
    await launchAndListen();
    expect(screen.queryByText('Use Hindi voice')).toBeNull();
  });

  test('a voice that sends text over the network counts as missing', async () => {
    device.voices = [{ identifier: 'gu-in-x-guc-network', language: 'gu-IN' }];
    await launchAndListen();
    expect(screen.getByText('No Gujarati voice')).toBeOnTheScreen();
  });

  test('a voice installed later is used without a restart', async () => {
    await launchAndListen();
    await pressButton('Not now');
    device.voices = [GUJARATI_VOICE];
    await pressButton('Listen');
    expect(speech.speak.mock.lastCall).toMatchObject([GUJARATI_GREETING, { language: 'gu' }]);
  });
});
