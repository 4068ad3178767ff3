import type { Job } from '@/features/jobs/domain/job.types';
import { getMinimum, type Minimum } from '@/features/jobs/domain/minimumWage';
import { getPaidRateCents, getRate } from '@/features/jobs/domain/rates';
import { getPricingRole } from '@/features/jobs/domain/roles';
import type { Shift } from '@/features/shifts/domain/shift.types';
import type { DateRange } from '@/utils/calendarDate';

interface AppliedRate {
  /** The first and last shift at this rate. */
  range: DateRange;
  role: string | undefined;
  paidRateCents: number;
  minimum: Minimum | undefined;
}

/** Lists each combination of role, rate and minimum wage among `shifts`, which are oldest first. */
export function listAppliedRates(job: Job, shifts: readonly Shift[]): AppliedRate[] {
  const appliedRates = new Map<string, AppliedRate>();
  const workedRoles = shifts.flatMap((shift) =>
    [shift, ...shift.roleChanges].map(({ roleId }) => ({ roleId, date: shift.date })),
  );
  for (const { roleId, date } of workedRoles) {
    const rate = getRate(job, roleId, date);
    const minimum = getMinimum(job, date, roleId);
    const terms = {
      role: getPricingRole(job, roleId).name,
      paidRateCents: getPaidRateCents(rate),
      minimum: minimum.minWageCents > 0 ? minimum : undefined,
    };
    const key = [
      terms.role,
      terms.paidRateCents,
      minimum.minWageCents,
      minimum.minPaidRateCents,
    ].join();
    const start = appliedRates.get(key)?.range.start ?? date;
    appliedRates.set(key, { ...terms, range: { start, end: date } });
  }
  return [...appliedRates.values()];
}
