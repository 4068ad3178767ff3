import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

/** The orange-to-yellow fill. Text on it uses the `onAccent` colour. */
export function AccentGradient(props: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.accent, colors.accentEnd]}
      start={{ x: 0, y: 0.8 }}
      end={{ x: 1, y: 0.2 }}
      {...props}
    />
  );
}
