import type { TranslateApi } from './api/translateApi';
import { deviceRecordingFiles, type RecordingFiles } from './recordingFiles';
import { deviceSharing, type Sharing } from './sharing';
import { deviceSynthesizer, type SpeechSynthesizer } from './speech';
import { deviceSystem, type SystemControls } from './system';

export interface PlatformServices {
  recordingFiles: RecordingFiles;
  sharing: Sharing;
  synthesizer: SpeechSynthesizer;
  system: SystemControls;
}

/** The dependencies that an entry point passes to `<App>`. */
export interface Services extends PlatformServices {
  api: TranslateApi;
}

export const deviceServices: PlatformServices = {
  recordingFiles: deviceRecordingFiles,
  sharing: deviceSharing,
  synthesizer: deviceSynthesizer,
  system: deviceSystem,
};
