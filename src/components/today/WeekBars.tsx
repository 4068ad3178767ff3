import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useJobColor } from '@/components/jobs/useJobColor';
import { AppText } from '@/components/ui/AppText';
import type { DaySummary } from '@/features/stats/application/weekSummary';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useTheme } from '@/theme/ThemeProvider';
import { sumBy } from '@/utils/collections';

const MAX_BAR_HEIGHT = 48;

export function sumDayCents({ jobTotals }: DaySummary): number {
  return sumBy(jobTotals, ({ cents }) => cents);
}

/** One bar for each day, divided by job. */
export function WeekBars({ days }: { days: readonly DaySummary[] }): ReactElement {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const getJobColor = useJobColor();
  const maxCents = Math.max(...days.map(sumDayCents));
  return (
    <View aria-hidden style={styles.chart}>
      {days.map(({ date, jobTotals }) => (
        <View key={date} style={styles.day}>
          <View style={[styles.bar, { backgroundColor: colors.border }]}>
            {jobTotals.map(({ jobId, cents }) => (
              <View
                key={jobId}
                style={{
                  height: (cents / maxCents) * MAX_BAR_HEIGHT,
                  backgroundColor: getJobColor(jobId),
                }}
              />
            ))}
          </View>
          <AppText variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1}>
            {formatDate(date, 'narrowWeekday')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  day: { width: 12, gap: 3 },
  bar: { minHeight: 3, flexDirection: 'column-reverse', borderRadius: 4, overflow: 'hidden' },
});
