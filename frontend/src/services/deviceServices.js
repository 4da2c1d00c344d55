import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { cipher } from './cipher';
import { pinSecrets, secrets } from './secrets';
import { soleInstance } from './soleInstance';

/** What the data layer needs from the device. Each `watch` gives a subscription with `remove`. */
export const deviceServices = {
  storage: AsyncStorage,
  secrets,
  pinSecrets,
  cipher,
  soleInstance,
  newId: randomUUID,
  // Not `isInternetReachable`: a hospital's network may reach its own server and nothing else.
  watchNetwork: (listener) => addNetworkStateListener(({ isConnected }) => listener(isConnected !== false)),
  watchForeground: (listener) => AppState.addEventListener('change', (state) => listener(state === 'active')),
};
