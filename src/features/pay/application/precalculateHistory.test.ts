import { buildJob } from '@test/builders/jobs';
import { buildDatedShift } from '@test/builders/shifts';
import { createOpenServices } from '@test/testServices';

import { precalculateHistory } from './precalculateHistory';

async function listCalculatedStarts({ abortAfterCount = Infinity } = {}) {
  const shifts = ['2026-11-10', '2027-01-12'].map((date) => buildDatedShift(date));
  const { database } = await createOpenServices({ jobs: [buildJob()], shifts });
  const controller = new AbortController();
  const starts = [];
  const recordStart = (_job, _records, { start }) => {
    if (starts.push(start) === abortAfterCount) controller.abort();
  };
  await precalculateHistory(database, recordStart, controller.signal);
  return starts;
}

it('calculates every month of the history, newest first', async () => {
  expect(await listCalculatedStarts()).toEqual(['2027-01-01', '2026-12-01', '2026-11-01']);
});

it('stops once the signal is aborted', async () => {
  expect(await listCalculatedStarts({ abortAfterCount: 1 })).toEqual(['2027-01-01']);
});
