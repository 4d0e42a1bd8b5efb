import { type AudioRecorder, useAudioRecorder } from 'expo-audio';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { RECORDING_OPTIONS } from '@/services/recorder';

import { useDraft, useVoiceInput } from './useStores';

/** Owns the native recorder, and ends voice input when the app moves to the background. */
export function useRecorder(): AudioRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const isRecording = useDraft((state) => state.status === 'recording');
  const endVoiceInput = useVoiceInput((state) => state.endVoiceInput);

  useEffect(() => {
    if (!isRecording) return undefined;
    // By default, the recorder pauses in the background and resumes in the foreground.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') void endVoiceInput();
    });
    return () => subscription.remove();
  }, [isRecording, endVoiceInput]);

  return recorder;
}
