import type { Job } from '@/features/jobs/domain/job.types';
import { type DateRange, isDateInRange, listMonths } from '@/utils/calendarDate';
import { memoizeByIdentity } from '@/utils/memoize';

import type { Shift } from './shift.types';
import { getMonthShifts, type ShiftsByMonth } from './shiftsByMonth';

type RangeQuery<Result> = (
  jobs: readonly Job[],
  shiftsByMonth: ShiftsByMonth,
  range: DateRange,
) => Result[];

/**
 * Returns a query that runs `calculate` on each job's shifts in each month of a range, oldest first.
 * Results are cached by the identity of the month's array and of the job, except for a month that
 * the range covers only in part.
 */
export function memoizeByMonth<Result extends object>(
  calculate: (shifts: readonly Shift[], job: Job) => Result,
): RangeQuery<Result> {
  function calculateForJob(shifts: readonly Shift[], job: Job): Result {
    const jobShifts = shifts.filter((shift) => shift.jobId === job.id);
    return calculate(jobShifts, job);
  }

  const getMonthCalculator = memoizeByIdentity((monthShifts: readonly Shift[]) =>
    memoizeByIdentity((job: Job) => calculateForJob(monthShifts, job)),
  );

  return (jobs, shiftsByMonth, range) =>
    listMonths(range).flatMap((month, _index, months) => {
      const monthShifts = getMonthShifts(shiftsByMonth, month, months);
      if (monthShifts.length === 0) return [];
      const isInRange = (shift?: Shift): boolean => !shift || isDateInRange(shift.date, range);
      const isCovered = isInRange(monthShifts[0]) && isInRange(monthShifts.at(-1));
      if (isCovered) return jobs.map(getMonthCalculator(monthShifts));
      const shifts = monthShifts.filter(isInRange);
      return jobs.map((job) => calculateForJob(shifts, job));
    });
}
