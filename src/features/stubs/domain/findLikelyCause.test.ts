import { buildJob, buildRegionJob } from '@test/builders/jobs';
import { buildDailyShifts, buildHoursShift, buildTimedShift } from '@test/builders/shifts';
import { buildWeeklyStub } from '@test/builders/stubs';
import { checkStub } from '@test/operations/stubCheck';

import { confirmWorkday } from '@/features/pay/domain/questions/timeQuestions';

const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';
const SERVER_JOB = buildJob({ rateCents: 213 });

function findWageCause(job, shifts, stub) {
  return checkStub(job, shifts, stub).causes.wages;
}

describe('minimum-wage errors', () => {
  it.each([
    [9, 10118],
    [12, 14920],
  ])(
    'names overtime on the cash wage for five %i-hour shifts paid as %i cents',
    (hours, grossCents) => {
      const shifts = buildDailyShifts(MONDAY, Array(5).fill(hours), { cardTipsCents: 20000 });

      expect(findWageCause(SERVER_JOB, shifts, buildWeeklyStub(SUNDAY, grossCents))).toEqual({
        kind: 'overtimeOnCashWage',
        cashWageCents: 213,
        minWageCents: 725,
      });
    },
  );

  it('names overtime on the cash wage when the top-up was paid', () => {
    const shifts = buildDailyShifts(MONDAY, [9, 9, 9, 9, 9]);

    expect(findWageCause(SERVER_JOB, shifts, buildWeeklyStub(SUNDAY, 10118 + 23040)).kind).toBe(
      'overtimeOnCashWage',
    );
  });

  it('names pay on the cash wage alone when neither the top-up nor its overtime was paid', () => {
    const shifts = buildDailyShifts(MONDAY, [9, 9, 9, 9, 9]);

    expect(findWageCause(SERVER_JOB, shifts, buildWeeklyStub(SUNDAY, 10118)).kind).toBe(
      'cashWageOnly',
    );
  });

  it('names a missing top-up', () => {
    const shifts = buildDailyShifts(MONDAY, [9, 9, 9, 9, 9]);

    expect(findWageCause(SERVER_JOB, shifts, buildWeeklyStub(SUNDAY, 11398))).toEqual({
      kind: 'noMinimumTopUp',
      amountCents: 23040,
    });
  });

  it('names a missing top-up when overtime was also paid on an untipped rate below the minimum', () => {
    const job = buildRegionJob('us-ca', { rateCents: 1600 });

    expect(
      findWageCause(job, buildDailyShifts(MONDAY, [12]), buildWeeklyStub(SUNDAY, 22400)).kind,
    ).toBe('noMinimumTopUp');
  });
});

describe('overtime errors', () => {
  it('names a missing overtime premium', () => {
    expect(
      findWageCause(
        buildJob(),
        buildDailyShifts(MONDAY, [9, 9, 9, 9, 9]),
        buildWeeklyStub(SUNDAY, 90000),
      ),
    ).toEqual({
      kind: 'noOvertimePremium',
      unpaidOvertimeMinutes: 300,
    });
  });

  it('names two averaged weeks', () => {
    const shifts = buildDailyShifts(MONDAY, [10, 10, 10, 10, 10, 0, 0, 9, 9, 9, 9]);
    const stub = buildWeeklyStub(SUNDAY, 178000, { periodEnd: '2027-01-23' });

    expect(findWageCause(buildJob(), shifts, stub)).toEqual({
      kind: 'twoWeeksAveraged',
      unpaidOvertimeMinutes: 240,
    });
  });

  it('names ignored daily overtime', () => {
    const shifts = buildDailyShifts(MONDAY, [13, 13, 10, 8]);

    expect(findWageCause(buildRegionJob('us-ca'), shifts, buildWeeklyStub(SUNDAY, 92000))).toEqual({
      kind: 'dailyOvertimeIgnored',
      unpaidOvertimeMinutes: 480,
    });
  });

  it('names a missing premium when the stub lists the daily overtime hours', () => {
    const stub = buildWeeklyStub(SUNDAY, 20000, { overtimeMinutes: 120 });

    expect(findWageCause(buildRegionJob('us-ca'), buildDailyShifts(MONDAY, [10]), stub).kind).toBe(
      'noOvertimePremium',
    );
  });
});

describe('rate errors', () => {
  it('names unpaid differentials', () => {
    const nightDifferential = { kind: 'flat', amountCents: 150, startMinute: 1320, endMinute: 360 };
    const shifts = [buildTimedShift(MONDAY, '22:00-06:00')];

    expect(
      findWageCause(buildJob({ nightDifferential }), shifts, buildWeeklyStub(SUNDAY, 16000)),
    ).toEqual({
      kind: 'differentialsUnpaid',
    });
  });

  it.each([
    ['us', 1500, 1700],
    ['us-ca', 1690, 1740],
  ])(
    'names the old rate under %s after a raise from %i to %i',
    (ruleSetId, oldRateCents, newRateCents) => {
      const rates = [
        { effectiveFrom: '2026-01-01', baseRateCents: oldRateCents },
        { effectiveFrom: '2027-01-01', baseRateCents: newRateCents },
      ];
      const shifts = buildDailyShifts(MONDAY, [8, 8]);

      expect(
        findWageCause(
          buildRegionJob(ruleSetId, { rates }),
          shifts,
          buildWeeklyStub(SUNDAY, 16 * oldRateCents),
        ),
      ).toEqual({
        kind: 'oldRate',
        oldRateCents,
        newRateCents,
        effectiveFrom: '2027-01-01',
      });
    },
  );
});

