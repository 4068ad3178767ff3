import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

interface Series {
  label: string;
  totalText: string;
}

interface ChartLegendProps {
  neutral: Series;
  accent: Series;
}

function LegendItem({ label, totalText, color }: Series & { color: ColorName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible aria-label={`${label}, ${totalText}`} style={styles.item}>
      <Row gap={6}>
        <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
        <AppText variant="detail" color="textMuted">
          {label}
        </AppText>
      </Row>
      <AppText variant="value">{totalText}</AppText>
    </View>
  );
}

/** Names the two segments of a `StackedBar`, each with its total. */
export function ChartLegend({ neutral, accent }: ChartLegendProps): ReactElement {
  return (
    <Row wrap>
      <LegendItem {...neutral} color="neutralFill" />
      <LegendItem {...accent} color="accent" />
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
