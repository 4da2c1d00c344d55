import { fromByteArray, toByteArray } from 'base64-js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
} from 'expo-crypto';

const imported = (key) => AESEncryptionKey.import(key, 'hex');

/** AES-256-GCM and SHA-256. Sealed data and digests are base64; Android takes sealed data only as bytes. */
export const cipher = {
  newKey: async () => (await AESEncryptionKey.generate()).encoded('hex'),

  async seal(key, bytes, additionalData) {
    const sealed = await aesEncryptAsync(bytes, await imported(key), { additionalData });
    return fromByteArray(await sealed.combined());
  },

  open: async (key, text, additionalData) =>
    aesDecryptAsync(AESSealedData.fromCombined(toByteArray(text)), await imported(key), { additionalData }),

  digest: (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
};
