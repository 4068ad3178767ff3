import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalsOverview } from '@/components/goals/GoalsOverview';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { EmptyState } from '@/components/ui/EmptyState';
import { FadeIn } from '@/components/ui/FadeIn';
import { hasRecords } from '@/features/pay/domain/earnings';
import type { JobSelection } from '@/features/stats/domain/jobSelection';
import type { Stats } from '@/features/stats/domain/stats.types';
import { getGoalMonth } from '@/features/stats/domain/statsPeriods';
import { useToday } from '@/services/useClockValue';
import type { CalendarDate } from '@/utils/calendarDate';

import { BestSectionCard } from './BestSectionCard';
import { ComparisonCard } from './ComparisonCard';
import { DaypartCard } from './DaypartCard';
import { DistanceCard } from './DistanceCard';
import { EarningsCard } from './EarningsCard';
import { NetTipsCard } from './NetTipsCard';
import { PeriodStepper } from './PeriodStepper';
import { SummaryTiles } from './SummaryTiles';
import { TipsCard } from './TipsCard';
import { WeekdayCard } from './WeekdayCard';

interface StatsCardsProps {
  stats: Stats;
  selection: JobSelection;
  firstWeekday: number;
  onChangeDate: (date: CalendarDate) => void;
}

/** Memoized, so that leaving the tab does not draw the charts again. */
export const StatsCards = memo(function StatsCards({
  stats,
  selection,
  firstWeekday,
  onChangeDate,
}: StatsCardsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { period, historyRange } = stats;
  const { jobs, currency, isSubset } = selection;
  const hasEarnings = hasRecords(stats.earnings) || stats.earnings.carriedWagesCents !== 0;
  const goalMonth = getGoalMonth(period, today);

  return (
    <>
      <PeriodStepper stats={stats} onChangeDate={onChangeDate} />
      {hasEarnings ? (
        <FadeIn>
          <SummaryTiles stats={stats} currency={currency} />
          <WeekdayCard stats={stats} currency={currency} firstWeekday={firstWeekday} />
        </FadeIn>
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={t('stats.emptyPeriod')}
          action={{ label: t('stats.showLatest'), onPress: () => onChangeDate(historyRange.end) }}
        />
      )}
      <FadeIn index={1}>
        {goalMonth && (
          <GoalsOverview month={goalMonth} currency={currency} isJobFiltered={isSubset} />
        )}
        {hasEarnings && <EarningsCard stats={stats} currency={currency} />}
        <DaypartCard stats={stats} currency={currency} />
        <ComparisonCard stats={stats} currency={currency} />
        <TipsCard stats={stats} currency={currency} />
        <NetTipsCard stats={stats} currency={currency} />
        <BestSectionCard stats={stats} currency={currency} showsJob={jobs.length > 1} />
        <DistanceCard stats={stats} />
        <Disclaimer />
      </FadeIn>
    </>
  );
});
