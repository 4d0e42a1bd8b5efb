import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { sortNewestFirst } from '@/domain/history';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/domain/settings';
import { type Translation, translationSchema } from '@/domain/translation';

const SETTINGS_KEY = 'settings';
/** Each record has its own key, because Android cannot read a value larger than about 2 MB. */
const RECORD_KEY_PREFIX = 'translation:';
const RECORD_FORMAT_VERSION = 1;

const storedRecordSchema = z.object({
  version: z.literal(RECORD_FORMAT_VERSION),
  record: translationSchema,
});

/** Returns undefined if `json` is missing, malformed or invalid under `schema`. */
function parseStoredValue<Value>(json: string | null, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(json ?? ''));
  } catch {
    return undefined;
  }
}

function getRecordKey(record: Translation): string {
  return RECORD_KEY_PREFIX + record.id;
}

export async function readSettings(): Promise<Settings> {
  const json = await AsyncStorage.getItem(SETTINGS_KEY);
  return parseStoredValue(json, settingsSchema) ?? DEFAULT_SETTINGS;
}

export async function writeSettings(settings: Settings): Promise<void> {
  await AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

/** Returns the valid records, newest first. An unreadable record stays in storage untouched. */
export async function readRecords(): Promise<Translation[]> {
  const keys = await AsyncStorage.getAllKeys();
  const entries = await AsyncStorage.multiGet(
    keys.filter((key) => key.startsWith(RECORD_KEY_PREFIX)),
  );
  return sortNewestFirst(
    entries.flatMap(([, json]) => parseStoredValue(json, storedRecordSchema)?.record ?? []),
  );
}

/** Stores the difference between two lists. It deletes last, so a failed write evicts nothing. */
export async function writeRecordChanges(
  previousRecords: Translation[],
  nextRecords: Translation[],
): Promise<void> {
  const stored = new Set(previousRecords);
  const changedEntries = nextRecords
    .filter((record) => !stored.has(record))
    .map((record): [string, string] => [
      getRecordKey(record),
      JSON.stringify({ version: RECORD_FORMAT_VERSION, record }),
    ]);
  if (changedEntries.length > 0) await AsyncStorage.multiSet(changedEntries);

  const nextKeys = new Set(nextRecords.map(getRecordKey));
  const removedKeys = previousRecords.map(getRecordKey).filter((key) => !nextKeys.has(key));
  if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
}
