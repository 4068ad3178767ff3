import { logError } from '@/core/errorLog';
import type { Records } from '@/database/database.types';
import {
  type GenerationPointer,
  markDiscardable,
  readGenerationPointer,
  reserveGeneration,
} from '@/database/generations';
import { forEachMonth } from '@/database/monthBatches';
import { openRecordRepository } from '@/database/records.repository';
import { reconcileShiftActions } from '@/features/clock/application/reconcileShiftActions';
import { listPhotoGenerations } from '@/features/photos/application/photoUris';
import { listReferencedPhotoIds } from '@/features/photos/domain/photoIds';
import type { Settings } from '@/features/settings/domain/settings.types';
import type { BatchOptions } from '@/utils/batches';

import { readPasswordState, writeCachedKey } from './backupKeyCache';
import type { BackupServices } from './backupServices.types';
import { deleteDiscardedData } from './generationCleanup';
import { restorePhotos } from './restorePhotos';
import type { ValidatedBackup } from './validateBackup';

function getRestoredSettings(
  { documents, manifest, isSafetyCopy }: ValidatedBackup,
  current: Settings,
): Settings {
  return {
    ...documents.settings,
    // Turning the lock off needs authentication, so a restore never does it.
    lockEnabled: documents.settings.lockEnabled || current.lockEnabled,
    lastBackupAtMs: isSafetyCopy ? documents.settings.lastBackupAtMs : manifest.createdAtMs,
    dismissedDamage: undefined,
  };
}

/** Writes `backup` as a generation that the pointer does not name yet, and returns its number. */
async function writeBackupGeneration(
  services: BackupServices,
  backup: ValidatedBackup,
  records: Records,
  options: BatchOptions,
): Promise<number> {
  const { files, storage } = services;
  const { documents, shiftsByMonth } = backup;
  const generation = await reserveGeneration(storage, listPhotoGenerations(files));
  const repository = await openRecordRepository(storage, generation);
  const settings = getRestoredSettings(backup, records.settings);
  await repository.write({ ...documents, settings }, {});
  // One key per write needs no staged copy.
  await forEachMonth(shiftsByMonth, (month, shifts) => repository.write({}, { [month]: shifts }));
  const photoIds = listReferencedPhotoIds({ ...documents, shiftsByMonth });
  await restorePhotos(services, backup, { photoIds, generation }, options);
  return generation;
}

/** A store that failed to open has no loaded pointer, and its stored one may be unreadable. */
async function findReplacedPointer(
  { storage }: BackupServices,
  { status, generation }: Records,
): Promise<GenerationPointer | undefined> {
  if (status === 'ready') return generation;
  try {
    return await readGenerationPointer(storage);
  } catch (error) {
    logError('readGenerationPointer', error);
    return undefined;
  }
}

/** Writes `backup` and returns its pointer. Only the generation that it replaces is kept for undo. */
async function prepareRestore(
  services: BackupServices,
  backup: ValidatedBackup,
  records: Records,
  options: BatchOptions,
): Promise<GenerationPointer> {
  const { clock, storage } = services;
  const current = await writeBackupGeneration(services, backup, records, options);
  const replaced = await findReplacedPointer(services, records);
  if (replaced?.previous) await markDiscardable(storage, replaced.previous.generation);

  const isNewInstall = records.status === 'ready' && records.jobs.length === 0;
  if (!replaced || isNewInstall) return { current };
  return { current, previous: { generation: replaced.current, replacedAtMs: clock.getNowMs() } };
}

/** Makes later backups use the password of a restored one, unless they have a password already. */
async function adoptPassword(services: BackupServices, { file }: ValidatedBackup): Promise<void> {
  if (!file.key) return;
  const { encryption = file.key.encryption } = await readPasswordState(services);
  if (encryption.keyHashHex === file.key.encryption.keyHashHex)
    await writeCachedKey(services, file.key);
}

/** Replaces every record and photo in one step. It rejects only with nothing changed. */
export async function restoreBackup(
  services: BackupServices,
  backup: ValidatedBackup,
  options: BatchOptions = {},
): Promise<void> {
  await reconcileShiftActions(services);
  try {
    await services.database.switchGeneration((records) =>
      prepareRestore(services, backup, records, options),
    );
  } finally {
    await deleteDiscardedData(services);
  }
  await adoptPassword(services, backup).catch((error: unknown) => logError('adoptPassword', error));
}

/** Undoes the last restore, or an undo of it. Both generations keep their records and photos. */
export async function swapGenerations(services: BackupServices): Promise<void> {
  const { clock, database, storage } = services;
  await reconcileShiftActions(services);
  await database.switchGeneration(async ({ generation: { current, previous }, settings }) => {
    if (!previous) throw new Error(`Generation ${current} has no previous generation`);
    if (settings.lockEnabled) {
      const repository = await openRecordRepository(storage, previous.generation);
      const { documents } = await repository.readDocuments();
      await repository.write({ settings: { ...documents.settings, lockEnabled: true } }, {});
    }
    return {
      current: previous.generation,
      previous: {
        generation: current,
        replacedAtMs: clock.getNowMs(),
        isRestored: !previous.isRestored,
      },
    };
  });
}
