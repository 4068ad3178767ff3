import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { createBackup, type CreatedBackup } from '@/features/backup/application/createBackup';
import { useBackupDelivery } from '@/features/backup/application/useBackupDelivery';
import { useBackupTask } from '@/features/backup/application/useBackupTask';
import type { BackupKey } from '@/features/backup/domain/backupKey';
import { useServices } from '@/services/ServicesContext';

import { BackupProgress } from './BackupProgress';
import { CreatedBackupDetails } from './CreatedBackupDetails';
import { DeliveryButtons } from './DeliveryButtons';

interface CreateBackupButtonProps {
  backupKey: BackupKey | undefined;
  disabled: boolean;
}

export function CreateBackupButton({ backupKey, disabled }: CreateBackupButtonProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const task = useBackupTask();
  const [backup, setBackup] = useState<CreatedBackup>();
  const delivery = useBackupDelivery(() => setBackup(undefined));

  async function startBackup(): Promise<void> {
    delivery.resetDelivery();
    const result = await task.runTask('creating', (options) =>
      createBackup(services, backupKey, options),
    );
    if (result) setBackup(result);
  }

  // Both branches return a BottomSheet, so the modal stays mounted from one step to the next.
  function renderSheet(): ReactElement | null {
    if (backup) {
      const isUnconfirmed = delivery.status === 'unconfirmed';
      return (
        <BottomSheet
          title={t(isUnconfirmed ? 'backup.shared.title' : 'backup.create.readyTitle')}
          onClose={() => setBackup(undefined)}
          footer={<DeliveryButtons backup={backup} delivery={delivery} />}
        >
          {isUnconfirmed ? (
            <AppText color="textMuted">{t('backup.shared.message')}</AppText>
          ) : (
            <CreatedBackupDetails backup={backup} />
          )}
        </BottomSheet>
      );
    }
    if (!task.runningName) return null;
    return (
      <BottomSheet title={t('backup.create.action')} onClose={task.cancelTask}>
        <BackupProgress task={task} />
      </BottomSheet>
    );
  }

  return (
    <>
      {task.failure && (
        <Notice
          tone="negative"
          message={t(
            task.failure === 'storage' ? 'backup.create.failed' : `backup.errors.${task.failure}`,
          )}
        />
      )}
      <Button label={t('backup.create.action')} disabled={disabled} onPress={startBackup} />
      {renderSheet()}
    </>
  );
}
