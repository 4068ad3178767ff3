import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BackupStatus } from '@/components/backup/BackupStatus';
import { CreateBackupButton } from '@/components/backup/CreateBackupButton';
import { PasswordGroup } from '@/components/backup/PasswordGroup';
import { ReenterPasswordButton } from '@/components/backup/ReenterPasswordButton';
import { RestoreModal } from '@/components/backup/RestoreModal';
import { UndoRestoreRow } from '@/components/backup/UndoRestoreRow';
import { GradientHeader } from '@/components/layout/GradientHeader';
import { StackLayout } from '@/components/layout/StackLayout';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FadeIn } from '@/components/ui/FadeIn';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { usePasswordState } from '@/features/backup/application/usePasswordState';
import { useRestoreFlow } from '@/features/backup/application/useRestoreFlow';
import { useRecords } from '@/services/useRecords';
import { SPACING } from '@/theme/metrics';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLoaded, encryption, key, setKey } = usePasswordState();
  const restoreFlow = useRestoreFlow();
  const previous = useRecords(({ generation }) => generation.previous);

  return (
    <StackLayout
      header={<GradientHeader title={t('backup.title')} subtitle={t('backup.subtitle')} />}
    >
      <FadeIn>
        <Card style={styles.card}>
          <BackupStatus />
          <AppText color="textMuted">{t('backup.contents')}</AppText>
          {encryption && !key ? (
            <ReenterPasswordButton encryption={encryption} onKeyChange={setKey} />
          ) : (
            <CreateBackupButton backupKey={key} disabled={!isLoaded} />
          )}
        </Card>
      </FadeIn>
      <FadeIn index={1}>
        <PasswordGroup hasPassword={encryption !== undefined} onKeyChange={setKey} />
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
          {previous && <UndoRestoreRow previous={previous} />}
        </ListGroup>
      </FadeIn>
      <RestoreModal flow={restoreFlow} />
    </StackLayout>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.gap } });
