import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/forms/SearchField';
import { ALL_JOBS, JobFilter } from '@/components/jobs/JobFilter';
import { TabLayout } from '@/components/layout/TabLayout';
import { ShiftCalendar } from '@/components/shifts/ShiftCalendar';
import { ShiftHistoryList } from '@/components/shifts/ShiftHistoryList';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useRecords } from '@/core/storage/useRecords';
import { useJob } from '@/features/jobs/application/useJobs';
import { useHasShifts } from '@/features/shiftList/application/useHasShifts';
import { useTodayOnResume } from '@/navigation/useTodayOnResume';
import { SPACING } from '@/theme/metrics';

const VIEWS = ['list', 'calendar'] as const;

export function ShiftsScreen(): ReactElement {
  const { t } = useTranslation();
  const allJobs = useRecords((records) => records.jobs);
  const hasShifts = useHasShifts();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [jobId, setJobId] = useState(ALL_JOBS);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const job = useJob(jobId);
  const jobs = useMemo(() => (job ? [job] : allJobs), [job, allJobs]);
  useTodayOnResume();

  return (
    <TabLayout
      title={t('common.tabs.Shifts')}
      headerAccessory={
        <SegmentedControl
          label={t('shifts.view')}
          options={VIEWS.map((value) => ({ value, label: t(`shifts.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      {allJobs.length > 1 && (
        <Row style={styles.control}>
          <JobFilter
            groupOptions={[{ value: ALL_JOBS, label: t('common.allJobs') }]}
            value={job?.id ?? ALL_JOBS}
            onChange={setJobId}
          />
        </Row>
      )}
      {view === 'list' && hasShifts && (
        <View style={styles.control}>
          <SearchField
            label={t('shifts.search.label')}
            value={searchText}
            onChange={setSearchText}
          />
        </View>
      )}
      {view === 'list' ? (
        <ShiftHistoryList key={`${jobId}/${query}`} jobs={jobs} query={query} />
      ) : (
        <ShiftCalendar jobs={jobs} />
      )}
    </TabLayout>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.small },
});
