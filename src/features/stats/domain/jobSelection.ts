import type { Job } from '@/features/jobs/domain/job.types';
import { filterJobsByCurrency, listCurrencies } from '@/features/jobs/domain/jobCurrencies';

/** One job, or all jobs of one currency. */
export interface JobSelection {
  /** A job's id, or the result of `getCurrencyKey`. */
  key: string;
  jobs: readonly Job[];
  currency: string;
  /** True when `currency` has jobs that are not in `jobs`. */
  isSubset: boolean;
}

/** Returns the key that selects all jobs of `currency`. It never equals a job's id. */
export function getCurrencyKey(currency: string): string {
  return `*${currency}`;
}

/** An undefined or unknown `key` selects the active job's currency. Undefined with no jobs. */
export function selectJobs(
  allJobs: readonly Job[],
  activeJobId: string | undefined,
  key: string | undefined,
): JobSelection | undefined {
  const job = allJobs.find(({ id }) => id === key);
  const currencies = listCurrencies(allJobs, activeJobId);
  const currency =
    job?.currency ?? currencies.find((code) => getCurrencyKey(code) === key) ?? currencies[0];
  if (currency === undefined) return undefined;

  const currencyJobs = filterJobsByCurrency(allJobs, currency);
  return job
    ? { key: job.id, jobs: [job], currency, isSubset: currencyJobs.length > 1 }
    : { key: getCurrencyKey(currency), jobs: currencyJobs, currency, isSubset: false };
}
