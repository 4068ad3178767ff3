import { buildJob } from '@test/builders/jobs';

import { getCurrencyKey, selectJobs } from './jobSelection';

const JOBS = [
  buildJob({ id: 'cad', currency: 'CAD', archived: true }),
  buildJob({ id: 'usd-1' }),
  buildJob({ id: 'usd-2', archived: true }),
  buildJob({ id: 'mxn', currency: 'MXN' }),
];

it.each([
  [undefined, undefined, ['usd-1', 'usd-2']],
  ['mxn', undefined, ['mxn']],
  ['mxn', getCurrencyKey('USD'), ['usd-1', 'usd-2']],
  ['mxn', 'usd-2', ['usd-2']],
  ['mxn', 'deleted-job', ['mxn']],
])('with activeJobId %s and key %s, selects %j', (activeJobId, key, expected) => {
  expect(selectJobs(JOBS, activeJobId, key).jobs.map((job) => job.id)).toEqual(expected);
});
