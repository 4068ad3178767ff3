import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppModal } from '@/components/ui/AppModal';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { PINNED_MAX_FONT_SCALE } from '@/theme/fontScale';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

interface FullScreenModalProps {
  title: string;
  headerButton: ReactNode;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of the camera and the photo viewer. It is open while it is mounted. */
export function FullScreenModal({
  title,
  headerButton,
  footer,
  onClose,
  children,
}: FullScreenModalProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <AppModal title={title} onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.screen,
          { backgroundColor: colors.background, paddingTop: top, paddingBottom: bottom },
        ]}
      >
        <Row gap={SPACING.gap} justify="space-between" style={styles.bar}>
          <IconButton icon="close" fill="inputFill" label={t('common.close')} onPress={onClose} />
          <AppText
            role="heading"
            variant="bodyStrong"
            align="center"
            maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          {headerButton}
        </Row>
        <View style={[styles.content, { backgroundColor: colors.inputFill }]}>{children}</View>
        <View style={styles.bar}>{footer}</View>
      </View>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.gap, gap: SPACING.gap },
  content: { flex: 1, overflow: 'hidden' },
});
