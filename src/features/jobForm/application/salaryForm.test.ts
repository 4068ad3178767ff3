import { findLegalMinimum } from '@/features/regions/domain/legalMinimum';
import { getRuleSet } from '@/features/regions/domain/ruleSets';

import { salaryFormSchema } from './salaryForm';

it.each([
  ['315.04', '8', 3938],
  ['66,00', '7:20', 900],
])('converts %s a day of %s hours to %i cents an hour', (amount, hours, expected) => {
  expect(salaryFormSchema.parse({ unit: 'day', amount, hours })).toBe(expected);
});

it.each([
  ['br', '1.621,00'],
  ['mx', '9,451.20'],
  ['co', '1750905'],
  ['pe', '1230'],
  ['do', '17701.25'],
])('converts the monthly minimum of %s to no less than its hourly one', (ruleSetId, amount) => {
  const { salary } = getRuleSet(ruleSetId);
  const values = { unit: 'month', amount, hours: String(salary.monthlyHours) };

  expect(salaryFormSchema.parse(values)).toBeGreaterThanOrEqual(
    findLegalMinimum({ ruleSetId, options: [], tipped: false }, '2026-12-01').minWageCents,
  );
});

it.each([
  ['day', '0'],
  ['day', '220'],
  ['month', '2200'],
])('rejects a %s of %s hours', (unit, hours) => {
  const { error } = salaryFormSchema.safeParse({ unit, amount: '100', hours });

  expect(error.issues).toMatchObject([{ message: `jobs.salary.${unit}.hoursRange` }]);
});
