import { useEffect, useMemo, useState } from 'react';

import { useCancellableTask } from '@/core/useCancellableTask';
import type { Records } from '@/database/database.types';
import type { Job } from '@/features/jobs/domain/job.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { listAllShifts } from '@/features/shifts/domain/shiftQueries';
import { useClockValue, useToday } from '@/services/useClockValue';
import { useRecordQuery } from '@/services/useRecordQuery';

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

function listStoredShifts({ shiftsByMonth }: Records): Shift[] {
  return listAllShifts(shiftsByMonth);
}

export function useImportPreview(
  table: CsvTable,
  choices: ImportChoices,
  defaultJob: Job,
): PreviewState {
  const jobs = useImportJobs();
  const storedShifts = useRecordQuery(listStoredShifts);
  const timeZone = useClockValue((clock) => clock.getTimeZone());
  const today = useToday();
  const request = useMemo(
    () => storedShifts && { table, choices, jobs, defaultJob, storedShifts, timeZone, today },
    [table, choices, jobs, defaultJob, storedShifts, timeZone, today],
  );
  const { progress = 0, runTask, cancelTask } = useCancellableTask();
  const [result, setResult] = useState<{ request: PreviewRequest; preview: ImportPreview }>();
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    if (!request) return undefined;
    runTask((options) => previewImport(request, options)).then((preview) => {
      if (preview) setResult({ request, preview });
    }, setError);
    return cancelTask;
  }, [request, runTask, cancelTask]);

  // Bad input never rejects, so this is a defect for the error boundary.
  if (error) throw error;
  return {
    preview: result?.preview,
    progress: result && result.request === request ? undefined : progress,
  };
}
