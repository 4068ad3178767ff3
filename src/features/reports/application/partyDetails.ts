import { z } from 'zod';

import type { Database } from '@/database/database.types';

export const MAX_NAME_LENGTH = 80;
export const MAX_ADDRESS_LENGTH = 200;

export const claimDetailsSchema = z.object({
  workerName: z.string().trim(),
  employerAddress: z.string().trim(),
});

export function saveClaimDetails(
  database: Database,
  jobId: string,
  { workerName, employerAddress }: z.output<typeof claimDetailsSchema>,
): Promise<void> {
  return database.commit(({ jobs, settings }) => ({
    settings: { ...settings, workerName },
    jobs: jobs.map((job) =>
      job.id === jobId ? { ...job, employerAddress: employerAddress || undefined } : job,
    ),
  }));
}
