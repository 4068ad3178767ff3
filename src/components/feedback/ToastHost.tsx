import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { acceptPress } from '@/components/ui/doubleTap';
import { IconBadge } from '@/components/ui/IconBadge';
import { TONE_ICONS } from '@/components/ui/Notice';
import type { ToastKind } from '@/core/toast';
import { FLOATING_SHADOW, SPACING, TAB_BAR } from '@/theme/metrics';
import type { Tone } from '@/theme/tones';

/** The tab bar with its centre button. A screen's footer is lower than that. */
const BOTTOM_CONTROLS_HEIGHT = TAB_BAR.bottomMargin + TAB_BAR.height + TAB_BAR.addButtonRise;

interface ToastCardProps {
  tone: Tone;
  message?: string;
  detail?: string;
}

/** Floats above the tab bar, a footer and the keyboard. A tap dismisses it. */
function ToastCard({ tone, message, detail }: ToastCardProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const marginBottom =
    Math.max(insets.bottom, keyboardHeight) + BOTTOM_CONTROLS_HEIGHT + SPACING.small;
  return (
    <Pressable
      accessible={false}
      onPress={(event) => acceptPress(event) && Toast.hide()}
      style={[styles.target, { marginBottom }]}
    >
      <Card style={styles.card}>
        <IconBadge name={TONE_ICONS[tone]} size={38} tone={tone} />
        <View style={styles.text}>
          <AppText variant="rowTitle">{message}</AppText>
          {detail ? (
            <AppText variant="detail" color="textMuted">
              {detail}
            </AppText>
          ) : null}
        </View>
      </Card>
    </Pressable>
  );
}

const TOAST_RENDERERS: Pick<ToastConfig, ToastKind> = {
  success: ({ text1, text2 }) => <ToastCard tone="positive" message={text1} detail={text2} />,
  error: ({ text1, text2 }) => <ToastCard tone="negative" message={text1} detail={text2} />,
  info: ({ text1, text2 }) => <ToastCard tone="accent" message={text1} detail={text2} />,
};

export function ToastHost(): ReactElement {
  return (
    <Toast config={TOAST_RENDERERS} position="bottom" bottomOffset={0} avoidKeyboard={false} />
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  target: { alignSelf: 'stretch' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    marginHorizontal: SPACING.card,
    padding: SPACING.gap,
    borderRadius: 18,
    boxShadow: FLOATING_SHADOW,
  },
});
