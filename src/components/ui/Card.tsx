import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_SHADOW, RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { AccentGradient } from './AccentGradient';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        styles.bordered,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...props}
    />
  );
}

export function GradientCard({ style, ...props }: ViewProps): ReactElement {
  return <AccentGradient style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.card, gap: SPACING.small },
  bordered: { borderWidth: 1, boxShadow: CARD_SHADOW },
});
