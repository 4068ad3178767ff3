import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MaxFontScaleContext, PINNED_MAX_FONT_SCALE } from '@/theme/fontScale';
import { MAX_DIALOG_WIDTH, SPACING } from '@/theme/metrics';

import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Notice } from './Notice';

export interface ConfirmDialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** The dialog is open while it is mounted. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppModal title={title} onClose={onCancel}>
      <View style={styles.container}>
        <Card role="alertdialog" onAccessibilityEscape={onCancel} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <IconBadge name={icon} size={42} tone={isDestructive ? 'negative' : 'accent'} />
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="textMuted">{message}</AppText>
            {children}
            {error ? <Notice tone="negative" message={error} /> : null}
          </ScrollView>
          <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
            />
          </MaxFontScaleContext>
        </Card>
      </View>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.screen,
    pointerEvents: 'box-none',
  },
  dialog: { width: '100%', maxWidth: MAX_DIALOG_WIDTH, maxHeight: '88%', padding: SPACING.screen },
  content: { gap: SPACING.small, paddingBottom: SPACING.small },
});
