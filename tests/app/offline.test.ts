import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Share } from 'react-native';

import {
  getButton,
  getInput,
  HINDI_GREETING,
  launchApp,
  openTab,
  pressButton,
  setConnectivity,
  setInput,
  typeText,
} from '../support/app';
import { device } from '../support/device';
import { netInfo } from '../support/nativeModules';
import { createRecord } from '../support/records';

async function openFavoriteOffline() {
  device.isConnected = false;
  await launchApp({ records: [createRecord({ isFavorite: true })] });
  await openTab('Favorites');
  await pressButton(/दूध/);
}

test('a lost connection is announced to screen readers', async () => {
  await launchApp();
  await setConnectivity(false);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('No connection');
});

test('the microphone is disabled offline', async () => {
  device.isConnected = false;
  await launchApp();
  expect(getButton('Voice input')).toBeDisabled();
});

test('transliteration works offline, without a request', async () => {
  device.isConnected = false;
  const api = await launchApp({ settings: { direction: 'gu-hi' } });
  await typeText('नमस ');
  expect(getInput().props.value).toBe('નમસ ');
  expect(api.listAlternatives).not.toHaveBeenCalled();
});

test('a favorite can be copied offline', async () => {
  await openFavoriteOffline();
  await pressButton('Copy translation');
  expect(device.clipboardText).toBe('દૂધ');
});

test('a favorite can be shared offline', async () => {
  await openFavoriteOffline();
  await pressButton('Share');
  expect(Share.share).toHaveBeenCalledWith({ message: 'દૂધ' });
});

test('reconnecting removes the banner and enables Translate', async () => {
  device.isConnected = false;
  await launchApp();
  await setInput(HINDI_GREETING);
  await setConnectivity(true);
  expect(screen.queryByText('No connection')).toBeNull();
  expect(getButton('Translate')).toBeEnabled();
});

test('unknown connectivity shows no banner', async () => {
  device.isConnected = null;
  await launchApp();
  expect(screen.queryByText('No connection')).toBeNull();
});

test("NetInfo's third-party reachability probe is disabled", async () => {
  await launchApp();
  const [configuration] = netInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
