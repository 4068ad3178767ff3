import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { JobFilter } from '@/components/jobs/JobFilter';
import { TabLayout, TabScrollView } from '@/components/layout/TabLayout';
import { PeriodStats } from '@/components/stats/PeriodStats';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { listCurrencies } from '@/features/jobs/domain/jobCurrencies';
import { getCurrencyKey, selectJobs } from '@/features/stats/domain/jobSelection';
import { PERIOD_KINDS, type PeriodKind } from '@/features/stats/domain/stats.types';
import { useFocusedRecords } from '@/services/useFocusedRecords';

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const jobs = useFocusedRecords((records) => records.jobs);
  const activeJobId = useFocusedRecords(({ settings }) => settings.activeJobId);
  const [periodKind, setPeriodKind] = useState<PeriodKind>('month');
  const [selectionKey, setSelectionKey] = useState<string>();
  const selection = useMemo(
    () => selectJobs(jobs, activeJobId, selectionKey),
    [jobs, activeJobId, selectionKey],
  );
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
          onChange={setPeriodKind}
        />
      }
    >
      <TabScrollView>
        {selection && jobs.length > 1 && (
          <Row>
            <JobFilter
              groupOptions={currencyOptions}
              value={selection.key}
              onChange={setSelectionKey}
            />
          </Row>
        )}
        {selection && (
          <PeriodStats key={periodKind} selection={selection} periodKind={periodKind} />
        )}
      </TabScrollView>
    </TabLayout>
  );
}
