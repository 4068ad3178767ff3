import { buildJob, buildRegionJob } from '@test/builders/jobs';
import { buildDailyShifts, buildHoursShift, buildTimedShift } from '@test/builders/shifts';
import { calculateAllPay, listAmounts } from '@test/operations/payCalculation';

import { calculatePay } from './calculatePay';

const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';
const SATURDAY = '2027-01-16';
const SERVER_JOB = buildJob({ rateCents: 213 });
const ALL_DAY = { startMinute: 0, endMinute: 0 };
const NIGHT = { kind: 'flat', amountCents: 100, startMinute: 1320, endMinute: 360 };

describe('lines', () => {
  it('shows a tipped week at the full rate, with the tip credit and the top-up', () => {
    const pay = calculateAllPay(SERVER_JOB, buildDailyShifts(MONDAY, [9, 9, 9, 9, 9]));

    expect(pay.lines).toMatchObject([
      { kind: 'regular', minutes: 2400, rateCents: 725, multiplier: 1, amountCents: 29000 },
      { kind: 'weeklyOvertime', minutes: 300, rateCents: 725, multiplier: 1.5, amountCents: 5438 },
      { kind: 'tipCredit', minutes: 2700, rateCents: 512, amountCents: -23040 },
      { kind: 'minimumTopUp', requiredCents: 23040, coveredCents: 0, amountCents: 23040 },
    ]);
  });

  it('separates daily, weekly, seventh-day and double time', () => {
    const pay = calculateAllPay(
      buildRegionJob('us-ca'),
      buildDailyShifts(SUNDAY, [6, 10, 13, 8, 8, 9, 9]),
    );

    expect(
      pay.lines.map(({ kind, minutes, multiplier }) => [kind, minutes / 60, multiplier]),
    ).toEqual([
      ['regular', 40, 1],
      ['dailyOvertime', 7, 1.5],
      ['weeklyOvertime', 6, 1.5],
      ['seventhDay', 8, 1.5],
      ['seventhDay', 1, 2],
      ['doubleTime', 1, 2],
    ]);
  });

  it('shows the premium by itself when the regular rate differs from the full rate', () => {
    const pay = calculateAllPay(
      buildJob(),
      buildDailyShifts(MONDAY, [10, 10, 10, 10, 10], { serviceChargeCents: 2000 }),
    );

    expect(pay.lines.slice(1, 3)).toMatchObject([
      { kind: 'weeklyOvertime', minutes: 600, rateCents: 2000, multiplier: 1 },
      { kind: 'overtimePremium', minutes: 600, rateCents: 2200, multiplier: 0.5 },
    ]);
  });

  it('lists only the shifts behind a line', () => {
    const shifts = buildDailyShifts(MONDAY, [9, 9, 9, 9, 9]);

    expect(calculateAllPay(buildJob(), shifts).lines[1].shiftIds).toEqual([shifts[4].id]);
  });

  it('names the premiums in a multiplier', () => {
    const shifts = [buildTimedShift(MONDAY, '22:00-23:00', { isRestDay: true })];

    expect(calculateAllPay(buildRegionJob('ph'), shifts).lines).toMatchObject([
      { kind: 'premium', reasons: ['restDay', 'night'] },
    ]);
  });

  it('has no lines or weeks for a period with no shifts', () => {
    expect(calculateAllPay(buildJob(), [])).toMatchObject({ lines: [], weeks: [], grossCents: 0 });
  });
});

describe('periods', () => {
  it('clips weekly subtotals to the period', () => {
    const shifts = buildDailyShifts('2027-01-12', [9, 9, 9, 9, 9, 0, 8]);

    expect(
      calculatePay(buildJob(), shifts, { start: SATURDAY, end: '2027-01-31' }).weeks,
    ).toMatchObject([
      { range: { start: SATURDAY, end: SATURDAY }, overtimeMinutes: 300, grossCents: 23000 },
      { range: { start: '2027-01-17', end: '2027-01-23' }, overtimeMinutes: 0, grossCents: 16000 },
    ]);
  });

  it('dates the shortfall on the last worked day of its week', () => {
    const shifts = buildDailyShifts('2027-01-15', [10, 10]);

    expect(
      calculatePay(SERVER_JOB, shifts, { start: SATURDAY, end: '2027-01-31' }).shortfallCents,
    ).toBe(10240);
  });

  it('counts the tips of a shift in the workweek of its first worked minute', () => {
    const shifts = [buildTimedShift(SATURDAY, '20:00-02:00', { cashTipsCents: 30000 })];
    const { weeks } = calculateAllPay({ ...SERVER_JOB, workdayStartMinute: 0 }, shifts);

    expect(weeks.map((week) => week.shortfallCents)).toEqual([0, 1024]);
  });

  it('puts the minutes before a fixed workday starts on the previous day', () => {
    const job = buildJob({ workdayStartMinute: 240 });
    const shifts = [buildTimedShift('2027-01-17', '02:00-10:00')];

    expect(calculatePay(job, shifts, { start: SUNDAY, end: SATURDAY }).workedMinutes).toBe(120);
  });

  it('keeps a start that rounds up to midnight on its own day', () => {
    const shifts = [buildTimedShift(SATURDAY, '23:55-04:00')];

    expect(
      calculatePay(buildJob({ roundingMinutes: 15 }), shifts, { start: SUNDAY, end: SATURDAY })
        .workedMinutes,
    ).toBe(240);
  });

  it('keeps the hours of another job out of the overtime count', () => {
    const shifts = [
      ...buildDailyShifts(SUNDAY, [12, 12], { jobId: 'job-2' }),
      ...buildDailyShifts('2027-01-13', [12, 12]),
    ];

    expect(calculateAllPay(buildJob(), shifts)).toMatchObject({
      workedMinutes: 1440,
      overtimeMinutes: 0,
    });
  });
});

