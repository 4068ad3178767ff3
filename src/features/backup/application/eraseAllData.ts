import { clearErrorLog } from '@/core/errorLog';
import { deleteExpoCacheFiles, deleteTemporaryFiles } from '@/core/temporaryFiles';
import {
  isGenerationKey,
  listStoredGenerations,
  markDiscardable,
  reserveGeneration,
} from '@/database/generations';
import { BILLING_KEY_PREFIX } from '@/features/billing/application/billingCaches';
import {
  discardShiftActions,
  reconcileShiftActions,
} from '@/features/clock/application/reconcileShiftActions';
import { listPhotoGenerations } from '@/features/photos/application/photoUris';

import { deleteCachedKey } from './backupKeyCache';
import type { BackupServices } from './backupServices.types';
import { deleteDiscardedData } from './generationCleanup';
import { deleteSafetyCopies, getSafetyCopyQueue } from './safetyCopyFiles';

/** The records go last, so a failure leaves the user in Settings, able to try again. */
async function deleteUserData(services: BackupServices): Promise<void> {
  const { database, files, storage } = services;
  await reconcileShiftActions(services);
  // An action that could not be saved would create a shift after the erase.
  await discardShiftActions(services);
  deleteTemporaryFiles(files);
  deleteExpoCacheFiles(files);
  await clearErrorLog(storage);
  // A purchase belongs to the store account, and must still work offline after the erase.
  for (const key of await storage.getAllKeys()) {
    if (!isGenerationKey(key) && !key.startsWith(BILLING_KEY_PREFIX)) await storage.removeItem(key);
  }
  await deleteCachedKey(services);
  deleteSafetyCopies(files);

  await database.switchGeneration(async () => {
    const photoGenerations = listPhotoGenerations(files);
    const storedGenerations = await listStoredGenerations(storage);
    for (const generation of new Set([...storedGenerations, ...photoGenerations])) {
      await markDiscardable(storage, generation);
    }
    return { current: await reserveGeneration(storage, photoGenerations) };
  });
  await deleteDiscardedData(services);
}

export function eraseAllData(services: BackupServices): Promise<void> {
  const enqueue = getSafetyCopyQueue(services.database);
  return enqueue(() => deleteUserData(services));
}
