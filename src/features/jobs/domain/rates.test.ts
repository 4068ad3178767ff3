import { buildJob } from '@test/builders/jobs';

import { getRate } from './rates';

const rates = [
  { role: 'Server', effectiveFrom: '2026-06-01', baseRateCents: 1500 },
  { role: 'Bar', effectiveFrom: '2026-09-01', baseRateCents: 1900 },
  { role: 'Server', effectiveFrom: '2027-01-01', baseRateCents: 1700 },
];

it.each([
  ['the earliest row for an earlier date', 'Server', '2020-01-01', 1500],
  ['the old row on the day before a raise', 'Server', '2026-12-31', 1500],
  ['the new row on the day of a raise', 'Server', '2027-01-01', 1700],
  ['the row of the given role', 'Bar', '2027-01-01', 1900],
  ['the row of the first role for an unknown role', 'Host', '2027-01-01', 1700],
])('returns %s', (_description, role, date, baseRateCents) => {
  expect(getRate(buildJob({ rates }), `name:${role}`, date).baseRateCents).toBe(baseRateCents);
});
