import { buildJob, buildPaySchedule, buildRegionJob } from '@test/builders/jobs';
import { buildDailyShifts, buildHoursShift, buildTimedShift } from '@test/builders/shifts';
import { calculateAllPay } from '@test/operations/payCalculation';

import { createOvertimePremium } from '@/features/regions/domain/ruleSetParts';
import { getRuleSet } from '@/features/regions/domain/ruleSets';

import { calculatePay } from './calculatePay';

const SATURDAY = '2027-01-16';
const SUNDAY = '2027-01-17';
const TEN_HOUR_TUESDAYS = buildDailyShifts('2027-01-12', [10, 0, 0, 0, 0, 0, 0, 10]);

function listWeekValues({ weeks }, name) {
  return weeks.map((week) => week[name]);
}

it.each([
  ['region', 'us', { ruleSetId: 'us-ca' }, [0, 120]],
  ['option', 'us-ca', { optionChanges: { compressedSchedule: true } }, [120, 0]],
  [
    'contract overtime',
    'custom',
    { contractOvertime: { dailyMinutes: 540, multiplier: 2 } },
    [0, 60],
  ],
])('applies a changed %s only from its workweek', (_name, ruleSetId, change, expected) => {
  const job = buildJob({ ruleSetId, termChanges: [{ effectiveFrom: SUNDAY, ...change }] });

  expect(listWeekValues(calculateAllPay(job, TEN_HOUR_TUESDAYS), 'overtimeMinutes')).toEqual(
    expected,
  );
});

it('keeps the overtime rules of the first day for a workweek with a change inside it', () => {
  const job = buildJob({ termChanges: [{ effectiveFrom: '2027-01-11', ruleSetId: 'us-ca' }] });

  expect(listWeekValues(calculateAllPay(job, TEN_HOUR_TUESDAYS), 'overtimeMinutes')).toEqual([
    0, 120,
  ]);
});

it('does not apply a dated overtime multiplier before its date', () => {
  const federalRules = getRuleSet('us');
  const laterPremium = { ...createOvertimePremium(1, 2), effectiveFrom: '2027-01-01' };
  const pay = calculatePay({
    job: buildJob(),
    shifts: ['2026-12-07', '2027-01-11'].flatMap((date) =>
      buildDailyShifts(date, [10, 10, 10, 11]),
    ),
    payItems: [],
    range: { start: '2026-12-01', end: '2027-01-31' },
    ruleSet: { ...federalRules, premiums: [...federalRules.premiums, laterPremium] },
  });

  expect(listWeekValues(pay, 'grossCents')).toEqual([83000, 84000]);
});

describe('across a change of workday', () => {
  const shifts = [buildTimedShift(SATURDAY, '20:00-01:00'), buildTimedShift(SUNDAY, '02:00-10:00')];

  it.each([
    ['from the start day to 04:00', undefined, { workdayStartMinute: 240 }, [300, 480]],
    ['from 04:00 to the start day', 240, { removedTerms: ['workdayStartMinute'] }, [420, 360]],
    ['from 00:00 to 04:00', 0, { workdayStartMinute: 240 }, [240, 540]],
    ['from 04:00 to 00:00', 240, { workdayStartMinute: 0 }, [420, 360]],
  ])(
    '%s, the earlier week keeps its minutes and the later has the rest',
    (_description, workdayStartMinute, change, expected) => {
      const job = buildJob({
        workdayStartMinute,
        termChanges: [{ effectiveFrom: SUNDAY, ...change }],
      });

      expect(listWeekValues(calculateAllPay(job, shifts), 'workedMinutes')).toEqual(expected);
    },
  );
});

it('pays each week its own commission', () => {
  const job = buildRegionJob('us', {
    termChanges: [{ effectiveFrom: SUNDAY, commission: { percent: 10, mode: 'added' } }],
  });
  const shifts = [SATURDAY, SUNDAY].map((date) => buildHoursShift(date, { salesCents: 50000 }));

  expect(listWeekValues(calculateAllPay(job, shifts), 'grossCents')).toEqual([10000, 15000]);
});

