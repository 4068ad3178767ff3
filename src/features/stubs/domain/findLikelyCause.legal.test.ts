import { buildJob, buildRegionJob } from '@test/builders/jobs';
import { buildDailyShifts, buildTimedShift } from '@test/builders/shifts';
import { buildWeeklyStub } from '@test/builders/stubs';
import { checkStub } from '@test/operations/stubCheck';

const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';

function findWageCause(job, shifts, grossCents) {
  return checkStub(job, shifts, buildWeeklyStub(SUNDAY, grossCents)).causes.wages;
}

it('names the Illinois minimum for a Chicago server who is paid 9.00', () => {
  const job = buildJob({ ruleSetId: 'us-il', variantId: 'chicago', rateCents: 1296 });
  const shifts = buildDailyShifts(MONDAY, [8], { cashTipsCents: 20000 });

  expect(findWageCause(job, shifts, 7200)).toEqual({
    kind: 'stateMinimum',
    usedMinWageCents: 1500,
    minWageCents: 1705,
  });
});

it.each([1690, 1740])('names last year’s California minimum for a job at %i', (rateCents) => {
  const job = buildRegionJob('us-ca', { rateCents });

  expect(findWageCause(job, buildDailyShifts(MONDAY, [4, 4]), 13520)).toEqual({
    kind: 'oldMinimum',
    usedMinWageCents: 1690,
    minWageCents: 1740,
  });
});

it.each([
  ['missedMealBreak', 'us-ca', '09:00-17:00', { missedMealBreak: true }, 2000, 16000],
  ['missedRestBreak', 'us-ca', '09:00-17:00', { missedRestBreak: true }, 2000, 16000],
  ['spreadOfHours', 'us-ny', '09:00-20:00', {}, 2000, 22000],
  ['paidRestDay', 'mx', '09:00-15:00', {}, 5000, 30000],
])('names an unpaid %s under %s', (lineKind, ruleSetId, times, values, rateCents, grossCents) => {
  const job = buildRegionJob(ruleSetId, { rateCents });

  expect(findWageCause(job, [buildTimedShift(MONDAY, times, values)], grossCents)).toEqual({
    kind: 'lineUnpaid',
    lineKind,
  });
});

it('names the meal premium when unpaid daily overtime gives the same gross', () => {
  const shift = buildTimedShift(MONDAY, '09:00-19:00', { missedMealBreak: true });

  expect(findWageCause(buildRegionJob('us-ca'), [shift], 22000)).toEqual({
    kind: 'lineUnpaid',
    lineKind: 'missedMealBreak',
  });
});

it.each([
  ['deliveryPay', { deliveryRateCents: 150 }, { deliveryCount: 10 }],
  ['commission', { commission: { percent: 10, mode: 'added' } }, { salesCents: 15000 }],
])('names an unpaid %s that is missing from the overtime rate too', (lineKind, terms, values) => {
  const shifts = buildDailyShifts(MONDAY, [9, 9, 9, 9, 9], values);

  expect(findWageCause(buildJob(terms), shifts, 95000)).toEqual({ kind: 'lineUnpaid', lineKind });
});
