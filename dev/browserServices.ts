import { showNotice } from '@/services/notices';
import type { PlatformServices } from '@/services/services';

import { waitForDelay } from './delay';

const MIN_SPEECH_DURATION_MS = 2000;
const SPEECH_DURATION_PER_CHARACTER_MS = 70;

function announcePhoneFeature(feature: string): Promise<void> {
  showNotice(`On a phone, this opens ${feature}`);
  return Promise.resolve();
}

/**
 * Stand-ins for what the browser preview lacks. Speech is silent, and has a voice for each
 * language code in the comma-separated `voiceLanguages`.
 */
export function createBrowserServices(voiceLanguages: string): PlatformServices {
  const voices = Object.fromEntries(
    voiceLanguages.split(',').map((code) => [code, `${code}-preview`]),
  );
  const recordingUris = new Set<string>();

  return {
    recordingFiles: {
      async readFile(uri) {
        recordingUris.add(uri);
        return (await fetch(uri)).blob();
      },
      deleteFiles() {
        recordingUris.forEach((uri) => URL.revokeObjectURL(uri));
        recordingUris.clear();
      },
    },
    sharing: {
      openShareSheet: () => announcePhoneFeature('the share sheet'),
      shareToWhatsApp: () => announcePhoneFeature('WhatsApp'),
    },
    synthesizer: {
      findVoices: () => Promise.resolve(voices),
      speakText: (text, { rate }, signal) =>
        waitForDelay(
          MIN_SPEECH_DURATION_MS + (text.length * SPEECH_DURATION_PER_CHARACTER_MS) / rate,
          signal,
        ),
    },
    system: {
      openAppSettings: () => announcePhoneFeature("the app's settings"),
      openSpeechSettings: () => announcePhoneFeature('the speech settings'),
      setColorScheme(scheme) {
        document.documentElement.style.colorScheme = scheme === 'auto' ? 'light dark' : scheme;
      },
    },
  };
}
