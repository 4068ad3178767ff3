import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import type { BackupTask } from '@/features/backup/application/useBackupTask';
import { useFormatter } from '@/i18n/LocaleProvider';
import { SPACING } from '@/theme/metrics';

export function TaskProgress({ task }: { task: BackupTask }): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  if (!task.runningName) return null;

  const label = t(`backup.progress.${task.runningName}`);
  return (
    <View style={styles.progress}>
      <Row justify="space-between">
        <AppText color="textMuted">{label}</AppText>
        <AppText variant="figure" style={styles.percent}>
          {formatPercent(task.percent)}
        </AppText>
      </Row>
      <ProgressBar label={label} fraction={task.percent / 100} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.small, paddingVertical: SPACING.small },
  percent: { flexShrink: 0 },
});
