import type { Job } from '@/features/jobs/domain/job.types';
import { getPayPeriod } from '@/features/jobs/domain/payPeriod';
import { addDays, type CalendarDate, type DateRange, isDateInRange } from '@/utils/calendarDate';

function getClaimPeriod(job: Job, stubRanges: readonly DateRange[], date: CalendarDate): DateRange {
  let { start, end } = getPayPeriod(job, date);
  for (const stubRange of stubRanges) {
    if (isDateInRange(date, stubRange)) return stubRange;
    if (stubRange.end >= start && stubRange.end < date) start = addDays(stubRange.end, 1);
    if (stubRange.start <= end && stubRange.start > date) end = addDays(stubRange.start, -1);
  }
  return { start, end };
}

/**
 * Lists the whole pay periods that `range` touches, with no gap or overlap. A stub from an earlier
 * pay schedule keeps its own dates, and the periods beside it are shortened.
 */
export function listClaimPeriods(
  job: Job,
  stubRanges: readonly DateRange[],
  range: DateRange,
): DateRange[] {
  const periods: DateRange[] = [];
  let date = range.start;
  while (date <= range.end) {
    const period = getClaimPeriod(job, stubRanges, date);
    periods.push(period);
    date = addDays(period.end, 1);
  }
  return periods;
}

/** Widens `range` to the periods that `listClaimPeriods` returns. */
export function getClaimRange(
  job: Job,
  stubRanges: readonly DateRange[],
  range: DateRange,
): DateRange {
  return {
    start: getClaimPeriod(job, stubRanges, range.start).start,
    end: getClaimPeriod(job, stubRanges, range.end).end,
  };
}
