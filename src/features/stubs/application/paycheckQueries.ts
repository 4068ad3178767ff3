import type { Job } from '@/features/jobs/domain/job.types';
import { getPayPeriod } from '@/features/jobs/domain/payPeriod';
import { hasRounding } from '@/features/jobs/domain/terms';
import { getPayInputs } from '@/features/pay/application/payQueries';
import type { PayRecords } from '@/features/pay/domain/pay.types';
import { calculateRoundingEffectCents } from '@/features/pay/domain/roundingEffect';
import type { CalendarDate, DateRange } from '@/utils/calendarDate';

import type { StubComparison } from '../domain/comparison.types';
import { getNextPaidPeriod } from '../domain/nextPaycheck';
import type { Paycheck } from '../domain/paycheck.types';
import type { Stub } from '../domain/stub.types';
import { findPeriodStub, getStubRange, isStubCounted, listJobStubs } from '../domain/stubPeriods';
import {
  calculateDeductionModel,
  calculateTakeHomeCents,
  type DeductionSample,
} from '../domain/takeHome';
import { getPaycheck } from './getPaycheck';
import { getStubComparison, type StubRecords } from './stubComparisons';

const DEDUCTION_SAMPLE_COUNT = 3;

export interface TakeHome {
  amountCents: number;
  deductionRate: number;
  /** The stubs that gave `deductionRate`, or 0 when the user typed it. */
  stubCount: number;
}

interface NextPaycheck extends Paycheck {
  /** Undefined until a stub has a net amount or the user types a deduction rate. */
  takeHomeCents: number | undefined;
  /** Undefined until the user enters the stub. */
  stubOutcome: StubComparison['outcome'] | undefined;
}

interface PeriodPay {
  paycheck: Paycheck;
  takeHome: TakeHome | undefined;
  stub: Stub | undefined;
  /** Undefined when the period has no time-clock rounding. */
  roundingEffectCents: number | undefined;
}

function listDeductionSamples(job: Job, records: StubRecords): DeductionSample[] {
  const samples: DeductionSample[] = [];
  for (const stub of listJobStubs(records.stubs, job.id)) {
    const { grossCents, netCents, tipsReceivedCents = 0, unclassifiedTipsCents } = stub;
    if (netCents === undefined || unclassifiedTipsCents || !isStubCounted(records.stubs, stub)) {
      continue;
    }
    const { takenHomeCents } = getPaycheck(job, records, getStubRange(stub)).tips;
    samples.push({ grossCents, netCents, tipsReceivedCents, takenHomeCents });
    if (samples.length === DEDUCTION_SAMPLE_COUNT) break;
  }
  return samples;
}

/** Estimates what deductions leave of `paycheck`, or returns undefined when they are unknown. */
function getTakeHome(
  job: Job,
  records: StubRecords,
  { beforeTaxCents, tips }: Paycheck,
): TakeHome | undefined {
  const samples = listDeductionSamples(job, records);
  const learnedModel = calculateDeductionModel(samples);
  const typedModel =
    job.deductionPercent === undefined
      ? undefined
      : { deductionRate: job.deductionPercent / 100, declaredTipRatio: 1 };
  const model = learnedModel ?? typedModel;
  if (!model || tips.missingTerm || tips.hasUnsplitTips) return undefined;
  return {
    amountCents: calculateTakeHomeCents(model, beforeTaxCents, tips.takenHomeCents),
    deductionRate: model.deductionRate,
    stubCount: learnedModel ? samples.length : 0,
  };
}

/** Returns what the Pay tab shows for `period`. */
export function getPeriodPay(job: Job, records: StubRecords, period: DateRange): PeriodPay {
  const paycheck = getPaycheck(job, records, period);
  return {
    paycheck,
    takeHome: getTakeHome(job, records, paycheck),
    stub: findPeriodStub(records.stubs, job.id, period),
    roundingEffectCents: hasRounding(job, period)
      ? calculateRoundingEffectCents(getPayInputs(job, records, period))
      : undefined,
  };
}

/** Returns the period of the next paycheck to arrive, or the current one when that is empty. */
export function getDefaultPeriod(job: Job, records: PayRecords, today: CalendarDate): DateRange {
  const period = getNextPaidPeriod(job, today);
  return getPaycheck(job, records, period).isEmpty ? getPayPeriod(job, today) : period;
}

/** Returns the paycheck on which the Pay tab opens. */
export function getNextPaycheck(job: Job, records: StubRecords, today: CalendarDate): NextPaycheck {
  const paycheck = getPaycheck(job, records, getDefaultPeriod(job, records, today));
  const stub = findPeriodStub(records.stubs, job.id, paycheck.period);
  return {
    ...paycheck,
    takeHomeCents: getTakeHome(job, records, paycheck)?.amountCents,
    stubOutcome: stub && getStubComparison(job, records, stub).outcome,
  };
}
