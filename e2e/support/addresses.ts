export const PREVIEW_URL = new URL('http://127.0.0.1:8140');
export const API_URL = new URL('http://127.0.0.1:8141');
export const SPEECH_SERVER_URL = new URL('ws://127.0.0.1:8142');
