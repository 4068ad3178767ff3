import type { DateRange } from '@/utils/calendarDate';

import type { Stub } from './stub.types';

export function listJobStubs(stubs: readonly Stub[], jobId: string): Stub[] {
  return stubs.filter((stub) => stub.jobId === jobId);
}

export function isStubForPeriod(stub: Stub, jobId: string, period: DateRange): boolean {
  return stub.jobId === jobId && stub.periodStart === period.start && stub.periodEnd === period.end;
}

function areStubsOverlapping(first: Stub, second: Stub): boolean {
  return first.periodStart <= second.periodEnd && second.periodStart <= first.periodEnd;
}

/** Reduces one job's `stubs` to a set with no day in two of them. The last one created wins. */
export function listCountedStubs(stubs: readonly Stub[]): Stub[] {
  const countedStubs: Stub[] = [];
  for (const stub of [...stubs].sort((first, second) => second.createdAtMs - first.createdAtMs)) {
    if (!countedStubs.some((counted) => areStubsOverlapping(counted, stub)))
      countedStubs.push(stub);
  }
  return countedStubs;
}
