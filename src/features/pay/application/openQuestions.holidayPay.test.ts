import { buildRegionJob } from '@test/builders/jobs';
import { buildDailyShifts, buildHoursShift, buildPayRecords } from '@test/builders/shifts';

import { addDays } from '@/utils/calendarDate';

import { listOpenQuestions } from './openQuestions';

/** A Monday, and the only holiday of its week in all four provinces. */
const HOLIDAY = '2027-05-24';
const WEEK = { start: '2027-05-23', end: '2027-05-29' };

/** Builds one week from Monday for each entry of `weeklyHours`. The last ends before the holiday. */
function buildWeeks(weeklyHours, overrides) {
  return weeklyHours.flatMap((dailyHours, index) =>
    buildDailyShifts(addDays(HOLIDAY, (index - weeklyHours.length) * 7), dailyHours, overrides),
  );
}

function buildPaidLeave(date, amountCents) {
  return {
    kind: 'paidLeave',
    id: date,
    jobId: 'job-1',
    date,
    amountCents,
    createdAtMs: 0,
    updatedAtMs: 0,
  };
}

function findProposedCents(job, shifts, payItems) {
  return listOpenQuestions(job, buildPayRecords(shifts, payItems), WEEK).find(
    ({ kind }) => kind === 'holidayPay',
  )?.amountCents;
}

describe('Ontario', () => {
  const job = buildRegionJob('ca-on');

  it('proposes 70.20 for weeks of 400, 0, 450 and 500 with a 4% supplement', () => {
    const shifts = [
      ...buildWeeks([[10, 10], [], [10, 10], []]),
      buildHoursShift('2027-05-12', { hours: 2.5 }),
      ...buildWeeks([[10, 10, 5]]),
    ];

    expect(findProposedCents(buildRegionJob('ca-on', { wageSupplementPercent: 4 }), shifts)).toBe(
      7020,
    );
  });

  it('leaves out overtime hours', () => {
    expect(findProposedCents(job, buildWeeks([[10, 10, 10, 10, 10]]))).toBe(4400);
  });

  it("leaves out the holiday's own workweek", () => {
    expect(findProposedCents(job, [buildHoursShift('2027-05-23')])).toBe(0);
  });

  it('leaves out earlier paid leave', () => {
    expect(findProposedCents(job, buildWeeks([[10]]), [buildPaidLeave('2027-05-18', 16000)])).toBe(
      1000,
    );
  });

  it.each([
    [false, 1500],
    [true, 1000],
  ])('with a bonus of 100.00 and isDiscretionary %s, proposes %i', (isDiscretionary, expected) => {
    const bonus = { ...buildPaidLeave('2027-05-18', 10000), kind: 'bonus', isDiscretionary };

    expect(findProposedCents(job, buildWeeks([[10]]), [bonus])).toBe(expected);
  });

  it.each([
    ['was declined', { answeredHolidayPayDates: [HOLIDAY] }, []],
    ['was removed', { removedHolidays: [HOLIDAY] }, []],
    ['already has paid leave', {}, [buildPaidLeave(HOLIDAY, 5000)]],
  ])('proposes nothing for a holiday that %s', (_description, overrides, payItems) => {
    expect(
      findProposedCents(buildRegionJob('ca-on', overrides), buildWeeks([[10]]), payItems),
    ).toBeUndefined();
  });
});

it.each(['ca-on', 'ca-qc', 'ca-bc', 'ca-ab'])(
  'asks without an amount under %s when the log begins on the holiday',
  (ruleSetId) => {
    expect(findProposedCents(buildRegionJob(ruleSetId), [buildHoursShift(HOLIDAY)])).toBe(0);
  },
);

it.each([
  [1, true],
  [4, false],
])('with %i of 4 weeks logged, sets isLogShort to %s', (weekCount, isLogShort) => {
  const records = buildPayRecords(buildWeeks(Array(weekCount).fill([6])));

  expect(listOpenQuestions(buildRegionJob('ca-qc'), records, WEEK)).toMatchObject([{ isLogShort }]);
});

it('does not ask when a whole log has too few days to qualify', () => {
  const shifts = [...buildWeeks(Array(5).fill([6])), buildHoursShift(HOLIDAY)];

  expect(findProposedCents(buildRegionJob('ca-bc'), shifts)).toBeUndefined();
});

it('proposes 72.70 in Québec for 1,254 of wages and 200 of tips', () => {
  const job = buildRegionJob('ca-qc', { tipped: true, rateCents: 1900 });
  const shifts = buildWeeks(
    [
      [8, 8],
      [8, 8],
      [8, 8],
      [9, 9],
    ],
    { cashTipsCents: 2500 },
  );

  expect(findProposedCents(job, shifts)).toBe(7270);
});

describe('British Columbia', () => {
  const job = buildRegionJob('ca-bc');
  const fourteenDays = buildWeeks([
    [6, 6, 6, 6],
    [6, 6, 6, 6, 6],
    [6, 6, 6, 6, 6],
  ]);

  it('proposes 120.00 for 2,400 over 20 days', () => {
    expect(findProposedCents(job, buildWeeks(Array(4).fill([6, 6, 6, 6, 6])))).toBe(12000);
  });

  it('proposes nothing for 14 days', () => {
    expect(findProposedCents(job, fourteenDays)).toBeUndefined();
  });

  it('counts a day of paid leave and its amount', () => {
    expect(findProposedCents(job, fourteenDays, [buildPaidLeave('2027-05-07', 15000)])).toBe(12200);
  });
});

describe('Alberta', () => {
  const job = buildRegionJob('ca-ab');

  it('proposes 120.00 for 1,920 over 16 days, after 5 worked Mondays', () => {
    expect(
      findProposedCents(job, buildWeeks([[8], [], [], [], [], ...Array(4).fill([6, 6, 6, 6])])),
    ).toBe(12000);
  });

  it('proposes nothing after 4 worked Mondays in 9 weeks', () => {
    expect(
      findProposedCents(job, buildWeeks([[8], [], [], [], [], [], ...Array(4).fill([6, 6, 6, 6])])),
    ).toBeUndefined();
  });
});
