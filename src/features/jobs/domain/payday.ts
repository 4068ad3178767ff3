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
  getYear,
} from '@/utils/calendarDate';

import type { Job, PayPeriodKind } from './job.types';
import { getPaySettings } from './paySettings';

const MAX_PAYDAY_OFFSET_DAYS = 60;
const EPOCH_MONTH = '1970-01';

/**
 * These schedules count every month as this many days, so that a payday keeps its day of the
 * month. Semimonthly pay needs two equal halves.
 */
const UNIFORM_MONTH_DAYS: Partial<Record<PayPeriodKind, number>> = { semimonthly: 30, monthly: 31 };

/** Counts the days before `date` in months of `monthDays`, whose last day is day `monthDays`. */
function toUniformDay(date: CalendarDate, monthDays: number): number {
  const monthCount = (getYear(date) - getYear(EPOCH_MONTH)) * 12 + new Date(date).getUTCMonth();
  const isLastDay = date === getMonthRange(getMonth(date)).end;
  return monthCount * monthDays + (isLastDay ? monthDays : getDayOfMonth(date)) - 1;
}

function fromUniformDay(uniformDay: number, monthDays: number): CalendarDate {
  const month = addMonths(EPOCH_MONTH, Math.floor(uniformDay / monthDays));
  const dayOfMonth = (uniformDay % monthDays) + 1;
  return dayOfMonth === monthDays ? getMonthRange(month).end : getClampedDate(month, dayOfMonth);
}

export function getPayday(
  job: Pick<Job, 'payPeriod' | 'paydayOffsetDays' | 'earlierSettings'>,
  period: DateRange,
): CalendarDate {
  const { payPeriod, paydayOffsetDays } = getPaySettings(job, period.end);
  const monthDays = UNIFORM_MONTH_DAYS[payPeriod];
  const payday = monthDays
    ? fromUniformDay(toUniformDay(period.end, monthDays) + paydayOffsetDays, monthDays)
    : addDays(period.end, paydayOffsetDays);
  // A change of schedule can leave a period too short for its early payday.
  return payday < period.start ? period.end : payday;
}

/** Returns the `paydayOffsetDays` with which `period` is paid on `payday`. */
export function getPaydayOffsetDays(
  payPeriod: PayPeriodKind,
  period: DateRange,
  payday: CalendarDate,
): number {
  const monthDays = UNIFORM_MONTH_DAYS[payPeriod];
  return monthDays
    ? toUniformDay(payday, monthDays) - toUniformDay(period.end, monthDays)
    : countDaysBetween(period.end, payday);
}

/** Returns the dates on which `period` can be paid. A month or half of one may be paid early. */
export function getPaydayRange(payPeriod: PayPeriodKind, period: DateRange): DateRange {
  const canBePaidEarly = payPeriod === 'monthly' || payPeriod === 'semimonthly';
  return {
    start: canBePaidEarly ? period.start : period.end,
    end: addDays(period.end, MAX_PAYDAY_OFFSET_DAYS),
  };
}
