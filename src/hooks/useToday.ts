import { startOfToday } from 'date-fns/startOfToday';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns the start of the local day, which can change while the app is in the background. */
export function useToday(): number {
  return useSyncExternalStore(subscribeToAppState, () => startOfToday().getTime());
}
