import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { Row } from '@/components/ui/Row';
import { useChangedShiftCount } from '@/features/backup/application/useChangedShiftCount';
import { useRecords } from '@/services/useRecords';
import { useIsLargeText } from '@/theme/fontScale';
import { SPACING } from '@/theme/metrics';

import { useLastBackupText } from './useLastBackupText';

export function BackupStatus(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const lastBackupText = useLastBackupText();
  const lastBackupAtMs = useRecords(({ settings }) => settings.lastBackupAtMs);
  const changedCount = useChangedShiftCount(lastBackupAtMs);
  const isUpToDate = lastBackupAtMs !== undefined && changedCount === 0;

  return (
    <Row gap={SPACING.gap}>
      {!isLargeText && (
        <IconBadge
          size={48}
          name={isUpToDate ? 'shield-checkmark-outline' : 'archive-outline'}
          tone={isUpToDate ? 'positive' : 'accent'}
        />
      )}
      <View style={styles.text}>
        <AppText variant="value">{lastBackupText}</AppText>
        {isUpToDate && (
          <AppText variant="detail" color="positive">
            {t('backup.upToDate')}
          </AppText>
        )}
        {changedCount !== undefined && changedCount > 0 && (
          <AppText variant="detail" color="caution">
            {t('backup.changedShifts', { count: changedCount })}
          </AppText>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
