import type { z } from 'zod';

import { logError } from '@/core/errorLog';
import type { PickedFile } from '@/core/files.types';
import { deleteTemporaryFiles, getTemporaryFileUri } from '@/core/temporaryFiles';
import { type Documents, documentsSchema, EMPTY_DOCUMENTS } from '@/database/documents';
import { migrateValue, SCHEMA_VERSION } from '@/database/migrations';
import { monthShiftsSchema } from '@/database/records.repository';
import type { Shift } from '@/features/shifts/domain/shift.types';
import type { LoadedMonths } from '@/features/shifts/domain/shiftsByMonth';
import type { BatchOptions } from '@/utils/batches';
import { type CalendarMonth, getMonth } from '@/utils/calendarDate';

import {
  type BackupEntry,
  getEntryName,
  type Manifest,
  manifestSchema,
} from '../domain/backupEntries';
import { assertIntegrity, assertSupportedVersion, BackupError } from '../domain/backupErrors';
import type { Encryption } from '../domain/backupKey';
import { assertWithinLimit } from '../domain/backupLimits';
import { type BackupFile, readBackupEntries, readBackupHeader } from './backupFile';
import { readCachedKey } from './backupKeyCache';
import type { BackupServices } from './backupServices.types';

const COPY_DIRECTORY = 'restore';

/** It needs a password when it has `encryption` and no `key`. */
export interface OpenedBackup extends BackupFile {
  encryption: Encryption | undefined;
}

/** The records of a file that passed every check. Its photos stay in `file`. */
export interface ValidatedBackup {
  file: BackupFile;
  manifest: Manifest;
  documents: Documents;
  shiftsByMonth: LoadedMonths;
  /** The app wrote the file for itself. It has no photos, and does not count as a backup. */
  isSafetyCopy?: boolean;
}

export function deleteOpenedBackups({ files }: BackupServices): void {
  deleteTemporaryFiles(files, COPY_DIRECTORY);
}

/** Copies `pickedFile`, so that it cannot change between validation and restore, and reads its header. */
export async function openBackup(
  services: BackupServices,
  pickedFile: PickedFile,
): Promise<OpenedBackup> {
  const { createId, files } = services;
  assertWithinLimit('fileBytes', pickedFile.sizeBytes);
  const uri = getTemporaryFileUri(files, `${COPY_DIRECTORY}/${createId()}`);
  await files.copyFile(pickedFile.uri, uri);

  const { encryption } = readBackupHeader(files, uri);
  const cachedKey = await readCachedKey(services);
  const isSameKey = cachedKey?.encryption.keyHashHex === encryption?.keyHashHex;
  return { uri, encryption, key: isSameKey ? cachedKey : undefined };
}

function parseValue<Value>(value: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new BackupError('damaged', result.error.message);
}

function decodeEntry(entry: BackupEntry, schemaVersion = SCHEMA_VERSION): unknown {
  try {
    const value: unknown = JSON.parse(new TextDecoder().decode(entry.bytes));
    return migrateValue(entry.kind === 'documents' ? entry.id : entry.kind, value, schemaVersion);
  } catch (error) {
    logError('decodeBackupEntry', error);
    throw new BackupError('damaged', `Entry "${getEntryName(entry)}" is invalid: ${error}`);
  }
}

function parseManifest(entry: BackupEntry): Manifest {
  assertIntegrity(entry.kind === 'backup', `Expected the manifest, found "${getEntryName(entry)}"`);
  const manifest = parseValue(decodeEntry(entry), manifestSchema);
  assertSupportedVersion('schemaVersion', manifest.schemaVersion, SCHEMA_VERSION);
  assertWithinLimit('entryCount', manifest.entryCount);
  return manifest;
}

function parseShifts(entry: BackupEntry, schemaVersion: number): Shift[] {
  const shifts = parseValue(decodeEntry(entry, schemaVersion), monthShiftsSchema);
  assertIntegrity(
    shifts.every(({ date }) => getMonth(date) === entry.id),
    `Entry "${getEntryName(entry)}" has a shift of another month`,
  );
  return shifts;
}

/** Reads the whole file and writes nothing. Rejects with a `BackupError` for a fault in the file. */
export async function validateBackup(
  services: BackupServices,
  file: BackupFile,
  options: BatchOptions = {},
): Promise<ValidatedBackup> {
  const entryNames = new Set<string>();
  const documentValues: Record<string, unknown> = { ...EMPTY_DOCUMENTS };
  const shiftsByMonth: Record<CalendarMonth, Shift[]> = {};
  let manifest: Manifest | undefined;

  function collectEntry(entry: BackupEntry): void {
    if (!manifest) {
      manifest = parseManifest(entry);
      return;
    }
    const { entryCount, schemaVersion } = manifest;
    const name = getEntryName(entry);
    assertIntegrity(
      !entryNames.has(name) && entryNames.size < entryCount,
      `Unexpected entry "${name}"`,
    );
    entryNames.add(name);
    if (entry.kind === 'documents') documentValues[entry.id] = decodeEntry(entry, schemaVersion);
    if (entry.kind === 'shifts') shiftsByMonth[entry.id] = parseShifts(entry, schemaVersion);
  }

  await readBackupEntries(services, file, collectEntry, options);
  assertIntegrity(
    manifest?.entryCount === entryNames.size,
    `Expected ${manifest?.entryCount} entries, found ${entryNames.size}`,
  );
  const documents = parseValue(documentValues, documentsSchema);
  assertIntegrity(documents.jobs.length > 0, 'documents.jobs must not be empty');
  return { file, manifest, documents, shiftsByMonth };
}
