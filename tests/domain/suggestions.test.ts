import { findLastWord, replaceLastWord } from '@/domain/suggestions';

test.each([
  ['મને પાનિ ', 'મને પાણી '],
  ['પાનિ પાનિ ', 'પાનિ પાણી '],
  ['(પાનિ)। ', '(પાણી)। '],
  ['હા,પાનિ ', 'હા,પાણી '],
  ['દૂધ\nપાનિ ?  ', 'દૂધ\nપાણી ?  '],
  ['પાનિ🙏🏽 ', 'પાણી🙏🏽 '],
  ['mane pani! ', 'mane પાણી! '],
])('replacing the last word of %j gives %j', (text, expected) => {
  expect(replaceLastWord(text, 'પાણી')).toBe(expected);
});

test('replacing the last word of a long text keeps the rest', () => {
  const prefix = 'દૂધ '.repeat(1000);
  expect(replaceLastWord(`${prefix}પાનિ `, 'પાણી')).toBe(`${prefix}પાણી `);
});

test.each([
  ['an unfinished word', 'પાનિ'],
  ['only spaces', '  '],
  ['a number', 'પાનિ 25 '],
  ['a URL', 'https://example.org/a '],
  ['an e-mail address', 'mitthu@example.org '],
  ['a word over 64 letters', `${'ક'.repeat(65)} `],
  ['5000 hyphens', `${'-'.repeat(5000)} `],
])('finds no word to correct in %s', (_, text) => {
  expect(findLastWord(text)).toBeNull();
});
