import type { Job } from '@/features/jobs/domain/job.types';
import { type DateRange, isDateInRange, listMonths } from '@/utils/calendarDate';
import { memoizeByIdentity } from '@/utils/memoize';

import type { Shift, ShiftsByMonth } from './shift.types';

type RangeQuery<Result> = (
  jobs: readonly Job[],
  shiftsByMonth: ShiftsByMonth,
  range: DateRange,
) => Result[];

/**
 * Returns a query that runs `calculate` on each job's shifts in each month of a range, oldest first.
 * Results are cached by the identity of the month's array and of the job, except for the first and
 * last month, which the range may cover only in part.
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
    listMonths(range).flatMap((month, index, months) => {
      const monthShifts = shiftsByMonth[month];
      if (!monthShifts) return [];
      const isInteriorMonth = index > 0 && index < months.length - 1;
      if (isInteriorMonth) return jobs.map(getMonthCalculator(monthShifts));
      const shifts = monthShifts.filter((shift) => isDateInRange(shift.date, range));
      return jobs.map((job) => calculateForJob(shifts, job));
    });
}
