import { getPayday } from '@/features/jobs/domain/payday';
import { getPayPeriod } from '@/features/jobs/domain/payPeriod';

import { proposeJob, proposePaydayOffsetDays, proposeRegion } from './jobDefaults';

it.each([
  ['US', 'America/New_York', 'en', 'us', 'USD'],
  ['US', 'America/Anchorage', 'en', 'us-ak', 'USD'],
  ['US', 'America/Vancouver', 'en', 'us', 'USD'],
  ['PR', 'America/Puerto_Rico', 'es', 'us-pr', 'USD'],
  ['CA', 'America/Toronto', 'en', 'ca-on', 'CAD'],
  ['CA', 'America/Toronto', 'fr', 'ca-qc', 'CAD'],
  ['CA', 'America/Vancouver', 'en', 'ca-bc', 'CAD'],
  ['BR', 'America/Sao_Paulo', 'pt', 'br', 'BRL'],
  ['CH', 'Europe/Zurich', 'fr', 'custom', 'CHF'],
  [null, 'UTC', 'en', 'custom', 'CHF'],
])(
  'maps region %s in %s and %s to %s in %s',
  (regionCode, timeZone, language, ruleSetId, currency) => {
    const device = { regionCode, timeZone, languageCodes: [language], currencyCode: 'CHF' };
    expect(proposeRegion(device)).toEqual({ ruleSetId, currency });
  },
);

it.each(['us', 'gb'])('proposes the Friday after the week as the payday under %s', (ruleSetId) => {
  const job = proposeJob('job-1', { ruleSetId, currency: 'USD' }, '2027-03-17');
  expect(getPayday(job, getPayPeriod(job, '2027-03-17'))).toBe('2027-03-26');
});

it.each([
  ['mx', 'semimonthly', 0],
  ['br', 'monthly', 5],
  ['us-ca', 'biweekly', 5],
])(
  'proposes that %s %s periods from Monday, March 1 are paid %i days after their end',
  (ruleSetId, payPeriod, expected) => {
    expect(proposePaydayOffsetDays({ ruleSetId, payPeriod, periodAnchor: '2027-03-01' })).toBe(
      expected,
    );
  },
);
