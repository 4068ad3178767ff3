import type { Job } from './job.types';

/** Returns the job with `jobId`, or the first job when `jobs` has no such job. */
export function findJobOrFirst(jobs: readonly Job[], jobId: string | undefined): Job | undefined {
  return jobs.find((job) => job.id === jobId) ?? jobs[0];
}

/** Lists the jobs that can take new shifts. The others stay visible. */
export function listUsableJobs(
  jobs: readonly Job[],
  allowsMultipleJobs: boolean,
  freeTierJobId: string | undefined,
): Job[] {
  const currentJobs = jobs.filter((job) => !job.archived);
  if (allowsMultipleJobs) return currentJobs;
  const freeTierJob = findJobOrFirst(currentJobs, freeTierJobId);
  return freeTierJob ? [freeTierJob] : [];
}
