import { getLocalNow } from '@/core/clock';
import { deleteTemporaryFiles, getTemporaryFileUri } from '@/core/temporaryFiles';
import { reconcileShiftActions } from '@/features/clock/application/reconcileShiftActions';
import { listReferencedPhotoIds } from '@/features/photos/domain/photoIds';
import type { BatchOptions } from '@/utils/batches';
import { formatIsoTime, type LocalTime } from '@/utils/localTime';

import type { Manifest } from '../domain/backupEntries';
import type { BackupKey } from '../domain/backupKey';
import { type RecordSummary, summarizeRecords } from '../domain/recordSummary';
import { type BackupFile, writeBackupFile } from './backupFile';
import type { BackupServices } from './backupServices.types';
import { collectBackupSources } from './backupSources';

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
  const photoIds = listReferencedPhotoIds(records);
  const { manifest, sources } = await collectBackupSources(services, records, photoIds);

  const directoryName = createId();
  const fileName = getBackupFileName(getLocalNow(clock));
  const file = { uri: getTemporaryFileUri(files, `${directoryName}/${fileName}`), key };
  try {
    await writeBackupFile(services, file, sources, options);
  } catch (error) {
    deleteTemporaryFiles(files, directoryName);
    throw error;
  }
  const summary = summarizeRecords(records, manifest.omissions.photoCount);
  return { file, fileName, manifest, summary };
}
