import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { cipher } from './cipher';
import { pinSecrets, secrets } from './secrets';
import { soleInstance } from './soleInstance';

/** Calls `listener(isConnected)` when the network changes. Android also emits an event for each change of signal strength. */
function watchNetwork(listener) {
  let previousState;
  return addNetworkStateListener(({ type, isConnected }) => {
    const state = `${type}/${isConnected}`;
    if (state === previousState) return;
    previousState = state;
    // Not `isInternetReachable`: a hospital's network may reach its own server and nothing else.
    listener(isConnected !== false);
  });
}

/** What the data layer needs from the device. Each `watch` gives a subscription with `remove`. */
export const deviceServices = {
  storage: AsyncStorage,
  secrets,
  pinSecrets,
  cipher,
  soleInstance,
  newId: randomUUID,
  watchNetwork,
  watchForeground: (listener) => AppState.addEventListener('change', (state) => listener(state === 'active')),
};
