import type { CalendarDate } from '@/utils/calendarDate';

import type { Job, Rate } from './job.types';

/** A role with no rate of its own uses the role with no name, or else the job's first role. */
function resolveRole({ rates }: Pick<Job, 'rates'>, role: string | undefined): string | undefined {
  const roles = rates.map((rate) => rate.role);
  if (roles.includes(role)) return role;
  return roles.includes(undefined) ? undefined : rates[0].role;
}

type DatedRow = Pick<Rate, 'effectiveFrom'>;

export function sortRatesByDate<Row extends DatedRow>(rates: readonly Row[]): Row[] {
  return [...rates].sort(
    (first, second) => Date.parse(first.effectiveFrom) - Date.parse(second.effectiveFrom),
  );
}

/** Returns the one of a role's `rates` that applies on `date`. The earliest also covers earlier dates. */
export function findRateInForce<Row extends DatedRow>(
  rates: readonly Row[],
  date: CalendarDate,
): Row | undefined {
  const sortedRates = sortRatesByDate(rates);
  return sortedRates.findLast((rate) => rate.effectiveFrom <= date) ?? sortedRates[0];
}

/** Returns the rate row of `role` on `date`. */
export function getRate(
  job: Pick<Job, 'rates'>,
  role: string | undefined,
  date: CalendarDate,
): Rate {
  const resolvedRole = resolveRole(job, role);
  const rates = job.rates.filter((rate) => rate.role === resolvedRole);
  return findRateInForce(rates, date) ?? job.rates[0];
}

/** Returns what the employer pays for an hour, before any top-up. */
export function getPaidRateCents(rate: Pick<Rate, 'baseRateCents' | 'cashWageCents'>): number {
  return rate.cashWageCents ?? rate.baseRateCents;
}

/** Returns a copy of `job` with each rate row replaced by the result of `transformRate`. */
export function mapRates(job: Job, transformRate: (rate: Rate) => Rate): Job {
  const [firstRate, ...otherRates] = job.rates;
  return { ...job, rates: [transformRate(firstRate), ...otherRates.map(transformRate)] };
}
