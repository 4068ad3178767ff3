import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFontScale } from '@/theme/fontScale';
import { SPACING } from '@/theme/metrics';

import type { ChartBar } from './chart.types';
import { HorizontalBars } from './HorizontalBars';
import { VerticalBars } from './VerticalBars';

/** The width that a value such as "$1.2K" needs at the default text size. */
const MIN_COLUMN_WIDTH = 35;
const HORIZONTAL_PADDING = 2 * (SPACING.screen + SPACING.card);

interface BarChartProps {
  /** Starts the summary for screen readers. */
  title: string;
  bars: readonly ChartBar[];
}

/**
 * A chart for a full-width card, with a label and a value on every bar. The bars are horizontal
 * when columns would be too narrow for that text.
 */
export function BarChart({ title, bars }: BarChartProps): ReactElement {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const columnWidth = (width - HORIZONTAL_PADDING) / bars.length;
  const Bars = columnWidth >= MIN_COLUMN_WIDTH * fontScale ? VerticalBars : HorizontalBars;
  const summary = [title, ...bars.map((bar) => bar.description)].join('. ');
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <Bars bars={bars} maxValue={Math.max(1, ...bars.map((bar) => bar.value))} />
    </View>
  );
}

const styles = StyleSheet.create({ chart: { paddingVertical: 4 } });
