import { buildJob, buildRegionJob } from '@test/builders/jobs';
import { buildPaidLeave } from '@test/builders/payItems';
import { buildDailyShifts, buildShift, buildTimedShift } from '@test/builders/shifts';
import { buildWeeklyStub } from '@test/builders/stubs';
import { checkStub } from '@test/operations/stubCheck';

import { confirmWorkday } from '@/features/pay/domain/questions/timeQuestions';

const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';

describe('45 hours at 20.00, which pay 950.00', () => {
  const shifts = buildDailyShifts(MONDAY, [9, 9, 9, 9, 9]);
  const checkAmounts = (grossCents, amounts, records) =>
    checkStub(buildJob(), shifts, buildWeeklyStub(SUNDAY, grossCents, amounts), records);

  it.each([
    [95000, 'match', 0],
    [94951, 'match', 0],
    [95049, 'match', 0],
    [94950, 'short', 50],
    [94000, 'short', 1000],
    [96000, 'over', 0],
  ])('classifies a gross of %i as %s', (grossCents, outcome, unpaidCents) => {
    expect(checkAmounts(grossCents)).toMatchObject({ outcome, unpaidCents });
  });

  it('matches only so far when the pay is right and the hours are not', () => {
    expect(checkAmounts(95000, { workedMinutes: 2400 })).toMatchObject({
      outcome: 'matchSoFar',
      uncheckedReasons: ['differentHours'],
    });
  });

  it.each([95000, 50000])('gives no verdict on %i in a damaged month', (grossCents) => {
    expect(checkAmounts(grossCents, {}, { damagedMonths: ['2027-01'] })).toMatchObject({
      outcome: 'inconclusive',
      unpaidCents: 0,
      uncheckedReasons: ['damagedRecords'],
    });
  });

  it('leaves the wages unchecked beside a shift of unknown length', () => {
    const importedShift = buildShift({ date: '2027-01-16', time: { kind: 'unknown' } });

    expect(
      checkStub(buildJob(), [...shifts, importedShift], buildWeeklyStub(SUNDAY, 95000)),
    ).toMatchObject({ outcome: 'inconclusive', uncheckedReasons: ['unknownHours'] });
  });

  describe('and 160.00 of logged leave', () => {
    const records = { payItems: [buildPaidLeave('2027-01-16', 16000, { minutes: 480 })] };

    it('matches a gross that includes the leave', () => {
      expect(checkAmounts(111000, {}, records).outcome).toBe('match');
    });

    it.each([45, 53])('matches a stub that lists %i hours', (hours) => {
      expect(checkAmounts(111000, { workedMinutes: hours * 60 }, records).outcome).toBe('match');
    });

    it.each([
      [111000, undefined, 'inconclusive', 0],
      [111000, true, 'match', 0],
      [111000, false, 'short', 16000],
      [127000, undefined, 'inconclusive', 0],
      [127000, false, 'match', 0],
      [101000, undefined, 'short', 10000],
    ])(
      'reads %i with 160.00 of other pay and isOtherPayLogged %s as %s',
      (grossCents, isOtherPayLogged, outcome, unpaidCents) => {
        expect(
          checkAmounts(grossCents, { otherPayCents: 16000, isOtherPayLogged }, records),
        ).toMatchObject({ outcome, unpaidCents });
      },
    );
  });

  it.each([
    [undefined, 95000, 'inconclusive'],
    [undefined, 92500, 'inconclusive'],
    [true, 95000, 'match'],
    [true, 92500, 'short'],
    [false, 92500, 'match'],
  ])(
    'with 25.00 of meals and isMealDeductionListed %s, reads %i as %s',
    (isMealDeductionListed, grossCents, expected) => {
      const job = buildJob({ mealDeductionCents: 500, isMealDeductionListed });

      expect(checkStub(job, shifts, buildWeeklyStub(SUNDAY, grossCents)).outcome).toBe(expected);
    },
  );
});

