import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { LanguagePair } from '@/domain/language';
import { selectLanguagePair } from '@/stores/settingsStore';
import type { Stores } from '@/stores/stores';

export const StoresContext = createContext<Stores | null>(null);

type StoreHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

function createStoreHook<State>(
  selectStore: (stores: Stores) => StoreApi<State>,
): StoreHook<State> {
  return function useSelection(selector) {
    const stores = use(StoresContext);
    if (!stores) throw new Error('A store hook requires a StoresContext provider');
    return useStore(selectStore(stores), selector);
  };
}

export const useDraft = createStoreHook((stores) => stores.draft);
export const useHistory = createStoreHook((stores) => stores.history);
export const useNetwork = createStoreHook((stores) => stores.network);
export const useSettings = createStoreHook((stores) => stores.settings);
export const useSpeech = createStoreHook((stores) => stores.speech);
export const useVoiceInput = createStoreHook((stores) => stores.voiceInput);

export function useLanguagePair(): LanguagePair {
  return useSettings(selectLanguagePair);
}

export function useIsOffline(): boolean {
  return useNetwork((state) => state.isOffline);
}
