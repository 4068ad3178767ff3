import { useIsFeatureAllowed } from '@/features/billing/application/useFeatureAccess';
import { useUsableJobs } from '@/features/jobs/application/useJobs';
import type { Job } from '@/features/jobs/domain/job.types';
import { useRecords } from '@/services/useRecords';

/** Returns the jobs that can take imported shifts. With Shiftjar Pro, archived jobs can too. */
export function useImportJobs(): Job[] {
  const jobs = useRecords((records) => records.jobs);
  const usableJobs = useUsableJobs();
  return useIsFeatureAllowed('multipleJobs') ? jobs : usableJobs;
}
