import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import type { Translation } from '@/domain/translation';
import { readRecords, readSettings } from '@/services/storage';

import {
  getButton,
  GUJARATI_GREETING,
  HINDI_GREETING,
  launchApp,
  launchWithResult,
  openTab,
  pressButton,
  queryOutput,
  queryRows,
  translateText,
} from '../support/app';
import { createRecord, createRecords } from '../support/records';

describe('duplicates', () => {
  test('a repeated translation reuses the newest record and its star', async () => {
    await launchWithResult();
    await pressButton('Add to favorites');
    await pressButton('Translate');
    expect(await readRecords()).toHaveLength(1);
    expect(getButton('Remove from favorites')).toBeOnTheScreen();
  });

  test('a duplicate of an older record is saved again', async () => {
    await launchWithResult();
    await translateText('धन्यवाद');
    await translateText(HINDI_GREETING);
    expect(await readRecords()).toHaveLength(3);
  });

  test('reusing a hidden favorite returns it to History', async () => {
    await launchApp({ records: [createRecord({ isFavorite: true, isHiddenFromHistory: true })] });
    await translateText('दूध');
    expect(await readRecords()).toMatchObject([{ isFavorite: true, isHiddenFromHistory: false }]);
  });
});

describe('limit of 500 records', () => {
  test('the oldest record that is not a favorite is deleted first', async () => {
    const oldestFavorite = createRecord({ id: 'favorite', createdAt: 1, isFavorite: true });
    await launchWithResult({ records: [...createRecords(499), oldestFavorite] });

    const ids = (await readRecords()).map((record) => record.id);
    expect(ids).toHaveLength(500);
    expect(ids.slice(-2)).toEqual(['record-497', 'favorite']);
  });

  test('with 500 favorites, the result is shown but not saved', async () => {
    const favorites = createRecords(500, { isFavorite: true });
    await launchWithResult({ records: favorites });
    expect(queryOutput()).toHaveTextContent(GUJARATI_GREETING);
    expect(screen.getByText(/^Not saved: you have 500 favorites/)).toBeOnTheScreen();
    expect(await readRecords()).toEqual(favorites);
  });
});

describe('History off', () => {
  const settings = { historyEnabled: false };

  test('nothing is saved, and existing records are kept', async () => {
    const records = createRecords(2);
    await launchWithResult({ settings, records });
    expect(await readRecords()).toEqual(records);
  });

  test('the star is disabled', async () => {
    await launchWithResult({ settings });
    expect(getButton('Add to favorites')).toBeDisabled();
  });

  test('the History screen can turn it on', async () => {
    await launchApp({ settings });
    await openTab('History');
    await pressButton('Turn on');
    expect(await readSettings()).toMatchObject({ historyEnabled: true });
  });
});

describe('storage failure', () => {
  async function launchAndFailToSave(records: Translation[]) {
    await launchApp({ records });
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));
    await translateText();
  }

  test('a failed write shows the result and a notice', async () => {
    await launchAndFailToSave([]);
    expect(queryOutput()).toHaveTextContent(GUJARATI_GREETING);
    expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
  });

  test('a failed write at the limit evicts no record', async () => {
    const records = createRecords(500);
    await launchAndFailToSave(records);
    expect(await readRecords()).toEqual(records);
  });

  test('starring an unsaved result saves it', async () => {
    await launchAndFailToSave([]);
    await pressButton('Add to favorites');
    expect(await readRecords()).toMatchObject([{ sourceText: HINDI_GREETING, isFavorite: true }]);
  });

  test('a failed read can be retried', async () => {
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('database is locked'));
    await launchApp({ records: createRecords(2) });
    await openTab('History');
    await pressButton('Retry');
    expect(queryRows()).toHaveLength(2);
  });
});
