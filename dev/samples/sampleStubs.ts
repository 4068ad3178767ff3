import type { Job } from '@/features/jobs/domain/job.types';
import { getPayPeriod, getPreviousPayPeriod } from '@/features/jobs/domain/payPeriod';
import { getPaidRateCents } from '@/features/jobs/domain/rates';
import { calculatePay } from '@/features/pay/domain/calculatePay';
import type { Shift } from '@/features/shifts/domain/shift.types';
import type { Stub } from '@/features/stubs/domain/stub.types';
import type { CalendarDate } from '@/utils/calendarDate';
import { roundCents } from '@/utils/money';

const STUB_COUNT = 12;

/** Creates the latest stubs of a payroll that calculates overtime on the cash wage. */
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
    stubs.push({
      id: `${job.id}-${period.start}`,
      jobId: job.id,
      periodStart: period.start,
      periodEnd: period.end,
      grossCents: roundCents(paidHours * getPaidRateCents(job.roles[0].rates[0])),
      workedMinutes,
      overtimeMinutes,
      createdAtMs: Date.parse(period.end),
    });
  }
  return stubs;
}
