import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import {
  GUJARATI_GREETING,
  launchApp,
  launchWithResult,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  setSlider,
  translateText,
} from '../support/app';
import { speech } from '../support/nativeModules';

async function launchOnSettings() {
  await launchApp();
  await openTab('Settings');
}

test.each([
  ['Pitch', { minimumValue: 5, maximumValue: 20, step: 1 }],
  ['Speed', { minimumValue: 5, maximumValue: 15, step: 1 }],
])('the %s slider covers its range in tenths', async (label, expected) => {
  await launchOnSettings();
  expect(screen.getByLabelText(label).props).toMatchObject(expected);
});

test('the Test voice button plays a sample at the chosen pitch and rate', async () => {
  await launchOnSettings();
  await setSlider('Pitch', 0.7);
  await setSlider('Speed', 1.3);
  await pressButton('Test voice');
  expect(speech.speak.mock.lastCall[1]).toMatchObject({ language: 'gu', pitch: 0.7, rate: 1.3 });
});

test('a translation is not spoken by default', async () => {
  await launchWithResult();
  expect(speech.speak).not.toHaveBeenCalled();
});

test('Auto-speak reads each translation aloud', async () => {
  await launchOnSettings();
  await pressControl('switch', 'Auto-speak');
  await openTab('Translate');
  await translateText();
  expect(speech.speak.mock.lastCall[0]).toBe(GUJARATI_GREETING);
});

test('a switch keeps its value after a restart', async () => {
  await launchOnSettings();
  await pressControl('switch', 'Save history');
  await restartApp();
  await openTab('Settings');
  expect(screen.getByRole('switch', { name: 'Save history' })).not.toBeChecked();
});

test.each([
  ['system', '#151718'],
  ['default', '#F8F9FA'],
] as const)(
  'on a dark phone, the %s theme has the background %s',
  async (theme, backgroundColor) => {
    jest.mocked(useColorScheme).mockReturnValue('dark');
    await launchApp({ settings: { theme } });
    expect(screen.getByTestId('screen')).toHaveStyle({ backgroundColor });
  },
);

test('a setting that cannot be stored shows a notice', async () => {
  await launchOnSettings();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await pressControl('radio', 'Dark');
  expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
});

test('the screen shows the privacy note', async () => {
  await launchOnSettings();
  expect(screen.getByText(/No account and no tracking/)).toBeOnTheScreen();
});

test('the screen shows the version', async () => {
  await launchOnSettings();
  expect(screen.getByText(/^Mitthu \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});
