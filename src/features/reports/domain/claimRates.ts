import type { Job, Role } from '@/features/jobs/domain/job.types';
import { getMinimum, listMinimumDates } from '@/features/jobs/domain/minimumWage';
import { getPaidRateCents, getRate } from '@/features/jobs/domain/rates';
import { getPricingRole } from '@/features/jobs/domain/roles';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { addDays, type CalendarDate, type DateRange, isDateInRange } from '@/utils/calendarDate';

interface RateAmounts {
  agreedRateCents: number;
  /** 0 when no minimum is checked. */
  minWageCents: number;
  minPaidRateCents: number;
}

interface AppliedRate extends RateAmounts {
  range: DateRange;
  role: string | undefined;
}

function getRateAmounts(job: Job, role: Role, date: CalendarDate): RateAmounts {
  const { minWageCents, minPaidRateCents } = getMinimum(job, date, role.id);
  return {
    agreedRateCents: getPaidRateCents(getRate(job, role.id, date)),
    minWageCents,
    minPaidRateCents,
  };
}

function listRoleRates(job: Job, role: Role, range: DateRange): AppliedRate[] {
  const [, ...rateChanges] = role.rates;
  const serializeAmounts = (date: CalendarDate): string =>
    JSON.stringify(getRateAmounts(job, role, date));
  const changeDates = [...rateChanges.map((rate) => rate.effectiveFrom), ...listMinimumDates(job)]
    .filter((date) => isDateInRange(date, range))
    .filter((date) => serializeAmounts(date) !== serializeAmounts(addDays(date, -1)));
  const startDates = [...new Set([range.start, ...changeDates])].sort();
  return startDates.map((start, index) => {
    const nextStart = startDates[index + 1];
    const end = nextStart ? addDays(nextStart, -1) : range.end;
    return { ...getRateAmounts(job, role, start), role: role.name, range: { start, end } };
  });
}

/** Divides `range`, for each role worked in `shifts`, wherever its rate or minimum changes. */
export function listAppliedRates(
  job: Job,
  shifts: readonly Shift[],
  range: DateRange,
): AppliedRate[] {
  const roles = shifts.flatMap((shift) =>
    [shift, ...shift.roleChanges].map(({ roleId }) => getPricingRole(job, roleId)),
  );
  return [...new Set(roles)].flatMap((role) => listRoleRates(job, role, range));
}
