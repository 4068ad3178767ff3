import { buildJob } from '@test/builders/jobs';
import { buildBonus } from '@test/builders/payItems';
import { buildDailyShifts } from '@test/builders/shifts';
import { buildWeeklyStub } from '@test/builders/stubs';
import { buildStubRecords } from '@test/operations/stubCheck';

import { getStubHistory } from './stubQueries';

/** Each of the weeks from 2027-02-28, 03-07 and 03-14 pays 160.00. */
function getHistory(stubs) {
  const mondays = ['2027-03-01', '2027-03-08', '2027-03-15'];
  const shifts = mondays.flatMap((date) => buildDailyShifts(date, [8]));
  return getStubHistory(buildJob(), buildStubRecords(shifts, stubs));
}

it('lists the periods of the job, newest first', () => {
  const { periods } = getHistory([
    buildWeeklyStub('2027-02-28', 16000),
    buildWeeklyStub('2027-03-07', 16000, { jobId: 'job-2' }),
    buildWeeklyStub('2027-03-14', 16000),
  ]);

  expect(periods.map(({ range }) => range.start)).toEqual(['2027-03-14', '2027-02-28']);
});

it('leaves overpayments and rounding out of the unpaid total', () => {
  const { unpaidCents } = getHistory([
    buildWeeklyStub('2027-02-28', 15000),
    buildWeeklyStub('2027-03-07', 20000),
    buildWeeklyStub('2027-03-14', 15990),
  ]);

  expect(unpaidCents).toBe(1000);
});

it('counts only the newer of two stubs that share days', () => {
  const { unpaidCents } = getHistory([
    buildWeeklyStub('2027-03-14', 15000, { createdAtMs: 1 }),
    buildWeeklyStub('2027-03-07', 29500, { createdAtMs: 2, periodEnd: '2027-03-20' }),
  ]);

  expect(unpaidCents).toBe(2500);
});

describe('a cached comparison', () => {
  const job = buildJob();
  const records = buildStubRecords(buildDailyShifts('2027-03-15', [8]), [
    buildWeeklyStub('2027-03-14', 16000),
  ]);
  const getComparison = (changes) =>
    getStubHistory(job, { ...records, ...changes }).periods[0].comparison;

  it('is reused after a change to a later month', () => {
    const shiftsByMonth = {
      ...records.shiftsByMonth,
      '2027-06': buildDailyShifts('2027-06-01', [8]),
    };

    expect(getComparison({ shiftsByMonth })).toBe(getComparison());
  });

  it.each([
    ['shift', { shiftsByMonth: { '2027-03': buildDailyShifts('2027-03-15', [9]) } }],
    ['pay item', { payItems: [buildBonus('2027-03-15', 2000)] }],
  ])('is replaced after a change to a %s of its period', (_name, changes) => {
    getComparison();

    expect(getComparison(changes).unpaidCents).toBe(2000);
  });
});
