import type { Job } from './job.types';

/** Lists the job's roles in the order they were added. `undefined` is the role with no name. */
export function listRoles(job: Pick<Job, 'rates'>): (string | undefined)[] {
  return [...new Set(job.rates.map((rate) => rate.role))];
}
