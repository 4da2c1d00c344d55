import * as SecureStore from 'expo-secure-store';

// Kept out of backups, so that a restored copy of the app's files cannot be read.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  getItem: (name) => SecureStore.getItemAsync(name, options),
  setItem: (name, text) => SecureStore.setItemAsync(name, text, options),
  removeItem: (name) => SecureStore.deleteItemAsync(name, options),
};

export const pinSecrets = secrets;
