import { z } from 'zod';

import { moneyInput, toErrorMessage } from '@/core/inputSchemas';
import type { Database } from '@/database/database.types';
import type { Job } from '@/features/jobs/domain/job.types';
import { getMinimum } from '@/features/jobs/domain/minimumWage';
import type { DateRange } from '@/utils/calendarDate';

import { setMissingMinimum } from '../domain/missingMinimum';

export function createMinimumFormSchema(
  job: Job,
  period: DateRange,
): z.ZodType<{ minWageCents: number }, { minWageCents: string }> {
  const federalMinimum = getMinimum(job, period.start);
  return z.object({
    minWageCents: moneyInput.pipe(
      z.number().min(federalMinimum?.minWageCents ?? 0, toErrorMessage('pay.minimum.belowFederal')),
    ),
  });
}

export function saveMissingMinimum(
  database: Database,
  jobId: string,
  period: DateRange,
  minWageCents: number,
): Promise<void> {
  return database.commit(({ jobs }) => ({
    jobs: jobs.map((job) =>
      job.id === jobId ? setMissingMinimum(job, period, minWageCents) : job,
    ),
  }));
}