describe('a change on March 14 to a job at 6.00, with shifts from 19:48 to midnight', () => {
  const shifts = ['2027-03-13', '2027-03-15'].map((date) =>
    buildTimedShift(date, '19:48-00:00', { cardTipsCents: 10_000 }),
  );

  function calculateChangedPay(firstTerms, change) {
    const termChanges = [{ effectiveFrom: '2027-03-14', ...change }];
    return calculateAllPay(buildJob({ rateCents: 600, ...firstTerms, termChanges }), shifts);
  }

  function buildNightPay(amountCents, startMinute = 1320) {
    return { nightDifferential: { kind: 'flat', amountCents, startMinute, endMinute: 360 } };
  }

  it.each([
    ['night differential', buildNightPay(150), buildNightPay(200, 1260), [2820, 3120]],
    ['rounding', {}, { roundingMinutes: 15 }, [2520, 2550]],
    ['meal break', {}, { autoMealBreak: { minutes: 12, afterMinutes: 60 } }, [2520, 2400]],
    ['meal deduction', { mealDeductionCents: 300 }, { mealDeductionCents: 0 }, [2220, 2520]],
    ['supplement', { wageSupplementPercent: 4 }, { wageSupplementPercent: 6 }, [2621, 2671]],
    ['tip credit', {}, { tipped: false }, [2520, 3045]],
  ])('keeps the earlier %s for the earlier shift', (_description, firstTerms, change, expected) => {
    expect(listWeekValues(calculateChangedPay(firstTerms, change), 'grossCents')).toEqual(expected);
  });

  it('lists one supplement line for each percentage', () => {
    const { lines } = calculateChangedPay(
      { wageSupplementPercent: 4 },
      { wageSupplementPercent: 6 },
    );

    expect(lines.filter((line) => line.kind === 'wageSupplement')).toMatchObject([
      { percent: 4, baseCents: 2520, amountCents: 101, shiftIds: [shifts[0].id] },
      { percent: 6, baseCents: 2520, amountCents: 151, shiftIds: [shifts[1].id] },
    ]);
  });

  it('totals the 5.25 top-ups under both supplements as a shortfall of 10.50', () => {
    const pay = calculateChangedPay(
      { tipped: false, wageSupplementPercent: 4 },
      { wageSupplementPercent: 6 },
    );

    expect(pay.shortfallCents).toBe(1050);
  });
});

describe('a workweek that moves from Sunday to Wednesday on Monday, March 15', () => {
  function buildChangedJob(ruleSetId) {
    const paySchedule = buildPaySchedule('weekly', '2027-03-17');
    return buildJob({
      ruleSetId,
      termChanges: [{ effectiveFrom: '2027-03-15', workweekStartDay: 3, paySchedule }],
    });
  }

  it.each([
    ['us', 6, '2027-03-07'],
    ['us', 6, '2027-03-17'],
    ['us-8-80', 11, '2027-02-28'],
    ['us-8-80', 11, '2027-03-17'],
  ])('counts 8 overtime hours under %s in %i 8-hour days from %s', (ruleSetId, dayCount, date) => {
    const shifts = buildDailyShifts(date, Array(dayCount).fill(8));

    expect(calculateAllPay(buildChangedJob(ruleSetId), shifts).overtimeMinutes).toBe(480);
  });

  it('ends the last Sunday workweek after Tuesday, March 16', () => {
    const pay = calculateAllPay(
      buildChangedJob('us'),
      buildDailyShifts('2027-03-14', [8, 8, 8, 8, 8]),
    );

    expect(listWeekValues(pay, 'workedMinutes')).toEqual([1440, 960]);
  });

  it('has no seventh day in the three days before the first new workweek', () => {
    const shifts = buildDailyShifts('2027-03-14', [8, 8, 8]);

    expect(calculateAllPay(buildChangedJob('us-ca'), shifts).overtimeMinutes).toBe(0);
  });
});
