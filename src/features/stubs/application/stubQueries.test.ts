import { buildJob } from '@test/builders/jobs';
import { buildDailyShifts, buildPayRecords } from '@test/builders/shifts';
import { buildWeeklyStub } from '@test/builders/stubs';

import { getStubHistory } from './stubQueries';

/** Each of the weeks from 2027-02-28, 03-07 and 03-14 pays 160.00. */
function getHistory(stubs) {
  const mondays = ['2027-03-01', '2027-03-08', '2027-03-15'];
  const shifts = mondays.flatMap((date) => buildDailyShifts(date, [8]));
  return getStubHistory(buildJob(), buildPayRecords(shifts), stubs);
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
