import {
  addDays,
  addMonths,
  type CalendarDate,
  countDaysBetween,
  type DateRange,
  getClampedDate,
  getDayOfMonth,
  getMonth,
  getMonthRange,
  isDateInRange,
} from '@/utils/calendarDate';

import type { Job } from './job.types';
import { getTerms, listDatedTerms } from './terms';
import type { PaySchedule } from './terms.types';

type JobTerms = Pick<Job, 'terms'>;

function getFixedLengthPeriod(
  anchor: CalendarDate,
  dayCount: number,
  date: CalendarDate,
): DateRange {
  const periodIndex = Math.floor(countDaysBetween(anchor, date) / dayCount);
  const start = addDays(anchor, periodIndex * dayCount);
  return { start, end: addDays(start, dayCount - 1) };
}

function getSemimonthlyPeriod(date: CalendarDate): DateRange {
  const month = getMonth(date);
  return getDayOfMonth(date) <= 15
    ? { start: `${month}-01`, end: `${month}-15` }
    : { start: `${month}-16`, end: getMonthRange(month).end };
}

function getMonthlyPeriod(anchor: CalendarDate, date: CalendarDate): DateRange {
  const anchorDay = getDayOfMonth(anchor);
  const month = getMonth(date);
  const startMonth = date >= getClampedDate(month, anchorDay) ? month : addMonths(month, -1);
  return {
    start: getClampedDate(startMonth, anchorDay),
    end: addDays(getClampedDate(addMonths(startMonth, 1), anchorDay), -1),
  };
}

/** Returns the period that contains `date` under a schedule that never changes. */
export function getSchedulePeriod(
  { kind, periodAnchor }: Pick<PaySchedule, 'kind' | 'periodAnchor'>,
  date: CalendarDate,
): DateRange {
  switch (kind) {
    case 'weekly':
      return getFixedLengthPeriod(periodAnchor, 7, date);
    case 'biweekly':
      return getFixedLengthPeriod(periodAnchor, 14, date);
    case 'semimonthly':
      return getSemimonthlyPeriod(date);
    case 'monthly':
      return getMonthlyPeriod(periodAnchor, date);
  }
}

function getWholePeriod(job: JobTerms, date: CalendarDate): DateRange {
  return getSchedulePeriod(getTerms(job, date).paySchedule, date);
}

function isPeriodBoundary(job: JobTerms, date: CalendarDate): boolean {
  const before = getWholePeriod(job, addDays(date, -1));
  const after = getWholePeriod(job, date);
  return before.start !== after.start || before.end !== after.end;
}

/** Returns the pay period that contains `date`. A change of schedule shortens the periods beside it. */
export function getPayPeriod(job: JobTerms, date: CalendarDate): DateRange {
  const period = getWholePeriod(job, date);
  for (const { effectiveFrom } of listDatedTerms(job)) {
    if (!isDateInRange(effectiveFrom, period) || !isPeriodBoundary(job, effectiveFrom)) continue;
    if (effectiveFrom <= date) period.start = effectiveFrom;
    else period.end = addDays(effectiveFrom, -1);
  }
  return period;
}

export function getNextPayPeriod(job: JobTerms, period: DateRange): DateRange {
  return getPayPeriod(job, addDays(period.end, 1));
}

export function getPreviousPayPeriod(job: JobTerms, period: DateRange): DateRange {
  return getPayPeriod(job, addDays(period.start, -1));
}
