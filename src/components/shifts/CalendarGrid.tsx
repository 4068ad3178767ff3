import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { CalendarContent } from '@/features/shiftList/application/calendarQueries';
import { listCalendarWeeks } from '@/features/shiftList/domain/calendarGrid';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { SPACING } from '@/theme/metrics';
import {
  type CalendarDate,
  type CalendarMonth,
  getMonth,
  listWeekdays,
} from '@/utils/calendarDate';

import { CALENDAR_MAX_FONT_SCALE, CalendarDay } from './CalendarDay';
import { useTotalsText } from './useTotalsText';

interface CalendarGridProps {
  month: CalendarMonth;
  content: CalendarContent;
  selectedDate: CalendarDate | undefined;
  onPressDate: (date: CalendarDate) => void;
}

export function CalendarGrid({
  month,
  content: { monthTotals, totalsByDate },
  selectedDate,
  onPressDate,
}: CalendarGridProps): ReactElement {
  const { formatter, deviceLocale } = useLocale();
  const today = useToday();
  const monthSummary = useTotalsText(monthTotals);

  function renderDay(date: CalendarDate): ReactElement {
    if (getMonth(date) !== month) return <View key={date} style={styles.cell} />;
    return (
      <CalendarDay
        key={date}
        date={date}
        today={today}
        totals={totalsByDate.get(date)}
        showsCurrency={monthTotals.amounts.length > 1}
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
      {monthSummary !== undefined && (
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
