import type { BatchOptions } from '@/utils/batches';
import { parseJson } from '@/utils/json';

import { type BackupKey, backupKeySchema, deriveBackupKey, SALT_BYTES } from '../domain/backupKey';
import type { BackupServices } from './backupServices.types';

/** The secure store allows no slash in a name. */
const SECRET_NAME = 'shiftjar.backupKey';

/** An unreadable secure store counts as empty, so that it never blocks a restore. */
export async function readCachedKey({
  secretStore,
}: BackupServices): Promise<BackupKey | undefined> {
  return parseJson(await secretStore.getItem(SECRET_NAME).catch(() => null), backupKeySchema);
}

export function writeCachedKey({ secretStore }: BackupServices, key: BackupKey): Promise<void> {
  return secretStore.setItem(SECRET_NAME, JSON.stringify(key));
}

export function deleteCachedKey({ secretStore }: BackupServices): Promise<void> {
  return secretStore.removeItem(SECRET_NAME);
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
