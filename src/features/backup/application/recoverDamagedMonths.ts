import type { Records } from '@/database/database.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { areIntervalsOverlapping, getOverlapRange } from '@/features/shifts/domain/shiftOverlap';
import {
  belongsToJobs,
  listAllShifts,
  listShiftsInRange,
} from '@/features/shifts/domain/shiftQueries';
import type { BatchOptions } from '@/utils/batches';
import { getMonth } from '@/utils/calendarDate';

import { extractPhotos } from './backupFile';
import type { BackupServices } from './backupServices.types';
import type { ValidatedBackup } from './validateBackup';

/** Detects a re-entered shift, which has a new id. */
function isDuplicateShift(first: Shift, second: Shift): boolean {
  if (first.jobId !== second.jobId) return false;
  return first.time.kind === 'clock' && second.time.kind === 'clock'
    ? areIntervalsOverlapping(first.time, second.time)
    : first.date === second.date;
}

/** Lists the shifts of the damaged months that `backup` has and `records` lack. */
export function listRecoverableShifts(records: Records, backup: ValidatedBackup): Shift[] {
  const { damagedMonths, jobs, shiftsByMonth } = records;
  const storedIds = new Set(listAllShifts(shiftsByMonth).map(({ id }) => id));
  return damagedMonths
    .flatMap((month) => backup.shiftsByMonth[month] ?? [])
    .filter((shift) => !storedIds.has(shift.id) && belongsToJobs(shift, jobs))
    .filter((shift) => {
      const nearbyShifts = listShiftsInRange(shiftsByMonth, getOverlapRange(shift.date));
      return !nearbyShifts.some((storedShift) => isDuplicateShift(storedShift, shift));
    });
}

/** Adds the recoverable shifts and their photos. Unlike a restore, it keeps all newer records. */
export async function recoverDamagedMonths(
  services: BackupServices,
  backup: ValidatedBackup,
  options: BatchOptions = {},
): Promise<void> {
  const { database } = services;
  const shifts = await database.runQuery((records) => listRecoverableShifts(records, backup));
  await extractPhotos(
    services,
    backup.file,
    { shifts, generation: database.store.getState().generation.current },
    options,
  );
  const recoveredMonths = shifts.map(({ date }) => getMonth(date));
  await database.commit(({ settings }) => {
    const dismissedDamage = [...new Set([...(settings.dismissedDamage ?? []), ...recoveredMonths])];
    return { savedShifts: shifts, settings: { ...settings, dismissedDamage } };
  });
}
