import type { AudioRecorder } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { STRINGS } from '@/constants/strings';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useVoiceInput } from '@/hooks/useStores';

import { RecordingProgress } from './RecordingProgress';
import { SheetContent } from './SheetContent';
import { StageHeader } from './StageHeader';

function TranscriptionProgress(): ReactNode {
  const label = STRINGS.listening.transcribing;
  useAnnouncement(label);
  return <ActivityIndicator aria-label={label} size={40} style={styles.spinner} />;
}

interface Props {
  recorder: AudioRecorder;
  isTranscribing: boolean;
}

/** The recording and transcribing stages of voice input. */
export function VoiceProgress({ recorder, isTranscribing }: Props): ReactNode {
  const strings = STRINGS.listening;
  const finishRecording = useVoiceInput((state) => state.finishRecording);
  // The screen lock can start before the recording limit, and would discard the recording.
  useKeepAwake('voice-input', { suppressDeactivateWarnings: true });

  // Stop stays, disabled, while transcribing, so that a double tap cannot press Cancel.
  return (
    <SheetContent
      mainAction={{
        label: STRINGS.common.stop,
        icon: 'stop',
        disabled: isTranscribing,
        onPress: finishRecording,
      }}
    >
      <StageHeader title={isTranscribing ? strings.transcribing : strings.title} />
      {isTranscribing ? <TranscriptionProgress /> : <RecordingProgress recorder={recorder} />}
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  // The height of the waveform and timer, so that the sheet does not move after Stop.
  spinner: { height: 128 },
});
