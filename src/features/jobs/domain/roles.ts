import type { Job, Role } from './job.types';

type JobRoles = Pick<Job, 'roles'>;

/** The id of the role that a job is created with. */
export const MAIN_ROLE_ID = 'main';
const NAMED_ID_PREFIX = 'name:';

/** Returns the id for a role that is known only by its name, as in a version 1 shift. */
export function deriveRoleId(name: string | undefined): string {
  return name === undefined ? MAIN_ROLE_ID : NAMED_ID_PREFIX + name;
}

export function findRole({ roles }: JobRoles, roleId: string): Role | undefined {
  return roles.find(({ id }) => id === roleId);
}

/** Returns the role that prices `roleId`: itself, or else the main role, or else the first. */
export function getPricingRole(job: JobRoles, roleId: string): Role {
  return findRole(job, roleId) ?? findRole(job, MAIN_ROLE_ID) ?? job.roles[0];
}

/** Returns undefined for a role with no name. A derived id keeps a name that the job lacks. */
export function getRoleName(job: JobRoles | undefined, roleId: string): string | undefined {
  const role = job && findRole(job, roleId);
  if (role) return role.name;
  return roleId.startsWith(NAMED_ID_PREFIX) ? roleId.slice(NAMED_ID_PREFIX.length) : undefined;
}

/** Lists the roles that a new shift can take, oldest first. */
export function listRoles({ roles }: JobRoles): Role[] {
  return roles.filter((role) => !role.archived);
}
