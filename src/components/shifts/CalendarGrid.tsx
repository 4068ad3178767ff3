import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Job } from '@/features/jobs/domain/job.types';
import { listCalendarWeeks } from '@/features/shiftList/domain/calendarGrid';
import { sumNetTipsByCurrency } from '@/features/shifts/domain/netTips';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { SPACING } from '@/theme/metrics';
import {
  type CalendarDate,
  type CalendarMonth,
  getMonth,
  listWeekdays,
} from '@/utils/calendarDate';
import { groupBy } from '@/utils/collections';

import { CALENDAR_MAX_FONT_SCALE, CalendarDay } from './CalendarDay';
import { useTipsSummary } from './useTipsSummary';

interface CalendarGridProps {
  month: CalendarMonth;
  jobs: readonly Job[];
  /** The shifts of `jobs` in `month`. */
  shifts: readonly Shift[];
  selectedDate: CalendarDate | undefined;
  onPressDate: (date: CalendarDate) => void;
}

export function CalendarGrid({
  month,
  jobs,
  shifts,
  selectedDate,
  onPressDate,
}: CalendarGridProps): ReactElement {
  const { formatter, deviceLocale } = useLocale();
  const today = useToday();
  const shiftsByDate = groupBy(shifts, (shift) => shift.date);
  const monthNetTips = sumNetTipsByCurrency(jobs, shifts);
  const monthSummary = useTipsSummary(shifts.length, monthNetTips);

  function renderDay(date: CalendarDate): ReactElement {
    if (getMonth(date) !== month) return <View key={date} style={styles.cell} />;
    const dayShifts = shiftsByDate.get(date) ?? [];
    return (
      <CalendarDay
        key={date}
        date={date}
        today={today}
        shiftCount={dayShifts.length}
        netTips={sumNetTipsByCurrency(jobs, dayShifts)}
        showsCurrency={monthNetTips.length > 1}
        isSelected={date === selectedDate}
        onPress={() => onPressDate(date)}
      />
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {listWeekdays(deviceLocale.firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="detail"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
            style={styles.cell}
          >
            {formatter.formatWeekday(weekday, 'narrow')}
          </AppText>
        ))}
      </View>
      {listCalendarWeeks(month, deviceLocale.firstWeekday).map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(renderDay)}
        </View>
      ))}
      {shifts.length > 0 && (
        <AppText variant="detailStrong" color="textMuted" align="center" style={styles.summary}>
          {monthSummary}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 3 },
  week: { flexDirection: 'row', gap: 2 },
  cell: { flex: 1 },
  summary: { paddingHorizontal: SPACING.small, paddingVertical: 4 },
});
