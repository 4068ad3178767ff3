import { getPayBreakdown } from '@/features/pay/application/payQueries';
import type { PayBreakdown, WeekSubtotal } from '@/features/pay/domain/pay.types';
import { getWorkweekRange } from '@/features/pay/domain/workweekRange';
import { analyzeStub } from '@/features/stubs/application/stubCauses';
import type { ComparedPeriod } from '@/features/stubs/application/stubQueries';
import type { PayrollError } from '@/features/stubs/domain/payrollError.types';
import { completeStep } from '@/utils/batches';
import { type DateRange, toEpochDay } from '@/utils/calendarDate';

import { listClaimPeriods } from '../../domain/claimPeriods';
import type { ReportContext } from '../report.types';
import type { Claim } from './claimQueries';

const PERIODS_PER_STEP = 26;

export interface PeriodPay {
  range: DateRange;
  pay: PayBreakdown;
  /** Undefined when the period has no stub. */
  compared: ComparedPeriod | undefined;
  /** Empty unless the stub is short. */
  likelyCauses: PayrollError[];
}

/** Calculates each pay period of `claim` that has pay or a stub, oldest first. */
export async function listPeriodPay(context: ReportContext, claim: Claim): Promise<PeriodPay[]> {
  const { records } = context;
  const { job, comparedPeriods } = claim;
  const stubRanges = comparedPeriods.map((period) => period.range);
  const ranges = listClaimPeriods(job, stubRanges, claim.range);
  const periods: PeriodPay[] = [];
  for (const [index, range] of ranges.entries()) {
    const pay = getPayBreakdown(job, records, range);
    const compared = comparedPeriods.find((period) => period.range.start === range.start);
    const isShort = compared?.comparison.outcome === 'short';
    const likelyCauses = isShort
      ? Object.values(analyzeStub(job, records, compared.stub).causes)
      : [];
    if (compared || pay.weeks.length > 0) periods.push({ range, pay, compared, likelyCauses });
    // Finding a cause recalculates the period many times, so a short period is a step by itself.
    if (isShort || index % PERIODS_PER_STEP === 0)
      await completeStep(context, index / ranges.length);
  }
  return periods;
}

function mergeWeekParts(first: WeekSubtotal, second: WeekSubtotal): WeekSubtotal {
  return {
    ...first,
    range: { start: first.range.start, end: second.range.end },
    workedMinutes: first.workedMinutes + second.workedMinutes,
    overtimeMinutes: first.overtimeMinutes + second.overtimeMinutes,
    shortfallCents: first.shortfallCents + second.shortfallCents,
    grossCents: first.grossCents + second.grossCents,
  };
}

/** Lists workweeks whose wages add up to those of `periods`, also where a period ends mid-week. */
export function listWeekPay({ job }: Claim, periods: readonly PeriodPay[]): WeekSubtotal[] {
  const weeksByStartDay = new Map<number, WeekSubtotal>();
  for (const part of periods.flatMap((period) => period.pay.weeks)) {
    const startDay = toEpochDay(getWorkweekRange(job, part.range.start).start);
    const earlierPart = weeksByStartDay.get(startDay);
    weeksByStartDay.set(startDay, earlierPart ? mergeWeekParts(earlierPart, part) : part);
  }
  return [...weeksByStartDay.values()];
}
