import type { Job } from '@/features/jobs/domain/job.types';
import {
  type CalendarMonth,
  type DateRange,
  isDateInRange,
  listMonths,
} from '@/utils/calendarDate';

import type { Shift } from './shift.types';
import {
  getMonthShifts,
  listStoredMonths,
  listUnloadedMonths,
  type ShiftsByMonth,
} from './shiftsByMonth';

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

function listShiftsInMonths(shiftsByMonth: ShiftsByMonth, months: CalendarMonth[]): Shift[] {
  return months.flatMap((month) => getMonthShifts(shiftsByMonth, month, months));
}

/** Lists the shifts that started in `range`, oldest first. */
export function listShiftsInRange(shiftsByMonth: ShiftsByMonth, range: DateRange): Shift[] {
  return listShiftsInMonths(shiftsByMonth, listMonths(range)).filter((shift) =>
    isDateInRange(shift.date, range),
  );
}

/** Lists the shifts of one job that started in `range`, oldest first. */
export function listJobShifts(
  jobId: string,
  shiftsByMonth: ShiftsByMonth,
  range: DateRange,
): Shift[] {
  return listShiftsInRange(shiftsByMonth, range).filter((shift) => shift.jobId === jobId);
}

/** Lists every shift, oldest first. */
export function listAllShifts(shiftsByMonth: ShiftsByMonth): Shift[] {
  return listShiftsInMonths(shiftsByMonth, listStoredMonths(shiftsByMonth));
}

/** Lists up to `limit` shifts that satisfy `isMatch`, newest first. */
export function listLatestShifts(
  shiftsByMonth: ShiftsByMonth,
  limit: number,
  isMatch: (shift: Shift) => boolean,
): Shift[] {
  const shifts: Shift[] = [];
  const months = listStoredMonths(shiftsByMonth).reverse();
  for (const month of months) {
    shifts.push(...getMonthShifts(shiftsByMonth, month, months).filter(isMatch).reverse());
    if (shifts.length >= limit) break;
  }
  return shifts.slice(0, limit);
}

/** Searches the loaded months first, because a caller usually has the id from one of them. */
export function findShift(shiftsByMonth: ShiftsByMonth, shiftId: string): Shift | undefined {
  const unloadedMonths = listUnloadedMonths(shiftsByMonth);
  const loadedMonths = listStoredMonths(shiftsByMonth).filter(
    (month) => !unloadedMonths.includes(month),
  );
  return findFirstShift(
    shiftsByMonth,
    [...loadedMonths.reverse(), ...unloadedMonths],
    ({ id }) => id === shiftId,
  );
}

function findFirstShift(
  shiftsByMonth: ShiftsByMonth,
  months: readonly CalendarMonth[],
  isMatch: (shift: Shift) => boolean,
): Shift | undefined {
  for (const month of months) {
    const shift = getMonthShifts(shiftsByMonth, month, months).find(isMatch);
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
  const firstShift = findFirstShift(shiftsByMonth, listStoredMonths(shiftsByMonth), isMatch);
  const [lastShift] = listLatestShifts(shiftsByMonth, 1, isMatch);
  return firstShift && lastShift && { start: firstShift.date, end: lastShift.date };
}

export function countShifts(
  shiftsByMonth: ShiftsByMonth,
  isMatch: (shift: Shift) => boolean,
): number {
  return listAllShifts(shiftsByMonth).filter(isMatch).length;
}
