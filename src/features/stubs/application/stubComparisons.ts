import type { Records } from '@/database/database.types';
import type { Job } from '@/features/jobs/domain/job.types';
import { listOpenQuestions } from '@/features/pay/application/openQuestions';
import { getPayBreakdown, getRequiredRange } from '@/features/pay/application/payQueries';
import type { PayRecords } from '@/features/pay/domain/pay.types';
import { getWorkweekRange } from '@/features/pay/domain/workweekRange';
import { listJobShifts } from '@/features/shifts/domain/shiftQueries';
import { getMonthShifts } from '@/features/shifts/domain/shiftsByMonth';
import { addDays, type CalendarDate, filterMonthsInRange, listMonths } from '@/utils/calendarDate';
import { memoizeByIdentity } from '@/utils/memoize';

import { getOverpaidCents } from '../domain/comparedPart';
import { compareStub } from '../domain/compareStub';
import type { StubComparison } from '../domain/comparison.types';
import { splitStub, type StubInputs } from '../domain/splitStub';
import type { Stub } from '../domain/stub.types';
import { getStubRange, isStubCounted, listStubsEndingOn } from '../domain/stubPeriods';
import { getPaycheck } from './getPaycheck';

/** Alberta's holiday pay, an open question, depends on the 9 whole weeks before a holiday. */
const QUESTION_LOOKBACK_DAYS = 72;
/** The last workweek of a period can have 14 days, and a workday can begin before its date. */
const LOOKAHEAD_DAYS = 16;

export type StubRecords = PayRecords &
  Pick<Records, 'stubs' | 'damagedMonths' | 'damagedDocuments'>;

const comparisonCache = new WeakMap<Stub, { inputs: unknown[]; comparison: StubComparison }>();

const listInputMonths = memoizeByIdentity((stub: Stub) =>
  listMonths({
    start: addDays(stub.periodStart, -QUESTION_LOOKBACK_DAYS),
    end: addDays(stub.periodEnd, LOOKAHEAD_DAYS),
  }),
);

function getStubInputs(job: Job, records: StubRecords, stub: Stub): StubInputs {
  const period = getStubRange(stub);
  // Earlier hours of the first workweek count toward its overtime.
  const workedRange = { start: getWorkweekRange(job, period.start).start, end: period.end };
  return {
    job,
    stub,
    paycheck: getPaycheck(job, records, period),
    hasDamagedRecords:
      records.damagedDocuments.includes('payItems') ||
      filterMonthsInRange(records.damagedMonths, getRequiredRange(job, period)).length > 0,
    hasUnknownHours: listJobShifts(job.id, records.shiftsByMonth, workedRange).some(
      (shift) => shift.time.kind === 'unknown',
    ),
  };
}

/**
 * Returns the tip-dependent top-up that is dated from `periodStart` in a workweek that began
 * before it, and so belongs to two pay periods.
 */
export function getSharedWeekTopUpCents(
  job: Job,
  records: PayRecords,
  periodStart: CalendarDate,
): number {
  const week = getWorkweekRange(job, periodStart);
  if (week.start === periodStart) return 0;
  const weekPart = { start: periodStart, end: week.end };
  return getPayBreakdown(job, records, weekPart).tipDependentTopUpCents;
}

function findPreviousStub({ stubs }: StubRecords, stub: Stub): Stub | undefined {
  return listStubsEndingOn(stubs, stub.jobId, addDays(stub.periodStart, -1)).find((previousStub) =>
    isStubCounted(stubs, previousStub),
  );
}

function getEarlierTopUpCents(job: Job, records: StubRecords, stub: Stub): number {
  const previousStub = findPreviousStub(records, stub);
  const topUpCents = getSharedWeekTopUpCents(job, records, stub.periodStart);
  if (!previousStub || topUpCents === 0) return 0;
  const { wages } = splitStub(getStubInputs(job, records, previousStub));
  return Math.min(getOverpaidCents(wages), topUpCents);
}

/** Lists the values whose identity changes when the comparison of `stub` may change. */
function listCacheInputs(job: Job, records: StubRecords, stub: Stub): unknown[] {
  const { payItems, shiftsByMonth, damagedMonths, damagedDocuments } = records;
  const months = listInputMonths(stub);
  return [
    job,
    payItems,
    findPreviousStub(records, stub),
    [...damagedMonths, ...damagedDocuments].join(),
    ...months.map((month) => getMonthShifts(shiftsByMonth, month, months)),
  ];
}

/** Compares a stub of `job`. The result is cached until a record that it depends on changes. */
export function getStubComparison(job: Job, records: StubRecords, stub: Stub): StubComparison {
  const inputs = listCacheInputs(job, records, stub);
  const cached = comparisonCache.get(stub);
  if (cached?.inputs.every((input, index) => input === inputs[index])) return cached.comparison;

  const comparison = compareStub({
    ...getStubInputs(job, records, stub),
    earlierTopUpCents: getEarlierTopUpCents(job, records, stub),
    openQuestions: listOpenQuestions(job, records, getStubRange(stub)),
  });
  comparisonCache.set(stub, { inputs, comparison });
  return comparison;
}
