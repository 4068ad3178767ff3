import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeField } from '@/components/forms/DateTimeFields';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useJobField, useJobFieldError } from '@/features/jobForm/application/useJobForm';

import { JobMoneyField, JobNumberField } from './JobFields';
import { OptionalGroup } from './OptionalGroup';

const KINDS = ['flat', 'pct'] as const;

interface DifferentialFieldsProps {
  name: 'nightDifferential' | 'weekendDifferential' | 'holidayDifferential';
}

export function DifferentialFields({ name }: DifferentialFieldsProps): ReactElement {
  const { t } = useTranslation();
  const kind = useJobField(`${name}.kind`);
  const isAllDay = useJobField(`${name}.isAllDay`);
  const start = useJobField(`${name}.startMinute`);
  const end = useJobField(`${name}.endMinute`);
  const windowError = useJobFieldError(`${name}.endMinute`);
  const title = t(`jobs.differentials.${name}`);
  const spanOptions = [
    { value: true, label: t('jobs.differentials.allDay') },
    { value: false, label: t('jobs.differentials.someHours') },
  ];
  return (
    <OptionalGroup name={`${name}.isEnabled`} title={title}>
      <SegmentedControl
        label={title}
        options={KINDS.map((value) => ({ value, label: t(`jobs.differentials.kinds.${value}`) }))}
        {...kind}
      />
      {kind.value === 'flat' ? (
        <JobMoneyField name={`${name}.amount`} label={t('jobs.differentials.amount')} />
      ) : (
        <JobNumberField
          name={`${name}.percent`}
          label={t('jobs.differentials.percent')}
          suffix="%"
        />
      )}
      {(name !== 'nightDifferential' || isAllDay.value) && (
        <SegmentedControl label={title} options={spanOptions} {...isAllDay} />
      )}
      {!isAllDay.value && (
        <Columns>
          <TimeField label={t('jobs.differentials.start')} {...start} />
          <TimeField label={t('jobs.differentials.end')} {...end} />
        </Columns>
      )}
      {windowError && !isAllDay.value && start.value === end.value && (
        <Notice tone="negative" message={t(windowError)} />
      )}
    </OptionalGroup>
  );
}
