import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { type Tone, TONES } from '@/theme/tones';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** An icon in a tinted circle. */
export function IconBadge({ name, size = 36, tone = 'accent' }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={name} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
