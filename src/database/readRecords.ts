import { listUnloadedMonths, UNLOADED } from '@/features/shifts/domain/shiftsByMonth';
import { addDays, type CalendarDate, type CalendarMonth, listMonths } from '@/utils/calendarDate';

import type { Records } from './database.types';
import type { GenerationPointer } from './generations';
import type { RecordRepository } from './records.repository';

/** Covers a monthly pay period and the workweeks before it that affect its overtime. */
const LAUNCH_DAY_COUNT = 52;

/** Returns `records` with those of `months` added that were not loaded yet. */
export async function readMonths(
  repository: RecordRepository,
  records: Records,
  months: readonly CalendarMonth[],
): Promise<Records> {
  const missingMonths = listUnloadedMonths(records.shiftsByMonth, months);
  if (missingMonths.length === 0) return records;

  const shiftsByMonth = { ...records.shiftsByMonth };
  const damagedMonths = [...records.damagedMonths];
  const damageIds = [...records.damageIds];
  for (const month of missingMonths) {
    const result = await repository.readMonth(month);
    shiftsByMonth[month] = result.shifts;
    if (result.damageIds.length > 0) damagedMonths.push(month);
    damageIds.push(...result.damageIds);
  }
  return { ...records, shiftsByMonth, damagedMonths, damageIds };
}

/** Reads the documents and the months that the first screen needs. */
export async function readLaunchRecords(
  repository: RecordRepository,
  generation: GenerationPointer,
  today: CalendarDate,
): Promise<Records> {
  const { documents, damagedDocuments, damageIds } = await repository.readDocuments();
  // Without its jobs the store would look like a new install.
  if (damagedDocuments.includes('jobs')) throw new Error('The "jobs" document is damaged');

  const records: Records = {
    ...documents,
    status: 'ready',
    generation,
    wasEmptyAtOpen: !repository.hasDocument('jobs'),
    shiftsByMonth: Object.fromEntries(repository.listMonths().map((month) => [month, UNLOADED])),
    damagedMonths: [],
    damagedDocuments,
    damageIds,
  };
  const range = { start: addDays(today, -LAUNCH_DAY_COUNT), end: addDays(today, 1) };
  return readMonths(repository, records, listMonths(range));
}
