// The rules of History and Favorites. Each list of records is ordered newest first. A function
// returns a new list, in which every unchanged record keeps its identity.

import { MAX_RECORD_COUNT } from '@/constants/limits';

import type { Translation, TranslationResult } from './translation';

function evictOldestRecords(records: Translation[]): Translation[] {
  const excessCount = records.length - MAX_RECORD_COUNT;
  if (excessCount <= 0) return records;
  const evicted = new Set(records.filter((record) => !record.isFavorite).slice(-excessCount));
  return records.filter((record) => !evicted.has(record));
}

/** Returns the newest record if it has the direction and source text of `result`. */
export function findNewestDuplicate(
  records: Translation[],
  result: TranslationResult,
): Translation | undefined {
  const newest = records[0];
  const isDuplicate =
    newest?.sourceLang === result.sourceLang && newest.sourceText === result.sourceText;
  return isDuplicate ? newest : undefined;
}

/**
 * Adds `result` as the newest record, or reuses the newest record if it is a duplicate. A list
 * that is full of favorites is unchanged.
 */
export function addHistoryItem(
  records: Translation[],
  result: TranslationResult,
  identity: Pick<Translation, 'id' | 'createdAt'>,
): Translation[] {
  const duplicate = findNewestDuplicate(records, result);
  if (duplicate) {
    const reused = { ...duplicate, outputText: result.outputText, isHiddenFromHistory: false };
    return [reused, ...records.slice(1)];
  }
  const added = {
    ...result,
    ...identity,
    isFavorite: false,
    isHiddenFromHistory: false,
    favoritedAt: null,
  };
  return evictOldestRecords([added, ...records]);
}

/** A null `favoritedAt` un-stars `record`, which returns a hidden record to History. */
function setFavoritedAt(record: Translation, favoritedAt: number | null): Translation {
  return { ...record, isFavorite: favoritedAt !== null, favoritedAt, isHiddenFromHistory: false };
}

export function toggleFavoriteItem(records: Translation[], id: string, now: number): Translation[] {
  return records.map((record) =>
    record.id === id ? setFavoritedAt(record, record.isFavorite ? null : now) : record,
  );
}

export function removeFavoriteItem(records: Translation[], id: string): Translation[] {
  return records.map((record) => (record.id === id ? setFavoritedAt(record, null) : record));
}

function hideOrDelete(record: Translation): Translation[] {
  if (!record.isFavorite) return [];
  return [record.isHiddenFromHistory ? record : { ...record, isHiddenFromHistory: true }];
}

/** Deletes a record, or hides it from History if it is a favorite. */
export function removeHistoryItem(records: Translation[], id: string): Translation[] {
  return records.flatMap((record) => (record.id === id ? hideOrDelete(record) : [record]));
}

/** Empties History and keeps Favorites. */
export function clearHistoryItems(records: Translation[]): Translation[] {
  return records.flatMap(hideOrDelete);
}

/** Undoes a removal: puts `snapshot` back in date order, or over its current version. */
export function restoreHistoryItem(records: Translation[], snapshot: Translation): Translation[] {
  const others = records.filter((record) => record.id !== snapshot.id);
  return evictOldestRecords(sortNewestFirst([...others, snapshot]));
}

export function sortNewestFirst(records: Translation[]): Translation[] {
  return [...records].sort((first, second) => second.createdAt - first.createdAt);
}

export function selectHistoryItems(records: Translation[]): Translation[] {
  return records.filter((record) => !record.isHiddenFromHistory);
}

export function selectFavoriteItems(records: Translation[]): Translation[] {
  return records.filter((record) => record.isFavorite);
}
