import type { Records } from '@/database/database.types';
import { filterJobsByCurrency } from '@/features/jobs/domain/jobCurrencies';
import { getEarnings } from '@/features/pay/application/payQueries';
import { listOverlappingPayItems } from '@/features/pay/domain/overlappingPayItems';
import type { Earnings } from '@/features/pay/domain/pay.types';
import { addMonths, type DateRange, getMonthRange } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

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

/** A bonus or a paid day off says nothing about what another shift would earn. */
function getEarningsWithoutPayItems(
  records: EarningsRecords,
  currency: string,
  range: DateRange,
): Earnings {
  const earnings = getCurrencyEarnings(records, currency, range);
  const wageItems = filterJobsByCurrency(records.jobs, currency)
    .flatMap((job) => listOverlappingPayItems(job, records.payItems, range))
    .filter(({ kind }) => kind !== 'tipPayout');
  return {
    ...earnings,
    wagesCents: earnings.wagesCents - sumBy(wageItems, (item) => item.amountCents),
  };
}

/** A goal counts every job in its currency. */
export function getGoalProgress(records: EarningsRecords, goal: Goal): GoalProgress {
  const range = getMonthRange(goal.month);
  const earnings = getCurrencyEarnings(records, goal.currency, range);
  const extendedRange = { start: getMonthRange(addMonths(goal.month, -1)).start, end: range.end };
  const sampleRange = earnings.shiftCount >= MIN_SAMPLE_SHIFT_COUNT ? range : extendedRange;
  const sample = getEarningsWithoutPayItems(records, goal.currency, sampleRange);
  return calculateGoalProgress(goal, earnings, sample);
}

/** Returns the amount of `key.kind` that was earned in the month before `key.month`. */
export function getPreviousMonthCents(records: EarningsRecords, key: GoalKey): number {
  const range = getMonthRange(addMonths(key.month, -1));
  return getGoalCents(key.kind, getCurrencyEarnings(records, key.currency, range));
}
