import { buildJob } from '@test/builders/jobs';
import { buildShift } from '@test/builders/shifts';

import { sumNetTipsByCurrency } from './netTips';

it('totals each currency separately', () => {
  const jobs = [buildJob(), buildJob({ id: 'job-2' }), buildJob({ id: 'job-3', currency: 'MXN' })];
  const shifts = jobs.map((job) => buildShift({ jobId: job.id, cashTipsCents: 5000 }));

  expect(sumNetTipsByCurrency(jobs, shifts)).toEqual([
    { currency: 'USD', cents: 10000 },
    { currency: 'MXN', cents: 5000 },
  ]);
});
