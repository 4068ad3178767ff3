import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { useJobValue, useRuleSetUsage } from '@/features/jobForm/application/useJobForm';

import { DifferentialFields } from './DifferentialFields';
import { HolidayListField } from './HolidayListField';
import { JobNumberField } from './JobFields';

export function DifferentialsSection(): ReactElement {
  const { t } = useTranslation();
  const { usesHolidays } = useRuleSetUsage();
  const hasHolidayDifferential = useJobValue('holidayDifferential.isEnabled');
  return (
    <>
      <AppText variant="detail" color="textMuted">
        {t('jobs.differentials.hint')}
      </AppText>
      <DifferentialFields name="nightDifferential" />
      <DifferentialFields name="weekendDifferential" />
      <DifferentialFields name="holidayDifferential" />
      {(usesHolidays || hasHolidayDifferential) && <HolidayListField />}
      <JobNumberField
        name="wageSupplementPercent"
        label={t('jobs.supplement.label')}
        hint={t('jobs.supplement.hint')}
        placeholder="0"
        suffix="%"
      />
    </>
  );
}
