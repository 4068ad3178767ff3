import { buildJob } from '@test/builders/jobs';
import { buildBonus, buildTipPayout } from '@test/builders/payItems';
import { buildHoursShift, buildPayRecords, buildTimedShift } from '@test/builders/shifts';

import { getStats } from './statsQueries';

const FRIDAY = '2027-03-12';

function queryStats(shifts, { payItems = [], jobs = [buildJob()] } = {}) {
  const records = buildPayRecords(shifts, payItems);
  return getStats({ jobs, records, periodKind: 'month', today: '2027-03-19', firstWeekday: 0 });
}

it.each([false, true])(
  'keeps a Friday at 50.00 an hour beside a job with no tips (tipped: %s)',
  (tipped) => {
    const jobs = [buildJob(), buildJob({ id: 'warehouse', tipped })];
    const shifts = [
      buildHoursShift(FRIDAY, { cashTipsCents: 25000 }),
      buildHoursShift(FRIDAY, { jobId: 'warehouse', hours: 8 }),
    ];

    expect(queryStats(shifts, { jobs }).tips.bestWeekday.hourlyCents).toBe(5000);
  },
);

it("counts a payout in its shifts' hourly tips", () => {
  const payItems = [buildTipPayout({ start: '2027-03-07', end: '2027-03-13' }, 10000)];

  expect(queryStats([buildHoursShift(FRIDAY)], { payItems }).tips.bestWeekday.hourlyCents).toBe(
    2000,
  );
});

it('has earnings for a job with only a bonus', () => {
  expect(queryStats([], { payItems: [buildBonus(FRIDAY, 5000)] }).earnings.wagesCents).toBe(5000);
});

it.each([
  ['13:59-18:00', 'lunch'],
  ['14:00-22:00', 'dinner'],
  ['00:30-05:00', 'dinner'],
])('counts a shift of %s as %s', (times, daypart) => {
  const shift = buildTimedShift(FRIDAY, times, { cashTipsCents: 5000 });

  expect(queryStats([shift]).tips.dayparts).toMatchObject([{ daypart }]);
});

it('gives an hours-only shift no daypart', () => {
  expect(queryStats([buildHoursShift(FRIDAY, { cashTipsCents: 5000 })]).tips.dayparts).toEqual([]);
});
