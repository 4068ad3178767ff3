import { useMemo } from 'react';

import { useIsFeatureAllowed } from '@/features/billing/application/useFeatureAccess';
import { useUsableJobs } from '@/features/jobs/application/useJobs';
import { useRecords } from '@/services/useRecords';

/** Returns the jobs that can take no imported shift. With Shiftjar Pro, even archived jobs can. */
export function useLockedJobIds(): string[] {
  const jobs = useRecords((records) => records.jobs);
  const usableJobs = useUsableJobs();
  const allowsMultipleJobs = useIsFeatureAllowed('multipleJobs');
  return useMemo(
    () =>
      allowsMultipleJobs ? [] : jobs.filter((job) => !usableJobs.includes(job)).map(({ id }) => id),
    [jobs, usableJobs, allowsMultipleJobs],
  );
}
