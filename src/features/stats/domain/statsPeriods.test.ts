import { buildJob } from '@test/builders/jobs';

import { getComparisonRanges, getFirstWeekday, getGoalMonth, getPeriodRange } from './statsPeriods';

it.each([
  ['week', '2027-03-19', '2027-03-08', '2027-03-12'],
  ['month', '2027-03-19', '2027-02-01', '2027-02-19'],
  ['month', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['month', '2027-01-01', '2026-12-01', '2026-12-01'],
  ['year', '2028-02-29', '2027-01-01', '2027-02-28'],
])('compares the %s in progress on %s with %s to %s', (kind, today, start, end) => {
  const range = getPeriodRange(kind, today, 1);

  expect(getComparisonRanges(kind, range, today).previous).toEqual({ start, end });
});

it('compares a completed February with all 31 days of January', () => {
  const february = { start: '2027-02-01', end: '2027-02-28' };

  expect(getComparisonRanges('month', february, '2027-03-19').previous).toEqual({
    start: '2027-01-01',
    end: '2027-01-31',
  });
});

it.each([
  [[3, 3], 3],
  [[3, 0], 1],
])('with workweek starts %j and a default of 1, starts the week on %i', (startDays, expected) => {
  const jobs = startDays.map((workweekStartDay) => buildJob({ workweekStartDay }));

  expect(getFirstWeekday(jobs, '2027-03-19', 1)).toBe(expected);
});

it.each([
  ['2027-02', 'month', '2027-02-01', '2027-02-28'],
  ['2027-03', 'year', '2027-01-01', '2027-12-31'],
  ['2027-03', 'all', '2026-03-01', '2027-02-10'],
  [undefined, 'year', '2026-01-01', '2026-12-31'],
])(
  'gives the goal month %s on 2027-03-19 for the %s period from %s to %s',
  (expectedMonth, kind, start, end) => {
    expect(getGoalMonth({ kind, range: { start, end } }, '2027-03-19')).toBe(expectedMonth);
  },
);
