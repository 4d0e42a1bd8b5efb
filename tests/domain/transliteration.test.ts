import * as fc from 'fast-check';

import { transliterateText } from '@/domain/transliteration';

import { PROPERTY_OPTIONS } from '../support/properties';

const DEVANAGARI_BLOCK = Array.from({ length: 128 }, (_, index) =>
  String.fromCodePoint(0x900 + index),
);

const devanagariText = fc.string({
  unit: fc.constantFrom(...DEVANAGARI_BLOCK, ' ', 'a', '1', '🙂'),
});

test.each([
  ['letters and vowel signs', 'नमस्ते', 'નમસ્તે'],
  ['digits', '१२', '૧૨'],
  ['a precomposed nukta letter', '\u095C', '\u0AA1\u0ABC'],
  ['a decomposed nukta letter', '\u0921\u093C', '\u0AA1\u0ABC'],
])('converts %s to Gujarati', (_, text, expected) => {
  expect(transliterateText(text, 'gu')).toBe(expected);
});

test.each(['ऴ', '।', '॥', '\u0971', '\u097B'])(
  'keeps %s, which has no counterpart',
  (character) => {
    expect(transliterateText(character, 'gu')).toBe(character);
  },
);

test('a converted character has the same offset in the Gujarati block', () => {
  const offsets = DEVANAGARI_BLOCK.filter(
    (character) => character === character.normalize('NFD'),
  ).map((character) => transliterateText(character, 'gu').charCodeAt(0) - character.charCodeAt(0));
  expect(new Set(offsets)).toEqual(new Set([0, 0x180]));
});

test('never produces an unassigned code point', () => {
  expect(transliterateText(DEVANAGARI_BLOCK.join(''), 'gu')).not.toMatch(/\p{Cn}/u);
});

test('is idempotent', () => {
  const property = fc.property(devanagariText, (text) => {
    const converted = transliterateText(text, 'gu');
    expect(transliterateText(converted, 'gu')).toBe(converted);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('converting back gives canonically equivalent text', () => {
  const property = fc.property(devanagariText, (text) => {
    const actual = transliterateText(transliterateText(text, 'gu'), 'hi');
    expect(actual.normalize('NFD')).toBe(text.normalize('NFD'));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('text without Devanagari is unchanged', () => {
  const otherText = fc
    .string({ unit: 'binary' })
    .filter((text) => !/\p{Script=Devanagari}/u.test(text));
  const property = fc.property(otherText, (text) => {
    expect(transliterateText(text, 'gu')).toBe(text);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
