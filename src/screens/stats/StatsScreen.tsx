import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { JobFilter } from '@/components/jobs/JobFilter';
import { TabLayout, TabScrollView } from '@/components/layout/TabLayout';
import { PeriodStats } from '@/components/stats/PeriodStats';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { listCurrencies } from '@/features/jobs/domain/jobCurrencies';
import { getCurrencyKey, selectJobs } from '@/features/stats/domain/jobSelection';
import { PERIOD_KINDS } from '@/features/stats/domain/stats.types';
import type { TabParamList } from '@/navigation/navigation.types';
import { useShownJob } from '@/navigation/useShownJob';
import { useFocusedRecords } from '@/services/useFocusedRecords';
import type { CalendarDate } from '@/utils/calendarDate';

/** The route params hold the selection. They default to this month, for the active job's currency. */
export function StatsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Stats'>): ReactElement {
  const { t } = useTranslation();
  const jobs = useFocusedRecords((records) => records.jobs);
  const activeJobId = useFocusedRecords(({ settings }) => settings.activeJobId);
  const { periodKind = 'month', selectionKey, date } = route.params ?? {};
  const changeDate = useCallback(
    (newDate: CalendarDate) => navigation.setParams({ date: newDate }),
    [navigation],
  );
  const selection = useMemo(
    () => selectJobs(jobs, activeJobId, selectionKey),
    [jobs, activeJobId, selectionKey],
  );
  useShownJob(selection?.jobs.length === 1 ? selection.jobs[0]?.id : undefined);
  const currencies = listCurrencies(jobs, activeJobId);
  const currencyOptions = currencies.map((currency) => ({
    value: getCurrencyKey(currency),
    label: currencies.length > 1 ? t('stats.allJobsIn', { currency }) : t('common.allJobs'),
  }));

  return (
    <TabLayout
      title={t('common.tabs.Stats')}
      headerAccessory={
        <SegmentedControl
          label={t('stats.period')}
          options={PERIOD_KINDS.map((value) => ({ value, label: t(`stats.periods.${value}`) }))}
          value={periodKind}
          onChange={(value) => navigation.setParams({ periodKind: value, date: undefined })}
        />
      }
    >
      <TabScrollView>
        {selection && jobs.length > 1 && (
          <Row>
            <JobFilter
              groupOptions={currencyOptions}
              value={selection.key}
              onChange={(value) => navigation.setParams({ selectionKey: value })}
            />
          </Row>
        )}
        {selection && (
          <PeriodStats
            key={periodKind}
            selection={selection}
            periodKind={periodKind}
            date={date}
            onChangeDate={changeDate}
          />
        )}
      </TabScrollView>
    </TabLayout>
  );
}
