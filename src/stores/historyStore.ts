import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { STRINGS } from '@/constants/strings';
import {
  addHistoryItem,
  clearHistoryItems,
  findNewestDuplicate,
  removeFavoriteItem,
  removeHistoryItem,
  restoreHistoryItem,
  toggleFavoriteItem,
} from '@/domain/history';
import type { Translation, TranslationResult } from '@/domain/translation';
import { showNotice } from '@/services/notices';
import { readRecords, writeRecordChanges } from '@/services/storage';

import { TaskQueue } from './taskQueue';

/** An action that returns a boolean reports whether its change was stored. */
export interface HistoryState {
  /** The stored records of History and Favorites, newest first. */
  records: Translation[];
  loadStatus: 'loading' | 'loaded' | 'failed';
  loadRecords: () => Promise<void>;
  /** Returns the id of the record that holds `result`, or null if it was not stored. */
  saveResult: (result: TranslationResult) => Promise<string | null>;
  toggleFavorite: (id: string) => Promise<boolean>;
  removeFromFavorites: (id: string) => Promise<boolean>;
  removeFromHistory: (id: string) => Promise<boolean>;
  restoreRecord: (snapshot: Translation) => Promise<boolean>;
  clearHistory: () => Promise<boolean>;
}

export type HistoryStore = StoreApi<HistoryState>;

export function createHistoryStore(): HistoryStore {
  return createStore<HistoryState>((set, get) => {
    // Each change starts from the records that the previous one stored.
    const storageTasks = new TaskQueue();

    /** Stores a change before showing it, so the lists never show what a restart would lose. */
    function changeRecords(change: (records: Translation[]) => Translation[]): Promise<boolean> {
      return storageTasks.enqueue(async () => {
        try {
          const records = change(get().records);
          await writeRecordChanges(get().records, records);
          set({ records });
          return true;
        } catch {
          showNotice(STRINGS.notices.saveFailed);
          return false;
        }
      });
    }

    return {
      records: [],
      loadStatus: 'loading',

      loadRecords: () =>
        storageTasks.enqueue(async () => {
          set({ loadStatus: 'loading' });
          try {
            set({ records: await readRecords(), loadStatus: 'loaded' });
          } catch {
            set({ loadStatus: 'failed' });
          }
        }),

      async saveResult(result) {
        const identity = { id: randomUUID(), createdAt: Date.now() };
        const isStored = await changeRecords((records) =>
          addHistoryItem(records, result, identity),
        );
        if (!isStored) return null;
        const record = findNewestDuplicate(get().records, result);
        if (!record) showNotice(STRINGS.notices.favoritesFull);
        return record?.id ?? null;
      },

      toggleFavorite: (id) =>
        changeRecords((records) => toggleFavoriteItem(records, id, Date.now())),
      removeFromFavorites: (id) => changeRecords((records) => removeFavoriteItem(records, id)),
      removeFromHistory: (id) => changeRecords((records) => removeHistoryItem(records, id)),
      restoreRecord: (snapshot) =>
        changeRecords((records) => restoreHistoryItem(records, snapshot)),
      clearHistory: () => changeRecords(clearHistoryItems),
    };
  });
}
