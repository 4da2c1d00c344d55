// A browser has no keychain. The nearest thing is a key that scripts can use but not export.
import { del, get, set } from 'idb-keyval';
import { memoryStorage } from './memoryStorage';

const KEY_NAME = 'twinlatch.wrapping-key';
let loading;

async function loadKey() {
  const stored = await get(KEY_NAME);
  if (stored) return stored;
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  await set(KEY_NAME, key);
  // Asks the browser not to clear the queue when the disk runs low.
  navigator.storage?.persist?.();
  return key;
}

const wrappingKey = () => (loading ??= loadKey());

export const secrets = {
  async getItem(name) {
    const stored = await get(name);
    if (!stored) return null;
    const bytes = await crypto.subtle.decrypt(
      { name: 'AES-GCM', iv: stored.iv },
      await wrappingKey(),
      stored.sealed,
    );
    return new TextDecoder().decode(bytes);
  },
  async setItem(name, text) {
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const sealed = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv },
      await wrappingKey(),
      new TextEncoder().encode(text),
    );
    await set(name, { iv, sealed });
  },
  removeItem: (name) => del(name),
};

// Anyone at a shared workstation can read its storage, and six digits are soon guessed from their hash.
export const pinSecrets = memoryStorage();
