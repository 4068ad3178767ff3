import { buildJob, buildPaySchedule } from '@test/builders/jobs';

import { addDays, listDates } from '@/utils/calendarDate';

import { getPayday } from './payday';
import { getNextPayPeriod, getPayPeriod } from './payPeriod';

it.each([
  ['weekly', '2027-01-03', '2027-01-09', '2027-01-03', '2027-01-09'],
  ['biweekly', '2027-01-03', '2027-01-02', '2026-12-20', '2027-01-02'],
  ['semimonthly', '2027-01-01', '2028-02-15', '2028-02-01', '2028-02-15'],
  ['semimonthly', '2027-01-01', '2028-02-16', '2028-02-16', '2028-02-29'],
  ['monthly', '2027-01-10', '2027-01-09', '2026-12-10', '2027-01-09'],
])(
  'finds the %s period anchored on %s that contains %s',
  (payPeriod, periodAnchor, date, start, end) => {
    expect(getPayPeriod(buildJob({ payPeriod, periodAnchor }), date)).toEqual({ start, end });
  },
);

it('leaves no gap or overlap around February for monthly periods anchored on January 31', () => {
  const job = buildJob({ payPeriod: 'monthly', periodAnchor: '2027-01-31' });
  const first = getPayPeriod(job, '2027-01-31');
  const second = getNextPayPeriod(job, first);

  expect([first, second, getNextPayPeriod(job, second)]).toEqual([
    { start: '2027-01-31', end: '2027-02-27' },
    { start: '2027-02-28', end: '2027-03-30' },
    { start: '2027-03-31', end: '2027-04-29' },
  ]);
});

describe('weekly pay that became semimonthly on March 17', () => {
  const job = buildJob({
    termChanges: [{ effectiveFrom: '2027-03-17', paySchedule: buildPaySchedule('semimonthly') }],
  });

  it.each([
    ['2027-03-07', '2027-03-13', '2027-03-19'],
    ['2027-03-14', '2027-03-16', '2027-03-22'],
    ['2027-03-17', '2027-03-31', '2027-04-05'],
  ])('has a period from %s to %s, paid on %s', (start, end, payday) => {
    const period = getPayPeriod(job, end);

    expect([period, getPayday(job, period)]).toEqual([{ start, end }, payday]);
  });
});

it.each([
  ['weekly', 'weekly'],
  ['weekly', 'biweekly'],
  ['biweekly', 'semimonthly'],
  ['semimonthly', 'monthly'],
  ['monthly', 'weekly'],
])('leaves no gap or overlap when %s pay becomes %s for nine days', (payPeriod, newPayPeriod) => {
  const job = buildJob({
    payPeriod,
    termChanges: [
      { effectiveFrom: '2027-03-10', paySchedule: buildPaySchedule(newPayPeriod, '2027-03-01') },
      { effectiveFrom: '2027-03-19', paySchedule: buildPaySchedule(payPeriod) },
    ],
  });

  for (const date of listDates({ start: '2027-02-01', end: '2027-04-30' })) {
    const previousPeriod = getPayPeriod(job, addDays(date, -1));
    const expected = date > previousPeriod.end ? { start: date } : previousPeriod;
    expect(getPayPeriod(job, date)).toMatchObject(expected);
  }
});
