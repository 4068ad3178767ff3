import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, StyleSheet, View } from 'react-native';

import { MissingShiftsNotice } from '@/components/storage/MissingShiftsNotice';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/LoadingState';
import { Stepper } from '@/components/ui/Stepper';
import { useActiveJob, useUsableJobs } from '@/features/jobs/application/useJobs';
import type { Job } from '@/features/jobs/domain/job.types';
import { getCalendarContent } from '@/features/shiftList/application/calendarQueries';
import type { CalendarSelection } from '@/features/shiftList/domain/shiftFilters';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';
import { useDamagedMonths } from '@/services/useRecords';
import { SPACING } from '@/theme/metrics';
import { addMonths, type CalendarDate, getMonth, getMonthRange } from '@/utils/calendarDate';

import { CalendarGrid } from './CalendarGrid';
import { DayEntries } from './DayEntries';
import { PeriodList, type PeriodListItem } from './PeriodList';

interface ShiftCalendarProps {
  jobs: readonly Job[];
  selection: CalendarSelection;
  onChange: (selection: CalendarSelection) => void;
}

/** Shows a month, above its pay periods or the entries of its selected day. */
export function ShiftCalendar({ jobs, selection, onChange }: ShiftCalendarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormatter();
  const activeJob = useActiveJob();
  const targetJob =
    useUsableJobs().find((job) => jobs.length === 1 && jobs.includes(job)) ?? activeJob;
  const listRef = useRef<FlatList<PeriodListItem>>(null);

  const currentMonth = getMonth(useToday());
  const month = selection.month ?? currentMonth;
  const damagedMonths = useDamagedMonths(getMonthRange(month));
  const content = useFocusedRecordQuery(
    useCallback((records) => getCalendarContent(jobs, records, month), [jobs, month]),
  );
  const groups = content?.groups ?? [];
  // The selection ends when its day has no entry left or leaves the screen.
  const selectedDate =
    selection.date && content?.totalsByDate.has(selection.date) ? selection.date : undefined;

  function addShift(date: CalendarDate): void {
    navigation.navigate('ShiftEditor', { mode: 'add', date, jobId: targetJob?.id });
  }

  function handlePressDate(date: CalendarDate): void {
    onChange({ ...selection, date: date === selectedDate ? undefined : date });
    if (!content?.totalsByDate.has(date)) addShift(date);
  }

  function renderFooter(): ReactElement | null {
    if (selectedDate) {
      return (
        <DayEntries
          date={selectedDate}
          groups={groups}
          onAddShift={() => addShift(selectedDate)}
          onAddPayItem={
            targetJob &&
            (() =>
              navigation.navigate('PayItemEditor', { jobId: targetJob.id, date: selectedDate }))
          }
        />
      );
    }
    if (!content || groups.length > 0 || damagedMonths.length > 0) return null;
    return (
      <AppText color="textMuted" align="center" style={styles.emptyText}>
        {t('shifts.calendar.empty')}
      </AppText>
    );
  }

  const header = (
    <View style={styles.header}>
      <MissingShiftsNotice months={damagedMonths} />
      <Card style={styles.card}>
        <Stepper
          variant="plain"
          text={formatMonth(month)}
          previous={{
            label: t('shifts.calendar.previous'),
            onPress: () => onChange({ month: addMonths(month, -1) }),
          }}
          next={{
            label: t('shifts.calendar.next'),
            disabled: month >= currentMonth && !content?.hasLaterMonth,
            onPress: () => onChange({ month: addMonths(month, 1) }),
          }}
        />
        {content ? (
          <CalendarGrid
            month={month}
            content={content}
            selectedDate={selectedDate}
            onPressDate={handlePressDate}
          />
        ) : (
          <LoadingState />
        )}
      </Card>
    </View>
  );

  return (
    <PeriodList
      ref={listRef}
      groups={selectedDate ? [] : groups}
      ListHeaderComponent={header}
      ListFooterComponent={renderFooter()}
      // On a small phone, the selected day's shifts start below the visible area.
      onContentSizeChange={(_width, height) =>
        selectedDate && listRef.current?.scrollToOffset({ offset: height })
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
  card: { padding: 6, gap: 0 },
  emptyText: { padding: SPACING.card },
});
