import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaxFontScaleContext, PINNED_MAX_FONT_SCALE } from '@/theme/fontScale';
import { FOCUSED_FIELD_MARGIN, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

interface StackLayoutProps {
  /** Usually a `GradientHeader`. It must pad for the top safe area. */
  header: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A scrolling screen outside the tabs. The keyboard never covers its focused field or its footer. */
export function StackLayout({
  header,
  footer,
  scrollRef,
  children,
}: StackLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>{header}</MaxFontScaleContext>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.screen + (footer ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ backgroundColor: colors.background, paddingBottom: insets.bottom }}
        >
          <View
            style={[styles.footer, { borderColor: colors.border }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.card, gap: SPACING.gap },
  footer: {
    borderTopWidth: 1,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
    gap: SPACING.small,
  },
});
