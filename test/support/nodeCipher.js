import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

const [IV_BYTES, TAG_BYTES] = [12, 16];

/** The app's cipher service on Node's own AES-256-GCM, since expo-crypto needs a phone or a browser. */
export const nodeCipher = {
  newKey: async () => randomBytes(32).toString('hex'),

  async seal(key, bytes, additionalData) {
    const iv = randomBytes(IV_BYTES);
    const aes = createCipheriv('aes-256-gcm', Buffer.from(key, 'hex'), iv).setAAD(additionalData);
    return Buffer.concat([iv, aes.update(bytes), aes.final(), aes.getAuthTag()]).toString('base64');
  },

  async open(key, text, additionalData) {
    const sealed = Buffer.from(text, 'base64');
    const aes = createDecipheriv('aes-256-gcm', Buffer.from(key, 'hex'), sealed.subarray(0, IV_BYTES));
    aes.setAAD(additionalData).setAuthTag(sealed.subarray(-TAG_BYTES));
    return new Uint8Array(Buffer.concat([aes.update(sealed.subarray(IV_BYTES, -TAG_BYTES)), aes.final()]));
  },

  digest: async (text) => createHash('sha256').update(text).digest('base64'),
};
