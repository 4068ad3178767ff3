import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useModalState } from '@/components/ui/useModalState';
import { writeCachedKey } from '@/features/backup/application/backupKeyCache';
import { useBackupTask } from '@/features/backup/application/useBackupTask';
import {
  type BackupKey,
  type Encryption,
  recoverBackupKey,
} from '@/features/backup/domain/backupKey';
import { useServices } from '@/services/ServicesContext';

import { ExistingPasswordForm } from './ExistingPasswordForm';

interface ReenterPasswordButtonProps {
  encryption: Encryption;
  onKeyChange: (key: BackupKey) => void;
}

/** Asks for the password of a key that the secure store has lost. */
export function ReenterPasswordButton({
  encryption,
  onKeyChange,
}: ReenterPasswordButtonProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const task = useBackupTask();
  const passwordModal = useModalState();

  async function submitPassword(password: string): Promise<void> {
    await task.runTask('unlocking', async (options) => {
      const key = await recoverBackupKey(password, encryption, options);
      await writeCachedKey(services, key);
      onKeyChange(key);
    });
  }

  function closeModal(): void {
    task.cancelTask();
    passwordModal.close();
  }

  return (
    <>
      <Notice tone="caution" message={t('backup.password.needed')} />
      <Button label={t('backup.password.reenter')} onPress={passwordModal.open} />
      {passwordModal.isOpen && (
        <BottomSheet title={t('backup.password.reenter')} onClose={closeModal}>
          {task.failure && (
            <Notice
              tone="negative"
              message={t(
                task.failure === 'wrongPassword'
                  ? 'backup.password.wrong'
                  : 'backup.password.failed',
              )}
            />
          )}
          <ExistingPasswordForm
            task={task}
            submitLabel={t('common.continue')}
            onSubmit={submitPassword}
          />
        </BottomSheet>
      )}
    </>
  );
}
