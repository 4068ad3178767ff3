import type { CalendarDate, DateRange } from '@/utils/calendarDate';
import { groupBy } from '@/utils/collections';
import { memoizeByIdentity, memoizeByKey } from '@/utils/memoize';

import type { Stub } from './stub.types';

interface StubIndex {
  /** Newest first. */
  stubs: readonly Stub[];
  stubsByEnd: ReadonlyMap<CalendarDate, Stub[]>;
  countedStubs: ReadonlySet<Stub>;
}

export function getStubRange(stub: Stub): DateRange {
  return { start: stub.periodStart, end: stub.periodEnd };
}

function areStubsOverlapping(first: Stub, second: Stub): boolean {
  return first.periodStart <= second.periodEnd && second.periodStart <= first.periodEnd;
}

/** Splits `stubs`, which are oldest first, into groups that share no day with each other. */
function groupOverlappingStubs(stubs: readonly Stub[]): Stub[][] {
  const groups: Stub[][] = [];
  let groupEnd = '';
  for (const stub of stubs) {
    if (stub.periodStart > groupEnd) groups.push([]);
    groups.at(-1)?.push(stub);
    if (stub.periodEnd > groupEnd) groupEnd = stub.periodEnd;
  }
  return groups;
}

/** Reduces `stubs` to those with no day in two of them. The last one created wins. */
function listCountedStubs(stubs: readonly Stub[]): Stub[] {
  const countedStubs: Stub[] = [];
  for (const stub of [...stubs].sort((first, second) => second.createdAtMs - first.createdAtMs)) {
    if (!countedStubs.some((counted) => areStubsOverlapping(counted, stub)))
      countedStubs.push(stub);
  }
  return countedStubs;
}

const getIndexLookup = memoizeByIdentity((stubs: readonly Stub[]) =>
  memoizeByKey((jobId: string): StubIndex => {
    const jobStubs = stubs
      .filter((stub) => stub.jobId === jobId)
      .sort((first, second) => (first.periodStart < second.periodStart ? -1 : 1));
    return {
      stubs: [...jobStubs].reverse(),
      stubsByEnd: groupBy(jobStubs, (stub) => stub.periodEnd),
      countedStubs: new Set(groupOverlappingStubs(jobStubs).flatMap(listCountedStubs)),
    };
  }),
);

/** Lists the stubs of one job, newest first. The result keeps its identity while `stubs` does. */
export function listJobStubs(stubs: readonly Stub[], jobId: string): readonly Stub[] {
  return getIndexLookup(stubs)(jobId).stubs;
}

/** Returns false when a later stub covers some of the same days, after a change of pay schedule. */
export function isStubCounted(stubs: readonly Stub[], stub: Stub): boolean {
  return getIndexLookup(stubs)(stub.jobId).countedStubs.has(stub);
}

export function listStubsEndingOn(
  stubs: readonly Stub[],
  jobId: string,
  date: CalendarDate,
): readonly Stub[] {
  return getIndexLookup(stubs)(jobId).stubsByEnd.get(date) ?? [];
}

export function findPeriodStub(
  stubs: readonly Stub[],
  jobId: string,
  period: DateRange,
): Stub | undefined {
  return listStubsEndingOn(stubs, jobId, period.end).find(
    (stub) => stub.periodStart === period.start,
  );
}
