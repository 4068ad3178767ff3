import { UnsupportedSchemaVersionError } from '@/core/storage/storageErrors';

import { migrateVersion1 } from './version1/migrateVersion1';

/**
 * Converts parsed JSON from one schema version to the next. `kind` is a document's name, or
 * "shifts" for the shifts of one month.
 */
type Migration = (kind: string, value: unknown) => unknown;

/** Append only. The migration at index N converts version N + 1 to version N + 2. */
const MIGRATIONS: readonly Migration[] = [migrateVersion1];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

export function assertKnownSchemaVersion(schemaVersion: number): void {
  if (schemaVersion > SCHEMA_VERSION) {
    throw new UnsupportedSchemaVersionError(schemaVersion, SCHEMA_VERSION);
  }
}

/** Converts a stored or backed-up `value` from `schemaVersion` to the latest version. */
export function migrateValue(kind: string, value: unknown, schemaVersion: number): unknown {
  assertKnownSchemaVersion(schemaVersion);
  return MIGRATIONS.slice(schemaVersion - 1).reduce(
    (result, migrate) => migrate(kind, result),
    value,
  );
}
