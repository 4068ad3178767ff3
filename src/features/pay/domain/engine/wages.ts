import type { Job } from '@/features/jobs/domain/job.types';
import { getMinimum, getMinimumStatus } from '@/features/jobs/domain/minimumWage';
import { getPaidRateCents, getRate } from '@/features/jobs/domain/rates';
import type { MinimumStatus, RuleSet } from '@/features/regions/domain/ruleSet.types';
import { addDays, type CalendarDate, toEpochDay } from '@/utils/calendarDate';

/** The hourly figures of one role, from `startDay` until a rate or a minimum changes. */
export interface Wage {
  startDay: number;
  paidRateCents: number;
  /** 0 when no minimum is known. */
  minWageCents: number;
  fullRateCents: number;
  maxTipCreditCents: number;
  minimumStatus: MinimumStatus;
}

export type WageLookup = (role: string | undefined, workday: number) => Wage;

const EARLIEST_DATE = '0000-01-01';

function createWage(
  job: Job,
  ruleSet: RuleSet,
  role: string | undefined,
  date: CalendarDate,
): Wage {
  const rate = getRate(job, role, date);
  const paidRateCents = getPaidRateCents(rate);
  const minimum = getMinimum(ruleSet, job, date, rate);
  const { minWageCents = 0, minPaidRateCents = 0 } = minimum ?? {};
  return {
    startDay: toEpochDay(date),
    paidRateCents,
    minWageCents,
    fullRateCents: Math.max(paidRateCents, minWageCents),
    maxTipCreditCents: Math.max(0, minWageCents - Math.max(paidRateCents, minPaidRateCents)),
    minimumStatus: getMinimumStatus(minimum),
  };
}

/** Resolves a role's wage once per change of rate or minimum instead of once per shift. */
export function createWageLookup(job: Job, ruleSet: RuleSet): WageLookup {
  const { minimums, tippedMinimums = [], federalMinimums = [] } = ruleSet;
  const changeDates = [...job.rates, ...minimums, ...tippedMinimums, ...federalMinimums]
    .map(({ effectiveFrom }) => effectiveFrom)
    .concat(job.earlierSettings?.map(({ endDate }) => addDays(endDate, 1)) ?? [])
    .sort();
  const latestByRole = new Map<string | undefined, { wage: Wage; nextChangeDay: number }>();

  return (role, workday) => {
    const latest = latestByRole.get(role);
    if (latest && workday >= latest.wage.startDay && workday < latest.nextChangeDay) {
      return latest.wage;
    }
    const startDate = changeDates.findLast((date) => toEpochDay(date) <= workday);
    const nextDate = changeDates.find((date) => toEpochDay(date) > workday);
    const wage = createWage(job, ruleSet, role, startDate ?? EARLIEST_DATE);
    latestByRole.set(role, { wage, nextChangeDay: nextDate ? toEpochDay(nextDate) : Infinity });
    return wage;
  };
}
