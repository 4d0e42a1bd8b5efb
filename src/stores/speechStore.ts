import { createStore, type StoreApi } from 'zustand';

import { STRINGS } from '@/constants/strings';
import type { Language } from '@/domain/language';
import { transliterateText } from '@/domain/transliteration';
import { showNotice } from '@/services/notices';
import type { SpeechSynthesizer } from '@/services/speech';
import { runWithTimeout } from '@/services/timeout';

import { LatestOperation } from './latestOperation';
import type { SettingsStore } from './settingsStore';

/** Android's voice query waits without a limit for the speech engine to start. */
const VOICE_QUERY_TIMEOUT_MS = 5000;

export interface MissingVoice {
  text: string;
  language: Language;
  hasHindiVoice: boolean;
}

export interface SpeechState {
  /** The text in playback. */
  spokenText: string | null;
  /** The last request, if no voice is installed for its language. */
  missingVoice: MissingVoice | null;
  speakText: (text: string, language: Language) => Promise<void>;
  stopSpeech: () => void;
  /** Reads Gujarati with the Hindi voice, now and until the app restarts. */
  acceptHindiVoice: () => Promise<void>;
  dismissMissingVoice: () => void;
}

export type SpeechStore = StoreApi<SpeechState>;

export function createSpeechStore(
  synthesizer: SpeechSynthesizer,
  settings: SettingsStore,
): SpeechStore {
  return createStore<SpeechState>((set, get) => {
    const playback = new LatestOperation();
    let isHindiVoiceAccepted = false;

    async function playText(text: string, language: Language, signal: AbortSignal): Promise<void> {
      // The list is read each time, because the user may have installed a voice since.
      const voices = await runWithTimeout(
        () => synthesizer.findVoices(),
        VOICE_QUERY_TIMEOUT_MS,
        signal,
      );
      if (signal.aborted) return;

      const voiceLanguage = !voices[language] && isHindiVoiceAccepted ? 'hi' : language;
      const voice = voices[voiceLanguage];
      if (!voice) {
        set({ missingVoice: { text, language, hasHindiVoice: voices.hi !== undefined } });
        return;
      }
      const { pitch, rate } = settings.getState().values;
      const options = { language: voiceLanguage, voice, pitch, rate };
      await synthesizer.speakText(transliterateText(text, voiceLanguage), options, signal);
    }

    return {
      spokenText: null,
      missingVoice: null,

      async speakText(text, language) {
        const signal = playback.start();
        set({ spokenText: text, missingVoice: null });
        try {
          await playText(text, language, signal);
        } catch {
          if (!signal.aborted) showNotice(STRINGS.notices.speechFailed);
        }
        if (!signal.aborted) set({ spokenText: null });
      },

      stopSpeech() {
        playback.abort();
        set({ spokenText: null });
      },

      async acceptHindiVoice() {
        isHindiVoiceAccepted = true;
        const { missingVoice, speakText } = get();
        if (missingVoice) await speakText(missingVoice.text, missingVoice.language);
      },

      dismissMissingVoice: () => set({ missingVoice: null }),
    };
  });
}
