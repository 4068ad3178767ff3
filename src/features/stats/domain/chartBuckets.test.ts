import { getMonthRange, getYearRange } from '@/utils/calendarDate';

import { splitPeriod } from './chartBuckets';

it('clips the first and last week of a month to the month', () => {
  const period = { kind: 'month', range: getMonthRange('2027-03') };

  expect(splitPeriod(period, 0, '2027-03-19').ranges).toEqual([
    { start: '2027-03-01', end: '2027-03-06' },
    { start: '2027-03-07', end: '2027-03-13' },
    { start: '2027-03-14', end: '2027-03-20' },
    { start: '2027-03-21', end: '2027-03-27' },
    { start: '2027-03-28', end: '2027-03-31' },
  ]);
});

it.each([
  ['2027-01-05', 6],
  ['2027-09-05', 9],
  ['2028-01-05', 12],
])('with lastDate %s, splits 2027 into %i months', (lastDate, expected) => {
  const period = { kind: 'year', range: getYearRange(2027) };

  expect(splitPeriod(period, 0, lastDate).ranges).toHaveLength(expected);
});

it.each([
  ['2027-03-19', 6, 'month'],
  ['2025-10-31', 18, 'month'],
  ['2025-09-30', 3, 'year'],
  ['2017-03-20', 11, 'year'],
])('splits a history from %s to 2027-03-19 into %i buckets of a %s', (start, count, unit) => {
  const range = { start, end: '2027-03-19' };

  const buckets = splitPeriod({ kind: 'all', range }, 0, range.end);

  expect([buckets.ranges.length, buckets.unit]).toEqual([count, unit]);
});
