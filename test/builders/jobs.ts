import { createJob, createRole, createTerms } from '@/features/jobs/domain/createJob';
import { deriveRoleId } from '@/features/jobs/domain/roles';
import { termsSchema } from '@/features/jobs/domain/terms.types';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { groupBy } from '@/utils/collections';

const FIFTH_OF_NEXT_MONTH = { monthOffset: 1, dayOfMonth: 5 };
const DEFAULT_PAYDAYS = {
  weekly: { paydayOffsetDays: 6 },
  biweekly: { paydayOffsetDays: 6 },
  semimonthly: {
    firstHalfPayday: { monthOffset: 0, dayOfMonth: 20 },
    secondHalfPayday: FIFTH_OF_NEXT_MONTH,
  },
  monthly: { payday: FIFTH_OF_NEXT_MONTH },
};

export function buildPaySchedule(kind = 'weekly', periodAnchor = '2027-01-03', overrides = {}) {
  return { kind, periodAnchor, ...DEFAULT_PAYDAYS[kind], ...overrides };
}

/** Groups `{ role?, effectiveFrom?, baseRateCents, cashWageCents? }` rows, oldest first, by role name. */
function buildRoles(rates) {
  return [...groupBy(rates, (rate) => rate.role)].map(([name, rows]) =>
    createRole({
      id: deriveRoleId(name),
      name,
      archived: rows.some((row) => row.archived),
      rates: rows.map(({ effectiveFrom, baseRateCents, cashWageCents }, index) => ({
        ...(index > 0 && { effectiveFrom }),
        baseRateCents,
        cashWageCents,
      })),
    }),
  );
}

/**
 * Builds a tipped federal job at 20.00 an hour, paid weekly from Sunday 2027-01-03. An override that
 * names a term goes into the first terms, and `termChanges` follow them. A role of `rates` has the
 * id `name:<role>`. `minimums` default to the job's rule set and the kind `local`.
 */
export function buildJob({
  rateCents = 2000,
  rates = [{ baseRateCents: rateCents }],
  payPeriod = undefined,
  periodAnchor = undefined,
  ruleSetId = 'us',
  termChanges = [],
  minimums = [],
  ...overrides
} = {}) {
  const entries = groupBy(Object.entries(overrides), ([name]) =>
    name in termsSchema.shape ? 'terms' : 'job',
  );
  const firstTerms = createTerms({
    ruleSetId,
    paySchedule: buildPaySchedule(payPeriod, periodAnchor),
    workweekStartDay: 0,
    ...Object.fromEntries(entries.get('terms') ?? []),
  });
  return createJob({
    id: 'job-1',
    name: 'Harbor Grill',
    employer: 'Harbor Grill LLC',
    currency: 'USD',
    terms: [firstTerms, ...termChanges],
    roles: buildRoles(rates),
    minimums: minimums.map((minimum) => ({ ruleSetId, kind: 'local', ...minimum })),
    ...Object.fromEntries(entries.get('job') ?? []),
  });
}

/** Builds an untipped job at 20.00 an hour, with the default workweek of `ruleSetId`. */
export function buildRegionJob(ruleSetId, overrides = {}) {
  const { workweekStartDay } = getRuleSet(ruleSetId);
  return buildJob({ ruleSetId, workweekStartDay, tipped: false, ...overrides });
}
