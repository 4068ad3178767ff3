import { z } from 'zod';

import { UnsupportedSchemaVersionError } from '@/core/storage/storageErrors';
import type { TransactionalStorage } from '@/core/storage/transactionalStorage';

import { migrateVersion1 } from './version1/migrateVersion1';

/**
 * Converts parsed JSON from one schema version to the next. `kind` is a document's name, or
 * "shifts" for the shifts of one month.
 */
type Migration = (kind: string, value: unknown) => unknown;

/** Append only. The migration at index N converts version N + 1 to version N + 2. */
const MIGRATIONS: readonly Migration[] = [migrateVersion1];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

const VERSION_KEY = 'schemaVersion';
const versionSchema = z.coerce.number().int().positive();

/** Converts a stored or backed-up `value` from `schemaVersion` to the latest version. */
export function migrateValue(
  kind: string,
  value: unknown,
  schemaVersion: number,
  migrations = MIGRATIONS,
): unknown {
  return migrations
    .slice(schemaVersion - 1)
    .reduce((result, migrate) => migrate(kind, result), value);
}

/** Returns the first word of `key`: "shifts" for "shifts/2027-03+". */
function getValueKind(key: string): string {
  return key.replace(/\W.*/, '');
}

/** Brings every value to the latest schema version in one transaction. */
export async function migrateStorage(
  storage: TransactionalStorage,
  migrations = MIGRATIONS,
): Promise<void> {
  const latestVersion = migrations.length + 1;
  const values = new Map([[VERSION_KEY, String(latestVersion)]]);
  if (storage.keys.size === 0) return storage.write(values);

  const storedVersion = versionSchema.parse(await storage.read(VERSION_KEY));
  if (storedVersion === latestVersion) return;
  if (storedVersion > latestVersion) {
    throw new UnsupportedSchemaVersionError(storedVersion, latestVersion);
  }

  for (const key of storage.keys) {
    const text = await storage.read(key);
    if (key === VERSION_KEY || text === null) continue;
    try {
      const value = migrateValue(getValueKind(key), JSON.parse(text), storedVersion, migrations);
      values.set(key, JSON.stringify(value));
    } catch {
      // A damaged value stays as it is, and is reported when it is loaded.
    }
  }
  await storage.write(values);
}
