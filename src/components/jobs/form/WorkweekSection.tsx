import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeField } from '@/components/forms/DateTimeFields';
import { Columns } from '@/components/ui/Columns';
import {
  useJobField,
  useJobValue,
  useRuleSetUsage,
} from '@/features/jobForm/application/useJobForm';
import { findOptionQuestion } from '@/features/regions/domain/regionQuestions';

import { JobNumberField } from './JobFields';
import { OptionalGroup } from './OptionalGroup';
import { OptionSwitch } from './OptionSwitch';
import { WorkweekStartField } from './WorkweekStartField';

function ContractOvertimeFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionalGroup name="contractOvertime.isEnabled" title={t('jobs.contractOvertime.title')}>
      <Columns>
        <JobNumberField
          name="contractOvertime.dailyHours"
          label={t('jobs.contractOvertime.daily')}
          suffix="h"
        />
        <JobNumberField
          name="contractOvertime.weeklyHours"
          label={t('jobs.contractOvertime.weekly')}
          suffix="h"
        />
      </Columns>
      <JobNumberField
        name="contractOvertime.multiplier"
        label={t('jobs.contractOvertime.multiplier')}
        prefix="×"
      />
    </OptionalGroup>
  );
}

export function WorkweekSection(): ReactElement {
  const { t } = useTranslation();
  const usage = useRuleSetUsage();
  const regionOption = findOptionQuestion(useJobValue('region.ruleSetId'))?.option;
  const isCasual = useJobValue('region.options').includes('casual');
  const workdayStart = useJobField('fixedWorkday.startMinute');
  // `BasicFields` shows `casual` and `regionOption`, and the award level affects only a casual's pay.
  const options = usage.options
    .filter((option) => option !== 'casual' && option !== regionOption)
    .filter((option) => option !== 'awardLevel3OrHigher' || isCasual);
  return (
    <>
      <WorkweekStartField />
      {usage.usesContractOvertime && <ContractOvertimeFields />}
      {options.map((option) => (
        <OptionSwitch key={option} variant="plain" option={option} />
      ))}
      <OptionalGroup
        name="fixedWorkday.isEnabled"
        title={t('jobs.workday.title')}
        detail={t('jobs.workday.detail')}
      >
        <TimeField label={t('jobs.workday.start')} {...workdayStart} />
      </OptionalGroup>
    </>
  );
}
