import { getPayday, getSchedulePayday } from '@/features/jobs/domain/payday';
import { getPayPeriod, getSchedulePeriod } from '@/features/jobs/domain/payPeriod';
import { createRegionAnswers } from '@/features/regions/domain/regionAnswers';
import { proposeRegion } from '@/features/regions/domain/regionDefaults';

import { createPaySchedule, proposeJob } from './jobDefaults';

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
  const job = proposeJob('job-1', createRegionAnswers(ruleSetId), 'USD', '2027-03-17');
  expect(getPayday(job, getPayPeriod(job, '2027-03-17'))).toBe('2027-03-26');
});

it.each([
  ['mx', 'semimonthly', '2027-03-15'],
  ['br', 'monthly', '2027-04-05'],
  ['us-ca', 'biweekly', '2027-03-19'],
])(
  'proposes that %s %s periods from Monday, March 1 are paid on %s',
  (ruleSetId, payPeriod, expected) => {
    const schedule = createPaySchedule({ ruleSetId, kind: payPeriod, periodAnchor: '2027-03-01' });
    expect(getSchedulePayday(schedule, getSchedulePeriod(schedule, '2027-03-01').end)).toBe(
      expected,
    );
  },
);
