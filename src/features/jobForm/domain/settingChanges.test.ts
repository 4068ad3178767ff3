import { buildJob } from '@test/builders/jobs';
import { buildDailyShifts, buildTimedShift } from '@test/builders/shifts';
import { calculateAllPay } from '@test/operations/payCalculation';

import { getPayday } from '@/features/jobs/domain/payday';
import { getPayPeriod } from '@/features/jobs/domain/payPeriod';
import { getTerms } from '@/features/jobs/domain/terms';
import { calculatePay } from '@/features/pay/domain/calculatePay';
import { addDays } from '@/utils/calendarDate';

import { applySettingChanges, listChangedSettings } from './settingChanges';

function changeJob(job, changes, effectiveFrom) {
  return applySettingChanges(job, { ...job, ...changes }, effectiveFrom);
}

function buildNightPay(amountCents, startMinute = 1320) {
  return { nightDifferential: { kind: 'flat', amountCents, startMinute, endMinute: 360 } };
}

describe('a change on March 14 to a job at 6.00, with shifts from 19:48 to midnight', () => {
  const shifts = ['2027-03-13', '2027-03-15'].map((date) =>
    buildTimedShift(date, '19:48-00:00', { cardTipsCents: 10_000 }),
  );

  it.each([
    ['night differential', buildNightPay(150), buildNightPay(200, 1260), [2820, 3120]],
    ['rounding', {}, { roundingMinutes: 15 }, [2520, 2550]],
    ['meal break', {}, { autoMealBreak: { minutes: 12, afterMinutes: 60 } }, [2520, 2400]],
    ['meal deduction', { mealDeductionCents: 300 }, { mealDeductionCents: 0 }, [2220, 2520]],
    ['supplement', { wageSupplementPercent: 4 }, { wageSupplementPercent: 6 }, [2621, 2671]],
    ['tip credit', {}, { tipped: false }, [2520, 3045]],
  ])('keeps the earlier %s for the earlier shift', (_description, fields, changes, expected) => {
    const job = changeJob(buildJob({ rateCents: 600, ...fields }), changes, '2027-03-14');

    const { weeks } = calculateAllPay(job, shifts);

    expect(weeks.map((week) => week.grossCents)).toEqual(expected);
  });

  it('lists one supplement line for each percentage of a period', () => {
    const savedJob = buildJob({ rateCents: 600, wageSupplementPercent: 4 });
    const job = changeJob(savedJob, { wageSupplementPercent: 6 }, '2027-03-14');

    const { lines } = calculatePay(job, shifts, { start: '2027-03-01', end: '2027-03-31' });

    expect(lines.filter((line) => line.kind === 'wageSupplement')).toMatchObject([
      { percent: 4, baseCents: 2520, amountCents: 101, shiftIds: [shifts[0].id] },
      { percent: 6, baseCents: 2520, amountCents: 151, shiftIds: [shifts[1].id] },
    ]);
  });

  it('totals the 5.25 top-ups under both supplements as a shortfall of 10.50', () => {
    const savedJob = buildJob({ rateCents: 600, tipped: false, wageSupplementPercent: 4 });
    const job = changeJob(savedJob, { wageSupplementPercent: 6 }, '2027-03-14');

    expect(calculateAllPay(job, shifts).shortfallCents).toBe(1050);
  });
});

describe('a meal deduction that rose from 1.00 to 2.00 on March 1', () => {
  const job = changeJob(
    buildJob({ mealDeductionCents: 100 }),
    { mealDeductionCents: 200 },
    '2027-03-01',
  );

  it.each([
    ['from April 1', '2027-04-01', [100, 100, 200, 300]],
    ['from March 1', '2027-03-01', [100, 100, 300, 300]],
    ['from February 1', '2027-02-01', [100, 300, 300, 300]],
    ['as a correction, from March 1', undefined, [100, 100, 300, 300]],
  ])('becomes 3.00 %s', (_description, effectiveFrom, expected) => {
    const changedJob = changeJob(job, { mealDeductionCents: 300 }, effectiveFrom);

    const amounts = ['01', '02', '03', '04'].map(
      (month) => getTerms(changedJob, `2027-${month}-01`).mealDeductionCents,
    );

    expect(amounts).toEqual(expected);
  });

  it('applies the correction of another setting before March 1 too', () => {
    const changedJob = changeJob(job, { roundingMinutes: 6 });

    expect(getTerms(changedJob, '2027-01-01')).toMatchObject({
      roundingMinutes: 6,
      mealDeductionCents: 100,
    });
  });

  it('has no earlier settings after it is corrected back to 1.00', () => {
    expect(changeJob(job, { mealDeductionCents: 100 }).earlierSettings).toBeUndefined();
  });

  it('leaves the pay period around March 1 whole', () => {
    expect(getPayPeriod(job, '2027-03-01')).toEqual({ start: '2027-02-28', end: '2027-03-06' });
  });
});

