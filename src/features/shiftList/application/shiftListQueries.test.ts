import { buildJob } from '@test/builders/jobs';
import { buildHoursShift, groupShiftsByMonth } from '@test/builders/shifts';

import { listLatestGroups, listMonthGroups } from './shiftListQueries';

const weeklyJob = buildJob();

function buildShifts(...dates) {
  return dates.map((date) => buildHoursShift(date));
}

function listGroupDates(groups) {
  return groups.map((group) => group.shifts.map((shift) => shift.date));
}

it('groups each job by its own pay period', () => {
  const monthlyJob = buildJob({ id: 'job-2', payPeriod: 'monthly', periodAnchor: '2027-01-01' });
  const shiftsByMonth = groupShiftsByMonth([
    buildHoursShift('2027-03-15', { jobId: 'job-2' }),
    buildHoursShift('2027-03-16'),
  ]);

  expect(listLatestGroups([weeklyJob, monthlyJob], shiftsByMonth, 30)).toMatchObject([
    { job: weeklyJob, period: { start: '2027-03-14', end: '2027-03-20' } },
    { job: monthlyJob, period: { start: '2027-03-01', end: '2027-03-31' } },
  ]);
});

it('completes the period in which shiftLimit is reached, and stops there', () => {
  const shiftsByMonth = groupShiftsByMonth(
    buildShifts('2027-03-01', '2027-03-08', '2027-03-09', '2027-03-15'),
  );

  expect(listGroupDates(listLatestGroups([weeklyJob], shiftsByMonth, 2))).toEqual([
    ['2027-03-15'],
    ['2027-03-09', '2027-03-08'],
  ]);
});

it('lists the whole of a period that crosses the start of the month', () => {
  const shiftsByMonth = groupShiftsByMonth(buildShifts('2027-02-27', '2027-02-28', '2027-03-01'));

  expect(listGroupDates(listMonthGroups([weeklyJob], shiftsByMonth, '2027-03'))).toEqual([
    ['2027-03-01', '2027-02-28'],
  ]);
});
