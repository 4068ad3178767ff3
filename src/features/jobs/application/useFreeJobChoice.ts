import { useSave } from '@/core/useSave';
import { updateSettings } from '@/features/settings/application/updateSettings';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

import type { Job } from '../domain/job.types';
import { useUsableJobs } from './useJobs';

interface FreeJobChoice {
  /** The one job that takes new shifts. */
  job: Job;
  /** False until the user selects `job`, and again after they switch jobs on a paid tier. */
  isConfirmed: boolean;
  selectJob: (jobId: string) => void;
}

/** Returns undefined when the tier allows every job that is not archived. */
export function useFreeJobChoice(): FreeJobChoice | undefined {
  const { database } = useServices();
  const { runSave } = useSave();
  const { freeTierJobId, activeJobId } = useRecords(({ settings }) => settings);
  const currentJobCount = useRecords(({ jobs }) => jobs.filter(({ archived }) => !archived).length);
  const usableJobs = useUsableJobs();
  const [job] = usableJobs;
  if (!job || usableJobs.length === currentJobCount) return undefined;

  return {
    job,
    isConfirmed: freeTierJobId === job.id && activeJobId === job.id,
    selectJob: (jobId) =>
      void runSave(() => updateSettings(database, { freeTierJobId: jobId, activeJobId: jobId })),
  };
}
