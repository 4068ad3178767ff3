import { saveJobAnswer } from '@/features/pay/application/questionActions';
import type { Services } from '@/services/services.types';
import type { DateRange } from '@/utils/calendarDate';

import { listJobStubs } from '../domain/stubPeriods';
import { addTermChange, applyTipTermAnswer, type TipTermAnswer } from '../domain/tipTermAnswers';

export function saveTipTerm(
  services: Services,
  jobId: string,
  answer: TipTermAnswer,
): Promise<void> {
  const hasEarlierStub = listJobStubs(services.database.store.getState().stubs, jobId).some(
    (stub) => stub.periodStart < answer.period.start,
  );
  return saveJobAnswer(services, jobId, (job) => applyTipTermAnswer(job, answer, hasEarlierStub));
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
