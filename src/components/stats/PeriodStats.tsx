import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingShiftsNotice } from '@/components/storage/MissingShiftsNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import type { Records } from '@/database/database.types';
import { getStats } from '@/features/stats/application/statsQueries';
import type { JobSelection } from '@/features/stats/domain/jobSelection';
import type { PeriodKind } from '@/features/stats/domain/stats.types';
import { filterComparedMonths, getFirstWeekday } from '@/features/stats/domain/statsPeriods';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useFocusedRecords } from '@/services/useFocusedRecords';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';
import type { CalendarDate } from '@/utils/calendarDate';

import { StatsCards } from './StatsCards';

interface PeriodStatsProps {
  selection: JobSelection;
  periodKind: PeriodKind;
  /** Any day of the period. Defaults to today. */
  date: CalendarDate | undefined;
  onChangeDate: (date: CalendarDate) => void;
}

export function PeriodStats({
  selection,
  periodKind,
  date,
  onChangeDate,
}: PeriodStatsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceLocale } = useLocale();
  const today = useToday();
  const damagedMonths = useFocusedRecords((records) => records.damagedMonths);
  const { jobs } = selection;
  const firstWeekday = getFirstWeekday(jobs, today, deviceLocale.firstWeekday);
  const stats = useFocusedRecordQuery(
    useCallback(
      (records: Records) =>
        getStats({ jobs, records, periodKind, date, today, firstWeekday }) ?? null,
      [jobs, periodKind, date, today, firstWeekday],
    ),
  );

  if (stats === undefined) return <LoadingState />;

  if (!stats && damagedMonths.length > 0) return <MissingShiftsNotice months={damagedMonths} />;
  if (!stats) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={t('stats.empty.title')}
        message={t('stats.empty.message')}
        action={{
          label: t('stats.empty.action'),
          onPress: () => navigation.navigate('ShiftEditor', { mode: 'add' }),
        }}
      />
    );
  }
  return (
    <>
      <MissingShiftsNotice months={filterComparedMonths(damagedMonths, stats.period)} />
      <StatsCards
        stats={stats}
        selection={selection}
        firstWeekday={firstWeekday}
        onChangeDate={onChangeDate}
      />
    </>
  );
}
