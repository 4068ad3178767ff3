import {
  type Job,
  jobSchema,
  type Rate,
  type Role,
  type TypedMinimum,
} from '@/features/jobs/domain/job.types';
import { findTypedMinimum, getRate } from '@/features/jobs/domain/rates';
import { findRole } from '@/features/jobs/domain/roles';
import { getTerms, overrideTerms } from '@/features/jobs/domain/terms';
import type { Terms } from '@/features/jobs/domain/terms.types';
import type { CalendarDate } from '@/utils/calendarDate';

import { type JobValue, listTermValues } from './jobHistory';
import { serializeSetting } from './settings';

export type MinimumDraft = Pick<TypedMinimum, 'kind' | 'minWageCents' | 'minCashWageCents'>;

interface ActiveRoleDraft extends Pick<Role, 'id' | 'name'> {
  archived: false;
  rate: Rate;
  minimum: MinimumDraft;
}

export type RoleDraft = ActiveRoleDraft | (Pick<Role, 'id' | 'name'> & { archived: true });

/** A validated job form: the job as it is on one date. */
export interface JobDraft {
  details: Omit<Job, 'terms' | 'roles' | 'minimums' | 'archived'>;
  terms: Terms;
  roles: RoleDraft[];
}

function serializeMinimum(minimum: MinimumDraft | undefined): string {
  const { kind, minWageCents, minCashWageCents } = minimum ?? {};
  return JSON.stringify([minWageCents, minCashWageCents, minWageCents !== undefined && kind]);
}

function listChangedTerms(savedTerms: Terms, terms: Terms): JobValue[] {
  return listTermValues(terms).filter((value) =>
    value.kind === 'option'
      ? value.isEnabled !== savedTerms.options.includes(value.option)
      : value.kind === 'setting' &&
        serializeSetting(terms, value.name) !== serializeSetting(savedTerms, value.name),
  );
}

/** Lists the values of `draft` that differ from those that `job` has on `date`. */
export function listChangedValues(job: Job, draft: JobDraft, date: CalendarDate): JobValue[] {
  const { ruleSetId } = draft.terms;
  const roles = draft.roles.filter((role) => !role.archived);
  const values: JobValue[] = [];
  for (const { id, rate, minimum } of roles) {
    const savedRate = getRate(job, id, date);
    if (
      rate.baseRateCents !== savedRate.baseRateCents ||
      rate.cashWageCents !== savedRate.cashWageCents
    ) {
      values.push({ kind: 'rate', roleId: id, rate });
    }
    const savedMinimum = findTypedMinimum(overrideTerms(job, { ruleSetId }), id, date);
    if (serializeMinimum(minimum) !== serializeMinimum(savedMinimum)) {
      // The minimum of an only role is the job's, so that a role added later has it too.
      const roleId = roles.length === 1 ? savedMinimum?.roleId : id;
      values.push({ kind: 'minimum', minimum: { ...minimum, ruleSetId, roleId } });
    }
  }
  return [...values, ...listChangedTerms(getTerms(job, date), draft.terms)];
}

/** Applies the parts of `draft` that need no date: the details, role names and new roles. */
export function applyUndatedFields(savedJob: Job | undefined, draft: JobDraft): Job {
  return jobSchema.parse({
    terms: [draft.terms],
    minimums: [],
    archived: false,
    ...savedJob,
    ...draft.details,
    roles: draft.roles.map((role) => {
      const savedRole = savedJob && findRole(savedJob, role.id);
      return role.archived
        ? { ...savedRole, archived: true }
        : { ...role, rates: savedRole?.rates ?? [role.rate] };
    }),
  });
}
