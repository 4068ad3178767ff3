import { buildJob } from '@test/builders/jobs';
import { buildBonus, buildPaidLeave, buildTipPayout } from '@test/builders/payItems';
import {
  buildDailyShifts,
  buildPayRecords,
  buildShift,
  buildTimedShift,
} from '@test/builders/shifts';

import { calculateRealHourlyCents, calculateTotalCents } from '../domain/earnings';
import { getEarnings, getPayBreakdown, getPayItemEarnings, getShiftEarnings } from './payQueries';

const MONDAY = '2027-01-11';
const WEEK = { start: '2027-01-10', end: '2027-01-16' };
const NEXT_WEEK = { start: '2027-01-17', end: '2027-01-23' };

function getWeekEarnings(shifts, payItems = [], job = buildJob()) {
  return getEarnings([job], buildPayRecords(shifts, payItems), WEEK);
}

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

    expect(getEarnings(jobs, buildPayRecords(shifts), april)).toMatchObject({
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

describe('6.5 hours at 17.25 in each of four weekly periods', () => {
  const job = buildJob({ rateCents: 1725 });
  const records = buildPayRecords(
    ['04', '11', '18', '25'].map((day) => buildTimedShift(`2027-01-${day}`, '09:00-15:30')),
  );
  const january = { start: '2027-01-01', end: '2027-01-31' };

  it('earn the sum of the four grosses', () => {
    expect(getEarnings([job], records, january).wagesCents).toBe(44852);
  });

  it('have a line for the rounding of the periods', () => {
    expect(getPayBreakdown(job, records, january).lines).toMatchObject([
      { kind: 'regular', amountCents: 44850 },
      { kind: 'periodRounding', amountCents: 2 },
    ]);
  });
});

describe('an overnight shift at the end of a week with a fixed workday', () => {
  const job = buildJob({ rateCents: 213, workdayStartMinute: 0 });
  const shift = buildTimedShift(WEEK.end, '18:00-02:00', { cardTipsCents: 24000 });
  const records = buildPayRecords([shift]);

  it('gives its week a real hourly rate of 32.13', () => {
    expect(calculateRealHourlyCents(getEarnings([job], records, WEEK))).toBe(3213);
  });

  it('leaves the top-up of the next week out of its own total', () => {
    expect(calculateTotalCents(getShiftEarnings(job, records, shift))).toBe(25704);
  });

  it.each([
    [WEEK, { shiftCount: 1, wagesCents: 1278, carriedWagesCents: -426 }],
    [NEXT_WEEK, { shiftCount: 0, wagesCents: 1450, carriedWagesCents: 1450 }],
  ])(
    'gives %j its gross, with the difference from its shifts as carried wages',
    (week, expected) => {
      expect(getEarnings([job], records, week)).toMatchObject(expected);
    },
  );
});

describe('pay items', () => {
  it('divides a tip payout by worked minutes, to the cent', () => {
    const shifts = buildDailyShifts(MONDAY, [4, 4, 4, 12]);
    const records = buildPayRecords(shifts, [buildTipPayout(WEEK, 10000)]);

    expect(
      shifts.map((shift) => getShiftEarnings(buildJob(), records, shift).netTipsCents),
    ).toEqual([1667, 1666, 1667, 5000]);
  });

  it('counts a later payout in the week of the shifts that earned it', () => {
    const shifts = [...buildDailyShifts(MONDAY, [6]), ...buildDailyShifts('2027-03-22', [2])];
    const payout = buildTipPayout({ start: '2027-01-01', end: '2027-03-31' }, 8000);

    expect(getWeekEarnings(shifts, [payout]).netTipsCents).toBe(6000);
  });

  it('counts a payout that covers no shift on its date', () => {
    const payout = buildTipPayout({ start: '2027-01-01', end: MONDAY }, 8000);

    expect(getWeekEarnings([], [payout])).toMatchObject({ payItemCount: 1, netTipsCents: 8000 });
  });

  it('includes the wage supplement in the earnings of paid leave', () => {
    const leave = buildPaidLeave(MONDAY, 10000);
    const job = buildJob({ wageSupplementPercent: 4 });

    expect(getPayItemEarnings(job, buildPayRecords([], [leave]), leave).wagesCents).toBe(10400);
  });

  it('includes a bonus in the real hourly rate, and no paid leave', () => {
    const payItems = [buildBonus(MONDAY, 1000), buildPaidLeave(WEEK.end, 16000)];

    expect(
      calculateRealHourlyCents(getWeekEarnings(buildDailyShifts(MONDAY, [10]), payItems)),
    ).toBe(2100);
  });

  it('ignores the pay items of another job', () => {
    expect(getWeekEarnings([], [buildBonus(MONDAY, 1000, { jobId: 'job-2' })]).wagesCents).toBe(0);
  });
});

it('counts the tips of a shift of unknown length in the total and not in the real hourly rate', () => {
  const earnings = getWeekEarnings([
    ...buildDailyShifts(MONDAY, [5], { cashTipsCents: 5000 }),
    buildShift({ date: WEEK.end, time: { kind: 'unknown' }, cashTipsCents: 9000 }),
  ]);

  expect([calculateTotalCents(earnings), calculateRealHourlyCents(earnings)]).toEqual([
    24000, 3000,
  ]);
});

it.each([
  ['mi', 3625],
  ['km', 2252],
])('reimburses 50 %s at 0.725 a mile beside the total', (unit, reimbursementCents) => {
  const job = buildJob({ distanceRate: { rateCents: 72.5, unit: 'mi' } });
  const shifts = buildDailyShifts(MONDAY, [5], { distance: { value: 50, unit } });

  expect(getWeekEarnings(shifts, [], job)).toMatchObject({
    wagesCents: 10000,
    netTipsCents: 0,
    reimbursementCents,
  });
});
