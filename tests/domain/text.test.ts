import { splitIntoChunks, truncateText } from '@/domain/text';

test('truncation never splits a surrogate pair', () => {
  expect(truncateText('क🙂🙂🙂', 2)).toBe('क🙂');
});

test.each([
  ['a sentence end', 'एक दो। तीन चार', ['एक दो।', ' तीन चार']],
  ['a space', 'एक दो तीन चार', ['एक दो तीन ', 'चार']],
  ['the limit', 'क'.repeat(13), ['क'.repeat(12), 'क']],
])('text is split at %s if it has no better boundary', (_, text, expected) => {
  expect(splitIntoChunks(text, 12)).toEqual(expected);
});
