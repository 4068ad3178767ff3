import { useRecords } from '@/services/useRecords';
import { JOB_COLORS } from '@/theme/colors';

/** Returns a function from a job's id to its colour. A job that is not stored gets the next one. */
export function useJobColor(): (jobId: string) => string {
  const jobs = useRecords((records) => records.jobs);
  return (jobId) => {
    const storedIndex = jobs.findIndex((job) => job.id === jobId);
    const index = storedIndex === -1 ? jobs.length : storedIndex;
    return JOB_COLORS[index % JOB_COLORS.length] ?? JOB_COLORS[0];
  };
}
