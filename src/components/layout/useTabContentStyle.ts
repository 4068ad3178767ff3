import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR } from '@/theme/metrics';

/** Returns the padding that keeps a tab's scrolling content clear of the floating tab bar. */
export function useTabContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const tabBarHeight = TAB_BAR.bottomMargin + TAB_BAR.height + TAB_BAR.addButtonRise;
  return {
    paddingHorizontal: SPACING.screen,
    paddingBottom: insets.bottom + tabBarHeight + SPACING.gap,
  };
}
