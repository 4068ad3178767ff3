import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChoiceOption } from '@/components/ui/choice.types';
import { SelectChip } from '@/components/ui/SelectChip';
import { useRecords } from '@/services/useRecords';

/** The value of the group option for every job. It never equals a job's id. */
export const ALL_JOBS = '*';

interface JobFilterProps {
  /** The options that stand for several jobs. They come before the jobs. */
  groupOptions: readonly ChoiceOption<string>[];
  /** A job's id, or the value of a group option. */
  value: string;
  onChange: (value: string) => void;
}

/** Selects one job, archived ones included, or a group of jobs. */
export function JobFilter({ groupOptions, value, onChange }: JobFilterProps): ReactElement {
  const { t } = useTranslation();
  const jobs = useRecords((records) => records.jobs);
  const options = [
    ...groupOptions,
    ...jobs.map((job) => ({
      value: job.id,
      label: job.name,
      detail: job.archived ? t('shifts.archived') : job.employer,
    })),
  ];
  return (
    <SelectChip
      icon="briefcase-outline"
      label={t('common.job')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
