import { aesDecryptAsync } from 'expo-crypto';

import { deviceCipher } from './deviceCipher';

jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: jest.fn() },
  AESSealedData: { fromCombined: () => ({ ivSize: 12, tagSize: 16 }) },
  aesDecryptAsync: jest.fn(),
}));

it.each([0, 16])(
  'returns the plaintext alone when the phone pads it with %i bytes',
  async (padding) => {
    aesDecryptAsync.mockResolvedValue(Uint8Array.of(7, 8, 0, ...new Uint8Array(padding)));
    const sealed = new Uint8Array(12 + 3 + 16);

    const plaintext = await deviceCipher.decrypt(sealed, new Uint8Array(32), new Uint8Array(4));

    expect([...plaintext]).toEqual([7, 8, 0]);
  },
);
