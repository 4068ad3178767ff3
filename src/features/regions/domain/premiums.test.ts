import { buildRegionJob } from '@test/builders/jobs';
import { buildTimedShift } from '@test/builders/shifts';
import {
  calculateAllPay,
  getHoursByMultiplier,
  listAmounts,
} from '@test/operations/payCalculation';

import { getOvertimeMultiplier } from './premiums';
import { getRuleSet } from './ruleSets';

const DATES = { Monday: '2027-01-11', Saturday: '2027-01-16', Sunday: '2027-01-17' };
const DAY_FLAGS = ['holiday', 'specialHoliday', 'restDay'];

/** `flags` holds job options and any of `DAY_FLAGS`. The rate is above every minimum. */
function calculateShiftPay(ruleSetId, day, times, flags) {
  const date = DATES[day] ?? day;
  const job = buildRegionJob(ruleSetId, {
    rateCents: 1_000_000,
    options: flags.filter((flag) => !DAY_FLAGS.includes(flag)),
    holidays: flags.includes('holiday') ? [date] : [],
    specialHolidays: flags.includes('specialHoliday') ? [date] : [],
    removedHolidays: [date],
  });
  return calculateAllPay(job, [
    buildTimedShift(date, times, { isRestDay: flags.includes('restDay') }),
  ]);
}

it.each([
  ['ca-ab', 'Monday', '08:00-18:00', [], { 1: 8, 1.5: 2 }],
  ['ca-ab', 'Monday', '16:00-04:00', ['holiday'], { 1.5: 8, 1: 4 }],
  ['ca-bc', 'Monday', '08:00-21:00', ['holiday'], { 1.5: 12, 2: 1 }],
  ['ca-qc', 'Monday', '08:00-21:00', ['holiday'], { 1: 13 }],
  ['au-hospitality', 'Monday', '07:00-21:00', [], { 1: 11.5, 1.5: 2, 2: 0.5 }],
  ['au-hospitality', 'Monday', '07:00-21:00', ['casual'], { 1.25: 12, 1.5: 2 }],
  ['au-hospitality', 'Sunday', '07:00-20:00', [], { 1.5: 11.5, 2: 1.5 }],
  ['au-hospitality', 'Saturday', '20:00-02:00', ['casual'], { 1.5: 4, 1.75: 2 }],
  ['au-hospitality', 'Monday', '07:00-21:00', ['holiday'], { 2.25: 14 }],
  ['au-hospitality', 'Monday', '08:00-12:00', ['holiday', 'casual'], { 2.5: 4 }],
  ['au-restaurant', 'Saturday', '07:00-21:00', [], { 1.25: 11.5, 1.75: 2, 2: 0.5 }],
  ['au-restaurant', 'Sunday', '07:00-20:00', ['casual'], { 1.5: 12, 2: 1 }],
  ['au-restaurant', 'Sunday', '08:00-12:00', ['awardLevel3OrHigher'], { 1.5: 4 }],
  ['au-restaurant', 'Sunday', '08:00-12:00', ['casual', 'awardLevel3OrHigher'], { 1.75: 4 }],
  ['mx', 'Monday', '12:00-20:00', [], { 1: 8 }],
  ['mx', 'Monday', '12:01-20:01', [], { 1: 7.5, 2: 0.5 }],
  ['mx', 'Monday', '15:29-23:29', [], { 1: 7.5, 2: 0.5 }],
  ['mx', 'Monday', '15:30-23:30', [], { 1: 7, 2: 1 }],
  ['mx', 'Monday', '12:00-23:30', ['compressedSchedule'], { 1: 11.5 }],
  ['mx', 'Sunday', '08:00-17:00', ['restDay'], { 2.25: 8, 2: 1 }],
  ['mx', 'Monday', '08:00-17:00', ['holiday'], { 3: 9 }],
  ['br', 'Monday', '13:00-23:00', [], { 1: 8, 1.5: 1, 2.0571: 1 }],
  ['br', 'Monday', '08:00-19:00', ['compressedSchedule'], { 1: 10, 1.5: 1 }],
  ['br', 'Monday', '08:00-17:00', ['restDay'], { 2: 9 }],
  ['br', 'Monday', '08:00-17:00', ['holiday'], { 2: 9 }],
  ['ar', 'Saturday', '04:00-14:00', [], { 1: 8, 1.5: 1, 2: 1 }],
  ['ar', 'Sunday', '14:00-01:00', ['compressedSchedule'], { 1: 9, 2: 1, 1.5: 1 }],
  ['ar', 'Monday', '08:00-12:00', ['restDay'], { 2: 4 }],
  ['ar', 'Monday', '08:00-12:00', ['holiday'], { 2: 4 }],
  ['cl', 'Sunday', '08:00-20:00', [], { 1: 12 }],
  ['cl', 'Sunday', '08:00-20:00', ['commerceOrServices'], { 1.3: 12 }],
  ['co', '2025-12-24', '18:00-22:00', [], { 1: 3, 1.35: 1 }],
  ['co', '2025-12-25', '18:00-22:00', [], { 1: 1, 1.35: 3 }],
  ['co', 'Monday', '09:00-20:00', ['compressedSchedule'], { 1: 9, 1.25: 1, 1.75: 1 }],
  ['co', '2025-06-30', '08:00-12:00', ['holiday'], { 1.75: 4 }],
  ['co', '2025-07-01', '08:00-12:00', ['restDay'], { 1.8: 4 }],
  ['co', '2027-07-01', '08:00-12:00', ['holiday'], { 2: 4 }],
  ['co', 'Sunday', '08:00-12:00', ['nonSundayRestDay'], { 1: 4 }],
  ['pe', 'Monday', '08:00-20:00', ['compressedSchedule'], { 1: 12 }],
  ['pe', 'Monday', '08:00-20:00', ['restDay'], { 2: 12 }],
  ['pe', 'Monday', '08:00-20:00', ['holiday'], { 3: 12 }],
  ['do', 'Monday', '08:00-20:00', ['compressedSchedule'], { 1: 12 }],
  ['do', 'Monday', '06:00-10:00', ['restDay'], { 2.15: 1, 2: 3 }],
  ['do', 'Monday', '08:00-12:00', ['holiday'], { 2: 4 }],
  ['ph', 'Monday', '08:00-17:00', [], { 1: 8, 1.25: 1 }],
  ['ph', 'Monday', '08:00-17:00', ['specialHoliday'], { 1.3: 8, 1.69: 1 }],
  ['ph', 'Monday', '08:00-17:00', ['specialHoliday', 'restDay'], { 1.5: 8, 1.95: 1 }],
  ['ph', 'Monday', '08:00-17:00', ['holiday'], { 2: 8, 2.6: 1 }],
  ['ph', 'Monday', '08:00-17:00', ['holiday', 'restDay'], { 2.6: 8, 3.38: 1 }],
  ['za', 'Monday', '08:00-18:00', [], { 1: 9, 1.5: 1 }],
  ['za', 'Monday', '08:00-18:00', ['sixDayWeek'], { 1: 8, 1.5: 2 }],
  ['za', 'Sunday', '08:00-12:00', ['ordinarilyWorksSundays'], { 1.5: 4 }],
  ['za', 'Saturday', '20:00-04:00', [], { 1: 8 }],
  ['za', 'Saturday', '21:00-05:00', [], { 2: 8 }],
  ['za', 'Monday', '20:00-04:00', ['holiday'], { 2: 8 }],
  ['ae', 'Monday', '13:00-23:00', ['shiftWorker'], { 1: 8, 1.25: 2 }],
  ['ae', 'Monday', '19:00-05:00', [], { 1: 8, 1.5: 1, 1.25: 1 }],
  ['ae', 'Monday', '08:00-18:00', ['restDay'], { 1.5: 10 }],
  ['ae', 'Monday', '08:00-18:00', ['holiday'], { 1.5: 10 }],
])('%s on %s %s with %j pays hours at %j', (ruleSetId, day, times, flags, expected) => {
  expect(getHoursByMultiplier(calculateShiftPay(ruleSetId, day, times, flags))).toEqual(expected);
});

