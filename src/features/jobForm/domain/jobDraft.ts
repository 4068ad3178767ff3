import {
  type Job,
  jobSchema,
  type Rate,
  type Role,
  type TypedMinimum,
} from '@/features/jobs/domain/job.types';
import { findTypedMinimum } from '@/features/jobs/domain/rates';
import { findRole } from '@/features/jobs/domain/roles';
import type { Terms } from '@/features/jobs/domain/terms.types';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { getRuleSetUsage } from '@/features/regions/domain/ruleSetUsage';
import type { CalendarDate } from '@/utils/calendarDate';

import {
  findRowInForce,
  getSubject,
  type JobValue,
  listTermValues,
  serializeMinimum,
  serializeValue,
} from './jobHistory';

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

/** The form hides the options and the contract overtime that `ruleSetId` ignores. */
function isUsedByRuleSet(value: JobValue, ruleSetId: string): boolean {
  const usage = getRuleSetUsage(getRuleSet(ruleSetId));
  if (value.kind === 'option') return usage.options.includes(value.option);
  return getSubject(value) !== 'contractOvertime' || usage.usesContractOvertime;
}

function listChangedMinimums(job: Job, draft: JobDraft, date: CalendarDate): JobValue[] {
  const { ruleSetId } = draft.terms;
  const roles = draft.roles.filter((role) => !role.archived);
  // A minimum that every role shares is the job's, so that a role added later has it too.
  const isShared = new Set(roles.map(({ minimum }) => serializeMinimum(minimum))).size === 1;
  const valuesByRoleId = new Map<string | undefined, JobValue>();
  for (const { id, minimum } of roles) {
    const savedMinimum = findTypedMinimum(job, id, date, ruleSetId);
    if (serializeMinimum(minimum) === serializeMinimum(savedMinimum)) continue;
    const roleId = isShared ? savedMinimum?.roleId : id;
    valuesByRoleId.set(roleId, { kind: 'minimum', minimum: { ...minimum, ruleSetId, roleId } });
  }
  return [...valuesByRoleId.values()];
}

/** Lists the values of `draft` that differ from those that `job` has on `date`. */
export function listChangedValues(job: Job, draft: JobDraft, date: CalendarDate): JobValue[] {
  function isChanged(value: JobValue): boolean {
    const savedRow = findRowInForce(job, value, date);
    return !savedRow || serializeValue(savedRow) !== serializeValue(value);
  }
  const rates = draft.roles.flatMap((role): JobValue[] =>
    role.archived ? [] : [{ kind: 'rate', roleId: role.id, rate: role.rate }],
  );
  const terms = listTermValues(draft.terms).filter((value) =>
    isUsedByRuleSet(value, draft.terms.ruleSetId),
  );
  return [
    ...rates.filter(isChanged),
    ...listChangedMinimums(job, draft, date),
    ...terms.filter(isChanged),
  ];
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

export const HOLIDAY_FIELD_NAMES = ['holidays', 'specialHolidays', 'removedHolidays'] as const;

export function haveSameHolidayDates(first: Job, second: Job): boolean {
  return HOLIDAY_FIELD_NAMES.every((name) => first[name].join() === second[name].join());
}
