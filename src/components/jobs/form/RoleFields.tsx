import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useJobValue } from '@/features/jobForm/application/useJobForm';

import { GroupHeader } from './GroupHeader';
import { HourlyRateField } from './HourlyRateField';
import { JobTextField } from './JobFields';
import { MinimumFields } from './MinimumFields';

interface RoleFieldsProps {
  roleIndex: number;
  /** The only role cannot be removed, and `BasicFields` shows its rate. */
  isOnlyRole: boolean;
  onRemove: () => void;
}

export function RoleFields({ roleIndex, isOnlyRole, onRemove }: RoleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const defaultName = t(roleIndex === 0 ? 'common.mainRole' : 'jobs.roles.new');
  const name = useJobValue(`roles.${roleIndex}.name`) || defaultName;
  return (
    <>
      {!isOnlyRole && (
        <GroupHeader
          title={name}
          removeAction={{ label: t('jobs.remove', { name }), onPress: onRemove }}
        />
      )}
      <JobTextField
        name={`roles.${roleIndex}.name`}
        label={t('jobs.roles.name')}
        placeholder={t('jobs.roles.namePlaceholder')}
        autoCapitalize="words"
        maxLength={40}
      />
      {!isOnlyRole && <HourlyRateField roleIndex={roleIndex} />}
      <MinimumFields roleIndex={roleIndex} />
    </>
  );
}
