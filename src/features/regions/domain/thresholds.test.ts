import { buildRegionJob } from '@test/builders/jobs';
import { buildDailyShifts } from '@test/builders/shifts';
import { calculateAllPay, getHoursByMultiplier } from '@test/operations/payCalculation';

import { addDays } from '@/utils/calendarDate';

import { getRuleSet } from './ruleSets';
import { getThresholds } from './thresholds';

const MONDAY = '2027-01-11';

it.each([
  ['mx', 48, 46, '2027-01-01'],
  ['mx', 46, 44, '2028-01-01'],
  ['mx', 44, 42, '2029-01-01'],
  ['mx', 42, 40, '2030-01-01'],
  ['br', 44, 42, '2026-12-16'],
  ['br', 42, 40, '2027-12-16'],
  ['cl', 45, 44, '2024-04-26'],
  ['cl', 44, 42, '2026-04-26'],
  ['cl', 42, 40, '2028-04-26'],
  ['co', 47, 46, '2024-07-15'],
  ['co', 46, 44, '2025-07-15'],
  ['co', 44, 42, '2026-07-15'],
])('%s shortens the week from %i to %i hours on %s', (ruleSetId, oldHours, newHours, date) => {
  const getWeeklyHours = (startDate) =>
    getThresholds(getRuleSet(ruleSetId), { options: [] }, startDate).weeklyMinutes / 60;

  expect([addDays(date, -1), date].map(getWeeklyHours)).toEqual([oldHours, newHours]);
});

it.each([
  ['ar', 8],
  ['pe', 8],
  ['do', 12],
  ['ph', 0],
  ['za', 11],
  ['ae', 8],
])('%s has %i overtime hours in seven 8-hour days', (ruleSetId, overtimeHours) => {
  const shifts = buildDailyShifts(MONDAY, Array(7).fill(8));

  expect(calculateAllPay(buildRegionJob(ruleSetId), shifts).overtimeMinutes).toBe(
    overtimeHours * 60,
  );
});

it('chooses a dated threshold by the first day of the workweek', () => {
  expect(
    calculateAllPay(buildRegionJob('mx'), buildDailyShifts('2026-12-28', Array(6).fill(8)))
      .overtimeMinutes,
  ).toBe(0);
});

it.each([
  ['2028-01-10', 10],
  ['2029-01-08', 11],
  ['2030-01-07', 12],
])('mx in the week of %s has %i hours of tier 1', (date, tier1Hours) => {
  expect(
    calculateAllPay(buildRegionJob('mx'), buildDailyShifts(date, [13, 13, 13]))
      .tier1OvertimeMinutes,
  ).toBe(tier1Hours * 60);
});

it('do starts tier 2 after 68 worked hours', () => {
  expect(
    calculateAllPay(buildRegionJob('do'), buildDailyShifts(MONDAY, Array(6).fill(12))),
  ).toMatchObject({
    tier1OvertimeMinutes: 24 * 60,
    tier2OvertimeMinutes: 4 * 60,
  });
});

it('au-hospitality starts tier 2 after 2 hours of weekly overtime in one workday', () => {
  expect(
    calculateAllPay(buildRegionJob('au-hospitality'), buildDailyShifts(MONDAY, [10, 10, 10, 9, 5])),
  ).toMatchObject({
    tier1OvertimeMinutes: 180,
    tier2OvertimeMinutes: 180,
  });
});

it.each([
  ['custom', { 1: 7, 1.75: 3 }],
  ['us', { 1: 10 }],
])('%s with contract overtime after 7 hours pays a 10-hour day at %j', (ruleSetId, expected) => {
  const job = buildRegionJob(ruleSetId, {
    contractOvertime: { dailyMinutes: 420, multiplier: 1.75 },
  });

  expect(getHoursByMultiplier(calculateAllPay(job, buildDailyShifts(MONDAY, [10])))).toEqual(
    expected,
  );
});
