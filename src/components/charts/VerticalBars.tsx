import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

import type { BarLayoutProps } from './chart.types';
import { StackedBar } from './StackedBar';

const MAX_BAR_HEIGHT = 124;

export function VerticalBars({ bars, maxValue }: BarLayoutProps): ReactElement {
  return (
    <View style={styles.columns}>
      {bars.map(({ label, valueText, value, accentFraction }, index) => (
        <View key={index} style={styles.column}>
          <AppText
            variant="caption"
            color={value === maxValue ? 'textPrimary' : 'textMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {valueText}
          </AppText>
          <StackedBar
            orientation="vertical"
            accentFraction={accentFraction}
            style={[styles.bar, { height: (Math.max(0, value) / maxValue) * MAX_BAR_HEIGHT }]}
          />
          <AppText variant="detail" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 4 },
  bar: { width: '78%', maxWidth: 48 },
});
