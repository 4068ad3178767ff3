import { buildJob } from '@test/builders/jobs';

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
