import { buildJob, buildRegionJob } from '@test/builders/jobs';
import { buildDailyShifts, buildHoursShift, buildTimedShift } from '@test/builders/shifts';
import { calculateAllPay, calculateRangePay, listAmounts } from '@test/operations/payCalculation';

const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';
const SATURDAY = '2027-01-16';
const SERVER_JOB = buildJob({ rateCents: 213 });
const ALL_DAY = { startMinute: 0, endMinute: 0 };
const NIGHT = { kind: 'flat', amountCents: 100, startMinute: 1320, endMinute: 360 };

describe('lines', () => {
  it('shows a tipped week at the paid rate, with the top-up', () => {
    const pay = calculateAllPay(SERVER_JOB, buildDailyShifts(MONDAY, [9, 9, 9, 9, 9]));

    expect(pay.lines).toMatchObject([
      { kind: 'regular', minutes: 2400, rateCents: 213, amountCents: 8520 },
      { kind: 'weeklyOvertime', minutes: 300, rateCents: 575.5, amountCents: 2878 },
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
      { kind: 'overtimePremium', minutes: 600, baseRateCents: 2200, multiplier: 0.5 },
    ]);
  });

  it('bases a premium outside the US on the rate of its own role', () => {
    const rates = [{ baseRateCents: 2000 }, { role: 'Bar', baseRateCents: 3000 }];
    const shifts = [
      ...buildDailyShifts(MONDAY, [11, 11, 11, 11]),
      ...buildDailyShifts(SATURDAY, [4], { roleId: 'name:Bar' }),
    ];

    expect(listAmounts(calculateAllPay(buildRegionJob('ca-on', { rates }), shifts))).toEqual([
      ['regular', 88000],
      ['weeklyOvertime', 18000],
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
      calculateRangePay(buildJob(), shifts, { start: SATURDAY, end: '2027-01-31' }).weeks,
    ).toMatchObject([
      { range: { start: SATURDAY, end: SATURDAY }, overtimeMinutes: 300, grossCents: 23000 },
      { range: { start: '2027-01-17', end: '2027-01-23' }, overtimeMinutes: 0, grossCents: 16000 },
    ]);
  });

  it('dates the shortfall on the last worked day of its week', () => {
    const shifts = buildDailyShifts('2027-01-15', [10, 10]);

    expect(
      calculateRangePay(SERVER_JOB, shifts, { start: SATURDAY, end: '2027-01-31' }).shortfallCents,
    ).toBe(10240);
  });

  it('counts the tips of a shift in the workweek of its first worked minute', () => {
    const shifts = [buildTimedShift(SATURDAY, '20:00-02:00', { cashTipsCents: 30000 })];
    const { weeks } = calculateAllPay(buildJob({ rateCents: 213, workdayStartMinute: 0 }), shifts);

    expect(weeks.map((week) => week.shortfallCents)).toEqual([0, 1024]);
  });

  it('puts the minutes before a fixed workday starts on the previous day', () => {
    const job = buildJob({ workdayStartMinute: 240 });
    const shifts = [buildTimedShift('2027-01-17', '02:00-10:00')];

    expect(calculateRangePay(job, shifts, { start: SUNDAY, end: SATURDAY }).workedMinutes).toBe(
      120,
    );
  });

  it('keeps a start that rounds up to midnight on its own day', () => {
    const shifts = [buildTimedShift(SATURDAY, '23:55-04:00')];

    expect(
      calculateRangePay(buildJob({ roundingMinutes: 15 }), shifts, { start: SUNDAY, end: SATURDAY })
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

  it('takes a percentage of the paid rate: 8 hours at 2.13 plus 10% pay 18.74', () => {
    const weekendDifferential = { ...ALL_DAY, kind: 'pct', percent: 10 };
    const shifts = buildDailyShifts(SUNDAY, [8], { cardTipsCents: 20000 });

    expect(
      calculateAllPay(buildJob({ rateCents: 213, weekendDifferential }), shifts).grossCents,
    ).toBe(1874);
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

  it.each(['JPY', 'CLP'])('rounds 8,241.67 to a whole unit of %s', (currency) => {
    const job = buildRegionJob('custom', { currency, rateCents: 115000 });

    expect(calculateAllPay(job, [buildTimedShift(MONDAY, '09:00-16:10')]).grossCents).toBe(824200);
  });

  it('reports only the meal deduction that was taken', () => {
    const shifts = [buildHoursShift(MONDAY, { hours: 0.25 })];

    expect(calculateAllPay(buildJob({ mealDeductionCents: 800 }), shifts).mealDeductionCents).toBe(
      500,
    );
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
