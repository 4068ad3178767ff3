import type { Services } from '@/services/services.types';
import type { DateRange } from '@/utils/calendarDate';

import type { Stub, StubAmounts } from '../domain/stub.types';
import { isStubForPeriod } from '../domain/stubPeriods';

/** Stores the stub of one pay period, replacing the amounts of an earlier one. */
export function saveStub(
  { database, clock, createId }: Pick<Services, 'database' | 'clock' | 'createId'>,
  jobId: string,
  period: DateRange,
  amounts: StubAmounts,
): Promise<void> {
  return database.commit(({ stubs }) => {
    const previousStub = stubs.find((stub) => isStubForPeriod(stub, jobId, period));
    const savedStub: Stub = {
      id: previousStub?.id ?? createId(),
      jobId,
      periodStart: period.start,
      periodEnd: period.end,
      createdAtMs: previousStub?.createdAtMs ?? clock.getNowMs(),
      ...amounts,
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
