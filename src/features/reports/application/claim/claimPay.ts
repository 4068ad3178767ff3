import { listOpenQuestions } from '@/features/pay/application/openQuestions';
import type { OpenQuestion } from '@/features/pay/domain/questions/question.types';
import { getPaycheck } from '@/features/stubs/application/getPaycheck';
import { analyzeStub, type StubAnalysis } from '@/features/stubs/application/stubCauses';
import type { ComparedPeriod } from '@/features/stubs/application/stubQueries';
import type { Paycheck } from '@/features/stubs/domain/paycheck.types';

import { listClaimPeriods } from '../../domain/claimPeriods';
import { mapInTasks } from '../mapInTasks';
import type { ReportContext } from '../report.types';
import type { Claim } from './claimQueries';

export interface PeriodPay {
  paycheck: Paycheck;
  /** Undefined when the period has no stub. */
  compared: ComparedPeriod | undefined;
  /** Empty unless the stub is short. */
  causes: StubAnalysis['causes'];
  /** Empty without a stub, because nothing is claimed for the period. */
  openQuestions: OpenQuestion[];
}

/** Calculates each pay period of `claim` that has pay or a stub, oldest first. */
export async function listPeriodPay(context: ReportContext, claim: Claim): Promise<PeriodPay[]> {
  const { records } = context;
  const { job, comparedPeriods } = claim;
  const stubRanges = comparedPeriods.map((period) => period.range);
  const ranges = listClaimPeriods(job, stubRanges, claim.range);
  const periods = await mapInTasks(context, ranges, (range): PeriodPay => {
    const compared = comparedPeriods.find((period) => period.range.start === range.start);
    const isShort = compared?.comparison.outcome === 'short';
    return {
      paycheck: getPaycheck(job, records, range),
      compared,
      causes: isShort ? analyzeStub(job, records, compared.stub).causes : {},
      openQuestions: compared ? listOpenQuestions(job, records, range) : [],
    };
  });
  return periods.filter(({ paycheck, compared }) => compared !== undefined || !paycheck.isEmpty);
}
