import { type ReactElement, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

/** The side of the square view box, which is stretched over the bar. */
const SIZE = 100;

interface StackedBarProps {
  /** The accent segment is at the top of a vertical bar, and at the right of a horizontal one. */
  orientation: 'vertical' | 'horizontal';
  /** Clamped to the range from 0 to 1. The rest of the bar is neutral. */
  accentFraction: number;
  /** Must set the bar's size. */
  style: StyleProp<ViewStyle>;
}

export function StackedBar({ orientation, accentFraction, style }: StackedBarProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const isVertical = orientation === 'vertical';
  const accentLength = Math.min(1, Math.max(0, accentFraction)) * SIZE;
  const neutralLength = SIZE - accentLength;

  function renderSegment(offset: number, length: number, fill: string): ReactElement {
    return isVertical ? (
      <Rect y={SIZE - offset - length} width={SIZE} height={length} fill={fill} />
    ) : (
      <Rect x={offset} width={length} height={SIZE} fill={fill} />
    );
  }

  return (
    <View aria-hidden style={[styles.bar, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`} preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="1"
            x2={isVertical ? '0' : '1'}
            y2={isVertical ? '0' : '1'}
          >
            <Stop offset="0" stopColor={colors.accent} />
            <Stop offset="1" stopColor={colors.accentEnd} />
          </LinearGradient>
        </Defs>
        {neutralLength > 0 && renderSegment(0, neutralLength, colors.neutralFill)}
        {accentLength > 0 && renderSegment(neutralLength, accentLength, `url(#${gradientId})`)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minWidth: 2, minHeight: 2, borderRadius: 7, overflow: 'hidden' },
});
