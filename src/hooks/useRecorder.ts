import { type AudioRecorder, useAudioRecorder } from 'expo-audio';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { RECORDING_OPTIONS } from '@/services/recorder';

import { useDraft, useVoiceInput } from './useStores';

/** Owns the native recorder, and ends voice input when the system interrupts it. */
export function useRecorder(): AudioRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const isRecording = useDraft((state) => state.status === 'recording');
  const endVoiceInput = useVoiceInput((state) => state.endVoiceInput);

  useEffect(() => {
    if (!isRecording) return undefined;
    const subscriptions = [
      // Left alone, the recorder pauses in the background and resumes unasked in the foreground.
      AppState.addEventListener('change', (appState) => {
        if (appState === 'background') void endVoiceInput();
      }),
      recorder.addListener('recordingStatusUpdate', ({ hasError }) => {
        if (hasError) void endVoiceInput('recording_failed');
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isRecording, recorder, endVoiceInput]);

  return recorder;
}
