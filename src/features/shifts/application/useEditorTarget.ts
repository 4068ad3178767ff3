import { useEffect, useEffectEvent, useState } from 'react';

import type { Records } from '@/database/database.types';
import { useActiveJob, useUsableJobs } from '@/features/jobs/application/useJobs';
import type { Job } from '@/features/jobs/domain/job.types';
import { useServices } from '@/services/ServicesContext';

import { findShift } from '../domain/shiftQueries';
import type { ShiftReference } from './shiftActions';
import { findDraft } from './shiftDrafts';
import type { ShiftEditorParams } from './shiftEditor.types';
import type { ShiftFormValues } from './shiftFormSchema';
import { proposeShiftFormValues, toShiftFormValues } from './shiftFormValues';
import { useShiftFormEnvironment } from './useShiftForm';

export interface EditorTarget extends ShiftReference {
  params: ShiftEditorParams;
  initialJob: Job;
  initialValues: ShiftFormValues;
}

/**
 * Resolves `routeParams` once, when the editor opens. It is undefined while shifts are loading, and null
 * without such a shift or job.
 */
export function useEditorTarget(routeParams: ShiftEditorParams): EditorTarget | null | undefined {
  const services = useServices();
  const { database, createId } = services;
  const environment = useShiftFormEnvironment();
  const usableJobs = useUsableJobs();
  const activeJob = useActiveJob();

  function resolveTarget(records: Records, params: ShiftEditorParams): EditorTarget | null {
    switch (params.mode) {
      case 'add': {
        const job = usableJobs.find(({ id }) => id === params.jobId) ?? activeJob;
        if (!job) return null;
        const initialValues = proposeShiftFormValues(
          records,
          { job, date: params.date },
          environment,
        );
        return {
          params,
          shiftId: createId(),
          savedShift: undefined,
          initialJob: job,
          initialValues,
        };
      }
      case 'edit': {
        const savedShift = findShift(records.shiftsByMonth, params.shiftId);
        const job = records.jobs.find(({ id }) => id === savedShift?.jobId);
        if (!savedShift || !job) return null;
        const initialValues = toShiftFormValues(savedShift, job, environment);
        return { params, shiftId: savedShift.id, savedShift, initialJob: job, initialValues };
      }
      case 'recover': {
        const { shiftId, values } = params.draft;
        const job = records.jobs.find(({ id }) => id === values.jobId);
        if (!job) return null;
        const savedShift = findShift(records.shiftsByMonth, shiftId);
        return { params, shiftId, savedShift, initialJob: job, initialValues: values };
      }
    }
  }

  /** A shift that has a draft opens with it. */
  const loadTarget = useEffectEvent(async (): Promise<EditorTarget | null> => {
    const draft = routeParams.mode === 'edit' && (await findDraft(services, routeParams.shiftId));
    return database.runQuery(
      (records) =>
        (draft && resolveTarget(records, { ...routeParams, mode: 'recover', draft })) ||
        resolveTarget(records, routeParams),
    );
  });

  const [target, setTarget] = useState<EditorTarget | null>();
  useEffect(() => void loadTarget().then(setTarget), []);
  return target;
}
