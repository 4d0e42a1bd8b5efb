import type { Language } from './language';
import table from './transliterationTable.json';

const pairs = Object.entries(table);

const CHARACTER_MAPS: Record<Language, Map<string, string>> = {
  gu: new Map(pairs),
  hi: new Map(pairs.map(([devanagari, gujarati]) => [gujarati, devanagari])),
};

/**
 * Rewrites `text` in the script of `language`. A character without a counterpart, such as ऴ or
 * the danda, is unchanged. A precomposed nukta letter becomes its base letter and a nukta.
 */
export function transliterateText(text: string, language: Language): string {
  const characterMap = CHARACTER_MAPS[language];
  return Array.from(text, (character) => characterMap.get(character) ?? character).join('');
}
