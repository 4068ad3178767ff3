import { buildJob, buildPaySchedule } from '@test/builders/jobs';

import { getPayday } from './payday';
import { getNextPayPeriod, getPayPeriod } from './payPeriod';

const buildPayday = (monthOffset, dayOfMonth) => ({ monthOffset, dayOfMonth });

it.each([
  ['weekly', '01-17', ['01-29', '02-05', '02-12', '02-19'], { paydayOffsetDays: 6 }],
  ['monthly', '01-01', ['01-28', '02-28', '03-28', '04-28'], { payday: buildPayday(0, 28) }],
  ['monthly', '01-01', ['01-30', '02-28', '03-30', '04-30'], { payday: buildPayday(0, 30) }],
  ['monthly', '02-01', ['02-28', '03-31', '04-30', '05-31'], { payday: buildPayday(0, 31) }],
  ['monthly', '01-29', ['03-05', '04-05', '05-05', '06-05'], { payday: buildPayday(2, 5) }],
  [
    'semimonthly',
    '02-01',
    ['03-01', '03-15', '04-01', '04-15'],
    { firstHalfPayday: buildPayday(1, 1), secondHalfPayday: buildPayday(1, 15) },
  ],
])('pays %s periods from %s on %j', (kind, start, expected, paydays) => {
  const job = buildJob({ paySchedule: buildPaySchedule(kind, `2027-${start}`, paydays) });
  const periods = [getPayPeriod(job, `2027-${start}`)];
  while (periods.length < 4) periods.push(getNextPayPeriod(job, periods.at(-1)));
  expect(periods.map((period) => getPayday(job, period).slice(5))).toEqual(expected);
});

it('pays a period that is too short for its early payday on its last day', () => {
  const paySchedule = buildPaySchedule('monthly', '2027-03-01', { payday: buildPayday(0, 25) });
  const job = buildJob({ termChanges: [{ effectiveFrom: '2027-03-28', paySchedule }] });
  expect(getPayday(job, getPayPeriod(job, '2027-03-28'))).toBe('2027-03-31');
});
