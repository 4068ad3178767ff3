import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalList } from '@/components/goals/GoalList';
import { GradientHeader } from '@/components/layout/GradientHeader';
import { StackLayout } from '@/components/layout/StackLayout';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { listCurrencies } from '@/features/jobs/domain/jobCurrencies';
import { useFormatter } from '@/i18n/LocaleProvider';
import type { RootScreenProps } from '@/navigation/navigation.types';
import { useToday } from '@/services/useClockValue';
import { useRecords } from '@/services/useRecords';
import { getMonth } from '@/utils/calendarDate';

export function GoalsScreen({ navigation, route }: RootScreenProps<'Goals'>): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const jobs = useRecords((records) => records.jobs);
  const activeJobId = useRecords(({ settings }) => settings.activeJobId);
  const month = getMonth(useToday());
  const currencies = listCurrencies(jobs, activeJobId);
  const currency = route.params?.currency ?? currencies[0];

  return (
    <StackLayout header={<GradientHeader title={t('goals.title')} subtitle={formatMonth(month)} />}>
      {currency && currencies.length > 1 && (
        <ChipGroup
          label={t('goals.currency')}
          options={currencies.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={(value) => navigation.setParams({ currency: value })}
        />
      )}
      {currency && <GoalList month={month} currency={currency} />}
    </StackLayout>
  );
}
