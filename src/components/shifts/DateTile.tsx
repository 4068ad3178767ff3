import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useJobColor } from '@/components/jobs/useJobColor';
import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/i18n/LocaleProvider';
import { applyOpacity } from '@/theme/colors';
import { type CalendarDate, getDayOfMonth } from '@/utils/calendarDate';

const TINT_OPACITY = 0.16;

/** The weekday and the day of the month, in the colour of the job. */
export function DateTile({ date, jobId }: { date: CalendarDate; jobId: string }): ReactElement {
  const { formatDate } = useFormatter();
  const getJobColor = useJobColor();
  const color = getJobColor(jobId);
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: applyOpacity(color, TINT_OPACITY), borderColor: color },
      ]}
    >
      <AppText variant="caption" style={styles.weekday}>
        {formatDate(date, 'shortWeekday').replace('.', '')}
      </AppText>
      <AppText variant="value" style={styles.day}>
        {getDayOfMonth(date)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 42,
    alignItems: 'center',
    paddingTop: 4,
    paddingHorizontal: 4,
    borderRadius: 10,
    borderBottomWidth: 3,
  },
  weekday: { textTransform: 'uppercase' },
  day: { marginTop: -2 },
});
