import type { Records } from '@/database/database.types';
import type { Job } from '@/features/jobs/domain/job.types';
import { getEarnings } from '@/features/pay/application/payQueries';
import { type ComparedPeriod, getStubHistory } from '@/features/stubs/application/stubQueries';
import { type DateRange, isDateInRange } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

import { getClaimRange } from '../../domain/claimPeriods';
import { hasEarnings } from '../monthEarnings';

/** The scope and total of a claim pack. */
export interface Claim {
  job: Job;
  /** Whole pay periods. */
  range: DateRange;
  /** True when `range` has neither a stub nor earnings. */
  isEmpty: boolean;
  /** The periods in `range` that have a stub. */
  comparedPeriods: ComparedPeriod[];
  unpaidCents: number;
}

/** Lists the job's compared periods that count toward an unpaid total, oldest first. */
export function listCountedPeriods(job: Job, records: Records): ComparedPeriod[] {
  const { periods } = getStubHistory(job, records);
  return periods.filter((period) => period.isCounted).reverse();
}

/** Returns the dates from the first short stub to the last, or undefined when none is short. */
export function getShortRange(countedPeriods: readonly ComparedPeriod[]): DateRange | undefined {
  const isShort = (period: ComparedPeriod): boolean => period.comparison.unpaidCents > 0;
  const firstPeriod = countedPeriods.find(isShort);
  const lastPeriod = countedPeriods.findLast(isShort);
  return firstPeriod && lastPeriod && { start: firstPeriod.range.start, end: lastPeriod.range.end };
}

export function getClaim(
  job: Job,
  records: Records,
  countedPeriods: readonly ComparedPeriod[],
  chosenRange: DateRange,
): Claim {
  const stubRanges = countedPeriods.map((period) => period.range);
  const range = getClaimRange(job, stubRanges, chosenRange);
  const comparedPeriods = countedPeriods.filter((period) =>
    isDateInRange(period.range.start, range),
  );
  return {
    job,
    range,
    isEmpty: comparedPeriods.length === 0 && !hasEarnings(getEarnings([job], records, range)),
    comparedPeriods,
    unpaidCents: sumBy(comparedPeriods, (period) => period.comparison.unpaidCents),
  };
}
