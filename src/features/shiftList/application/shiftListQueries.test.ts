import { buildJob } from '@test/builders/jobs';
import { buildHoursShift, buildPayRecords } from '@test/builders/shifts';

import { getCalendarContent } from './calendarQueries';
import { listLatestGroups } from './shiftListQueries';

const weeklyJob = buildJob();

function buildShifts(...dates) {
  return dates.map((date) => buildHoursShift(date));
}

function listGroupDates(groups) {
  return groups.map((group) => group.entries.map(({ date }) => date));
}

it('groups each job by its own pay period', () => {
  const monthlyJob = buildJob({ id: 'job-2', payPeriod: 'monthly', periodAnchor: '2027-01-01' });
  const records = buildPayRecords([
    buildHoursShift('2027-03-15', { jobId: 'job-2' }),
    buildHoursShift('2027-03-16'),
  ]);

  expect(listLatestGroups([weeklyJob, monthlyJob], records, 30)).toMatchObject([
    { job: weeklyJob, period: { start: '2027-03-14', end: '2027-03-20' } },
    { job: monthlyJob, period: { start: '2027-03-01', end: '2027-03-31' } },
  ]);
});

it('completes the period in which shiftLimit is reached, and stops there', () => {
  const records = buildPayRecords(
    buildShifts('2027-03-01', '2027-03-08', '2027-03-09', '2027-03-15'),
  );

  expect(listGroupDates(listLatestGroups([weeklyJob], records, 2))).toEqual([
    ['2027-03-15'],
    ['2027-03-09', '2027-03-08'],
  ]);
});

it('lists the whole of a period that crosses the start of the month', () => {
  const records = buildPayRecords(buildShifts('2027-02-27', '2027-02-28', '2027-03-01'));

  expect(listGroupDates(getCalendarContent([weeklyJob], records, '2027-03').groups)).toEqual([
    ['2027-03-01', '2027-02-28'],
  ]);
});
