import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CenteredLayout } from '@/components/layout/CenteredLayout';
import { Logo } from '@/components/ui/Logo';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

/** An opaque screen with the logo. iOS's app switcher blur does not cover an open modal. */
export function PrivacyCover({ children }: PropsWithChildren): ReactElement {
  const { scheme } = useTheme();
  return (
    <CenteredLayout>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={styles.content}>
        <Logo size={72} />
        {children}
      </View>
    </CenteredLayout>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.screen, paddingVertical: SPACING.screen },
});
