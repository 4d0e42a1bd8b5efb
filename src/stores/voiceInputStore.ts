import type { AudioRecorder } from 'expo-audio';
import { createStore, type StoreApi } from 'zustand';

import { MAX_RECORDING_MS, MIN_RECORDING_MS, REQUEST_TIMEOUT_MS } from '@/constants/limits';
import { isBlank } from '@/domain/text';
import { getRequestErrorCode, type RequestErrorCode } from '@/services/api/requestError';
import type { TranslateApi } from '@/services/api/translateApi';
import { requestMicrophonePermission, startRecorder, stopRecorder } from '@/services/recorder';
import type { RecordingFiles } from '@/services/recordingFiles';
import { runWithTimeout } from '@/services/timeout';

import type { DraftStore } from './draftStore';
import { LatestOperation } from './latestOperation';
import { selectLanguagePair, type SettingsStore } from './settingsStore';
import { TaskQueue } from './taskQueue';

export type VoiceErrorCode =
  | RequestErrorCode
  | 'permission_denied'
  | 'recording_failed'
  | 'recording_too_short'
  | 'empty_transcript';

/** The draft's `status` holds the recording and transcribing stages. */
export interface VoiceInputState {
  errorCode: VoiceErrorCode | null;
  startRecording: (recorder: AudioRecorder) => Promise<void>;
  /** Ends the recording, then transcribes and translates it. */
  finishRecording: () => Promise<void>;
  /** Sends the finished recording, which is kept until this succeeds or voice input ends. */
  transcribeRecording: () => Promise<void>;
  /** Stops the recorder and any upload, deletes the recording, and shows `errorCode` if given. */
  endVoiceInput: (errorCode?: VoiceErrorCode) => Promise<void>;
}

export type VoiceInputStore = StoreApi<VoiceInputState>;

interface Dependencies {
  api: TranslateApi;
  recordingFiles: RecordingFiles;
  draft: DraftStore;
  settings: SettingsStore;
}

interface Recording {
  uri: string;
  durationMs: number;
}

export function createVoiceInputStore({
  api,
  recordingFiles,
  draft,
  settings,
}: Dependencies): VoiceInputStore {
  return createStore<VoiceInputState>((set, get) => {
    // The native recorder throws if its calls overlap, as they would after a double tap.
    const recorderTasks = new TaskQueue();
    const upload = new LatestOperation();
    let activeRecorder: AudioRecorder | null = null;
    let limitTimer: ReturnType<typeof setTimeout> | undefined;
    let errorSubscription: { remove: () => void } | undefined;
    let recording: Recording | null = null;

    function showStage(status: 'recording' | 'transcribing'): void {
      draft.getState().setVoiceStatus(status);
      set({ errorCode: null });
    }

    function showOutcome(errorCode: VoiceErrorCode | null): void {
      set({ errorCode });
      draft.getState().setVoiceStatus(null);
    }

    function runRecorderTask(task: () => Promise<void>): Promise<void> {
      return recorderTasks.enqueue(task).catch(() => get().endVoiceInput('recording_failed'));
    }

    /** Returns null if no recorder is active. */
    async function stopActiveRecorder(): Promise<Recording | null> {
      const recorder = activeRecorder;
      if (!recorder) return null;
      activeRecorder = null;
      clearTimeout(limitTimer);
      // Android also reports an error when it stops a recording that has no samples yet.
      errorSubscription?.remove();
      const durationMs = await stopRecorder(recorder);
      if (!recorder.uri) throw new Error('The stopped recorder has no uri');
      return { uri: recorder.uri, durationMs };
    }

    function deleteRecording(): void {
      recording = null;
      recordingFiles.deleteFiles();
    }

    function requestTranscript(
      { uri, durationMs }: Recording,
      signal: AbortSignal,
    ): Promise<string> {
      const lang = selectLanguagePair(settings.getState()).sourceLang;
      return runWithTimeout(
        async (timeoutSignal) =>
          api.transcribeAudio({ audio: await recordingFiles.readFile(uri), lang }, timeoutSignal),
        REQUEST_TIMEOUT_MS + durationMs,
        signal,
      );
    }

    return {
      errorCode: null,

      startRecording: (recorder) =>
        runRecorderTask(async () => {
          if (activeRecorder) return;
          if (!(await requestMicrophonePermission())) {
            showOutcome('permission_denied');
            return;
          }
          // Auto-speak of a late response would switch the audio mode away from recording.
          draft.getState().abortOperations();
          deleteRecording();
          // A recorder that fails to start must be stopped too, or it cannot be prepared again.
          activeRecorder = recorder;
          errorSubscription = recorder.addListener('recordingStatusUpdate', ({ hasError }) => {
            if (hasError) void get().endVoiceInput('recording_failed');
          });
          await startRecorder(recorder);
          limitTimer = setTimeout(() => void get().finishRecording(), MAX_RECORDING_MS);
          showStage('recording');
        }),

      finishRecording: () =>
        runRecorderTask(async () => {
          const finished = await stopActiveRecorder();
          if (!finished) return;
          if (finished.durationMs < MIN_RECORDING_MS) {
            deleteRecording();
            showOutcome('recording_too_short');
            return;
          }
          recording = finished;
          // The upload runs outside the queue, so that `endVoiceInput` can abort it.
          void get().transcribeRecording();
        }),

      async transcribeRecording() {
        if (!recording) return;
        const signal = upload.start();
        showStage('transcribing');
        let transcript: string;
        try {
          transcript = await requestTranscript(recording, signal);
        } catch (error) {
          if (!signal.aborted) showOutcome(getRequestErrorCode(error));
          return;
        }
        if (signal.aborted) return;
        if (isBlank(transcript)) {
          await get().endVoiceInput('empty_transcript');
          return;
        }
        await get().endVoiceInput();
        draft.getState().replaceInput(transcript, 'voice');
        await draft.getState().translateInput();
      },

      endVoiceInput: (errorCode) =>
        recorderTasks.enqueue(async () => {
          upload.abort();
          showOutcome(errorCode ?? null);
          // The recording is discarded, so a failure to finalize it changes nothing.
          await stopActiveRecorder().catch(() => null);
          deleteRecording();
        }),
    };
  });
}
