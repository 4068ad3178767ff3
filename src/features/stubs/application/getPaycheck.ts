import { getPayday } from '@/features/jobs/domain/payday';
import { memoizeByRange } from '@/features/pay/application/memoizeByRange';
import { getPayBreakdown } from '@/features/pay/application/payQueries';
import { listOverlappingPayItems } from '@/features/pay/domain/overlappingPayItems';
import { listJobShifts } from '@/features/shifts/domain/shiftQueries';
import { isDateInRange } from '@/utils/calendarDate';

import type { Paycheck } from '../domain/paycheck.types';
import { calculatePeriodTips } from '../domain/periodTips';

export const getPaycheck = memoizeByRange((job, records, period): Paycheck => {
  const wages = getPayBreakdown(job, records, period);
  const shifts = listJobShifts(job.id, records.shiftsByMonth, period);
  const payItems = listOverlappingPayItems(job, records.payItems, period).filter(({ date }) =>
    isDateInRange(date, period),
  );
  const tips = calculatePeriodTips(job, shifts, payItems);
  return {
    period,
    payday: getPayday(job, period),
    shifts,
    wages,
    tips,
    beforeTaxCents: wages.grossCents + tips.owedCents,
    isEmpty: shifts.length === 0 && payItems.length === 0 && wages.workedMinutes === 0,
  };
});
