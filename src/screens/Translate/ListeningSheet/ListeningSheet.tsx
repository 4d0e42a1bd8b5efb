import type { AudioRecorder } from 'expo-audio';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { STRINGS } from '@/constants/strings';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDraft, useVoiceInput } from '@/hooks/useStores';

import { BottomSheet } from './BottomSheet';
import { RecordingProgress } from './RecordingProgress';
import { SheetContent } from './SheetContent';
import { StageHeader } from './StageHeader';
import { VoiceError } from './VoiceError';

function TranscriptionProgress(): ReactNode {
  const label = STRINGS.listening.transcribing;
  useAnnouncement(label);
  return <ActivityIndicator aria-label={label} size={40} style={styles.spinner} />;
}

interface Props {
  recorder: AudioRecorder;
  onRecordAgain: () => void;
}

export function ListeningSheet({ recorder, onRecordAgain }: Props): ReactNode {
  const strings = STRINGS.listening;
  const isRecording = useDraft((state) => state.status === 'recording');
  const isTranscribing = useDraft((state) => state.status === 'transcribing');
  const errorCode = useVoiceInput((state) => state.errorCode);
  const finishRecording = useVoiceInput((state) => state.finishRecording);
  const endVoiceInput = useVoiceInput((state) => state.endVoiceInput);
  if (!isRecording && !isTranscribing && !errorCode) return null;

  return (
    <BottomSheet label={strings.sheetLabel} onDismiss={() => void endVoiceInput()}>
      {errorCode ? (
        <VoiceError errorCode={errorCode} onRecordAgain={onRecordAgain} />
      ) : (
        // Stop stays, disabled, while transcribing, so that a double tap cannot land on Cancel.
        <SheetContent
          mainAction={{
            label: STRINGS.common.stop,
            icon: 'stop',
            disabled: isTranscribing,
            onPress: finishRecording,
          }}
        >
          <StageHeader title={isRecording ? strings.title : strings.transcribing} />
          {isRecording ? <RecordingProgress recorder={recorder} /> : <TranscriptionProgress />}
        </SheetContent>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The height of the waveform and timer, so that the sheet does not move after Stop.
  spinner: { height: 128 },
});
