import { concatBytes } from '@noble/hashes/utils.js';

import type { Cipher } from '@/features/backup/domain/encryption.types';

const NONCE_BYTES = 12;

function importKey(key: Uint8Array): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, ['encrypt', 'decrypt']);
}

function getRandomBytes(byteCount: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}

function getAlgorithm(nonce: Uint8Array, additionalData: Uint8Array): AesGcmParams {
  return { name: 'AES-GCM', iv: nonce.slice(), additionalData: additionalData.slice() };
}

/** Real AES-GCM through WebCrypto, in the byte layout of expo-crypto's combined format. */
export function createFakeCipher(): Cipher {
  return {
    getRandomBytes,
    async encrypt(plaintext, key, additionalData) {
      const nonce = getRandomBytes(NONCE_BYTES);
      const ciphertextWithTag = await crypto.subtle.encrypt(
        getAlgorithm(nonce, additionalData),
        await importKey(key),
        plaintext.slice(),
      );
      return concatBytes(nonce, new Uint8Array(ciphertextWithTag));
    },
    async decrypt(sealed, key, additionalData) {
      const plaintext = await crypto.subtle.decrypt(
        getAlgorithm(sealed.subarray(0, NONCE_BYTES), additionalData),
        await importKey(key),
        sealed.slice(NONCE_BYTES),
      );
      return new Uint8Array(plaintext);
    },
  };
}
