import { deleteTemporaryFiles } from '@/core/temporaryFiles';
import {
  isGenerationKey,
  listStoredGenerations,
  markDiscardable,
  reserveGeneration,
} from '@/database/generations';
import { BILLING_KEY_PREFIX } from '@/features/billing/application/billingCaches';
import { reconcileShiftActions } from '@/features/clock/application/reconcileShiftActions';

import { deleteCachedKey } from './backupKeyCache';
import type { BackupServices } from './backupServices.types';
import { deleteDiscardedData } from './generationCleanup';

/** The records go last, so a failure leaves the user in Settings, able to try again. */
export async function eraseAllData(services: BackupServices): Promise<void> {
  const { database, files, storage } = services;
  // An action left in the widget's queue would create a shift after the erase.
  await reconcileShiftActions(services);
  deleteTemporaryFiles(files);
  // A purchase belongs to the store account, and must still work offline after the erase.
  for (const key of await storage.getAllKeys()) {
    if (!isGenerationKey(key) && !key.startsWith(BILLING_KEY_PREFIX)) await storage.removeItem(key);
  }
  await deleteCachedKey(services);

  await database.switchGeneration(async () => {
    for (const generation of await listStoredGenerations(storage)) {
      await markDiscardable(storage, generation);
    }
    return { current: await reserveGeneration(storage) };
  });
  await deleteDiscardedData(services);
}
