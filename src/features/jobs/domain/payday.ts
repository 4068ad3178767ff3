import {
  addDays,
  addMonths,
  type CalendarDate,
  type DateRange,
  getClampedDate,
  getDayOfMonth,
  getMonth,
} from '@/utils/calendarDate';

import type { Job } from './job.types';
import { getSchedulePeriod } from './payPeriod';
import { getTerms } from './terms';
import type { MonthPayday, PayPeriodKind, PaySchedule } from './terms.types';

export const MAX_PAYDAY_OFFSET_DAYS = 60;

export function resolveMonthPayday(
  { monthOffset, dayOfMonth }: MonthPayday,
  periodStart: CalendarDate,
): CalendarDate {
  return getClampedDate(addMonths(getMonth(periodStart), monthOffset), dayOfMonth);
}

/** Returns the payday of the period of `schedule` that ends on `periodEnd`. */
export function getSchedulePayday(schedule: PaySchedule, periodEnd: CalendarDate): CalendarDate {
  const { start } = getSchedulePeriod(schedule, periodEnd);
  switch (schedule.kind) {
    case 'monthly':
      return resolveMonthPayday(schedule.payday, start);
    case 'semimonthly':
      return resolveMonthPayday(
        getDayOfMonth(start) === 1 ? schedule.firstHalfPayday : schedule.secondHalfPayday,
        start,
      );
    default:
      return addDays(periodEnd, schedule.paydayOffsetDays);
  }
}

export function getPayday(job: Pick<Job, 'terms'>, period: DateRange): CalendarDate {
  const payday = getSchedulePayday(getTerms(job, period.end).paySchedule, period.end);
  // A change of schedule can leave a period too short for its early payday.
  return payday < period.start ? period.end : payday;
}

/** Returns the dates on which `period` can be paid. A month or half of one may be paid early. */
export function getPaydayRange(payPeriod: PayPeriodKind, period: DateRange): DateRange {
  const canBePaidEarly = payPeriod === 'monthly' || payPeriod === 'semimonthly';
  return {
    start: canBePaidEarly ? period.start : period.end,
    end: addDays(period.end, MAX_PAYDAY_OFFSET_DAYS),
  };
}
