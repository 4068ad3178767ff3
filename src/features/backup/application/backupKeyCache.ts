import { logError } from '@/core/errorLog';
import type { BatchOptions } from '@/utils/batches';
import { parseJson } from '@/utils/json';

import {
  type BackupKey,
  backupKeySchema,
  deriveBackupKey,
  type Encryption,
  encryptionSchema,
  SALT_BYTES,
} from '../domain/backupKey';
import type { BackupServices } from './backupServices.types';

/** The secure store allows no slash in a name. */
const SECRET_NAME = 'shiftjar.backupKey';
/** The key's public part. Unlike the secure store, it moves to a new phone with the records. */
const ENCRYPTION_STORAGE_KEY = 'shiftjar/backupEncryption';

export interface PasswordState {
  /** Present while backups use a password. */
  encryption?: Encryption;
  /** Absent, although `encryption` is present, when the password must be typed again. */
  key?: BackupKey;
}

/** An unreadable secure store counts as empty, so that it never blocks a restore. */
export async function readCachedKey({
  secretStore,
}: BackupServices): Promise<BackupKey | undefined> {
  try {
    return parseJson(await secretStore.getItem(SECRET_NAME), backupKeySchema);
  } catch (error) {
    logError('readCachedKey', error);
    return undefined;
  }
}

function writeEncryption({ storage }: BackupServices, encryption: Encryption): Promise<void> {
  return storage.setItem(ENCRYPTION_STORAGE_KEY, JSON.stringify(encryption));
}

export async function readPasswordState(services: BackupServices): Promise<PasswordState> {
  const key = await readCachedKey(services);
  const text = await services.storage.getItem(ENCRYPTION_STORAGE_KEY);
  const encryption = parseJson(text, encryptionSchema) ?? key?.encryption;
  // The secure store keeps an earlier password's key when it fails to store the new one.
  const isCurrentKey = key?.encryption.keyHashHex === encryption?.keyHashHex;
  return { encryption, key: isCurrentKey ? key : undefined };
}

/** Stores the public part of a key that version 1 cached without it. */
export async function migrateCachedKey(services: BackupServices): Promise<void> {
  if ((await services.storage.getItem(ENCRYPTION_STORAGE_KEY)) !== null) return;
  const key = await readCachedKey(services);
  if (key) await writeEncryption(services, key.encryption);
}

export async function writeCachedKey(services: BackupServices, key: BackupKey): Promise<void> {
  await writeEncryption(services, key.encryption);
  try {
    await services.secretStore.setItem(SECRET_NAME, JSON.stringify(key));
  } catch (error) {
    // The password is set nevertheless, and the next backup asks for it.
    logError('writeCachedKey', error);
  }
}

export async function deleteCachedKey({ secretStore, storage }: BackupServices): Promise<void> {
  await secretStore.removeItem(SECRET_NAME);
  await storage.removeItem(ENCRYPTION_STORAGE_KEY);
}

/** Derives and caches the key for later backups. `password` itself is never stored. */
export async function setBackupPassword(
  services: BackupServices,
  password: string,
  options: BatchOptions = {},
): Promise<BackupKey> {
  const key = await deriveBackupKey(password, services.cipher.getRandomBytes(SALT_BYTES), options);
  await writeCachedKey(services, key);
  return key;
}
