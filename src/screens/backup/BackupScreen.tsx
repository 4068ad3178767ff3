import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BackupStatus } from '@/components/backup/BackupStatus';
import { CreateBackupButton } from '@/components/backup/CreateBackupButton';
import { PasswordGroup } from '@/components/backup/PasswordGroup';
import { RestoreModal } from '@/components/backup/RestoreModal';
import { UndoRestoreRow } from '@/components/backup/UndoRestoreRow';
import { GradientHeader } from '@/components/layout/GradientHeader';
import { StackLayout } from '@/components/layout/StackLayout';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FadeIn } from '@/components/ui/FadeIn';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useCachedKey } from '@/features/backup/application/useCachedKey';
import { useRestoreFlow } from '@/features/backup/application/useRestoreFlow';
import { useRecords } from '@/services/useRecords';
import { SPACING } from '@/theme/metrics';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLoaded, key, setKey } = useCachedKey();
  const restoreFlow = useRestoreFlow();
  const replacedAtMs = useRecords(({ generation }) => generation.previous?.replacedAtMs);

  return (
    <StackLayout
      header={<GradientHeader title={t('backup.title')} subtitle={t('backup.subtitle')} />}
    >
      <FadeIn>
        <Card style={styles.card}>
          <BackupStatus />
          <AppText color="textMuted">{t('backup.contents')}</AppText>
          <CreateBackupButton backupKey={key} disabled={!isLoaded} />
        </Card>
      </FadeIn>
      <FadeIn index={1}>
        <PasswordGroup hasPassword={key !== undefined} onKeyChange={setKey} />
      </FadeIn>
      <FadeIn index={2}>
        <ListGroup title={t('backup.restore.group')}>
          <ListRow
            variant="plain"
            icon="folder-open-outline"
            title={t('backup.restore.action')}
            detail={t('backup.restore.detail')}
            onPress={restoreFlow.pickBackup}
          />
          {replacedAtMs !== undefined && <UndoRestoreRow replacedAtMs={replacedAtMs} />}
        </ListGroup>
      </FadeIn>
      <RestoreModal flow={restoreFlow} />
    </StackLayout>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.gap } });
