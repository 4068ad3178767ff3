import type { Job } from '@/features/jobs/domain/job.types';
import { getMinimum, listMinimumDates } from '@/features/jobs/domain/minimumWage';
import { getPaidRateCents, getRate } from '@/features/jobs/domain/rates';
import { getRoleName } from '@/features/jobs/domain/roles';
import { type CalendarDate, toEpochDay } from '@/utils/calendarDate';

/** The hourly figures of one role, from `startDay` until a rate or a minimum changes. */
export interface Wage {
  startDay: number;
  roleName: string | undefined;
  paidRateCents: number;
  /** 0 when no minimum is known. */
  minWageCents: number;
  /** `paidRateCents` + `maxTipCreditCents` + `belowMinimumCents`. */
  fullRateCents: number;
  maxTipCreditCents: number;
  belowMinimumCents: number;
}

export type WageLookup = (roleId: string, workday: number) => Wage;

const EARLIEST_DATE = '0000-01-01';

function createWage(job: Job, roleId: string, date: CalendarDate): Wage {
  const paidRateCents = getPaidRateCents(getRate(job, roleId, date));
  const { minWageCents, minPaidRateCents } = getMinimum(job, date, roleId);
  return {
    startDay: toEpochDay(date),
    roleName: getRoleName(job, roleId),
    paidRateCents,
    minWageCents,
    fullRateCents: Math.max(paidRateCents, minWageCents),
    maxTipCreditCents: Math.max(0, minWageCents - Math.max(paidRateCents, minPaidRateCents)),
    belowMinimumCents: Math.max(0, minPaidRateCents - paidRateCents),
  };
}

/** Resolves a role's wage once per change of rate or minimum instead of once per shift. */
export function createWageLookup(job: Job): WageLookup {
  const rateDates = job.roles.flatMap(({ rates: [, ...changes] }) =>
    changes.map(({ effectiveFrom }) => effectiveFrom),
  );
  const changeDates = [...rateDates, ...listMinimumDates(job)].sort();
  const latestByRole = new Map<string, { wage: Wage; nextChangeDay: number }>();

  return (roleId, workday) => {
    const latest = latestByRole.get(roleId);
    if (latest && workday >= latest.wage.startDay && workday < latest.nextChangeDay) {
      return latest.wage;
    }
    const startDate = changeDates.findLast((date) => toEpochDay(date) <= workday);
    const nextDate = changeDates.find((date) => toEpochDay(date) > workday);
    const wage = createWage(job, roleId, startDate ?? EARLIEST_DATE);
    latestByRole.set(roleId, { wage, nextChangeDay: nextDate ? toEpochDay(nextDate) : Infinity });
    return wage;
  };
}
