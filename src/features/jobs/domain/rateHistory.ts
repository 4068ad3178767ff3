import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { addDays, type CalendarDate } from '@/utils/calendarDate';

import type { Job, Rate } from './job.types';
import { getMinimum } from './minimumWage';
import { sortRatesByDate } from './rates';

export function haveSameAmounts(first: Rate, second: Rate): boolean {
  return (
    first.baseRateCents === second.baseRateCents &&
    first.cashWageCents === second.cashWageCents &&
    first.minWageCents === second.minWageCents &&
    first.minCashWageCents === second.minCashWageCents
  );
}

/**
 * Adds `newRate` to one role's `rates`. Every date before `newRate.effectiveFrom` keeps its rate.
 * A backdated `newRate` replaces the rows that took effect between its date and `today`.
 */
export function insertRate(rates: readonly Rate[], newRate: Rate, today: CalendarDate): Rate[] {
  const startDate = newRate.effectiveFrom;
  const sortedRates = sortRatesByDate(rates);
  const earlierRates = sortedRates.filter((rate) => rate.effectiveFrom < startDate);
  const futureRates = sortedRates.filter(
    (rate) => rate.effectiveFrom > startDate && rate.effectiveFrom > today,
  );
  // The earliest row also covers the dates before its own, so it has to stay the earliest.
  const [earliestRate] = sortedRates;
  if (earliestRate && earlierRates.length === 0)
    earlierRates.push({ ...earliestRate, effectiveFrom: addDays(startDate, -1) });
  return [...earlierRates, newRate, ...futureRates.filter((rate) => rate !== earliestRate)];
}

/**
 * Removes a city minimum that `newRate` inherited from `oldRate` if the region's figure has passed
 * it. On a row with the later date, `getMinimum` would read it as a youth rate.
 */
export function removeOutdatedMinimum(
  job: Pick<Job, 'ruleSetId' | 'tipped'>,
  oldRate: Rate,
  newRate: Rate,
): Rate {
  if (newRate.minWageCents !== oldRate.minWageCents) return newRate;
  const minimum = getMinimum(getRuleSet(job.ruleSetId), job, newRate.effectiveFrom, oldRate);
  const isInForce = minimum?.minWageCents === oldRate.minWageCents;
  if (oldRate.minWageCents === undefined || isInForce) return newRate;

  const isCashMinimumInherited = newRate.minCashWageCents === oldRate.minCashWageCents;
  const minCashWageCents = isCashMinimumInherited ? undefined : newRate.minCashWageCents;
  return { ...newRate, minWageCents: undefined, minCashWageCents };
}
