import { MAX_TEXT_LENGTH } from '@/constants/limits';

import { countCodePoints, truncateText } from './text';

/** A change to the input: `inserted` stands between the unchanged `prefix` and `suffix`. */
export interface TextEdit {
  prefix: string;
  inserted: string;
  suffix: string;
}

/** A range of the input in UTF-16 code units, as `TextInput` reports it. */
export interface TextSelection {
  start: number;
  end: number;
}

/** Returns the smallest edit that turns `previousText` into `nextText`. */
export function findEdit(previousText: string, nextText: string): TextEdit {
  const previous = Array.from(previousText);
  const next = Array.from(nextText);
  const sharedLength = Math.min(previous.length, next.length);

  let prefixLength = 0;
  while (prefixLength < sharedLength && previous[prefixLength] === next[prefixLength]) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }

  const suffixIndex = next.length - suffixLength;
  return {
    prefix: next.slice(0, prefixLength).join(''),
    inserted: next.slice(prefixLength, suffixIndex).join(''),
    suffix: next.slice(suffixIndex).join(''),
  };
}

/** The system's paste menu reports a change as a keystroke does; only the word count differs. */
export function isPaste(edit: TextEdit): boolean {
  return /\s/.test(edit.inserted.trim());
}

/** Applies `edit` within the length limit. Only inserted text is trimmed, never existing text. */
export function applyEdit({ prefix, inserted, suffix }: TextEdit): {
  text: string;
  isTrimmed: boolean;
} {
  const availableLength = Math.max(0, MAX_TEXT_LENGTH - countCodePoints(prefix + suffix));
  const accepted = truncateText(inserted, availableLength);
  return { text: prefix + accepted + suffix, isTrimmed: accepted !== inserted };
}
