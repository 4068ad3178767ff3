import type { CalendarDate } from '@/utils/calendarDate';

import type { Job, Rate, Role, TypedMinimum } from './job.types';
import { getPricingRole } from './roles';
import { getTerms } from './terms';

export function getRate(job: Pick<Job, 'roles'>, roleId: string, date: CalendarDate): Rate {
  const [firstRate, ...changes] = getPricingRole(job, roleId).rates;
  return changes.findLast(({ effectiveFrom }) => effectiveFrom <= date) ?? firstRate;
}

/** Returns the latest minimum that the user typed for the role or for the whole job. */
export function findTypedMinimum(
  job: Job,
  roleId: string,
  date: CalendarDate,
  ruleSetId = getTerms(job, date).ruleSetId,
): TypedMinimum | undefined {
  const role = getPricingRole(job, roleId);
  return job.minimums.findLast(
    (row) =>
      row.ruleSetId === ruleSetId &&
      (row.roleId === undefined || row.roleId === role.id) &&
      (row.effectiveFrom === undefined || row.effectiveFrom <= date),
  );
}

/** Returns what the employer pays for an hour, before any top-up. */
export function getPaidRateCents(rate: Rate): number {
  return rate.cashWageCents ?? rate.baseRateCents;
}

/** Returns a copy of `job` with each rate replaced by the result of `transformRate`. */
export function mapRates(job: Job, transformRate: (rate: Rate, role: Role) => Rate): Job {
  function transformRole(role: Role): Role {
    const [firstRate, ...changes] = role.rates;
    const newChanges = changes.map((change) => ({
      ...transformRate(change, role),
      effectiveFrom: change.effectiveFrom,
    }));
    return { ...role, rates: [transformRate(firstRate, role), ...newChanges] };
  }
  const [firstRole, ...otherRoles] = job.roles;
  return { ...job, roles: [transformRole(firstRole), ...otherRoles.map(transformRole)] };
}
