import { buildJob, buildRegionJob } from '@test/builders/jobs';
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
