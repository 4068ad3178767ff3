import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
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
import { logError } from '@/core/errorLog';
import { useJob } from '@/features/jobs/application/useJobs';
import { updateSettings } from '@/features/settings/application/updateSettings';
import { SHIFTS_VIEWS } from '@/features/settings/domain/settings.types';
import { useHasShifts } from '@/features/shiftList/application/useHasShifts';
import { useShiftFilters } from '@/features/shiftList/application/useShiftFilters';
import type { TabParamList } from '@/navigation/navigation.types';
import { useShownJob } from '@/navigation/useShownJob';
import { useTodayOnResume } from '@/navigation/useTodayOnResume';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';
import { SPACING } from '@/theme/metrics';

export function ShiftsScreen({
  route,
}: BottomTabScreenProps<TabParamList, 'Shifts'>): ReactElement {
  const { t } = useTranslation();
  const allJobs = useRecords((records) => records.jobs);
  const hasShifts = useHasShifts();
  const { database } = useServices();
  const [view, setView] = useState(() => database.store.getState().settings.shiftsView ?? 'list');
  const { filters, updateFilters } = useShiftFilters(route.params);
  const query = useDeferredValue(filters.searchText.trim());
  const job = useJob(filters.jobId);
  const jobs = useMemo(() => (job ? [job] : allJobs), [job, allJobs]);
  useTodayOnResume();
  useShownJob(job?.id);

  function changeView(nextView: typeof view): void {
    setView(nextView);
    updateFilters({ calendar: {} });
    updateSettings(database, { shiftsView: nextView }).catch((error: unknown) =>
      logError('saveShiftsView', error),
    );
  }

  return (
    <TabLayout
      title={t('common.tabs.Shifts')}
      headerAccessory={
        <SegmentedControl
          label={t('shifts.view')}
          options={SHIFTS_VIEWS.map((value) => ({ value, label: t(`shifts.views.${value}`) }))}
          value={view}
          onChange={changeView}
        />
      }
    >
      {allJobs.length > 1 && (
        <Row style={styles.control}>
          <JobFilter
            groupOptions={[{ value: ALL_JOBS, label: t('common.allJobs') }]}
            value={job?.id ?? ALL_JOBS}
            onChange={(jobId) => updateFilters({ jobId: jobId === ALL_JOBS ? undefined : jobId })}
          />
        </Row>
      )}
      {view === 'list' && hasShifts && (
        <View style={styles.control}>
          <SearchField
            label={t('shifts.search.label')}
            value={filters.searchText}
            onChange={(searchText) => updateFilters({ searchText })}
          />
        </View>
      )}
      {view === 'list' ? (
        <ShiftHistoryList key={`${filters.jobId}/${query}`} jobs={jobs} query={query} />
      ) : (
        <ShiftCalendar
          jobs={jobs}
          selection={filters.calendar}
          onChange={(calendar) => updateFilters({ calendar })}
        />
      )}
    </TabLayout>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.small },
});
