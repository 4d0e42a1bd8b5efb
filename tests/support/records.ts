import type { Translation } from '@/domain/translation';

export function createRecord(overrides: Partial<Translation> = {}): Translation {
  const isFavorite = overrides.isFavorite ?? false;
  return {
    id: overrides.sourceText ?? 'record',
    sourceLang: 'hi',
    targetLang: 'gu',
    sourceText: 'दूध',
    outputText: 'દૂધ',
    inputMode: 'text',
    isFavorite,
    isHiddenFromHistory: false,
    createdAt: Date.now(),
    favoritedAt: isFavorite ? Date.now() : null,
    ...overrides,
  };
}

/** Returns `count` distinct records, newest first. */
export function createRecords(count: number, overrides: Partial<Translation> = {}): Translation[] {
  return Array.from({ length: count }, (_, index) =>
    createRecord({
      id: `record-${index}`,
      sourceText: `वाक्य ${index}`,
      outputText: `વાક્ય ${index}`,
      createdAt: Date.now() - 1 - index,
      ...overrides,
    }),
  );
}
