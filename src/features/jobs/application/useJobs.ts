import { useMemo } from 'react';

import { useIsFeatureAllowed } from '@/features/billing/application/useFeatureAccess';
import { useRecords } from '@/services/useRecords';

import type { Job } from '../domain/job.types';
import { findJobOrFirst, listUsableJobs } from '../domain/usableJobs';

export function useJob(jobId: string | undefined): Job | undefined {
  return useRecords(({ jobs }) => jobs.find((job) => job.id === jobId));
}

/** Returns the jobs that can take new shifts on the user's tier. */
export function useUsableJobs(): Job[] {
  const jobs = useRecords((records) => records.jobs);
  // Until the user chooses, a lapse keeps the job that they were using.
  const freeTierJobId = useRecords(
    ({ settings }) => settings.freeTierJobId ?? settings.activeJobId,
  );
  const allowsMultipleJobs = useIsFeatureAllowed('multipleJobs');
  return useMemo(
    () => listUsableJobs(jobs, allowsMultipleJobs, freeTierJobId),
    [jobs, allowsMultipleJobs, freeTierJobId],
  );
}

/** Returns the job that Start clocks in to, or undefined when every job is archived. */
export function useActiveJob(): Job | undefined {
  const activeJobId = useRecords(({ settings }) => settings.activeJobId);
  return findJobOrFirst(useUsableJobs(), activeJobId);
}
