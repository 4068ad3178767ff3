import type { Job } from '@/features/jobs/domain/job.types';
import { type DateRange, isDateInRange, listMonths } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

import type { Shift, ShiftsByMonth } from './shift.types';

function getSortInstant(shift: Shift): number {
  return shift.time.kind === 'clock' ? shift.time.startMs : shift.createdAtMs;
}

/** Orders shifts chronologically. Ties go by id, so the order never depends on the input's. */
export function compareShifts(first: Shift, second: Shift): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return getSortInstant(first) - getSortInstant(second) || (first.id < second.id ? -1 : 1);
}

export function belongsToJobs({ jobId }: Pick<Shift, 'jobId'>, jobs: readonly Job[]): boolean {
  return jobs.some((job) => job.id === jobId);
}

/** Lists the shifts that started in `range`, oldest first. */
export function listShiftsInRange(shiftsByMonth: ShiftsByMonth, range: DateRange): Shift[] {
  return listMonths(range)
    .flatMap((month) => shiftsByMonth[month] ?? [])
    .filter((shift) => isDateInRange(shift.date, range));
}

/** Lists the shifts of one job that started in `range`, oldest first. */
export function listJobShifts(
  jobId: string,
  shiftsByMonth: ShiftsByMonth,
  range: DateRange,
): Shift[] {
  return listShiftsInRange(shiftsByMonth, range).filter((shift) => shift.jobId === jobId);
}

/** Lists every loaded shift, oldest first. */
export function listAllShifts(shiftsByMonth: ShiftsByMonth): Shift[] {
  return Object.keys(shiftsByMonth)
    .sort()
    .flatMap((month) => shiftsByMonth[month] ?? []);
}

/** Lists up to `limit` shifts that satisfy `isMatch`, newest first. */
export function listLatestShifts(
  shiftsByMonth: ShiftsByMonth,
  limit: number,
  isMatch: (shift: Shift) => boolean,
): Shift[] {
  const shifts: Shift[] = [];
  for (const month of Object.keys(shiftsByMonth).sort().reverse()) {
    shifts.push(...(shiftsByMonth[month] ?? []).filter(isMatch).reverse());
    if (shifts.length >= limit) break;
  }
  return shifts.slice(0, limit);
}

/** Searches the loaded months, newest first. */
export function findShift(shiftsByMonth: ShiftsByMonth, shiftId: string): Shift | undefined {
  return listLatestShifts(shiftsByMonth, 1, ({ id }) => id === shiftId)[0];
}

function findEarliestShift(
  shiftsByMonth: ShiftsByMonth,
  isMatch: (shift: Shift) => boolean,
): Shift | undefined {
  for (const month of Object.keys(shiftsByMonth).sort()) {
    const shift = shiftsByMonth[month]?.find(isMatch);
    if (shift) return shift;
  }
  return undefined;
}

/** Returns the dates of the first and last shift of `jobs`, or undefined when they have none. */
export function findHistoryRange(
  jobs: readonly Job[],
  shiftsByMonth: ShiftsByMonth,
): DateRange | undefined {
  const isMatch = (shift: Shift): boolean => belongsToJobs(shift, jobs);
  const firstShift = findEarliestShift(shiftsByMonth, isMatch);
  const [lastShift] = listLatestShifts(shiftsByMonth, 1, isMatch);
  return firstShift && lastShift && { start: firstShift.date, end: lastShift.date };
}

export function countShifts(
  shiftsByMonth: ShiftsByMonth,
  isMatch: (shift: Shift) => boolean,
): number {
  return sumBy(Object.values(shiftsByMonth), (shifts) => shifts.filter(isMatch).length);
}
