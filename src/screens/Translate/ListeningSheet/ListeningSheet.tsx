import type { AudioRecorder } from 'expo-audio';
import type { ReactNode } from 'react';

import { STRINGS } from '@/constants/strings';
import { useDraft, useVoiceInput } from '@/hooks/useStores';

import { BottomSheet } from './BottomSheet';
import { VoiceError } from './VoiceError';
import { VoiceProgress } from './VoiceProgress';

interface Props {
  recorder: AudioRecorder;
  onRecordAgain: () => void;
}

export function ListeningSheet({ recorder, onRecordAgain }: Props): ReactNode {
  const isRecording = useDraft((state) => state.status === 'recording');
  const isTranscribing = useDraft((state) => state.status === 'transcribing');
  const errorCode = useVoiceInput((state) => state.errorCode);
  const endVoiceInput = useVoiceInput((state) => state.endVoiceInput);
  if (!isRecording && !isTranscribing && !errorCode) return null;

  return (
    <BottomSheet label={STRINGS.listening.sheetLabel} onDismiss={() => void endVoiceInput()}>
      {errorCode ? (
        <VoiceError errorCode={errorCode} onRecordAgain={onRecordAgain} />
      ) : (
        <VoiceProgress recorder={recorder} isTranscribing={isTranscribing} />
      )}
    </BottomSheet>
  );
}
