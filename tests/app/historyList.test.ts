import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Translation } from '@/domain/translation';
import { readRecords } from '@/services/storage';

import {
  createDeferredResponse,
  getButton,
  getInput,
  launchApp,
  openTab,
  pressButton,
  queryOutput,
  queryRows,
  setAppState,
} from '../support/app';
import { createRecord, createRecords } from '../support/records';

jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('../support/SwipeableMock'),
);

async function launchOnTab(tabName: string, records: Translation[]) {
  const api = await launchApp({ records });
  await openTab(tabName);
  return api;
}

async function removeRow(name: RegExp) {
  await fireEvent(getButton(name), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
}

function readRowSources() {
  return queryRows().map((row) => row.props.accessibilityLabel.split(', ')[2]);
}

describe('rows', () => {
  test('records are listed newest first', async () => {
    await launchOnTab('History', createRecords(3).reverse());
    expect(readRowSources()).toEqual(['वाक्य 0', 'वाक्य 1', 'वाक्य 2']);
  });

  test('a row shows the direction, time, source and output', async () => {
    await launchOnTab('History', [createRecord({ createdAt: new Date().setHours(9, 40) })]);
    expect(queryRows()[0]).toHaveTextContent('Hindi → Gujarati9:40 amदूधદૂધ');
  });

  test('"Today" becomes "Yesterday" when the app resumes the next day', async () => {
    await launchOnTab('History', [createRecord()]);
    expect(screen.getByText('Today')).toBeOnTheScreen();

    jest.setSystemTime(new Date().setHours(36));
    await setAppState('active');

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  test('tapping a row loads it into Translate without a request', async () => {
    const record = createRecord({
      sourceLang: 'gu',
      targetLang: 'hi',
      sourceText: 'આભાર',
      outputText: 'धन्यवाद',
    });
    const api = await launchOnTab('History', [record]);

    await pressButton(/આભાર/);

    expect(screen.getByLabelText('From Gujarati')).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('આભાર');
    expect(queryOutput()).toHaveTextContent('धन्यवाद');
    expect(api.translateText).not.toHaveBeenCalled();
  });

  test('a row can be starred', async () => {
    await launchOnTab('History', [createRecord()]);
    await pressButton('Add to favorites');
    expect(await readRecords()).toMatchObject([
      { isFavorite: true, favoritedAt: expect.any(Number) },
    ]);
  });
});

describe.each(['History', 'Favorites'])('search in %s', (tabName) => {
  async function launchAndSearch(query: string) {
    await launchOnTab(tabName, [
      createRecord({ sourceText: 'चीनी', outputText: 'ખાંડ', isFavorite: true }),
      createRecord({ sourceText: 'चावल', outputText: 'ચોખા', isFavorite: true }),
    ]);
    await fireEvent.changeText(screen.getByRole('searchbox'), query);
  }

  test.each([
    ['source', 'चाव'],
    ['output', 'ચોખા'],
  ])('filters by %s text', async (_, query) => {
    await launchAndSearch(query);
    expect(readRowSources()).toEqual(['चावल']);
  });

  test('shows "No matches" until the search is cleared', async () => {
    await launchAndSearch('नमक');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
    await pressButton('Clear search');
    expect(queryRows()).toHaveLength(2);
  });
});

describe('deleting from History', () => {
  test('swiping a row reveals Delete, which deletes that record', async () => {
    await launchOnTab('History', createRecords(2));
    await fireEvent(screen.getAllByTestId('swipeable')[0]!, 'swipeableOpenStartDrag');
    await pressButton('Delete');
    expect(await readRecords()).toMatchObject([{ id: 'record-1' }]);
  });

  test('Delete is also an accessibility action', async () => {
    await launchOnTab('History', [createRecord()]);
    expect(queryRows()[0]).toHaveProp('accessibilityActions', [
      { name: 'remove', label: 'Delete' },
    ]);
    await removeRow(/दूध/);
    expect(await readRecords()).toEqual([]);
  });

  test('Undo restores the record in its position', async () => {
    const records = createRecords(3);
    await launchOnTab('History', records);
    await removeRow(/वाक्य 1/);
    await pressButton('Undo');
    expect(queryRows()).toHaveLength(3);
    expect(await readRecords()).toEqual(records);
  });

  test('a deleted favorite stays in Favorites', async () => {
    await launchOnTab('History', [createRecord({ isFavorite: true })]);
    await removeRow(/दूध/);
    expect(queryRows()).toHaveLength(0);
    await openTab('Favorites');
    expect(queryRows()).toHaveLength(1);
  });

  test('Clear all keeps favorites, as its dialog says', async () => {
    await launchOnTab('History', [createRecord({ isFavorite: true }), ...createRecords(2)]);
    await pressButton('Clear all');
    expect(screen.getByText(/Your favorites are kept/)).toBeOnTheScreen();
    await pressButton('Clear history');
    expect(await readRecords()).toMatchObject([{ isFavorite: true, isHiddenFromHistory: true }]);
  });

  test('cancelling Clear all deletes nothing', async () => {
    await launchOnTab('History', createRecords(2));
    await pressButton('Clear all');
    await pressButton('Cancel');
    expect(queryRows()).toHaveLength(2);
  });
});

describe('Favorites', () => {
  test('only starred records are listed', async () => {
    await launchOnTab('Favorites', [createRecord({ isFavorite: true }), ...createRecords(2)]);
    expect(readRowSources()).toEqual(['दूध']);
  });

  test('the screen has no Clear all', async () => {
    await launchOnTab('Favorites', [createRecord({ isFavorite: true })]);
    expect(screen.queryByText('Clear all')).toBeNull();
  });

  test('a second tap while the removal is being stored does not star the record again', async () => {
    await launchOnTab('Favorites', [createRecord({ isFavorite: true })]);
    const write = createDeferredResponse<void>();
    jest.mocked(AsyncStorage.multiSet).mockReturnValueOnce(write.promise);
    await pressButton('Remove from favorites');
    await pressButton('Remove from favorites');

    await write.resolve();

    expect(queryRows()).toHaveLength(0);
  });

  test.each([false, true])(
    'an un-starred record is in History (was hidden: %s)',
    async (isHiddenFromHistory) => {
      await launchOnTab('Favorites', [createRecord({ isFavorite: true, isHiddenFromHistory })]);
      await removeRow(/दूध/);
      await openTab('History');
      expect(readRowSources()).toEqual(['दूध']);
    },
  );

  test('Undo stars the record again', async () => {
    const records = [createRecord({ isFavorite: true, isHiddenFromHistory: true })];
    await launchOnTab('Favorites', records);
    await pressButton('Remove from favorites');
    await pressButton('Undo');
    expect(await readRecords()).toEqual(records);
  });
});
