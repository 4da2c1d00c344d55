import { addNetworkStateListener } from 'expo-network';

/** Calls `listener(isConnected)` when the network changes. Android also emits an event for each change of signal strength. */
export function watchNetwork(listener) {
  let previousState;
  return addNetworkStateListener(({ type, isConnected }) => {
    const state = `${type}/${isConnected}`;
    if (state === previousState) return;
    previousState = state;
    // Not `isInternetReachable`: a hospital's network may reach its own server and nothing else.
    listener(isConnected !== false);
  });
}
