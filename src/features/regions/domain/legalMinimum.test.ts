import { findLegalMinimum, findMinimumCoverage } from './legalMinimum';

function buildTerms(regionId, overrides) {
  const [ruleSetId, variantId] = regionId.split('/');
  return { ruleSetId, variantId, tipped: true, options: [], ...overrides };
}

function getAmounts(terms, date) {
  const minimum = findLegalMinimum(terms, date);
  return minimum && [minimum.minWageCents, minimum.minCashWageCents];
}

it.each([
  ['the row in force', 'us-fl', '2026-10-29', [1500, 1198]],
  ['the previous row on the day before a rise', 'us-fl', '2026-09-29', [1400, 1098]],
  ["the federal row before a state's first", 'us-fl', '2021-06-01', [725, 213]],
  ['no federal tip credit in a state that allows none', 'us-wa', '2021-06-01', [725, undefined]],
  ['the series of another rule set', 'us-or-manufacturing', '2027-01-01', [1555, undefined]],
  ["a city's higher figures", 'us-il/chicago', '2027-01-11', [1705, 1296]],
  ["a state's figure above the city's", 'us-ca/oakland', '2027-01-11', [1740, undefined]],
  ['no tip credit in a city that allows none', 'us-az/flagstaff', '2027-01-11', [1895, undefined]],
  ["the state's row before a city's first", 'us-co/boulder', '2024-06-01', [1442, 1140]],
  ['a reduced figure', 'gb/age-18-to-20', '2027-01-11', [1085, undefined]],
  ['a local figure with no standard one', 'ph/metro-manila', '2027-01-11', [9438, undefined]],
  ['the tipped series', 'ca-qc', '2027-01-11', [1330, undefined]],
  ["nothing before a country's first row", 'mx', '2023-06-01', undefined],
  ['nothing without a series', 'ae', '2027-01-11', undefined],
])('returns %s: %s on %s', (_description, regionId, date, expected) => {
  expect(getAmounts(buildTerms(regionId), date)).toEqual(expected);
});

it.each([
  ['us-tx', { tipped: false }, [725, undefined]],
  ['ca-qc', { tipped: false }, [1660, undefined]],
  ['us-ny/new-york-city', { options: ['outsideHospitality'] }, [1700, undefined]],
  ['us-tx', { options: ['outsideHospitality'] }, [725, 213]],
])('returns for %s with %j the amounts %j', (regionId, overrides, expected) => {
  expect(getAmounts(buildTerms(regionId, overrides), '2027-01-11')).toEqual(expected);
});

it.each([
  ['us-tx', '2009-07-24', undefined],
  ['us-vt', '2023-01-01', '2027-01-01'],
  ['us-ca/oakland', '2023-01-01', '2027-01-01'],
  ['us-co/boulder', '2025-01-01', '2028-01-01'],
  ['us-me/portland', '2024-01-01', '2028-01-01'],
  ['au-hospitality/nsw', '2023-07-01', '2027-07-01'],
])('covers %s from %s until %s', (regionId, effectiveFrom, outdatedFrom) => {
  expect(findMinimumCoverage(buildTerms(regionId))).toEqual({ effectiveFrom, outdatedFrom });
});
