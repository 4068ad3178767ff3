import { utf8ToBytes } from '@noble/hashes/utils.js';

import { getLocalNow } from '@/core/clock';
import type { Files } from '@/core/files.types';
import { deleteTemporaryFiles, getTemporaryFileUri } from '@/core/temporaryFiles';
import type { Records } from '@/database/database.types';
import { DOCUMENT_NAMES } from '@/database/documents';
import { SCHEMA_VERSION } from '@/database/migrations';
import { reconcileShiftActions } from '@/features/clock/application/reconcileShiftActions';
import { getPhotoUri } from '@/features/photos/application/photoUris';
import { listPhotoIds } from '@/features/photos/domain/photoIds';
import { listAllShifts } from '@/features/shifts/domain/shiftQueries';
import type { BatchOptions } from '@/utils/batches';
import { getMonth } from '@/utils/calendarDate';
import { groupBy } from '@/utils/collections';
import { formatIsoTime, type LocalTime } from '@/utils/localTime';

import type { EntryKey, EntrySource, Manifest } from '../domain/backupEntries';
import type { BackupKey } from '../domain/backupKey';
import { type RecordSummary, summarizeRecords } from '../domain/recordSummary';
import { type BackupFile, writeBackupFile } from './backupFile';
import type { BackupServices } from './backupServices.types';

export interface CreatedBackup {
  file: BackupFile;
  fileName: string;
  manifest: Manifest;
  summary: RecordSummary;
}

/** The name has the time, so that saving it does not replace an earlier backup of the same day. */
function getBackupFileName({ date, minuteOfDay }: LocalTime): string {
  return `Shiftjar-${date}-${formatIsoTime(minuteOfDay).replace(':', '')}.shiftjar`;
}

function createJsonSource(key: EntryKey, value: unknown): EntrySource {
  const bytes = utf8ToBytes(JSON.stringify(value));
  return { ...key, sizeBytes: bytes.length, readBytes: async () => bytes };
}

function listRecordSources(records: Records): EntrySource[] {
  return [
    ...DOCUMENT_NAMES.map((id) => createJsonSource({ kind: 'documents', id }, records[id])),
    ...[...groupBy(listAllShifts(records.shiftsByMonth), ({ date }) => getMonth(date))].map(
      ([id, shifts]) => createJsonSource({ kind: 'shifts', id }, shifts),
    ),
  ];
}

/** Returns undefined when the photo's file does not exist. */
function findPhotoSource(files: Files, generation: number, id: string): EntrySource | undefined {
  const uri = getPhotoUri(files, generation, id);
  const sizeBytes = files.getSizeBytes(uri);
  if (sizeBytes === null) return undefined;
  return { kind: 'photos', id, sizeBytes, readBytes: () => files.readBytes(uri) };
}

/** Writes every record and photo to a temporary file, encrypted when `key` is given. */
export async function createBackup(
  services: BackupServices,
  key: BackupKey | undefined,
  options: BatchOptions = {},
): Promise<CreatedBackup> {
  const { clock, createId, database, files } = services;
  await reconcileShiftActions(services);
  await database.loadHistory();

  const records = database.store.getState();
  const photoIds = listPhotoIds(listAllShifts(records.shiftsByMonth));
  const photoSources = photoIds.flatMap(
    (id) => findPhotoSource(files, records.generation.current, id) ?? [],
  );
  const sources = [...listRecordSources(records), ...photoSources];
  const manifest: Manifest = {
    schemaVersion: SCHEMA_VERSION,
    createdAtMs: clock.getNowMs(),
    entryCount: sources.length,
    omissions: {
      months: [...records.damagedMonths],
      documents: [...records.damagedDocuments],
      photoCount: photoIds.length - photoSources.length,
    },
  };
  const manifestSource = createJsonSource({ kind: 'backup', id: 'manifest' }, manifest);

  const directoryName = createId();
  const fileName = getBackupFileName(getLocalNow(clock));
  const file = { uri: getTemporaryFileUri(files, `${directoryName}/${fileName}`), key };
  try {
    await writeBackupFile(services, file, [manifestSource, ...sources], options);
  } catch (error) {
    deleteTemporaryFiles(files, directoryName);
    throw error;
  }
  const summary = summarizeRecords(records, manifest.omissions.photoCount);
  return { file, fileName, manifest, summary };
}