describe('a stub of 8 hours at 18.00', () => {
  const checkLog = (times, grossCents = 14400) =>
    checkStub(
      buildJob({ rateCents: 1800 }),
      [buildTimedShift(MONDAY, times)],
      buildWeeklyStub(SUNDAY, grossCents, { workedMinutes: 480 }),
    );

  it('calls the 0.60 of a log that is 2 minutes longer a clock difference', () => {
    expect(checkLog('09:00-17:02')).toMatchObject({
      outcome: 'match',
      parts: [{ adjustments: [{ kind: 'clockDifference', amountCents: 60 }] }],
    });
  });

  it('matches a log that is 2 minutes shorter', () => {
    expect(checkLog('09:00-16:58').outcome).toBe('match');
  });

  it('counts the 0.90 of a log that is 3 minutes longer', () => {
    expect(checkLog('09:00-17:03').unpaidCents).toBe(90);
  });

  it('counts a shortage beyond the clock difference', () => {
    expect(checkLog('09:00-17:02', 13400).unpaidCents).toBe(1000);
  });
});

it.each(['JPY', 'CLP'])('matches 8,241 %s to an exact 8,241.67', (currency) => {
  const minimums = [{ minWageCents: 0 }];
  const job = buildRegionJob('custom', { currency, rateCents: 115000, minimums });
  const shifts = [buildTimedShift(MONDAY, '09:00-16:10')];

  expect(checkStub(job, shifts, buildWeeklyStub(SUNDAY, 824100)).outcome).toBe('match');
});

it('matches only so far while the minimum is an open question', () => {
  const job = buildRegionJob('custom');

  expect(
    checkStub(job, buildDailyShifts(MONDAY, [8]), buildWeeklyStub(SUNDAY, 16000)),
  ).toMatchObject({ outcome: 'matchSoFar', uncheckedReasons: ['openQuestion'] });
});

it('asks whether other pay is the expected premium for a missed meal break', () => {
  const shift = buildTimedShift(MONDAY, '09:00-17:00', { missedMealBreak: true });
  const stub = buildWeeklyStub(SUNDAY, 18000, { otherPayCents: 2000 });

  expect(checkStub(buildRegionJob('us-ca'), [shift], stub)).toMatchObject({
    unpaidCents: 0,
    questions: [{ kind: 'isOtherPayLogged', amountCents: 2000 }],
  });
});

it.each([
  [22000, true, 'inconclusive'],
  [22000, false, 'short'],
  [21000, true, 'short'],
])(
  'reads %i for 11 hours in New York, with needsOptionAnswer %s, as %s',
  (grossCents, needsOptionAnswer, expected) => {
    const job = buildRegionJob('us-ny', { needsOptionAnswer });
    const shift = buildTimedShift(MONDAY, '09:00-20:00');

    expect(checkStub(job, [shift], buildWeeklyStub(SUNDAY, grossCents)).outcome).toBe(expected);
  },
);

describe('a shift from 23:00 to 07:00 on the period’s last day, at 20.00', () => {
  const shifts = [buildTimedShift('2027-01-16', '23:00-07:00')];
  const checkGross = (job, grossCents) =>
    checkStub(job, shifts, buildWeeklyStub(SUNDAY, grossCents));

  it('is not short while a workday from midnight would make the stub right', () => {
    expect(checkGross(buildJob(), 2000)).toMatchObject({ outcome: 'inconclusive', unpaidCents: 0 });
  });

  it('is short once the user confirms the workday', () => {
    expect(checkGross(confirmWorkday(buildJob()), 2000)).toMatchObject({
      outcome: 'short',
      unpaidCents: 14000,
    });
  });
});

describe('160.00 of wages and 50.00 of distance reimbursement', () => {
  const job = buildJob({ distanceRate: { rateCents: 50, unit: 'mi' } });
  const shifts = buildDailyShifts(MONDAY, [8], { distance: { value: 100, unit: 'mi' } });

  it.each([
    [16000, {}, 'match', 0],
    [19000, {}, 'inconclusive', 0],
    [19000, { otherPayCents: 5000 }, 'short', 2000],
    [19000, { otherPayCents: 0 }, 'over', 0],
    [21000, { otherPayCents: 5000 }, 'match', 0],
  ])('reads a gross of %i with %j as %s', (grossCents, amounts, outcome, unpaidCents) => {
    const stub = buildWeeklyStub(SUNDAY, grossCents, amounts);

    expect(checkStub(job, shifts, stub)).toMatchObject({ outcome, unpaidCents });
  });
});
