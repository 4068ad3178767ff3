import { buildJob } from '@test/builders/jobs';
import { buildHoursShift, buildPayRecords } from '@test/builders/shifts';

import { getCalendarContent } from './calendarQueries';

it('totals each currency separately', () => {
  const jobs = [buildJob(), buildJob({ id: 'job-2' }), buildJob({ id: 'job-3', currency: 'MXN' })];
  const shifts = jobs.map((job) =>
    buildHoursShift('2027-03-15', { jobId: job.id, cashTipsCents: 5000 }),
  );

  expect(getCalendarContent(jobs, buildPayRecords(shifts), '2027-03').monthTotals.amounts).toEqual([
    { currency: 'USD', cents: 30000 },
    { currency: 'MXN', cents: 15000 },
  ]);
});

it('gives each day an intensity relative to the highest amount of the month', () => {
  const records = buildPayRecords([
    buildHoursShift('2027-03-15'),
    buildHoursShift('2027-03-16', { cashTipsCents: 30000 }),
  ]);

  const { totalsByDate } = getCalendarContent([buildJob()], records, '2027-03');

  expect(totalsByDate.get('2027-03-15').intensity).toBe(0.25);
  expect(totalsByDate.get('2027-03-16').intensity).toBe(1);
});
