import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { useModalState } from '@/components/ui/useModalState';
import {
  useJobFormContext,
  useJobValue,
  useRuleSetUsage,
  useSavedJob,
} from '@/features/jobForm/application/useJobForm';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';

import { JobMoneyField } from './JobFields';
import { SalaryModal } from './SalaryModal';

/** The rate in force for one role. */
export function HourlyRateField({ roleIndex }: { roleIndex: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoneyInput } = useFormatter();
  const today = useToday();
  const isTipped = useJobValue('tipped');
  const hasCashWage = useJobValue(`roles.${roleIndex}.cashWage`) !== '';
  const roleId = useJobValue(`roles.${roleIndex}.roleId`);
  const savedRole = useSavedJob()?.roles.find(({ id }) => id === roleId);
  const hasCasualLoading = useRuleSetUsage().options.includes('casual');
  const { setValue } = useJobFormContext();
  const { salary } = getRuleSet(useJobValue('region.ruleSetId'));
  const salaryModal = useModalState();
  const name = `roles.${roleIndex}.baseRate` as const;

  function setRate(rateCents: number): void {
    setValue(name, formatMoneyInput(rateCents), { shouldDirty: true, shouldValidate: true });
    salaryModal.close();
  }

  function getHint(): string | undefined {
    const nextDate = savedRole?.rates
      .flatMap((rate) => ('effectiveFrom' in rate ? rate.effectiveFrom : []))
      .find((date) => date > today);
    if (hasCashWage) return t('jobs.rate.cashWageApplies');
    if (nextDate) return t('jobs.rate.changesOn', { date: formatDate(nextDate, 'monthDayYear') });
    return hasCasualLoading ? t('jobs.rate.awardHint') : undefined;
  }

  return (
    <>
      <JobMoneyField
        name={name}
        label={t(isTipped ? 'jobs.rate.beforeTips' : 'jobs.rate.hourly')}
        hint={getHint()}
      />
      {salary && (
        <Row>
          <Chip
            icon="calculator-outline"
            label={t('jobs.salary.open')}
            onPress={salaryModal.open}
          />
        </Row>
      )}
      {salary && salaryModal.isOpen && (
        <SalaryModal convention={salary} onConfirm={setRate} onClose={salaryModal.close} />
      )}
    </>
  );
}
