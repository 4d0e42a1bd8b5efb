import { screen, within } from '@testing-library/react-native';

import {
  advanceTime,
  createDeferredResponse,
  getInput,
  launchApp,
  pressButton,
  setConnectivity,
  typeText,
} from '../support/app';

function launchInGujarati() {
  return launchApp({ settings: { direction: 'gu-hi' } });
}

function readChips() {
  const strip = screen.queryByLabelText('Word suggestions');
  return strip
    ? within(strip)
        .getAllByText(/./)
        .map((chip) => chip.props.children)
    : [];
}

test('only a space requests alternatives, for the last word', async () => {
  const api = await launchInGujarati();
  await typeText('पानि छे');
  expect(api.listAlternatives.mock.calls.map(([request]) => request)).toEqual([
    { word: 'પાનિ', lang: 'gu', max: 5 },
  ]);
});

test('no alternatives are requested when the source is Hindi', async () => {
  const api = await launchApp();
  await typeText('पानि ');
  expect(api.listAlternatives).not.toHaveBeenCalled();
});

test('chips are distinct and at most five', async () => {
  const api = await launchInGujarati();
  api.listAlternatives.mockResolvedValueOnce(['ક', 'ક', 'ખ', 'ગ', 'ઘ', 'ચ', 'છ']);
  await typeText('का ');
  expect(readChips()).toEqual(['ક', 'ખ', 'ગ', 'ઘ', 'ચ']);
});

test('a chip replaces only the last word, and keeps its punctuation and space', async () => {
  await launchInGujarati();
  await typeText('पानि, "पानि?" ');
  await pressButton('પાણી');
  expect(getInput().props.value).toBe('પાનિ, "પાણી?" ');
});

test('the strip closes after a choice', async () => {
  await launchInGujarati();
  await typeText('पानि ');
  await pressButton('પાણી');
  expect(readChips()).toEqual([]);
});

test('a Latin word gets chips in Gujarati script', async () => {
  await launchInGujarati();
  await typeText('pani ');
  await pressButton('પાણી');
  expect(getInput().props.value).toBe('પાણી ');
});

test('chips disappear when the next word starts', async () => {
  await launchInGujarati();
  await typeText('पानि छ');
  expect(readChips()).toEqual([]);
});

test('a late response for an older word never appears', async () => {
  const api = await launchInGujarati();
  const olderResponse = createDeferredResponse<string[]>();
  api.listAlternatives.mockReturnValueOnce(olderResponse.promise);
  await typeText('पानि नमस ');

  await olderResponse.resolve(['પાણી']);

  expect(readChips()).toEqual(['નમસ્તે', 'નમસ્કાર', 'નમન']);
});

test.each([
  ['is refused', { errorCode: 'rate_limited' }],
  ['times out', { delayMs: Infinity }],
] as const)('a request that %s shows neither chips nor an error', async (_, behavior) => {
  const api = await launchInGujarati();
  api.setBehavior(behavior);
  await typeText('पानि ');
  await advanceTime(10_000);
  expect(readChips()).toEqual([]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('chips are hidden when the connection drops', async () => {
  await launchInGujarati();
  await typeText('पानि ');
  await setConnectivity(false);
  expect(readChips()).toEqual([]);
});
