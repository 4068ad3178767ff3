import type { Job } from '@/features/jobs/domain/job.types';
import { getPayday } from '@/features/jobs/domain/payday';
import {
  getNextPayPeriod,
  getPayPeriod,
  getPreviousPayPeriod,
} from '@/features/jobs/domain/payPeriod';
import type { CalendarDate, DateRange } from '@/utils/calendarDate';

/** Returns the earliest pay period whose payday is `today` or later. */
export function getNextPaidPeriod(job: Job, today: CalendarDate): DateRange {
  let period = getPayPeriod(job, today);
  while (getPayday(job, period) >= today) period = getPreviousPayPeriod(job, period);
  return getNextPayPeriod(job, period);
}
