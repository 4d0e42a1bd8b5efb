import NetInfo from '@react-native-community/netinfo';

/** Reports each change of connectivity to one listener, and returns the unsubscribe function. */
export function subscribeToConnectivity(onChange: (isOffline: boolean) => void): () => void {
  // NetInfo's default reachability probe contacts a Google host on iOS. Without the probe,
  // only `isConnected` is meaningful; it is null until the first reading.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => onChange(state.isConnected === false));
}
