import type { Job } from '@/features/jobs/domain/job.types';
import type { PayItem } from '@/features/payItems/domain/payItem.types';
import { calculateNetTipsCents } from '@/features/shifts/domain/netTips';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { isDateInRange } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

import type { CalculatedPeriod } from './calculatedPeriod';
import { NO_EARNINGS, sumEarnings } from './earnings';
import type { Earnings, PayInputs } from './pay.types';
import { calculateReimbursementCents } from './reimbursement';
import type { WageShare } from './wageShares';
import { getWorkedMinutes } from './workedTime';
import { isDayInRange, toDayRange } from './workweekRange';

/** Every pay period in which the records in question can have a workday. */
type Periods = readonly CalculatedPeriod[];

function sumWageShares(periods: Periods, isMatch: (share: WageShare) => boolean): number {
  return sumBy(periods, ({ wageShares }) =>
    sumBy(wageShares.filter(isMatch), ({ cents }) => cents),
  );
}

function getPayoutTipsCents(periods: Periods, { id, date }: Shift | PayItem): number {
  return periods.find(({ range }) => isDateInRange(date, range))?.payoutShares.get(id) ?? 0;
}

export function calculateShiftEarnings(job: Job, periods: Periods, shift: Shift): Earnings {
  const wagesCents = sumWageShares(periods, ({ recordId }) => recordId === shift.id);
  const payoutTipsCents = getPayoutTipsCents(periods, shift);
  const netTipsCents = calculateNetTipsCents(shift) + payoutTipsCents;
  return {
    shiftCount: 1,
    payItemCount: 0,
    workedMinutes: getWorkedMinutes(job, shift),
    wagesCents,
    carriedWagesCents: 0,
    netTipsCents,
    payoutTipsCents,
    reimbursementCents: calculateReimbursementCents(job, shift),
    hourlyBasisCents: shift.time.kind === 'unknown' ? 0 : wagesCents + netTipsCents,
  };
}

export function calculatePayItemEarnings(periods: Periods, item: PayItem): Earnings {
  const wagesCents = sumWageShares(periods, ({ recordId }) => recordId === item.id);
  const payoutTipsCents = getPayoutTipsCents(periods, item);
  return {
    ...NO_EARNINGS,
    payItemCount: 1,
    wagesCents,
    netTipsCents: payoutTipsCents,
    payoutTipsCents,
    hourlyBasisCents: item.kind === 'bonus' ? wagesCents : 0,
  };
}

/** `shifts` and `payItems` are those that are dated in `range`. */
export function calculateRangeEarnings(
  periods: Periods,
  { job, shifts, payItems, range }: PayInputs,
): Earnings {
  const recordEarnings = sumEarnings([
    ...shifts.map((shift) => calculateShiftEarnings(job, periods, shift)),
    ...payItems.map((item) => calculatePayItemEarnings(periods, item)),
  ]);
  const days = toDayRange(range);
  const wagesCents = sumWageShares(periods, ({ workday }) => isDayInRange(workday, days));
  return {
    ...recordEarnings,
    wagesCents,
    carriedWagesCents: wagesCents - recordEarnings.wagesCents,
  };
}
