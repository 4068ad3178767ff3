import type { Records } from '@/database/database.types';
import { filterJobsByCurrency } from '@/features/jobs/domain/jobCurrencies';
import { getEarnings } from '@/features/pay/application/payQueries';
import type { Earnings } from '@/features/pay/domain/pay.types';
import { addMonths, type DateRange, getMonthRange } from '@/utils/calendarDate';

import type { Goal, GoalKey } from '../domain/goal.types';
import { calculateGoalProgress, getGoalCents, type GoalProgress } from '../domain/goalProgress';

/** With fewer shifts in the goal's month, the average also covers the previous month. */
const MIN_SAMPLE_SHIFT_COUNT = 3;

type EarningsRecords = Pick<Records, 'jobs' | 'shiftsByMonth' | 'payItems'>;

function getCurrencyEarnings(
  records: EarningsRecords,
  currency: string,
  range: DateRange,
): Earnings {
  return getEarnings(filterJobsByCurrency(records.jobs, currency), records, range);
}

/** A goal counts every job in its currency. */
export function getGoalProgress(records: EarningsRecords, goal: Goal): GoalProgress {
  const range = getMonthRange(goal.month);
  const earnings = getCurrencyEarnings(records, goal.currency, range);
  const extendedRange = { start: getMonthRange(addMonths(goal.month, -1)).start, end: range.end };
  const sample =
    earnings.shiftCount >= MIN_SAMPLE_SHIFT_COUNT
      ? earnings
      : getCurrencyEarnings(records, goal.currency, extendedRange);
  return calculateGoalProgress(goal, earnings, sample);
}

/** Returns the amount of `key.kind` that was earned in the month before `key.month`. */
export function getPreviousMonthCents(records: EarningsRecords, key: GoalKey): number {
  const range = getMonthRange(addMonths(key.month, -1));
  return getGoalCents(key.kind, getCurrencyEarnings(records, key.currency, range));
}
