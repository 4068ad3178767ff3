import { logError } from '@/core/errorLog';
import { applyShiftChanges } from '@/database/shiftChanges';

import type { SafetyCopy } from '../domain/safetyCopies';
import type { BackupServices } from './backupServices.types';
import {
  getRecoveryChanges,
  listRecoverableShifts,
  mergeDamagedLists,
  toDamagedRecords,
} from './recoverDamagedRecords';
import { getSafetyCopyUri, listSafetyCopies } from './safetyCopyFiles';
import { validateBackup, type ValidatedBackup } from './validateBackup';

/** Resolves to undefined for a copy that cannot be read, so that an older one is tried. */
async function readSafetyCopy(
  services: BackupServices,
  copy: SafetyCopy,
): Promise<ValidatedBackup | undefined> {
  try {
    const uri = getSafetyCopyUri(services.files, copy);
    return { ...(await validateBackup(services, { uri, key: undefined })), isSafetyCopy: true };
  } catch (error) {
    logError('readSafetyCopy', error);
    return undefined;
  }
}

/** Returns `partial` with the records that it omitted taken from `complete`. */
function fillOmissions(partial: ValidatedBackup, complete: ValidatedBackup): ValidatedBackup {
  const { documents, shiftsByMonth } = partial;
  const records = toDamagedRecords(partial);
  const filledMonths = applyShiftChanges(shiftsByMonth, {
    months: records.damagedMonths,
    removedShiftIds: new Set(),
    addedShifts: listRecoverableShifts(records, complete),
  });
  return {
    ...partial,
    documents: { ...documents, ...mergeDamagedLists(records, complete) },
    shiftsByMonth: { ...shiftsByMonth, ...filledMonths },
  };
}

/** Resolves to the latest copied records, for a store that is empty or cannot be opened. */
export async function findCopyForStore(
  services: BackupServices,
): Promise<ValidatedBackup | undefined> {
  let latest: ValidatedBackup | undefined;
  for (const copy of listSafetyCopies(services.files)) {
    const backup = await readSafetyCopy(services, copy);
    if (backup && copy.isComplete) return latest ? fillOmissions(latest, backup) : backup;
    latest ??= backup;
  }
  return latest;
}

/** Resolves to the latest copy that has records lost to unresolved damage. */
export async function findCopyForDamage(
  services: BackupServices,
): Promise<ValidatedBackup | undefined> {
  const { database, files } = services;
  await database.loadHistory();
  const records = database.store.getState();
  for (const copy of listSafetyCopies(files)) {
    if (copy.generation !== records.generation.current) continue;
    const backup = await readSafetyCopy(services, copy);
    if (backup && getRecoveryChanges(records, backup)) return backup;
  }
  return undefined;
}
