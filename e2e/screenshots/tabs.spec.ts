import { set, subDays } from 'date-fns';

import type { Language } from '../../src/domain/language';
import type { Translation } from '../../src/domain/translation';
import type { TabName } from '../support/appPage';
import { captureState, type Preview } from './fixtures';

const SAMPLES = [
  { from: 'hi', hi: 'बाज़ार कैसे जाना है?', gu: 'બજાર કેવી રીતે જવું?', daysAgo: 0, hours: 9 },
  { from: 'gu', hi: 'मुझे भूख लगी है।', gu: 'મને ભૂખ લાગી છે.', daysAgo: 0, hours: 8 },
  { from: 'hi', hi: 'नमस्ते, आप कैसे हैं?', gu: 'નમસ્તે, તમે કેમ છો?', daysAgo: 1, hours: 18 },
  { from: 'gu', hi: 'फिर मिलेंगे।', gu: 'ફરી મળીશું.', daysAgo: 1, hours: 17 },
  { from: 'hi', hi: 'यह कितने का है?', gu: 'આ કેટલાનું છે?', daysAgo: 4, hours: 11 },
] as const;

const RECORDS = SAMPLES.map((sample, index): Translation => {
  const targetLang: Language = sample.from === 'hi' ? 'gu' : 'hi';
  const time = { hours: sample.hours, minutes: 40 - 7 * index };
  const createdAt = set(subDays(Date.now(), sample.daysAgo), time).getTime();
  const isFavorite = index % 3 === 0;
  return {
    id: `sample-${index}`,
    sourceLang: sample.from,
    targetLang,
    sourceText: sample[sample.from],
    outputText: sample[targetLang],
    inputMode: 'text',
    isFavorite,
    isHiddenFromHistory: false,
    createdAt,
    favoritedAt: isFavorite ? createdAt : null,
  };
});

async function launchOnTab(preview: Preview, tabName: TabName, records = RECORDS) {
  await preview.launchApp({ records });
  await preview.openTab(tabName);
}

captureState('history', 'Yesterday', (preview) => launchOnTab(preview, 'History'));

captureState('history-empty', 'No translations yet', (preview) =>
  launchOnTab(preview, 'History', []),
);

captureState('history-swiped', SAMPLES[1].hi, async (preview) => {
  await launchOnTab(preview, 'History');
  await preview.swipeRow(preview.listRows.nth(1));
});

captureState('history-undo', 'Deleted from history', async (preview) => {
  await launchOnTab(preview, 'History');
  await preview.swipeRow(preview.listRows.nth(1));
  // Chromium can drop a tap that follows a fast synthetic swipe.
  await preview.getButton('Delete').click();
});

captureState('history-search', SAMPLES[0].gu, async (preview) => {
  await launchOnTab(preview, 'History');
  await preview.page.getByRole('searchbox').fill('बाजार');
});

captureState('history-no-matches', 'No matches', async (preview) => {
  await launchOnTab(preview, 'History');
  await preview.page.getByRole('searchbox').fill('अस्पताल');
});

captureState('history-clear-dialog', 'Clear all history?', async (preview) => {
  await launchOnTab(preview, 'History');
  await preview.tapButton('Clear all');
});

captureState('history-off', 'History is off', async (preview) => {
  await preview.launchApp({ records: RECORDS, settings: { historyEnabled: false } });
  await preview.openTab('History');
});

captureState('history-off-empty', 'History is off', async (preview) => {
  await preview.launchApp({ settings: { historyEnabled: false } });
  await preview.openTab('History');
});

captureState('history-load-failed', "Couldn't open your translations", async (preview) => {
  await preview.page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('Storage is unreadable');
    };
  });
  await launchOnTab(preview, 'History');
});

captureState('favorites', SAMPLES[0].gu, (preview) => launchOnTab(preview, 'Favorites'));

captureState('favorites-empty', 'Star a translation to keep it here', (preview) =>
  launchOnTab(preview, 'Favorites', []),
);

captureState('settings', 'Test voice', (preview) => launchOnTab(preview, 'Settings'));
