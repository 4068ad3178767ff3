import { buildGoal } from '@test/builders/goals';
import { buildJob } from '@test/builders/jobs';
import { buildBonus } from '@test/builders/payItems';
import { buildHoursShift, buildPayRecords } from '@test/builders/shifts';

import { getGoalProgress } from './goalQueries';

const JOBS = [buildJob(), buildJob({ id: 'job-2' }), buildJob({ id: 'job-3', currency: 'MXN' })];

/** Builds a shift with 100.00 in wages. */
function buildTipShift(date, cashTipsCents, jobId = 'job-1') {
  return buildHoursShift(date, { cashTipsCents, jobId });
}

function queryProgress(shifts, goal = buildGoal()) {
  return getGoalProgress({ jobs: JOBS, ...buildPayRecords(shifts) }, goal);
}

it.each([
  ['tips', 4000],
  ['earnings', 14000],
])('counts toward a goal of kind %s %i cents of one shift', (kind, expected) => {
  const shifts = [buildTipShift('2027-03-01', 4000)];

  expect(queryProgress(shifts, buildGoal({ kind })).earnedCents).toBe(expected);
});

it('counts only the jobs in the currency of the goal', () => {
  const shifts = JOBS.map((job) => buildTipShift('2027-03-01', 4000, job.id));

  expect(queryProgress(shifts).earnedCents).toBe(8000);
});

it.each([
  [99999, 99],
  [100000, 100],
  [125000, 125],
])('reports %i of 100000 cents as %i percent', (cents, expected) => {
  expect(queryProgress([buildTipShift('2027-03-01', cents)]).percent).toBe(expected);
});

it('estimates 4 more shifts for 550.00 at the 150.00 average of 3 shifts this month', () => {
  const marchShifts = [1, 2, 3].map((day) => buildTipShift(`2027-03-0${day}`, 15000));

  expect(queryProgress([buildTipShift('2027-02-01', 0), ...marchShifts]).remainingShiftCount).toBe(
    4,
  );
});

it('includes last month in the average with fewer than 3 shifts this month', () => {
  const shifts = [buildTipShift('2027-02-01', 50000), buildTipShift('2027-03-01', 10000)];

  expect(queryProgress(shifts).remainingShiftCount).toBe(3);
});

it('gives no estimate with an average of 0', () => {
  expect(queryProgress([buildTipShift('2027-03-01', 0)]).remainingShiftCount).toBeUndefined();
});

it('counts a bonus toward the goal, but not in the average shift', () => {
  const records = {
    jobs: [buildJob()],
    ...buildPayRecords([buildHoursShift('2027-03-15')], [buildBonus('2027-03-16', 50000)]),
  };

  expect(
    getGoalProgress(records, buildGoal({ kind: 'earnings', targetCents: 100000 })),
  ).toMatchObject({ earnedCents: 60000, remainingShiftCount: 4 });
});
