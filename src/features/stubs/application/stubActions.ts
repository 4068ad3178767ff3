import { saveJobAnswer } from '@/features/pay/application/questionActions';
import type { Services } from '@/services/services.types';
import type { DateRange } from '@/utils/calendarDate';

import type { StubQuestion } from '../domain/comparison.types';
import type { Stub } from '../domain/stub.types';
import { findPeriodStub } from '../domain/stubPeriods';
import type { StubFormOutput } from './stubForm';

/** Stores the stub of one pay period. An earlier one keeps its id and answers. */
export function saveStub(
  { database, clock, createId }: Pick<Services, 'database' | 'clock' | 'createId'>,
  jobId: string,
  period: DateRange,
  values: StubFormOutput & Pick<Stub, 'photos'>,
): Promise<void> {
  return database.commit(({ stubs }) => {
    const previousStub = findPeriodStub(stubs, jobId, period);
    const savedStub: Stub = {
      id: createId(),
      jobId,
      periodStart: period.start,
      periodEnd: period.end,
      createdAtMs: clock.getNowMs(),
      ...previousStub,
      ...values,
    };
    return { stubs: [...stubs.filter((stub) => stub !== previousStub), savedStub] };
  });
}

export function deleteStub(
  { database }: Pick<Services, 'database'>,
  stubId: string,
): Promise<void> {
  return database.commit(({ stubs }) => ({ stubs: stubs.filter((stub) => stub.id !== stubId) }));
}

/** Stores `answer`. Undefined withdraws it, so that the question is asked again. */
export function answerStubQuestion(
  services: Services,
  { id, jobId }: Stub,
  kind: StubQuestion['kind'],
  answer: boolean | undefined,
): Promise<void> {
  if (kind === 'isMealDeductionListed') {
    return saveJobAnswer(services, jobId, (job) => ({ ...job, isMealDeductionListed: answer }));
  }
  return services.database.commit(({ stubs }) => ({
    stubs: stubs.map((stub) => (stub.id === id ? { ...stub, [kind]: answer } : stub)),
  }));
}
