import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Job } from '@/features/jobs/domain/job.types';

interface JobPickerProps {
  jobs: readonly Job[];
  jobId: string;
  onChange: (jobId: string) => void;
}

/** Renders nothing unless `jobs` has more than one job. */
export function JobPicker({ jobs, jobId, onChange }: JobPickerProps): ReactElement | null {
  const { t } = useTranslation();
  if (jobs.length <= 1) return null;
  return (
    <View>
      <SectionLabel title={t('common.job')} />
      <ChipGroup
        label={t('common.job')}
        options={jobs.map(({ id, name }) => ({ value: id, label: name }))}
        value={jobId}
        onChange={onChange}
      />
    </View>
  );
}
