import * as fc from 'fast-check';

import {
  addHistoryItem,
  clearHistoryItems,
  removeHistoryItem,
  restoreHistoryItem,
  selectFavoriteItems,
  selectHistoryItems,
  sortNewestFirst,
  toggleFavoriteItem,
} from '@/domain/history';
import type { Translation } from '@/domain/translation';

import { PROPERTY_OPTIONS } from '../support/properties';
import { createRecord, createRecords } from '../support/records';

/** Short lists and lists at the limit, with a repeating pattern of favorites. */
const recordLists = fc
  .tuple(fc.constantFrom(1, 2, 7, 499, 500), fc.array(fc.boolean(), { minLength: 1, maxLength: 5 }))
  .map(([count, pattern]) =>
    createRecords(count).map((record, index) => ({
      ...record,
      isFavorite: pattern[index % pattern.length] === true,
    })),
  );

const operations = fc.array(
  fc.record({
    type: fc.constantFrom('add', 'add', 'add', 'toggle', 'remove', 'clear'),
    index: fc.nat(),
  }),
);

function getIds(records: Translation[]) {
  return records.map((record) => record.id);
}

function addText(records: Translation[], sourceText: string, step = 0) {
  const identity = { id: `added-${step}`, createdAt: Date.now() + step };
  return addHistoryItem(records, createRecord({ sourceText }), identity);
}

/** The lists that any sequence of user actions can produce. */
const reachableLists = fc.tuple(recordLists, operations).map(([initialRecords, sequence]) =>
  sequence.reduce((records, { type, index }, step) => {
    const id = records[index % records.length]?.id ?? '';
    if (type === 'add') return addText(records, `शब्द ${index % 3}`, step);
    if (type === 'toggle') return toggleFavoriteItem(records, id, step);
    return type === 'remove' ? removeHistoryItem(records, id) : clearHistoryItems(records);
  }, initialRecords),
);

function checkReachableLists(assertion: (records: Translation[]) => void) {
  fc.assert(fc.property(reachableLists, assertion), PROPERTY_OPTIONS);
}

test('a list never exceeds 500 records', () => {
  checkReachableLists((records) => expect(records.length).toBeLessThanOrEqual(500));
});

test('a list stays ordered newest first', () => {
  checkReachableLists((records) =>
    expect(getIds(records)).toEqual(getIds(sortNewestFirst(records))),
  );
});

test('every record is listed in History or in Favorites', () => {
  checkReachableLists((records) => {
    const listed = new Set([...selectHistoryItems(records), ...selectFavoriteItems(records)]);
    expect(listed.size).toBe(records.length);
  });
});

test.each([
  ['adding', (records: Translation[]) => addText(records, 'नया', 100)],
  ['deleting', (records: Translation[]) => removeHistoryItem(records, records[0]?.id ?? '')],
  ['clearing', clearHistoryItems],
])('%s never loses a favorite', (_, changeRecords) => {
  checkReachableLists((records) => {
    expect(getIds(selectFavoriteItems(changeRecords(records)))).toEqual(
      getIds(selectFavoriteItems(records)),
    );
  });
});

test('clearing empties History', () => {
  checkReachableLists((records) =>
    expect(selectHistoryItems(clearHistoryItems(records))).toEqual([]),
  );
});

test('adding the same text twice equals adding it once', () => {
  checkReachableLists((records) => {
    const expected = addText(records, 'नया', 100);
    expect(getIds(addText(expected, 'नया', 101))).toEqual(getIds(expected));
  });
});

test('restoring undoes a removal', () => {
  const property = fc.property(recordLists, fc.nat(), (records, index) => {
    const record = records[index % records.length]!;
    expect(restoreHistoryItem(removeHistoryItem(records, record.id), record)).toEqual(records);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the same text in the other direction is not a duplicate', () => {
  const reversed = createRecord({ sourceText: '123', sourceLang: 'gu', targetLang: 'hi' });
  expect(addText([reversed], '123')).toHaveLength(2);
});
