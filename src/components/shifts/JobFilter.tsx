import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { ChoiceOption } from '@/components/ui/choice.types';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { useRecords } from '@/core/storage/useRecords';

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
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    ...groupOptions,
    ...jobs.map((job) => ({
      value: job.id,
      label: job.name,
      detail: job.archived ? t('shifts.archived') : job.employer,
    })),
  ];
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';

  // A native modal would stay above the next tab.
  useFocusEffect(useCallback(() => () => setIsOpen(false), []));

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Chip
        icon="briefcase-outline"
        trailingIcon="chevron-down"
        numberOfLines={1}
        label={selectedLabel}
        accessibilityLabel={`${t('common.job')}, ${selectedLabel}`}
        onPress={openSheet}
      />
      {isOpen && (
        <ChoiceSheet
          label={t('common.job')}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
