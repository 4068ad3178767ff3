import type { Job } from '@/features/jobs/domain/job.types';
import { getPayPeriod } from '@/features/jobs/domain/payPeriod';
import { getEarnings, getShiftEarnings } from '@/features/pay/application/payQueries';
import type { Earnings, PayRecords } from '@/features/pay/domain/pay.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { listJobShifts } from '@/features/shifts/domain/shiftQueries';
import { isWithinRounding } from '@/features/stubs/domain/tolerance';
import { sumBy } from '@/utils/collections';

/**
 * Returns the earnings of `shift`. The last shift of a pay period also takes the period's rounding
 * difference, so that the period's rows add up to its gross.
 */
export function getRowEarnings(job: Job, records: PayRecords, shift: Shift): Earnings {
  const earnings = getShiftEarnings(job, records, shift);
  const period = getPayPeriod(job, shift.date);
  const periodShifts = listJobShifts(job.id, records.shiftsByMonth, period);
  if (shift !== periodShifts.at(-1)) return earnings;

  const differenceCents =
    getEarnings([job], records, period).wagesCents -
    sumBy(periodShifts, (other) => getShiftEarnings(job, records, other).wagesCents);
  // A larger difference is the part of a shift that a fixed workday moves to another period.
  if (!isWithinRounding(differenceCents, job.currency)) return earnings;
  return { ...earnings, wagesCents: earnings.wagesCents + differenceCents };
}
