import type { Translation } from './translation';
import { transliterateText } from './transliteration';

const NUKTA_OR_FORMAT_CHARACTER = /\u093C|\u0ABC|\p{Cf}/gu;
const CHANDRABINDU = '\u0901';
const ANUSVARA = '\u0902';

/** Removes the differences that search ignores: nukta, joiners, nasal sign, space kind and case. */
function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(NUKTA_OR_FORMAT_CHARACTER, '')
    .replaceAll(CHANDRABINDU, ANUSVARA)
    .toLowerCase();
}

interface SearchEntry {
  record: Translation;
  normalizedText: string;
}

const entryCache = new WeakMap<Translation, SearchEntry>();

/** Normalizes each record once, so that a keystroke in the search box only scans substrings. */
export function buildSearchIndex(records: Translation[]): SearchEntry[] {
  return records.map((record) => {
    const entry = entryCache.get(record) ?? {
      record,
      normalizedText: normalizeForSearch(`${record.sourceText}\n${record.outputText}`),
    };
    entryCache.set(record, entry);
    return entry;
  });
}

/**
 * Returns the records whose source or output contains `query`. Devanagari also matches the same
 * letters in Gujarati script, for users without a Gujarati keyboard.
 */
export function searchRecords(index: SearchEntry[], query: string): Translation[] {
  const normalizedQuery = normalizeForSearch(query).trim();
  const spellings = [...new Set([normalizedQuery, transliterateText(normalizedQuery, 'gu')])];
  return index
    .filter((entry) => spellings.some((spelling) => entry.normalizedText.includes(spelling)))
    .map((entry) => entry.record);
}
