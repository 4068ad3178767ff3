import { useEffect, useState } from 'react';

import { logError } from '@/core/errorLog';
import { useJob } from '@/features/jobs/application/useJobs';
import type { Job } from '@/features/jobs/domain/job.types';
import { useServices } from '@/services/ServicesContext';

import { calculatePayEffectCents } from './payEffect';

/** Returns the effect of `newJob` on the pay of saved shifts, or undefined until it is calculated. */
export function usePayEffectCents(newJob: Job): number | undefined {
  const { database } = useServices();
  const job = useJob(newJob.id) ?? newJob;
  const [result, setResult] = useState<{ newJob: Job; effectCents: number | undefined }>();

  useEffect(() => {
    const controller = new AbortController();
    calculatePayEffectCents(database, job, newJob, controller.signal)
      .then((effectCents) => {
        if (!controller.signal.aborted) setResult({ newJob, effectCents });
      })
      .catch((error: unknown) => logError('calculatePayEffectCents', error));
    return () => controller.abort();
  }, [database, job, newJob]);

  return result?.newJob === newJob ? result.effectCents : undefined;
}
