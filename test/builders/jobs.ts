import { createJob } from '@/features/jobs/domain/createJob';
import { getRuleSet } from '@/features/regions/domain/ruleSets';

/** Builds a tipped federal job at 20.00 an hour, paid weekly from Sunday 2027-01-03. */
export function buildJob({ rateCents = 2000, ...overrides } = {}) {
  return createJob({
    id: 'job-1',
    name: 'Harbor Grill',
    employer: 'Harbor Grill LLC',
    currency: 'USD',
    ruleSetId: 'us',
    rates: [{ effectiveFrom: '2000-01-01', baseRateCents: rateCents }],
    periodAnchor: '2027-01-03',
    workweekStartDay: 0,
    ...overrides,
  });
}

/** Builds an untipped job at 20.00 an hour, with the default workweek of `ruleSetId`. */
export function buildRegionJob(ruleSetId, overrides = {}) {
  const { workweekStartDay } = getRuleSet(ruleSetId);
  return buildJob({ ruleSetId, workweekStartDay, tipped: false, ...overrides });
}
