import type { Job } from '@/features/jobs/domain/job.types';
import { belongsToJobs } from '@/features/shiftList/domain/periodGroups';
import type { Shift, ShiftsByMonth } from '@/features/shifts/domain/shift.types';
import { listLatestShifts } from '@/features/shifts/domain/shiftQueries';
import type { DateRange } from '@/utils/calendarDate';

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
