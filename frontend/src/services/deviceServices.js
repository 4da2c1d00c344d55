import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { cipher } from './cipher';
import { watchNetwork } from './network';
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
  watchNetwork,
  watchForeground: (listener) => AppState.addEventListener('change', (state) => listener(state === 'active')),
};
