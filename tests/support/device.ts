export const SAFE_AREA_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

export const HINDI_VOICE = { identifier: 'hi-in-x-hia-local', language: 'hi-IN' };
export const GUJARATI_VOICE = { identifier: 'gu-in-x-guc-local', language: 'gu-IN' };

function createDevice() {
  return {
    clipboardText: '',
    isConnected: true as boolean | null,
    isInputFocused: true,
    isMicrophoneAllowed: true,
    isScreenLockEnabled: true,
    meteringDbfs: -60,
    voices: [HINDI_VOICE, GUJARATI_VOICE],
    fileUris: new Set<string>(),
  };
}

/** The state of the simulated phone, which the mocks in nativeModules.ts read and write. */
export const device = createDevice();

export function resetDevice() {
  Object.assign(device, createDevice());
}
