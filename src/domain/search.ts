import type { Translation } from './translation';
import { transliterateText } from './transliteration';

const NUKTA_OR_FORMAT_CHARACTER = /\u093C|\u0ABC|\p{Cf}/gu;
/** Any whitespace except a single space, which needs no replacement. */
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;
const CHANDRABINDU = { hi: '\u0901', gu: '\u0A81' };
const ANUSVARA = { hi: '\u0902', gu: '\u0A82' };

/** Removes the differences that search ignores: nukta, joiners, nasal sign, whitespace and case. */
function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(NUKTA_OR_FORMAT_CHARACTER, '')
    .replace(IRREGULAR_WHITESPACE, ' ')
    .replaceAll(CHANDRABINDU.hi, ANUSVARA.hi)
    .replaceAll(CHANDRABINDU.gu, ANUSVARA.gu)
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
      normalizedText: [record.sourceText, record.outputText].map(normalizeForSearch).join('\n'),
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
