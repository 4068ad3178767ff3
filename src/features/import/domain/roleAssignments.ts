import type { Job, Role } from '@/features/jobs/domain/job.types';
import { deriveRoleId, listRoles } from '@/features/jobs/domain/roles';

import { isBlankCell, normalizeCell } from './cellText';

/** A name in the file that matches none of the several roles of `job`. */
export interface UnknownRole {
  key: string;
  name: string;
  job: Job;
}

export interface RoleResolver {
  /** Returns the role that `name` matches or was assigned to, or else an id that keeps the name. */
  getRoleId(job: Job, name: string): string;
  /** Lists the unknown names that `getRoleId` has received. */
  listUnknownRoles(): UnknownRole[];
}

/** "Bar back", "bar-back" and "Barback" have one key. */
function toRoleKey(name: string): string {
  return normalizeCell(name).replace(/[\s._/-]/g, '');
}

/** Prefers a current role to a removed one with the same name. */
export function findNamedRole(job: Job, name: string): Role | undefined {
  const roles = [...listRoles(job), ...job.roles];
  return (
    roles.find((role) => (role.name ?? '') === name) ??
    roles.find((role) => toRoleKey(role.name ?? '') === toRoleKey(name))
  );
}

/** `chosenIds` has the user's answers by `UnknownRole.key`. */
export function createRoleResolver(chosenIds?: ReadonlyMap<string, string>): RoleResolver {
  const unknownRoles = new Map<string, UnknownRole>();
  return {
    getRoleId(job, name) {
      const role = findNamedRole(job, name);
      if (role) return role.id;
      const roles = listRoles(job);
      if (isBlankCell(name)) return (roles[0] ?? job.roles[0]).id;
      const key = `${job.id}/${toRoleKey(name)}`;
      if (roles.length > 1) unknownRoles.set(key, { key, name, job });
      return chosenIds?.get(key) ?? deriveRoleId(name);
    },
    listUnknownRoles: () => [...unknownRoles.values()],
  };
}
