import { logError } from '@/core/errorLog';
import { getPhotoDirectoryUri } from '@/features/photos/application/photoUris';

import type { BackupServices } from './backupServices.types';

/** Deletes the records and photos that a restore or an erase discarded. It never rejects. */
export async function deleteDiscardedData({ database, files }: BackupServices): Promise<void> {
  try {
    await database.deleteDiscardedGenerations((generation) =>
      files.deleteDirectory(getPhotoDirectoryUri(files, generation)),
    );
  } catch (error) {
    // The markers remain, so the next launch retries.
    logError('deleteDiscardedData', error);
  }
}
