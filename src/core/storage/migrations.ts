import { z } from 'zod';

import { parseJson } from '@/utils/json';

import { UnsupportedSchemaVersionError } from './storageErrors';
import type { TransactionalStorage } from './transactionalStorage';

/** Converts the parsed JSON stored under `key` from one schema version to the next. */
export type Migration = (key: string, value: unknown) => unknown;

/** Append only. The migration at index N converts version N + 1 to version N + 2. */
export const MIGRATIONS: readonly Migration[] = [];

const VERSION_KEY = 'schemaVersion';

/** Brings every value to the latest schema version in one transaction. */
export async function migrateStorage(
  storage: TransactionalStorage,
  migrations: readonly Migration[],
): Promise<void> {
  const latestVersion = migrations.length + 1;
  const values = new Map([[VERSION_KEY, String(latestVersion)]]);
  if (storage.keys.size === 0) return storage.write(values);

  const storedVersion = z.coerce
    .number()
    .int()
    .positive()
    .parse(await storage.read(VERSION_KEY));
  if (storedVersion === latestVersion) return;
  if (storedVersion > latestVersion) {
    throw new UnsupportedSchemaVersionError(storedVersion, latestVersion);
  }

  for (const key of storage.keys) {
    let value = parseJson(await storage.read(key), z.unknown());
    if (key === VERSION_KEY || value === undefined) continue;
    for (const migrate of migrations.slice(storedVersion - 1)) value = migrate(key, value);
    values.set(key, JSON.stringify(value));
  }
  await storage.write(values);
}
