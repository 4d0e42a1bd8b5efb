import { Linking } from 'react-native';

import { deviceSystem } from '@/services/system';

test('a phone without a speech settings activity opens the main settings', async () => {
  jest.mocked(Linking.sendIntent).mockRejectedValueOnce(new Error('Could not launch Intent'));
  await deviceSystem.openSpeechSettings();
  expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual([
    ['com.android.settings.TTS_SETTINGS'],
    ['android.settings.SETTINGS'],
  ]);
});
