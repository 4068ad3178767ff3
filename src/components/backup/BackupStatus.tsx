import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { Row } from '@/components/ui/Row';
import { useChangesSinceBackup } from '@/features/backup/application/useChangesSinceBackup';
import { useRecords } from '@/services/useRecords';
import { useIsLargeText } from '@/theme/fontScale';
import { SPACING } from '@/theme/metrics';

import { formatChangeCounts } from './recordCountText';
import { useLastBackupText } from './useLastBackupText';

export function BackupStatus(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const lastBackupText = useLastBackupText();
  const hasBackup = useRecords(({ settings }) => settings.lastBackupAtMs !== undefined);
  const changes = useChangesSinceBackup();
  const changeLines = changes && formatChangeCounts(changes, t);
  const isUpToDate = hasBackup && changeLines?.length === 0;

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
        {changeLines?.map((line) => (
          <AppText key={line} variant="detail" color="caution">
            {line}
          </AppText>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
