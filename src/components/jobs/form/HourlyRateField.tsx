import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/core/useClockValue';
import { useJobValue, useRuleSetUsage } from '@/features/jobs/application/useJobForm';
import { useFormatter } from '@/i18n/LocaleProvider';

import { JobMoneyField } from './JobFields';

/** The rate in force for one role. */
export function HourlyRateField({ roleIndex }: { roleIndex: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const isTipped = useJobValue('tipped');
  const hasCashWage = useJobValue(`roles.${roleIndex}.currentRate.cashWageCents`) !== '';
  const otherRates = useJobValue(`roles.${roleIndex}.otherRates`);
  const hasCasualLoading = useRuleSetUsage().options.includes('casual');

  function getHint(): string | undefined {
    const [nextDate] = otherRates
      .map(({ effectiveFrom }) => effectiveFrom)
      .filter((date) => date > today)
      .sort();
    if (hasCashWage) return t('jobs.rate.cashWageApplies');
    if (nextDate) return t('jobs.rate.changesOn', { date: formatDate(nextDate, 'monthDayYear') });
    return hasCasualLoading ? t('jobs.rate.awardHint') : undefined;
  }

  return (
    <JobMoneyField
      name={`roles.${roleIndex}.currentRate.baseRateCents`}
      label={t(isTipped ? 'jobs.rate.beforeTips' : 'jobs.rate.hourly')}
      hint={getHint()}
    />
  );
}
