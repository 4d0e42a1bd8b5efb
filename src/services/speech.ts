import * as Speech from 'expo-speech';

import type { Language } from '@/domain/language';
import { splitIntoChunks } from '@/domain/text';

import { setAudioMode } from './audioMode';

/** The identifier of an installed voice, for each language that has one. */
export type InstalledVoices = Partial<Record<Language, string>>;

interface VoiceOptions {
  /** A bare code: Android falls back to the device's locale for a tag such as gu-IN. */
  language: Language;
  voice: string;
  pitch: number;
  rate: number;
}

export interface SpeechSynthesizer {
  findVoices(): Promise<InstalledVoices>;
  /** Resolves when playback ends or `signal` stops it. */
  speakText(text: string, options: VoiceOptions, signal: AbortSignal): Promise<void>;
}

function selectVoice(voices: Speech.Voice[], language: Language): string | undefined {
  const identifiers = voices
    .filter((voice) => voice.language.split(/[-_]/)[0] === language)
    .map((voice) => voice.identifier)
    // Android's network voices send the text to the engine's vendor.
    .filter((identifier) => !identifier.endsWith('-network'));
  return identifiers.find((identifier) => identifier.endsWith('-local')) ?? identifiers[0];
}

function speakChunk(chunk: string, options: VoiceOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    Speech.speak(chunk, { ...options, onDone: resolve, onStopped: resolve, onError: reject });
  });
}

export const deviceSynthesizer: SpeechSynthesizer = {
  async findVoices() {
    const voices = await Speech.getAvailableVoicesAsync();
    return { hi: selectVoice(voices, 'hi'), gu: selectVoice(voices, 'gu') };
  },

  async speakText(text, options, signal) {
    signal.addEventListener('abort', () => void Speech.stop());
    await setAudioMode('playback');
    // Android drops text at its length limit without calling any callback.
    for (const chunk of splitIntoChunks(text, Speech.maxSpeechInputLength - 1)) {
      if (signal.aborted) return;
      await speakChunk(chunk, options);
    }
  },
};
