import { setAudioModeAsync } from 'expo-audio';

/** iOS replaces the whole audio mode on each call, so both fields are always set. */
export function setAudioMode(mode: 'recording' | 'playback'): Promise<void> {
  return setAudioModeAsync({ allowsRecording: mode === 'recording', playsInSilentMode: true });
}
