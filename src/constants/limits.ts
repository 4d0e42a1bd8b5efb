/** Text lengths are in code points, as the server counts them. */
export const MAX_TEXT_LENGTH = 5000;
export const MAX_WORD_LENGTH = 64;
/** Input and output longer than this use the smaller type size. */
export const LONG_TEXT_LENGTH = 100;

export const MAX_SUGGESTION_COUNT = 5;
export const MAX_RECORD_COUNT = 500;

export const REQUEST_TIMEOUT_MS = 10_000;
export const MIN_RECORDING_MS = 500;
export const MAX_RECORDING_MS = 60_000;

export interface NumberRange {
  min: number;
  max: number;
}

export const PITCH_RANGE: NumberRange = { min: 0.5, max: 2 };
export const RATE_RANGE: NumberRange = { min: 0.5, max: 1.5 };
