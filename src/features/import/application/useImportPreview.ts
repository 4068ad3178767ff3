import { useEffect, useMemo, useState } from 'react';

import { useCancellableTask } from '@/core/useCancellableTask';
import type { Records } from '@/database/database.types';
import type { Job } from '@/features/jobs/domain/job.types';
import { listAllShifts } from '@/features/shifts/domain/shiftQueries';
import type { ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import { useServices } from '@/services/ServicesContext';
import { useRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';
import type { BatchOptions } from '@/utils/batches';

import type { CsvTable } from '../domain/import.types';
import type { ImportChoices } from '../domain/importQuestions';
import { type ImportPlan, planImport, type PlanRequest } from '../domain/planImport';
import { type ImportPreview, previewImport } from '../domain/previewImport';
import { useLockedJobIds } from './useLockedJobIds';

/** The part of the progress bar that reading the rows takes. Planning takes the rest. */
const PREVIEW_FRACTION = 0.8;

interface PreviewState {
  /** The latest finished preview. */
  preview: ImportPreview | undefined;
  /** The latest finished plan, unless `preview` has a question. */
  plan: ImportPlan | undefined;
  /** Undefined once both reflect the current choices and records. */
  progress: number | undefined;
}

type Task<Result> = (options: BatchOptions) => Promise<Result>;

/** Runs `task` whenever it changes. `progress` is undefined once `result` is that of `task`. */
function useTaskResult<Result>(task: Task<Result> | undefined): {
  result: Result | undefined;
  progress: number | undefined;
} {
  const { progress = 0, runTask, cancelTask } = useCancellableTask();
  const [finished, setFinished] = useState<{ task: Task<Result>; result: Result }>();
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    if (!task) return undefined;
    runTask(task).then((result) => {
      if (result) setFinished({ task, result });
    }, setError);
    return cancelTask;
  }, [task, runTask, cancelTask]);

  // Bad input never rejects, so this is a defect for the error boundary.
  if (error) throw error;
  return {
    result: finished?.result,
    progress: finished && finished.task === task ? undefined : progress,
  };
}

function getLoadedShifts({ shiftsByMonth }: Records): ShiftsByMonth {
  // Reading every shift makes the query wait for every month.
  listAllShifts(shiftsByMonth);
  return shiftsByMonth;
}

export function useImportPreview(
  table: CsvTable,
  choices: ImportChoices,
  conflictActions: PlanRequest['conflictActions'],
  defaultJob: Job,
): PreviewState {
  const { clock } = useServices();
  const jobs = useRecords((records) => records.jobs);
  const runningShift = useRecords((records) => records.runningShift);
  const shiftsByMonth = useRecordQuery(getLoadedShifts);
  const lockedJobIds = useLockedJobIds();

  const previewTask = useMemo(() => {
    if (!shiftsByMonth) return undefined;
    const request = {
      table,
      choices,
      jobs,
      defaultJob,
      existingShifts: { shiftsByMonth, runningShift },
    };
    return (options: BatchOptions) =>
      previewImport(
        { ...request, timeZone: clock.getTimeZone(), nowMs: clock.getNowMs() },
        options,
      );
  }, [table, choices, jobs, defaultJob, shiftsByMonth, runningShift, clock]);
  const { result: preview, progress: previewProgress } = useTaskResult(previewTask);

  const comparison = preview?.comparison;
  const planTask = useMemo(() => {
    if (!comparison) return undefined;
    return (options: BatchOptions) =>
      planImport({ comparison, conflictActions, lockedJobIds }, options);
  }, [comparison, conflictActions, lockedJobIds]);
  const { result: plan, progress: planProgress } = useTaskResult(planTask);

  function getProgress(): number | undefined {
    if (previewProgress !== undefined) return previewProgress * PREVIEW_FRACTION;
    if (!comparison || planProgress === undefined) return undefined;
    return PREVIEW_FRACTION + planProgress * (1 - PREVIEW_FRACTION);
  }

  return { preview, plan: comparison && plan, progress: getProgress() };
}
