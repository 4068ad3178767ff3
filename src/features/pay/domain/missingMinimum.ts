import type { Job } from '@/features/jobs/domain/job.types';
import { getMinimum, getMinimumStatus } from '@/features/jobs/domain/minimumWage';
import { getRate, mapRates } from '@/features/jobs/domain/rates';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { type DateRange, isDateInRange } from '@/utils/calendarDate';

/**
 * Sets `minWageCents` on each rate row that applies in `range` with no known minimum. A first row
 * that is dated after `range` moves to its start. Otherwise `getMinimum` would compare the past
 * minimum with a later figure, take it for a youth rate, and lower today's minimum.
 */
export function setMissingMinimum(job: Job, range: DateRange, minWageCents: number): Job {
  const ruleSet = getRuleSet(job.ruleSetId);
  return mapRates(job, (rate) => {
    const appliesAtStart = rate === getRate(job, rate.role, range.start);
    const firstDate = appliesAtStart ? range.start : rate.effectiveFrom;
    const isKnown = getMinimumStatus(getMinimum(ruleSet, job, firstDate, rate)) === 'known';
    if (isKnown || !isDateInRange(firstDate, range)) return rate;

    const effectiveFrom = rate.effectiveFrom < firstDate ? rate.effectiveFrom : firstDate;
    return { ...rate, effectiveFrom, minWageCents };
  });
}
