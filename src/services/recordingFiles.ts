import { Directory, File, Paths } from 'expo-file-system';

export interface RecordingFiles {
  /** Returns the recording in a form that `fetch` accepts as a multipart part. */
  readFile(uri: string): Promise<Blob>;
  /** Deletes all recordings, which the recorder itself never does. */
  deleteFiles(): void;
}

/** Where expo-audio records on Android and on iOS, under the cache directory. */
const RECORDING_DIRECTORY_NAMES = ['Audio', 'ExpoAudio'];

export const deviceRecordingFiles: RecordingFiles = {
  // `expo/fetch` rejects React Native's `{ uri, name, type }` parts, and accepts a `File`.
  readFile: (uri) => Promise.resolve(new File(uri)),

  deleteFiles() {
    try {
      RECORDING_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
        .filter((directory) => directory.exists)
        .flatMap((directory) => directory.list())
        .forEach((file) => file.delete());
    } catch {
      // The next recording or launch deletes a file that could not be deleted now.
    }
  },
};
