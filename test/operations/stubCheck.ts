import { buildPayRecords } from '@test/builders/shifts';

import { analyzeStub } from '@/features/stubs/application/stubCauses';

export function buildStubRecords(shifts, stubs, overrides = {}) {
  return {
    ...buildPayRecords(shifts),
    stubs,
    damagedMonths: [],
    damagedDocuments: [],
    ...overrides,
  };
}

/** Checks `stub` as the Pay tab does. Returns its comparison, with the `causes` by part. */
export function checkStub(job, shifts, stub, overrides = {}) {
  const { comparison, causes } = analyzeStub(
    job,
    buildStubRecords(shifts, [stub], overrides),
    stub,
  );
  return { ...comparison, causes };
}
