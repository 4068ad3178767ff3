import type { Job } from '@/features/jobs/domain/job.types';

export function formatQualifiedJobName({ name, employer }: Job): string {
  return employer ? `${name} (${employer})` : name;
}

/** Adds the employer when another of `jobs` has the same name, so that their rows stay apart. */
export function formatJobName(job: Job, jobs: readonly Job[]): string {
  const isShared = jobs.some(({ id, name }) => id !== job.id && name === job.name);
  return isShared ? formatQualifiedJobName(job) : job.name;
}