it.each([
  ['Monday', '18:30-00:10', [], { eveningAllowance: 5 * 295, nightAllowance: 442 }],
  ['Monday', '05:30-12:00', [], { nightAllowance: 2 * 442 }],
  ['Monday', '08:00-23:00', [], { eveningAllowance: 295 }],
  ['Monday', '19:00-23:00', ['holiday'], {}],
  ['Saturday', '19:00-23:00', [], {}],
  ['2026-06-30', '22:00-01:00', [], { nightAllowance: 442 }],
])('au-hospitality on %s %s with %j pays the allowances %j', (day, times, flags, expected) => {
  const amounts = listAmounts(calculateShiftPay('au-hospitality', day, times, flags));

  expect(Object.fromEntries(amounts.filter(([kind]) => kind.endsWith('Allowance')))).toEqual(
    expected,
  );
});

it('dates an allowance on the first workday of a shift that runs into the next workweek', () => {
  const job = buildRegionJob('au-restaurant', { rateCents: 3000, workdayStartMinute: 0 });
  const { weeks } = calculateAllPay(job, [buildTimedShift(DATES.Sunday, '23:00-01:00')]);

  expect(weeks.map((week) => week.grossCents)).toEqual([4500 + 442, 3000]);
});

it.each([
  ['us', 1, 1.5],
  ['mx', 2, 3],
  ['co', 1, 1.25],
  ['ph', 1, 1.25],
  ['gb', 1, 1],
])('returns the plain overtime multiplier of %s in tier %i', (ruleSetId, tier, multiplier) => {
  expect(getOvertimeMultiplier(getRuleSet(ruleSetId), { options: [] }, tier, '2027-01-11')).toBe(
    multiplier,
  );
});
