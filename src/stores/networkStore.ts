import { createStore, type StoreApi } from 'zustand';

import { subscribeToConnectivity } from '@/services/network';

export interface NetworkState {
  isOffline: boolean;
  /** Keeps `isOffline` current until the returned function is called. */
  watchConnectivity: () => () => void;
}

export type NetworkStore = StoreApi<NetworkState>;

export function createNetworkStore(): NetworkStore {
  return createStore<NetworkState>((set) => ({
    isOffline: false,
    watchConnectivity: () => subscribeToConnectivity((isOffline) => set({ isOffline })),
  }));
}
