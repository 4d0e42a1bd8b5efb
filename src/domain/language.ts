import { z } from 'zod';

export const languageSchema = z.enum(['hi', 'gu']);
export type Language = z.infer<typeof languageSchema>;

export const directionSchema = z.enum(['hi-gu', 'gu-hi']);
export type Direction = z.infer<typeof directionSchema>;

export interface LanguagePair {
  sourceLang: Language;
  targetLang: Language;
}

export const LANGUAGE_PAIRS: Record<Direction, LanguagePair> = {
  'hi-gu': { sourceLang: 'hi', targetLang: 'gu' },
  'gu-hi': { sourceLang: 'gu', targetLang: 'hi' },
};

export function getDirectionFrom(sourceLang: Language): Direction {
  return sourceLang === 'hi' ? 'hi-gu' : 'gu-hi';
}

const DEVANAGARI_RUN = /\p{Script=Devanagari}+/gu;
const GUJARATI_RUN = /\p{Script=Gujarati}+/gu;

function countMatchedCharacters(text: string, pattern: RegExp): number {
  return text.length - text.replace(pattern, '').length;
}

/** Returns the language whose script has more characters in `text`, or null if neither has. */
export function detectLanguage(text: string): Language | null {
  const devanagariCount = countMatchedCharacters(text, DEVANAGARI_RUN);
  const gujaratiCount = countMatchedCharacters(text, GUJARATI_RUN);
  if (devanagariCount === gujaratiCount) return null;
  return devanagariCount > gujaratiCount ? 'hi' : 'gu';
}
