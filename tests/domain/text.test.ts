import * as fc from 'fast-check';

import { applyEdit, findEdit } from '@/domain/inputEdit';
import { splitIntoChunks, truncateText } from '@/domain/text';

import { PROPERTY_OPTIONS } from '../support/properties';

const texts = fc.string({ unit: fc.constantFrom('क', 'ક', ' ', '।', '😀', '😁') });

test('truncation never splits a surrogate pair', () => {
  expect(truncateText('क🙂🙂🙂', 2)).toBe('क🙂');
});

test('an edit in the middle covers only the changed range', () => {
  expect(findEdit('એક ચા', 'એક क ચા')).toEqual({ prefix: 'એક ', inserted: 'क ', suffix: 'ચા' });
});

test('applying the edit between two texts gives the second text', () => {
  const property = fc.property(texts, texts, (previousText, nextText) => {
    expect(applyEdit(findEdit(previousText, nextText))).toEqual({
      text: nextText,
      isTrimmed: false,
    });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['a sentence end', 'एक दो। तीन चार', ['एक दो।', ' तीन चार']],
  ['a space', 'एक दो तीन चार', ['एक दो तीन ', 'चार']],
  ['the limit', 'क'.repeat(13), ['क'.repeat(12), 'क']],
])('text is split at %s if it has no better boundary', (_, text, expected) => {
  expect(splitIntoChunks(text, 12)).toEqual(expected);
});
