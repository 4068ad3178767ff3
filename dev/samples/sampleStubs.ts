import type { Job } from '@/features/jobs/domain/job.types';
import { getPayPeriod, getPreviousPayPeriod } from '@/features/jobs/domain/payPeriod';
import { getPaidRateCents } from '@/features/jobs/domain/rates';
import { calculatePay } from '@/features/pay/domain/calculatePay';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { calculatePeriodTips } from '@/features/stubs/domain/periodTips';
import type { Stub } from '@/features/stubs/domain/stub.types';
import { type CalendarDate, isDateInRange } from '@/utils/calendarDate';
import { roundCents } from '@/utils/money';

const STUB_COUNT = 12;
const DEDUCTION_RATE = 0.14;

/**
 * Creates the latest stubs of a payroll that calculates overtime on the cash wage, and that left
 * one shift's card tips off the newest one.
 */
export function createSampleStubs(job: Job, shifts: readonly Shift[], today: CalendarDate): Stub[] {
  const stubs: Stub[] = [];
  let period = getPayPeriod(job, today);
  while (stubs.length < STUB_COUNT) {
    period = getPreviousPayPeriod(job, period);
    const { workedMinutes, overtimeMinutes } = calculatePay({
      job,
      shifts,
      payItems: [],
      range: period,
    });
    const paidHours = (workedMinutes + overtimeMinutes / 2) / 60;
    const wagesCents = roundCents(paidHours * getPaidRateCents(job.roles[0].rates[0]));
    const periodShifts = shifts.filter(
      (shift) => shift.jobId === job.id && isDateInRange(shift.date, period),
    );
    const { owedCents, takenHomeCents } = calculatePeriodTips(
      job,
      periodShifts.slice(stubs.length === 0 ? 1 : 0),
      [],
    );
    const grossCents = wagesCents + owedCents + takenHomeCents;
    stubs.push({
      id: `${job.id}-${period.start}`,
      jobId: job.id,
      periodStart: period.start,
      periodEnd: period.end,
      grossCents,
      tipsOwedCents: owedCents,
      tipsReceivedCents: takenHomeCents,
      netCents: roundCents(grossCents * (1 - DEDUCTION_RATE)) - takenHomeCents,
      workedMinutes,
      overtimeMinutes,
      photos: [],
      createdAtMs: Date.parse(period.end),
    });
  }
  return stubs;
}
