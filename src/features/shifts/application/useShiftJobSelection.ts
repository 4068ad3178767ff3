import { useState } from 'react';

import { useUsableJobs } from '@/features/jobs/application/useJobs';
import type { Job } from '@/features/jobs/domain/job.types';
import { listRoles } from '@/features/jobs/domain/roles';
import { useServices } from '@/services/ServicesContext';

import { parseTipAmounts } from './parseShiftForm';
import type { ShiftFormValues } from './shiftFormSchema';
import { createTipOutFields, proposeShiftFormValues } from './shiftFormValues';
import type { EditorTarget } from './useEditorTarget';
import { useShiftForm, useShiftFormEnvironment } from './useShiftForm';

interface ShiftJobSelection {
  jobs: readonly Job[];
  roleIds: string[];
  selectJob: (jobId: string) => Promise<void>;
}

function selectTimeValues({
  timeKind,
  clockTime,
  hours,
}: ShiftFormValues): Partial<ShiftFormValues> {
  return { timeKind, clockTime, hours };
}

function areTimesEqual(first: ShiftFormValues, second: ShiftFormValues): boolean {
  return JSON.stringify(selectTimeValues(first)) === JSON.stringify(selectTimeValues(second));
}

/**
 * The jobs and roles that the edited shift can have. Selecting a job applies its role and tip-out
 * rules and, for a new shift whose times the user has not changed, its proposed times.
 */
export function useShiftJobSelection(job: Job, target: EditorTarget): ShiftJobSelection {
  const { params, initialJob, initialValues } = target;
  const { database } = useServices();
  const environment = useShiftFormEnvironment();
  const { getValues, updateValues } = useShiftForm();
  const [lastProposal, setLastProposal] = useState(initialValues);

  // The shift's own job and role stay available after they were archived, locked or removed.
  const usableJobs = useUsableJobs();
  const jobs = usableJobs.some(({ id }) => id === initialJob.id)
    ? usableJobs
    : [initialJob, ...usableJobs];
  const roleIds = new Set(listRoles(job).map(({ id }) => id));
  if (job.id === initialJob.id) {
    for (const { roleId } of [initialValues, ...initialValues.roleChanges]) roleIds.add(roleId);
  }

  async function selectJob(jobId: string): Promise<void> {
    const selectedJob = jobs.find(({ id }) => id === jobId);
    if (!selectedJob || jobId === job.id) return;
    const values = getValues();
    const date = params.mode === 'add' ? params.date : undefined;
    const proposal =
      jobId === initialJob.id
        ? initialValues
        : await database.runQuery((records) =>
            proposeShiftFormValues(records, { job: selectedJob, date }, environment),
          );
    updateValues({
      ...createTipOutFields(proposal.tipOutRules, [
        ...values.categorySales,
        ...proposal.categorySales,
      ]),
      jobId,
      unitCents: proposal.unitCents,
      roleId: proposal.roleId,
      roleChanges: proposal.roleChanges,
      distanceUnit: values.distance ? values.distanceUnit : proposal.distanceUnit,
    });
    const { tipOutCents } = parseTipAmounts(values);
    // A saved tip-out was paid, whatever the rules of the new job.
    if (target.savedShift && tipOutCents > 0 && jobId !== initialJob.id) {
      updateValues({
        isTipOutTyped: true,
        tipOut: environment.formatter.formatMoneyInput(tipOutCents),
      });
    }
    if (params.mode === 'add' && areTimesEqual(values, lastProposal)) {
      updateValues(selectTimeValues(proposal));
      setLastProposal(proposal);
    }
  }

  return { jobs, roleIds: [...roleIds], selectJob };
}
