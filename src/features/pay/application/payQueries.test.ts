import { buildRegionJob } from '@test/builders/jobs';
import { buildBonus, buildPaidLeave, buildTipPayout } from '@test/builders/payItems';
import { buildDailyShifts, buildPayRecords, buildTimedShift } from '@test/builders/shifts';

import { getPayPeriod } from '@/features/jobs/domain/payPeriod';
import { addDays, getYearRange, listDates } from '@/utils/calendarDate';

import { calculatePay } from '../domain/calculatePay';
import { sumEarnings } from '../domain/earnings';
import {
  getEarnings,
  getPayBreakdown,
  getPayInputs,
  getPayItemEarnings,
  getQualifiedOvertime,
  getShiftEarnings,
} from './payQueries';

describe.each([
  ['us', {}],
  ['us-ca', { workdayStartMinute: 0, mealDeductionCents: 325 }],
  ['us-nv', { workweekStartDay: 3 }],
  ['us-8-80', {}],
  ['au-hospitality', { wageSupplementPercent: 12.07 }],
])('under %s with %j', (ruleSetId, jobFields) => {
  const job = buildRegionJob(ruleSetId, { tipped: true, rateCents: 613, ...jobFields });
  const timeRanges = ['16:07-01:52', '09:13-17:41', '11:29-22:03'];
  const shifts = Array.from({ length: 100 }, (_, index) =>
    buildTimedShift(addDays('2026-12-01', index), timeRanges[index % 3], {
      cashTipsCents: index * 13,
    }),
  );
  const payItems = [
    buildBonus('2027-01-30', 5001),
    buildPaidLeave('2027-02-02', 9999),
    buildTipPayout({ start: '2026-12-20', end: '2027-02-10' }, 100003),
  ];
  const records = buildPayRecords(shifts, payItems);
  const ranges = [
    { start: '2026-01-01', end: '2027-12-31' },
    { start: '2027-01-01', end: '2027-01-31' },
    { start: '2027-01-29', end: '2027-02-04' },
    { start: '2027-03-01', end: '2027-03-01' },
  ];

  it('getPayBreakdown of a pay period equals the calculation from all records', () => {
    for (const { start } of ranges) {
      const range = getPayPeriod(job, start);

      expect(getPayBreakdown(job, records, range)).toEqual(
        calculatePay({ job, shifts, payItems, range }),
      );
    }
  });

  it('getEarnings has the gross of the breakdown', () => {
    for (const range of ranges) {
      expect(getEarnings([job], records, range).wagesCents).toBe(
        getPayBreakdown(job, records, range).grossCents,
      );
    }
  });

  it('the days of a range add up to its earnings', () => {
    const range = ranges[1];
    const days = listDates(range).map((date) =>
      getEarnings([job], records, { start: date, end: date }),
    );

    expect(sumEarnings(days)).toEqual(getEarnings([job], records, range));
  });

  it('the shifts and pay items add up to the earnings of a range that holds them all', () => {
    const rows = [
      ...shifts.map((shift) => getShiftEarnings(job, records, shift)),
      ...payItems.map((item) => getPayItemEarnings(job, records, item)),
    ];

    expect(sumEarnings(rows)).toEqual(getEarnings([job], records, ranges[0]));
  });

  it('getPayInputs selects enough records for the same result', () => {
    for (const range of ranges) {
      expect(calculatePay(getPayInputs(job, records, range))).toEqual(
        calculatePay({ job, shifts, payItems, range }),
      );
    }
  });
});

it('builds the Nevada windows from the start of the previous workweek', () => {
  const records = buildPayRecords([
    buildTimedShift('2027-01-13', '14:00-16:00'),
    buildTimedShift('2027-01-14', '12:00-16:00'),
    buildTimedShift('2027-01-15', '12:00-16:00'),
    buildTimedShift('2027-01-16', '12:00-22:00'),
    buildTimedShift('2027-01-17', '10:00-18:00'),
  ]);
  const job = buildRegionJob('us-nv', { rateCents: 1500 });

  expect(getPayBreakdown(job, records, getPayPeriod(job, '2027-01-17')).overtimeMinutes).toBe(240);
});

describe('getQualifiedOvertime', () => {
  it.each([
    ['counts the hours over 40', 'us-ca', '2027-01-10', [6, 10, 13, 8, 8, 9, 9], 23000],
    ['leaves out state daily overtime', 'us-ca', '2027-01-10', [13, 13], 0],
    ['counts all overtime under 8/80', 'us-8-80', '2027-01-10', [13, 13], 10000],
    ['counts only the workdays of the year', 'us', '2026-12-27', [10, 10, 10, 10, 10, 10], 10000],
    ['returns nothing outside US rules', 'ca-on', '2027-01-10', [12, 12, 12, 12], undefined],
  ])('%s', (_description, ruleSetId, firstDate, dailyHours, premiumCents) => {
    const records = buildPayRecords(buildDailyShifts(firstDate, dailyHours));

    expect(
      getQualifiedOvertime(buildRegionJob(ruleSetId), records, getYearRange(2027))?.premiumCents,
    ).toBe(premiumCents);
  });
});
