import * as fc from 'fast-check';

import { applyEdit, findEdit } from '@/domain/inputEdit';

import { PROPERTY_OPTIONS } from '../support/properties';

const texts = fc.string({ unit: fc.constantFrom('क', 'ક', ' ', '।', '😀', '😁') });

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
