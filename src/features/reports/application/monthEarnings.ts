import type { Job } from '@/features/jobs/domain/job.types';
import { getEarnings } from '@/features/pay/application/payQueries';
import type { Earnings, PayRecords } from '@/features/pay/domain/pay.types';
import { type DateRange, splitRangeByMonth } from '@/utils/calendarDate';

export interface MonthEarnings {
  /** A calendar month, or a part of one. */
  range: DateRange;
  earnings: Earnings;
}

export function listMonthEarnings(
  jobs: readonly Job[],
  records: PayRecords,
  range: DateRange,
): MonthEarnings[] {
  return splitRangeByMonth(range).map((monthRange) => ({
    range: monthRange,
    earnings: getEarnings(jobs, records, monthRange),
  }));
}

/** A fixed workday can put wages in a range that has no shift. */
export function hasEarnings({ shiftCount, payItemCount, wagesCents }: Earnings): boolean {
  return shiftCount + payItemCount > 0 || wagesCents !== 0;
}
