import { type Job, jobSchema, type Rate } from '@/features/jobs/domain/job.types';
import {
  haveSameAmounts,
  insertRate,
  removeOutdatedMinimum,
} from '@/features/jobs/domain/rateHistory';
import { sortRatesByDate } from '@/features/jobs/domain/rates';
import type { CalendarDate } from '@/utils/calendarDate';

interface ArchivedRoleDraft {
  archived: true;
  /** The role's stored rows, with the one in force first. Empty for a new role. */
  savedRates: Rate[];
}

interface ActiveRoleDraft extends Pick<ArchivedRoleDraft, 'savedRates'> {
  archived: false;
  name?: string;
  /** The row in force, as edited. */
  currentRate: Rate;
  otherRates: Rate[];
}

export type RoleDraft = ActiveRoleDraft | ArchivedRoleDraft;

/** A validated job form, before the user has said from when a changed rate applies. */
export interface JobDraft extends Omit<Job, 'rates'> {
  roles: RoleDraft[];
}

/** Maps a role's stored name to its new name. `undefined` is the role with no name. */
export type RoleRenames = ReadonlyMap<string | undefined, string | undefined>;

export interface RateChange {
  role: string | undefined;
  oldRate: Rate;
  newRate: Rate;
}

interface RateChangeDates {
  effectiveFrom: CalendarDate;
  today: CalendarDate;
}

function findRateChange(role: RoleDraft): RateChange | undefined {
  if (role.archived) return undefined;
  const { name, savedRates, currentRate } = role;
  // After the row in force was deleted, `currentRate` is another of the stored rows.
  const oldRate =
    savedRates.find((rate) => rate.effectiveFrom === currentRate.effectiveFrom) ?? savedRates[0];
  if (!oldRate || haveSameAmounts(oldRate, currentRate)) return undefined;
  return { role: name, oldRate, newRate: currentRate };
}

export function listRateChanges({ roles }: JobDraft): RateChange[] {
  return roles.flatMap((role) => findRateChange(role) ?? []);
}

export function getRoleRenames({ roles }: JobDraft): RoleRenames {
  const renames = new Map<string | undefined, string | undefined>();
  for (const role of roles) {
    const [savedRate] = role.savedRates;
    if (!role.archived && savedRate && savedRate.role !== role.name)
      renames.set(savedRate.role, role.name);
  }
  return renames;
}

function listActiveRoleRates(
  job: JobDraft,
  role: ActiveRoleDraft,
  dates: RateChangeDates | undefined,
): Rate[] {
  const { currentRate, otherRates } = role;
  const change = findRateChange(role);
  if (!change || !dates) return sortRatesByDate([currentRate, ...otherRates]);

  const oldRate = { ...change.oldRate, effectiveFrom: currentRate.effectiveFrom };
  const newRate = { ...currentRate, effectiveFrom: dates.effectiveFrom };
  return insertRate(
    [oldRate, ...otherRates],
    removeOutdatedMinimum(job, oldRate, newRate),
    dates.today,
  );
}

/** Without `dates`, a changed rate is a correction and replaces the stored one. */
export function createJobFromDraft(draft: JobDraft, dates?: RateChangeDates): Job {
  const rates = draft.roles.flatMap((role): Rate[] =>
    role.archived
      ? sortRatesByDate(role.savedRates).map((rate) => ({ ...rate, archived: true }))
      : listActiveRoleRates(draft, role, dates).map((rate) => ({
          ...rate,
          role: role.name,
          archived: undefined,
        })),
  );
  // Parsing also removes the fields that only the form has.
  return jobSchema.parse({ ...draft, rates });
}
