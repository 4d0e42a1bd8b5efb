import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_SETTINGS } from '@/domain/settings';
import { readRecords, readSettings, writeRecordChanges } from '@/services/storage';

import { createRecord, createRecords } from '../support/records';

const MEBIBYTE = 1024 * 1024;

test('500 maximum-length records need small rows and under 20 MiB', async () => {
  const records = createRecords(500, {
    sourceText: 'क'.repeat(5000),
    outputText: 'ક'.repeat(5000),
  });
  await writeRecordChanges([], records);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const byteCounts = entries.map(([, value]) => Buffer.byteLength(value ?? ''));
  expect(Math.max(...byteCounts)).toBeLessThan(MEBIBYTE);
  expect(byteCounts.reduce((total, count) => total + count)).toBeLessThan(20 * MEBIBYTE);
  expect(await readRecords()).toEqual(records);
});

test('only changed records are written', async () => {
  const records = createRecords(3);
  await writeRecordChanges(records, [createRecord({ id: 'new' }), ...records]);
  expect(AsyncStorage.multiSet).toHaveBeenCalledWith([['translation:new', expect.any(String)]]);
});

describe.each([
  ['malformed JSON', '{"version":1,"rec'],
  ['a missing field', JSON.stringify({ version: 1, record: { id: 'unreadable' } })],
  [
    'an impossible date',
    JSON.stringify({ version: 1, record: createRecord({ createdAt: 1e300 }) }),
  ],
  ['a newer format', JSON.stringify({ version: 2, record: createRecord() })],
])('a record with %s', (_, json) => {
  const records = createRecords(2);

  beforeEach(async () => {
    await writeRecordChanges([], records);
    await AsyncStorage.setItem('translation:unreadable', json);
  });

  test('is skipped, and the other records load', async () => {
    expect(await readRecords()).toEqual(records);
  });

  test('is never overwritten', async () => {
    await writeRecordChanges(await readRecords(), [createRecord()]);
    expect(await AsyncStorage.getItem('translation:unreadable')).toBe(json);
  });
});

test('malformed settings load as the defaults', async () => {
  await AsyncStorage.setItem('settings', '{"theme":');
  expect(await readSettings()).toEqual(DEFAULT_SETTINGS);
});

test('one invalid setting does not reset the others', async () => {
  await AsyncStorage.setItem('settings', '{"theme":"dark","pitch":9}');
  expect(await readSettings()).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark' });
});
