import { buildJob } from '@test/builders/jobs';
import { buildBonus, buildTipPayout } from '@test/builders/payItems';
import { buildDailyShifts, buildHoursShift, buildTimedShift } from '@test/builders/shifts';
import { calculateAllPay, calculateRangePay } from '@test/operations/payCalculation';

const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';
const FRIDAY = '2027-01-15';
const SATURDAY = '2027-01-16';
const FIRST_HALF = { start: '2027-01-01', end: FRIDAY };
const SECOND_HALF = { start: SATURDAY, end: '2027-01-31' };
const SERVER_JOB = buildJob({ rateCents: 213 });

it.each([
  ['gives an untipped job no tip credit', { tipped: false }, { cashTipsCents: 9000 }, 5120],
  ['never makes the tip credit negative', {}, { tipOutCents: 2000 }, 5120],
  ['counts a service charge under US rules', {}, { serviceChargeCents: 2000 }, 3120],
  [
    'counts no service charge elsewhere',
    { ruleSetId: 'gb', rateCents: 1200 },
    { serviceChargeCents: 2000 },
    710,
  ],
  [
    'counts the pool share instead of pooled tips',
    {},
    { cashTipsCents: 30000, pool: { shareCents: 2200, includesOwnTips: true } },
    2920,
  ],
])('%s', (_description, jobFields, shiftFields, shortfallCents) => {
  const job = buildJob({ rateCents: 213, ...jobFields });

  expect(calculateAllPay(job, buildDailyShifts(MONDAY, [10], shiftFields)).shortfallCents).toBe(
    shortfallCents,
  );
});

it('does not let a role above the minimum reduce the tip credit of another', () => {
  const job = buildJob({ rates: [{ baseRateCents: 213 }, { role: 'Host', baseRateCents: 1500 }] });
  const shifts = [
    buildHoursShift(SUNDAY, { hours: 8, cashTipsCents: 20000 }),
    buildHoursShift(MONDAY, { hours: 8, roleId: 'name:Host' }),
  ];

  expect(calculateAllPay(job, shifts).shortfallCents).toBe(0);
});

it.each([
  ['counts an earned bonus', buildBonus(FRIDAY, 2000), 3120],
  [
    'does not count a discretionary bonus',
    buildBonus(FRIDAY, 2000, { isDiscretionary: true }),
    5120,
  ],
  [
    'counts a payout that covers no shift',
    buildTipPayout({ start: FRIDAY, end: FRIDAY }, 2000),
    3120,
  ],
])('%s toward the minimum of its week', (_description, payItem, shortfallCents) => {
  const shifts = buildDailyShifts(MONDAY, [10]);

  expect(calculateAllPay(SERVER_JOB, shifts, [payItem]).shortfallCents).toBe(shortfallCents);
});

describe('a workweek at 1.13 with no tips that two periods share', () => {
  const job = buildJob({ rateCents: 113 });
  const shifts = buildDailyShifts(FRIDAY, [10, 10]);

  it('has only the top-up for its own hours below the cash minimum in the first period', () => {
    expect(calculateRangePay(job, shifts, FIRST_HALF)).toMatchObject({
      shortfallCents: 1000,
      tipDependentTopUpCents: 0,
    });
  });

  it('has all of the tip-dependent top-up in the second period', () => {
    expect(calculateRangePay(job, shifts, SECOND_HALF)).toMatchObject({
      shortfallCents: 11240,
      tipDependentTopUpCents: 10240,
    });
  });

  it('reports the tip-dependent top-up of the whole workweek in the first period', () => {
    expect(calculateRangePay(job, shifts, FIRST_HALF).weeks).toMatchObject([
      { workweek: { start: SUNDAY, end: SATURDAY }, workweekTipTopUpCents: 10240 },
    ]);
  });
});

it('tests a Massachusetts shift whole when a fixed workday divides it between two weeks', () => {
  const job = buildJob({ ruleSetId: 'us-ma', rateCents: 675, workdayStartMinute: 0 });
  const shifts = [buildTimedShift(SATURDAY, '18:00-02:00', { cashTipsCents: 6000 })];

  expect(calculateAllPay(job, shifts).weeks.map((week) => week.shortfallCents)).toEqual([0, 600]);
});