describe('weekly pay that became semimonthly on March 17', () => {
  const job = changeJob(
    buildJob(),
    { payPeriod: 'semimonthly', paydayOffsetDays: 0 },
    '2027-03-17',
  );

  it.each([
    ['2027-03-07', '2027-03-13', '2027-03-19'],
    ['2027-03-14', '2027-03-16', '2027-03-22'],
    ['2027-03-17', '2027-03-31', '2027-03-31'],
  ])('has a period from %s to %s, paid on %s', (start, end, payday) => {
    const period = getPayPeriod(job, end);

    expect([period, getPayday(job, period)]).toEqual([{ start, end }, payday]);
  });
});

it.each([
  ['weekly', 'weekly'],
  ['weekly', 'biweekly'],
  ['biweekly', 'semimonthly'],
  ['semimonthly', 'monthly'],
  ['monthly', 'weekly'],
])('leaves no gap or overlap when %s pay becomes %s for nine days', (payPeriod, newPayPeriod) => {
  const schedule = { payPeriod, periodAnchor: '2027-01-03' };
  const newSchedule = { payPeriod: newPayPeriod, periodAnchor: '2027-03-01' };
  const changedJob = changeJob(buildJob(schedule), newSchedule, '2027-03-10');
  const job = changeJob(changedJob, schedule, '2027-03-19');

  for (let date = '2027-02-01'; date < '2027-05-01'; date = addDays(date, 1)) {
    const previousPeriod = getPayPeriod(job, addDays(date, -1));
    const expected = date > previousPeriod.end ? { start: date } : previousPeriod;
    expect(getPayPeriod(job, date)).toMatchObject(expected);
  }
});

it.each([
  ['as a correction', undefined],
  ['from the same date', '2027-03-17'],
  ['before it starts', '2027-03-01'],
])('undoes a change of schedule that is set back %s', (_description, effectiveFrom) => {
  const schedule = { payPeriod: 'weekly', periodAnchor: '2027-01-03', workweekStartDay: 0 };
  const newSchedule = { payPeriod: 'biweekly', periodAnchor: '2027-03-17', workweekStartDay: 3 };
  const changedJob = changeJob(buildJob(schedule), newSchedule, '2027-03-17');

  expect(changeJob(changedJob, schedule, effectiveFrom)).toEqual(buildJob(schedule));
});

describe('a workweek that moves from Sunday to Wednesday on Monday, March 15', () => {
  function buildChangedJob(ruleSetId) {
    const changes = { workweekStartDay: 3, periodAnchor: '2027-03-17' };
    return changeJob(buildJob({ ruleSetId }), changes, '2027-03-15');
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

  it('ends the last Sunday workweek on Tuesday, March 16', () => {
    const shifts = buildDailyShifts('2027-03-14', [8, 8, 8, 8, 8]);

    expect(calculateAllPay(buildChangedJob('us'), shifts).weeks).toMatchObject([
      { range: { start: '2027-03-14', end: '2027-03-16' }, workedMinutes: 1440 },
      { range: { start: '2027-03-17', end: '2027-03-23' }, workedMinutes: 960 },
    ]);
  });

  it('has no seventh day in the three days before the first new workweek', () => {
    const shifts = buildDailyShifts('2027-03-14', [8, 8, 8]);

    expect(calculateAllPay(buildChangedJob('us-ca'), shifts).overtimeMinutes).toBe(0);
  });
});

it('finds no change in an anchor that is one period later', () => {
  const job = buildJob({ payPeriod: 'biweekly', periodAnchor: '2027-03-01' });

  expect(listChangedSettings(job, { ...job, periodAnchor: '2027-03-15' })).toEqual([]);
});
