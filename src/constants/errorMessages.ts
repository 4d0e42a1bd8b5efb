import { MAX_TEXT_LENGTH } from './limits';

const OUTDATED_APP = 'Something went wrong. Check for an app update.';

/** One sentence for each API error code, and for the failures that the client detects. */
export const REQUEST_ERROR_MESSAGES = {
  timeout: 'Translation timed out, retry',
  network_error: "Can't reach Mitthu. Check your connection.",
  invalid_request: "Mitthu couldn't read that. Change it and try again.",
  not_found: OUTDATED_APP,
  method_not_allowed: OUTDATED_APP,
  unsupported_media_type: OUTDATED_APP,
  payload_too_large: "That's too much at once. Try a shorter part.",
  text_too_long: `That's over ${MAX_TEXT_LENGTH} characters. Try a shorter part.`,
  unsupported_language: "This doesn't look like Hindi or Gujarati",
  invalid_audio: "The recording didn't come through. Please say it again.",
  audio_too_long: 'That recording is too long. Keep it under a minute.',
  rate_limited: 'Too many tries. Wait a moment, then retry.',
  internal_error: 'Something went wrong on our side',
  model_unavailable: 'Mitthu is busy right now. Retry in a moment.',
  transcriber_not_configured: 'You can still type or paste your text.',
};

export const TRANSCRIPTION_FAILED_TITLE = "Couldn't turn that into text";

/** Voice input failures whose title and explanation differ from those of a failed request. */
export const VOICE_ERROR_MESSAGES = {
  permission_denied: {
    title: 'Mitthu needs your microphone',
    body: 'It is used only while you speak, to turn your voice into text. Recordings are never kept.',
  },
  recording_failed: {
    title: "Couldn't use the microphone",
    body: 'A call or another app may be using it.',
  },
  recording_too_short: {
    title: 'That was too short',
    body: 'Say your phrase first, then tap Stop.',
  },
  empty_transcript: {
    title: "Didn't catch that",
    body: 'Hold the phone closer and say it again.',
  },
  transcriber_not_configured: {
    title: "Voice input isn't available",
    body: REQUEST_ERROR_MESSAGES.transcriber_not_configured,
  },
  timeout: {
    title: TRANSCRIPTION_FAILED_TITLE,
    body: "It took too long. Retry, and you won't have to say it again.",
  },
};