describe('minimum wage', () => {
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
    const job = {
      ...SERVER_JOB,
      rates: [
        ...SERVER_JOB.rates,
        { role: 'Host', effectiveFrom: '2000-01-01', baseRateCents: 1500 },
      ],
    };
    const shifts = [
      buildHoursShift(SUNDAY, { hours: 8, cashTipsCents: 20000 }),
      buildHoursShift(MONDAY, { hours: 8, roleId: 'name:Host' }),
    ];

    expect(calculateAllPay(job, shifts).shortfallCents).toBe(0);
  });

  it.each([
    ['us-tx', '2026-06-01', 'known'],
    ['us-wa', '2026-06-01', 'federalFallback'],
    ['us-wa', '2026-10-30', 'known'],
    ['gb', '2023-06-01', 'unknown'],
    ['custom', MONDAY, 'unknown'],
  ])('reports the minimum of %s on %s as %s', (ruleSetId, date, minimumStatus) => {
    expect(
      calculateAllPay(buildRegionJob(ruleSetId), [buildHoursShift(date, { hours: 8 })])
        .minimumStatus,
    ).toBe(minimumStatus);
  });
});

describe('differentials', () => {
  it('adds the night differential to the larger of weekend and holiday', () => {
    const job = buildJob({
      nightDifferential: NIGHT,
      weekendDifferential: { ...ALL_DAY, kind: 'flat', amountCents: 200 },
      holidayDifferential: { ...ALL_DAY, kind: 'flat', amountCents: 300 },
      holidays: [SATURDAY],
    });

    expect(listAmounts(calculateAllPay(job, [buildTimedShift(SATURDAY, '22:00-01:00')]))).toEqual([
      ['regular', 6000],
      ['nightDifferential', 300],
      ['weekendDifferential', 200],
      ['holidayDifferential', 600],
    ]);
  });

  it('takes a percentage of the full rate, not of the cash wage', () => {
    const job = { ...SERVER_JOB, weekendDifferential: { ...ALL_DAY, kind: 'pct', percent: 10 } };

    expect(listAmounts(calculateAllPay(job, buildDailyShifts(SUNDAY, [10])))).toContainEqual([
      'weekendDifferential',
      725,
    ]);
  });

  it('gives a shift with no clock times only the all-day differentials', () => {
    const job = buildJob({
      nightDifferential: NIGHT,
      weekendDifferential: { ...NIGHT, ...ALL_DAY },
    });

    expect(listAmounts(calculateAllPay(job, [buildHoursShift(SUNDAY, { hours: 8 })]))).toEqual([
      ['regular', 16000],
      ['weekendDifferential', 800],
    ]);
  });

  it.each([
    ['us', 5000],
    ['ca-qc', 0],
  ])(
    'under %s credits %i of a 50%% weekend differential against overtime',
    (ruleSetId, creditCents) => {
      const job = buildRegionJob(ruleSetId, {
        weekendDifferential: { ...ALL_DAY, kind: 'pct', percent: 50 },
      });

      expect(calculateAllPay(job, buildDailyShifts(SUNDAY, [9, 9, 9, 9, 9])).grossCents).toBe(
        104000 - creditCents,
      );
    },
  );
});

describe('gross', () => {
  it('pays the supplement on wages and service charges, before meal deductions', () => {
    const job = buildJob({ wageSupplementPercent: 4, mealDeductionCents: 500 });

    expect(
      listAmounts(
        calculateAllPay(job, buildDailyShifts(MONDAY, [8], { serviceChargeCents: 4000 })),
      ),
    ).toEqual([
      ['regular', 16000],
      ['serviceCharge', 4000],
      ['wageSupplement', 800],
      ['mealDeduction', -500],
    ]);
  });

  it('never goes below 0', () => {
    expect(
      listAmounts(
        calculateAllPay(buildJob({ mealDeductionCents: 800 }), [
          buildHoursShift(MONDAY, { hours: 0.25 }),
        ]),
      ),
    ).toEqual([
      ['regular', 500],
      ['mealDeduction', -800],
      ['deductionLimit', 300],
    ]);
  });

  it('pays the service charge of a shift with no worked time, and deducts no meal', () => {
    const shifts = [buildHoursShift(MONDAY, { hours: 0, serviceChargeCents: 4000 })];

    expect(listAmounts(calculateAllPay(buildJob({ mealDeductionCents: 500 }), shifts))).toEqual([
      ['serviceCharge', 4000],
    ]);
  });
});
