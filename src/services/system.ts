import { Appearance, Linking } from 'react-native';

export interface SystemControls {
  openAppSettings(): Promise<void>;
  /** Android only: iOS has no link to its speech settings. */
  openSpeechSettings(): Promise<void>;
  /** Makes the keyboard, share sheet and system bars follow the app's theme. */
  setColorScheme(scheme: 'light' | 'dark' | 'auto'): void;
}

export const deviceSystem: SystemControls = {
  openAppSettings: () => Linking.openSettings(),

  // Some vendors' builds have no activity for the speech settings.
  openSpeechSettings: () =>
    Linking.sendIntent('com.android.settings.TTS_SETTINGS').catch(() =>
      Linking.sendIntent('android.settings.SETTINGS'),
    ),

  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
};