describe('time errors', () => {
  const shifts = buildDailyShifts(MONDAY, [8, 5, 8]);

  it('names the missing shift', () => {
    expect(findWageCause(buildJob(), shifts, buildWeeklyStub(SUNDAY, 32000))).toEqual({
      kind: 'shiftMissing',
      shifts: [shifts[1]],
    });
  });

  it('lists every shift that could be the missing one', () => {
    expect(findWageCause(buildJob(), shifts, buildWeeklyStub(SUNDAY, 26000)).shifts).toEqual([
      shifts[0],
      shifts[2],
    ]);
  });

  it('does not name a missing shift when the stub has all the hours', () => {
    expect(
      findWageCause(buildJob(), shifts, buildWeeklyStub(SUNDAY, 32000, { workedMinutes: 21 * 60 })),
    ).toBeUndefined();
  });

  it.each([
    ['with no break', buildTimedShift(MONDAY, '09:00-17:00')],
    ['with no clock times', buildHoursShift(MONDAY, { hours: 8 })],
    [
      'that already has one',
      buildTimedShift(MONDAY, '09:00-17:30', {
        breaks: [{ start: `${MONDAY} 13:00`, end: `${MONDAY} 13:30`, paid: false }],
      }),
    ],
  ])('names a meal break removed from a shift %s', (_description, shift) => {
    expect(findWageCause(buildJob(), [shift], buildWeeklyStub(SUNDAY, 15000))).toEqual({
      kind: 'mealBreakRemoved',
      breakMinutes: 30,
    });
  });
});

describe('30 hours at 2.13, which pay 58.58 without five 30-minute meal breaks', () => {
  const shifts = buildDailyShifts(MONDAY, [6, 6, 6, 6, 6], { cardTipsCents: 20000 });

  it('names the meal breaks for a stub of 58.60', () => {
    expect(findWageCause(SERVER_JOB, shifts, buildWeeklyStub(SUNDAY, 5860)).kind).toBe(
      'mealBreakRemoved',
    );
  });

  it('names no cause for a stub of 58.65 with no hours, which is 2 minutes of pay away', () => {
    expect(findWageCause(SERVER_JOB, shifts, buildWeeklyStub(SUNDAY, 5865))).toBeUndefined();
  });

  it('names no cause for a stub of 27:32 hours', () => {
    const stub = buildWeeklyStub(SUNDAY, 5865, { workedMinutes: 27 * 60 + 32 });

    expect(findWageCause(SERVER_JOB, shifts, stub)).toBeUndefined();
  });
});

it('names a meal break on a stub that rounds 7:32 to 7.5 hours', () => {
  const shifts = [buildTimedShift(MONDAY, '09:00-17:02', { cardTipsCents: 20000 })];
  const stub = buildWeeklyStub(SUNDAY, 1598, { workedMinutes: 450 });

  expect(findWageCause(SERVER_JOB, shifts, stub).kind).toBe('mealBreakRemoved');
});

it.each([
  ['differs only by rounding', 94975],
  ['no error reproduces', 93333],
])('names no cause for a stub that %s', (_description, grossCents) => {
  expect(
    findWageCause(
      buildJob(),
      buildDailyShifts(MONDAY, [9, 9, 9, 9, 9]),
      buildWeeklyStub(SUNDAY, grossCents),
    ),
  ).toBeUndefined();
});

describe('unpaid premiums', () => {
  it.each([
    ['br', 'night', '17:00-00:00', 900, 6300],
    ['mx', 'sunday', '08:00-16:00', 4000, 32000],
  ])('names the %s %s premium', (ruleSetId, reason, times, rateCents, grossCents) => {
    const job = buildRegionJob(ruleSetId, { rateCents, options: ['restDayIncluded'] });
    const shifts = [buildTimedShift('2027-01-10', times)];

    expect(findWageCause(job, shifts, buildWeeklyStub(SUNDAY, grossCents))).toEqual({
      kind: 'premiumUnpaid',
      reason,
    });
  });

  it('names the split-shift premium for 8 hours at 18.00 paid as 144.00', () => {
    const job = buildRegionJob('us-ca', { rateCents: 1800 });
    const shifts = ['11:00-14:00', '17:00-22:00'].map((times) => buildTimedShift(MONDAY, times));

    expect(findWageCause(job, shifts, buildWeeklyStub(SUNDAY, 14400))).toEqual({
      kind: 'lineUnpaid',
      lineKind: 'splitShift',
    });
  });
});

it('names the earlier settings when a 6% supplement is still paid at 4%', () => {
  const termChanges = [{ effectiveFrom: '2027-01-01', wageSupplementPercent: 6 }];
  const job = buildJob({ wageSupplementPercent: 4, termChanges });

  expect(findWageCause(job, buildDailyShifts(MONDAY, [8]), buildWeeklyStub(SUNDAY, 16640))).toEqual(
    {
      kind: 'oldSettings',
      effectiveFrom: '2027-01-01',
    },
  );
});

it('names unpaid overtime on a stub that a paid day off puts above the estimate', () => {
  const shifts = buildDailyShifts(MONDAY, [9, 9, 9, 9, 9]);
  const stub = buildWeeklyStub(SUNDAY, 90000 + 16000, { otherPayCents: 16000 });

  expect(findWageCause(buildJob(), shifts, stub).kind).toBe('noOvertimePremium');
});

it('names a midnight workday when the stub stops at midnight on the period’s last day', () => {
  const shifts = [buildTimedShift('2027-01-16', '23:00-07:00')];

  expect(findWageCause(confirmWorkday(buildJob()), shifts, buildWeeklyStub(SUNDAY, 2000))).toEqual({
    kind: 'midnightWorkday',
  });
});
