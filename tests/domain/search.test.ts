import { buildSearchIndex, searchRecords } from '@/domain/search';

import { createRecord } from '../support/records';

function countMatches(sourceText: string, query: string) {
  return searchRecords(buildSearchIndex([createRecord({ sourceText })]), query).length;
}

test.each([
  ['a precomposed nukta', 'ल\u095Cका', 'लडका'],
  ['a combining nukta', 'ल\u0921\u093Cका', 'लडका'],
  ['a Gujarati nukta', 'જ\u0ABCરા', 'જરા'],
  ['a joiner', 'क्\u200Dया', 'क्या'],
  ['a non-joiner', 'क्\u200Cया', 'क्या'],
  ['chandrabindu against anusvara', 'पाँच', 'पांच'],
  ['a Gujarati chandrabindu against anusvara', 'પા\u0A81ચ', 'પાંચ'],
  ['a no-break space', 'एक\u00A0चाय', 'एक चाय'],
  ['a line break against a space', 'दूध\nचावल', 'दूध चावल'],
  ['repeated spaces', 'दूध  चावल', 'दूध चावल'],
  ['letter case', 'WhatsApp', 'whatsapp'],
])('ignores %s, in the record or in the query', (_, variant, plain) => {
  expect([countMatches(variant, plain), countMatches(plain, variant)]).toEqual([1, 1]);
});

test('a Devanagari query finds the same letters in Gujarati script', () => {
  expect(countMatches('ચોખા', 'चोखा')).toBe(1);
});

test('regular expression syntax in the query is text', () => {
  expect(countMatches('चावल', '.*')).toBe(0);
});

test('a blank query matches every record', () => {
  expect(countMatches('चावल', '  ')).toBe(1);
});
