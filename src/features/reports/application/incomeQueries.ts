import type { Records } from '@/database/database.types';
import type { Job } from '@/features/jobs/domain/job.types';
import { getEarnings } from '@/features/pay/application/payQueries';
import { calculateTotalCents, sumEarnings } from '@/features/pay/domain/earnings';
import type { Earnings } from '@/features/pay/domain/pay.types';
import { findRecordRange } from '@/features/pay/domain/recordRange';
import {
  addMonths,
  type CalendarDate,
  type DateRange,
  getMonth,
  getMonthRange,
} from '@/utils/calendarDate';
import { roundMoney } from '@/utils/money';

import { hasEarnings, listMonthEarnings, type MonthEarnings } from './monthEarnings';

interface IncomeScope {
  currency: string;
  range: DateRange;
}

export interface Income extends IncomeScope {
  /** The jobs in `currency` that have earnings in `range`. */
  jobs: Job[];
  /** Oldest first. Empty when there is no income. */
  months: MonthEarnings[];
  total: Earnings;
  monthlyAverageCents: number;
}

/** Returns the `monthCount` whole months before that of `today`. */
export function getIncomeRange(today: CalendarDate, monthCount: number): DateRange {
  const getRange = (offset: number): DateRange => getMonthRange(addMonths(getMonth(today), offset));
  return { start: getRange(-monthCount).start, end: getRange(-1).end };
}

/** Leaves out the months before the first record, whose income is unknown rather than 0. */
export function getIncome(records: Records, { currency, range }: IncomeScope): Income {
  const currencyJobs = records.jobs.filter((job) => job.currency === currency);
  const historyStart = findRecordRange(currencyJobs, records)?.start ?? range.start;
  const months = listMonthEarnings(currencyJobs, records, range).filter(
    (month) => month.range.end >= historyStart || hasEarnings(month.earnings),
  );
  const total = sumEarnings(months.map((month) => month.earnings));
  return {
    currency,
    range: { start: months[0]?.range.start ?? range.start, end: range.end },
    jobs: currencyJobs.filter((job) => hasEarnings(getEarnings([job], records, range))),
    months,
    total,
    monthlyAverageCents: roundMoney(
      calculateTotalCents(total) / Math.max(1, months.length),
      currency,
    ),
  };
}
