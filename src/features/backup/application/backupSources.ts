import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { Files } from '@/core/files.types';
import type { Records } from '@/database/database.types';
import { DOCUMENT_NAMES } from '@/database/documents';
import { SCHEMA_VERSION } from '@/database/migrations';
import { forEachMonth } from '@/database/monthBatches';
import { getPhotoUri } from '@/features/photos/application/photoUris';
import { mapBatches } from '@/utils/batches';

import type { EntryKey, EntrySource, Manifest } from '../domain/backupEntries';
import type { BackupServices } from './backupServices.types';

function createJsonSource(key: EntryKey, value: unknown): EntrySource {
  const bytes = utf8ToBytes(JSON.stringify(value));
  return { ...key, sizeBytes: bytes.length, readBytes: async () => bytes };
}

async function listRecordSources(records: Records): Promise<EntrySource[]> {
  const sources = DOCUMENT_NAMES.map((id) =>
    createJsonSource({ kind: 'documents', id }, records[id]),
  );
  await forEachMonth(records.shiftsByMonth, (id, shifts) => {
    if (shifts.length > 0) sources.push(createJsonSource({ kind: 'shifts', id }, shifts));
  });
  return sources;
}

/** Returns undefined when the photo's file does not exist. */
function findPhotoSource(files: Files, generation: number, id: string): EntrySource | undefined {
  const uri = getPhotoUri(files, generation, id);
  const sizeBytes = files.getSizeBytes(uri);
  if (sizeBytes === null) return undefined;
  return { kind: 'photos', id, sizeBytes, readBytes: () => files.readBytes(uri) };
}

/** Lists the entries of a backup, in order. Every month of `records` must be loaded. */
export async function collectBackupSources(
  { clock, files }: BackupServices,
  records: Records,
  photoIds: readonly string[],
): Promise<{ manifest: Manifest; sources: EntrySource[] }> {
  const createdAtMs = clock.getNowMs();
  const recordSources = await listRecordSources(records);
  const photoBatches = await mapBatches(
    photoIds,
    (ids) => ids.flatMap((id) => findPhotoSource(files, records.generation.current, id) ?? []),
    {},
  );
  const photoSources = photoBatches.flat();
  const manifest: Manifest = {
    schemaVersion: SCHEMA_VERSION,
    createdAtMs,
    entryCount: recordSources.length + photoSources.length,
    omissions: {
      months: [...records.damagedMonths],
      documents: [...records.damagedDocuments],
      photoCount: photoIds.length - photoSources.length,
    },
  };
  const manifestSource = createJsonSource({ kind: 'backup', id: 'manifest' }, manifest);
  return { manifest, sources: [manifestSource, ...recordSources, ...photoSources] };
}
