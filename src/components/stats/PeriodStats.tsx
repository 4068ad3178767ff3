import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingShiftsNotice } from '@/components/storage/MissingShiftsNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { getStats } from '@/features/stats/application/statsQueries';
import type { JobSelection } from '@/features/stats/domain/jobSelection';
import type { PeriodKind } from '@/features/stats/domain/stats.types';
import { filterComparedMonths, getFirstWeekday } from '@/features/stats/domain/statsPeriods';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useFocusedRecords } from '@/services/useFocusedRecords';
import type { CalendarDate } from '@/utils/calendarDate';

import { StatsCards } from './StatsCards';

interface PeriodStatsProps {
  selection: JobSelection;
  periodKind: PeriodKind;
}

/** Shows one period, the current one at first. The whole history must be loaded. */
export function PeriodStats({ selection, periodKind }: PeriodStatsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceLocale } = useLocale();
  const today = useToday();
  const shiftsByMonth = useFocusedRecords((records) => records.shiftsByMonth);
  const damagedMonths = useFocusedRecords((records) => records.damagedMonths);
  const [date, setDate] = useState<CalendarDate>();
  const { jobs } = selection;
  const firstWeekday = getFirstWeekday(jobs, deviceLocale.firstWeekday);
  const stats = useMemo(
    () => getStats({ jobs, shiftsByMonth, periodKind, date, today, firstWeekday }),
    [jobs, shiftsByMonth, periodKind, date, today, firstWeekday],
  );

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
        onChangeDate={setDate}
      />
    </>
  );
}
