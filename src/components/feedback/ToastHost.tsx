import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { TONE_ICONS } from '@/components/ui/Notice';
import type { ToastKind } from '@/core/toast';
import { FLOATING_SHADOW, SPACING } from '@/theme/metrics';
import type { Tone } from '@/theme/tones';

/** The card covers the header's controls, so a tap dismisses it. `showToast` announces its text. */
function ToastCard({ tone, message }: { tone: Tone; message?: string }): ReactElement {
  return (
    <Pressable accessible={false} onPress={() => Toast.hide()} style={styles.target}>
      <Card style={styles.card}>
        <IconBadge name={TONE_ICONS[tone]} size={38} tone={tone} />
        <AppText variant="rowTitle">{message}</AppText>
      </Card>
    </Pressable>
  );
}

const TOAST_RENDERERS: Pick<ToastConfig, ToastKind> = {
  success: ({ text1 }) => <ToastCard tone="positive" message={text1} />,
  error: ({ text1 }) => <ToastCard tone="negative" message={text1} />,
  info: ({ text1 }) => <ToastCard tone="accent" message={text1} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + SPACING.small} />;
}

const styles = StyleSheet.create({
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
