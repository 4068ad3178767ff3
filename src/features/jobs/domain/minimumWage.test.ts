import { buildJob } from '@test/builders/jobs';

import { getMinimum, listMinimumDates, overrideMinimum } from './minimumWage';

const DATE = '2027-01-11';

function getAmounts(job, date = DATE) {
  const { minWageCents, minPaidRateCents } = getMinimum(job, date);
  return [minWageCents, minPaidRateCents];
}

it.each([
  [{ ruleSetId: 'us-tx' }, [725, 213]],
  [{ ruleSetId: 'us-tx', tipped: false }, [725, 725]],
  [{ ruleSetId: 'us-il', variantId: 'chicago' }, [1705, 1296]],
  [{ ruleSetId: 'ae' }, [0, 0]],
])('returns for %j the minimum and lowest paid rate %j', (terms, expected) => {
  expect(getAmounts(buildJob(terms))).toEqual(expected);
});

it.each([
  [
    'a reduced minimum replaces the table',
    'us-ca',
    { kind: 'reduced', minWageCents: 1440 },
    [1440, 1440],
  ],
  ['a local minimum applies while it is higher', 'us-ca', { minWageCents: 1900 }, [1900, 1900]],
  ['the table overtakes a local minimum', 'us-ca', { minWageCents: 1700 }, [1740, 1740]],
  ['a typed minimum fills a missing row', 'ph', { minWageCents: 8000 }, [8000, 8000]],
  ["a cash minimum replaces the table's", 'us-il', { minCashWageCents: 800 }, [1500, 800]],
  ['a cash minimum creates no tip credit', 'us-ca', { minCashWageCents: 300 }, [1740, 1740]],
])('%s', (_description, ruleSetId, minimum, expected) => {
  expect(getAmounts(buildJob({ ruleSetId, minimums: [minimum] }))).toEqual(expected);
});

it('uses the variant in force on the date', () => {
  const job = buildJob({
    ruleSetId: 'us-il',
    termChanges: [{ effectiveFrom: '2027-01-10', variantId: 'chicago' }],
  });

  expect([getAmounts(job, '2027-01-09'), getAmounts(job, '2027-01-10')]).toEqual([
    [1500, 900],
    [1705, 1296],
  ]);
});

it.each([
  ['a current row', { ruleSetId: 'us-vt' }, '2026-12-31', true],
  ['an outdated row', { ruleSetId: 'us-vt' }, '2027-01-01', false],
  ['the federal fallback', { ruleSetId: 'us-vt' }, '2022-12-31', false],
  ['no row', { ruleSetId: 'ae' }, DATE, false],
  [
    "a date before the city's first row",
    { ruleSetId: 'us-co', variantId: 'boulder' },
    '2024-12-31',
    false,
  ],
  ['a variant with no minimum of its own', { ruleSetId: 'nz', variantId: 'auk' }, DATE, true],
])('for %s (%j on %s), isConfirmed is %s', (_description, terms, date, expected) => {
  expect(getMinimum(buildJob(terms), date).isConfirmed).toBe(expected);
});

it.each([
  ['2026-06-01', false],
  ['2027-01-01', true],
])(
  'with a table outdated from 2027 and a minimum typed from %s, isConfirmed is %s',
  (effectiveFrom, expected) => {
    const job = buildJob({ ruleSetId: 'us-vt', minimums: [{ effectiveFrom, minWageCents: 1480 }] });

    expect(getMinimum(job, DATE).isConfirmed).toBe(expected);
  },
);

it('lists the federal, state and typed dates, oldest first', () => {
  const job = buildJob({
    ruleSetId: 'us-md',
    minimums: [{ effectiveFrom: '2023-06-01', minWageCents: 1600 }],
  });

  expect(listMinimumDates(job)).toEqual(['2009-07-24', '2023-01-01', '2023-06-01', '2024-01-01']);
});

it('overrides a higher bundled minimum', () => {
  const job = overrideMinimum(buildJob({ ruleSetId: 'us-il' }), {
    minWageCents: 1400,
    minPaidRateCents: 840,
  });

  expect(getAmounts(job)).toEqual([1400, 840]);
});
