import { type ReactElement, useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MAX_FONT_SCALE, MaxFontScaleContext } from '@/theme/fontScale';
import { useTheme } from '@/theme/ThemeProvider';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

/** Text that is already large grows less, so that an amount still fits on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  timer: 1.1,
  hero: 1.2,
  amount: 1.3,
  title: 1.4,
  heading: 1.6,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE, maxFontScale)}
      style={[styles.text, TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
