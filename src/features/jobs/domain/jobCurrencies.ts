import type { Job } from './job.types';

/** Lists each currency of `jobs` once: the active job's first, and those of archived jobs last. */
export function listCurrencies(jobs: readonly Job[], activeJobId: string | undefined): string[] {
  const currentJobs = jobs.filter((job) => !job.archived);
  const activeJobs = currentJobs.filter((job) => job.id === activeJobId);
  return [...new Set([...activeJobs, ...currentJobs, ...jobs].map((job) => job.currency))];
}

export function filterJobsByCurrency(jobs: readonly Job[], currency: string): Job[] {
  return jobs.filter((job) => job.currency === currency);
}
