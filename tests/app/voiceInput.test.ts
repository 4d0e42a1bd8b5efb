import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { readRecords } from '@/services/storage';

import type { FakeBehavior } from '../../dev/fakeApi';
import {
  advanceTime,
  createDeferredResponse,
  getInput,
  GUJARATI_GREETING,
  HINDI_GREETING,
  launchApp,
  launchWithResult,
  pressButton,
  queryOutput,
  recordSpeech,
  setAppState,
  translateText,
} from '../support/app';
import { device } from '../support/device';
import {
  audio,
  fileSystem,
  nativeEvents,
  recorder,
  RECORDING_DIRECTORY_URI,
  speech,
} from '../support/nativeModules';

function querySheet() {
  return screen.queryByTestId('bottom-sheet');
}

function emitRecorderError() {
  nativeEvents.emit('recordingStatusUpdate', { hasError: true, url: null });
}

async function launchAndStartRecording() {
  const api = await launchApp();
  await pressButton('Voice input');
  await advanceTime(1000);
  return api;
}

async function launchAndRecord(behavior: FakeBehavior) {
  const api = await launchApp();
  api.setBehavior(behavior);
  await recordSpeech();
  return api;
}

describe('recording', () => {
  test('the sheet shows the recognition language', async () => {
    await launchApp({ settings: { direction: 'gu-hi' } });
    await pressButton('Voice input');
    expect(screen.getByText('ગુજરાતી · Gujarati')).toBeOnTheScreen();
  });

  test('the sheet shows the elapsed time', async () => {
    await launchApp();
    await pressButton('Voice input');
    await advanceTime(7100);
    expect(screen.getByRole('timer')).toHaveTextContent('0:07/ 1:00');
  });

  test.each([
    [-160, 4],
    [0, 84],
  ])('a level of %d dBFS draws a waveform bar of height %d', async (meteringDbfs, expected) => {
    device.meteringDbfs = meteringDbfs;
    await launchAndStartRecording();
    const bars = screen.getAllByTestId('waveform-bar', { includeHiddenElements: true });
    expect(bars.at(-1)).toHaveProp('height', expected);
  });

  test('recording stops by itself at 60 seconds and is sent once', async () => {
    const api = await launchAndStartRecording();
    await advanceTime(58_000);
    expect(recorder.stop).not.toHaveBeenCalled();

    await advanceTime(1000);

    expect(api.transcribeAudio).toHaveBeenCalledTimes(1);
  });

  test('the screen lock is disabled only during voice input', async () => {
    await launchAndStartRecording();
    expect(device.isScreenLockEnabled).toBe(false);

    await pressButton('Stop');

    expect(device.isScreenLockEnabled).toBe(true);
  });

  test('a recording under half a second is discarded', async () => {
    const api = await launchApp();
    await recordSpeech(100);
    expect(screen.getByText('That was too short')).toBeOnTheScreen();
    expect(api.transcribeAudio).not.toHaveBeenCalled();
    expect(device.fileUris.size).toBe(0);
  });

  test('a short recording that Android fails to finalize is reported as too short', async () => {
    recorder.stop.mockImplementationOnce(async () => emitRecorderError());
    await launchApp();
    await recordSpeech(100);
    expect(screen.getByText('That was too short')).toBeOnTheScreen();
  });

  test('a translation that arrives while the recorder starts is not spoken', async () => {
    const api = await launchApp({ settings: { autoSpeak: true } });
    api.setBehavior({ delayMs: 1000 });
    await translateText();
    recorder.prepareToRecordAsync.mockReturnValueOnce(new Promise(() => {}));

    await pressButton('Voice input');
    await advanceTime(1000);

    expect(speech.speak).not.toHaveBeenCalled();
  });

  test.each([
    ['Cancel', () => pressButton('Cancel')],
    ["Android's back button", () => fireEvent(screen.getByTestId('bottom-sheet'), 'requestClose')],
    ['moving to the background', () => setAppState('background')],
  ])('%s closes the sheet and discards the recording', async (_, dismissSheet) => {
    const api = await launchAndStartRecording();

    await dismissSheet();
    await advanceTime(60_000);

    expect(querySheet()).toBeNull();
    expect(recorder.getStatus().isRecording).toBe(false);
    expect(device.fileUris.size).toBe(0);
    expect(api.transcribeAudio).not.toHaveBeenCalled();
  });

  test('Cancel keeps the earlier input and result', async () => {
    await launchWithResult();
    await pressButton('Voice input');
    await pressButton('Cancel');
    expect(getInput()).toHaveDisplayValue(HINDI_GREETING);
    expect(queryOutput()).toHaveTextContent(GUJARATI_GREETING);
  });

  test('a second tap during the permission request starts no second recording', async () => {
    const permission = createDeferredResponse<{ granted: boolean; canAskAgain: boolean }>();
    audio.requestRecordingPermissionsAsync.mockReturnValueOnce(permission.promise);
    await launchApp();
    await pressButton('Voice input');
    await pressButton('Voice input');

    await permission.resolve({ granted: true, canAskAgain: true });

    expect(recorder.prepareToRecordAsync).toHaveBeenCalledTimes(1);
  });

  test('the audio mode allows recording only during the recording', async () => {
    await launchAndRecord({});
    expect(audio.setAudioModeAsync.mock.calls).toEqual([
      [{ allowsRecording: true, playsInSilentMode: true }],
      [{ allowsRecording: false, playsInSilentMode: true }],
    ]);
  });

  test('a recorder that cannot start shows an error', async () => {
    recorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('The microphone is in use'));
    await launchAndStartRecording();
    expect(screen.getByText("Couldn't use the microphone")).toBeOnTheScreen();
  });

  test('Try again records after a recorder was prepared but failed to start', async () => {
    recorder.record.mockImplementationOnce(() => {
      throw new Error('start failed');
    });
    await launchAndStartRecording();
    await pressButton('Try again');
    expect(screen.getByText('Listening…')).toBeOnTheScreen();
  });

  test('a native error during the recording shows an error', async () => {
    await launchAndStartRecording();
    await act(emitRecorderError);
    expect(screen.getByText("Couldn't use the microphone")).toBeOnTheScreen();
  });

  test("Open settings opens the app's page in the system settings", async () => {
    device.isMicrophoneAllowed = false;
    jest.mocked(Linking.openSettings).mockResolvedValueOnce();
    await launchAndStartRecording();
    await pressButton('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('transcription', () => {
  test('the upload is a file object, with the source language', async () => {
    const api = await launchAndRecord({});
    expect(api.transcribeAudio.mock.lastCall?.[0]).toStrictEqual({
      audio: new fileSystem.File(String(recorder.uri)),
      lang: 'hi',
    });
  });

  test('the transcribing stage is announced to screen readers', async () => {
    await launchAndRecord({ delayMs: Infinity });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Writing it down…');
  });

  test('the recording is deleted after it is transcribed', async () => {
    await launchAndRecord({});
    expect(device.fileUris.size).toBe(0);
  });

  test('a spoken translation is stored with the voice input mode', async () => {
    await launchAndRecord({});
    expect(await readRecords()).toMatchObject([{ inputMode: 'voice' }]);
  });

  test('an empty transcript shows "Didn\'t catch that"', async () => {
    const api = await launchAndRecord({ transcript: '' });
    expect(screen.getByText("Didn't catch that")).toBeOnTheScreen();
    expect(api.translateText).not.toHaveBeenCalled();
  });

  test('a server without a speech model shows that voice input is unavailable', async () => {
    await launchAndRecord({ errorCode: 'transcriber_not_configured' });
    expect(screen.getByText("Voice input isn't available")).toBeOnTheScreen();
  });

  test('Retry sends the same recording again', async () => {
    const api = await launchAndRecord({ errorCode: 'model_unavailable' });
    expect(device.fileUris.size).toBe(1);
    api.setBehavior({});

    await pressButton('Retry');

    expect(getInput()).toHaveDisplayValue('स्टेशन कहाँ है?');
    expect(recorder.record).toHaveBeenCalledTimes(1);
  });

  test('closing the sheet after a failure deletes the recording', async () => {
    await launchAndRecord({ errorCode: 'model_unavailable' });
    await pressButton('Cancel');
    expect(device.fileUris.size).toBe(0);
  });

  test("the timeout is 10 seconds plus the recording's duration", async () => {
    await launchAndRecord({ delayMs: Infinity });
    await advanceTime(10_500);
    expect(screen.getByText('Writing it down…')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText(/It took too long/)).toBeOnTheScreen();
  });

  test('a transcript that arrives after Cancel is ignored', async () => {
    const api = await launchApp();
    const response = createDeferredResponse<string>();
    api.transcribeAudio.mockReturnValueOnce(response.promise);
    await recordSpeech();
    await pressButton('Cancel');

    await response.resolve(HINDI_GREETING);

    expect(getInput()).toHaveDisplayValue('');
  });

  test('a recording left by an earlier run is deleted at launch', async () => {
    device.fileUris.add(`${RECORDING_DIRECTORY_URI}/recording-old.m4a`);
    await launchApp();
    expect(device.fileUris.size).toBe(0);
  });
});
