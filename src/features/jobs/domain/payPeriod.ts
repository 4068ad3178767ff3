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
import { getPaySettings } from './paySettings';

export type PaySchedule = Pick<Job, 'payPeriod' | 'periodAnchor' | 'earlierSettings'>;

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

function getWholePeriod(schedule: PaySchedule, date: CalendarDate): DateRange {
  const { payPeriod, periodAnchor } = getPaySettings(schedule, date);
  switch (payPeriod) {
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

function isScheduleReplacedAfter(schedule: PaySchedule, date: CalendarDate): boolean {
  const before = getWholePeriod(schedule, date);
  const after = getWholePeriod(schedule, addDays(date, 1));
  return before.start !== after.start || before.end !== after.end;
}

/** Returns the pay period that contains `date`. A change of schedule shortens the periods beside it. */
export function getPayPeriod(schedule: PaySchedule, date: CalendarDate): DateRange {
  const period = getWholePeriod(schedule, date);
  for (const { endDate } of schedule.earlierSettings ?? []) {
    if (!isDateInRange(endDate, period) || !isScheduleReplacedAfter(schedule, endDate)) continue;
    if (endDate < date) period.start = addDays(endDate, 1);
    else period.end = endDate;
  }
  return period;
}

export function getNextPayPeriod(schedule: PaySchedule, period: DateRange): DateRange {
  return getPayPeriod(schedule, addDays(period.end, 1));
}

export function getPreviousPayPeriod(schedule: PaySchedule, period: DateRange): DateRange {
  return getPayPeriod(schedule, addDays(period.start, -1));
}
