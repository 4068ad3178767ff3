import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { JobPicker } from '@/components/jobs/JobPicker';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Job } from '@/features/jobs/domain/job.types';
import { getRoleName } from '@/features/jobs/domain/roles';
import type { EditorTarget } from '@/features/shifts/application/useEditorTarget';
import { useShiftForm, useShiftFormValue } from '@/features/shifts/application/useShiftForm';
import { useShiftJobSelection } from '@/features/shifts/application/useShiftJobSelection';

import { RoleChangeFields } from './RoleChangeFields';

interface JobRoleSectionProps {
  job: Job;
  target: EditorTarget;
}

/** Shows the job and the role only where there is a choice. */
export function JobRoleSection({ job, target }: JobRoleSectionProps): ReactElement {
  const { t } = useTranslation();
  const { updateValues } = useShiftForm();
  const roleId = useShiftFormValue((values) => values.roleId);
  const { jobs, roleIds, selectJob } = useShiftJobSelection(job, target);
  const hasClockTimes = useShiftFormValue(({ timeKind }) => timeKind === 'clock');
  const roleOptions = roleIds.map((value) => ({
    value,
    label: getRoleName(job, value) ?? t('common.mainRole'),
  }));

  return (
    <>
      <JobPicker jobs={jobs} jobId={job.id} onChange={selectJob} />
      {roleIds.length > 1 && (
        <View>
          <SectionLabel title={t('common.role')} />
          <ChipGroup
            label={t('common.role')}
            options={roleOptions}
            value={roleId}
            onChange={(value) => updateValues({ roleId: value })}
          />
          {hasClockTimes && <RoleChangeFields roleOptions={roleOptions} />}
        </View>
      )}
    </>
  );
}
