import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccentGradient } from '@/components/ui/AccentGradient';
import { AppText } from '@/components/ui/AppText';
import type { ButtonAction } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

interface ClockButtonProps extends ButtonAction {
  kind: 'start' | 'end';
}

export function ClockButton({ kind, label, onPress }: ClockButtonProps): ReactElement {
  const { colors } = useTheme();
  const Fill = kind === 'start' ? AccentGradient : View;
  return (
    <Touchable label={label} onPress={() => onPress()}>
      <Fill style={[styles.fill, { backgroundColor: colors.accent }]}>
        <Icon name={kind === 'start' ? 'play' : 'stop'} size={22} color="onAccent" />
        <AppText variant="heading" color="onAccent" align="center">
          {label}
        </AppText>
      </Fill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: SPACING.gap,
    borderRadius: 18,
  },
});
