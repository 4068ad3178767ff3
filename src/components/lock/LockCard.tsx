import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Notice } from '@/components/ui/Notice';
import { MAX_DIALOG_WIDTH, SPACING } from '@/theme/metrics';

interface LockCardProps {
  hasFailed: boolean;
  onUnlock: () => void;
}

export function LockCard({ hasFailed, onUnlock }: LockCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconBadge name="lock-closed" size={48} />
        <AppText role="heading" variant="heading" align="center">
          {t('lock.title')}
        </AppText>
        <AppText color="textMuted" align="center">
          {t('lock.instructions')}
        </AppText>
      </View>
      {hasFailed && <Notice tone="negative" message={t('lock.failed')} />}
      <Button icon="finger-print" label={t('lock.unlock')} onPress={onUnlock} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: MAX_DIALOG_WIDTH, padding: SPACING.screen, gap: SPACING.card },
  heading: { alignItems: 'center', gap: SPACING.small },
});
