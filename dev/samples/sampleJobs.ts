import { createJob } from '@/features/jobs/domain/createJob';
import type { Job } from '@/features/jobs/domain/job.types';

export const SERVER_JOB = createJob({
  id: 'sample-server',
  name: 'Harbor Grill',
  employer: 'Harbor Grill LLC',
  employerAddress: '210 Seawall Blvd, Galveston, TX 77550',
  currency: 'USD',
  ruleSetId: 'us-tx',
  rates: [{ effectiveFrom: '2024-01-07', baseRateCents: 213 }],
  periodAnchor: '2024-01-07',
  tipOutRules: [{ id: 'sample-bar', name: 'Bar', kind: 'pctSales', percent: 3 }],
});

export const BARTENDER_JOB: Job = {
  ...SERVER_JOB,
  id: 'sample-bartender',
  name: 'The Copper Lantern',
  employer: 'Lantern Hospitality Inc.',
  employerAddress: '88 Grand Ave, Oakland, CA 94612',
  ruleSetId: 'us-ca',
  rates: [
    { role: 'Bartender', effectiveFrom: '2024-01-07', baseRateCents: 2100 },
    { role: 'Barback', effectiveFrom: '2024-01-07', baseRateCents: 1850 },
  ],
  payPeriod: 'biweekly',
  tipOutRules: [],
};
