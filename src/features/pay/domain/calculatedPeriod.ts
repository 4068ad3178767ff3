import type { Job } from '@/features/jobs/domain/job.types';
import type { DateRange } from '@/utils/calendarDate';
import { memoizeByIdentity } from '@/utils/memoize';

import { summarizeWeeks } from './calculatePay';
import { createPayContext } from './engine/payContext';
import { calculateWeeks, type WeekPay } from './engine/weekPay';
import { listRangeEntries } from './lineEntries';
import type { PayBreakdown, PayInputs } from './pay.types';
import { calculatePayoutShares, type PayoutShares } from './tipPayouts';
import { listWageShares, type WageShare } from './wageShares';

/** One pay period. The wages of any shift, pay item or other range are a sum of `wageShares`. */
export interface CalculatedPeriod {
  range: DateRange;
  /** The whole workweeks that overlap `range`. */
  weeks: WeekPay[];
  breakdown: PayBreakdown;
  wageShares: WageShare[];
  /** Complete for the shifts and pay items that are dated in `range`. */
  payoutShares: PayoutShares;
}

const getPayContext = memoizeByIdentity((job: Job) => createPayContext({ job }));

/** `inputs` must hold only the job's own records, with the shifts in chronological order. */
export function calculatePeriod(inputs: Omit<PayInputs, 'ruleSet'>): CalculatedPeriod {
  const { job, shifts, payItems, range } = inputs;
  const weeks = [...calculateWeeks(getPayContext(job), inputs)];
  const breakdown = summarizeWeeks(weeks, range, job.currency);
  return {
    range,
    weeks,
    breakdown,
    wageShares: listWageShares(listRangeEntries(weeks, range), breakdown.grossCents, job.currency),
    payoutShares: calculatePayoutShares(job, shifts, payItems),
  };
}
