import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListRowProps } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useJobField } from '@/features/jobForm/application/useJobForm';
import { type JobOption } from '@/features/regions/domain/overtimeSettings.types';
import { setOption } from '@/features/regions/domain/regionQuestions';

interface OptionSwitchProps extends Pick<ListRowProps, 'variant'> {
  option: JobOption;
}

export function OptionSwitch({ option, variant }: OptionSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { value: options, onChange } = useJobField('region.options');

  return (
    <SwitchRow
      variant={variant}
      title={t(`jobs.options.${option}.title`)}
      detail={t(`jobs.options.${option}.detail`)}
      value={options.includes(option)}
      onChange={(isEnabled) => onChange(setOption(options, option, isEnabled))}
    />
  );
}
