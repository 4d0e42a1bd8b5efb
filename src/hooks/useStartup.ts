import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { FONT_ASSETS } from '@/constants/fonts';

import { useServices } from './useServices';
import { useHistory, useNetwork, useSettings } from './useStores';

void SplashScreen.preventAutoHideAsync();

/**
 * Loads the stored data and the fonts, and reports whether the first screen can render. The splash
 * screen stays until then, so the app never appears in the wrong theme.
 */
export function useStartup(): boolean {
  const { recordingFiles } = useServices();
  const loadSettings = useSettings((state) => state.loadSettings);
  const loadRecords = useHistory((state) => state.loadRecords);
  const watchConnectivity = useNetwork((state) => state.watchConnectivity);

  const areSettingsLoaded = useSettings((state) => state.isLoaded);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areSettingsLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadSettings();
    void loadRecords();
    // A recording stays on disk if the system ends the app during voice input.
    recordingFiles.deleteFiles();
  }, [loadSettings, loadRecords, recordingFiles]);

  useEffect(() => watchConnectivity(), [watchConnectivity]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
