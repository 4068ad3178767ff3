import type { Records } from '@/database/database.types';
import {
  type GenerationPointer,
  markDiscardable,
  readGenerationPointer,
  reserveGeneration,
} from '@/database/generations';
import { openRecordRepository } from '@/database/records.repository';
import { reconcileShiftActions } from '@/features/clock/application/reconcileShiftActions';
import type { Settings } from '@/features/settings/domain/settings.types';
import { listAllShifts } from '@/features/shifts/domain/shiftQueries';
import type { BatchOptions } from '@/utils/batches';

import { extractPhotos } from './backupFile';
import { readCachedKey, writeCachedKey } from './backupKeyCache';
import type { BackupServices } from './backupServices.types';
import { deleteDiscardedData } from './generationCleanup';
import type { ValidatedBackup } from './validateBackup';

function getRestoredSettings(
  { documents, manifest }: ValidatedBackup,
  current: Settings,
): Settings {
  return {
    ...documents.settings,
    // Turning the lock off needs authentication, so a restore never does it.
    lockEnabled: documents.settings.lockEnabled || current.lockEnabled,
    lastBackupAtMs: manifest.createdAtMs,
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
  const { storage } = services;
  const generation = await reserveGeneration(storage);
  const repository = await openRecordRepository(storage, generation);
  const settings = getRestoredSettings(backup, records.settings);
  await repository.write({ ...backup.documents, settings }, {});
  // One key per write needs no staged copy.
  for (const [month, shifts] of Object.entries(backup.shiftsByMonth)) {
    await repository.write({}, { [month]: shifts });
  }
  const shifts = listAllShifts(backup.shiftsByMonth);
  await extractPhotos(services, backup.file, { shifts, generation }, options);
  return generation;
}

/** A store that failed to open has no loaded pointer, and its stored one may be unreadable. */
async function findReplacedPointer(
  { storage }: BackupServices,
  { status, generation }: Records,
): Promise<GenerationPointer | undefined> {
  return status === 'ready' ? generation : readGenerationPointer(storage).catch(() => undefined);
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

  // Backups on a new phone keep the password. After a failure the Backup screen shows it as off.
  const { key } = backup.file;
  if (key && !(await readCachedKey(services))) {
    await writeCachedKey(services, key).catch(() => undefined);
  }
}

/** Switches to the generation that the last restore replaced, and deletes the current one. */
export async function undoRestore(services: BackupServices): Promise<void> {
  const { database, storage } = services;
  await reconcileShiftActions(services);
  await database.switchGeneration(async ({ generation: { current, previous }, settings }) => {
    if (!previous) throw new Error(`Generation ${current} has no previous generation`);
    if (settings.lockEnabled) {
      const repository = await openRecordRepository(storage, previous.generation);
      const { documents } = await repository.readDocuments();
      await repository.write({ settings: { ...documents.settings, lockEnabled: true } }, {});
    }
    await markDiscardable(storage, current);
    return { current: previous.generation };
  });
  await deleteDiscardedData(services);
}
