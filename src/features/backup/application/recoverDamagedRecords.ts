import { getBaseKey } from '@/core/storage/storedValue';
import type { Changes } from '@/database/database.types';
import type { Documents } from '@/database/documents';
import { mergeRecordLists, RECORD_LIST_NAMES } from '@/database/recordLists';
import { listPhotoIds } from '@/features/photos/domain/photoIds';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { areIntervalsOverlapping, getOverlapRange } from '@/features/shifts/domain/shiftOverlap';
import {
  belongsToJobs,
  listAllShifts,
  listShiftsInRange,
} from '@/features/shifts/domain/shiftQueries';
import type { ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import type { BatchOptions } from '@/utils/batches';
import { type CalendarMonth, getMonth } from '@/utils/calendarDate';

import type { BackupServices } from './backupServices.types';
import { restorePhotos } from './restorePhotos';
import type { ValidatedBackup } from './validateBackup';

interface DamagedRecords extends Documents {
  shiftsByMonth: ShiftsByMonth;
  damagedMonths: readonly CalendarMonth[];
  damagedDocuments: readonly string[];
  damageIds: readonly string[];
}

/** Lists the damaged months and documents that the user has neither recovered nor dismissed. */
export function listUnresolvedDamage({
  damageIds,
  settings,
}: Pick<DamagedRecords, 'damageIds' | 'settings'>): string[] {
  return damageIds.filter((id) => !settings.dismissedDamage?.includes(id)).map(getBaseKey);
}

/** Returns the records of `backup` with the damage that they had when it was written. */
export function toDamagedRecords({
  documents,
  shiftsByMonth,
  manifest,
}: ValidatedBackup): DamagedRecords {
  const { months: damagedMonths, documents: damagedDocuments } = manifest.omissions;
  const damageIds = [...damagedMonths, ...damagedDocuments];
  return { ...documents, shiftsByMonth, damagedMonths, damagedDocuments, damageIds };
}

/** A safety copy is used only for unresolved damage that happened after it was written. */
function canRecover(name: string, records: DamagedRecords, backup: ValidatedBackup): boolean {
  if (!backup.isSafetyCopy) return true;
  return (
    listUnresolvedDamage(records).includes(name) &&
    !listUnresolvedDamage(toDamagedRecords(backup)).includes(name)
  );
}

/** Detects a re-entered shift, which has a new id. */
function isDuplicateShift(first: Shift, second: Shift): boolean {
  if (first.jobId !== second.jobId) return false;
  return first.time.kind === 'clock' && second.time.kind === 'clock'
    ? areIntervalsOverlapping(first.time, second.time)
    : first.date === second.date;
}

/** Lists the shifts of the damaged months that `backup` has and `records` lack. */
export function listRecoverableShifts(records: DamagedRecords, backup: ValidatedBackup): Shift[] {
  const { damagedMonths, jobs, shiftsByMonth } = records;
  const storedIds = new Set(listAllShifts(shiftsByMonth).map(({ id }) => id));
  return damagedMonths
    .filter((month) => canRecover(month, records, backup))
    .flatMap((month) => backup.shiftsByMonth[month] ?? [])
    .filter((shift) => !storedIds.has(shift.id) && belongsToJobs(shift, jobs))
    .filter((shift) => {
      const nearbyShifts = listShiftsInRange(shiftsByMonth, getOverlapRange(shift.date));
      return !nearbyShifts.some((storedShift) => isDuplicateShift(storedShift, shift));
    });
}

/** Returns each damaged list, such as the stubs, to which `backup` adds records. */
export function mergeDamagedLists(
  records: DamagedRecords,
  backup: ValidatedBackup,
): Partial<Documents> {
  const entries = RECORD_LIST_NAMES.filter(
    (name) => records.damagedDocuments.includes(name) && canRecover(name, records, backup),
  ).flatMap((name) => {
    const mergedList = mergeRecordLists(name, backup.documents[name], records[name]);
    return mergedList.length > records[name].length ? [[name, mergedList]] : [];
  });
  return Object.fromEntries(entries);
}

/** Returns the changes that add the lost records of `backup`, or undefined when it has none. */
export function getRecoveryChanges(
  records: DamagedRecords,
  backup: ValidatedBackup,
): Changes | undefined {
  const { settings } = records;
  const savedShifts = listRecoverableShifts(records, backup);
  const lists = mergeDamagedLists(records, backup);
  const recoveredNames = [...savedShifts.map(({ date }) => getMonth(date)), ...Object.keys(lists)];
  if (recoveredNames.length === 0) return undefined;
  const recoveredIds = records.damageIds.filter((id) => recoveredNames.includes(getBaseKey(id)));
  const dismissedDamage = [...new Set([...(settings.dismissedDamage ?? []), ...recoveredIds])];
  return { ...lists, savedShifts, settings: { ...settings, dismissedDamage } };
}

/** Adds the lost records and their photos. Unlike a restore, it keeps all newer records. */
export async function recoverDamagedRecords(
  services: BackupServices,
  backup: ValidatedBackup,
  options: BatchOptions = {},
): Promise<void> {
  const { database } = services;
  const getChanges = (records: DamagedRecords): Changes =>
    getRecoveryChanges(records, backup) ?? {};
  const { savedShifts = [], stubs = [] } = await database.runQuery(getChanges);
  const destination = {
    photoIds: listPhotoIds([...savedShifts, ...stubs]),
    generation: database.store.getState().generation.current,
  };
  await restorePhotos(services, backup, destination, options);
  await database.commit(getChanges);
}
