import { getPayday, getPaydayOffsetDays } from './payday';
import { getNextPayPeriod, getPayPeriod } from './payPeriod';

it.each([
  ['weekly', '01-17', ['01-29', '02-05', '02-12', '02-19']],
  ['monthly', '01-01', ['01-25', '02-25', '03-25', '04-25']],
  ['monthly', '02-01', ['02-25', '03-25', '04-25', '05-25']],
  ['monthly', '01-01', ['01-30', '02-28', '03-30', '04-30']],
  ['monthly', '02-01', ['02-28', '03-31', '04-30', '05-31']],
  ['monthly', '01-26', ['03-05', '04-05', '05-05', '06-05']],
  ['semimonthly', '02-01', ['02-10', '02-25', '03-10', '03-25']],
  ['semimonthly', '02-01', ['02-20', '03-05', '03-20', '04-05']],
  ['semimonthly', '02-01', ['02-28', '03-15', '03-31', '04-15']],
])('continues the first payday of %s periods from %s as %j', (payPeriod, start, expected) => {
  const schedule = { payPeriod, periodAnchor: `2027-${start}` };
  const periods = [getPayPeriod(schedule, schedule.periodAnchor)];
  while (periods.length < 4) periods.push(getNextPayPeriod(schedule, periods.at(-1)));
  const paydayOffsetDays = getPaydayOffsetDays(payPeriod, periods[0], `2027-${expected[0]}`);

  const paydays = periods.map((period) => getPayday({ payPeriod, paydayOffsetDays }, period));

  expect(paydays).toEqual(expected.map((monthDay) => `2027-${monthDay}`));
});

it('pays a period that is too short for its early payday on its last day', () => {
  const period = { start: '2027-03-01', end: '2027-03-03' };

  expect(getPayday({ payPeriod: 'monthly', paydayOffsetDays: -6 }, period)).toBe('2027-03-03');
});
