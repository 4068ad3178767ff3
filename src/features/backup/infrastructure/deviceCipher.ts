import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

import type { Cipher } from '../domain/encryption.types';

export const deviceCipher: Cipher = {
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async encrypt(plaintext, key, additionalData) {
    const encryptionKey = await AESEncryptionKey.import(key);
    const sealed = await aesEncryptAsync(plaintext, encryptionKey, { additionalData });
    return sealed.combined();
  },
  async decrypt(sealed, key, additionalData) {
    const encryptionKey = await AESEncryptionKey.import(key);
    const sealedData = AESSealedData.fromCombined(sealed);
    const output = await aesDecryptAsync(sealedData, encryptionKey, { additionalData });
    // Android 9 and earlier pad the output with as many zero bytes as the tag has.
    return output.subarray(0, sealed.length - sealedData.ivSize - sealedData.tagSize);
  },
};
