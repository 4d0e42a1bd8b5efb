import type { AudioRecorder } from 'expo-audio';
import { useEffect, useState } from 'react';

const SAMPLE_INTERVAL_MS = 80;
const SILENCE_DBFS = -60;

interface RecordingProgress {
  elapsedMs: number;
  /** The latest input levels, from 0 to 1, oldest first. */
  levels: number[];
}

function convertMeteringToLevel(meteringDbfs = SILENCE_DBFS): number {
  return Math.min(1, Math.max(0, 1 - meteringDbfs / SILENCE_DBFS));
}

export function useRecordingProgress(
  recorder: AudioRecorder,
  levelCount: number,
): RecordingProgress {
  const [progress, setProgress] = useState<RecordingProgress>(() => ({
    elapsedMs: 0,
    levels: Array<number>(levelCount).fill(0),
  }));

  useEffect(() => {
    const timer = setInterval(() => {
      const { isRecording, durationMillis, metering } = recorder.getStatus();
      if (!isRecording) return;
      setProgress(({ levels }) => ({
        elapsedMs: durationMillis,
        levels: [...levels.slice(1), convertMeteringToLevel(metering)],
      }));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recorder]);

  return progress;
}
