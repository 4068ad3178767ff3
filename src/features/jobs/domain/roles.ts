import type { Job } from './job.types';

/** Lists the roles that a new shift can take, oldest first. `undefined` is the role with no name. */
export function listRoles(job: Pick<Job, 'rates'>): (string | undefined)[] {
  return [...new Set(job.rates.filter((rate) => !rate.archived).map((rate) => rate.role))];
}
