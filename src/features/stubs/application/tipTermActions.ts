import type { Job } from '@/features/jobs/domain/job.types';
import type { TermChange, Terms } from '@/features/jobs/domain/terms.types';
import { saveJobAnswer } from '@/features/pay/application/questionActions';
import type { Services } from '@/services/services.types';
import type { DateRange } from '@/utils/calendarDate';

import type { TipTermName } from '../domain/periodTips';
import { listJobStubs } from '../domain/stubPeriods';

function addTermChange(job: Job, change: TermChange): Job {
  const [firstTerms, ...changes] = job.terms;
  const { effectiveFrom } = change;
  return {
    ...job,
    terms: [
      firstTerms,
      ...changes.filter((row) => row.effectiveFrom < effectiveFrom),
      { ...changes.find((row) => row.effectiveFrom === effectiveFrom), ...change },
      ...changes.filter((row) => row.effectiveFrom > effectiveFrom),
    ],
  };
}

/**
 * Stores the answer to a question about `period`. It applies since the job began, unless that
 * would change the verdict on an earlier stub: the first answer then applies from `period`.
 */
export function saveTipTerm<Name extends TipTermName>(
  services: Services,
  jobId: string,
  period: DateRange,
  name: Name,
  answer: Terms[Name],
): Promise<void> {
  const oldestStub = listJobStubs(services.database.store.getState().stubs, jobId).at(-1);
  const hasEarlierStub = oldestStub !== undefined && oldestStub.periodStart < period.start;
  return saveJobAnswer(services, jobId, (job) => {
    const [firstTerms, ...changes] = job.terms;
    const isFirstAnswer = changes.every((change) => change[name] === undefined);
    return firstTerms[name] || (isFirstAnswer && hasEarlierStub)
      ? addTermChange(job, { effectiveFrom: period.start, [name]: answer })
      : { ...job, terms: [{ ...firstTerms, [name]: answer }, ...changes] };
  });
}

export function saveCardFee(
  services: Services,
  jobId: string,
  period: DateRange,
  cardFeePercent: number,
): Promise<void> {
  return saveJobAnswer(services, jobId, (job) =>
    addTermChange(job, { effectiveFrom: period.start, cardFeePercent }),
  );
}
