import { getRuleSet } from '@/features/regions/domain/ruleSets';

import { getMinimum } from './minimumWage';

function getFigures(ruleSetId, tipped, date, override) {
  const minimum = getMinimum(getRuleSet(ruleSetId), { tipped }, date, override);
  return minimum && [minimum.minWageCents, minimum.minPaidRateCents];
}

it.each([
  ['us-tx', true, '2027-01-01', [725, 213]],
  ['us-tx', false, '2027-01-01', [725, 725]],
  ['us-ca', true, '2026-12-31', [1690, 1690]],
  ['us-ca', true, '2027-01-01', [1740, 1740]],
  ['us-fl', true, '2026-10-29', [725, 213]],
  ['us-or-manufacturing', false, '2027-01-01', [1555, 1555]],
  ['ca-qc', true, '2027-01-01', [1330, 1330]],
  ['ca-qc', false, '2027-01-01', [1660, 1660]],
  ['ae', false, '2027-01-01', undefined],
])(
  '%s with tipped %s on %s has the minimum and lowest paid rate %j',
  (ruleSetId, tipped, date, expected) => {
    expect(getFigures(ruleSetId, tipped, date)).toEqual(expected);
  },
);

it.each([
  ['a youth rate replaces the figure', 'us-ca', { minWageCents: 1440 }, [1440, 1440]],
  ['a city rate applies while it is higher', 'us-ca', { minWageCents: 1900 }, [1900, 1900]],
  ['a later figure overtakes a city rate', 'us-ca', { minWageCents: 1700 }, [1740, 1740]],
  ['an override fills a missing figure', 'ph', { minWageCents: 8000 }, [8000, 8000]],
  ['a cash minimum replaces the cash figure', 'us-tx', { minCashWageCents: 300 }, [725, 300]],
  ['a cash minimum creates no tip credit', 'us-ca', { minCashWageCents: 300 }, [1740, 1740]],
])('%s', (_description, ruleSetId, override, expected) => {
  expect(
    getFigures(ruleSetId, true, '2027-01-11', { effectiveFrom: '2026-06-01', ...override }),
  ).toEqual(expected);
});
