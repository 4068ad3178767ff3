import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaxFontScaleContext, PINNED_MAX_FONT_SCALE } from '@/theme/fontScale';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { Grabber } from './Grabber';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { SheetScrollView } from './SheetScrollView';

const SLIDE_UP: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ translateY: 240 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
};

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to `children`, for a virtualized list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** The sheet is open while it is mounted. */
export function BottomSheet({
  title,
  onClose,
  footer,
  isFullHeight = false,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const swipeDown = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose());
  const frameStyle = {
    backgroundColor: colors.background,
    marginTop: insets.top + SPACING.screen,
    paddingBottom: insets.bottom + SPACING.gap,
  };

  return (
    <AppModal title={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.fill,
            frameStyle,
            !isMotionReduced && SLIDE_UP,
          ]}
        >
          <GestureDetector gesture={swipeDown}>
            <View collapsable={false} style={styles.header}>
              <Grabber />
              <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
                <Row justify="space-between">
                  <AppText role="heading" variant="heading">
                    {title}
                  </AppText>
                  <IconButton
                    icon="close"
                    fill="inputFill"
                    label={t('common.close')}
                    onPress={onClose}
                  />
                </Row>
              </MaxFontScaleContext>
            </View>
          </GestureDetector>
          {isFullHeight ? (
            <View style={[styles.fill, styles.content]}>{children}</View>
          ) : (
            <SheetScrollView style={styles.content}>{children}</SheetScrollView>
          )}
          {footer ? (
            <View style={styles.content}>
              <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>{footer}</MaxFontScaleContext>
            </View>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  fill: { flex: 1 },
  header: {
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.small,
    paddingBottom: 4,
    gap: 4,
  },
  content: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.small, gap: SPACING.gap },
});
