import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Job } from '@/features/jobs/domain/job.types';
import { getPreviousPayPeriod } from '@/features/jobs/domain/payPeriod';
import { getEarnings } from '@/features/pay/application/payQueries';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';
import { useDamagedMonths } from '@/services/useRecords';
import type { DateRange } from '@/utils/calendarDate';

interface EmptyPeriodProps {
  job: Job;
  period: DateRange;
}

/** Renders nothing for a period in a damaged month, which may not really be empty. */
export function EmptyPeriod({ job, period }: EmptyPeriodProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const isDamaged = useDamagedMonths(period).length > 0;
  const previousPeriod = getPreviousPayPeriod(job, period);
  const hasPreviousShifts = useFocusedRecordQuery(
    (records) => getEarnings([job], records, previousPeriod).shiftCount > 0,
  );

  function addShift(): void {
    const date = period.end < today ? period.start : undefined;
    navigation.navigate('ShiftEditor', { mode: 'add', jobId: job.id, date, returnsToCaller: true });
  }

  function showPreviousPeriod(): void {
    const params = { jobId: job.id, date: previousPeriod.start };
    navigation.navigate('Tabs', { screen: 'Pay', params });
  }

  if (isDamaged) return null;
  return (
    <>
      <EmptyState
        icon="wallet-outline"
        title={t('pay.empty.title')}
        message={t(job.archived ? 'pay.empty.archived' : 'pay.empty.message')}
        action={job.archived ? undefined : { label: t('pay.empty.add'), onPress: addShift }}
      />
      {hasPreviousShifts && (
        <Button
          variant="text"
          label={t('pay.period.show', { dates: formatDateRange(previousPeriod, today) })}
          onPress={showPreviousPeriod}
        />
      )}
    </>
  );
}
