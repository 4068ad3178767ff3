import { useEffect, useMemo, useState } from 'react';

import { useCancellableTask } from '@/core/useCancellableTask';
import type { Job } from '@/features/jobs/domain/job.types';
import { useClockValue, useToday } from '@/services/useClockValue';
import { useIsHistoryLoaded, useRecords } from '@/services/useRecords';

import type { CsvTable } from '../domain/import.types';
import {
  type ImportChoices,
  type ImportPreview,
  previewImport,
  type PreviewRequest,
} from '../domain/previewImport';
import { useImportJobs } from './useImportJobs';

interface PreviewState {
  /** The latest finished preview. */
  preview: ImportPreview | undefined;
  /** Undefined once `preview` reflects the current choices and records. */
  progress: number | undefined;
}

export function useImportPreview(
  table: CsvTable,
  choices: ImportChoices,
  defaultJob: Job,
): PreviewState {
  const jobs = useImportJobs();
  const shiftsByMonth = useRecords((records) => records.shiftsByMonth);
  const isHistoryLoaded = useIsHistoryLoaded();
  const timeZone = useClockValue((clock) => clock.getTimeZone());
  const today = useToday();
  const request = useMemo(
    () => ({ table, choices, jobs, defaultJob, shiftsByMonth, timeZone, today }),
    [table, choices, jobs, defaultJob, shiftsByMonth, timeZone, today],
  );
  const { progress = 0, runTask, cancelTask } = useCancellableTask();
  const [result, setResult] = useState<{ request: PreviewRequest; preview: ImportPreview }>();
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    if (!isHistoryLoaded) return undefined;
    runTask((options) => previewImport(request, options)).then((preview) => {
      if (preview) setResult({ request, preview });
    }, setError);
    return cancelTask;
  }, [request, isHistoryLoaded, runTask, cancelTask]);

  // Bad input never rejects, so this is a defect for the error boundary.
  if (error) throw error;
  return { preview: result?.preview, progress: result?.request === request ? undefined : progress };
}
