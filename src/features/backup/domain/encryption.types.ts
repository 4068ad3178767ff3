/** AES-256-GCM. Sealed bytes are a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  getRandomBytes(byteCount: number): Uint8Array;
  encrypt(plaintext: Uint8Array, key: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects when `sealed`, `key` or `additionalData` differs from what `encrypt` used. */
  decrypt(sealed: Uint8Array, key: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

/** The phone's keychain. Its values never move to another phone. */
export interface SecretStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
