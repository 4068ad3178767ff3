import { buildJob, buildRegionJob } from '@test/builders/jobs';
import { buildDailyShifts, buildPayRecords, buildTimedShift } from '@test/builders/shifts';

import { addDays, getYearRange } from '@/utils/calendarDate';

import { calculatePay } from '../domain/calculatePay';
import {
  getEarnings,
  getPayBreakdown,
  getPeriodPay,
  getQualifiedOvertime,
  getShiftEarnings,
  listRequiredShifts,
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
  const records = buildPayRecords(shifts);
  const ranges = [
    { start: '2026-01-01', end: '2027-12-31' },
    { start: '2027-01-01', end: '2027-01-31' },
    { start: '2027-01-29', end: '2027-02-04' },
    { start: '2027-03-01', end: '2027-03-01' },
  ];

  it('getPayBreakdown equals the uncached calculation', () => {
    for (const range of ranges) {
      expect(getPayBreakdown(job, records, range)).toEqual(calculatePay(job, shifts, range));
    }
  });

  it('getEarnings has the gross and the minutes of the breakdown', () => {
    for (const range of ranges) {
      const { grossCents, workedMinutes } = calculatePay(job, shifts, range);

      expect(getEarnings([job], records, range)).toMatchObject({
        wagesCents: grossCents,
        workedMinutes,
      });
    }
  });

  it('listRequiredShifts lists enough shifts for the same result', () => {
    for (const range of ranges) {
      expect(calculatePay(job, listRequiredShifts(job, records, range), range)).toEqual(
        calculatePay(job, shifts, range),
      );
    }
  });
});

describe('getEarnings', () => {
  const april = { start: '2027-04-01', end: '2027-04-30' };

  it('recalculates a month when the month before it loads', () => {
    const job = buildJob();
    const records = buildPayRecords(buildDailyShifts('2027-03-28', [10, 10, 10, 10, 10]));
    getEarnings(
      [job],
      { ...records, shiftsByMonth: { '2027-04': records.shiftsByMonth['2027-04'] } },
      april,
    );

    expect(getEarnings([job], records, april).wagesCents).toBe(30000);
  });

  it('reads no month that is far from the range', () => {
    const readDistantMonth = jest.fn();
    const shiftsByMonth = Object.defineProperty({}, '2026-12', {
      get: readDistantMonth,
      enumerable: true,
    });

    getEarnings([buildJob()], { shiftsByMonth, payItems: [] }, april);

    expect(readDistantMonth).not.toHaveBeenCalled();
  });

  it('adds up only the given jobs', () => {
    const jobs = [buildJob(), buildJob({ id: 'job-2', rateCents: 1000 })];
    const shifts = ['job-1', 'job-2', 'job-3'].flatMap((jobId) =>
      buildDailyShifts('2027-04-05', [5], { jobId, cardTipsCents: 5000, tipOutCents: 500 }),
    );

    expect(getEarnings(jobs, buildPayRecords(shifts), april)).toEqual({
      shiftCount: 2,
      workedMinutes: 600,
      wagesCents: 15000,
      netTipsCents: 9000,
    });
  });

  it('throws for jobs in different currencies', () => {
    expect(() => getEarnings([buildJob(), buildJob({ currency: 'CAD' })], {}, april)).toThrow(
      'jobs must share one currency, received USD, CAD',
    );
  });
});

describe('getShiftEarnings', () => {
  it('gives the overtime to the shift that worked it', () => {
    const shifts = buildDailyShifts('2027-01-11', [9, 9, 9, 9, 9]);
    const getWagesCents = (shift) =>
      getShiftEarnings(buildJob(), buildPayRecords(shifts), shift).wagesCents;

    expect(shifts.map(getWagesCents)).toEqual([18000, 18000, 18000, 18000, 23000]);
  });

  it('includes the minutes that a fixed workday puts in the next workweek and month', () => {
    const shift = buildTimedShift('2027-07-31', '20:00-02:00');

    expect(
      getShiftEarnings(buildJob({ workdayStartMinute: 0 }), buildPayRecords([shift]), shift)
        .wagesCents,
    ).toBe(12000);
  });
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

it('totals the card tips of the period and not of the rest of its workweek', () => {
  const shifts = ['2027-03-15', '2027-03-16'].map((date) =>
    buildTimedShift(date, '09:00-17:00', { cashTipsCents: 1000, cardTipsCents: 5000 }),
  );
  const period = { start: '2027-03-01', end: '2027-03-15' };

  expect(getPeriodPay(buildJob(), buildPayRecords(shifts), period).cardTipsCents).toBe(5000);
});
