import { createJob, createRole, createTerms } from '@/features/jobs/domain/createJob';
import type { Job } from '@/features/jobs/domain/job.types';

export const SERVER_JOB = createJob({
  id: 'sample-server',
  name: 'Harbor Grill',
  employer: 'Harbor Grill LLC',
  employerAddress: '210 Seawall Blvd, Galveston, TX 77550',
  currency: 'USD',
  terms: [
    createTerms({
      ruleSetId: 'us-tx',
      tipPaymentMethod: 'paycheck',
      tipOutSource: 'cardTips',
      paySchedule: { kind: 'weekly', periodAnchor: '2024-01-07', paydayOffsetDays: 6 },
    }),
  ],
  roles: [createRole({ rates: [{ baseRateCents: 213 }] })],
  tipOutRules: [{ id: 'sample-bar', name: 'Bar', kind: 'pctSales', percent: 3 }],
});

export const BARTENDER_JOB: Job = {
  ...SERVER_JOB,
  id: 'sample-bartender',
  name: 'The Copper Lantern',
  employer: 'Lantern Hospitality Inc.',
  employerAddress: '88 Grand Ave, Oakland, CA 94612',
  terms: [
    createTerms({
      ruleSetId: 'us-ca',
      paySchedule: { kind: 'biweekly', periodAnchor: '2024-01-07', paydayOffsetDays: 6 },
    }),
  ],
  roles: [
    createRole({ name: 'Bartender', rates: [{ baseRateCents: 2100 }] }),
    createRole({ id: 'barback', name: 'Barback', rates: [{ baseRateCents: 1850 }] }),
  ],
  tipOutRules: [],
};

/** Pay asks for its holiday pay, and for the times of a shift that has only hours. */
export const QUEBEC_JOB = createJob({
  id: 'sample-quebec',
  name: 'Bistro du Port',
  currency: 'CAD',
  terms: [
    {
      ...SERVER_JOB.terms[0],
      ruleSetId: 'ca-qc',
      nightDifferential: { kind: 'pct', percent: 10, startMinute: 22 * 60, endMinute: 6 * 60 },
    },
  ],
  roles: [createRole({ rates: [{ baseRateCents: 1400 }] })],
});

/** Pay asks for its city, and then for its minimum wage. */
export const UNREVIEWED_JOB: Job = {
  ...BARTENDER_JOB,
  id: 'sample-unreviewed',
  name: 'Grand Lake Tavern',
  needsRegionReview: true,
  terms: [
    {
      ...BARTENDER_JOB.terms[0],
      holidayDifferential: { kind: 'pct', percent: 50, startMinute: 0, endMinute: 0 },
    },
  ],
};
