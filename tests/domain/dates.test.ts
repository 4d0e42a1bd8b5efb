import { formatDay, formatDuration, groupByDay } from '@/domain/dates';

import { createRecord } from '../support/records';

test.each([
  ['2027-03-10T00:01', 'Today'],
  ['2027-03-09T23:59', 'Yesterday'],
  ['2027-03-08T12:00', 'Monday, 8 March'],
  ['2026-12-31T12:00', '31 December 2026'],
])('on 10 March 2027, the heading for %s is %s', (localTime, expected) => {
  expect(formatDay(Date.parse(localTime), Date.parse('2027-03-10T00:05'))).toBe(expected);
});

test('each local day gets one heading', () => {
  const records = ['2027-03-10T09:00', '2027-03-10T00:01', '2027-03-09T23:59'].map((localTime) =>
    createRecord({ id: localTime, createdAt: Date.parse(localTime) }),
  );
  expect(groupByDay(records).map((item) => item.type)).toEqual([
    'day',
    'record',
    'record',
    'day',
    'record',
  ]);
});

test.each([
  [7999, '0:07'],
  [60_000, '1:00'],
])('a duration of %d ms is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
