import { createStore, type StoreApi } from 'zustand';

import { STRINGS } from '@/constants/strings';
import { LANGUAGE_PAIRS, type LanguagePair } from '@/domain/language';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { notifyOnFailure } from '@/services/notices';
import { readSettings, writeSettings } from '@/services/storage';

export interface SettingsState {
  values: Settings;
  isLoaded: boolean;
  loadSettings: () => Promise<void>;
  updateSettings: (changes: Partial<Settings>) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function selectLanguagePair(state: SettingsState): LanguagePair {
  return LANGUAGE_PAIRS[state.values.direction];
}

export function createSettingsStore(): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    values: DEFAULT_SETTINGS,
    isLoaded: false,

    async loadSettings() {
      set({ values: await readSettings().catch(() => DEFAULT_SETTINGS), isLoaded: true });
    },

    updateSettings(changes) {
      const values = { ...get().values, ...changes };
      set({ values });
      notifyOnFailure(writeSettings(values), STRINGS.notices.saveFailed);
    },
  }));
}
