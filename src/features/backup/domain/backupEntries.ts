import { z } from 'zod';

import { calendarMonthSchema } from '@/utils/calendarDate';
import { instantSchema } from '@/utils/localTime';
import { recordIdSchema } from '@/utils/recordId';

import { assertIntegrity } from './backupErrors';
import { assertWithinLimit } from './backupLimits';

/** A part is packed or unpacked in one task, so its size bounds how long input waits. */
const TARGET_PART_BYTES = 250_000;
/** An upper bound on the zip headers of one entry. */
const ENTRY_OVERHEAD_BYTES = 256;
const ENTRY_NAME_PATTERN = /^(\w+)\/([^.]+)\./;

const entryKeySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('backup'), id: z.literal('manifest') }),
  z.object({ kind: z.literal('documents'), id: z.string().regex(/^[a-zA-Z]{1,64}$/) }),
  z.object({ kind: z.literal('shifts'), id: calendarMonthSchema }),
  z.object({ kind: z.literal('photos'), id: recordIdSchema }),
]);
/** Identifies one zip entry. `kind` is its directory, and `id` its base name. */
export type EntryKey = z.infer<typeof entryKeySchema>;

export type BackupEntry = EntryKey & { bytes: Uint8Array };

/** An entry whose bytes are read only when its part is written. */
export type EntrySource = EntryKey & { sizeBytes: number; readBytes(): Promise<Uint8Array> };

/** The records and photos that were unreadable when the backup was created. */
const omissionsSchema = z.object({
  months: z.array(calendarMonthSchema),
  documents: z.array(z.string()),
  photoCount: z.int().min(0),
});
export type Omissions = z.infer<typeof omissionsSchema>;

export const manifestSchema = z.object({
  schemaVersion: z.int(),
  createdAtMs: instantSchema.min(0).max(Date.UTC(9999, 0)),
  /** The number of entries after the manifest. */
  entryCount: z.int().min(0),
  omissions: omissionsSchema,
});
export type Manifest = z.infer<typeof manifestSchema>;

export function getEntryName({ kind, id }: EntryKey): string {
  return `${kind}/${id}.${kind === 'photos' ? 'jpg' : 'json'}`;
}

export function parseEntryName(name: string): EntryKey {
  const [, kind, id] = ENTRY_NAME_PATTERN.exec(name) ?? [];
  const key = entryKeySchema.safeParse({ kind, id }).data;
  assertIntegrity(key && getEntryName(key) === name, `Entry name "${name}" is not allowed`);
  return key;
}

export function assertEntrySize({ kind }: EntryKey, sizeBytes: number): void {
  assertWithinLimit(kind === 'photos' ? 'photoBytes' : 'recordBytes', sizeBytes);
}

/** Groups consecutive entries into parts. An entry over the target size gets a part of its own. */
export function groupIntoParts(sources: readonly EntrySource[]): EntrySource[][] {
  const parts: EntrySource[][] = [];
  let remainingBytes = 0;
  for (const source of sources) {
    const requiredBytes = source.sizeBytes + ENTRY_OVERHEAD_BYTES;
    if (requiredBytes > remainingBytes) {
      parts.push([]);
      remainingBytes = TARGET_PART_BYTES;
    }
    parts.at(-1)?.push(source);
    remainingBytes -= requiredBytes;
  }
  return parts;
}
