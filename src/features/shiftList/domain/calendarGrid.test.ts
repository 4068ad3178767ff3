import { buildJob, buildShift } from '@test/builders';

import { listCalendarWeeks, sumNetTipsByCurrency } from './calendarGrid';

it.each([
  [0, '2027-01-31', '2027-03-06'],
  [1, '2027-02-01', '2027-02-28'],
  [6, '2027-01-30', '2027-03-05'],
])('with firstWeekday %i, spans February 2027 from %s to %s', (firstWeekday, start, end) => {
  const dates = listCalendarWeeks('2027-02', firstWeekday).flat();

  expect([dates[0], dates.at(-1)]).toEqual([start, end]);
});

it('totals each currency separately', () => {
  const jobs = [buildJob(), buildJob({ id: 'job-2' }), buildJob({ id: 'job-3', currency: 'MXN' })];
  const shifts = jobs.map((job) => buildShift({ jobId: job.id, cashTipsCents: 5000 }));

  expect(sumNetTipsByCurrency(jobs, shifts)).toEqual([
    { currency: 'USD', cents: 10000 },
    { currency: 'MXN', cents: 5000 },
  ]);
});
