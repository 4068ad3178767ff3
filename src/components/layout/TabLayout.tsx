import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { MaxFontScaleContext, PINNED_MAX_FONT_SCALE } from '@/theme/fontScale';
import { SPACING } from '@/theme/metrics';

import { useTabContentStyle } from './useTabContentStyle';

interface TabLayoutProps {
  title: string;
  /** Shown beside the title, or below it when it does not fit. */
  headerAccessory?: ReactNode;
  /** A `TabScrollView`, or a list that uses `useTabContentStyle`. */
  children: ReactNode;
}

export function TabLayout({ title, headerAccessory, children }: TabLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
        <Row wrap justify="space-between" style={styles.header}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          {headerAccessory}
        </Row>
      </MaxFontScaleContext>
      {children}
    </View>
  );
}

export function TabScrollView({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactElement {
  const contentStyle = useTabContentStyle();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.gap },
  title: { paddingVertical: 6 },
  content: { gap: SPACING.gap },
});
