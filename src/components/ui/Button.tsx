import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tinted' | 'secondary' | 'danger' | 'text' | 'dangerText';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { text: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { text: 'onAccent', fill: 'accent' },
  tinted: { text: 'accentText', fill: 'accentTint' },
  secondary: { text: 'textPrimary', fill: 'surface', border: 'border' },
  danger: { text: 'background', fill: 'negative' },
  text: { text: 'accentText' },
  dangerText: { text: 'negative' },
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill, border } = VARIANT_COLORS[variant];
  const fillStyle = fill && [
    styles.filled,
    { backgroundColor: colors[fill], borderColor: colors[border ?? fill] },
  ];
  return (
    <Touchable
      label={label}
      disabled={disabled}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, fillStyle, style]}
    >
      {isLoading && <ActivityIndicator color={colors[text]} />}
      {!isLoading && icon && <Icon name={icon} color={text} />}
      <AppText variant="bodyStrong" color={text} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
  },
  filled: {
    minHeight: 52,
    borderWidth: 1,
    borderRadius: RADII.button,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
  },
});
