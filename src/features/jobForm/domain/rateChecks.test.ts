import { buildJob } from '@test/builders/jobs';

import { getMinimum } from '@/features/jobs/domain/minimumWage';

import { applyLowerMinimum, listLowRates } from './rateChecks';

const TODAY = '2027-03-19';

it.each([
  [0, 213, 'us', true],
  [1, 212, 'us', true],
  [1, 213, 'us', false],
  [1, 1500, 'us-ca', true],
  [0, 100, 'custom', true],
])(
  'finds %i low rates for %i cents under %s, tipped %s',
  (expected, rateCents, ruleSetId, tipped) => {
    expect(listLowRates(buildJob({ rateCents, ruleSetId, tipped }), TODAY)).toHaveLength(expected);
  },
);

it('leaves out a low rate that is already saved', () => {
  const job = buildJob({ rateCents: 200 });
  expect(listLowRates({ ...job, name: 'Renamed' }, TODAY, job)).toEqual([]);
});

it('finds a saved rate that a new region makes low', () => {
  const job = buildJob({ rateCents: 213, ruleSetId: 'us-ca' });
  expect(listLowRates(job, TODAY, buildJob({ rateCents: 213 }))).toHaveLength(1);
});

describe('a lower minimum of 12.00 for a rate from when the bundled one was 11.44', () => {
  const savedJob = buildJob({ ruleSetId: 'gb', rateCents: 1150 });
  const job = applyLowerMinimum(savedJob, listLowRates(savedJob, TODAY), { minWageCents: 1200 });

  it.each([
    [1200, TODAY],
    [1144, '2024-07-01'],
  ])('gives a minimum of %i cents on %s', (expected, date) => {
    expect(getMinimum(job, date).minWageCents).toBe(expected);
  });
});
