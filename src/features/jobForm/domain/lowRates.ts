import { type Job, jobSchema, type Rate } from '@/features/jobs/domain/job.types';
import { getMinimum, type Minimum } from '@/features/jobs/domain/minimumWage';
import { haveSameAmounts } from '@/features/jobs/domain/rateHistory';
import { getPaidRateCents, getRate } from '@/features/jobs/domain/rates';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import type { CalendarDate } from '@/utils/calendarDate';

/** A rate that is below the lowest lawful paid rate on `date`. */
export interface LowRate {
  rate: Rate;
  date: CalendarDate;
  minimum: Minimum;
}

export interface LowerMinimum {
  minWageCents: number;
  minCashWageCents?: number;
}

function isAlreadySaved(rate: Rate, job: Job, savedJob: Job | undefined): boolean {
  return (
    savedJob?.ruleSetId === job.ruleSetId &&
    savedJob.tipped === job.tipped &&
    savedJob.rates.some((savedRate) => haveSameAmounts(savedRate, rate))
  );
}

/**
 * Lists the current and future rates that are below the minimum, lowest first. It leaves out those
 * of `savedJob`, so that the user is asked about a rate only once.
 */
export function listLowRates(job: Job, today: CalendarDate, savedJob?: Job): LowRate[] {
  const ruleSet = getRuleSet(job.ruleSetId);
  return job.rates
    .filter((rate) => !rate.archived && !isAlreadySaved(rate, job, savedJob))
    .flatMap((rate) => {
      const date = rate.effectiveFrom > today ? rate.effectiveFrom : today;
      const minimum = getMinimum(ruleSet, job, date, rate);
      const isLow = minimum && getPaidRateCents(rate) < minimum.minPaidRateCents;
      return isLow && getRate(job, rate.role, date) === rate ? { rate, date, minimum } : [];
    })
    .sort((first, second) => getPaidRateCents(first.rate) - getPaidRateCents(second.rate));
}

/** Returns `job` with `lowerMinimum` in force for each of its `lowRates`. */
export function applyLowerMinimum(
  job: Job,
  lowRates: readonly LowRate[],
  lowerMinimum: LowerMinimum,
): Job {
  const ruleSet = getRuleSet(job.ruleSetId);
  const rates = job.rates.flatMap((rate) => {
    const date = lowRates.find((lowRate) => lowRate.rate === rate)?.date;
    if (date === undefined) return rate;
    // An override lowers the minimum only if it is below the figure on the row's `effectiveFrom`.
    // A row that is too old for that stays as it is, and a copy with the override starts on `date`.
    const overriddenRate = { ...rate, ...lowerMinimum };
    const minimum = getMinimum(ruleSet, job, date, overriddenRate);
    const isInForce = minimum?.minWageCents === lowerMinimum.minWageCents;
    return isInForce ? overriddenRate : [rate, { ...overriddenRate, effectiveFrom: date }];
  });
  return jobSchema.parse({ ...job, rates });
}
