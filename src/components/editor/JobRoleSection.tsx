import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useServices } from '@/core/ServicesContext';
import { useUsableJobs } from '@/features/jobs/application/useJobs';
import type { Job } from '@/features/jobs/domain/job.types';
import { listRoles } from '@/features/jobs/domain/roles';
import type { ShiftFormValues } from '@/features/shifts/application/shiftFormSchema';
import {
  createTipOutFields,
  proposeShiftFormValues,
} from '@/features/shifts/application/shiftFormValues';
import type { EditorTarget } from '@/features/shifts/application/useEditorTarget';
import {
  useShiftForm,
  useShiftFormEnvironment,
  useShiftFormValue,
} from '@/features/shifts/application/useShiftForm';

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

interface JobRoleSectionProps {
  job: Job;
  target: EditorTarget;
}

/** Shows the job and the role only where there is a choice. */
export function JobRoleSection({ job, target }: JobRoleSectionProps): ReactElement {
  const { params, initialJob, initialValues } = target;
  const { t } = useTranslation();
  const { database } = useServices();
  const environment = useShiftFormEnvironment();
  const { getValues, updateValues } = useShiftForm();
  const [lastProposal, setLastProposal] = useState(initialValues);
  const role = useShiftFormValue((values) => values.role);

  // The shift's own job and role stay available after they were archived, locked or removed.
  const usableJobs = useUsableJobs();
  const jobs = usableJobs.some(({ id }) => id === initialJob.id)
    ? usableJobs
    : [initialJob, ...usableJobs];
  const roles = new Set(listRoles(job).map((name) => name ?? null));
  if (job.id === initialJob.id) roles.add(initialValues.role);

  function selectJob(jobId: string): void {
    const selectedJob = jobs.find(({ id }) => id === jobId);
    if (!selectedJob || jobId === job.id) return;
    const values = getValues();
    const date = params.mode === 'add' ? params.date : undefined;
    const proposal =
      jobId === initialJob.id
        ? initialValues
        : proposeShiftFormValues(
            database.store.getState(),
            { job: selectedJob, date },
            environment,
          );
    updateValues({
      ...createTipOutFields(proposal.tipOutRules, [
        ...values.categorySales,
        ...proposal.categorySales,
      ]),
      jobId,
      role: proposal.role,
      distanceUnit: values.distance ? values.distanceUnit : proposal.distanceUnit,
    });
    if (params.mode === 'add' && areTimesEqual(values, lastProposal)) {
      updateValues(selectTimeValues(proposal));
      setLastProposal(proposal);
    }
  }

  return (
    <>
      {jobs.length > 1 && (
        <View>
          <SectionLabel title={t('common.job')} />
          <ChipGroup
            label={t('common.job')}
            options={jobs.map(({ id, name }) => ({ value: id, label: name }))}
            value={job.id}
            onChange={selectJob}
          />
        </View>
      )}
      {roles.size > 1 && (
        <View>
          <SectionLabel title={t('common.role')} />
          <ChipGroup
            label={t('common.role')}
            options={[...roles].map((value) => ({ value, label: value ?? t('common.mainRole') }))}
            value={role}
            onChange={(value) => updateValues({ role: value })}
          />
        </View>
      )}
    </>
  );
}
