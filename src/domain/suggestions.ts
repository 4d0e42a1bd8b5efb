import { MAX_SUGGESTION_COUNT, MAX_WORD_LENGTH } from '@/constants/limits';

/** Bounds the pattern's work, which is quadratic in the length of the searched text. */
const SEARCH_WINDOW_LENGTH = 4 * MAX_WORD_LENGTH;

/** A word, then any punctuation or emoji, then the space that ends the text. */
const COMPLETED_LAST_WORD = /(\p{L}[\p{L}\p{M}\p{Cf}]*)[^\p{L}\p{N}]*\s$/u;

/** Text that makes the following letters part of a URL, e-mail address or number. */
const IDENTIFIER_PREFIX = /([@/=\d]|[a-z]\.)$/i;

interface LastWord {
  word: string;
  index: number;
}

/** Returns the last word of `text` once a space follows it, or null. */
export function findLastWord(text: string): LastWord | null {
  const searchWindow = text.slice(-SEARCH_WINDOW_LENGTH);
  const match = COMPLETED_LAST_WORD.exec(searchWindow);
  const word = match?.[1];
  if (!word || word.length > MAX_WORD_LENGTH) return null;
  if (IDENTIFIER_PREFIX.test(searchWindow.slice(0, match.index))) return null;
  return { word, index: text.length - searchWindow.length + match.index };
}

/** Replaces the last word of `text`, and keeps the punctuation and spaces around it. */
export function replaceLastWord(text: string, replacement: string): string {
  const lastWord = findLastWord(text);
  if (!lastWord) return text;
  const { word, index } = lastWord;
  return text.slice(0, index) + replacement + text.slice(index + word.length);
}

/** Returns the first distinct `alternatives`, up to the number that the strip shows. */
export function selectSuggestions(alternatives: string[]): string[] {
  return [...new Set(alternatives)].slice(0, MAX_SUGGESTION_COUNT);
}
