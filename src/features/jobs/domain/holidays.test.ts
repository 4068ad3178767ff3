import { buildJob } from '@test/builders/jobs';

import { areHolidaysConfirmed, findHoliday } from './holidays';

const HOLIDAY_DIFFERENTIAL = { kind: 'flat', amountCents: 200, startMinute: 0, endMinute: 0 };

it.each([
  ['a bundled date', { ruleSetId: 'ca-on' }, '2026-12-25', 'regular'],
  [
    'a removed date',
    { ruleSetId: 'ca-on', removedHolidays: ['2026-12-25'] },
    '2026-12-25',
    undefined,
  ],
  ['an added date', { holidays: ['2026-07-04'] }, '2026-07-04', 'regular'],
  ["the variant's date", { ruleSetId: 'nz', variantId: 'auk' }, '2027-02-01', 'regular'],
  ["another variant's date", { ruleSetId: 'nz', variantId: 'wgn' }, '2027-02-01', undefined],
  ['a substitute day', { ruleSetId: 'nz' }, '2026-12-28', undefined],
  [
    'an added substitute day',
    { ruleSetId: 'nz', holidays: ['2026-12-28'] },
    '2026-12-28',
    'regular',
  ],
  ['a special day', { ruleSetId: 'ph', variantId: 'metro-manila' }, '2026-11-16', 'special'],
  [
    'a regular date added as special',
    { ruleSetId: 'ph', specialHolidays: ['2026-12-25'] },
    '2026-12-25',
    'regular',
  ],
])('for %s (%j on %s), the kind is %s', (_description, overrides, date, expected) => {
  expect(findHoliday(buildJob(overrides), date)?.kind).toBe(expected);
});

it.each([
  [[], 1140],
  [['2026-12-31'], 0],
])(
  "with the added dates %j, South Australia's New Year's Eve starts at minute %i",
  (holidays, expected) => {
    const job = buildJob({ ruleSetId: 'au-restaurant', variantId: 'sa', holidays });

    expect(findHoliday(job, '2026-12-31').startMinute).toBe(expected);
  },
);

it("drops a region's holidays from the date on which the job leaves it", () => {
  const job = buildJob({
    ruleSetId: 'ca-on',
    termChanges: [{ effectiveFrom: '2026-06-07', ruleSetId: 'ca-bc' }],
  });

  expect(['2025-12-26', '2026-12-26'].filter((date) => findHoliday(job, date))).toEqual([
    '2025-12-26',
  ]);
});

it.each([
  ['a bundled year', { ruleSetId: 'br' }, '2029-12-31', true],
  ['a later year', { ruleSetId: 'br' }, '2030-01-01', false],
  [
    'a year that the user confirmed',
    { ruleSetId: 'br', confirmedHolidayYears: [2030] },
    '2030-01-01',
    true,
  ],
  ['Australia with no state', { ruleSetId: 'au-hospitality' }, '2027-01-11', false],
  ['a job that holidays do not affect', { ruleSetId: 'us' }, '2030-01-01', true],
])('for %s (%j on %s), holidays are confirmed: %s', (_description, overrides, date, expected) => {
  expect(areHolidaysConfirmed(buildJob(overrides), date)).toBe(expected);
});

it.each([
  ['2026-03-01', true],
  ['2027-03-01', false],
])(
  'with a holiday differential and a date only in 2026, holidays on %s are confirmed: %s',
  (date, expected) => {
    const job = buildJob({ holidayDifferential: HOLIDAY_DIFFERENTIAL, holidays: ['2026-12-25'] });

    expect(areHolidaysConfirmed(job, date)).toBe(expected);
  },
);
