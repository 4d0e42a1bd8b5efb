import type { Language } from '@/domain/language';

import { useSpeech } from './useStores';

interface Playback {
  isSpeaking: boolean;
  togglePlayback: () => void;
}

/** Backs a button that reads `text` aloud, and stops on a second tap. */
export function usePlayback(text: string, language: Language): Playback {
  const isSpeaking = useSpeech((state) => state.spokenText === text);
  const speakText = useSpeech((state) => state.speakText);
  const stopSpeech = useSpeech((state) => state.stopSpeech);
  return {
    isSpeaking,
    togglePlayback: isSpeaking ? stopSpeech : () => void speakText(text, language),
  };
}
