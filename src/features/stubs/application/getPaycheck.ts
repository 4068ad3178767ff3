import { getPayday } from '@/features/jobs/domain/payday';
import { memoizeByRange } from '@/features/pay/application/memoizeByRange';
import { getPayBreakdown } from '@/features/pay/application/payQueries';
import { listDatedPayItems } from '@/features/pay/domain/overlappingPayItems';
import { calculateReimbursementCents } from '@/features/pay/domain/reimbursement';
import { listJobShifts } from '@/features/shifts/domain/shiftQueries';
import { sumBy } from '@/utils/collections';

import type { Paycheck } from '../domain/paycheck.types';
import { calculatePeriodTips } from '../domain/periodTips';

export const getPaycheck = memoizeByRange((job, records, period): Paycheck => {
  const wages = getPayBreakdown(job, records, period);
  const shifts = listJobShifts(job.id, records.shiftsByMonth, period);
  const payItems = listDatedPayItems(job, records.payItems, period);
  const tips = calculatePeriodTips(job, shifts, payItems);
  return {
    period,
    payday: getPayday(job, period),
    shifts,
    wages,
    tips,
    beforeTaxCents: wages.grossCents + tips.owedCents,
    reimbursementCents: sumBy(shifts, (shift) => calculateReimbursementCents(job, shift)),
    leaveMinutes: sumBy(payItems, (item) => (item.kind === 'paidLeave' ? (item.minutes ?? 0) : 0)),
    isEmpty: shifts.length === 0 && payItems.length === 0 && wages.workedMinutes === 0,
  };
});
