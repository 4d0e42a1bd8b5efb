import type { AudioRecorder } from 'expo-audio';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MAX_RECORDING_MS } from '@/constants/limits';
import { formatDuration } from '@/domain/dates';
import { useRecordingProgress } from '@/hooks/useRecordingProgress';

import { Waveform } from './Waveform';

const WAVEFORM_BAR_COUNT = 40;

export function RecordingProgress({ recorder }: { recorder: AudioRecorder }): ReactNode {
  const { elapsedMs, levels } = useRecordingProgress(recorder, WAVEFORM_BAR_COUNT);
  return (
    <>
      <Waveform levels={levels} />
      <View accessible role="timer" style={styles.timer}>
        <AppText size="input" weight="bold" style={styles.digits}>
          {formatDuration(elapsedMs)}
        </AppText>
        <AppText size="caption" color="onSurfaceVariant">
          {`/ ${formatDuration(MAX_RECORDING_MS)}`}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  digits: { fontVariant: ['tabular-nums'] },
});
