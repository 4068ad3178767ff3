import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { type BatchOptions, reportProgress } from '@/utils/batches';

import { BackupError } from './backupErrors';

export const SALT_BYTES = 16;
const KEY_BYTES = 32;
const SCRYPT_PARAMETERS = { N: 2 ** 15, r: 8, p: 1 } as const;
/** Each yield to the event loop can cost a frame, so noble's default of 10 ms is too frequent. */
const YIELD_INTERVAL_MS = 100;

/** The public part of a key, stored in the header of each encrypted backup. */
export const encryptionSchema = z.object({
  scrypt: z.object({
    N: z
      .int()
      .min(SCRYPT_PARAMETERS.N)
      .refine((cost) => (cost & (cost - 1)) === 0, {
        error: ({ input }) => `N must be a power of 2, received ${input}`,
      }),
    r: z.literal(SCRYPT_PARAMETERS.r),
    p: z.literal(SCRYPT_PARAMETERS.p),
  }),
  saltHex: z.hex().length(SALT_BYTES * 2),
  /** The key's SHA-256, which distinguishes a wrong password from a damaged part. */
  keyHashHex: z.hash('sha256'),
});
export type Encryption = z.infer<typeof encryptionSchema>;

export const backupKeySchema = z.object({
  encryption: encryptionSchema,
  keyHex: z.hex().length(KEY_BYTES * 2),
});
export type BackupKey = z.infer<typeof backupKeySchema>;

export async function deriveBackupKey(
  password: string,
  salt: Uint8Array,
  options: BatchOptions,
  scrypt: Encryption['scrypt'] = SCRYPT_PARAMETERS,
): Promise<BackupKey> {
  // Keyboards differ in whether they type an accented letter as one code point or two.
  const key = await scryptAsync(password.normalize('NFKC'), salt, {
    ...scrypt,
    dkLen: KEY_BYTES,
    asyncTick: YIELD_INTERVAL_MS,
    onProgress: (fraction) => reportProgress(options, fraction),
  });
  return {
    encryption: { scrypt, saltHex: bytesToHex(salt), keyHashHex: bytesToHex(sha256(key)) },
    keyHex: bytesToHex(key),
  };
}

/** Derives the key of an existing backup. Rejects when `password` gives another key. */
export async function recoverBackupKey(
  password: string,
  { saltHex, scrypt, keyHashHex }: Encryption,
  options: BatchOptions = {},
): Promise<BackupKey> {
  const key = await deriveBackupKey(password, hexToBytes(saltHex), options, scrypt);
  if (key.encryption.keyHashHex === keyHashHex) return key;
  throw new BackupError('wrongPassword', 'The key derived from password does not match keyHashHex');
}
