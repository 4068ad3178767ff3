import type { Job } from '@/features/jobs/domain/job.types';
import { getPayBreakdown, listRequiredShifts } from '@/features/pay/application/payQueries';
import type { PayRecords } from '@/features/pay/domain/pay.types';
import type { DateRange } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

import { compareStub, getStubRange, type StubComparison } from '../domain/compareStub';
import { findLikelyCause } from '../domain/findLikelyCause';
import type { PayrollError } from '../domain/payrollError.types';
import type { Stub } from '../domain/stub.types';
import { listCountedStubs, listJobStubs } from '../domain/stubPeriods';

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
  /** The sum over the counted periods. An overpaid period does not offset a short one. */
  unpaidCents: number;
}

interface StubAnalysis {
  comparison: StubComparison;
  likelyCause: PayrollError | undefined;
}

export function analyzeStub(job: Job, records: PayRecords, stub: Stub): StubAnalysis {
  const range = getStubRange(stub);
  const shifts = listRequiredShifts(job, records, range);
  return {
    comparison: compareStub(job, shifts, stub, getPayBreakdown(job, records, range)),
    likelyCause: findLikelyCause(job, shifts, stub),
  };
}

/** Compares each of `stubs` that belongs to `job`. */
export function getStubHistory(job: Job, records: PayRecords, stubs: readonly Stub[]): StubHistory {
  const jobStubs = listJobStubs(stubs, job.id).sort(
    (first, second) => Date.parse(second.periodStart) - Date.parse(first.periodStart),
  );
  const countedStubs = new Set(listCountedStubs(jobStubs));
  const periods = jobStubs.map((stub) => {
    const range = getStubRange(stub);
    const shifts = listRequiredShifts(job, records, range);
    const comparison = compareStub(job, shifts, stub, getPayBreakdown(job, records, range));
    return { stub, range, comparison, isCounted: countedStubs.has(stub) };
  });
  const countedPeriods = periods.filter((period) => period.isCounted);
  return { periods, unpaidCents: sumBy(countedPeriods, (period) => period.comparison.unpaidCents) };
}
