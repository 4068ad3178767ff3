import type { Job } from '@/features/jobs/domain/job.types';
import { getTerms } from '@/features/jobs/domain/terms';
import {
  addDays,
  addMonths,
  type CalendarDate,
  type CalendarMonth,
  type DateRange,
  filterMonthsInRange,
  getClampedDate,
  getDayOfMonth,
  getMonth,
  getMonthRange,
  getWeekday,
  getWeekRange,
  getYear,
  getYearRange,
  isDateInRange,
} from '@/utils/calendarDate';

import type { CalendarPeriodKind, StatsPeriod } from './stats.types';

interface ComparisonRanges {
  current: DateRange;
  previous: DateRange;
  previousTotal: DateRange;
}

/** Returns the workweek start that `jobs` share, or `defaultWeekday` when they differ. */
export function getFirstWeekday(
  jobs: readonly Job[],
  date: CalendarDate,
  defaultWeekday: number,
): number {
  const [weekday = defaultWeekday, ...otherWeekdays] = new Set(
    jobs.map((job) => getTerms(job, date).workweekStartDay),
  );
  return otherWeekdays.length === 0 ? weekday : defaultWeekday;
}

/** Returns the week, month or year that contains `date`. */
export function getPeriodRange(
  kind: CalendarPeriodKind,
  date: CalendarDate,
  firstWeekday: number,
): DateRange {
  switch (kind) {
    case 'week':
      return getWeekRange(date, firstWeekday);
    case 'month':
      return getMonthRange(getMonth(date));
    case 'year':
      return getYearRange(getYear(date));
  }
}

function getPreviousRange(kind: CalendarPeriodKind, range: DateRange): DateRange {
  return getPeriodRange(kind, addDays(range.start, -1), getWeekday(range.start));
}

/** A day that the earlier month lacks becomes that month's last day. */
function subtractPeriod(kind: CalendarPeriodKind, date: CalendarDate): CalendarDate {
  if (kind === 'week') return addDays(date, -7);
  const month = addMonths(getMonth(date), kind === 'month' ? -1 : -12);
  return getClampedDate(month, getDayOfMonth(date));
}

/** A period in progress is compared with the same days of the previous one. */
export function getComparisonRanges(
  kind: CalendarPeriodKind,
  range: DateRange,
  today: CalendarDate,
): ComparisonRanges {
  const previousTotal = getPreviousRange(kind, range);
  if (!isDateInRange(today, range))
    return { current: range, previous: previousTotal, previousTotal };
  return {
    current: { start: range.start, end: today },
    previous: { start: previousTotal.start, end: subtractPeriod(kind, today) },
    previousTotal,
  };
}

/** Returns the month whose goals belong beside `period`. A past week or year has none. */
export function getGoalMonth(
  { kind, range }: StatsPeriod,
  today: CalendarDate,
): CalendarMonth | undefined {
  if (kind === 'month') return getMonth(range.start);
  return kind === 'all' || isDateInRange(today, range) ? getMonth(today) : undefined;
}

/** Returns those of `months` that are in the period or in the one that it is compared with. */
export function filterComparedMonths(
  months: readonly CalendarMonth[],
  { kind, range }: StatsPeriod,
): readonly CalendarMonth[] {
  if (kind === 'all') return months;
  return filterMonthsInRange(months, {
    start: getPreviousRange(kind, range).start,
    end: range.end,
  });
}
