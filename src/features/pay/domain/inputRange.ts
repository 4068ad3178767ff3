import type { Job } from '@/features/jobs/domain/job.types';
import type { PayItem } from '@/features/payItems/domain/payItem.types';
import { addDays, type DateRange, toEpochDay } from '@/utils/calendarDate';

import { getWorkweekDays, type JobRules, resolveRuleSet, toDateRange } from './workweekRange';

/** How far from a shift's start day a fixed workday can put its minutes. */
export const MAX_WORKDAY_DISTANCE_DAYS = 2;

export function hasFixedWorkday(job: Job): boolean {
  return job.terms.some(({ workdayStartMinute }) => workdayStartMinute !== undefined);
}

/** Returns the workdays on which the shifts that start in `range` can have pay. */
export function getWorkdayRange(job: Job, range: DateRange): DateRange {
  if (!hasFixedWorkday(job)) return range;
  return {
    start: addDays(range.start, -MAX_WORKDAY_DISTANCE_DAYS),
    end: addDays(range.end, MAX_WORKDAY_DISTANCE_DAYS),
  };
}

/** Returns the start days of the shifts whose time can change the pay of the workdays in `range`. */
export function getInputRange(rules: JobRules, range: DateRange): DateRange {
  const firstWeek = getWorkweekDays(rules, toEpochDay(range.start));
  const { overtime } = resolveRuleSet(rules, firstWeek.terms);
  const hasLookback = overtime.rollingWorkday ?? overtime.consecutive;
  const { startDay } = hasLookback ? getWorkweekDays(rules, firstWeek.startDay - 1) : firstWeek;
  const { endDay } = getWorkweekDays(rules, toEpochDay(range.end));
  // The margin applies to every job, so that the same shifts can be priced with a fixed workday.
  return toDateRange({
    startDay: startDay - MAX_WORKDAY_DISTANCE_DAYS,
    endDay: endDay + MAX_WORKDAY_DISTANCE_DAYS,
  });
}

/** Widens `range` to all the shifts that share a tip payout of `payItems`. */
export function includePayoutRanges(range: DateRange, payItems: readonly PayItem[]): DateRange {
  let { start, end } = range;
  for (const item of payItems) {
    if (item.kind !== 'tipPayout') continue;
    if (item.start < start) start = item.start;
    if (item.date > end) end = item.date;
  }
  return { start, end };
}
