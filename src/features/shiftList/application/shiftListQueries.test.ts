import { buildJob } from '@test/builders/jobs';
import { buildHoursShift, groupShiftsByMonth } from '@test/builders/shifts';

import { listLatestGroups, listMonthGroups } from './shiftListQueries';

const weeklyJob = buildJob();

function buildRecords(shifts, unloadedMonths = []) {
  return { shiftsByMonth: groupShiftsByMonth(shifts), unloadedMonths };
}

function buildShifts(...dates) {
  return dates.map((date) => buildHoursShift(date));
}

function listGroupDates(groups) {
  return groups.map((group) => group.shifts.map((shift) => shift.date));
}

it('groups each job by its own pay period', () => {
  const monthlyJob = buildJob({ id: 'job-2', payPeriod: 'monthly', periodAnchor: '2027-01-01' });
  const records = buildRecords([
    buildHoursShift('2027-03-15', { jobId: 'job-2' }),
    buildHoursShift('2027-03-16'),
  ]);

  expect(listLatestGroups([weeklyJob, monthlyJob], records, 30)).toMatchObject([
    { job: weeklyJob, period: { start: '2027-03-14', end: '2027-03-20' } },
    { job: monthlyJob, period: { start: '2027-03-01', end: '2027-03-31' } },
  ]);
});

it('completes the period in which shiftLimit is reached, and stops there', () => {
  const records = buildRecords(buildShifts('2027-03-01', '2027-03-08', '2027-03-09', '2027-03-15'));

  expect(listGroupDates(listLatestGroups([weeklyJob], records, 2))).toEqual([
    ['2027-03-15'],
    ['2027-03-09', '2027-03-08'],
  ]);
});

it('omits a period that starts in an unloaded month', () => {
  const records = buildRecords(buildShifts('2027-03-01', '2027-03-15'), ['2027-02']);

  expect(listGroupDates(listLatestGroups([weeklyJob], records, 30))).toEqual([['2027-03-15']]);
});

it('lists the whole of a period that crosses the start of the month', () => {
  const records = buildRecords(buildShifts('2027-02-27', '2027-02-28', '2027-03-01'));

  expect(listGroupDates(listMonthGroups([weeklyJob], records, '2027-03'))).toEqual([
    ['2027-03-01', '2027-02-28'],
  ]);
});
