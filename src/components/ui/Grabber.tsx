import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

export function Grabber(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.grabber, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  grabber: { alignSelf: 'center', width: 40, height: 4, borderRadius: 2 },
});
