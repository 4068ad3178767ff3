import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { YesNoField } from '@/components/forms/YesNoField';
import {
  useActiveRoleIndexes,
  useJobField,
  useJobFormContext,
  useRuleSetUsage,
} from '@/features/jobForm/application/useJobForm';

import { HourlyRateField } from './HourlyRateField';
import { JobTextField } from './JobFields';
import { OptionSwitch } from './OptionSwitch';
import { RegionFields } from './RegionFields';

/** The fields that every job needs. With several roles, each role's card holds its rate instead. */
export function BasicFields(): ReactElement {
  const { t } = useTranslation();
  const { setFocus } = useJobFormContext();
  const [roleIndex = 0, ...otherRoleIndexes] = useActiveRoleIndexes();
  const tipped = useJobField('tipped');
  const hasCasualLoading = useRuleSetUsage().options.includes('casual');
  return (
    <>
      <JobTextField
        name="name"
        label={t('jobs.name')}
        placeholder={t('jobs.namePlaceholder')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('employer')}
      />
      <JobTextField
        name="employer"
        label={t('jobs.employer')}
        placeholder={t('jobs.optional')}
        autoCapitalize="words"
      />
      <YesNoField label={t('jobs.tipped')} {...tipped} />
      {otherRoleIndexes.length === 0 && <HourlyRateField key={roleIndex} roleIndex={roleIndex} />}
      <RegionFields />
      {hasCasualLoading && <OptionSwitch option="casual" />}
    </>
  );
}
