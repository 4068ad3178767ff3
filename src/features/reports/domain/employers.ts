import type { Job } from '@/features/jobs/domain/job.types';

/** Jobs with the same employer name and currency have one employer. */
export interface Employer {
  /** Unique among the employers of one list. */
  key: string;
  name: string;
  address: string | undefined;
  currency: string;
  jobs: Job[];
}

export function getEmployerName(job: Job): string {
  return job.employer || job.name;
}

function getEmployerKey(job: Job): string {
  return `${job.currency} ${getEmployerName(job).toLowerCase()}`;
}

/** Returns the employer of `job`, with its other jobs among `allJobs`. */
export function getEmployer(job: Job, allJobs: readonly Job[]): Employer {
  const key = getEmployerKey(job);
  const jobs = allJobs.filter((otherJob) => getEmployerKey(otherJob) === key);
  return {
    key,
    name: getEmployerName(job),
    address: jobs.find(({ employerAddress }) => employerAddress)?.employerAddress,
    currency: job.currency,
    jobs,
  };
}

export function listEmployers(jobs: readonly Job[]): Employer[] {
  return jobs.flatMap((job) => {
    const employer = getEmployer(job, jobs);
    return employer.jobs[0] === job ? employer : [];
  });
}
