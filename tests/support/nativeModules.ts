// Mocks that reproduce the behavior of the native modules, including their failure modes.

import { EventEmitter } from 'node:events';

import { useEffect } from 'react';
import { Platform } from 'react-native';

import { device } from './device';

const CACHE_URI = 'file:///cache';
const isAndroid = Platform.OS === 'android';

export const RECORDING_DIRECTORY_URI = `${CACHE_URI}/${isAndroid ? 'Audio' : 'ExpoAudio'}`;

export const nativeEvents = new EventEmitter();

function addListener(eventName: string, listener: (event: unknown) => void) {
  nativeEvents.on(eventName, listener);
  return { remove: () => nativeEvents.off(eventName, listener) };
}

export const netInfo = {
  configure: jest.fn(),
  addEventListener: jest.fn((listener) => {
    // This is the reachability that iOS reports when the probe is disabled.
    listener({ isConnected: device.isConnected, isInternetReachable: false });
    return addListener('connectivity', listener).remove;
  }),
};

export const clipboard = {
  getStringAsync: async () => device.clipboardText,
  setStringAsync: jest.fn(async (text: string) => {
    device.clipboardText = text;
    return true;
  }),
};

export const keepAwake = {
  useKeepAwake() {
    useEffect(() => {
      device.isScreenLockEnabled = false;
      return () => {
        device.isScreenLockEnabled = true;
      };
    }, []);
  },
};

export const speech = {
  maxSpeechInputLength: isAndroid ? 4000 : Number.MAX_VALUE,
  getAvailableVoicesAsync: jest.fn(async () => device.voices),
  speak: jest.fn(),
  stop: jest.fn(),
};

class File {
  constructor(readonly uri: string) {}

  delete() {
    if (!device.fileUris.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

class Directory {
  private readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = `${segments.join('/')}/`;
  }

  get exists() {
    return this.list().length > 0;
  }

  list() {
    return [...device.fileUris]
      .filter((uri) => uri.startsWith(this.uri))
      .map((uri) => new File(uri));
  }
}

export const fileSystem = { Directory, File, Paths: { cache: CACHE_URI } };

let isPrepared = false;
let startTime: number | null = null;

export const recorder = {
  uri: null as string | null,
  addListener,
  prepareToRecordAsync: jest.fn(async () => {
    if (isPrepared) throw new Error('The recorder is already prepared');
    isPrepared = true;
    recorder.uri = `${RECORDING_DIRECTORY_URI}/recording-${Date.now()}.m4a`;
    device.fileUris.add(recorder.uri);
  }),
  record: jest.fn(() => {
    if (isPrepared) startTime = Date.now();
  }),
  stop: jest.fn(async () => resetRecorder()),
  getStatus: () => ({
    isRecording: startTime !== null,
    durationMillis: startTime === null ? 0 : Date.now() - startTime,
    metering: device.meteringDbfs,
  }),
};

export function resetRecorder() {
  isPrepared = false;
  startTime = null;
}

export const audio = {
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  useAudioRecorder: () => recorder,
  requestRecordingPermissionsAsync: jest.fn(async () => ({
    granted: device.isMicrophoneAllowed,
    canAskAgain: isAndroid,
  })),
  setAudioModeAsync: jest.fn(async () => {}),
};
