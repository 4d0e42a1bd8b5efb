import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import {
  GUJARATI_GREETING,
  launchApp,
  launchWithResult,
  pressButton,
  translateText,
} from '../support/app';
import { device } from '../support/device';

test('the pronunciation line shows the output in the source script', async () => {
  await launchWithResult();
  expect(screen.getByTestId('pronunciation-text')).toHaveTextContent('नमस्ते, तमे केम छो?');
});

test('Copy puts the output on the clipboard', async () => {
  await launchWithResult();
  await pressButton('Copy translation');
  expect(device.clipboardText).toBe(GUJARATI_GREETING);
});

test('Share sends only the output', async () => {
  await launchWithResult();
  await pressButton('Share');
  expect(Share.share).toHaveBeenCalledWith({ message: GUJARATI_GREETING });
});

test('a failed share shows a notice', async () => {
  jest.mocked(Share.share).mockRejectedValueOnce(new Error('No activity'));
  await launchWithResult();
  await pressButton('Share');
  expect(screen.getByText("Couldn't share that, try again")).toBeOnTheScreen();
});

test('WhatsApp receives URL syntax in the output as text', async () => {
  await launchApp();
  await translateText('a&phone=1 #2 100%');
  await pressButton('Share on WhatsApp');
  expect(Linking.openURL).toHaveBeenCalledWith(
    'whatsapp://send?text=a%26phone%3D1%20%232%20100%25',
  );
  expect(Share.share).not.toHaveBeenCalled();
});

test.each(['canOpenURL', 'openURL'] as const)(
  'the share sheet opens when %s rejects the WhatsApp URL',
  async (method) => {
    jest.mocked(Linking[method]).mockRejectedValueOnce(new Error('Unable to open URL'));
    await launchWithResult();
    await pressButton('Share on WhatsApp');
    expect(Share.share).toHaveBeenCalledWith({ message: GUJARATI_GREETING });
  },
);
