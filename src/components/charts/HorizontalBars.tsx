import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/theme/metrics';

import type { BarLayoutProps } from './chart.types';
import { StackedBar } from './StackedBar';

/** Labels, bars and values are three columns of equal height, so that the bars share one scale. */
export function HorizontalBars({ bars, maxValue }: BarLayoutProps): ReactElement {
  return (
    <View style={styles.table}>
      <View style={styles.column}>
        {bars.map(({ label }, index) => (
          <AppText key={index} variant="detail" color="textMuted">
            {label}
          </AppText>
        ))}
      </View>
      <View style={[styles.column, styles.plot]}>
        {bars.map(({ value, accentFraction }, index) => (
          <StackedBar
            key={index}
            orientation="horizontal"
            accentFraction={accentFraction}
            style={[styles.bar, { width: `${(Math.max(0, value) / maxValue) * 100}%` }]}
          />
        ))}
      </View>
      <View style={styles.column}>
        {bars.map(({ value, valueText }, index) => (
          <AppText
            key={index}
            variant="detailStrong"
            color={value === maxValue ? 'textPrimary' : 'textMuted'}
            align="right"
          >
            {valueText}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', gap: SPACING.small },
  column: { justifyContent: 'space-around', gap: SPACING.small },
  plot: { flex: 1 },
  bar: { height: 16, borderRadius: 5 },
});
