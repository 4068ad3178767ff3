import { useEffect, useEffectEvent, useState } from 'react';

import { logError } from '@/core/errorLog';
import { useJob } from '@/features/jobs/application/useJobs';
import type { Job } from '@/features/jobs/domain/job.types';
import { useServices } from '@/services/ServicesContext';

import { calculatePayEffectCents } from './payEffect';

export interface PayEffect {
  /** A save waits for this to be false, so that the user sees the amount first. */
  isCalculating: boolean;
  /** Undefined while it is calculated, and after a failure. */
  effectCents: number | undefined;
  currency: string;
}

/** Calculates by how much the pay of saved shifts changes when `newJob` replaces the stored job. */
export function usePayEffect(newJob: Job): PayEffect {
  const { database } = useServices();
  const storedJob = useJob(newJob.id);
  // A form builds a new object on every render.
  const jobKey = JSON.stringify(newJob);
  const [result, setResult] = useState<{ jobKey: string; effectCents?: number }>();

  const calculateEffect = useEffectEvent(async (signal: AbortSignal) => {
    try {
      return await calculatePayEffectCents(database, storedJob ?? newJob, newJob, signal);
    } catch (error) {
      logError('calculatePayEffectCents', error);
      return undefined;
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void calculateEffect(controller.signal).then((effectCents) => {
      if (!controller.signal.aborted) setResult({ jobKey, effectCents });
    });
    return () => controller.abort();
  }, [storedJob, jobKey]);

  const isCalculating = result?.jobKey !== jobKey;
  const effectCents = isCalculating ? undefined : result.effectCents;
  return { isCalculating, effectCents, currency: newJob.currency };
}
