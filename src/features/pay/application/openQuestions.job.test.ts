import { buildJob, buildRegionJob } from '@test/builders/jobs';
import { buildDailyShifts, buildPayRecords, buildTimedShift } from '@test/builders/shifts';

import { getMinimum } from '@/features/jobs/domain/minimumWage';

import { applyMinimumAnswer } from '../domain/questions/minimumQuestion';
import { applyRegionReview } from '../domain/questions/regionQuestion';
import { applyMidnightWorkday, confirmWorkday } from '../domain/questions/timeQuestions';
import { listOpenQuestions } from './openQuestions';

const WEEK = { start: '2027-01-10', end: '2027-01-16' };
const FORTY_HOURS = buildDailyShifts('2027-01-11', [8, 8, 8, 8, 8], { cashTipsCents: 15000 });

function listQuestions(job, shifts = FORTY_HOURS, period = WEEK) {
  return listOpenQuestions(job, buildPayRecords(shifts), period);
}

describe('region', () => {
  it("has Chicago's 158.40 at stake for an Illinois server at 9.00", () => {
    const job = buildJob({ ruleSetId: 'us-il', rateCents: 900, needsRegionReview: true });

    expect(listQuestions(job)).toMatchObject([{ kind: 'region', amountCents: 15840 }]);
  });

  it('is not asked in a state with no variant or option', () => {
    expect(listQuestions(buildJob({ ruleSetId: 'us-tx', needsRegionReview: true }))).toEqual([]);
  });

  it('comes before the minimum that depends on it', () => {
    const job = buildRegionJob('mx', { rateCents: 6000, needsRegionReview: true });

    expect(listQuestions(job).map(({ kind }) => kind)).toEqual(['region']);
  });

  it('keeps a typed minimum when a federal job gets its state', () => {
    const job = buildJob({ minimums: [{ minWageCents: 1800 }] });

    const reviewedJob = applyRegionReview(job, 'us', { ruleSetId: 'us-il', options: [] });

    expect(getMinimum(reviewedJob, WEEK.start).minWageCents).toBe(1800);
  });
});

describe('minimum', () => {
  const vermontJob = buildRegionJob('us-vt');

  function answerMinimum(job, answer, shifts, period) {
    return applyMinimumAnswer(job, listQuestions(job, shifts, period)[0], answer);
  }

  it("is asked from the period's start, with its wages at stake", () => {
    expect(listQuestions(vermontJob)).toEqual([
      { kind: 'minimum', date: '2027-01-10', roleId: 'main', amountCents: 80000 },
    ]);
  });

  it('is asked from the day on which the table becomes outdated inside the period', () => {
    const shifts = buildDailyShifts('2026-12-30', [8, 8, 0, 5]);

    expect(
      listQuestions(vermontJob, shifts, { start: '2026-12-27', end: '2027-01-02' }),
    ).toMatchObject([{ date: '2027-01-01', amountCents: 10000 }]);
  });

  it('is not asked in a period with no shifts', () => {
    expect(listQuestions(vermontJob, [])).toEqual([]);
  });

  it('stays answered where the user says that there is none', () => {
    expect(listQuestions(answerMinimum(buildRegionJob('ae'), { minWageCents: 0 }))).toEqual([]);
  });

  it("ends an answer for 2021 at the state's first row", () => {
    const job = answerMinimum(
      buildJob({ ruleSetId: 'us-il' }),
      { minWageCents: 1100, minCashWageCents: 660 },
      buildDailyShifts('2021-06-07', [8]),
      { start: '2021-06-06', end: '2021-06-12' },
    );

    expect(
      ['2022-12-31', '2023-01-01'].map((date) => getMinimum(job, date).minPaidRateCents),
    ).toEqual([660, 780]);
  });

  it("leaves another role's own reduced minimum alone", () => {
    const job = buildRegionJob('us-vt', {
      rates: [{ baseRateCents: 2000 }, { role: 'Trainee', baseRateCents: 1200 }],
      minimums: [{ roleId: 'name:Trainee', kind: 'reduced', minWageCents: 1200 }],
    });

    const answeredJob = answerMinimum(job, { minWageCents: 1480 });

    expect(
      ['main', 'name:Trainee'].map((id) => getMinimum(answeredJob, WEEK.end, id).minWageCents),
    ).toEqual([1480, 1200]);
  });
});

it("asks for a year's holidays, with the longest shift's differential at stake", () => {
  const job = buildJob({
    holidayDifferential: { kind: 'flat', amountCents: 200, startMinute: 0, endMinute: 0 },
  });

  expect(listQuestions(job, buildDailyShifts('2027-01-11', [4, 9]))).toEqual([
    { kind: 'holidays', date: '2027-01-12', amountCents: 1800 },
  ]);
});

describe('workday', () => {
  const job = buildRegionJob('us-ak');
  const shifts = [buildTimedShift('2027-01-11', '16:00-02:00')];

  it('has the overtime that a midnight start removes at stake', () => {
    expect(listQuestions(job, shifts)).toMatchObject([{ kind: 'workday', amountCents: -2000 }]);
  });

  it.each([
    ['a fixed workday', buildRegionJob('us-ak', { workdayStartMinute: 240 })],
    ['the answer midnight', applyMidnightWorkday(job)],
    ["the answer the shift's start", confirmWorkday(job)],
  ])('is settled by %s', (_description, settledJob) => {
    expect(listQuestions(settledJob, shifts)).toEqual([]);
  });
});
