import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { Icon } from './Icon';

/** Marks a paid feature that the user's tier does not include. */
export function LockBadge({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.accentEnd }, style]}>
      <Icon name="lock-closed" size={10} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 18,
    height: 18,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
