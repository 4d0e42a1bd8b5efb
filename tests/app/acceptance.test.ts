import { screen } from '@testing-library/react-native';
import { Linking, Share, StyleSheet } from 'react-native';

import {
  getButton,
  getInput,
  GUJARATI_GREETING,
  HINDI_GREETING,
  launchApp,
  launchWithResult,
  openTab,
  pressButton,
  pressControl,
  queryOutput,
  queryRows,
  recordSpeech,
  restartApp,
  setInput,
  setSlider,
  typeText,
} from '../support/app';
import { device } from '../support/device';
import { recorder, speech } from '../support/nativeModules';
import { createRecords } from '../support/records';

test('1. translates Hindi to Gujarati and saves one history item', async () => {
  await launchApp();

  await typeText('नमस्ते, आप कैसे हैं?');
  await pressButton('Translate');

  expect(queryOutput()).toHaveTextContent('નમસ્તે, તમે કેમ છો?');
  await openTab('History');
  expect(queryRows()).toHaveLength(1);
});

test('2. swap reverses the direction and moves the output into the input', async () => {
  await launchWithResult();

  await pressButton('Swap languages');

  expect(screen.getByLabelText('From Gujarati')).toBeOnTheScreen();
  expect(screen.getByLabelText('To Hindi')).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue(GUJARATI_GREETING);
});

test('3. transliterates while typing and shows suggestion chips', async () => {
  await launchApp({ settings: { direction: 'gu-hi' } });

  await typeText('नमस ');

  expect(getInput().props.value).toBe('નમસ ');
  expect(getButton('નમસ્તે')).toBeOnTheScreen();
});

test('4. a denied microphone shows an explanation and starts no recording', async () => {
  device.isMicrophoneAllowed = false;
  await launchApp();

  await pressButton('Voice input');

  expect(screen.getByText('Mitthu needs your microphone')).toBeOnTheScreen();
  expect(getButton('Open settings')).toBeOnTheScreen();
  expect(recorder.record).not.toHaveBeenCalled();
});

test('5. voice input fills the input and translates it', async () => {
  await launchApp();

  await recordSpeech();

  expect(getInput()).toHaveDisplayValue('स्टेशन कहाँ है?');
  expect(queryOutput()).toHaveTextContent('સ્ટેશન ક્યાં છે?');
});

test('6. playback uses the pitch from Settings', async () => {
  await launchWithResult();
  await openTab('Settings');
  await setSlider('Pitch', 1.8);
  await openTab('Translate');

  await pressButton('Listen');

  expect(speech.speak).toHaveBeenCalledWith(
    GUJARATI_GREETING,
    expect.objectContaining({ pitch: 1.8 }),
  );
});

test('7. Favorites lists a starred result until it is un-starred', async () => {
  await launchWithResult();

  await pressButton('Add to favorites');
  await openTab('Favorites');
  expect(queryRows()).toHaveLength(1);

  await pressButton('Remove from favorites');
  expect(screen.getByText('Star a translation to keep it here')).toBeOnTheScreen();
});

test('8. Clear all empties History after confirmation', async () => {
  await launchApp({ records: createRecords(3) });
  await openTab('History');
  expect(queryRows()).toHaveLength(3);

  await pressButton('Clear all');
  await pressButton('Clear history');

  expect(screen.getByText('No translations yet')).toBeOnTheScreen();
});

test('9. offline, Translate is disabled, the banner shows and History opens', async () => {
  device.isConnected = false;
  await launchApp({ records: createRecords(1) });

  await setInput(HINDI_GREETING);

  expect(getButton('Translate')).toBeDisabled();
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  await openTab('History');
  expect(queryRows()).toHaveLength(1);
});

test('10. pasting 6000 characters keeps 5000 and shows the notice', async () => {
  device.clipboardText = 'क'.repeat(6000);
  await launchApp();

  await pressButton('Paste');

  expect(getInput()).toHaveDisplayValue('क'.repeat(5000));
  expect(screen.getByText('Trimmed to 5000 characters')).toBeOnTheScreen();
});

test('11. the dark theme applies to all screens and persists after a restart', async () => {
  async function readScreenBackgrounds() {
    const backgrounds = [];
    for (const tabName of ['Translate', 'History', 'Favorites', 'Settings']) {
      await openTab(tabName);
      backgrounds.push(
        StyleSheet.flatten(screen.getByTestId('screen').props.style).backgroundColor,
      );
    }
    return backgrounds;
  }
  const expected = Array(4).fill('#151718');
  await launchApp();
  await openTab('Settings');

  await pressControl('radio', 'Dark');
  expect(await readScreenBackgrounds()).toEqual(expected);

  await restartApp();
  expect(await readScreenBackgrounds()).toEqual(expected);
});

test('12. the WhatsApp button opens the share sheet when WhatsApp is not installed', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(false);
  await launchWithResult();

  await pressButton('Share on WhatsApp');

  expect(Share.share).toHaveBeenCalledWith({ message: GUJARATI_GREETING });
  expect(Linking.openURL).not.toHaveBeenCalled();
});
