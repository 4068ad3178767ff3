import type { Job } from '@/features/jobs/domain/job.types';
import { getMinimum } from '@/features/jobs/domain/minimumWage';
import { getPaidRateCents, getRate } from '@/features/jobs/domain/rates';
import { listRoles } from '@/features/jobs/domain/roles';
import { getTerms } from '@/features/jobs/domain/terms';
import { addDays, type CalendarDate, type DateRange, getWeekRange } from '@/utils/calendarDate';
import { roundMoney } from '@/utils/money';

import type { PayItem } from './payItem.types';
import { listLatestPayItems } from './payItemQueries';

/** A payout from longer ago says nothing about where the next one starts. */
const MAX_PROPOSED_DAY_COUNT = 35;

/** Prices `minutes` of leave at the full rate: the paid rate, or the minimum if that is higher. */
export function proposeLeaveCents(job: Job, date: CalendarDate, minutes: number): number {
  const [role = job.roles[0]] = listRoles(job);
  const paidRateCents = getPaidRateCents(getRate(job, role.id, date));
  const fullRateCents = Math.max(paidRateCents, getMinimum(job, date, role.id).minWageCents);
  return roundMoney((fullRateCents * minutes) / 60, job.currency);
}

interface PayoutProposal extends DateRange {
  isOnPaycheck: boolean | null;
}

/**
 * Proposes the days from the job's previous payout to the end of the last whole workweek, paid in
 * the same way. The last day selects the paycheck, and `date` is usually in the next pay period.
 */
export function proposePayout(
  job: Job,
  payItems: readonly PayItem[],
  date: CalendarDate,
): PayoutProposal {
  const week = getWeekRange(addDays(date, -6), getTerms(job, date).workweekStartDay);
  const [previous] = listLatestPayItems(
    payItems,
    1,
    (item) => item.kind === 'tipPayout' && item.jobId === job.id && item.date < date,
  );
  if (previous?.kind !== 'tipPayout') return { ...week, isOnPaycheck: null };
  const isRecent = addDays(previous.date, MAX_PROPOSED_DAY_COUNT) >= date;
  return {
    start: isRecent ? addDays(previous.date, 1) : week.start,
    end: previous.date < week.end ? week.end : date,
    isOnPaycheck: previous.isOnPaycheck,
  };
}
