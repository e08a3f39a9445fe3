import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESKeySize, AESSealedData } from 'expo-crypto';

/** AES-256-GCM under one key. Sealed bytes are a 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface CipherKey {
  encryptBytes: (plaintext: Uint8Array) => Promise<Uint8Array>;
  /** Rejects when `sealedBytes` were altered or sealed under another key. */
  decryptBytes: (sealedBytes: Uint8Array) => Promise<Uint8Array>;
}

export interface Cipher {
  /** Returns a random key in hexadecimal. */
  generateKey: () => Promise<string>;
  importKey: (hexKey: string) => Promise<CipherKey>;
}

const NONCE_AND_TAG_BYTE_COUNT = 12 + 16;

export const nativeCipher: Cipher = {
  generateKey: async () => (await AESEncryptionKey.generate(AESKeySize.AES256)).encoded('hex'),
  importKey: async (hexKey) => {
    const key = await AESEncryptionKey.import(hexKey, 'hex');
    return {
      encryptBytes: async (plaintext) => (await aesEncryptAsync(plaintext, key)).combined(),
      decryptBytes: async (sealedBytes) => {
        const output = await aesDecryptAsync(AESSealedData.fromCombined(sealedBytes), key);
        // expo-crypto returns its whole output buffer, which up to Android 9 ends in 16 unused bytes.
        return output.subarray(0, sealedBytes.length - NONCE_AND_TAG_BYTE_COUNT);
      },
    };
  },
};
