import { z } from 'zod';

import { logError } from '@/core/errorLog';
import type { TransactionalStorage } from '@/core/storage/transactionalStorage';

import { assertKnownSchemaVersion, migrateValue, SCHEMA_VERSION } from './migrations';

/** The highest schema version that any value of the generation has. */
const VERSION_KEY = 'schemaVersion';

const storedVersionSchema = z.coerce.number().int().positive();
const envelopeSchema = z.object({ schemaVersion: z.int().positive(), value: z.unknown() });

export function encodeValue(value: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
}

/**
 * Parses, migrates and validates a stored value. It returns undefined when any step fails. The
 * stored text stays as it is, so a release that corrects a migration can still read it.
 */
export function decodeValue<Value>(
  text: string | null,
  kind: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  if (text === null) return undefined;
  try {
    const json: unknown = JSON.parse(text);
    // A version 1 value has no envelope.
    const envelope = envelopeSchema.safeParse(json).data ?? { schemaVersion: 1, value: json };
    return schema.parse(migrateValue(kind, envelope.value, envelope.schemaVersion));
  } catch (error) {
    logError(`decodeValue:${kind}`, error);
    return undefined;
  }
}

/**
 * Rejects when a later release wrote to `storage`. The result raises the generation's version before
 * its first write, so that an earlier release rejects in the same way.
 */
export async function guardSchemaVersion(
  storage: TransactionalStorage,
): Promise<TransactionalStorage> {
  const versionValues = new Map([[VERSION_KEY, String(SCHEMA_VERSION)]]);
  if (storage.keys.size === 0) await storage.write(versionValues);
  let storedVersion = storedVersionSchema.parse(await storage.read(VERSION_KEY));
  assertKnownSchemaVersion(storedVersion);

  return {
    ...storage,
    async write(values) {
      if (storedVersion < SCHEMA_VERSION) await storage.write(versionValues);
      storedVersion = SCHEMA_VERSION;
      await storage.write(values);
    },
  };
}
