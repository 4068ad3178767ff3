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
  /** Removes the accent, for when another button is the likely next step. */
  isMuted?: boolean;
}

export function ClockButton({
  kind,
  label,
  isMuted = false,
  onPress,
}: ClockButtonProps): ReactElement {
  const { colors } = useTheme();
  const Fill = kind === 'start' ? AccentGradient : View;
  const color = isMuted ? 'textPrimary' : 'onAccent';
  return (
    <Touchable label={label} onPress={() => onPress()}>
      <Fill style={[styles.fill, { backgroundColor: isMuted ? colors.inputFill : colors.accent }]}>
        <Icon name={kind === 'start' ? 'play' : 'stop'} size={22} color={color} />
        <AppText variant="heading" color={color} align="center">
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
