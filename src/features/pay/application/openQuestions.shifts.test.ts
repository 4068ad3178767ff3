import { buildRegionJob } from '@test/builders/jobs';
import { buildHoursShift, buildPayRecords, buildTimedShift } from '@test/builders/shifts';

import { listOpenQuestions } from './openQuestions';

const DATE = '2027-01-11';
const WEEK = { start: '2027-01-10', end: '2027-01-16' };

function findQuestion(kind, job, shifts) {
  return listOpenQuestions(job, buildPayRecords(shifts), WEEK).find(
    (question) => question.kind === kind,
  );
}

/** `times` and each of the unpaid `breakTimes` are `HH:mm-HH:mm`. */
function buildShiftWithBreaks(times, breakTimes, overrides) {
  const breaks = breakTimes
    .map((text) => text.split('-'))
    .map(([start, end]) => ({ start: `${DATE} ${start}`, end: `${DATE} ${end}`, paid: false }));
  return buildTimedShift(DATE, times, { breaks, ...overrides });
}

describe('mealBreak', () => {
  const job = buildRegionJob('us-ca');

  it.each([
    ['09:00-14:00', [], undefined],
    ['09:00-14:01', [], 2000],
    ['09:00-17:00', ['14:00-14:30'], undefined],
    ['09:00-17:00', ['14:01-14:31'], 2000],
    ['09:00-17:00', ['13:00-13:29'], 2000],
    ['09:00-17:00', ['11:00-11:25', '14:25-14:55'], undefined],
    ['09:00-19:30', ['13:00-13:30'], undefined],
    ['09:00-19:31', ['13:00-13:30'], 2000],
    ['09:00-21:00', ['13:00-13:30', '19:30-20:00'], undefined],
  ])('for %s with the breaks %j, has %s at stake', (times, breakTimes, expected) => {
    expect(
      findQuestion('mealBreak', job, [buildShiftWithBreaks(times, breakTimes)])?.amountCents,
    ).toBe(expected);
  });

  it('uses the unrounded punches', () => {
    const roundingJob = buildRegionJob('us-ca', { roundingMinutes: 15 });

    expect(
      findQuestion('mealBreak', roundingJob, [buildTimedShift(DATE, '09:00-14:05')]).amountCents,
    ).toBe(2000);
  });

  it.each([
    ['13:30-17:00', undefined],
    ['13:10-17:00', 2000],
  ])('for 09:00-13:00 and a second shift %s, has %s at stake', (times, expected) => {
    const shifts = [buildTimedShift(DATE, '09:00-13:00'), buildTimedShift(DATE, times)];

    expect(findQuestion('mealBreak', job, shifts)?.amountCents).toBe(expected);
  });

  it('is asked for an hours-only shift of over 5 hours', () => {
    const shifts = [buildHoursShift(DATE, { hours: 6 })];

    expect(findQuestion('mealBreak', job, shifts).shifts).toEqual(shifts);
  });

  it.each([{ missedMealBreak: true }, { answeredQuestions: ['mealBreak'] }])(
    'is settled by %j',
    (answer) => {
      expect(
        findQuestion('mealBreak', job, [buildTimedShift(DATE, '09:00-17:00', answer)]),
      ).toBeUndefined();
    },
  );

  it('is not asked in another state', () => {
    expect(
      findQuestion('mealBreak', buildRegionJob('us-nv'), [buildTimedShift(DATE, '09:00-17:00')]),
    ).toBeUndefined();
  });
});

describe('shortBreaks', () => {
  const shifts = [
    buildShiftWithBreaks('09:00-19:00', ['10:00-10:10', '13:00-13:21', '16:00-16:20']),
  ];

  it('values the breaks of 20 minutes or less, overtime included', () => {
    expect(findQuestion('shortBreaks', buildRegionJob('us-ca'), shifts).amountCents).toBe(1500);
  });

  it('values a short break that replaces the automatic meal break', () => {
    const job = buildRegionJob('us-tx', { autoMealBreak: { minutes: 30, afterMinutes: 360 } });
    const shift = buildShiftWithBreaks('09:00-17:00', ['12:00-12:15']);

    expect(findQuestion('shortBreaks', job, [shift]).amountCents).toBe(500);
  });

  it('leaves such a California shift to the meal break question', () => {
    const job = buildRegionJob('us-ca', { autoMealBreak: { minutes: 30, afterMinutes: 360 } });
    const shift = buildShiftWithBreaks('09:00-17:00', ['12:00-12:15']);

    expect(listOpenQuestions(job, buildPayRecords([shift]), WEEK)).toMatchObject([
      { kind: 'mealBreak' },
    ]);
  });

  it('is not asked outside US rules', () => {
    expect(findQuestion('shortBreaks', buildRegionJob('gb'), shifts)).toBeUndefined();
  });
});

describe('timeOfDay', () => {
  const nightDifferential = { kind: 'flat', amountCents: 200, startMinute: 1320, endMinute: 360 };
  const autoMealBreak = { minutes: 30, afterMinutes: 240 };

  it.each([
    ['a night differential', 'us', { nightDifferential }, 1000],
    [
      'a night differential and an automatic break',
      'us',
      { nightDifferential, autoMealBreak },
      1000,
    ],
    ['a statutory night premium', 'do', { rateCents: 10000 }, 7500],
    ['a night allowance', 'au-hospitality', { rateCents: 3000, variantId: 'nsw' }, 2210],
    ['pay that no window changes', 'us', {}, undefined],
    ['a night premium only on overtime', 'ae', {}, undefined],
  ])(
    'values 5 hours with no clock times under %s',
    (_description, ruleSetId, overrides, expected) => {
      const job = buildRegionJob(ruleSetId, overrides);

      expect(findQuestion('timeOfDay', job, [buildHoursShift(DATE)])?.amountCents).toBe(expected);
    },
  );

  it('lists only the shifts with no answer', () => {
    const shifts = [
      buildHoursShift(DATE, { answeredQuestions: ['timeOfDay'] }),
      buildHoursShift('2027-01-12'),
    ];

    expect(
      findQuestion('timeOfDay', buildRegionJob('us', { nightDifferential }), shifts).shifts,
    ).toEqual([shifts[1]]);
  });
});
