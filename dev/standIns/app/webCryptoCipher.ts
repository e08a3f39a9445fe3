import type { Cipher } from '../../../src/services/native/cipher';

const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;

/** AES-256-GCM with expo-crypto's byte layout, for Node and the browser. */
export const webCryptoCipher: Cipher = {
  generateKey: () => {
    const bytes = crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
    return Promise.resolve(Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join(''));
  },
  importKey: async (hexKey) => {
    const keyBytes = Uint8Array.from(hexKey.match(/../g) ?? [], (pair) => parseInt(pair, 16));
    const key = await crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
    return {
      encryptBytes: async (plaintext) => {
        const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
        const ciphertext = new Uint8Array(
          await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, plaintext.slice()),
        );
        const sealedBytes = new Uint8Array(iv.length + ciphertext.length);
        sealedBytes.set(iv);
        sealedBytes.set(ciphertext, iv.length);
        return sealedBytes;
      },
      decryptBytes: async (sealedBytes) => {
        const iv = sealedBytes.slice(0, NONCE_BYTE_COUNT);
        return new Uint8Array(
          await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, sealedBytes.slice(iv.length)),
        );
      },
    };
  },
};
