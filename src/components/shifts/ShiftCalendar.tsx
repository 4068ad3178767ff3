import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, StyleSheet, View } from 'react-native';

import { MissingShiftsNotice } from '@/components/storage/MissingShiftsNotice';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/LoadingState';
import { Stepper } from '@/components/ui/Stepper';
import { useUsableJobs } from '@/features/jobs/application/useJobs';
import type { Job } from '@/features/jobs/domain/job.types';
import { listMonthGroups } from '@/features/shiftList/application/shiftListQueries';
import type { CalendarSelection } from '@/features/shiftList/domain/shiftFilters';
import { belongsToJobs } from '@/features/shifts/domain/shiftQueries';
import { getMonthShifts, listStoredMonths } from '@/features/shifts/domain/shiftsByMonth';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';
import { useDamagedMonths } from '@/services/useRecords';
import { SPACING } from '@/theme/metrics';
import { addMonths, type CalendarDate, getMonth, getMonthRange } from '@/utils/calendarDate';

import { CalendarGrid } from './CalendarGrid';
import { DayShifts } from './DayShifts';
import { PeriodList, type PeriodListItem } from './PeriodList';

interface ShiftCalendarProps {
  jobs: readonly Job[];
  selection: CalendarSelection;
  onChange: (selection: CalendarSelection) => void;
}

/** Shows a month, above its pay periods or the shifts of its selected day. */
export function ShiftCalendar({ jobs, selection, onChange }: ShiftCalendarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormatter();
  const filteredJob = useUsableJobs().find((job) => jobs.length === 1 && jobs.includes(job));
  const listRef = useRef<FlatList<PeriodListItem>>(null);

  const currentMonth = getMonth(useToday());
  const month = selection.month ?? currentMonth;
  const damagedMonths = useDamagedMonths(getMonthRange(month));
  const content = useFocusedRecordQuery(({ shiftsByMonth }) => ({
    hasLaterMonth: listStoredMonths(shiftsByMonth).some((storedMonth) => storedMonth > month),
    shifts: getMonthShifts(shiftsByMonth, month).filter((shift) => belongsToJobs(shift, jobs)),
    groups: listMonthGroups(jobs, shiftsByMonth, month),
  }));
  const { hasLaterMonth, shifts = [], groups = [] } = content ?? {};
  // The selection ends when its day has no shift left or leaves the screen.
  const selectedDate = shifts.find((shift) => shift.date === selection.date)?.date;

  function addShift(date: CalendarDate): void {
    navigation.navigate('ShiftEditor', { mode: 'add', date, jobId: filteredJob?.id });
  }

  function handlePressDate(date: CalendarDate): void {
    onChange({ ...selection, date: date === selectedDate ? undefined : date });
    if (!shifts.some((shift) => shift.date === date)) addShift(date);
  }

  function renderFooter(): ReactElement | null {
    if (selectedDate) {
      return <DayShifts date={selectedDate} groups={groups} onAdd={() => addShift(selectedDate)} />;
    }
    if (!content || shifts.length > 0 || damagedMonths.length > 0) return null;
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
            disabled: month >= currentMonth && !hasLaterMonth,
            onPress: () => onChange({ month: addMonths(month, 1) }),
          }}
        />
        {content ? (
          <CalendarGrid
            month={month}
            jobs={jobs}
            shifts={shifts}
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
