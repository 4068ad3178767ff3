import type { Job } from '@/features/jobs/domain/job.types';
import { getMinimum } from '@/features/jobs/domain/minimumWage';
import { getPaidRateCents, getRate } from '@/features/jobs/domain/rates';
import { listRoles } from '@/features/jobs/domain/roles';
import { addDays, type CalendarDate } from '@/utils/calendarDate';
import { roundMoney } from '@/utils/money';

import type { PayItem } from './payItem.types';
import { listLatestPayItems } from './payItemQueries';

const DEFAULT_PAYOUT_DAY_COUNT = 7;
/** A payout from longer ago says nothing about where the next one starts. */
const MAX_PROPOSED_DAY_COUNT = 35;

/** Prices `minutes` of leave at the full rate: the paid rate, or the minimum if that is higher. */
export function proposeLeaveCents(job: Job, date: CalendarDate, minutes: number): number {
  const [role = job.roles[0]] = listRoles(job);
  const paidRateCents = getPaidRateCents(getRate(job, role.id, date));
  const fullRateCents = Math.max(paidRateCents, getMinimum(job, date, role.id).minWageCents);
  return roundMoney((fullRateCents * minutes) / 60, job.currency);
}

/** Proposes the days since the job's previous payout, or else one week, paid in the same way. */
export function proposePayout(
  payItems: readonly PayItem[],
  jobId: string,
  date: CalendarDate,
): { start: CalendarDate; isOnPaycheck: boolean | null } {
  const weekStart = addDays(date, 1 - DEFAULT_PAYOUT_DAY_COUNT);
  const [previous] = listLatestPayItems(
    payItems,
    1,
    (item) => item.kind === 'tipPayout' && item.jobId === jobId && item.date < date,
  );
  if (previous?.kind !== 'tipPayout') return { start: weekStart, isOnPaycheck: null };
  const isRecent = addDays(previous.date, MAX_PROPOSED_DAY_COUNT) >= date;
  return {
    start: isRecent ? addDays(previous.date, 1) : weekStart,
    isOnPaycheck: previous.isOnPaycheck,
  };
}
