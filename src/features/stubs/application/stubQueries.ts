import type { Job } from '@/features/jobs/domain/job.types';
import { type DateRange, listDates } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

import type { StubComparison } from '../domain/comparison.types';
import type { Stub } from '../domain/stub.types';
import {
  getStubRange,
  isStubCounted,
  listJobStubs,
  listStubsEndingOn,
} from '../domain/stubPeriods';
import { getStubComparison, type StubRecords } from './stubComparisons';

export interface ComparedPeriod {
  stub: Stub;
  range: DateRange;
  comparison: StubComparison;
  /** False when a later stub covers some of the same days, after a change of pay schedule. */
  isCounted: boolean;
}

export interface StubHistory {
  /** Newest first. */
  periods: ComparedPeriod[];
  /** Unpaid wages and tips over the counted periods. An overpaid period offsets nothing. */
  unpaidCents: number;
}

/** Compares each stub of `job`. */
export function getStubHistory(job: Job, records: StubRecords): StubHistory {
  const periods = listJobStubs(records.stubs, job.id).map((stub) => ({
    stub,
    range: getStubRange(stub),
    comparison: getStubComparison(job, records, stub),
    isCounted: isStubCounted(records.stubs, stub),
  }));
  const countedPeriods = periods.filter((period) => period.isCounted);
  return { periods, unpaidCents: sumBy(countedPeriods, (period) => period.comparison.unpaidCents) };
}

/** Fills the cache of comparisons for the stubs of `job` that end in `range`. */
export function precalculateStubs(job: Job, records: StubRecords, range: DateRange): void {
  listDates(range)
    .flatMap((date) => listStubsEndingOn(records.stubs, job.id, date))
    .forEach((stub) => getStubComparison(job, records, stub));
}
