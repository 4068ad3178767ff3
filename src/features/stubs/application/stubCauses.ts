import type { Job } from '@/features/jobs/domain/job.types';
import { getPayInputs } from '@/features/pay/application/payQueries';
import { addDays } from '@/utils/calendarDate';

import { getBalanceCents, getOverpaidCents, getUnpaidCents } from '../domain/comparedPart';
import type { ComparedPart, StubComparison } from '../domain/comparison.types';
import { findLikelyCause } from '../domain/findLikelyCause';
import { findTipCause } from '../domain/findTipCause';
import type { Paycheck } from '../domain/paycheck.types';
import type { PayrollError } from '../domain/payrollError.types';
import type { Stub } from '../domain/stub.types';
import { getStubRange } from '../domain/stubPeriods';
import { getPaycheck } from './getPaycheck';
import { getSharedWeekTopUpCents, getStubComparison, type StubRecords } from './stubComparisons';

export interface StubAnalysis {
  paycheck: Paycheck;
  comparison: StubComparison;
  /** The likely cause of each part's difference, where one error reproduces it. */
  causes: Partial<Record<ComparedPart['kind'], PayrollError>>;
}

interface CauseContext {
  job: Job;
  records: StubRecords;
  stub: Stub;
  paycheck: Paycheck;
}

const analysisCache = new WeakMap<StubComparison, StubAnalysis>();

function findWageCause(
  { job, records, stub, paycheck }: CauseContext,
  part: ComparedPart,
): PayrollError | undefined {
  const { period, wages, tips } = paycheck;
  // With a clock difference already credited, the amount stands for the logged hours.
  const hasClockDifference = part.adjustments.some((item) => item.kind === 'clockDifference');
  return findLikelyCause(getPayInputs(job, records, period), {
    wagesCents: wages.grossCents + getBalanceCents(part),
    workedMinutes: hasClockDifference ? wages.workedMinutes : stub.workedMinutes,
    overtimeMinutes: stub.overtimeMinutes,
    combinedTips: part.kind === 'paycheck' ? tips : undefined,
  });
}

function findExcessCause(context: CauseContext, part: ComparedPart): PayrollError | undefined {
  const { job, records, stub, paycheck } = context;
  const amountCents = getOverpaidCents(part);
  if (stub.tipsReceivedCents === undefined && amountCents === paycheck.tips.takenHomeCents) {
    return { kind: 'tipsInGross', amountCents };
  }
  if (part.kind === 'tips') return undefined;
  const laterTopUpCents = getSharedWeekTopUpCents(job, records, addDays(stub.periodEnd, 1));
  return amountCents <= laterTopUpCents ? { kind: 'topUpPaidEarly' } : findWageCause(context, part);
}

function findCause(context: CauseContext, part: ComparedPart): PayrollError | undefined {
  if (getOverpaidCents(part) > 0) return findExcessCause(context, part);
  const unpaidCents = getUnpaidCents(part);
  if (unpaidCents === 0) return undefined;
  if (part.kind === 'wages') return findWageCause(context, part);
  const tipCause = findTipCause(context.job, context.paycheck, unpaidCents);
  return part.kind === 'tips' ? tipCause : (findWageCause(context, part) ?? tipCause);
}

/** Compares `stub` and looks for causes, which recalculates its period many times. */
export function analyzeStub(job: Job, records: StubRecords, stub: Stub): StubAnalysis {
  const comparison = getStubComparison(job, records, stub);
  const cachedAnalysis = analysisCache.get(comparison);
  if (cachedAnalysis) return cachedAnalysis;

  const paycheck = getPaycheck(job, records, getStubRange(stub));
  const context = { job, records, stub, paycheck };
  const analysis: StubAnalysis = { paycheck, comparison, causes: {} };
  for (const part of comparison.parts) {
    const cause = findCause(context, part);
    if (cause) analysis.causes[part.kind] = cause;
  }
  analysisCache.set(comparison, analysis);
  return analysis;
}
